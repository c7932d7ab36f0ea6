import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { RecordableRow } from '@/pages/schedule/ScheduleRows';
import { upcomingGames } from '@/rules/map/upcomingGames';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import { monthOf } from '@/utils/dates';

export function UpcomingGames({ arenaId }: { arenaId: string }) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const today = useToday();
  const catalog = useContent(content => content.catalog);
  const games = useMemo(
    () => upcomingGames(catalog, today, arenaId),
    [catalog, today, arenaId],
  );
  return (
    <View testID="arena-games" style={styles.court}>
      <Text role="heading" variant="heading" style={styles.words}>
        {t('arenas.upcoming')}
      </Text>
      {games.length === 0 && (
        <Text variant="secondary" style={styles.words}>
          {t('arenas.noUpcoming')}
        </Text>
      )}
      <ShowMore items={games} atFirst={3}>
        {(game, index) => {
          const month = monthOf(game.date);
          return (
            <Fragment key={game.id}>
              {!games[index - 1]?.date.startsWith(month) && (
                <Text variant="label" style={styles.words}>
                  {dates.month(month)}
                </Text>
              )}
              <RecordableRow game={game} today={today} />
            </Fragment>
          );
        }}
      </ShowMore>
    </View>
  );
}

const styles = StyleSheet.create({
  court: {
    marginHorizontal: -space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.mint,
  },
  words: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});

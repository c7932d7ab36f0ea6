import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { dayTaken } from '@/rules/records/recordForm';
import { recordsByArena } from '@/rules/records/records';
import { suggestGames } from '@/rules/schedule/rankGames';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';
import type { RecordForm } from '@/type/logbook';
import { dottedDay } from '@/utils/dates';

type Props = { form: RecordForm; onPick: (game: Game) => void };

/** Offers the likeliest game of the form's day. It never picks for the fan. */
export function GameSuggestion({ form, onPick }: Props) {
  const { t } = useTranslation();
  const words = useGameText();
  const dates = useDateFormat();
  const catalog = useContent(state => state.catalog);
  const visitedArenas = useLogbook(logbook => recordsByArena(logbook.records));
  const favouriteTeamId = useSettings(settings => settings.favouriteTeamId);
  const [listing, setListing] = useState(false);

  const games = suggestGames(form, catalog, { favouriteTeamId, visitedArenas });
  const [likeliest] = games;
  if (!likeliest) {
    return null;
  }
  const fromPhoto = form.photos.some(
    photo => dayTaken(photo) === likeliest.date,
  );

  return (
    <StickyNote testID="game-suggestion" tilt={-0.6} style={styles.note}>
      <Text variant="hand">
        {t(fromPhoto ? 'editor.suggest.taken' : 'editor.suggest.on', {
          day: dottedDay(likeliest.date),
        })}
      </Text>
      <View style={styles.row}>
        <View style={styles.game}>
          <Text variant="strong">{words.ofGame(likeliest)}</Text>
          <Text variant="secondary">{words.whenAndWhere(likeliest)}</Text>
        </View>
        <Button
          label={t('editor.suggest.yes')}
          onPress={() => onPick(likeliest)}
          style={styles.yes}
        />
      </View>
      {games.length > 1 && (
        <Button
          compact
          kind="text"
          label={t('editor.suggest.others', { count: games.length - 1 })}
          onPress={() => setListing(true)}
          style={styles.others}
        />
      )}
      {listing && (
        <Sheet
          title={dates.day(likeliest.date)}
          onClose={() => setListing(false)}>
          <ScrollView>
            {games.map(game => (
              <ListRow
                key={game.id}
                testID={`suggested-${game.id}`}
                label={words.ofGame(game)}
                detail={words.whenAndWhere(game)}
                onPress={() => {
                  setListing(false);
                  onPick(game);
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  game: { flex: 1 },
  yes: { minWidth: 64 },
  others: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginVertical: -space.sm,
  },
});

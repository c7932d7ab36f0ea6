import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNames } from '@/hooks/useNames';
import type { GameFilters } from '@/rules/schedule/findGames';
import { lacksSchedule } from '@/rules/schedule/widerFilters';
import { useContent } from '@/stores/content';
import { space } from '@/style/tokens';

type Props = { filters: GameFilters; onAddManually?: () => void };

/** Says so when the server has no league schedule for the chosen club, or none at all. */
export function MissingSchedule({ filters, onAddManually }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const missing = useContent(({ catalog }) => lacksSchedule(catalog, filters));
  if (!missing) {
    return null;
  }
  const message = filters.team
    ? t('schedule.missing.club', { team: names.team(filters.team).full })
    : t('schedule.missing.league');
  return (
    <View testID="missing-schedule" style={styles.notice}>
      <Notice message={message}>
        {onAddManually && (
          <Button
            compact
            kind="outline"
            label={t('schedule.missing.addManually')}
            onPress={onAddManually}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.sm, marginTop: space.sm },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import { gameDayOf } from '@/rules/records/gameDay';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';

import { OutingPanel } from './OutingPanel';
import { OutingRow } from './OutingRow';

/** As many as take the panel's room. */
const ROWS_WITHOUT_PANEL = 2;

/** The top of Records: the game of the day, then the fan's plans and the club's next game. */
export function GameDay() {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const isLoading = useContent(state => state.status === 'loading');
  const records = useLogbook(logbook => logbook.records);
  const plans = useLogbook(logbook => logbook.plans);
  const clubId = useSettings(settings => settings.favouriteTeamId);
  const [showsAll, setShowsAll] = useState(false);
  const { lead, others } = useMemo(
    () => gameDayOf({ records, plans }, catalog, clubId, today),
    [records, plans, catalog, clubId, today],
  );
  // Until the stored schedule is read, a postponed or moved plan would be offered for recording.
  if (isLoading || (!lead && others.length === 0)) {
    return null;
  }
  // Under the panel, later days give way to the records.
  const rowsUnderPanel = others[0] && others[0].form.gameDate <= today ? 1 : 0;
  const rowsShown = lead ? rowsUnderPanel : ROWS_WITHOUT_PANEL;
  const count = others.length - rowsShown;
  // A button that hid one row would save little room.
  const folds = count > 1;
  return (
    <View testID="game-day" style={styles.games}>
      {lead && <OutingPanel key={lead.id} outing={lead} />}
      {(folds && !showsAll ? others.slice(0, rowsShown) : others).map(
        outing => (
          <OutingRow key={outing.id} outing={outing} />
        ),
      )}
      {folds && (
        <Button
          compact
          kind="text"
          label={
            showsAll
              ? t('records.gameDay.fewer')
              : t('records.gameDay.more', { count })
          }
          onPress={() => setShowsAll(!showsAll)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  games: { gap: space.sm },
  more: { marginVertical: -space.sm },
});

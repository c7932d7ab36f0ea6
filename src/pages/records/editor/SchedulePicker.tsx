import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { GameList, type GameListHandle } from '@/components/schedule/GameList';
import {
  GameRow,
  RecordedMark,
  useRecordIdOf,
} from '@/components/schedule/GameRow';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { useGameBrowsing } from '@/components/schedule/useGameBrowsing';
import { ViewButtons } from '@/components/schedule/ViewButtons';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useToday';
import {
  filtersForForm,
  type ScheduleFilters,
} from '@/rules/schedule/scheduleFilters';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import type { RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

type Props = {
  form: RecordForm;
  onPick: (game: Game) => void;
  onClose: () => void;
};

/** The schedule over the editor, open at the form's date. */
export function SchedulePicker({ form, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const hasContent = useContent(state => state.status === 'ready');
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const opening = useMemo(
    () => filtersForForm(form, favouriteId, catalog, today),
    [form, favouriteId, catalog, today],
  );
  const [chosen, setChosen] = useState<ScheduleFilters>();
  const browsing = useGameBrowsing(chosen ?? opening, setChosen);
  const day = parseDay(form.gameDate);
  const list = useRef<GameListHandle>(null);

  return (
    <Sheet
      testID="schedule-picker"
      title={t('editor.pickFromSchedule')}
      actions={hasContent && <ViewButtons browsing={browsing} />}
      onClose={onClose}>
      <NeedsContent>
        <GameList
          browsing={browsing}
          list={list}
          openAtDay={day}
          onAddManually={onClose}
          renderGame={game => (
            <GameRow
              game={game}
              today={today}
              highlighted={
                form.scheduleGameId
                  ? game.id === form.scheduleGameId
                  : game.date === day
              }
              mark={<PickMark game={game} />}
              onPress={() => onPick(game)}
            />
          )}
        />
      </NeedsContent>
    </Sheet>
  );
}

function PickMark({ game }: { game: Game }) {
  return useRecordIdOf(game) ? (
    <RecordedMark />
  ) : (
    <View style={styles.chevron}>
      <ChevronRight color={palette.link} />
    </View>
  );
}

const styles = StyleSheet.create({ chevron: { alignItems: 'center' } });

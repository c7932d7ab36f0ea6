import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { GameList, type GameListHandle } from '@/components/games/GameList';
import {
  GameRow,
  RecordedMark,
  useRecordIdOf,
} from '@/components/games/GameRow';
import { useGameBrowsing } from '@/components/games/useGameBrowsing';
import { ViewButtons } from '@/components/games/ViewButtons';
import { NeedsContent } from '@/components/NeedsContent';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/i18n/useTranslation';
import { parseDay } from '@/rules/dates';
import { filtersForForm, type ScheduleFilters } from '@/rules/scheduleFilters';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import type { RecordForm } from '@/type/logbook';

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

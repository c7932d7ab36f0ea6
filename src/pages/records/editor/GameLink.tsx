import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '@contract/content';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { withGame } from '@/rules/records/recordForm';
import { useSettings } from '@/stores/settings';

import { GameSuggestion } from './GameSuggestion';
import { SchedulePicker } from './SchedulePicker';
import type { FormHandle } from './useRecordForm';

type Props = FormHandle & {
  /** Goes between the notes and the button. */
  children?: ReactNode;
};

/** The ways to link the form to a schedule game, and the word that an edit unlinked it. */
export function GameLink({ form, change, children }: Props) {
  const { t } = useTranslation();
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const [picking, setPicking] = useState(false);
  const linked = form.scheduleGameId !== null;
  const [wasLinked, setWasLinked] = useState(linked);
  if (linked && !wasLinked) {
    setWasLinked(true);
  }
  const pick = (game: Game) =>
    change(current => withGame(current, game, favouriteId));

  return (
    <>
      <GameSuggestion form={form} onPick={pick} />
      {wasLinked && !linked && <Notice message={t('editor.unlinked')} />}
      {children}
      <Button
        kind="outline"
        icon={CalendarDays}
        label={t('editor.pickFromSchedule')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <SchedulePicker
          form={form}
          onPick={game => {
            setPicking(false);
            pick(game);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

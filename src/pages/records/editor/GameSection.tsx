import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '@contract/content';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { gameFieldsOf, withArena, withGame } from '@/rules/records/recordForm';
import { useSettings } from '@/stores/settings';

import { ArenaField, UsualArenas } from './ArenaField';
import { DateField } from './DateField';
import { GameSuggestion } from './GameSuggestion';
import { SchedulePicker } from './SchedulePicker';
import { Scoreboard } from './Scoreboard';
import { SideField } from './SideField';
import { TeamField } from './TeamField';
import { TitleField } from './TextFields';
import { useFormState, type FormHandle } from './useRecordForm';

type Props = {
  handle: FormHandle;
  /** Leads until a game is picked, since a photo can find the game. */
  photoField: ReactNode;
  onCalendarShown: () => void;
  onPicked: () => void;
};

/** Which game it was: one scoreboard once it is picked, and a field for each fact otherwise. */
export function GameSection({
  handle,
  photoField,
  onCalendarShown,
  onPicked,
}: Props) {
  const { t } = useTranslation();
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const form = useFormState(handle, state => gameFieldsOf(state.form));
  const errors = useFormState(handle, state => state.errors);
  const linked = form.scheduleGameId !== null;
  const [wasLinked, setWasLinked] = useState(linked);
  const [correcting, setCorrecting] = useState(false);
  const [picking, setPicking] = useState(false);
  const fieldProps = { form, errors, change: handle.change };
  // It stays through an edit that unlinks the game, or the fan would lose the field being typed in.
  const showsScoreboard = wasLinked && !correcting;
  if (showsScoreboard && !(form.homeTeamId && form.awayTeamId)) {
    setCorrecting(true);
  }

  function pick(game: Game, arenaId?: string) {
    handle.change(current => {
      const picked = withGame(current, game, favouriteId);
      return arenaId ? withArena(picked, arenaId) : picked;
    });
    setWasLinked(true);
    setCorrecting(false);
    setPicking(false);
    onPicked();
  }

  const offers = (
    <>
      {wasLinked && !linked && <Notice message={t('editor.unlinked')} />}
      {!picking && <GameSuggestion form={form} onPick={pick} />}
    </>
  );

  return (
    <>
      {!wasLinked && photoField}
      {showsScoreboard ? (
        <>
          <Scoreboard
            {...fieldProps}
            title={handle.latest().title}
            onChangeGame={() => setPicking(true)}
            onCorrect={() => setCorrecting(true)}
          />
          <UsualArenas {...fieldProps} />
          {offers}
        </>
      ) : (
        <>
          {offers}
          <Button
            kind="outline"
            icon={CalendarDays}
            label={t('editor.pickFromSchedule')}
            onPress={() => setPicking(true)}
          />
          <DateField {...fieldProps} onCalendarShown={onCalendarShown} />
          <ArenaField {...fieldProps} />
          <TeamField side="home" {...fieldProps} />
          <TeamField side="away" {...fieldProps} />
          <TitleField handle={handle} />
        </>
      )}
      {wasLinked && photoField}
      <SideField {...fieldProps} />
      {picking && (
        <SchedulePicker
          form={handle.latest()}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { calledOff, samePairing } from '@/rules/schedule/games';
import type { Logbook, Plan, RecordForm } from '@/type/logbook';
import { groupBy, memoized } from '@/utils/collections';

import { withGame } from './recordForm';

type Plans = Logbook['plans'];

const plansByGame = memoized((plans: Plans) =>
  groupBy(plans.values(), plan => plan.form.scheduleGameId),
);

/** The plan for a game: one linked to it, or one entered by hand with its day and teams. */
export const planOfGame = (plans: Plans, game: Game): Plan | undefined =>
  plansByGame(plans).get(game.id)?.[0] ??
  plansByGame(plans)
    .get(null)
    ?.find(
      ({ form }) => form.gameDate === game.date && samePairing(form, game),
    );

/** A plan as the schedule has it now. It is worked out on reading, so a sync never rewrites a plan. */
export function plannedForm({ form }: Plan, catalog: Catalog): RecordForm {
  const game = catalog.games.get(form.scheduleGameId ?? '');
  return game && samePairing(form, game) ? withGame(form, game, null) : form;
}

/** Why the game of a record or plan has not been played, or null if it has or is today's. */
export function notPlayed(
  { gameDate, scheduleGameId }: Pick<RecordForm, 'gameDate' | 'scheduleGameId'>,
  catalog: Catalog,
  today: string,
): 'upcoming' | 'postponed' | 'cancelled' | null {
  const game = catalog.games.get(scheduleGameId ?? '');
  return (game && calledOff(game)) ?? (gameDate > today ? 'upcoming' : null);
}

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { calledOff } from '@/rules/schedule/games';
import type { Logbook, Plan, RecordForm } from '@/type/logbook';
import { groupBy, memoized } from '@/utils/collections';

import { followForm } from './followContent';
import { isSameGame, keyOfGame } from './records';

type Plans = Logbook['plans'];

const plansByGame = memoized((plans: Plans) =>
  groupBy(plans.values(), plan => plan.form.scheduleGameId),
);

/** The plan for a game: one linked to it, or one entered by hand with its day and teams. */
export const planOfGame = (plans: Plans, game: Game): Plan | undefined =>
  plansByGame(plans).get(game.id)?.[0] ??
  plansByGame(plans)
    .get(null)
    ?.find(({ form }) => isSameGame(form, keyOfGame(game)));

/** A plan as the schedule has it now. It is worked out on reading, so a sync never rewrites a plan. */
export const plannedForm = (plan: Plan, catalog: Catalog): RecordForm =>
  followForm(plan.form, catalog);

/** Why the game of a record or plan has not been played, or null if it has or is today's. */
export function notPlayed(
  { gameDate, scheduleGameId }: Pick<RecordForm, 'gameDate' | 'scheduleGameId'>,
  catalog: Catalog,
  today: string,
): 'upcoming' | 'postponed' | 'cancelled' | null {
  const game = catalog.games.get(scheduleGameId ?? '');
  return (game && calledOff(game)) ?? (gameDate > today ? 'upcoming' : null);
}

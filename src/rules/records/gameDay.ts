import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { calledOff, involves } from '@/rules/schedule/games';
import type { GameRecord, Logbook, Plan, RecordForm } from '@/type/logbook';
import { compareText } from '@/utils/collections';
import { addDays } from '@/utils/dates';

import { notPlayed, plannedForm, planOfGame } from './plans';
import { BLANK_FORM, formOf, withGame } from './recordForm';
import { recordOfGame, recordsByDay } from './records';

/** A game that Records puts before the fan: their club's, a planned one or one just recorded. */
export type Outing = {
  /** Of the game, the plan or the record. */
  id: string;
  form: RecordForm;
} & ({ kind: 'club' | 'plan' } | { kind: 'record'; record: GameRecord });

export type GameDay = {
  /** Today's game; else a plan whose day has passed; else yesterday's game. */
  lead: Outing | undefined;
  /** Any more that wait to be recorded, then those to come, soonest first. */
  others: Outing[];
};

export const outingOfPlan = (plan: Plan, catalog: Catalog): Outing => ({
  kind: 'plan',
  id: plan.id,
  form: plannedForm(plan, catalog),
});

function nextGameOf(catalog: Catalog, teamId: string, today: string) {
  for (const [day, games] of catalog.gamesByDay) {
    const game = day > today && games.find(other => isPlayedBy(other, teamId));
    if (game) {
      return game;
    }
  }
}

const isPlayedBy = (game: Game, teamId: string | null) =>
  involves(game, teamId) && calledOff(game) === null;

export function gameDayOf(
  { records, plans }: Pick<Logbook, 'records' | 'plans'>,
  catalog: Catalog,
  clubId: string | null,
  today: string,
): GameDay {
  const offered = (games: Game[] = []) =>
    games
      .filter(game => isPlayedBy(game, clubId))
      .filter(game => !recordOfGame(records, game) && !planOfGame(plans, game))
      .map((game): Outing => ({
        kind: 'club',
        id: game.id,
        form: withGame(BLANK_FORM, game, clubId),
      }));
  const unplannedOn = (day: string): Outing[] => [
    ...(recordsByDay(records).get(day) ?? [])
      .filter(record => !notPlayed(record, catalog, today))
      .map((record): Outing => ({
        kind: 'record',
        id: record.id,
        form: formOf(record),
        record,
      })),
    ...offered(catalog.gamesByDay.get(day)),
  ];

  const planned = [...plans.values()]
    .map(plan => outingOfPlan(plan, catalog))
    .sort(soonestFirst);
  const due = planned.filter(({ form }) => !notPlayed(form, catalog, today));
  const waiting = planned.filter(outing => !due.includes(outing));
  const isPast = ({ form }: Outing) => form.gameDate < today;

  const todays = [...due.filter(plan => !isPast(plan)), ...unplannedOn(today)];
  const [lead, ...recent] = [
    ...todays,
    ...due.filter(isPast).reverse(),
    ...unplannedOn(addDays(today, -1)),
  ];
  const next =
    clubId && todays.length === 0 && nextGameOf(catalog, clubId, today);
  return {
    lead,
    others: [
      ...recent.filter(({ kind }) => kind !== 'record'),
      ...[...offered(next ? [next] : []), ...waiting]
        .filter(outing => !isPast(outing))
        .sort(soonestFirst),
      // Called off, and given no new day yet.
      ...waiting.filter(isPast),
    ],
  };
}

const soonestFirst = (first: Outing, second: Outing) =>
  compareText(first.form.gameDate, second.form.gameDate);

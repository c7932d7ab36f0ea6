import { minBy } from 'es-toolkit/array/minBy';

import { seasonSchema, type Game } from '@contract/content';
import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import type { RecordForm } from '@/type/logbook';
import type { ScheduleParams } from '@/type/navigation';
import { memoized } from '@/utils/collections';
import { daysBetween, monthOf, parseDay } from '@/utils/dates';

import {
  COMPETITIONS,
  findGames,
  VIEWS,
  type GameFilters,
  type GameQuery,
  type ScheduleView,
} from './findGames';
import { involves } from './games';

export type ScheduleFilters = GameFilters & { view: ScheduleView };

export const SIDES = ['home', 'away'] as const;

export const NO_FILTERS: GameFilters = {
  view: null,
  season: null,
  month: null,
  team: null,
  side: null,
  arena: null,
  competition: null,
};

export const firstGame = (
  catalog: Catalog,
  query: GameQuery,
): Game | undefined => findGames(catalog, query, 1).games[0];

/** The query's game that is nearest to its `today`, and the view that lists it. A tie goes to the past. */
export function nearestGame(catalog: Catalog, query: GameQuery) {
  const sides = VIEWS.flatMap(view => {
    const game = firstGame(catalog, { ...query, view });
    return game ? { game, view } : [];
  });
  return minBy(sides.reverse(), ({ game }) =>
    Math.abs(daysBetween(query.today, game.date)),
  );
}

/** A link shows all that it names and no less. One that names nothing, or a side but no team, opens on the favourite team. */
export function filtersFromParams(
  params: ScheduleParams,
  favouriteTeamId: string | null,
  catalog: Catalog,
  today: string,
): ScheduleFilters {
  const firstDay = parseDay(`${params.month}-01`);
  const favourite = catalog.teams.get(favouriteTeamId ?? '')?.id ?? null;
  const side = SIDES.find(one => one === params.side) ?? null;
  const team = params.team || (side && favourite);
  const named: GameFilters = {
    view: VIEWS.find(view => view === params.view) ?? null,
    season: firstDay
      ? seasonOf(firstDay)
      : (seasonSchema.safeParse(params.season).data ?? null),
    month: firstDay && monthOf(firstDay),
    team,
    side: team ? side : null,
    arena: params.arena || null,
    competition: COMPETITIONS.find(kind => kind === params.competition) ?? null,
  };
  if (named.view) {
    return { ...named, view: named.view };
  }
  const filters = Object.values(named).some(Boolean)
    ? named
    : { ...named, team: favourite };
  const nearest = nearestGame(catalog, { ...filters, today });
  return { ...filters, view: nearest?.view ?? 'finished' };
}

export const paramsOf = (filters: ScheduleFilters): ScheduleParams => ({
  season: filters.season ?? undefined,
  team: filters.team ?? undefined,
  month: filters.month ?? undefined,
  view: filters.view,
  side: filters.side ?? undefined,
  arena: filters.arena ?? undefined,
  competition: filters.competition ?? undefined,
});

/** Applies the fan's choice, and lets go of whatever it contradicts. */
export function withFilter(
  filters: ScheduleFilters,
  choice: Partial<ScheduleFilters>,
  catalog: Catalog,
  today: string,
): ScheduleFilters {
  const next = { ...filters, ...choice };
  if (choice.month) {
    next.season = seasonOf(choice.month);
  } else if (next.month && next.season !== seasonOf(next.month)) {
    next.month = null;
  }
  const team = catalog.teams.get(next.team ?? '');
  if (
    team &&
    next.competition &&
    (next.competition === 'national') !== (team.league === 'national')
  ) {
    next[choice.competition ? 'team' : 'competition'] = null;
  }
  if (!next.team) {
    next.side = null;
  }
  if (choice.view || firstGame(catalog, { ...next, today })) {
    return next;
  }
  const turned = { ...next, view: otherView(next.view) };
  return firstGame(catalog, { ...turned, today }) ? turned : next;
}

export const otherView = (view: ScheduleView): ScheduleView =>
  view === 'upcoming' ? 'finished' : 'upcoming';

/** The month of the form's date, for a team of the form's or the fan's that plays that day. */
export function filtersForForm(
  form: RecordForm,
  favouriteTeamId: string | null,
  catalog: Catalog,
  today: string,
): ScheduleFilters {
  const usual = filtersFromParams({}, favouriteTeamId, catalog, today);
  const day = parseDay(form.gameDate);
  if (day === null) {
    return usual;
  }
  const sameDay = catalog.gamesByDay.get(day);
  const likely = involves(form, favouriteTeamId)
    ? [favouriteTeamId]
    : [form.homeTeamId, form.awayTeamId, favouriteTeamId];
  const team = sameDay
    ? likely.find(id => sameDay.some(game => involves(game, id)))
    : usual.team;
  return withFilter(
    {
      ...usual,
      team: team ?? null,
      view: day < today ? 'finished' : 'upcoming',
    },
    { month: monthOf(day) },
    catalog,
    today,
  );
}

/** The months in which a season has games. */
export const monthsOf = memoized((games: Game[]): string[] => [
  ...new Set(games.map(game => monthOf(game.date))),
]);

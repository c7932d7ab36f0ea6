import { seasonSchema, type Game } from '@contract/content';
import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import type { RecordForm } from '@/type/logbook';
import type { ScheduleParams } from '@/type/navigation';
import { memoized } from '@/utils/collections';
import { monthOf, parseDay } from '@/utils/dates';

import {
  findGames,
  type GameFilters,
  type GameQuery,
  type ScheduleView,
} from './findGames';
import { involves } from './games';

export type ScheduleFilters = GameFilters & { view: ScheduleView };

export const VIEWS = ['upcoming', 'finished'] as const;
export const COMPETITIONS = ['league', 'national'] as const;

export const NO_FILTERS: GameFilters = {
  view: null,
  season: null,
  month: null,
  team: null,
  competition: null,
};

const firstGame = (catalog: Catalog, query: GameQuery): Game | undefined =>
  findGames(catalog, query, 1).games[0];

/** The filters, on the side of today that has the nearest game. */
function nearestToToday(
  filters: GameFilters,
  catalog: Catalog,
  today: string,
): ScheduleFilters {
  const [ahead = 0, behind = 0] = VIEWS.map(view => {
    const game = firstGame(catalog, { ...filters, view, text: '', today });
    return game
      ? Math.abs(Date.parse(game.date) - Date.parse(today))
      : Infinity;
  });
  return { ...filters, view: ahead < behind ? 'upcoming' : 'finished' };
}

/** A link shows all that it names and no less. One that names nothing opens on the favourite team. */
export function filtersFromParams(
  params: ScheduleParams,
  favouriteTeamId: string | null,
  catalog: Catalog,
  today: string,
): ScheduleFilters {
  const firstDay = parseDay(`${params.month}-01`);
  const named: GameFilters = {
    view: VIEWS.find(view => view === params.view) ?? null,
    season: firstDay
      ? seasonOf(firstDay)
      : (seasonSchema.safeParse(params.season).data ?? null),
    month: firstDay && monthOf(firstDay),
    team: params.team || null,
    competition: COMPETITIONS.find(kind => kind === params.competition) ?? null,
  };
  if (named.view) {
    return { ...named, view: named.view };
  }
  const opensOnFavourite =
    !Object.values(named).some(Boolean) &&
    catalog.teams.has(favouriteTeamId ?? '');
  return nearestToToday(
    opensOnFavourite ? { ...named, team: favouriteTeamId } : named,
    catalog,
    today,
  );
}

export const paramsOf = (filters: ScheduleFilters): ScheduleParams => ({
  season: filters.season ?? undefined,
  team: filters.team ?? undefined,
  month: filters.month ?? undefined,
  view: filters.view,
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
  const playsIn = team?.league === 'national' ? 'national' : 'league';
  if (team && next.competition && next.competition !== playsIn) {
    next[choice.competition ? 'team' : 'competition'] = null;
  }
  if (choice.view || firstGame(catalog, { ...next, text: '', today })) {
    return next;
  }
  const turned = { ...next, view: otherView(next.view) };
  return firstGame(catalog, { ...turned, text: '', today }) ? turned : next;
}

const otherView = (view: ScheduleView): ScheduleView =>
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

const LOOSENED = {
  month: { month: null },
  season: { season: null, month: null },
  team: { team: null },
  competition: { competition: null },
} as const;

type Loosening = {
  name: keyof typeof LOOSENED | ScheduleView | 'all';
  choice: Partial<ScheduleFilters>;
};

/** The choices that would give an empty list games: each filter that would do alone, or else all at once. */
export function suggestWiderFilters(
  catalog: Catalog,
  query: GameQuery,
): Loosening[] {
  const helps = ({ choice }: Loosening) =>
    firstGame(catalog, { ...query, ...choice }) !== undefined;
  // A calendar has no view, and has arrows for its month.
  const inList = query.view !== null;
  const views = inList ? VIEWS : [];
  const filters = inList
    ? (['month', 'season', 'team', 'competition'] as const)
    : (['team', 'competition'] as const);
  const alone = [
    ...views.map(view => ({ name: view, choice: { view } })),
    ...filters
      .filter(name => query[name])
      .map(name => ({ name, choice: LOOSENED[name] })),
  ].filter(helps);
  const together = views.map((view): Loosening => ({
    name: 'all',
    choice: { ...NO_FILTERS, view },
  }));
  return alone.length > 0 ? alone : together.filter(helps).slice(-1);
}

/** The months in which a season has games. */
export const monthsOf = memoized((games: Game[]): string[] => [
  ...new Set(games.map(game => monthOf(game.date))),
]);

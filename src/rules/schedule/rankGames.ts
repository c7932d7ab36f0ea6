import type { Arena, Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { dayTaken, type GameFields } from '@/rules/records/recordForm';
import type { Photo } from '@/type/logbook';
import { parseDay } from '@/utils/dates';
import {
  AT_ARENA_KM,
  hasPosition,
  haversineKm,
  type Position,
} from '@/utils/geo';

import { involves, possibleArenas, tipoffClock } from './games';

type FanHints = {
  favouriteTeamId: string | null;
  visitedArenas: { has: (arenaId: string) => boolean };
};

/** Within this, a photo may be from the way to the game, or from a gym that the content lacks. */
const NEARBY_KM = 100;
const GAME_MINUTES = 105;
/** A game with no listed time is likelier than one that is known to be further off than this. */
const UNKNOWN_MINUTES = 180;

/** Lower is likelier, and the first difference decides. */
const compareKeys = (first: number[], second: number[]) =>
  first.reduce((order, key, at) => order || key - (second[at] ?? 0), 0);

/** 0 for the game's listed arena, 1 for its club's home and 2 for another that the club has used. */
function doubtOf(game: Game, arena: Arena): number {
  if (game.arenaId === arena.id) {
    return 0;
  }
  return arena.homeOf.includes(game.homeTeamId) ? 1 : 2;
}

/** The distance from the nearest place to the game, and the doubt about the arena measured to. */
function nearestArena(game: Game, places: Position[], catalog: Catalog) {
  const [[km = NEARBY_KM, doubt = 0] = []] = places
    .flatMap(place =>
      possibleArenas(game, catalog).map(arena => [
        haversineKm(place, arena),
        doubtOf(game, arena),
      ]),
    )
    .sort(compareKeys);
  return { km, doubt };
}

/** For a game that lists no arena, the one of its club's at which a photo of its day was taken. */
export function arenaOfPhotos(
  game: Game,
  photos: Photo[],
  catalog: Catalog,
): Arena | undefined {
  const places = photos
    .filter(photo => dayTaken(photo) === game.date)
    .filter(hasPosition);
  const kmTo = (arena: Arena) =>
    Math.min(...places.map(place => haversineKm(place, arena)));
  return possibleArenas(game, catalog)
    .filter(arena => game.arenaId === null && kmTo(arena) <= AT_ARENA_KM)
    .sort((first, second) => kmTo(first) - kmTo(second))[0];
}

const minutesOf = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

/** How long before or after the game the first photo was taken; 0 during it. */
function minutesFromPlay(game: Game, photos: Photo[], catalog: Catalog) {
  const takenAt = photos[0]?.takenAt;
  const clock = takenAt && tipoffClock(game, catalog);
  if (!takenAt || !clock) {
    return UNKNOWN_MINUTES;
  }
  const sinceTipoff = minutesOf(takenAt.slice(11)) - minutesOf(clock);
  return Math.max(0, -sinceTipoff, sinceTipoff - GAME_MINUTES);
}

/**
 * The games that an unlinked form could be, likeliest first: by its arena or where
 * its photos were taken, the favourite team, visited arenas, then the time of day.
 * Teams already entered narrow the list, whichever way round they are.
 */
export function suggestGames(
  form: GameFields,
  catalog: Catalog,
  { favouriteTeamId, visitedArenas }: FanHints,
): Game[] {
  const day = form.scheduleGameId === null ? parseDay(form.gameDate) : null;
  const photos = form.photos.filter(photo => dayTaken(photo) === day);
  const teamIds = [form.homeTeamId, form.awayTeamId].filter(id => id !== null);
  const entered = catalog.arenas.get(form.arenaId ?? '');
  const places = entered ? [entered] : photos.filter(hasPosition);

  function keysOf(game: Game): number[] {
    const { km, doubt } = nearestArena(game, places, catalog);
    const isThere = km <= AT_ARENA_KM;
    const minutes = minutesFromPlay(game, photos, catalog);
    // A game with no arena listed may have been at the entered one; the others were not.
    const isElsewhere = form.arenaId !== null && game.arenaId !== null;
    return [
      game.status === 'postponed',
      !isThere,
      ...(isThere ? [km, doubt, minutes > 0] : [km > NEARBY_KM, isElsewhere]),
      !involves(game, favouriteTeamId),
      !visitedArenas.has(game.arenaId ?? ''),
      minutes,
    ].map(Number);
  }

  return (catalog.gamesByDay.get(day ?? '') ?? [])
    .filter(game => teamIds.every(teamId => involves(game, teamId)))
    .map(game => ({ game, keys: keysOf(game) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ game }) => game);
}

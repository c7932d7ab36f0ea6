import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { dayTaken } from '@/rules/records/recordForm';
import type { Photo, RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';
import { AT_ARENA_KM, hasPosition, haversineKm } from '@/utils/geo';

import { involves, tipoffClock } from './games';

type FanHints = {
  favouriteTeamId: string | null;
  visitedArenas: { has: (arenaId: string) => boolean };
};

const minutesOf = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

const NO_MATCH = Number.MAX_SAFE_INTEGER;

function kilometresFromPhotos(game: Game, photos: Photo[], catalog: Catalog) {
  const arena = catalog.arenas.get(game.arenaId ?? '');
  const distances = arena
    ? photos.filter(hasPosition).map(photo => haversineKm(photo, arena))
    : [];
  return Math.min(NO_MATCH, ...distances.filter(km => km <= AT_ARENA_KM));
}

function minutesFromTipoff(game: Game, photos: Photo[], catalog: Catalog) {
  const takenAt = photos[0]?.takenAt;
  const clock = takenAt ? tipoffClock(game, catalog) : null;
  return takenAt && clock
    ? Math.abs(minutesOf(takenAt.slice(11)) - minutesOf(clock))
    : NO_MATCH;
}

/**
 * The games that an unlinked form could be, likeliest first: by where its photos
 * were taken, the favourite team, visited arenas, then nearness to tip-off.
 * Teams already entered narrow the list, whichever way round they are.
 */
export function suggestGames(
  form: RecordForm,
  catalog: Catalog,
  { favouriteTeamId, visitedArenas }: FanHints,
): Game[] {
  const day = form.scheduleGameId === null ? parseDay(form.gameDate) : null;
  const photos = form.photos.filter(photo => dayTaken(photo) === day);
  const entered = [form.homeTeamId, form.awayTeamId].filter(id => id !== null);
  return (catalog.gamesByDay.get(day ?? '') ?? [])
    .filter(game => entered.every(teamId => involves(game, teamId)))
    .map(game => ({
      game,
      // Lower is likelier, and the first difference decides.
      keys: [
        Number(game.status === 'postponed'),
        Number(form.arenaId === null || form.arenaId !== game.arenaId),
        // A game whose arena is not listed may have been at the entered one; the others were not.
        Number(form.arenaId !== null && game.arenaId !== null),
        kilometresFromPhotos(game, photos, catalog),
        Number(!involves(game, favouriteTeamId)),
        Number(!visitedArenas.has(game.arenaId ?? '')),
        minutesFromTipoff(game, photos, catalog),
      ],
    }))
    .sort((first, second) =>
      first.keys.reduce(
        (order, key, at) => order || key - (second.keys[at] ?? 0),
        0,
      ),
    )
    .map(({ game }) => game);
}

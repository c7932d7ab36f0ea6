import { type Arena, type Game, JAPAN_OFFSET } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { calledOff, possibleArenas } from '@/rules/schedule/games';
import type { DaySpan, LibraryPhoto, ReadPhotos } from '@/type/photoLibrary';
import { groupBy } from '@/utils/collections';
import {
  AT_ARENA_KM,
  hasPosition,
  haversineKm,
  type Position,
} from '@/utils/geo';

const HOUR_MS = 60 * 60 * 1000;
const KM_PER_DEGREE_OF_LATITUDE = 111;
/** Within this, a photo is from the building and not from the way there. */
const INSIDE_KM = 0.3;

/** A day's games in one time zone. */
type GameDay = DaySpan & { games: Game[] };

/** An arena with the games that it held or may have held, and how far from it a photo counts. */
type Venue = { arena: Arena; games: Game[]; reachKm: number };

/** The photos of one game, or of an arena that may have held any of several games with no arena listed. */
export type Find = {
  id: string;
  day: string;
  arena: Arena;
  game: Game | null;
  /** The likeliest to show the game. */
  photo: LibraryPhoto;
  photoCount: number;
};

/** The days on which a game has been played, newest first. The phone's zone plays no part. */
function gameDays(catalog: Catalog, now: number): GameDay[] {
  const offsetOf = (game: Game) =>
    catalog.arenas.get(game.arenaId ?? '')?.utcOffset ?? JAPAN_OFFSET;
  return [...catalog.gamesByDay]
    .flatMap(([day, listed]) =>
      Array.from(
        groupBy(
          listed.filter(game => !calledOff(game)),
          offsetOf,
        ),
        ([utcOffset, games]) => {
          const from = Date.parse(`${day}T00:00:00${utcOffset}`);
          return { day, from, to: from + 24 * HOUR_MS, games };
        },
      ),
    )
    .filter(({ from }) => from <= now)
    .reverse();
}

function venuesOf(games: Game[], catalog: Catalog): Venue[] {
  const gamesAt = new Map<Arena, Game[]>();
  for (const game of games) {
    for (const arena of possibleArenas(game, catalog)) {
      gamesAt.set(arena, [...(gamesAt.get(arena) ?? []), game]);
    }
  }
  return Array.from(gamesAt, ([arena, possible]) => {
    const listed = possible.filter(game => game.arenaId === arena.id);
    if (listed.length > 0) {
      return { arena, games: listed, reachKm: AT_ARENA_KM };
    }
    const home = possible.filter(game =>
      arena.homeOf.includes(game.homeTeamId),
    );
    const likeliest = home.length > 0 ? home : possible;
    return {
      arena,
      games: likeliest.length === 1 ? likeliest : [],
      // A club seldom uses its other arenas, so passing by one is no sign of a game.
      reachKm: home.length > 0 ? AT_ARENA_KM : INSIDE_KM,
    };
  });
}

function nearest(place: Position, venues: Venue[]) {
  let best: { venue: Venue; km: number } | undefined;
  for (const venue of venues) {
    const { arena, reachKm } = venue;
    // Latitude alone rules out nearly every arena, without trigonometry.
    const northKm = Math.abs(arena.lat - place.lat) * KM_PER_DEGREE_OF_LATITUDE;
    const km = northKm > reachKm ? northKm : haversineKm(place, arena);
    if (km <= reachKm && (!best || km < best.km)) {
      best = { venue, km };
    }
  }
  return best;
}

const fromHalfTime = ({ time }: LibraryPhoto, game: Game | null) =>
  game?.timeKnown
    ? Math.abs(time - Date.parse(game.tipoff) - HOUR_MS)
    : 24 * HOUR_MS;

/** A photo goes to the nearest arena with a game, and there to the game nearest in time. */
function findsOn(
  { day, games }: GameDay,
  photos: LibraryPhoto[],
  catalog: Catalog,
): Find[] {
  const venues = photos.length > 0 ? venuesOf(games, catalog) : [];
  const matches = photos.filter(hasPosition).flatMap(photo => {
    const near = nearest(photo, venues);
    if (!near) {
      return [];
    }
    const { arena } = near.venue;
    const [game = null] = [...near.venue.games].sort(
      (first, second) =>
        fromHalfTime(photo, first) - fromHalfTime(photo, second),
    );
    const id = game?.id ?? `${day}@${arena.id}`;
    return { id, arena, game, photo, km: near.km };
  });
  matches.sort(
    (first, second) =>
      Math.max(first.km, INSIDE_KM) - Math.max(second.km, INSIDE_KM) ||
      fromHalfTime(first.photo, first.game) -
        fromHalfTime(second.photo, second.game),
  );
  return [...groupBy(matches, match => match.id).values()].flatMap(group => {
    const [best] = group;
    if (!best) {
      return [];
    }
    const { km, ...find } = best;
    return { ...find, day, photoCount: group.length };
  });
}

export type Scan = {
  /** Newest first. The list keeps its identity until something is added. */
  finds: Find[];
  /** From 0 to 1. */
  progress: number;
  /** How many game-day photos were read, and how many of them had no location. */
  seen: number;
  unlocated: number;
};

export const NEW_SCAN: Scan = { finds: [], progress: 0, seen: 0, unlocated: 0 };

type Stop = { readonly aborted: boolean };

async function photosOf(span: DaySpan, read: ReadPhotos, stop: Stop) {
  const photos = new Map<string, LibraryPhoto>();
  let cursor: string | undefined;
  do {
    const page = await read(span, cursor);
    page.photos
      .filter(({ time }) => time >= span.from && time < span.to)
      .forEach(photo => photos.set(photo.uri, photo));
    cursor = page.next;
  } while (cursor !== undefined && !stop.aborted);
  return [...photos.values()];
}

/** Reads the library for game days only, and reports after each until it is stopped. */
export async function scanLibrary(
  catalog: Catalog,
  read: ReadPhotos,
  {
    now,
    stop,
    report,
  }: { now: number; stop: Stop; report: (scan: Scan) => void },
): Promise<void> {
  const days = gameDays(catalog, now);
  // A day abroad overlaps two in Japan, so a photo can be read twice.
  const seen = new Set<string>();
  const unlocated = new Set<string>();
  let scan = NEW_SCAN;
  for (const [index, day] of days.entries()) {
    const photos = await photosOf(day, read, stop);
    if (stop.aborted) {
      return;
    }
    for (const { uri, lat } of photos) {
      seen.add(uri);
      if (lat === null) {
        unlocated.add(uri);
      }
    }
    const finds = findsOn(day, photos, catalog);
    scan = {
      finds: finds.length > 0 ? [...scan.finds, ...finds] : scan.finds,
      progress: (index + 1) / days.length,
      seen: seen.size,
      unlocated: unlocated.size,
    };
    report(scan);
  }
}

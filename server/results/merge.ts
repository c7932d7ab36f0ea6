import { pick } from 'es-toolkit';

import { seasonOf } from '../../contract/season';
import { meetingOf } from '../content/checks';
import { type GameCells, toCells } from '../content/games';
import { type Content, type Loaded, withGames } from '../content/load';
import type { Publication } from '../content/publish';
import { unneededGames } from '../content/series';
import type { Sources } from '../content/sources';
import { mergeGame } from '../import/merge';

const DETAILS = [
  'date',
  'time',
  'arena',
  'home',
  'away',
  'division',
  'stage',
] as const;
const RESULT = ['status', 'homeScore', 'awayScore'] as const;

const swapSides = (game: GameCells): GameCells => ({
  ...game,
  home: game.away,
  away: game.home,
  homeScore: game.awayScore,
  awayScore: game.homeScore,
});

/**
 * The game once the feed has gone from `before` to `now`. The feed fills what
 * is empty and changes what it said itself. Any other value is a correction, and stays.
 */
export function followFeed(
  game: GameCells,
  before: GameCells | undefined,
  now: GameCells,
): GameCells {
  const { home, away } = before ?? now;
  if (game.home === away && game.away === home) {
    return followFeed(game, before && swapSides(before), swapSides(now));
  }
  const details = DETAILS.filter(
    field => game[field] === '' || game[field] === before?.[field],
  );
  const isNewResult = now.status === 'final' && before?.status !== 'final';
  const takesResult =
    game.status === '' ||
    game.status === 'scheduled' ||
    RESULT.every(field => game[field] === before?.[field]) ||
    // The feed knows no postponement, only the new date or the result that ends one.
    (game.status === 'postponed' &&
      before &&
      (isNewResult || before.date !== now.date));
  const merged = {
    ...game,
    ...pick(now, details),
    ...(takesResult && pick(now, RESULT)),
  };
  // A result comes with the day on which the game was really played.
  const date = takesResult && isNewResult ? now.date : merged.date;
  return { ...merged, date, season: seasonOf(date) };
}

const meeting = ({ date, home, away }: GameCells) =>
  meetingOf(date, home, away);

/**
 * The publication with the feed's games. One that has left the feed stays, since
 * records may refer to it. A result is awaited for games from `awaitedFrom` on.
 */
export function withNewResults(
  { content, sources }: Publication,
  incoming: GameCells[],
  awaitedFrom: string,
): Publication {
  const games = publishedCells({ content, sources });
  const feed = new Map(sources.feed.map(({ id, game }) => [id, game]));
  const publishedIds = new Map(
    sources.feed.map(({ id, game }) => [game.id, id]),
  );
  const incomingIds = new Set(incoming.map(game => game.id));
  // A game that was entered by hand keeps its id, and is not listed a second time.
  const ownIds = new Map(
    [...games.values()]
      .filter(({ id }) => !feed.has(id) && !incomingIds.has(id))
      .map(game => [meeting(game), game.id]),
  );

  function apply(entry: GameCells) {
    const id =
      publishedIds.get(entry.id) ??
      games.get(entry.id)?.id ??
      ownIds.get(meeting(entry)) ??
      entry.id;
    const before = feed.get(id);
    const now = mergeGame(before, entry);
    const game = games.get(id);
    games.set(id, game ? followFeed(game, before, now) : { ...now, id });
    feed.set(id, now);
    publishedIds.set(entry.id, id);
  }

  incoming.forEach(apply);
  for (const game of unneededGames([...feed.values()], awaitedFrom)) {
    apply({ ...game, status: 'cancelled' });
  }
  return {
    content: withGames(content, [...games.values()]),
    sources: {
      ...sources,
      feed: [...feed].map(([id, game]) => ({ id, game })),
    },
  };
}

/** The folders' content with what the feed brought to the last publication. A new or edited row wins. */
export function withKeptResults(
  loaded: Loaded,
  rows: Sources['rows'],
  last: Publication,
): Content {
  if (last.sources.feed.length === 0) return loaded.content;
  const games = new Map(
    [...loaded.games].map(([id, { value }]) => [id, value]),
  );
  const published = publishedCells(last);
  const lastDigests = new Set(last.sources.rows.map(row => row.digest));
  const unedited = new Set(
    rows.filter(row => lastDigests.has(row.digest)).map(row => row.id),
  );
  const teams = new Set(loaded.content.teams.map(team => team.id));
  const arenas = new Set(loaded.content.arenas.map(arena => arena.id));

  for (const { id, game: said } of last.sources.feed) {
    const row = games.get(id);
    const game =
      (unedited.has(id) && published.get(id)) ||
      (row ? followFeed(row, said, said) : { ...said, id });
    // Its team or arena may have left the folders since.
    if (teams.has(game.home) && teams.has(game.away)) {
      games.set(id, {
        ...game,
        arena: arenas.has(game.arena) ? game.arena : '',
      });
    }
  }
  return withGames(loaded.content, [...games.values()]);
}

/** Game numbers that no row states are left out, to be counted again. */
function publishedCells({ content, sources }: Publication) {
  const stated = new Map(sources.rows.map(row => [row.id, row.gameNumber]));
  return new Map<string, GameCells>(
    content.games.map(game => [
      game.id,
      { ...toCells(game), gameNumber: stated.get(game.id) ?? '' },
    ]),
  );
}

import { z } from 'zod';

import type { Findings } from '../content/findings';
import type { GameColumn } from '../content/games';
import { Row } from '../content/row';
import { InputError, messageOf } from '../errors';

const scalar = z
  .union([z.string(), z.number()], 'must be text or a number')
  .nullish()
  .transform(value => String(value ?? '').trim());

const entrySchema = z.object(
  {
    scheduleKey: scalar,
    date: scalar,
    homeTeamName: scalar,
    awayTeamName: scalar,
    venue: scalar,
    homeScore: scalar,
    awayScore: scalar,
    gameType: scalar,
    gameEndedFlg: z.boolean('must be true or false').nullish(),
  },
  'is not a game',
);

/** Results are a bare list. Fixtures stand under `upcomingGames`. */
const feedSchema = z.union([
  z.array(z.unknown()),
  z
    .object({ upcomingGames: z.array(z.unknown()) })
    .transform(feed => feed.upcomingGames),
]);

/** 会場調整中 and 未定: the league has not chosen the venue yet. */
const UNDECIDED = /調整中|未定/;

export const looksLikeFeed = (text: string): boolean =>
  /^\s*(\[\s*[{\]]|\{\s*["}])/.test(text);

/** The feed's entries as rows of a games file, numbered from 1. */
export function readFeed(
  file: string,
  text: string,
  { faults }: Findings,
): Row<GameColumn>[] {
  const feed = feedSchema.safeParse(parseJson(text));
  if (!feed.success) {
    throw new InputError(
      'is JSON, but neither a list of results nor an object with upcomingGames',
    );
  }
  return feed.data.flatMap((item, index) => {
    const place = { file, row: index + 1 };
    const entry = entrySchema.safeParse(item);
    if (!entry.success) {
      for (const { path, message } of entry.error.issues) {
        faults.push({ ...place, column: path.join('.'), cause: message });
      }
      return [];
    }
    const game = entry.data;
    if (game.gameEndedFlg == null && (game.homeScore || game.awayScore)) {
      const cause = 'is missing, so the score may not be the final one';
      faults.push({ ...place, column: 'gameEndedFlg', cause });
    }
    const cells: Partial<Record<GameColumn, string>> = {
      id: game.scheduleKey && `bl-${game.scheduleKey}`,
      date: game.date,
      arena: UNDECIDED.test(game.venue) ? '' : game.venue,
      home: game.homeTeamName,
      away: game.awayTeamName,
      competition: 'league',
      stage: game.gameType,
      // A game in progress has a score too.
      ...(game.gameEndedFlg && {
        status: 'final',
        homeScore: game.homeScore,
        awayScore: game.awayScore,
      }),
    };
    return new Row<GameColumn>(place, column => cells[column] ?? '', faults);
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`is not valid JSON: ${messageOf(error)}`);
  }
}

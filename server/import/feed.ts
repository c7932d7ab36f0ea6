import { countBy, partition } from 'es-toolkit';
import { z } from 'zod';

import { futureResults } from '../content/checks';
import type { Finding } from '../content/findings';
import {
  type Finders,
  type GameCells,
  type GameColumn,
  readGame,
} from '../content/games';
import { readById } from '../content/load';
import { Row } from '../content/row';
import { withRounds } from '../content/series';
import { decode, unzipped } from '../content/text';
import { isWorkbook } from '../content/workbook';
import { InputError, messageOf } from '../errors';

const scalar = z
  .union([z.string(), z.number()], 'must be text or a number')
  .nullish()
  .transform(value => String(value ?? '').trim());

const entrySchema = z.object(
  {
    scheduleKey: scalar,
    date: scalar,
    tipoffTime: scalar,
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

const entries = z.array(z.unknown());

/** Results are a bare list. Fixtures are an object, which lacks a list that would be empty. */
const feedSchema = z.union([
  entries.transform(games => ({ games, cancelled: [] })),
  z
    .object({
      scheduleKeys: entries,
      upcomingGames: entries,
      cancelledGames: entries,
      // Forfeits, and games with no box score. The results file lacks them.
      resultOnlyGames: z.array(z.looseObject({})),
    })
    .partial()
    .refine(feed => feed.upcomingGames ?? feed.scheduleKeys)
    .transform(feed => ({
      games: [
        ...(feed.upcomingGames ?? []),
        ...(feed.resultOnlyGames ?? []).map(game => ({
          ...game,
          gameEndedFlg: true,
        })),
      ],
      cancelled: feed.cancelledGames ?? [],
    })),
]);

export const looksLikeFeed = (bytes: Buffer, encoding?: string): boolean =>
  !isWorkbook(bytes) &&
  /^\s*(\[\s*[{\]]|\{\s*["}])/.test(decode(bytes, encoding));

type Feed = {
  /** The entries that can be used. */
  games: GameCells[];
  skipped: number;
  /** Names that are not known, which an operator cannot correct in a feed. Such a venue is left blank. */
  unmatched: Finding[];
  faults: Finding[];
};

/** Throws an `InputError` only if the file as a whole is no feed. */
export function readFeed(
  file: string,
  bytes: Buffer,
  find: Finders,
  encoding?: string,
): Feed {
  const findings: Finding[] = [];
  const rows = feedRows(file, decode(unzipped(bytes), encoding), findings);
  const read = [
    ...readById(rows, row => readGame(row, find), findings).values(),
  ];
  findings.push(...futureResults(read));
  const badRows = new Set(
    findings.filter(({ column }) => column !== 'arena').map(({ row }) => row),
  );
  const [unmatched, faults] = partition(findings, ({ column = '' }) =>
    ['arena', 'home', 'away'].includes(column),
  );
  const games = read
    .filter(({ place }) => !badRows.has(place.row))
    .map(({ value }) => value);
  return { games: withRounds(games), skipped: badRows.size, unmatched, faults };
}

/** A feed repeats one unknown name for a whole season. */
export const groupByCause = (findings: Finding[]): string[] =>
  Object.entries(countBy(findings, ({ cause }) => cause)).map(
    ([cause, count]) => `${cause} (×${count})`,
  );

/** The feed's entries as rows of a games file, numbered from 1. */
function feedRows(
  file: string,
  text: string,
  faults: Finding[],
): Row<GameColumn>[] {
  const feed = feedSchema.safeParse(parseJson(text));
  if (!feed.success) {
    throw new InputError(
      'is JSON, but neither a list of results nor an object with upcomingGames',
    );
  }
  const { games, cancelled } = feed.data;
  return [...games, ...cancelled].flatMap((item, index) => {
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
      time: game.tipoffTime,
      arena: game.venue,
      home: game.homeTeamName,
      away: game.awayTeamName,
      competition: 'league',
      stage: game.gameType,
      status: index < games.length ? '' : 'cancelled',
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

import { type Game, MAX_SCORE } from '../../contract/content';
import { seasonOf } from '../../contract/season';
import {
  asCode,
  asId,
  asOneOf,
  asSeason,
  asWholeNumber,
  type CellParser,
  foldFigures,
  isUndecided,
  orUndecided,
  refuse,
  withWords,
} from './cells';
import { asDateAndTime, asTime } from './dates';
import {
  COMPETITION_WORDS,
  DIVISION_WORDS,
  GAME_HEADERS,
  STAGE_WORDS,
  STATUS_WORDS,
} from './japanese';
import type { Row } from './row';
import type { Layout } from './table';

export const GAME_FIELDS = [
  'id',
  'season',
  'date',
  'time',
  'arena',
  'home',
  'away',
  'status',
  'homeScore',
  'awayScore',
  'competition',
  'division',
  'stage',
  'event',
  'eventEn',
  'gameNumber',
] as const;

export type GameField = (typeof GAME_FIELDS)[number];

/** `score` holds both scores, as in 72-65. */
export type GameColumn = GameField | 'score';

export const GAMES: Layout<GameColumn> = {
  columns: [...GAME_FIELDS, 'score'],
  required: ['id', 'date', 'home', 'away'],
  headers: GAME_HEADERS,
  refuseUnknown: (header, found) =>
    /得点|点数|スコア|結果|score/.test(header) &&
    !found.some(column => /score/i.test(column))
      ? 'seems to hold scores, but does not say whose: use ホーム得点 (homeScore) and アウェイ得点 (awayScore), or スコア (score) for "72-65" with the home side first'
      : undefined,
};

const STATUSES = ['scheduled', 'final', 'postponed', 'cancelled'] as const;

/** A checked row in the spelling that we write. Empty means that the source did not say. */
export type GameCells = Record<GameField, string> & {
  status: (typeof STATUSES)[number] | '';
};

export type Finders = Record<'team' | 'arena', CellParser<string>>;

const asScore = asWholeNumber(0, MAX_SCORE);
const asStatus = withWords(STATUS_WORDS, asOneOf(STATUSES));
const asCompetition = withWords(COMPETITION_WORDS, asCode);
const asDivision = withWords(DIVISION_WORDS, asCode);
const asStage = withWords(STAGE_WORDS, asCode);

const asBothScores: CellParser<number[]> = text =>
  /^(\d+)[-対](\d+)$/.exec(foldFigures(text))?.slice(1).map(asScore) ??
  refuse(text, 'is not a score such as 72-65, with the home side first');

export function readGame(row: Row<GameColumn>, find: Finders): GameCells {
  const id = row.required('id', asId) ?? '';
  const { date = '', time: timeInDate = '' } =
    row.required('date', asDateAndTime) ?? {};
  const time = row.optional('time', orUndecided(asTime)) ?? timeInDate;
  if (timeInDate && timeInDate !== time) {
    row.fault('time', `is ${time}, but the date's cell says ${timeInDate}`);
  }
  const season = date && seasonOf(date);
  const statedSeason = row.optional('season', asSeason);
  if (season && statedSeason && statedSeason !== season) {
    row.fault('season', `${date} is in ${season}, not ${statedSeason}`);
  }
  const home = row.required('home', find.team) ?? '';
  const away = row.required('away', find.team) ?? '';
  if (home && home === away) row.fault('away', `${home} cannot play itself`);
  return {
    id,
    season,
    date,
    time,
    arena: row.optional('arena', orUndecided(find.arena)) ?? '',
    home,
    away,
    ...readResult(row),
    competition: row.optional('competition', asCompetition) ?? '',
    division: row.optional('division', asDivision) ?? '',
    stage: row.optional('stage', asStage) ?? '',
    event: row.text('event'),
    eventEn: row.text('eventEn'),
    gameNumber: String(row.optional('gameNumber', asWholeNumber(1, 9)) ?? ''),
  };
}

function readResult(
  row: Row<GameColumn>,
): Pick<GameCells, 'status' | 'homeScore' | 'awayScore'> {
  const status = row.optional('status', asStatus);
  const isFilled = (column: GameColumn) => !isUndecided(row.text(column));
  const inOneCell =
    isFilled('score') && !isFilled('homeScore') && !isFilled('awayScore');
  const [homeScore, awayScore] = inOneCell
    ? (row.optional('score', asBothScores) ?? [])
    : [
        row.optional('homeScore', orUndecided(asScore)),
        row.optional('awayScore', orUndecided(asScore)),
      ];
  const hasHome = inOneCell || isFilled('homeScore');
  const hasAway = inOneCell || isFilled('awayScore');
  if (hasHome !== hasAway) {
    row.fault(
      hasHome ? 'awayScore' : 'homeScore',
      'is empty, but the other side has a score: give both or neither',
    );
  } else if (status === 'final' && !hasHome) {
    row.fault('homeScore', 'a final game needs both scores');
  } else if (status && status !== 'final' && hasHome) {
    row.fault('status', `a game with a score must be final, not ${status}`);
  }
  return {
    status: status ?? (hasHome ? 'final' : ''),
    homeScore: String(homeScore ?? ''),
    awayScore: String(awayScore ?? ''),
  };
}

/** Fields that repeat from game to game stand together, which gzip rewards. */
export function toGame(
  cells: GameCells,
  utcOffset: string,
  usualCompetition: string,
): Game {
  const { date, time, status, division, stage, event, eventEn } = cells;
  return {
    id: cells.id,
    season: cells.season,
    date,
    tipoff: `${date}T${time || '00:00'}:00${utcOffset}`,
    timeKnown: time !== '',
    competition: cells.competition || usualCompetition,
    ...(division && { division }),
    ...(stage && { stage }),
    ...(event && { event }),
    ...(eventEn && { eventEn }),
    arenaId: cells.arena || null,
    homeTeamId: cells.home,
    awayTeamId: cells.away,
    ...(status === 'cancelled'
      ? { status: 'postponed', cancelled: true }
      : { status: status || 'scheduled' }),
    homeScore: cells.homeScore ? Number(cells.homeScore) : null,
    awayScore: cells.awayScore ? Number(cells.awayScore) : null,
    ...(cells.gameNumber && { gameNumber: Number(cells.gameNumber) }),
  };
}

export const toCells = (game: Game): GameCells => ({
  id: game.id,
  season: game.season,
  date: game.date,
  time: game.timeKnown ? game.tipoff.slice(11, 16) : '',
  arena: game.arenaId ?? '',
  home: game.homeTeamId,
  away: game.awayTeamId,
  status: game.cancelled ? 'cancelled' : game.status,
  homeScore: String(game.homeScore ?? ''),
  awayScore: String(game.awayScore ?? ''),
  competition: game.competition,
  division: game.division ?? '',
  stage: game.stage ?? '',
  event: game.event ?? '',
  eventEn: game.eventEn ?? '',
  gameNumber: String(game.gameNumber ?? ''),
});

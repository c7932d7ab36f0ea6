import { type Game, MAX_SCORE } from '../../contract/content';
import { seasonOf } from '../../contract/season';
import {
  asCode,
  asDate,
  asId,
  asOneOf,
  asSeason,
  asTime,
  asWholeNumber,
  type CellParser,
} from './cells';
import type { Row } from './row';

export const GAMES = {
  columns: [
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
  ],
  required: ['id', 'date', 'home', 'away'],
} as const;

export type GameColumn = (typeof GAMES.columns)[number];

const STATUSES = ['scheduled', 'final', 'postponed', 'cancelled'] as const;

/** A checked row in the spelling that we write. Empty means that the source did not say. */
export type GameCells = Record<GameColumn, string> & {
  status: (typeof STATUSES)[number] | '';
};

export type Finders = Record<'team' | 'arena', CellParser<string>>;

const asScore = asWholeNumber(0, MAX_SCORE);
const asStatus = asOneOf(STATUSES);

export function readGame(row: Row<GameColumn>, find: Finders): GameCells {
  const id = row.required('id', asId) ?? '';
  const date = row.required('date', asDate) ?? '';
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
    time: row.optional('time', asTime) ?? '',
    arena: row.optional('arena', find.arena) ?? '',
    home,
    away,
    ...readResult(row),
    competition: row.optional('competition', asCode) ?? '',
    division: row.optional('division', asCode) ?? '',
    stage: row.optional('stage', asCode) ?? '',
    event: row.text('event'),
    eventEn: row.text('eventEn'),
    gameNumber: String(row.optional('gameNumber', asWholeNumber(1, 9)) ?? ''),
  };
}

function readResult(
  row: Row<GameColumn>,
): Pick<GameCells, 'status' | 'homeScore' | 'awayScore'> {
  const status = row.optional('status', asStatus);
  const hasHome = row.text('homeScore') !== '';
  const hasAway = row.text('awayScore') !== '';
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
    homeScore: String(row.optional('homeScore', asScore) ?? ''),
    awayScore: String(row.optional('awayScore', asScore) ?? ''),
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
    ...(cells.gameNumber && { gameNumber: Number(cells.gameNumber) }),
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
  };
}

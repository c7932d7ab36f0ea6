import { seasonOf } from '../contract/season';
import { buildCatalog } from '../src/rules/content/catalog';
import { directoryOf } from '../src/rules/content/directory';
import { aPhoto, aRecord } from './builders';

// A degree of latitude is 6371 × π ÷ 180 = 111.195 km, so a round trip is 289.107 km a degree.
const ARENAS = [
  { id: 'near', name: 'Near', lat: 36, lon: 140, prefecture: '茨城県' },
  { id: 'far', name: 'Far', lat: 39, lon: 140, prefecture: '山形県' },
];

export function seen(gameDate, arenaId, pairing, scores = null, more = {}) {
  const [homeTeamId, awayTeamId] = pairing.split('-');
  const [homeScore, awayScore] = scores ?? [null, null];
  return aRecord({
    id: gameDate,
    scheduleGameId: null,
    ...{ gameDate, arenaId, homeTeamId, awayTeamId, homeScore, awayScore },
    ...more,
  });
}

const photos = (...ids) => ids.map(id => aPhoto({ id }));

/** Newest first. For `us`, oldest first: won, won, no score, won, drawn, lost, not playing, lost, not yet played. */
export const LOGBOOK = [
  seen('2025-07-01', 'near', 'us-a'),
  seen('2025-06-30', 'far', 'a-us', [80, 70], { companions: ['Mum'] }),
  seen('2025-01-12', 'local:Gym', 'a-b', [60, 50], { memo: 'A secret' }),
  seen('2025-01-11', 'near', 'us-b', [60, 61], { companions: ['Dad', 'Mum'] }),
  seen('2024-12-01', 'near', 'us-c', [70, 70], { photos: photos('c') }),
  seen('2024-10-06', 'near', 'us-a', [90, 70], { photos: photos('a', 'b') }),
  seen('2024-10-05', 'local:Gym', 'b-us'),
  seen('2024-10-04', 'far', 'b-us', [0, 20], { companions: ['Mum', 'Mum'] }),
  seen('2024-02-10', 'near', 'us-a', [81, 80]),
];

/** League games of `us`, at home and away in turn: W won, L lost, D drawn, ? no result. */
export const clubGames = (date: string, results: string, more = {}) =>
  [...results].map((result, at) => {
    const [ours, theirs] = at % 2 ? ['away', 'home'] : ['home', 'away'];
    return {
      id: `${date}-${at}`,
      date,
      season: seasonOf(date),
      competition: 'league',
      status: result === '?' ? 'scheduled' : 'final',
      [`${ours}TeamId`]: 'us',
      [`${theirs}TeamId`]: 'a',
      [`${ours}Score`]: { W: 80, D: 70, L: 60 }[result] ?? null,
      [`${theirs}Score`]: result === '?' ? null : 70,
      ...more,
    };
  });

export function contextWith({
  games = [],
  teams = [],
  arenas = ARENAS,
  ...more
} = {}) {
  const catalog = buildCatalog({ teams, arenas, games });
  return {
    teamId: 'us',
    home: { label: 'Hometown', lat: 35, lon: 140 },
    today: '2025-06-30',
    catalog,
    directory: directoryOf(catalog, { teams: new Map(), arenas: new Map() }),
    ...more,
  };
}

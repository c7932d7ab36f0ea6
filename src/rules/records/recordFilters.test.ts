import { aRecord } from '../../../test/builders';
import { filterRecords, NO_FILTERS } from './recordFilters';

const records = [
  aRecord({ id: 'away-loss' }),
  aRecord({ id: 'home-win', favouriteSide: 'home', gameDate: '2025-06-30' }),
  aRecord({ id: 'away-win', awayScore: 90, gameDate: '2025-07-01' }),
  aRecord({ id: 'draw', awayScore: 81 }),
  aRecord({ id: 'unscored', homeScore: null, awayScore: null }),
  aRecord({ id: 'neutral', favouriteSide: null }),
];

test.each([
  [{}, records.map(({ id }) => id)],
  [{ season: '2025-26' }, ['away-win']],
  [{ result: 'win' }, ['home-win', 'away-win']],
  [{ result: 'loss' }, ['away-loss']],
  [{ result: 'draw' }, ['draw']],
  [{ side: 'home' }, ['home-win']],
  [{ side: 'away', season: '2024-25' }, ['away-loss', 'draw', 'unscored']],
  [{ side: 'away', season: '2024-25', result: 'win' }, []],
])('the filters %j leave %j', (filters, ids) => {
  const left = filterRecords(records, { ...NO_FILTERS, ...filters });
  expect(left.map(({ id }) => id)).toEqual(ids);
});

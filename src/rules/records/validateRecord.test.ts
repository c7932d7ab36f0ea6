import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { recordSchema } from '@/type/logbook';

import { aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { BLANK_FORM, formOf, withGame } from './recordForm';
import { validateForm } from './validateRecord';

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const picked = (id: string) =>
  withGame(BLANK_FORM, catalog.games.get(id), null);
const typed = fields => ({
  ...formOf(aRecord({ scheduleGameId: null })),
  ...fields,
});
const errorsOf = (form, today = '2027-01-06') =>
  validateForm(form, { today, catalog }).errors;

test.each([
  ['70', '99'],
  ['', '99'],
  ['0', ''],
])(
  "a later day's game takes no score (%s–%s), and today's does",
  (homeScore, awayScore) => {
    expect(errorsOf({ ...picked('t-upcoming'), homeScore, awayScore })).toEqual(
      { homeScore: 'scoreBeforeGame' },
    );
    expect(
      errorsOf({ ...picked('t-today'), homeScore: '70', awayScore: '99' }),
    ).toEqual({});
  },
);

test.each(['t-postponed', 't-cancelled'])(
  '%s can be saved before its day',
  id => {
    expect(errorsOf(picked(id), '2024-12-01')).toEqual({});
  },
);

test.each(['0224-11-03', '1024-11-03', '1899-12-31'])(
  'the editor refuses %s, which a stored record may have',
  gameDate => {
    expect(errorsOf(typed({ gameDate }))).toEqual({ gameDate: 'dateTooEarly' });
    expect(recordSchema.safeParse(aRecord({ gameDate })).success).toBe(true);
  },
);

test('a title is trimmed, and holds 40 characters as people count them', () => {
  expect(errorsOf(typed({ title: ` ${'🏀'.repeat(40)}　` }))).toEqual({});
  expect(errorsOf(typed({ title: 'あ'.repeat(41) }))).toEqual({
    title: 'titleTooLong',
  });
});

test('whatever the editor accepts, the reader accepts', () => {
  const textNear = (limit: number) =>
    fc.constantFrom(0, 1, limit, limit + 1).map(length => '𠮷'.repeat(length));
  const score = fc.constantFrom('', '', '８０', '200', '201');
  const team = fc.constantFrom('a', 'b', 'local:Ａ', 'local:a');
  const form = fc.record({
    homeTeamId: team,
    awayTeamId: team,
    homeScore: score,
    awayScore: score,
    title: textNear(40),
    companionText: textNear(50),
    memo: textNear(2000),
  });
  fc.assert(
    fc.property(form, fields => {
      const valid = validateForm(typed(fields), {
        today: '2027-01-06',
        catalog,
      }).fields;
      fc.pre(valid !== null);
      expect(recordSchema.parse(aRecord(valid))).toEqual(aRecord(valid));
    }),
    { seed: 13 },
  );
});

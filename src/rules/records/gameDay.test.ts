import fc from 'fast-check';

import { aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { aPlan, changing, logbookWith } from '../../../test/plans';
import { addDays } from '../../utils/dates';
import { buildCatalog, EMPTY_CATALOG } from '../content/catalog';
import { gameDayOf } from './gameDay';

let content;
let catalog;
beforeAll(async () => {
  const { games, ...names } = await contentOf();
  content = { ...names, games: games.filter(({ id }) => id.startsWith('t-')) };
  catalog = buildCatalog(content);
});

const plansFor = (...ids) => ids.map(id => aPlan(catalog.games.get(id)));

/** The lead's id, or null, and then the others'. */
function shownOn(today, put = {}, club = 'chiba-jets', published = catalog) {
  const { lead, others } = gameDayOf(logbookWith(put), published, club, today);
  return [lead?.id ?? null, ...others.map(({ id }) => id)];
}

test.each([
  ['the day of a game', '2027-01-06', ['t-today']],
  ['the day after', '2027-01-07', ['t-today', 't-upcoming']],
  ['two days after', '2027-01-08', [null, 't-upcoming']],
  ['the second day of a weekend', '2024-11-03', ['t-sunday', 't-saturday']],
  ['the day of a postponed game', '2024-12-07', [null, 't-playoff']],
  ['a day after the last game', '2027-06-01', [null]],
])("the club's games on %s", (_, today, shown) => {
  expect(shownOn(today)).toEqual(shown);
});

test('with no club and no plan there is nothing', () => {
  expect(shownOn('2027-01-06', {}, null)).toEqual([null]);
});

test.each(['t-sunday', null])(
  'a record linked to %s stands in for its game, that day and the next',
  scheduleGameId => {
    const records = [aRecord({ scheduleGameId })];
    expect(shownOn('2024-11-03', { records })).toEqual([
      'record',
      't-saturday',
    ]);
    expect(shownOn('2024-11-04', { records })).toEqual(['record', 't-home']);
  },
);

test("a plan for another game comes before the club's", () => {
  expect(shownOn('2024-11-03', { plans: plansFor('t-okinawa') })).toEqual([
    'plan-t-okinawa',
    't-sunday',
    't-saturday',
  ]);
});

test("past plans are asked about, latest first, but never ahead of today's game", () => {
  const plans = plansFor('t-saga', 't-upcoming', 't-home');
  const planned = ['plan-t-home', 'plan-t-saga', 'plan-t-upcoming'];
  expect(shownOn('2027-01-20', { plans })).toEqual(planned);
  expect(shownOn('2027-01-06', { plans })).toEqual(['t-today', ...planned]);
});

test('a postponed plan is not asked about until it has been played on its new day', () => {
  const put = { plans: plansFor('t-postponed') };
  expect(shownOn('2027-01-20', put)).toEqual([
    null,
    't-upcoming',
    'plan-t-postponed',
  ]);
  const moved = changing(content, 't-postponed', {
    date: '2027-01-20',
    status: 'scheduled',
  });
  expect(shownOn('2027-01-20', put, null, moved)).toEqual(['plan-t-postponed']);
});

test('a plan is offered without any content', () => {
  const put = { plans: plansFor('t-today') };
  expect(shownOn('2027-01-06', put, 'chiba-jets', EMPTY_CATALOG)).toEqual([
    'plan-t-today',
  ]);
});

test('on any day every plan is shown, no game twice, and the lead can have been played', () => {
  const { games } = content;
  fc.assert(
    fc.property(
      fc.subarray(games),
      fc.constantFrom(...games),
      fc.integer({ min: -2, max: 2 }),
      (planned, near, shift) => {
        const today = addDays(near.date, shift);
        const plans = planned.map(game => aPlan(game));
        const { lead, others } = gameDayOf(
          logbookWith({ plans }),
          catalog,
          near.homeTeamId,
          today,
        );
        const shown = lead ? [lead, ...others] : others;
        expect(shown.filter(({ kind }) => kind === 'plan')).toHaveLength(
          plans.length,
        );
        expect(new Set(shown.map(({ form }) => form.scheduleGameId)).size).toBe(
          shown.length,
        );
        if (lead) {
          const { date, status } = catalog.games.get(lead.form.scheduleGameId);
          expect(date <= today && status !== 'postponed').toBe(true);
        }
      },
    ),
    { seed: 17 },
  );
});

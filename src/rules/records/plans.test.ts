import fc from 'fast-check';

import { aPhoto, aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { aPlan, changing, logbookWith } from '../../../test/plans';
import { buildCatalog } from '../content/catalog';
import { applyChange, isEmptyChange, photosIn } from './logbookChange';
import { withPlansRecorded } from './planChange';
import { notPlayed, plannedForm, planOfGame } from './plans';

let content;
let catalog;
beforeAll(async () => {
  content = await contentOf();
  catalog = buildCatalog(content);
});

const game = id => catalog.games.get(id);
const store = (logbook, put) =>
  applyChange(logbook, withPlansRecorded({ put }, logbook, catalog));

test('a plan is found by its game, or by its day and teams if it was typed', () => {
  const { plans } = logbookWith({
    plans: [
      aPlan(game('t-upcoming')),
      aPlan(game('t-sunday'), { scheduleGameId: null }),
    ],
  });
  const found = [...catalog.games.values()].filter(one =>
    planOfGame(plans, one),
  );
  expect(found.map(({ id }) => id)).toEqual(['t-sunday', 't-upcoming']);
});

test('a plan follows its game to another day and takes its result', () => {
  const plan = aPlan(game('t-upcoming'), { memo: 'Gate 3' });
  const played = changing(content, 't-upcoming', {
    date: '2027-02-20',
    status: 'final',
    homeScore: 70,
    awayScore: 71,
  });
  expect(plannedForm(plan, played)).toMatchObject({
    gameDate: '2027-02-20',
    homeScore: '70',
    awayScore: '71',
    favouriteSide: 'away',
    memo: 'Gate 3',
  });
});

test('a plan keeps the arena that the fan chose', () => {
  const chosen = { arenaId: 'saga-arena', arenaChosen: true };
  expect(plannedForm(aPlan(game('t-upcoming'), chosen), catalog)).toMatchObject(
    chosen,
  );
});

test.each([
  ['t-sunday', null],
  ['t-no-result', null],
  ['t-today', null],
  ['t-upcoming', 'upcoming'],
  ['t-postponed', 'postponed'],
  ['t-cancelled', 'cancelled'],
])('%s has not been played because it is: %s', (id, reason) => {
  expect(notPlayed(aPlan(game(id)).form, catalog, '2027-01-06')).toBe(reason);
});

describe('a plan whose game is recorded', () => {
  const typed = { memo: 'Gate 3', companions: ['母'], photos: [aPhoto()] };

  test.each([
    ['from the schedule', {}],
    ['by hand', { scheduleGameId: null }],
    ['under the id of the plan', { id: 'plan-t-sunday' }],
  ])('%s gives the record what was typed', (_, fields) => {
    const after = store(
      logbookWith({ plans: [aPlan(game('t-sunday'), typed)] }),
      { records: [aRecord({ memo: 'Won', favouriteSide: null, ...fields })] },
    );
    expect([...after.records.values()]).toMatchObject([
      { ...typed, memo: 'Won\n\nGate 3', favouriteSide: 'away' },
    ]);
    expect(after.plans.size + after.drafts.size).toBe(0);
  });

  test('leaves the plan for the same teams a day earlier', () => {
    const before = logbookWith({ plans: [aPlan(game('t-saturday'), typed)] });
    const after = store(before, { records: [aRecord()] });
    expect(after.plans).toBe(before.plans);
    expect(after.records.get('record')).toEqual(aRecord());
  });

  test('leaves a draft of what does not fit', () => {
    const after = store(
      logbookWith({ plans: [aPlan(game('t-sunday'), typed)] }),
      { records: [aRecord({ memo: 'あ'.repeat(2000) })] },
    );
    expect([...after.drafts.values()]).toMatchObject([
      { form: { scheduleGameId: 't-sunday', memo: 'Gate 3', photos: [] } },
    ]);
  });

  test('hands its card on', () => {
    const card = { id: 'plan-t-sunday', caption: '初遠征' };
    const after = store(
      logbookWith({ plans: [aPlan(game('t-sunday'))], cards: [card] }),
      { records: [aRecord()] },
    );
    expect([...after.cards.values()]).toEqual([{ ...card, id: 'record' }]);
  });
});

test('in any order of plans and records, a game keeps one plan or none, nothing is lost, and a repeat changes nothing', () => {
  const step = fc.record({
    isPlan: fc.boolean(),
    gameId: fc.constantFrom('t-saturday', 't-sunday'),
    memoLength: fc.constantFrom(0, 10, 1500),
    photoCount: fc.nat(4),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 6 }), steps => {
      let logbook = logbookWith({});
      const added = steps.map(({ isPlan, gameId, ...sizes }, at) => {
        const id = `row-${at}`;
        const notes = {
          memo: `${at}`.repeat(sizes.memoLength),
          companions: [id],
          photos: Array.from({ length: sizes.photoCount }, (_, place) =>
            aPhoto({ id: `${id}-${place}` }),
          ),
        };
        const { date: gameDate } = game(gameId);
        const put = isPlan
          ? { plans: [{ ...aPlan(game(gameId), notes), id }] }
          : {
              records: [
                aRecord({ ...notes, id, gameDate, scheduleGameId: gameId }),
              ],
            };
        logbook = store(logbook, put);
        if (isPlan && !logbook.plans.has(id)) {
          const repeat = withPlansRecorded({ put }, logbook, catalog);
          expect(isEmptyChange(repeat)).toBe(true);
        }
        return notes;
      });

      const records = [...logbook.records.values()];
      const [planned, drafted] = [logbook.plans, logbook.drafts].map(table =>
        [...table.values()].map(({ form }) => form),
      );
      for (const { scheduleGameId } of planned) {
        expect(
          [...planned, ...records].filter(
            row => row.scheduleGameId === scheduleGameId,
          ),
        ).toHaveLength(1);
      }
      const kept = [...records, ...planned, ...drafted];
      for (const { memo, companions, photos } of added) {
        expect(kept.some(row => row.memo.includes(memo))).toBe(true);
        expect(kept.flatMap(row => row.companions)).toContain(companions[0]);
        expect(photosIn(logbook)).toEqual(expect.arrayContaining(photos));
      }
    }),
    { seed: 17, numRuns: 200 },
  );
});

import fc from 'fast-check';

import { aDraft, aLiveLink, aManifest, aMovedCard, aPlanFor } from './backups';
import { aPhoto, aRecord } from './builders';

// Few ids, days and teams, so that two backups often collide.

const instant = fc
  .integer({ min: 1, max: 9 })
  .map(day => `2025-01-0${day}T10:00:00.000Z`);
const recordId = fc.constantFrom('a', 'b', 'c', 'd', 'e', '__proto__');
const text = fc.oneof(
  fc.fullUnicodeString({ maxLength: 20 }),
  fc.constantFrom('"\\\n\u2028', '<b>{{count}}</b>', '𠮷田🏀'),
);
const rowsOf = <Row extends { id: string }>(row: fc.Arbitrary<Row>) =>
  fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 5 });

const photos = fc
  .uniqueArray(fc.nat(20), { maxLength: 5 })
  .map(ids => ids.map(id => aPhoto({ id: `p${id}`, lat: id / 3, lon: 139 })));

const record = fc
  .record({
    id: recordId,
    gameDate: fc.constantFrom('2024-11-02', '2024-11-03', '2024-02-29'),
    homeTeamId: fc.constantFrom('local:町内会', 'gone-team'),
    scheduleGameId: fc.constantFrom(null, null, 'gone-1', 'gone-2'),
    companions: fc.array(text, { maxLength: 3 }),
    title: text,
    memo: fc.oneof(
      text,
      text.map(words => words.padEnd(1200, '観')),
    ),
    photos,
    updatedAt: instant,
  })
  .map(aRecord);

export const arbitraryManifest = fc
  .record({
    records: rowsOf(record),
    drafts: rowsOf(
      fc
        .tuple(recordId, photos, instant)
        .map(([id, held, updatedAt]) => ({ ...aDraft(id, held), updatedAt })),
    ),
    plans: fc.array(
      record.map(row =>
        aPlanFor({ ...row, awayTeamId: 'planned', scheduleGameId: null }),
      ),
      { maxLength: 1 },
    ),
    cards: rowsOf(
      fc.tuple(recordId, instant).map(([id, time]) => aMovedCard(id, time)),
    ),
    links: rowsOf(
      fc
        .tuple(fc.constantFrom('1', '2', '3'), recordId)
        .map(([digit, id]) => aLiveLink(digit, id)),
    ),
    badges: rowsOf(
      fc.record({
        id: fc.constantFrom('first-game', 'arenas-5'),
        unlockedAt: instant,
        arenaIds: fc.constant([]),
      }),
    ),
    settings: fc.record({
      favouriteTeamId: fc.constantFrom(null, 'chiba-jets', 'gone-team'),
      language: fc.constantFrom(null, 'ja' as const, 'en' as const),
      home: fc.option(text.map(label => ({ label, lat: 35.6, lon: 140.1 }))),
    }),
  })
  .map(({ plans, ...contents }) =>
    aManifest({
      ...contents,
      plans: plans.filter(
        plan => !contents.records.some(({ id }) => id === plan.id),
      ),
    }),
  );

import fc from 'fast-check';

import { buildCatalog, EMPTY_CATALOG } from '@/rules/content/catalog';
import {
  applyChange,
  EMPTY_LOGBOOK,
  isEmptyChange,
} from '@/rules/records/logbookChange';
import { portableSettingsSchema } from '@/type/settings';

import { arbitraryManifest } from '../../../test/arbitraryBackup';
import {
  aDraft,
  aLiveLink,
  aManifest,
  aMovedCard,
} from '../../../test/backups';
import { aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { importChange, importedSettings, sortForMerge } from './backupImport';

const imported = (logbook, contents, mode = 'merge' as 'merge' | 'replace') =>
  applyChange(
    logbook,
    importChange(logbook, aManifest(contents), mode, EMPTY_CATALOG),
  );
const holding = put => applyChange(EMPTY_LOGBOOK, { put });
const idsOf = rows => [...rows.values()].map(({ id }) => id);

test.each([
  ['2024-11-03T10:00:00.001Z', 'file'],
  ['2024-11-03T10:00:00Z', 'phone'],
  ['2024-11-02T10:00:00.000Z', 'phone'],
])('a record edited at %s in the file: the %s wins', (updatedAt, winner) => {
  const { records } = imported(
    holding({ records: [aRecord({ memo: 'phone' })] }),
    { records: [aRecord({ memo: 'file', updatedAt })] },
  );
  expect(records.get('record').memo).toBe(winner);
});

test('the same game under another id is reported and left out, with its card', async () => {
  const logbook = holding({ records: [aRecord({ id: 'own' })] });
  const byHand = { scheduleGameId: null };
  const records = [
    aRecord({ id: 'moved', gameDate: '2024-11-10' }),
    aRecord({ id: 'by hand', ...byHand }),
    aRecord({
      id: 'typed and turned',
      homeTeamId: 'local:千葉ジェッツ',
      awayTeamId: 'akita-northern-happinets',
      ...byHand,
    }),
    aRecord({ id: 'day before', gameDate: '2024-11-02', ...byHand }),
  ];
  const catalog = buildCatalog(await contentOf());
  const manifest = aManifest({ records, cards: [aMovedCard('moved')] });
  const { added, duplicates } = sortForMerge(logbook, manifest, catalog);
  expect(idsOf(added)).toEqual(['day before']);
  expect(duplicates).toHaveLength(3);
  expect(importChange(logbook, manifest, 'merge', catalog).put).toMatchObject({
    records: added,
    cards: [],
  });
});

test('two records of one game that the fan kept on purpose both come back', () => {
  const records = [aRecord({ id: 'first' }), aRecord({ id: 'second' })];
  const after = imported(holding({ records: [records[0]] }), { records });
  expect(idsOf(after.records)).toEqual(['first', 'second']);
});

test('a merge does not bring back a draft that has been saved since', () => {
  const saved = aRecord({ updatedAt: '2025-01-01T00:00:00.000Z' });
  const drafts = [aDraft(saved.id), aDraft('unsaved')];
  const after = imported(holding({ records: [saved] }), { drafts });
  expect(idsOf(after.drafts)).toEqual(['unsaved']);
});

test('a revocation that is waiting in the file is taken over', () => {
  const link = aLiveLink('1', 'record');
  const { links } = imported(holding({ links: [link] }), {
    links: [{ ...link, revoking: true }],
  });
  expect(links.get(link.id).revoking).toBe(true);
});

test('a file cannot cancel a revocation that is waiting', () => {
  const link = aLiveLink('1', 'record');
  const logbook = holding({ links: [{ ...link, revoking: true }] });
  const { links } = imported(logbook, { links: [link] }, 'replace');
  expect(links.get(link.id).revoking).toBe(true);
});

test('a merge fills in unset settings, and a replace takes them all', () => {
  const own = portableSettingsSchema.parse({ language: 'en' });
  const inFile = portableSettingsSchema.parse({ favouriteTeamId: 'a' });
  expect(importedSettings(own, inFile, 'merge')).toEqual({
    ...inFile,
    language: 'en',
  });
  expect(importedSettings(own, inFile, 'replace')).toEqual(inFile);
});

test('for any two logbooks, merging twice changes nothing, and no link or draft is dropped', () => {
  fc.assert(
    fc.property(arbitraryManifest, arbitraryManifest, (own, file) => {
      const before = holding(own);
      const merged = imported(before, file);
      const again = importChange(merged, file, 'merge', EMPTY_CATALOG);
      expect(isEmptyChange(again)).toBe(true);
      for (const { id, updatedAt } of own.records) {
        expect(merged.records.get(id).updatedAt >= updatedAt).toBe(true);
      }
      const replaced = imported(before, file, 'replace');
      expect([...replaced.records.values()]).toEqual(file.records);
      for (const after of [merged, replaced]) {
        for (const name of ['links', 'drafts'] as const) {
          own[name].forEach(row => expect(after[name].get(row.id)).toBe(row));
        }
        file.links.forEach(({ id }) => expect(after.links.has(id)).toBe(true));
      }
    }),
    { seed: 10, numRuns: 300 },
  );
});

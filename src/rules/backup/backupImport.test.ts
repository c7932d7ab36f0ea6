import fc from 'fast-check';

import { buildCatalog, EMPTY_CATALOG } from '@/rules/content/catalog';
import { openForm } from '@/rules/records/drafts';
import {
  applyChange,
  EMPTY_LOGBOOK,
  isEmptyChange,
} from '@/rules/records/logbookChange';
import { formOf } from '@/rules/records/recordForm';
import { tableSchemas } from '@/type/logbook';
import { portableSettingsSchema, settingsSchema } from '@/type/settings';

import { arbitraryManifest } from '../../../test/arbitraryBackup';
import {
  aDraft,
  aLiveLink,
  aManifest,
  aMovedCard,
  aPlanFor,
} from '../../../test/backups';
import { aPhoto, aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { importChange, importedSettings } from './backupImport';
import { manifestOf } from './backupManifest';
import { previewMerge } from './mergePreview';

const LATER = '2025-01-01T00:00:00.000Z';

const holding = put => applyChange(EMPTY_LOGBOOK, { put });
const imported = (
  logbook,
  contents,
  mode = 'merge' as 'merge' | 'replace',
  catalog = EMPTY_CATALOG,
) =>
  applyChange(
    logbook,
    importChange(logbook, aManifest(contents), mode, catalog),
  );
const rowsOf = table => [...table.values()];
const idsOf = rows => rowsOf(rows).map(({ id }) => id);
const photosNamed = (ids: string) => [...ids].map(id => aPhoto({ id }));
const mergedPair = (own, inFile) =>
  imported(holding({ records: [aRecord(own)] }), {
    records: [aRecord(inFile)],
  });
const combined = (own, inFile) => rowsOf(mergedPair(own, inFile).records);

describe('two versions of a record', () => {
  test('a newer one with only a companion takes nothing from the fuller one', () => {
    const fuller = { photos: photosNamed('ab'), memo: '逆転' };
    const newer = { companions: ['ゆい'], updatedAt: LATER };
    expect(combined(fuller, newer)).toEqual([aRecord({ ...fuller, ...newer })]);
  });

  test.each([
    ['2024-11-03T10:00:00.001Z', 'file'],
    ['2024-11-03T10:00:00Z', 'phone'],
    ['2024-11-02T10:00:00.000Z', 'phone'],
  ])(
    'edited at %s in the file: the arena is that of the %s',
    (updatedAt, arenaId) => {
      expect(
        combined({ arenaId: 'phone' }, { arenaId: 'file', updatedAt }),
      ).toMatchObject([{ arenaId }]);
    },
  );

  test.each([
    ['前半', '後半', '前半\n\n後半'],
    ['前半', '前半。後半', '前半。後半'],
    ['前半。後半', '前半\n', '前半。後半'],
    ['前半\n\n後半', '後半\n\n前半', '前半\n\n後半'],
    [' ', '後半', '後半'],
  ])('the memos %j and %j give %j', (own, inFile, memo) => {
    expect(
      combined({ memo: own }, { memo: inFile, updatedAt: LATER }),
    ).toMatchObject([{ memo }]);
  });

  test('no blank replaces a value, and a score stays with its team', () => {
    const turnedAndBlank = {
      homeTeamId: 'chiba-jets',
      awayTeamId: 'akita-northern-happinets',
      homeScore: null,
      awayScore: null,
      favouriteSide: null,
      scheduleGameId: null,
      updatedAt: LATER,
    };
    expect(combined({ title: '決勝' }, turnedAndBlank)).toMatchObject([
      {
        homeTeamId: 'chiba-jets',
        homeScore: 77,
        awayScore: 81,
        favouriteSide: 'home',
        scheduleGameId: 't-sunday',
        title: '決勝',
      },
    ]);
  });

  test("one changed to another game does not take the old game's link or result", () => {
    const other = {
      gameDate: '2024-11-02',
      scheduleGameId: null,
      homeScore: null,
      awayScore: null,
      updatedAt: LATER,
    };
    expect(combined({}, other)).toEqual([aRecord(other)]);
  });

  test('what does not fit becomes a draft of the same game, which the preview says', () => {
    const own = { photos: photosNamed('abcd'), memo: '前'.repeat(1500) };
    const inFile = { photos: photosNamed('defg'), memo: '後'.repeat(1500) };
    const after = mergedPair(own, inFile);
    expect(rowsOf(after.records)).toEqual([
      aRecord({ ...own, photos: photosNamed('abcde') }),
    ]);
    expect(rowsOf(after.drafts)).toMatchObject([
      {
        origin: 'merge',
        form: formOf(aRecord({ ...inFile, photos: photosNamed('fg') })),
      },
    ]);
    const preview = previewMerge(
      holding({ records: [aRecord(own)] }),
      aManifest({ records: [aRecord(inFile)] }),
      new Set(),
      EMPTY_CATALOG,
    );
    expect(preview.changed).toMatchObject([
      { parts: ['photos'], overflows: true },
    ]);
  });
});

describe('the same game under another id', () => {
  test.each([
    ['moved', { gameDate: '2024-11-10' }, 1],
    ['entered by hand', { scheduleGameId: null }, 1],
    [
      'typed and turned',
      {
        homeTeamId: 'local:千葉ジェッツ',
        awayTeamId: 'akita-northern-happinets',
        scheduleGameId: null,
      },
      1,
    ],
    ['on the day before', { gameDate: '2024-11-02', scheduleGameId: null }, 2],
  ])('%s', async (_name, fields, count) => {
    const { records } = imported(
      holding({ records: [aRecord({ id: 'own' })] }),
      { records: [aRecord({ ...fields, memo: '逆転' })] },
      'merge',
      buildCatalog(await contentOf()),
    );
    expect(records.size).toBe(count);
    expect(rowsOf(records).at(-1).memo).toBe('逆転');
  });

  test("logged again blank takes the backup's notes, card, draft and link", () => {
    const full = {
      photos: photosNamed('a'),
      memo: '逆転',
      companions: ['ゆい'],
    };
    const card = aMovedCard('record');
    const firstCard = {
      ...aMovedCard('own', LATER),
      layout: [...card.layout].reverse(),
    };
    const after = imported(
      holding({
        records: [aRecord({ id: 'own', createdAt: LATER, updatedAt: LATER })],
        cards: [firstCard],
      }),
      {
        records: [aRecord(full)],
        cards: [card],
        links: [aLiveLink('1', 'record')],
        drafts: [
          { ...aDraft('record'), updatedAt: '2026-01-01T00:00:00.000Z' },
        ],
      },
    );
    expect(rowsOf(after.records)).toEqual([
      aRecord({ ...full, id: 'own', updatedAt: LATER }),
    ]);
    expect(rowsOf(after.cards)).toEqual([{ ...card, id: 'own' }]);
    expect(rowsOf(after.links)).toMatchObject([{ recordId: 'own' }]);
    expect(idsOf(after.drafts)).toEqual(['own']);
  });

  test.each(['first', 'own'])(
    'kept twice on purpose stays twice beside "%s"',
    id => {
      const records = [aRecord({ id: 'first' }), aRecord({ id: 'second' })];
      const after = imported(holding({ records: [aRecord({ id })] }), {
        records,
      });
      expect(idsOf(after.records)).toEqual([id, 'second']);
    },
  );

  test('joins the same one of two records, in whichever order they are read', () => {
    const records = ['a', 'b'].map(id => aRecord({ id, favouriteSide: null }));
    const merged = rows =>
      imported(holding({ records: rows }), { records: [aRecord()] });
    expect(merged([...records].reverse())).toEqual(merged(records));
  });

  test('a plan on either side ends in the record, with its words', () => {
    const planned = {
      plans: [aPlanFor(aRecord({ id: 'plan', memo: '2階席' }))],
    };
    const recorded = { records: [aRecord({ memo: '逆転' })] };
    for (const after of [
      imported(holding(planned), recorded),
      imported(holding(recorded), planned),
    ]) {
      expect(rowsOf(after.records)).toMatchObject([{ memo: '逆転\n\n2階席' }]);
      expect(after.plans.size + after.drafts.size).toBe(0);
    }
  });
});

test('a draft that has been saved since does not return, but for what its record lacks', () => {
  const saved = aRecord({ memo: '書きかけの続き', updatedAt: LATER });
  const draftsAfter = draft =>
    rowsOf(imported(holding({ records: [saved] }), { drafts: [draft] }).drafts);
  expect(draftsAfter(aDraft(saved.id))).toEqual([]);
  expect(draftsAfter(aDraft(saved.id, [aPhoto()]))).toMatchObject([
    { origin: 'merge', form: { memo: '', photos: [aPhoto()] } },
  ]);
});

test.each([
  ['最高', '', '最高', []],
  ['最高', '初遠征', '最高 / 初遠征', []],
  ['最'.repeat(30), '初'.repeat(30), '最'.repeat(30), ['初'.repeat(30)]],
])(
  'the captions %j and %j are both kept, on the newer design',
  (own, inFile, caption, leftOver) => {
    const records = [aRecord()];
    const after = imported(
      holding({ records, cards: [{ ...aMovedCard('record'), caption: own }] }),
      {
        records,
        cards: [
          { ...aMovedCard('record', LATER), theme: 'club', caption: inFile },
        ],
      },
    );
    expect(rowsOf(after.cards)).toMatchObject([{ theme: 'club', caption }]);
    expect(rowsOf(after.drafts).map(({ form }) => form.memo)).toEqual(leftOver);
  },
);

test('a draft that outlived its record keeps its photo when another version of the record arrives', () => {
  const form = formOf(aRecord({ photos: [aPhoto()] }));
  const drafted = { drafts: [{ ...aDraft('record'), form, base: form }] };
  const recorded = { records: [aRecord()] };
  for (const after of [
    imported(holding(drafted), recorded),
    imported(holding(recorded), drafted),
    imported(holding(recorded), {
      ...drafted,
      records: [aRecord({ id: 'twin' })],
    }),
  ]) {
    expect(openForm('record', after, EMPTY_CATALOG).form.photos).toEqual([
      aPhoto(),
    ]);
  }
});

test("Replace with a logbook's own export leaves an unsaved edit as it was", () => {
  const record = aRecord({ memo: 'Grate game' });
  const base = formOf(record);
  const drafts = [
    { ...aDraft('record'), base, form: { ...base, memo: 'Great game' } },
  ];
  const contents = { records: [record], drafts };
  expect(
    rowsOf(imported(holding(contents), contents, 'replace').drafts),
  ).toEqual(drafts);
});

test("a plan's overflow is announced, and never overwrites what the fan made of it", () => {
  const file = { plans: [aPlanFor(aRecord({ photos: photosNamed('f') }))] };
  const first = imported(
    holding({ records: [aRecord({ photos: photosNamed('abcde') })] }),
    file,
  );
  const [draft] = rowsOf(first.drafts);
  const edited = {
    ...draft,
    form: { ...draft.form, memo: '続き', photos: photosNamed('g') },
  };
  const second = imported(
    applyChange(first, { put: { drafts: [edited] } }),
    file,
  );
  expect(rowsOf(second.drafts)).toContainEqual(edited);
  expect(draft.origin).toBe('merge');
});

test('a file exported during an upload does not revoke the link that it became', () => {
  const link = aLiveLink('1', 'record');
  const { links } = imported(holding({ links: [link] }), {
    links: [{ ...link, url: null, revoking: true }],
  });
  expect(rowsOf(links)).toEqual([link]);
});

test('a revocation that is waiting, here or in the file, wins', () => {
  const live = { links: [aLiveLink('1', 'record')] };
  const waiting = { links: [{ ...live.links[0], revoking: true }] };
  expect(rowsOf(imported(holding(live), waiting).links)).toEqual(waiting.links);
  expect(rowsOf(imported(holding(waiting), live, 'replace').links)).toEqual(
    waiting.links,
  );
});

test("a merge fills in unset settings, an empty logbook takes the file's, and so does a replace", () => {
  const homeAt = label => ({ label, lat: 35, lon: 139 });
  const own = portableSettingsSchema.parse({
    language: 'en',
    home: homeAt('東京都'),
  });
  const inFile = portableSettingsSchema.parse({
    favouriteTeamId: 'a',
    language: 'ja',
    home: homeAt('船橋'),
  });
  expect(importedSettings(own, inFile, 'merge')).toEqual({
    ...own,
    favouriteTeamId: 'a',
  });
  expect(importedSettings(own, inFile, 'merge', true)).toEqual({
    ...inFile,
    language: 'en',
  });
  expect(importedSettings(own, inFile, 'replace')).toEqual(inFile);
});

describe('for any two logbooks', () => {
  const forAny = check =>
    fc.assert(fc.property(arbitraryManifest, arbitraryManifest, check), {
      seed: 10,
      numRuns: 300,
    });

  function expectHolds(logbook, { records = [], drafts, plans }) {
    const notesIn = (saved, formed) => [
      ...saved,
      ...formed.map(row => row.form),
    ];
    const held = notesIn(rowsOf(logbook.records), [
      ...rowsOf(logbook.drafts),
      ...rowsOf(logbook.plans),
    ]);
    const lost = notesIn(records, [...drafts, ...plans]).flatMap(notes => [
      ...['memo', 'title'].filter(
        field => !held.some(row => row[field].includes(notes[field].trim())),
      ),
      ...notes.companions.filter(
        name => !held.some(row => row.companions.includes(name)),
      ),
      ...notes.photos.filter(
        ({ id }) =>
          !held.some(row => row.photos.some(photo => photo.id === id)),
      ),
    ]);
    expect(lost).toEqual([]);
  }

  test('a merge loses nothing of either, and gives rows that can be stored', () =>
    forAny((own, file) => {
      const merged = imported(holding(own), file);
      expectHolds(merged, own);
      expectHolds(merged, file);
      expect(idsOf(merged.links)).toEqual(
        expect.arrayContaining(idsOf([...own.links, ...file.links])),
      );
      for (const name of ['records', 'drafts', 'plans', 'cards']) {
        merged[name].forEach(row => tableSchemas[name].parse(row));
      }
    }));

  test('merging twice changes nothing', () =>
    forAny((own, file) => {
      const merged = imported(holding(own), file);
      expect(imported(merged, file)).toEqual(merged);
    }));

  test("a logbook's own export changes nothing in it", () =>
    forAny((own, file) => {
      const merged = imported(holding(own), file);
      const exported = manifestOf(
        merged,
        settingsSchema.parse({}),
        EMPTY_CATALOG,
        LATER,
      );
      expect(
        isEmptyChange(importChange(merged, exported, 'merge', EMPTY_CATALOG)),
      ).toBe(true);
    }));

  test('the preview names every record that changes in a way the fan can see', () =>
    forAny((own, file) => {
      const before = holding(own);
      const { changed, added } = previewMerge(
        before,
        file,
        new Set(),
        EMPTY_CATALOG,
      );
      const named = [...changed, ...added].map(({ record }) => record.id);
      for (const { createdAt, updatedAt, ...record } of rowsOf(
        imported(before, file).records,
      )) {
        if (!named.includes(record.id)) {
          expect(before.records.get(record.id)).toMatchObject(record);
        }
      }
    }));

  test("a replace leaves the file's records, and drops no draft, plan or link", () =>
    forAny((own, file) => {
      const replaced = imported(holding(own), file, 'replace');
      expect(replaced.records.size).toBe(file.records.length);
      expectHolds(replaced, file);
      expectHolds(replaced, { drafts: own.drafts, plans: own.plans });
      expect(idsOf(replaced.links)).toEqual(
        expect.arrayContaining(idsOf(own.links)),
      );
    }));
});

import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { localId } from '@/rules/content/directory';
import { byId } from '@/utils/collections';

import { aPhoto, aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import {
  applyEdit,
  completeDrafts,
  draftFor,
  openForm,
  withEntries,
  withoutLaterPhotos,
} from './drafts';
import { acceptOffer } from './followContent';
import {
  BLANK_FORM,
  formOf,
  withDate,
  withGame,
  withScore,
} from './recordForm';
import { findDuplicate } from './records';
import { validateForm } from './validateRecord';

const TODAY = '2027-01-06';
let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const photos = (ids: Iterable<string>) => [...ids].map(id => aPhoto({ id }));
const idsOf = form => form.photos.map(({ id }) => id).join('');
const picked = (id, form = BLANK_FORM) =>
  withGame(form, catalog.games.get(id), null);
const draftOf = (form, fields = {}) => ({
  id: 'record',
  origin: 'editor',
  updatedAt: '2024-11-04T00:00:00.000Z',
  form,
  ...fields,
});
const logbookOf = (records, drafts) => ({
  records: byId(records),
  drafts: byId(drafts),
  plans: new Map(),
});

/** What Edit shows after `edit` was left as a draft of `before`, which then became `after`. */
function reopened(before, edit, after) {
  const base = formOf(before);
  return openForm(
    'record',
    logbookOf([after], [draftOf(edit(base), { base })]),
    catalog,
  ).form;
}

/** Sunday's game, entered by hand the wrong way round. */
const TYPED = aRecord({
  scheduleGameId: null,
  homeTeamId: 'chiba-jets',
  awayTeamId: 'akita-northern-happinets',
  homeScore: null,
  awayScore: null,
  favouriteSide: null,
});
const linked = () =>
  acceptOffer(TYPED, {
    kind: 'matchingGame',
    game: catalog.games.get('t-sunday'),
  });

describe('a draft changes only what was changed in it', () => {
  test('a link made since stays', () => {
    expect(
      reopened(TYPED, form => ({ ...form, memo: 'OT' }), linked()),
    ).toEqual({ ...formOf(linked()), memo: 'OT' });
  });

  test('its score and side follow their teams when the link exchanged them', () => {
    const edit = form => ({
      ...withScore(withScore(form, 'homeScore', '70'), 'awayScore', '90'),
      favouriteSide: 'home',
    });
    expect(reopened(TYPED, edit, linked())).toMatchObject({
      scheduleGameId: 't-sunday',
      awayTeamId: 'chiba-jets',
      homeScore: '90',
      awayScore: '70',
      favouriteSide: 'away',
    });
  });

  test('its other day or other game takes nothing from the game linked since', () => {
    expect(
      reopened(TYPED, form => withDate(form, '2024-11-05'), linked()),
    ).toMatchObject({
      gameDate: '2024-11-05',
      scheduleGameId: null,
      homeScore: '',
    });
    expect(reopened(TYPED, form => picked('t-home', form), linked())).toEqual(
      picked('t-home'),
    );
  });

  test('photos, companions and a memo that were merged in since stay', () => {
    const before = aRecord({ photos: photos('ab'), memo: 'Grate game' });
    const edit = form => ({
      ...form,
      photos: photos('cb'),
      memo: 'Great game',
      companions: ['Mio'],
    });
    const after = {
      ...before,
      photos: photos('abd'),
      memo: 'Grate game\n\nFront row',
      companions: ['Ken'],
    };
    expect(reopened(before, edit, after)).toMatchObject({
      photos: photos('cbd'),
      memo: 'Great game\n\nFront row',
      companions: ['Mio', 'Ken'],
    });
  });

  test('a title that was merged in since stays beside its own', () => {
    const edit = form => ({ ...form, title: 'Opener' });
    expect(reopened(aRecord(), edit, aRecord({ title: 'Round 7' })).title).toBe(
      'Round 7 / Opener',
    );
  });

  test('one that kept no base removes nothing', () => {
    const draft = draftOf({
      ...formOf(TYPED),
      memo: 'OT',
      photos: photos('a'),
    });
    const record = {
      ...linked(),
      memo: 'Front row',
      photos: photos('b'),
      updatedAt: '2025-01-01T00:00:00.000Z',
    };
    expect(
      openForm('record', logbookOf([record], [draft]), catalog).form,
    ).toEqual({
      ...formOf(record),
      memo: 'Front row\n\nOT',
      photos: photos('ab'),
    });
  });

  test('a photo, name or paragraph goes only if one side removed it', () => {
    const some = fc.shuffledSubarray([...'abcde']);
    const anyForm = fc
      .tuple(some, some, some)
      .map(([ids, companions, words]) => ({
        ...formOf(TYPED),
        photos: photos(ids),
        companions,
        memo: words.join('\n\n'),
      }));
    fc.assert(
      fc.property(anyForm, anyForm, anyForm, (base, edited, current) => {
        const form = applyEdit(base, edited, current);
        expect(applyEdit(base, base, current)).toEqual(current);
        for (const letter of 'abcde') {
          const stays = has =>
            has(base)
              ? has(edited) && has(current)
              : has(edited) || has(current);
          const hasPhoto = one => idsOf(one).includes(letter);
          const hasName = one => one.companions.includes(letter);
          const hasWords = one => one.memo.includes(letter);
          expect(hasPhoto(form)).toBe(stays(hasPhoto));
          expect(hasName(form)).toBe(stays(hasName));
          expect(hasWords(form) || !stays(hasWords)).toBe(true);
        }
        const kept = withoutLaterPhotos(
          { form, base: current },
          draftOf(edited),
        );
        expect(kept.form.photos.length).toBeLessThanOrEqual(
          edited.photos.length,
        );
        expect(
          new Set(applyEdit(kept.base, kept.form, current).photos),
        ).toEqual(new Set(form.photos));
      }),
      { seed: 13, numRuns: 300 },
    );
  });
});

test('typed names are linked on opening, so two names of one club do not save', () => {
  const form = {
    ...formOf(TYPED),
    homeTeamId: localId('千葉ジェッツ'),
    awayTeamId: localId('ジェッツ'),
  };
  const opened = openForm('record', logbookOf([], [draftOf(form)]), catalog);
  expect(validateForm(opened.form, { today: TODAY, catalog }).errors).toEqual({
    awayTeamId: 'sameTeams',
  });
});

test('a duplicate is found when either record was typed', () => {
  const finds = (stored, entry) =>
    findDuplicate(byId([stored]), { ...entry, id: 'new' }) === stored;
  const town = name => ({ ...TYPED, homeTeamId: localId(name) });
  expect(finds(aRecord(), aRecord())).toBe(true);
  expect(finds(aRecord(), TYPED)).toBe(true);
  expect(finds(TYPED, aRecord())).toBe(true);
  expect(finds(town('ＡＢＣ'), town('abc'))).toBe(true);
  expect(finds(TYPED, { ...TYPED, gameDate: '2024-11-02' })).toBe(false);
  expect(finds(aRecord(), aRecord({ scheduleGameId: 'second' }))).toBe(false);
  expect(findDuplicate(byId([TYPED]), TYPED)).toBeUndefined();
});

test('a second form of a game brings only what the fan entered to the earlier record', () => {
  const earlier = formOf(aRecord({ memo: 'Front row', photos: photos('a') }));
  expect(withEntries(earlier, picked('t-sunday'))).toEqual(earlier);
  const second = {
    ...formOf(TYPED),
    homeScore: '77',
    awayScore: '82',
    scoreTyped: true,
    memo: 'OT',
    companionText: 'Mio',
    photos: photos('b'),
  };
  expect(withEntries(earlier, second)).toEqual({
    ...earlier,
    homeScore: '82',
    scoreTyped: true,
    memo: 'Front row\n\nOT',
    companions: ['Mio'],
    photos: photos('ab'),
  });
});

test("a record's page hears of its own draft, and of another of its game", () => {
  const waiting = (...drafts) =>
    draftFor('record', logbookOf([aRecord()], drafts))?.id;
  const ofGame = id => draftOf(picked(id), { id });
  expect(waiting(ofGame('t-home'))).toBeUndefined();
  expect(waiting(ofGame('t-sunday'))).toBe('t-sunday');
  expect(waiting(ofGame('t-sunday'), draftOf(BLANK_FORM))).toBe('record');
});

test('only discovered drafts that are valid and new are complete', () => {
  const found = (id, form) => draftOf(form, { id, origin: 'discovery' });
  const drafts = [
    found('ready', picked('t-home')),
    found('twice', picked('t-home')),
    found('recorded', picked('t-sunday')),
    found('no arena', picked('t-no-arena')),
    draftOf(picked('t-saga'), { id: 'left in the editor' }),
  ];
  expect(
    completeDrafts(logbookOf([aRecord()], drafts), catalog, TODAY),
  ).toMatchObject([{ id: 'ready', homeScore: 95 }]);
});

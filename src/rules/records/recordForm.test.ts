import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { directoryOf, localId, teamNames } from '@/rules/content/directory';
import { tipoffClock, usualArenaIds } from '@/rules/schedule/games';

import { aPhoto, aRecord } from '../../../test/builders';
import {
  contentOf,
  NO_REAL_RESULTS,
  REAL_FOLDERS,
} from '../../../test/content';
import { EMPTY_LOGBOOK } from './logbookChange';
import {
  BLANK_FORM,
  datingBy,
  formOf,
  withArena,
  withDate,
  withGame,
  withPhotoDay,
  withPickKept,
  withScore,
  withTeam,
} from './recordForm';
import { validateForm } from './validateRecord';

const TODAY = '2027-01-06';
let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const picked = (id, form = BLANK_FORM) =>
  withGame(form, catalog.games.get(id), 'chiba-jets');
const check = (form, saved?) =>
  validateForm(form, { today: TODAY, catalog, saved });

describe('picking a game', () => {
  function expectEveryGameFillsTheForm(source) {
    for (const game of source.games.values()) {
      const { fields, errors } = validateForm(
        withGame(BLANK_FORM, game, null),
        {
          today: '2099-01-01',
          catalog: source,
        },
      );
      expect(errors).toEqual(game.arenaId ? {} : { arenaId: 'arenaRequired' });
      const completed =
        fields ??
        validateForm(withArena(withGame(BLANK_FORM, game, null), 'chosen'), {
          today: '2099-01-01',
          catalog: source,
        }).fields;
      expect(completed).toMatchObject({
        gameDate: game.date,
        homeTeamId: game.homeTeamId,
        awayTeamId: game.awayTeamId,
        arenaId: game.arenaId ?? 'chosen',
        homeScore: game.homeScore,
        awayScore: game.awayScore,
        scheduleGameId: game.id,
      });
    }
  }

  test('gives exactly its facts, or asks for its arena', () => {
    expect(catalog.games.size).toBeGreaterThan(150);
    expectEveryGameFillsTheForm(catalog);
  });

  (REAL_FOLDERS ? test : test.skip)(
    `does so for every real game${REAL_FOLDERS ? '' : `. ${NO_REAL_RESULTS}`}`,
    async () => {
      const real = buildCatalog(await contentOf(REAL_FOLDERS));
      expect(real.games.size).toBeGreaterThan(catalog.games.size);
      expectEveryGameFillsTheForm(real);
    },
  );

  test('keeps photos, memo and companions, and replaces the rest', () => {
    const own = { photos: [aPhoto()], memo: 'OT!', companions: ['Mio'] };
    const first = withScore(
      picked('t-home', { ...BLANK_FORM, ...own }),
      'homeScore',
      '1',
    );
    expect(picked('t-no-result', first)).toMatchObject({
      ...own,
      gameDate: '2026-12-20',
      homeScore: '',
      awayScore: '',
      favouriteSide: 'home',
    });
  });

  test("never carries another game's arena into a game without one", () => {
    const chosen = withArena(picked('t-sunday'), 'okinawa-arena');
    expect(picked('t-no-arena', picked('t-sunday')).arenaId).toBeNull();
    expect(picked('t-no-arena', chosen).arenaId).toBeNull();
    expect(picked('t-no-arena', withArena(BLANK_FORM, 'mine')).arenaId).toBe(
      'mine',
    );
  });

  test('a typed score and the side follow their teams when the game lists them the other way round', () => {
    const byHand = {
      ...BLANK_FORM,
      gameDate: '2026/12/20',
      homeTeamId: 'tokyo-sunrockers',
      awayTeamId: 'chiba-jets',
      homeScore: '60',
      awayScore: '90',
      scoreTyped: true,
      favouriteSide: 'home' as const,
    };
    expect(picked('t-no-result', byHand)).toMatchObject({
      homeTeamId: 'chiba-jets',
      homeScore: '90',
      awayScore: '60',
      favouriteSide: 'away',
    });
  });

  test('a postponed game gives no score, even if the content holds one', () => {
    const game = { ...catalog.games.get('t-sunday'), status: 'postponed' };
    expect(withGame(BLANK_FORM, game, null).homeScore).toBe('');
  });

  test("the tip-off is on the arena's clock however it is written", () => {
    const game = {
      ...catalog.games.get('t-early'),
      tipoff: '2024-10-31T23:30:00Z',
    };
    expect(tipoffClock(game, catalog)).toBe('08:30');
    expect(withGame(BLANK_FORM, game, null).gameDate).toBe('2024-11-01');
    expect(tipoffClock(catalog.games.get('t-no-arena'), catalog)).toBeNull();
  });

  test("a club's usual arenas lead the choice", () => {
    expect(usualArenaIds(catalog, 'veltex-shizuoka', '2024-25')).toEqual([
      'konohana-arena',
    ]);
    expect(usualArenaIds(catalog, 'ryukyu-golden-kings', '2024-25')[0]).toBe(
      'okinawa-arena',
    );
  });

  test('a team has the name that it had that season', () => {
    const team = directoryOf(catalog, EMPTY_LOGBOOK).team('tokyo-sunrockers');
    expect(teamNames(team, 'ja', '2025-26').full).toBe('サンロッカーズ渋谷');
    expect(teamNames(team, 'en', '2023-24').short).toBe('Sunrockers Shibuya');
    expect(teamNames(team, 'en', '2026-27').full).toBe('Tokyo Sunrockers');
  });
});

describe('editing a picked game', () => {
  test('another date or team unlinks it and clears only an auto-filled score', () => {
    const cleared = { scheduleGameId: null, homeScore: '', awayScore: '' };
    expect(withDate(picked('t-sunday'), '2024-11-04')).toMatchObject(cleared);
    expect(withTeam(picked('t-sunday'), 'homeTeamId', 'x', null)).toMatchObject(
      cleared,
    );
    expect(
      withDate(withScore(picked('t-sunday'), 'homeScore', '99'), '2024-11-04'),
    ).toMatchObject({ scheduleGameId: null, homeScore: '99', awayScore: '77' });
  });

  test('the same day or team again, or another arena, keeps the link', () => {
    const form = picked('t-sunday');
    const edits = [
      withDate(form, '2024/11/3'),
      withTeam(form, 'awayTeamId', 'chiba-jets', null),
      withArena(form, 'okinawa-arena'),
    ];
    expect(edits.map(edit => edit.scheduleGameId)).toEqual(
      Array(3).fill('t-sunday'),
    );
  });

  test('retyping a digit of the date gives the link and the score back', () => {
    const saga = picked('t-saga');
    const typing = (...texts) =>
      texts.reduce(
        (form, text) => withPickKept(withDate(form, text), saga),
        saga,
      );
    expect(typing('2024-10-')).toEqual({ ...saga, gameDate: '2024-10-' });
    expect(typing('2024-10-2', '2024-10-23')).toEqual(saga);
    expect(typing('2024-10-', '2024-10-24')).toMatchObject({
      scheduleGameId: null,
      homeScore: '',
    });
  });

  test('a photo sets the date of an unlinked form, and only asks on a linked or saved one', () => {
    const late = aPhoto({ takenAt: '2024-11-03T23:04:00' });
    expect(datingBy(late, BLANK_FORM)).toEqual({
      kind: 'setsDate',
      day: '2024-11-03',
    });
    expect(datingBy(late, picked('t-sunday')).kind).toBe('unchanged');
    expect(datingBy(late, picked('t-saturday')).kind).toBe('conflicts');
    const byHand = withDate(BLANK_FORM, '2024/2/10');
    expect(datingBy(late, byHand, true)).toEqual({
      kind: 'conflicts',
      day: '2024-11-03',
      formDay: '2024-02-10',
    });
    expect(datingBy(aPhoto(), BLANK_FORM).kind).toBe('noDate');
  });

  test("a switch to a photo's day keeps a game's teams only if they met on that day", () => {
    const day = '2024-11-03';
    const switched = form =>
      withPhotoDay(form, day, catalog.gamesByDay.get(day));
    const saturday = picked('t-saturday');
    expect(switched(saturday)).toEqual(withDate(saturday, day));

    const other = { ...picked('t-shibuya'), memo: 'Kept' };
    const cleared = { ...BLANK_FORM, gameDate: day, memo: 'Kept' };
    expect(switched(other)).toEqual(cleared);
    const gym = localId('Town Gym');
    expect(switched(withArena(other, gym))).toEqual(withArena(cleared, gym));

    const entered = withTeam(BLANK_FORM, 'homeTeamId', localId('North'), null);
    expect(switched(entered)).toEqual({ ...entered, gameDate: day });
  });
});

describe('validation', () => {
  test('a blank form names each missing field', () => {
    expect(check(BLANK_FORM)).toEqual({
      fields: null,
      errors: {
        gameDate: 'dateRequired',
        arenaId: 'arenaRequired',
        homeTeamId: 'teamRequired',
        awayTeamId: 'teamRequired',
      },
    });
  });

  test.each([
    [{ gameDate: '0224-11-03' }, { gameDate: 'dateTooEarly' }],
    [{ gameDate: '1024-11-03' }, { gameDate: 'dateTooEarly' }],
    [{ gameDate: '2024-02-30' }, { gameDate: 'dateUnreadable' }],
    [{ awayTeamId: 'akita-northern-happinets' }, { awayTeamId: 'sameTeams' }],
    [
      { homeTeamId: localId('ＡＢＣ'), awayTeamId: localId('abc') },
      { awayTeamId: 'sameTeams' },
    ],
    [{ homeScore: '' }, { homeScore: 'scoreOneSided' }],
    [{ awayScore: ' ' }, { awayScore: 'scoreOneSided' }],
    ...['201', '-1', '7.5', '1e2', '0x10', '八十'].map(homeScore => [
      { homeScore },
      { homeScore: 'scoreOutOfRange' },
    ]),
    [{ homeScore: '0', awayScore: '200' }, {}],
    [{ homeScore: '80', awayScore: '80' }, {}],
    [{ memo: '🏀'.repeat(2000) }, {}],
    [{ memo: 'あ'.repeat(2001) }, { memo: 'memoTooLong' }],
    [{ companionText: 'a'.repeat(51) }, { companionText: 'companionTooLong' }],
  ])('case %#', (fields, errors) => {
    expect(check({ ...picked('t-sunday'), ...fields }).errors).toEqual(errors);
  });

  test('full-width digits and a name not yet made a chip are saved', () => {
    const form = {
      ...picked('t-sunday'),
      homeScore: '８０',
      companionText: ' 佐藤 さん ',
    };
    expect(check(form).fields).toMatchObject({
      homeScore: 80,
      companions: ['佐藤 さん'],
    });
  });

  test('a future date needs a scheduled game, or a record already made for it', () => {
    const ahead = picked('t-upcoming');
    const inFuture = { gameDate: 'dateInFuture' };
    expect(check(ahead).errors).toEqual({});
    expect(check(withDate(ahead, TODAY)).errors).toEqual({});
    expect(check(withDate(ahead, '2027-01-07')).errors).toEqual(inFuture);
    const withdrawn = { ...ahead, scheduleGameId: 'withdrawn' };
    expect(check(withdrawn).errors).toEqual(inFuture);
    const saved = aRecord({
      gameDate: ahead.gameDate,
      scheduleGameId: 'withdrawn',
    });
    expect(check(withdrawn, saved).errors).toEqual({});
  });

  test('opening a record and saving it changes nothing', () => {
    const score = fc.integer({ min: 0, max: 200 });
    fc.assert(
      fc.property(
        fc.record({
          homeScore: score,
          awayScore: score,
          scoreTyped: fc.boolean(),
          memo: fc.fullUnicodeString(),
          companions: fc.array(fc.fullUnicodeString()),
        }),
        fields => {
          const record = aRecord(fields);
          expect({ ...record, ...check(formOf(record)).fields }).toEqual(
            record,
          );
          expect(check(formOf(record)).errors).toEqual({});
        },
      ),
      { seed: 1 },
    );
  });
});

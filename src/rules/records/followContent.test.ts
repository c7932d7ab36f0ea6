import fc from 'fast-check';

import { buildCatalog, EMPTY_CATALOG } from '@/rules/content/catalog';
import { directoryOf, localId } from '@/rules/content/directory';

import { aPhoto, aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import {
  acceptOffer,
  changeAfterSync,
  followContent,
  offersFor,
} from './followContent';
import {
  applyChange,
  EMPTY_LOGBOOK,
  isEmptyChange,
  withNames,
} from './logbookChange';

let content;
beforeAll(async () => {
  content = await contentOf();
});

/** The content with the default record's game changed. */
const where = (change = {}) =>
  buildCatalog({
    ...content,
    games: content.games.map(game =>
      game.id === 't-sunday' ? { ...game, ...change } : game,
    ),
  });

const BLANK = { homeScore: null, awayScore: null };
const TYPED = { homeScore: 40, awayScore: 38, scoreTyped: true };
const TURNED = {
  homeTeamId: 'chiba-jets',
  awayTeamId: 'akita-northern-happinets',
  homeScore: 77,
  awayScore: 81,
};

test.each([
  ['fills a blank score', BLANK, {}, { homeScore: 81, awayScore: 77 }],
  ['follows a correction', {}, { homeScore: 82 }, { homeScore: 82 }],
  ['never overwrites a typed score', TYPED, {}, TYPED],
  ['never scores a postponed game', BLANK, { status: 'postponed' }, BLANK],
  [
    'takes back the score of a game called off',
    {},
    { status: 'postponed' },
    BLANK,
  ],
  [
    'follows a moved game',
    {},
    { date: '2024-11-20' },
    { gameDate: '2024-11-20' },
  ],
  [
    'follows a changed arena',
    {},
    { arenaId: 'saga-arena' },
    { arenaId: 'saga-arena' },
  ],
  [
    'keeps a chosen arena',
    { arenaChosen: true },
    { arenaId: 'saga-arena' },
    {},
  ],
  ['keeps the arena when the content loses it', {}, { arenaId: null }, {}],
  [
    'keeps the side with its team',
    {},
    TURNED,
    { ...TURNED, favouriteSide: 'home' },
  ],
  [
    'keeps a typed score with its teams',
    TYPED,
    TURNED,
    { ...TURNED, homeScore: 38, awayScore: 40, favouriteSide: 'home' },
  ],
  [
    'leaves a game whose teams changed',
    BLANK,
    { awayTeamId: 'alvark-tokyo' },
    {},
  ],
  ['leaves an unlinked record', { ...BLANK, scheduleGameId: null }, {}, {}],
  ['leaves a record whose game is gone', {}, { id: 'other' }, {}],
])('a sync %s', (_name, fields, change, expected) => {
  const record = aRecord(fields);
  expect(followContent(record, where(change))).toEqual({
    ...record,
    ...expected,
  });
});

test('a typed score is offered the official one, which then follows corrections', () => {
  const record = aRecord(TYPED);
  const offers = offersFor(record, where());
  expect(offers).toEqual([
    { kind: 'score', score: { homeScore: 81, awayScore: 77 } },
  ]);
  const accepted = acceptOffer(record, offers[0]);
  expect(offersFor(accepted, where())).toEqual([]);
  expect(followContent(accepted, where({ homeScore: 83 })).homeScore).toBe(83);
});

test('a photo from the day keeps a record there when its game moves, until the fan agrees', () => {
  const photos = [aPhoto({ takenAt: '2024-11-03T14:00:00' })];
  const record = aRecord({ ...BLANK, photos });
  const moved = where({ date: '2024-11-20' });
  expect(followContent(record, moved)).toBe(record);
  const [offer] = offersFor(record, moved);
  expect(acceptOffer(record, offer)).toMatchObject({
    gameDate: '2024-11-20',
    homeScore: 81,
  });
});

test('a record entered by hand is offered its game, the other way round too', () => {
  const record = aRecord({
    ...TURNED,
    ...BLANK,
    scheduleGameId: null,
    favouriteSide: 'home',
  });
  const [offer] = offersFor(record, where());
  expect(acceptOffer(record, offer)).toEqual(aRecord());
});

test('a typed name is linked only when exactly one arena or team has it', () => {
  const record = aRecord({
    scheduleGameId: null,
    arenaId: localId('沖縄アリーナ'),
    homeTeamId: localId('日本代表'),
    awayTeamId: localId('ｼﾞｪｯﾂ'),
  });
  expect(followContent(record, where())).toMatchObject({
    arenaId: 'okinawa-arena',
    homeTeamId: localId('日本代表'),
    awayTeamId: 'chiba-jets',
  });
  const oneClub = { ...record, homeTeamId: localId('Chiba Jets') };
  expect(followContent(oneClub, where()).awayTeamId).toBe(localId('ｼﾞｪｯﾂ'));
});

test('names outlive the content, and follow a renaming while it lasts', () => {
  const change = withNames(
    { put: { records: [aRecord()] } },
    EMPTY_LOGBOOK,
    where(),
  );
  const saved = applyChange(EMPTY_LOGBOOK, change);
  expect(isEmptyChange(changeAfterSync(saved, where()))).toBe(true);
  const renamed = buildCatalog({
    ...content,
    arenas: content.arenas.map(arena => ({ ...arena, nameEn: 'New name' })),
  });
  const synced = applyChange(saved, changeAfterSync(saved, renamed));
  const directory = directoryOf(EMPTY_CATALOG, synced);
  expect(directory.arena('akita-city-gymnasium').nameEn).toBe('New name');
  expect(directory.team('chiba-jets').name).toBe('千葉ジェッツ');
});

test("following any game settles at once and keeps the fan's own entries", () => {
  const catalog = where();
  const games = [...catalog.games.values()].filter(({ id }) =>
    id.startsWith('t-'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...games),
      fc.boolean(),
      fc.boolean(),
      (game, typed, arenaChosen) => {
        const record = aRecord({
          ...(typed && TYPED),
          arenaChosen,
          memo: 'memo',
          scheduleGameId: game.id,
        });
        const once = followContent(record, catalog);
        expect(followContent(once, catalog)).toBe(once);
        expect(once).toMatchObject({
          memo: 'memo',
          updatedAt: record.updatedAt,
        });
        expect(!typed || once.homeScore + once.awayScore === 78).toBe(true);
        expect(!arenaChosen || once.arenaId === record.arenaId).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

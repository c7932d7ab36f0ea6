import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';

import { contentOf } from '../../../test/content';
import { findArenaRows } from './arenaList';
import { fold, onlyOneNamed } from './search';
import { searchTeams } from './searchByName';

const content = contentOf();
const catalog = content.then(buildCatalog);
const ids = ({ items }) => items.map(item => item.id);
const findArenas = async query => findArenaRows(await catalog, query);

test.each([
  ['じぇっつ', 'chiba-jets'],
  ['ｼﾞｪｯﾂ', 'chiba-jets'],
  ['ジェッツ'.normalize('NFD'), 'chiba-jets'],
  ['jets', 'chiba-jets'],
  ['ＪＥＴＳ', 'chiba-jets'],
  ['千葉　ジェッツ', 'chiba-jets'],
  ['ジェッツふなばし', 'chiba-jets'],
  ['ナイナーズ', 'sendai-89ers'],
  ['サンロッカーズ渋谷', 'tokyo-sunrockers'],
  ['shibuya', 'tokyo-sunrockers'],
  ['Ryūkyū', 'ryukyu-golden-kings'],
  ['京都', 'kyoto-hannaryz'],
  ['キングス', 'ryukyu-golden-kings'],
  ['琉球キングス', 'ryukyu-golden-kings'],
  ['Shiga', 'shiga-lakes'],
  ['shig', 'shiga-lakes'],
  ['phoenix', 'san-en-neophoenix'],
  ['山形ワイバンズ', 'yamagata-wyverns'],
  ['長﨑', 'nagasaki-velca'],
  ['シ－ホ－ス', 'seahorses-mikawa'],
  ['ブレイブサンダーズ', 'kawasaki-brave-thunders'],
])('the team search "%s" finds only %s', async (query, id) => {
  expect(ids(searchTeams((await content).teams, query))).toEqual([id]);
});

test.each([
  ['沖縄アリーナ', 'okinawa-arena'],
  ['沖アリ', 'okinawa-arena'],
  ['ららありーな', 'lala-arena-tokyo-bay'],
  ['tokyo bay', 'lala-arena-tokyo-bay'],
])('the arena search "%s" finds %s first', async (query, id) => {
  expect(ids(await findArenas(query))[0]).toBe(id);
});

test.each([
  ['IG Arena', ['IGアリーナ']],
  ['Yokohama Arena', ['横浜アリーナ']],
  ['よよぎ', ['国立代々木競技場 第一体育館', '国立代々木競技場 第二体育館']],
  ['代々木第2体育館', ['国立代々木競技場 第二体育館']],
  ['千葉ジェッツ', ['LaLa arena TOKYO-BAY']],
  ['キングス', ['沖縄サントリーアリーナ']],
  ['秋田', ['CNAアリーナ★あきた', 'ナイスアリーナ']],
  ['Toyota', ['TOYOTA ARENA TOKYO', 'スカイホール豊田']],
  ['南船橋駅', ['LaLa arena TOKYO-BAY']],
])('the arena search "%s" finds just %j', async (query, names) => {
  expect((await findArenas(query)).items.map(arena => arena.name)).toEqual(
    names,
  );
});

test.each([
  ['関東', arena => arena.region === 'kanto'],
  ['Kanto', arena => arena.region === 'kanto'],
  ['関西', arena => arena.region === 'kinki'],
  ['京都', arena => arena.prefecture === '京都府'],
  ['Shiga', arena => arena.prefecture === '滋賀県'],
  ['Sapporo', arena => arena.city === '札幌市'],
  ['さっぽろ', arena => arena.city === '札幌市'],
])('the place "%s" finds its arenas', async (query, isThere) => {
  const items = (await content).arenas.filter(isThere);
  expect(ids(await findArenas(query)).sort()).toEqual(ids({ items }).sort());
});

test.each([
  ['a keyboard', 'ち ちｂ ちば ちばｊ ちばじぇ ちばじぇｔ ちばじぇっｔ じぇｔ'],
  ['a keypad', 'ち ちは ちば ちばし ちばじ ちばじえ ちばじぇ じぇつ'],
  ['conversion', '千葉 千葉じ 千葉じえ 千葉ふ 千葉ふな'],
])('the club stays in view at each keystroke of %s', async (_, steps) => {
  const { teams } = await content;
  expect(
    steps
      .split(' ')
      .filter(typed => !ids(searchTeams(teams, typed)).includes('chiba-jets')),
  ).toEqual([]);
});

test('a slip finds the nearest name, and says so', async () => {
  const { teams } = await content;
  expect(searchTeams(teams, 'Hanaryz').nearest).toEqual([
    { name: '京都ハンナリーズ', nameEn: 'Kyoto Hannaryz' },
  ]);
  expect(searchTeams(teams, 'Hannaryz').nearest).toEqual([]);
  expect(searchTeams(teams, 'qwxzy')).toEqual({ items: [], nearest: [] });
});

test('every name, alias and reading finds its own team or arena', async () => {
  const { teams, arenas } = await content;
  const found = await catalog;
  const lost = (items, search) =>
    items.flatMap(item =>
      [
        item.name,
        item.nameEn,
        ...item.aliases,
        ...(item.readings ?? []),
      ].filter(name => !search(name).items.includes(item)),
    );
  expect(lost(teams, name => searchTeams(teams, name))).toEqual([]);
  expect(lost(arenas, name => findArenaRows(found, name))).toEqual([]);
});

test('a name that two teams share names neither', async () => {
  const { teams } = await content;
  expect(onlyOneNamed(teams, '日本代表')).toBeUndefined();
  expect(onlyOneNamed(teams, 'ｼﾞｪｯﾂ').id).toBe('chiba-jets');
});

test('folding forgets width, case, the kind of kana and separators', () => {
  const spellings = [
    ['じ', 'ジ', 'ｼﾞ'],
    ['ぱ', 'パ', 'ﾊﾟ'],
    ['っ', 'ッ', 'ｯ'],
    ['ー', 'ｰ'],
    ['o', 'O', 'Ｏ', 'ō'],
    ['8', '８'],
    ['', ' ', '　', '・', '/'],
  ];
  const letter = fc
    .constantFrom(...spellings)
    .chain(ways => fc.tuple(fc.constant(ways[0]), fc.constantFrom(...ways)));
  fc.assert(
    fc.property(fc.array(letter), letters => {
      expect(fold(letters.map(([, typed]) => typed).join(''))).toBe(
        letters.map(([plain]) => plain).join(''),
      );
    }),
    { seed: 3 },
  );
});

test.each([
  ['長﨑', '長崎'],
  ['茅ケ崎', '茅ヶ崎'],
  ['シ－ホ－ス', 'シーホース'],
  ['ｼ-ﾎ-ｽ', 'シーホース'],
])('%s is a spelling of %s', (variant, usual) => {
  expect(fold(variant)).toBe(fold(usual));
});

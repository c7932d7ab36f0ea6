import fc from 'fast-check';

import { contentOf } from '../../../test/content';
import { fold, onlyOneNamed, searchByName, wordsOf } from './search';

const content = contentOf();
const ids = items => items.map(item => item.id);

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
])('the team search "%s" finds only %s', async (query, id) => {
  expect(ids(searchByName((await content).teams, query))).toEqual([id]);
});

test.each([
  ['沖縄アリーナ', 'okinawa-arena'],
  ['沖アリ', 'okinawa-arena'],
  ['ららありーな', 'lala-arena-tokyo-bay'],
  ['tokyo bay', 'lala-arena-tokyo-bay'],
])('the arena search "%s" finds %s first', async (query, id) => {
  expect(searchByName((await content).arenas, query)[0].id).toBe(id);
});

test('Kyoto is not found inside Tokyo, and Tokyo still is', async () => {
  const { arenas } = await content;
  const prefectures = query => [
    ...new Set(searchByName(arenas, query).map(arena => arena.prefecture)),
  ];
  expect(prefectures('京都')).toEqual(['京都府']);
  expect(prefectures('東京都')).toContain('東京都');
});

test('every name and alias finds its own team or arena', async () => {
  const { teams, arenas } = await content;
  const lost = [...teams, ...arenas].flatMap(item =>
    [item.name, item.nameEn, ...item.aliases].filter(
      name => searchByName([item], name).length === 0,
    ),
  );
  expect(lost).toEqual([]);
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
    ['', ' ', '　', '・', '-'],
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

test('a query splits at spaces of either width, and reads dates', () => {
  expect(wordsOf(' ジェッツ　琉球、２０２４/11/3 ')).toEqual([
    'じぇっつ',
    '琉球',
    '20241103',
  ]);
});

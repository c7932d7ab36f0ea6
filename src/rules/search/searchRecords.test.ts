import { buildCatalog } from '@/rules/content/catalog';
import { directoryOf } from '@/rules/content/directory';

import { aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { findRecords } from './searchRecords';

const typed = { scheduleGameId: null, gameDate: '2025-03-01' };
const records = [
  aRecord({
    ...typed,
    id: 'hiroshima',
    homeTeamId: 'hiroshima-dragonflies',
    arenaId: 'local:中村小学校',
    favouriteSide: 'home',
  }),
  aRecord({
    ...typed,
    id: 'aichi',
    homeTeamId: 'seahorses-mikawa',
    arenaId: 'local:Old Gym',
    title: '引退試合',
    memo: 'A long weekend',
  }),
  aRecord({
    id: 'memo',
    memo: '前半は重かったけれど\n最後の３ポイントでヒロシが絶対に泣くと思った',
  }),
  aRecord({ id: 'friends', companions: ['ひろし', '愛', 'Ken', 'たかはし'] }),
  aRecord({
    id: 'final',
    scheduleGameId: 'bl-502540',
    gameDate: '2024-05-28',
    homeTeamId: 'ryukyu-golden-kings',
    arenaId: 'yokohama-arena',
    favouriteSide: null,
  }),
];

let search;
beforeAll(async () => {
  const catalog = buildCatalog(await contentOf());
  search = query =>
    findRecords(records, query, catalog, directoryOf(catalog, catalog));
});

const ids = matches => matches.map(({ record }) => record.id);

test.each([
  [' ', [], records.map(({ id }) => id)],
  ['ひろし', ['friends', 'memo'], ['hiroshima']],
  ['愛', ['friends'], ['aichi']],
  ['ken', ['friends'], []],
  ['たかはし', ['friends'], []],
  ['ﾀｶﾊｼ', ['friends'], []],
  ['WEEKEND jets', ['aichi'], []],
  ['じぇっつ 秋田', [], ['memo', 'friends']],
  ['2024/11/3', [], ['memo', 'friends']],
  ['佐賀', [], []],
  ['絶対', ['memo'], []],
  ['対戦', [], []],
  ['たかはｓ', ['friends'], []],
  ['引退', ['aichi'], []],
  ['秋田戦 ひろし', ['memo', 'friends'], []],
  ['中村', [], ['hiroshima']],
  ['old gym', [], ['aichi']],
  ['2024年11月', [], ['memo', 'friends']],
  ['2024.11.03 (日)', [], ['memo', 'friends']],
  ['2023-24', [], ['final']],
  ['CS Finals', [], ['final']],
  ['琉球キングス', [], ['final']],
  ['ホーム', [], ['hiroshima']],
  ['秋田 ホーム', [], ['memo', 'friends']],
])('"%s" finds %j in the fan\'s words, then %j', (query, own, others) => {
  const found = search(query);
  expect([ids(found.own), ids(found.others), found.nearest]).toEqual([
    own,
    others,
    [],
  ]);
});

test('each match says why', () => {
  const { own, others } = search('ひろし');
  expect(
    [...own, ...others].map(({ reason }) => [reason.kind, reason.text]),
  ).toEqual([
    ['companion', 'ひろし'],
    ['memo', '…後の３ポイントでヒロシが絶対に泣くと思った'],
    ['name', '広島ドラゴンフライズ'],
  ]);
  expect(search('Finals').others[0].reason).toEqual({
    kind: 'title',
    text: 'Finals',
  });
  expect(search('2023-24').others[0].reason).toBeNull();
});

test('a slip finds the nearest name', () => {
  const { others, nearest } = search('Dragonflys');
  expect([ids(others), nearest]).toEqual([
    ['hiroshima'],
    [{ name: '広島ドラゴンフライズ', nameEn: 'Hiroshima Dragonflies' }],
  ]);
});

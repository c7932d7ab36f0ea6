import { buildCatalog, EMPTY_CATALOG } from '@/rules/content/catalog';
import { arenaName, directoryOf } from '@/rules/content/directory';
import {
  applyChange,
  EMPTY_LOGBOOK,
  namesToKeep,
} from '@/rules/records/logbookChange';

import { contentOf } from '../../../test/content';
import { gameTitle, recordTitle } from './gameTitle';

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const CUP = { event: '第100回天皇杯', eventEn: "100th Emperor's Cup" };

test.each([
  [{}, '', ''],
  [
    { stage: 'quarterfinal', gameNumber: 2 },
    'CS クォーターファイナル GAME2',
    'CS Quarter-finals Game 2',
  ],
  [
    { stage: 'final', division: 'b2' },
    'プレーオフ ファイナル',
    'Play-offs Finals',
  ],
  [{ stage: 'playoff', gameNumber: 1 }, 'プレーオフ GAME1', 'Play-offs Game 1'],
  [
    { ...CUP, stage: 'final' },
    '第100回天皇杯 決勝',
    "100th Emperor's Cup Final",
  ],
  [{ ...CUP, stage: 'round' }, '第100回天皇杯', "100th Emperor's Cup"],
  [{ event: '市民大会', stage: 'constructor' }, '市民大会', '市民大会'],
])('%j is titled %p and %p', (fields, japanese, english) => {
  const game = { ...catalog.games.get('t-sunday'), ...fields };
  expect([gameTitle(game, 'ja'), gameTitle(game, 'en')]).toEqual([
    japanese,
    english,
  ]);
});

test("a record has its game's title unless the fan typed one", () => {
  const titleOf = (title, scheduleGameId) =>
    recordTitle({ title, scheduleGameId }, catalog, 'ja');
  expect(titleOf('', 'bl-502539')).toBe('CS ファイナル GAME2');
  expect(titleOf('初遠征', 'bl-502539')).toBe('初遠征');
  expect(titleOf('県大会 決勝', null)).toBe('県大会 決勝');
  expect(titleOf(' ', null)).toBe('');
});

test('an arena has the name that it had on the day, also once it has left the content', () => {
  const game = catalog.gamesByDay
    .get('2023-08-25')
    .find(one => one.awayTeamId === 'jpn-m');
  const kept = applyChange(EMPTY_LOGBOOK, {
    put: namesToKeep([game], EMPTY_LOGBOOK, catalog),
  });
  for (const source of [catalog, EMPTY_CATALOG]) {
    const arena = directoryOf(source, kept).arena(game.arenaId);
    expect(arenaName(arena, 'ja', game.date)).toBe('沖縄アリーナ');
    expect(arenaName(arena, 'en', '2025-01-31')).toBe('Okinawa Arena');
    expect(arenaName(arena, 'ja', '2025-02-01')).toBe('沖縄サントリーアリーナ');
    expect(arenaName(arena, 'ja')).toBe('沖縄サントリーアリーナ');
  }
});

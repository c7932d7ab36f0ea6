import { buildCatalog } from '@/rules/content/catalog';
import { byId } from '@/utils/collections';

import { aRecord } from '../../../test/builders';
import { someFacts } from '../../../test/cards';
import { contentOf } from '../../../test/content';
import { figuresAsOf, shownMilestone } from './facts';
import { postText } from './postText';

it('counts a fan’s games, streak and arenas as of each game', async () => {
  const catalog = buildCatalog(await contentOf());
  const records = [
    ['2025-04-05', 'okinawa-arena', 70],
    ['2025-05-03', 'okinawa-arena', 90],
    ['2025-05-24', 'yokohama-arena', null],
    ['2025-10-04', 'local:町の体育館', 90],
    ['2025-10-05', 'akita-city-gymnasium', 90],
    ['2025-11-01', 'okinawa-arena', 80],
  ].map(([gameDate, arenaId, awayScore]) =>
    aRecord({
      id: gameDate,
      gameDate,
      arenaId,
      awayScore,
      homeScore: awayScore && 80,
    }),
  );
  const figures = records.map(record =>
    figuresAsOf(record, byId(records), catalog),
  );
  const each = name => figures.map(one => one[name]);
  expect(each('total')).toEqual([1, 2, 3, 4, 5, 6]);
  expect(each('season')).toEqual([1, 2, 3, 1, 2, 3]);
  // A game with no score neither counts nor ends a streak; a draw ends it.
  expect(each('streak')).toEqual([0, 1, 0, 2, 3, 0]);
  expect(each('firstVisit')).toEqual([true, false, true, true, true, false]);
  expect(each('arenas')).toEqual([1, 1, 2, 2, 3, 3]);
  expect(figures[3]).toMatchObject({
    arenaCounts: false,
    prefectures: ['神奈川県', '沖縄県'],
  });
});

it('shows the chosen milestone only while it is true', () => {
  expect(
    [null, 'season', 'streak'].map(chosen =>
      shownMilestone(someFacts(), chosen),
    ),
  ).toEqual(['firstVisit', 'season', 'firstVisit']);
});

it('writes a post that tells no more than the card', () => {
  expect(
    postText(
      someFacts(),
      ['score', 'venue'],
      '＃千葉ジェッツ　Bリーグ #Bリーグ',
    ),
  ).toBe(
    '佐賀バルーナーズ 103-111 千葉ジェッツ\n@ SAGAアリーナ\n#千葉ジェッツ #Bリーグ',
  );
  expect(postText(someFacts(), ['photo'], ' # ')).toBe(
    '佐賀バルーナーズ vs 千葉ジェッツ',
  );
});

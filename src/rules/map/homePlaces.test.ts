import fc from 'fast-check';

import { byId } from '@/utils/collections';

import { contentOf } from '../../../test/content';
import { areaAround, findHomePlaces, homeAt, homeName } from './homePlaces';
import { pointOnMap, PREFECTURE_OUTLINES } from './japanMap';

let arenas;
beforeAll(async () => {
  arenas = byId((await contentOf()).arenas);
});

/** The area and centroid of each island. The outlines use only relative `m` and `z`. */
function islandsOf(path: string) {
  let start = [0, 0];
  return path
    .split('m')
    .slice(1)
    .map(island => {
      let at = start;
      const points = island.match(/\S+,[^\sz]+/g).map(step => {
        at = step.split(',').map((length, axis) => at[axis] + Number(length));
        return at;
      });
      start = points[0];
      let [area, x, y] = [0, 0, 0];
      points.forEach(([x1, y1], index) => {
        const [x2, y2] = points[(index + 1) % points.length];
        const cross = x1 * y2 - x2 * y1;
        area += cross / 2;
        x += (x1 + x2) * cross;
        y += (y1 + y2) * cross;
      });
      return { area: Math.abs(area), x: x / (6 * area), y: y / (6 * area) };
    });
}

test('with no content, all 47 prefectures are offered at the centroid of their largest island', () => {
  const places = findHomePlaces(new Map(), '');
  expect(places).toHaveLength(47);
  const misplaced = places.filter(place => {
    const { path } = PREFECTURE_OUTLINES.find(
      ({ id }) => id === place.nameEn.toLowerCase(),
    );
    const [main] = islandsOf(path).sort(
      (first, second) => second.area - first.area,
    );
    const { x, y } = pointOnMap(place);
    // A unit of the map is about 4.5 km.
    return !(Math.hypot(x - main.x, y - main.y) < 0.2);
  });
  expect(misplaced).toEqual([]);
});

test.each([
  ['千葉', '千葉県'],
  ['ちば', '千葉県'],
  ['ＣＨＩＢＡ', '千葉県'],
  ['Tōkyō', '東京都'],
  ['船橋', '千葉県船橋市'],
  ['よこはま', '神奈川県横浜市'],
  ['よこはまし', '神奈川県横浜市'],
  ['コウベ', '兵庫県神戸市'],
  ['Sapporo', '北海道札幌市'],
  ['Shibuya-ku', '東京都渋谷区'],
  ['Chiba City', '千葉県千葉市'],
  ['Chiba Prefecture', '千葉県'],
  ['京都', '京都府'],
  ['きょうと', '京都府'],
  ['中央区', '東京都中央区'],
  ['lala arena', 'LaLa arena TOKYO-BAY'],
])('"%s" finds %s first', (query, name) => {
  expect(findHomePlaces(arenas, query)[0]?.name).toBe(name);
});

test.each([
  ['東京都新宿区西新宿2-8-1', '東京都'],
  ['千葉県船橋市浜町2-1-1', '千葉県船橋市'],
  ['〒273-0012 千葉県船橋市浜町', '千葉県船橋市'],
  ['横浜市港北区', '神奈川県横浜市'],
  ['札幌市 中央区', '北海道札幌市'],
  ['Matsudo, Chiba', '千葉県'],
  ['Sagamihara, Kanagawa', '神奈川県'],
  ['Kohoku, Yokohama', '神奈川県横浜市'],
  ['新宿区', undefined],
  ['市川市', undefined],
  ['Narashino', undefined],
  ['Sagamihara', undefined],
])(
  '"%s" is offered no far-off stand-in, and the map for its pin opens on %s',
  (query, name) => {
    expect(findHomePlaces(arenas, query)).toEqual([]);
    expect(areaAround(arenas, query)?.name).toBe(name);
  },
);

test('a city lies among its arenas', () => {
  const [city] = findHomePlaces(arenas, '秋田市');
  const { lat, lon } = arenas.get('akita-city-gymnasium');
  expect(city).toMatchObject({ kind: 'city', lat, lon });
});

test('a home is named in the language of the day', () => {
  const home = homeAt(findHomePlaces(arenas, 'chiba')[0]);
  expect(homeName(home, arenas, 'en')).toBe('Chiba');
  expect(homeName(home, arenas, 'ja')).toBe('千葉県');
});

test('any text can be searched for', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), query => {
      const places = findHomePlaces(arenas, query);
      expect(new Set(places).size).toBe(places.length);
      expect(areaAround(arenas, query)?.kind).not.toBe('arena');
    }),
    { seed: 6 },
  );
});

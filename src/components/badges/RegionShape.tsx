import Svg, { Path } from 'react-native-svg';

import type { Region } from '@contract/content';

import { pointOnMap, PREFECTURE_OUTLINES } from '@/rules/map/japanMap';

/** Each region's prefectures, and the square that frames them without their far islands. */
const SHAPES = {
  hokkaido: { lat: 43.4, lon: 142.7, side: 128, of: 'hokkaido' },
  tohoku: {
    lat: 39.2,
    lon: 140.6,
    side: 125,
    of: 'aomori iwate miyagi akita yamagata fukushima',
  },
  kanto: {
    lat: 36.03,
    lon: 139.63,
    side: 58,
    of: 'ibaraki tochigi gunma saitama chiba tokyo kanagawa',
  },
  chubu: {
    lat: 36.6,
    lon: 137.7,
    side: 102,
    of: 'niigata toyama ishikawa fukui yamanashi nagano gifu shizuoka aichi',
  },
  kinki: {
    lat: 34.6,
    lon: 135.6,
    side: 62,
    of: 'mie shiga kyoto osaka hyogo nara wakayama',
  },
  chugoku: {
    lat: 34.6,
    lon: 132.65,
    side: 74,
    of: 'tottori shimane okayama hiroshima yamaguchi',
  },
  shikoku: {
    lat: 33.65,
    lon: 133.4,
    side: 58,
    of: 'tokushima kagawa ehime kochi',
  },
  kyushu: {
    lat: 32.5,
    lon: 130.8,
    side: 76,
    of: 'fukuoka saga nagasaki kumamoto oita miyazaki kagoshima',
  },
};

type Props = { region: Region; size: number; colour: string };

export function RegionShape({ region, size, colour }: Props) {
  const { side, of, ...centre } = SHAPES[region];
  const { x, y } = pointOnMap(centre);
  const prefectures = of.split(' ');
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${x - side / 2} ${y - side / 2} ${side} ${side}`}>
      {PREFECTURE_OUTLINES.filter(({ id }) => prefectures.includes(id)).map(
        ({ id, path }) => (
          <Path key={id} d={path} fill={colour} />
        ),
      )}
    </Svg>
  );
}

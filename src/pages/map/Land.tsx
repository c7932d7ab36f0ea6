import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { PREFECTURE_OUTLINES } from '@/rules/map/japanMap';
import { onScreen, type Camera } from '@/rules/map/mapCamera';
import type { Pin } from '@/rules/map/mapPins';
import { palette } from '@/style/palette';
import type { Size } from '@/utils/geometry';

type Props = { camera: Camera; size: Size; dots: Pin[] };

/** The prefectures and the grey dots. A drag changes only one transform. */
export function Land({ camera, size, dots }: Props) {
  const { scale } = camera;
  const origin = onScreen({ x: 0, y: 0 }, camera, size);
  return (
    <Svg width={size.width} height={size.height} pointerEvents="none">
      <G transform={`translate(${origin.x} ${origin.y})`}>
        <G
          transform={`scale(${scale})`}
          fill={palette.mint}
          stroke={palette.green}
          strokeWidth={0.7 / scale}
          strokeLinejoin="round">
          <Prefectures />
        </G>
        <Dots dots={dots} scale={scale} />
      </G>
    </Svg>
  );
}

const Prefectures = memo(function Outlines() {
  return PREFECTURE_OUTLINES.map(({ id, path }) => <Path key={id} d={path} />);
});

const Dots = memo(function GreyDots({
  dots,
  scale,
}: {
  dots: Pin[];
  scale: number;
}) {
  return (
    <G fill={palette.dot} stroke={palette.white} strokeWidth={1}>
      {dots.map(({ id, x, y }) => (
        <Circle
          key={id}
          testID={`dot-${id}`}
          cx={x * scale}
          cy={y * scale}
          r={4.5}
        />
      ))}
    </G>
  );
});

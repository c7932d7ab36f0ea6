import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useProgress } from '@/hooks/useProgress';
import { PREFECTURE_OUTLINES } from '@/rules/map/japanMap';
import { onScreen, type Camera } from '@/rules/map/mapCamera';
import { DOT_SIZE, pinsOf, type Pin } from '@/rules/map/mapLayout';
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
          testID="land"
          transform={`scale(${scale})`}
          fill={palette.mint}
          stroke={palette.green}
          strokeWidth={0.7 / scale}
          strokeLinejoin="round">
          <Shores />
          <Prefectures />
        </G>
        <Dots dots={dots} scale={scale} />
      </G>
    </Svg>
  );
}

/** An octagon about 3 km across, drawn from its centre. */
const PLOT =
  'm0.33,0 l-0.1,0.23 -0.23,0.1 -0.23,-0.1 -0.1,-0.23 0.1,-0.23 0.23,-0.1 0.23,0.1z';

/** The outlines are coarse and lack reclaimed land, so every arena gets ground beneath them. */
const Shores = memo(function Plots() {
  const plots = pinsOf(useProgress().arenas)
    .map(({ x, y }) => `M${x} ${y}${PLOT}`)
    .join('');
  return (
    <>
      <Path d={plots} />
      {/* Covers the lines between plots that overlap. */}
      <Path d={plots} stroke="none" />
    </>
  );
});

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
          r={DOT_SIZE / 2}
        />
      ))}
    </G>
  );
});

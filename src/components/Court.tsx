import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '@/style/palette';

const KEYS = 'M14 39h19v22H14zM106 39H87v22h19z';
const LINES =
  'M14 22h92v56H14zM60 22v56M14 27h7a23 23 0 0 1 0 46h-7M106 27h-7a23 23 0 0 0 0 46h7M33 43a7 7 0 0 1 0 14M87 43a7 7 0 0 0 0 14';

/** A court in a team's colour, which stands in for a photo. It fills its parent. */
export const Court = memo(function CourtFromAbove({
  colour,
}: {
  colour: string;
}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="8 0 104 100"
      preserveAspectRatio="xMidYMid slice">
      <Rect width={120} height={100} fill={colour} />
      <Rect x={14} y={22} width={92} height={56} fill={palette.wood} />
      <G stroke={palette.white} strokeWidth={0.9} fill={colour}>
        <Path d={LINES} fill="none" />
        <Path d={KEYS} />
        <Circle cx={60} cy={50} r={8} />
      </G>
    </Svg>
  );
});

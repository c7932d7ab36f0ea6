import Svg, { Circle, G, Path } from 'react-native-svg';

import { fitText } from '@/rules/cards/lettering';
import {
  dotsPath,
  INSET_FRAME,
  MINI_MAP,
  miniMapLand,
} from '@/rules/cards/miniMap';
import { palette } from '@/style/palette';

import type { CardFacts } from './useCardFacts';
import { Writing } from './Writing';

type Props = CardFacts['map'] & { scale: number };

const LAND = '#aeab9c';

/** The empty Pacific at the lower right. */
const TALLY_BOX = { x: 176, y: 346, w: 176, h: 56 };

/** Japan with a dot for each visited arena and a pin in this game's. */
export function MiniMap({ here, visited, tally, scale }: Props) {
  const { x, y, w, h } = MINI_MAP;
  const lines = tally
    ? fitText(tally, 'hand', TALLY_BOX, { least: 0, most: 48 })
    : [];
  return (
    <>
      <Svg width={w * scale} height={h * scale} viewBox={`${x} ${y} ${w} ${h}`}>
        <G stroke={LAND} strokeLinejoin="round" strokeLinecap="round">
          <Path d={miniMapLand()} fill={LAND} strokeWidth={2} />
          <Path d={INSET_FRAME} fill="none" strokeWidth={2.5} />
        </G>
        {visited.length > 0 && (
          <Path
            d={dotsPath(visited)}
            stroke={palette.ink}
            // A keen traveller's dots would otherwise run together.
            strokeWidth={visited.length > 40 ? 7 : 11}
            strokeLinecap="round"
          />
        )}
        {here && (
          <G transform={`translate(${here.x} ${here.y})`}>
            <Path
              d="M0 3C-6-8-19-19-19-32a19 19 0 0 1 38 0C19-19 6-8 0 3z"
              fill={palette.win}
              stroke={palette.paper}
              strokeWidth={3.5}
            />
            <Circle cy={-32} r={7} fill={palette.paper} />
          </G>
        )}
      </Svg>
      <Writing lettering={{ w, h, lines, bars: [] }} scale={scale} />
    </>
  );
}

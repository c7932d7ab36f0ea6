import { once } from 'es-toolkit/function/once';
import { memo, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import {
  courtBoards,
  courtCrowd,
  courtMarkings,
} from '@/rules/cards/courtScene';
import { mixed } from '@/style/contrast';
import { palette } from '@/style/palette';

type Props = {
  colour: string;
  /** Leaves out the crowd, the lights and the floorboards, for a list's rows. */
  thumbnail?: boolean;
};

const NIGHT = '#0b0d18';
const RIM = '#f26a1b';
const LEATHER = '#e8762b';
const SEAM = '#3a1c0c';

const { floorTop, floor, key, insideArc, lines } = courtMarkings();

const boards = once(courtBoards);
const crowd = once(courtCrowd);

/** An arena in a team's colour, which stands in for a photo. It fills its parent. */
export const Court = memo(function Arena({ colour, thumbnail }: Props) {
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={thumbnail ? '13 19 74 74' : '0 0 100 90'}
      preserveAspectRatio="xMidYMid slice">
      <Rect
        width={100}
        height={100}
        fill={mixed(colour, NIGHT, thumbnail ? 0.55 : 0.72)}
      />
      {!thumbnail && <Stands colour={colour} id={id} />}
      <Rect y={floorTop} width={100} height={50} fill={colour} />
      <Path d={floor} fill={palette.wood} />
      {!thumbnail && <Boards />}
      <Path d={insideArc} fill="#a8611c" opacity={0.24} />
      <Path d={key} fill={colour} />
      <Path
        d={lines}
        fill="none"
        stroke={palette.white}
        strokeWidth={thumbnail ? 0.9 : 0.5}
        strokeLinejoin="round"
      />
      {!thumbnail && <Lights id={id} />}
      <Basket colour={colour} />
      {!thumbnail && <Ball />}
    </Svg>
  );
});

function Stands({ colour, id }: { colour: string; id: string }) {
  const bright = mixed(colour, palette.white, 0.16);
  const shirts = [bright, mixed(colour, palette.white, 0.5), palette.white];
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}roof`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={NIGHT} />
          <Stop offset={1} stopColor={NIGHT} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={floorTop} fill={`url(#${id}roof)`} />
      {crowd().map(tier => (
        <G key={tier.size} strokeWidth={tier.size} strokeLinecap="round">
          {tier.shirts.map((fans, at) => (
            <Path
              key={at}
              d={fans}
              stroke={shirts[at]}
              strokeOpacity={tier.light}
            />
          ))}
        </G>
      ))}
      <Path
        d="M0 25Q50 33 100 25"
        fill="none"
        stroke={bright}
        strokeWidth={1}
      />
      <Rect y={55.4} width={100} height={4} fill={NIGHT} />
      <Path
        d="M-3 57.2H100"
        stroke={bright}
        strokeWidth={1.5}
        strokeDasharray="12.5 1"
      />
    </>
  );
}

function Boards() {
  const [light, dark] = boards();
  return (
    <>
      <Path d={light} fill={palette.white} opacity={0.12} />
      <Path d={dark} fill="#8a4a12" opacity={0.08} />
    </>
  );
}

function Lights({ id }: { id: string }) {
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}beam`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.white} stopOpacity={0.4} />
          <Stop offset={1} stopColor={palette.white} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={palette.white} stopOpacity={0.55} />
          <Stop offset={1} stopColor={palette.white} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d="M13 10L62 70H26Z" fill={`url(#${id}beam)`} />
      <Path d="M87 10L74 70H38Z" fill={`url(#${id}beam)`} />
      {[13, 87].map(x => (
        <G key={x}>
          <Circle cx={x} cy={10} r={7} fill={`url(#${id}glow)`} />
          <Circle cx={x} cy={10} r={1.1} fill={palette.white} />
        </G>
      ))}
      <Ellipse
        cx={50}
        cy={76}
        rx={46}
        ry={15}
        fill={`url(#${id}glow)`}
        opacity={0.3}
      />
    </>
  );
}

function Basket({ colour }: { colour: string }) {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Path d="M48.8 40h2.4v16h2.4l.8 5.6h-8.8l.8-5.6h2.4z" fill={NIGHT} />
      <Rect
        x={37}
        y={26}
        width={26}
        height={16}
        rx={1}
        fill={mixed(colour, NIGHT, 0.7)}
        fillOpacity={0.85}
        stroke={palette.white}
        strokeWidth={0.9}
      />
      <Path
        d="M45.6 39.6v-6.4h8.8v6.4M46.2 40.4l1.8 5v2.8M53.8 40.4l-1.8 5v2.8M46.2 40.4L52 45.4l-2 2.8-2-2.8 5.8-5M50 41.2l-2.9 1.7 4.9 5.3M50 41.2l2.9 1.7-4.9 5.3"
        fill="none"
        stroke={palette.white}
        strokeWidth={0.5}
      />
      <Ellipse
        cx={50}
        cy={40}
        rx={4.2}
        ry={1}
        fill="none"
        stroke={RIM}
        strokeWidth={0.9}
      />
    </G>
  );
}

function Ball() {
  return (
    <>
      <Ellipse cx={20.4} cy={79} rx={4.8} ry={1} fill={SEAM} opacity={0.3} />
      <G transform="translate(21 74.6) rotate(-24) scale(0.8)">
        <Circle r={5.6} fill={LEATHER} />
        <Path
          d="M-5.6 0H5.6M0-5.6V5.6M-3.9-4Q-.9 0-3.9 4M3.9-4Q.9 0 3.9 4"
          fill="none"
          stroke={SEAM}
          strokeWidth={0.35}
        />
        <Path
          d="M5.6 0A5.6 5.6 0 0 1-5.2 2A6.6 6.6 0 0 0 5.6 0"
          fill={SEAM}
          opacity={0.22}
        />
      </G>
    </>
  );
}

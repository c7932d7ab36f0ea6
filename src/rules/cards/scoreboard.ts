import { scaleToFit, type Box, type BoxSize } from './box';
import { fitText, type Lettering, type Line } from './lettering';

type Contender = { name: string; colour: string; score: number | null };

type Slots = { name: Box; bar: Box; score: Box | null };

/** One way to arrange the two teams, in units of its own. */
type Arrangement = BoxSize & {
  sides: [Slots, Slots];
  /** Where the dash or "vs" goes. */
  between: Box | null;
  nameSize: number;
};

const box = (x: number, y: number, w: number, h: number) => ({ x, y, w, h });

function mirrored(width: number, home: Slots): [Slots, Slots] {
  const flip = (slot: Box) => ({ ...slot, x: width - slot.x - slot.w });
  const { name, bar, score } = home;
  return [
    home,
    { name: flip(name), bar: flip(bar), score: score && flip(score) },
  ];
}

function lowered(by: number, home: Slots): [Slots, Slots] {
  const drop = (slot: Box) => ({ ...slot, y: slot.y + by });
  const { name, bar, score } = home;
  return [
    home,
    { name: drop(name), bar: drop(bar), score: score && drop(score) },
  ];
}

const WITH_SCORE: Arrangement[] = [
  {
    w: 62,
    h: 22,
    sides: mirrored(62, {
      name: box(2, 1.2, 26, 6),
      bar: box(2.5, 7.3, 25, 0.7),
      score: box(2.5, 7.2, 25, 14.8),
    }),
    between: box(27.5, 10.8, 7, 7),
    nameSize: 4.2,
  },
  {
    w: 92,
    h: 14,
    sides: mirrored(92, {
      name: box(2.5, 2, 22, 8),
      bar: box(2.5, 10.2, 22, 0.8),
      score: box(25.5, 0.6, 18, 12.6),
    }),
    between: box(43.5, 4, 5, 6),
    nameSize: 5,
  },
  {
    w: 46,
    h: 34,
    sides: lowered(15.5, {
      name: box(2, 3.5, 21.5, 9.5),
      bar: box(2, 13.5, 21.5, 0.9),
      score: box(24.5, 1.6, 20, 15),
    }),
    between: null,
    nameSize: 5.4,
  },
];

const WITHOUT_SCORE: Arrangement[] = [
  {
    w: 62,
    h: 17,
    sides: mirrored(62, {
      name: box(2.5, 3, 23.5, 9.5),
      bar: box(2.5, 12.6, 23.5, 0.7),
      score: null,
    }),
    between: box(27.5, 5.5, 7, 5),
    nameSize: 7,
  },
  {
    w: 36,
    h: 32,
    sides: lowered(17.5, {
      name: box(2, 1.5, 32, 9),
      bar: box(2, 10.8, 32, 0.9),
      score: null,
    }),
    between: box(14, 13, 8, 5),
    nameSize: 7,
  },
];

/** A typed name that would be smaller is cut. Every published one fits. */
const SMALLEST_NAME = 2.2;

/** Two texts at one size: the larger that suits both. */
function setPair(texts: string[], slots: Box[], most: number): Line[][] {
  const set = (limit: number) =>
    slots.map((slot, at) =>
      fitText(texts[at] ?? '', 'bold', slot, {
        least: SMALLEST_NAME,
        most: limit,
      }),
    );
  return set(
    Math.min(
      ...set(most)
        .flat()
        .map(({ size }) => size),
    ),
  );
}

/** The teams and their score, arranged to suit the shape of the room. */
export function scoreboard(
  home: Contender,
  away: Contender,
  room: BoxSize,
): Lettering {
  const scored = home.score !== null && away.score !== null;
  const filled = (option: Arrangement) =>
    scaleToFit(option, room) ** 2 * option.w * option.h;
  const { w, h, sides, between, nameSize } = (
    scored ? WITH_SCORE : WITHOUT_SCORE
  ).reduce((best, option) => (filled(option) > filled(best) ? option : best));
  const [homeSlots, awaySlots] = sides;
  const lines = setPair(
    [home.name, away.name],
    [homeSlots.name, awaySlots.name],
    nameSize,
  ).flat();
  if (homeSlots.score && awaySlots.score) {
    const lead = (home.score ?? 0) - (away.score ?? 0);
    const scores = setPair(
      [`${home.score}`, `${away.score}`],
      [homeSlots.score, awaySlots.score],
      homeSlots.score.h,
    );
    const losing = [lead < 0, lead > 0];
    lines.push(
      ...scores.flatMap((score, at) =>
        score.map(line => ({ ...line, faint: losing[at] })),
      ),
    );
  }
  if (between) {
    const sizes = { least: 0, most: Infinity };
    const mark = fitText(scored ? '–' : 'vs', 'bold', between, sizes);
    lines.push(...mark.map(line => ({ ...line, faint: true })));
  }
  const bars = [
    { ...homeSlots.bar, colour: home.colour },
    { ...awaySlots.bar, colour: away.colour },
  ];
  return { w, h, lines, bars };
}

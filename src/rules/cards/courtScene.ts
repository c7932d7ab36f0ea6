import type { Point } from '@/utils/geometry';

// A basket seen from the centre line, on a square of 100. The markings follow FIBA's
// measures in metres: `across` from the middle of the court, `out` from the end line.

const HORIZON = 25.5;
const CAMERA = { out: 20, height: 6.6, lens: 112 };
const BASKET_OUT = 1.575;
const BOARD_WIDTH = 7.5 / 24;

function seen(across: number, out: number): Point {
  const scale = CAMERA.lens / (CAMERA.out - out);
  return { x: 50 + across * scale, y: HORIZON + CAMERA.height * scale };
}

const through = (spots: Point[]) =>
  `M${spots.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

/** An SVG path whose round line caps draw a dot at each spot. */
const dotsPath = (spots: Point[]): string =>
  spots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');

const slab = (left: number, right: number, far: number, near: number) =>
  `${through([
    seen(left, far),
    seen(right, far),
    seen(right, near),
    seen(left, near),
  ])}Z`;

/** `sweep` is the angle to each side of the line from the basket to the camera. */
const arc = (out: number, radius: number, sweep: number) =>
  Array.from({ length: 41 }, (_, step) => {
    const angle = (step / 20 - 1) * sweep;
    return seen(radius * Math.sin(angle), out + radius * Math.cos(angle));
  });

/** The same scatter every time, between 0 and 1. */
const scatter = (seed: number) => {
  const wave = Math.sin(seed * 12.9898) * 43758.5453;
  return wave - Math.floor(wave);
};

export function courtMarkings() {
  const threePoint = through([
    seen(-6.6, 0),
    ...arc(BASKET_OUT, 6.75, Math.asin(6.6 / 6.75)),
    seen(6.6, 0),
  ]);
  const key = slab(-2.45, 2.45, 0, 5.8);
  const ticks = [1.75, 2.85, 3.9, 4.85].flatMap(out =>
    [-1, 1].map(side =>
      through([seen(side * 2.45, out), seen(side * 2.65, out)]),
    ),
  );
  return {
    /** Where the stands meet the floor. */
    floorTop: seen(0, -2).y,
    floor: slab(-7.5, 7.5, 0, 11),
    key,
    insideArc: `${threePoint}Z`,
    lines: [
      through([seen(-7.5, 11), seen(-7.5, 0), seen(7.5, 0), seen(7.5, 11)]),
      threePoint,
      key,
      through(arc(5.8, 1.8, Math.PI / 2)),
      through(arc(BASKET_OUT, 1.25, Math.PI / 2)),
      ...ticks,
    ].join(''),
  };
}

/** Floorboards, in two tones. */
export function courtBoards(): [string, string] {
  const tones: [string, string] = ['', ''];
  for (let board = -24; board < 24; board++) {
    for (let out = -2 * scatter(board); out < 10.5; out += 2) {
      const tone = Math.floor(scatter(board * 31 + out) * 3);
      if (tone === 0 || tone === 1) {
        tones[tone] += slab(
          board * BOARD_WIDTH,
          (board + 1) * BOARD_WIDTH,
          Math.max(out, 0),
          out + 2,
        );
      }
    }
  }
  return tones;
}

/** Tiers of fans, front first, as dots in three shirts. Farther tiers are smaller and dimmer. */
export function courtCrowd() {
  return [
    { bottom: 53.4, rows: 5, seat: 2.3, light: 0.95 },
    { bottom: 41.4, rows: 6, seat: 1.8, light: 0.62 },
    { bottom: 26.4, rows: 7, seat: 1.4, light: 0.34 },
  ].map(({ bottom, rows, seat, light }) => {
    const shirts: Point[][] = [[], [], [], []];
    for (let row = 0; row < rows; row++) {
      for (let x = (row % 2) * seat * -0.5; x < 101; x += seat) {
        const luck = (salt: number) => scatter(bottom + row * 101 + x * salt);
        // The bowl curves up towards both sides.
        const rise = ((x - 50) / 50) ** 2 * (54 - bottom + row * seat) * 0.16;
        shirts[Math.floor(luck(1) ** 1.5 * 4)]?.push({
          x: x + (luck(2) - 0.5) * seat * 0.4,
          y: bottom - row * seat - rise + (luck(3) - 0.5) * seat * 0.4,
        });
      }
    }
    return {
      size: seat * 0.62,
      light,
      shirts: shirts.slice(0, 3).map(dotsPath),
    };
  });
}

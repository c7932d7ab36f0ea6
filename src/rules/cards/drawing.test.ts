import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { PREFECTURES } from '@/rules/content/prefectures';

import { LOOKS, someFacts } from '../../../test/cards';
import { contentOf } from '../../../test/content';
import { box, contains, overlapArea } from './box';
import { restyled } from './design';
import { STANDARD_DESIGN } from './layouts';
import letterWidths from './letterWidths.json';
import { mapShapes, MINI_MAP, spotOnMiniMap } from './miniMap';
import { SMALLEST } from './parts';
import { sceneOf } from './scene';
import { evenScoreboard, leadingScoreboard } from './scoreboard';
import { fitText, lineBox, SMALLEST_FONT } from './text';

const SEEDED = { seed: 5, numRuns: 150 };

const anyRoom = ({ w, h }) =>
  fc.record({
    x: fc.constant(0),
    y: fc.constant(0),
    w: fc.double({ min: w, max: 100, noNaN: true }),
    h: fc.double({ min: h, max: 125, noNaN: true }),
  });
const anyName = fc
  .string({
    unit: fc.constantFrom(...'Wil @(-)・々体育館アリーナのü🏀'),
    maxLength: 100,
    size: 'max',
  })
  .map(name => `${name.replace(/\s+/g, ' ').trim()}M`);
const anyAlign = fc.constantFrom('left', 'center', 'right');
const team = (name, score = null) => ({
  short: name,
  full: name,
  score,
  colour: '#7a8691',
});
const textOf = lines => lines.map(({ text }) => text).join('');

function expectTidy(lines, room) {
  const boxes = lines.map(lineBox);
  boxes.forEach((one, at) => {
    expect(overlapArea(one, room)).toBeCloseTo(one.w * one.h);
    expect(
      boxes.slice(at + 1).filter(other => overlapArea(one, other) > 1e-6),
    ).toEqual([]);
  });
}

describe('writing', () => {
  it('is measured from the font files', () => {
    const measured = execFileSync(process.execPath, [
      'scripts/letter-widths.mjs',
    ]);
    expect(letterWidths).toEqual(JSON.parse(`${measured}`));
  });

  it('fits any text in any allowed box at a readable size', () => {
    fc.assert(
      fc.property(
        anyName,
        anyRoom(SMALLEST.venue),
        anyAlign,
        (name, room, align) => {
          const lines = fitText(name, room, { face: 'hand', align });
          expectTidy(lines, room);
          expect(lines[0].size).toBeGreaterThanOrEqual(SMALLEST_FONT);
        },
      ),
      SEEDED,
    );
  });

  it.each([
    ['even', evenScoreboard, SMALLEST.score],
    ['leading', leadingScoreboard, { w: 40, h: 26 }],
  ])(
    'fits any teams and score in any %s scoreboard',
    (_name, scoreboard, smallest) => {
      const anyScore = fc.integer({ min: 0, max: 200 });
      fc.assert(
        fc.property(
          anyName,
          anyName,
          fc.option(fc.tuple(anyScore, anyScore)),
          anyRoom(smallest),
          anyAlign,
          (home, away, score, room, align) => {
            const lines = scoreboard(
              [team(home, score?.[0]), team(away, score?.[1])],
              room,
              align,
            );
            expectTidy(lines, room);
            const figures = lines.filter(
              ({ face, text }) => face === 'score' && text !== '-',
            );
            expect(textOf(figures)).toBe(score ? score.join('') : 'VS');
          },
        ),
        SEEDED,
      );
    },
  );

  it.each(['福岡大学附属大濠高等学校', '一二三四五六七八九十百千万'])(
    'shows %s whole on every card',
    name => {
      for (const score of [100, null]) {
        const facts = someFacts({
          home: team(name, score),
          away: team(name, score),
        });
        for (const look of LOOKS) {
          const { drawing } = sceneOf(
            facts,
            restyled(STANDARD_DESIGN, look),
          ).parts.find(({ placement }) => placement.part === 'score');
          expect(
            textOf(drawing.lines.filter(({ face }) => face === 'bold')),
          ).toBe(name + name);
        }
      }
    },
  );

  it.each([
    ['@ 沖縄サントリーアリーナ', ['@ 沖縄サントリー', 'アリーナ']],
    ['@ Okinawa Suntory Arena', ['@ Okinawa', 'Suntory Arena']],
    ['福岡大学附属大濠高等学校', ['福岡大学附属', '大濠高等学校']],
  ])('breaks %s between its words', (text, rows) => {
    const lines = fitText(text, box(0, 0, 37, 12), { face: 'hand' });
    expect(lines.map(line => line.text)).toEqual(rows);
  });

  it.each([
    [81, 77, 'B77'],
    [77, 81, 'A77'],
    [80, 80, ''],
  ])('greys only the loser of %i to %i', (home, away, grey) => {
    const lines = evenScoreboard(
      [team('A', home), team('B', away)],
      { w: 46, h: 34 },
      'left',
    );
    expect(textOf(lines.filter(line => line.faint))).toBe(grey);
  });
});

describe('the map', () => {
  const shapesFor = prefectures =>
    mapShapes(box(0, 0, 27, 30), {
      prefectures,
      colour: '#001030',
      ground: '#ffffff',
    });

  it('has every arena in Japan on its land, Okinawa in the inset', async () => {
    const coast = [...shapesFor([])[0].d.matchAll(/([\d.]+) ([\d.]+)/g)].map(
      ([, x, y]) => ({ x: Number(x), y: Number(y) }),
    );
    const { arenas } = await contentOf();
    for (const arena of arenas.filter(({ region }) => region)) {
      const spot = spotOnMiniMap(arena);
      expect(contains(MINI_MAP, spot)).toBe(true);
      const gaps = coast.map(({ x, y }) => Math.hypot(x - spot.x, y - spot.y));
      expect(Math.min(...gaps)).toBeLessThan(16);
    }
    const naha = spotOnMiniMap({ lat: 26.21, lon: 127.68 });
    const fukuoka = spotOnMiniMap({ lat: 33.59, lon: 130.4 });
    expect(naha.y).toBeLessThan(fukuoka.y);
  });

  it('can colour each of the prefectures', () => {
    const outlines = PREFECTURES.map(
      ({ name }) => shapesFor([name]).find(({ fill }) => fill === '#001030').d,
    );
    expect(new Set(outlines).size).toBe(47);
  });

  it('has no place for Paris', () => {
    expect(spotOnMiniMap({ lat: 48.84, lon: 2.38 })).toBeNull();
  });
});

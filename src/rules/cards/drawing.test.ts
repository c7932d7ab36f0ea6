import fc from 'fast-check';

import { SMALLEST } from '@/type/card';

import { contentOf } from '../../../test/content';
import { cardSize, contains, onCard, overlapArea, scaleToFit } from './box';
import { handwritten, SMALLEST_FONT, widthOf } from './lettering';
import { MINI_MAP, miniMapLand, spotOnMiniMap } from './miniMap';
import { scoreboard } from './scoreboard';

const SEEDED = { seed: 5, numRuns: 300 };
const content = contentOf();

const roomOf = size => onCard({ x: 0, y: 0, ...size }, cardSize(100));
const anyRoom = part =>
  fc
    .record({
      w: fc.double({ min: SMALLEST[part].w, max: 1, noNaN: true }),
      h: fc.double({ min: SMALLEST[part].h, max: 1, noNaN: true }),
    })
    .map(roomOf);
const anyName = fc
  .string({
    unit: fc.constantFrom(...'Wil @(-)・々体育館アリーナのü🏀'),
    maxLength: 100,
    size: 'max',
  })
  .map(name => `${name.replace(/\s+/g, ' ').trim()}M`);
const team = (name, score = null) => ({ name, score, colour: '#000000' });
const squeezed = (text: string) => text.replace(/\s/g, '');
const textOf = ({ lines }) => squeezed(lines.map(({ text }) => text).join(''));

function expectTidy({ w, h, lines }) {
  const boxes = lines.map(({ text, face, size, x, y }) => {
    const width = widthOf(text, face) * size;
    return { x: x - width / 2, y: y - size / 2, w: width, h: size };
  });
  boxes.forEach((box, at) => {
    expect(overlapArea(box, { x: 0, y: 0, w, h })).toBeCloseTo(box.w * box.h);
    for (const other of boxes.slice(at + 1)) {
      expect(overlapArea(box, other)).toBeCloseTo(0);
    }
  });
}

describe('writing', () => {
  it('fits any venue in any allowed box at a readable size', () => {
    fc.assert(
      fc.property(anyName, anyRoom('venue'), (name, room) => {
        const lettering = handwritten(`@ ${name}`, room);
        expectTidy(lettering);
        expect(scaleToFit(lettering, room)).toBeGreaterThan(0.999);
        expect(lettering.lines[0].size).toBeGreaterThanOrEqual(SMALLEST_FONT);
      }),
      SEEDED,
    );
  });

  it('fits any teams and score in any allowed box', () => {
    const anyScore = fc.integer({ min: 0, max: 200 });
    fc.assert(
      fc.property(
        anyName,
        anyName,
        fc.option(fc.tuple(anyScore, anyScore)),
        anyRoom('score'),
        (home, away, score, room) => {
          const board = scoreboard(
            team(home, score?.[0]),
            team(away, score?.[1]),
            room,
          );
          expectTidy(board);
          expect(textOf(board)).toContain(score ? score.join('') : 'vs');
        },
      ),
      SEEDED,
    );
  });

  it('shows every published name whole, in both languages, in the smallest box', async () => {
    const { arenas, teams } = await content;
    for (const name of arenas.flatMap(one => [one.name, one.nameEn])) {
      const lettering = handwritten(`@ ${name}`, roomOf(SMALLEST.venue));
      expect(textOf(lettering)).toBe(squeezed(`@${name}`));
    }
    for (const name of teams.flatMap(one => [one.shortName, one.shortNameEn])) {
      for (const score of [null, 125]) {
        for (const size of [
          SMALLEST.score,
          { w: 1, h: 0.12 },
          { w: 0.4, h: 1 },
        ]) {
          const both = team(name, score);
          const board = scoreboard(both, both, roomOf(size));
          expect(textOf(board)).toContain(squeezed(name + name));
        }
      }
    }
  });

  it.each([
    ['@ 沖縄サントリーアリーナ', ['@ 沖縄サントリー', 'アリーナ']],
    ['@ Okinawa Suntory Arena', ['@ Okinawa', 'Suntory Arena']],
  ])('breaks %s between its words', (text, rows) => {
    const { lines } = handwritten(text, { w: 40, h: 15 });
    expect(lines.map(line => line.text)).toEqual(rows);
  });

  it.each([
    [81, 77, ['77']],
    [77, 81, ['77']],
    [80, 80, []],
  ])('greys only the lower score of %i to %i', (home, away, grey) => {
    const { lines } = scoreboard(team('A', home), team('B', away), {
      w: 46,
      h: 34,
    });
    expect(lines.filter(line => line.faint).map(line => line.text)).toEqual(
      grey,
    );
  });
});

describe('the mini map', () => {
  it('has every arena in Japan on its land, Okinawa in the inset', async () => {
    const coast = [...miniMapLand().matchAll(/([\d.]+) ([\d.]+)/g)].map(
      ([, x, y]) => ({ x: Number(x), y: Number(y) }),
    );
    const { arenas } = await content;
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

  it('has no place for Paris', () => {
    expect(spotOnMiniMap({ lat: 48.84, lon: 2.38 })).toBeNull();
  });
});

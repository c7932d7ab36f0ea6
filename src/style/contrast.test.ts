import fc from 'fast-check';

import { contrast, readableOnWhite } from './contrast';
import { palette } from './palette';

test('contrast follows WCAG', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54, 2);
});

test('every text colour can be read on every light ground', () => {
  const texts = [
    'ink',
    'muted',
    'link',
    'danger',
    'saturday',
    'sunday',
    'ball',
  ];
  const faint = texts.flatMap(text =>
    ['white', 'paper', 'note', 'mint', 'mist']
      .filter(ground => contrast(palette[text], palette[ground]) < 4.5)
      .map(ground => `${text} on ${ground}`),
  );
  expect(faint).toEqual([]);
});

test('any team colour becomes readable, and a readable one is kept', () => {
  fc.assert(
    fc.property(fc.hexaString({ minLength: 6, maxLength: 6 }), digits => {
      const accent = readableOnWhite(`#${digits}`);
      expect(contrast(accent, palette.white)).toBeGreaterThanOrEqual(4.5);
      expect(readableOnWhite(accent)).toBe(accent);
    }),
    { seed: 1 },
  );
});

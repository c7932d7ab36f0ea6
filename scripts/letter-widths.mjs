// Measures the cards' fonts. After changing one, run:
// node scripts/letter-widths.mjs > src/rules/cards/letterWidths.json

import { openSync } from 'fontkit';

const FOLDER = `${import.meta.dirname}/../src/assets/fonts`;

const FILES = {
  bold: 'ZenMaruGothic-Bold',
  hand: 'Yomogi-Regular',
  figure: 'BarlowCondensed-Bold',
  score: 'BarlowCondensed-ExtraBoldItalic',
};

/** In thousandths of the font size. Letters are listed by width, except those that are a full 1000 wide. */
function measure(file) {
  const font = openSync(`${FOLDER}/${file}.ttf`);
  const scaled = units => Math.round((1000 * units) / font.unitsPerEm);
  const widths = {};
  for (const code of font.characterSet) {
    const letter = String.fromCodePoint(code);
    const width = scaled(font.glyphForCodePoint(code).advanceWidth);
    if (width !== 1000 && !/\p{C}/u.test(letter)) {
      widths[width] = (widths[width] ?? '') + letter;
    }
  }
  return {
    ascent: scaled(font.ascent),
    descent: -scaled(font.descent),
    widths,
  };
}

const fonts = Object.entries(FILES).map(([face, file]) => [
  face,
  measure(file),
]);

console.log(JSON.stringify(Object.fromEntries(fonts), null, 2));

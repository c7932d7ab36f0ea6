import barlowRanges from '@fontsource/barlow-condensed/unicode.json';
import yomogiRanges from '@fontsource/yomogi/unicode.json';
import zenRanges from '@fontsource/zen-maru-gothic/unicode.json';
import { fromByteArray } from 'base64-js';

import { groupBy, memoized } from '@/utils/collections';

/** One small WOFF2 file with the characters of `range`. Browser only. */
export type FontSlice = { family: string; range: string; url: string };

type Files = (name: string) => string;

/** Metro's way to bundle every matching file of a folder. */
declare const require: {
  context: (folder: string, deep: boolean, filter: RegExp) => Files;
};

const zenFiles = require.context(
  '../../../node_modules/@fontsource/zen-maru-gothic/files',
  false,
  /-(\d+|latin|latin-ext)-[57]00-normal\.woff2$/,
);
const yomogiFiles = require.context(
  '../../../node_modules/@fontsource/yomogi/files',
  false,
  /-(\d+|latin|latin-ext)-400-normal\.woff2$/,
);
const barlowFiles = require.context(
  '../../../node_modules/@fontsource/barlow-condensed/files',
  false,
  /-(latin|latin-ext)-(700-normal|800-italic)\.woff2$/,
);

function slicesOf(
  family: string,
  ranges: Record<string, string>,
  urlOf: (subset: string) => string,
): FontSlice[] {
  return Object.entries(ranges).flatMap(([key, range]) => {
    const subset = /^\[?(\d+|latin|latin-ext)\]?$/.exec(key)?.[1];
    return subset ? [{ family, range, url: urlOf(subset) }] : [];
  });
}

/** Under the same family names as on a phone. */
export const FONT_SLICES: FontSlice[] = [
  ...slicesOf('ZenMaruGothic-Medium', zenRanges, subset =>
    zenFiles(`./zen-maru-gothic-${subset}-500-normal.woff2`),
  ),
  ...slicesOf('ZenMaruGothic-Bold', zenRanges, subset =>
    zenFiles(`./zen-maru-gothic-${subset}-700-normal.woff2`),
  ),
  ...slicesOf('Yomogi-Regular', yomogiRanges, subset =>
    yomogiFiles(`./yomogi-${subset}-400-normal.woff2`),
  ),
  ...slicesOf('BarlowCondensed-Bold', barlowRanges, subset =>
    barlowFiles(`./barlow-condensed-${subset}-700-normal.woff2`),
  ),
  ...slicesOf('BarlowCondensed-ExtraBoldItalic', barlowRanges, subset =>
    barlowFiles(`./barlow-condensed-${subset}-800-italic.woff2`),
  ),
];

export function fontFaceRule({ family, range, url }: FontSlice): string {
  return `@font-face{font-family:"${family}";font-display:swap;src:url("${url}");unicode-range:${range}}`;
}

const spansOf = memoized(({ range }: FontSlice) =>
  range.split(',').map(span => {
    const [first = 0, last = first] = span
      .replace('U+', '')
      .split('-')
      .map(hex => parseInt(hex, 16));
    return { first, last };
  }),
);

const covers = (slice: FontSlice, codePoints: number[]): boolean =>
  spansOf(slice).some(({ first, last }) =>
    codePoints.some(point => point >= first && point <= last),
  );

async function dataUrlOf(url: string): Promise<string> {
  const bytes = await (await fetch(url)).arrayBuffer();
  return `data:font/woff2;base64,${fromByteArray(new Uint8Array(bytes))}`;
}

/** The code points that are written inside an element in one family. */
function writtenIn(element: HTMLElement, family: string): number[] {
  const points = new Set<number>();
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement, textContent } = texts.currentNode;
    if (
      parentElement &&
      getComputedStyle(parentElement).fontFamily.includes(family)
    ) {
      for (const char of textContent ?? '') {
        points.add(char.codePointAt(0) ?? 0);
      }
    }
  }
  return [...points];
}

/** Self-contained rules for just the slices that an element needs. One that cannot be fetched is left out. */
export async function embeddedFontRules(element: HTMLElement): Promise<string> {
  const needed = [...groupBy(FONT_SLICES, ({ family }) => family)].flatMap(
    ([family, slices]) => {
      const points = writtenIn(element, family);
      return points.length > 0
        ? slices.filter(slice => covers(slice, points))
        : [];
    },
  );
  const rules = needed.map(slice =>
    dataUrlOf(slice.url).then(
      url => fontFaceRule({ ...slice, url }),
      () => '',
    ),
  );
  return (await Promise.all(rules)).join('');
}

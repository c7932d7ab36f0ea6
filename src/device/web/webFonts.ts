import barlowRanges from '@fontsource/barlow-condensed/unicode.json';
import yomogiRanges from '@fontsource/yomogi/unicode.json';
import zenRanges from '@fontsource/zen-maru-gothic/unicode.json';
import { fromByteArray } from 'base64-js';

import { font } from '@/style/tokens';
import { groupBy, memoized } from '@/utils/collections';

/** One small WOFF2 file with the characters of `range`. Browser only. */
export type FontSlice = { family: string; range: string; url: string };

/** The files are put in place by scripts/copy-web-fonts.mjs. */
function slicesOf(
  family: string,
  ranges: Record<string, string>,
  name: string,
  style: string,
): FontSlice[] {
  return Object.entries(ranges).flatMap(([key, range]) => {
    const subset = /^\[?(\d+|latin|latin-ext)\]?$/.exec(key)?.[1];
    const url = `/fonts/${name}-${subset}-${style}.woff2`;
    return subset ? [{ family, range, url }] : [];
  });
}

/** Under the same family names as on a phone. */
export const FONT_SLICES: FontSlice[] = [
  ...slicesOf(font.regular, zenRanges, 'zen-maru-gothic', '500-normal'),
  ...slicesOf(font.bold, zenRanges, 'zen-maru-gothic', '700-normal'),
  ...slicesOf(font.hand, yomogiRanges, 'yomogi', '400-normal'),
  ...slicesOf(font.figure, barlowRanges, 'barlow-condensed', '700-normal'),
  ...slicesOf(font.score, barlowRanges, 'barlow-condensed', '800-italic'),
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

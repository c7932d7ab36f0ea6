import { test, type Page } from '@playwright/test';

export const countTaps = (page: Page) =>
  page.addInitScript(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true);`,
  );

/** The taps since the page was loaded. */
export const taps = (page: Page): Promise<number> =>
  page.evaluate('window.taps');

/** Puts a count in the test's report, where bench/taps.ts reads it. */
export function reported(count: number) {
  test.info().annotations.push({ type: 'taps', description: `${count}` });
  return count;
}

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setFontScale } from './support/largeText';
import { expect, test } from './support/test';
import { textFaults } from './support/textFaults';
import { stepsOn, TOURS } from './support/tour';

const SMALL = { width: 320, height: 568 };
const LARGE = { width: 430, height: 932 };

/** Lists the faults of every screen at once. A screen that is still settling gets a moment. */
async function expectNoFaults(
  tour,
  page: Page,
  language: 'ja' | 'en',
  faultsOn: () => Promise<string[]>,
) {
  test.slow();
  await tour(
    stepsOn(page, language, stop =>
      expect
        .configure({ soft: true })
        .poll(faultsOn, { message: stop, timeout: 20_000 })
        .toEqual([]),
    ),
  );
}

async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [name, tour] of Object.entries(TOURS)) {
  test.describe(`${name}, on a large phone`, () => {
    test.use({ locale: 'ja-JP', viewport: LARGE });

    test('no screen has a serious accessibility fault, clips text or calls another host', async ({
      page,
      context,
      server,
    }) => {
      const origins = new Set<string>();
      context.on('request', sent => origins.add(new URL(sent.url()).origin));
      await expectNoFaults(tour, page, 'ja', async () => [
        ...(await accessibilityFaults(page)),
        ...(await textFaults(page)),
      ]);
      expect([...origins]).toEqual([server.url]);
    });
  });

  for (const language of ['ja', 'en'] as const) {
    test.describe(`${name}, on a small phone, in ${language}`, () => {
      test.use({ locale: language, viewport: SMALL });

      test('no screen clips text at twice the font size', async ({ page }) => {
        await setFontScale(page, 2);
        await expectNoFaults(tour, page, language, () => textFaults(page));
      });
    });
  }
}

test('text follows the font size up to 1.6 times', async ({ page }) => {
  await setFontScale(page, 2);
  await page.goto('/settings/credits');
  await expect(page.getByText('Wikipedia')).toHaveCSS('font-size', '25.6px');
});

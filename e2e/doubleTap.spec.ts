import type { Locator } from '@playwright/test';

import { button } from './support/fan';
import { expect, test } from './support/test';

/** Two touches at one place, whatever lies there by the second. `across` is a share of the width. */
async function doubleTap(control: Locator, gapMs: number, across = 0.5) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const page = control.page();
  const tap = () => page.touchscreen.tap(x + width * across, y + height / 2);
  await Promise.all([tap(), page.waitForTimeout(gapMs).then(tap)]);
}

test('a double tap repeats on a control that stays, and never reaches one that replaces it', async ({
  page,
}) => {
  await page.goto('/schedule?season=2024-25&team=akita-northern-happinets');
  await button(page, 'Select').click();
  const tick = (id: string) =>
    page.getByTestId(`game-row-${id}`).getByRole('checkbox');
  await tick('t-saturday').click();
  await doubleTap(tick('t-sunday'), 120);
  await expect(tick('t-sunday')).not.toBeChecked();

  await doubleTap(page.getByTestId('record-selected'), 250, 0.7);
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByTestId(/^record-row-/)).toHaveCount(1);
});

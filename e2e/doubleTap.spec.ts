import type { Locator } from '@playwright/test';

import { button } from './support/fan';
import { expect, test } from './support/test';

/** Two touches at one place, whatever lies there by the second. `across` is a share of the width. */
async function doubleTap(control: Locator, gapMs: number, across = 0.5) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  // Each touch carries its own time, so that a busy machine cannot stretch the gap.
  async function tap(after: number) {
    await page.waitForTimeout(after);
    const timestamp = (start + after) / 1000;
    const touchPoints = [{ x: x + width * across, y: y + height / 2 }];
    await Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints,
        timestamp,
      }),
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      }),
    ]);
  }
  await Promise.all([tap(0), tap(gapMs)]);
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

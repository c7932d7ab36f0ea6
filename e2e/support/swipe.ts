import type { Locator, Page } from '@playwright/test';

const STEPS = 12;

/** Draws a finger across most of the element, a step each frame. */
export async function swipeLeft(page: Page, across: Locator) {
  const { x, y, width, height } = await across.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width * (0.85 - (0.7 * step) / STEPS), y: y + height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

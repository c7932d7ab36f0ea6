import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { button } from './fan';

type Point = { x: number; y: number };

export const part = (page: Page, name: string) =>
  page.getByTestId(`card-part-${name}`);

export async function openCardEditor(page: Page, recordId: string) {
  await page.goto(`/records/${recordId}/card`);
  await expect(page.getByTestId('card-canvas')).toBeVisible();
}

/** The spot at these shares of an element's width and height. */
export async function spotIn(target: Locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width * across, y: y + height * down };
}

export const shifted = ({ x, y }: Point, dx: number, dy: number) => ({
  x: x + dx,
  y: y + dy,
});

/** Real touch input, which Playwright itself has only for taps. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let down: Point[] = [];
  const send = (type, spots: Point[]) => {
    down = spots;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spots.map((spot, id) => ({ ...spot, id })),
    });
  };
  const press = (...spots: Point[]) => send('touchStart', spots);
  const lift = () => send('touchEnd', []);
  async function slide(to: Point[], steps = 6) {
    const from = down;
    for (let step = 1; step <= steps; step++) {
      await send(
        'touchMove',
        from.map((spot, at) =>
          shifted(
            spot,
            ((to[at].x - spot.x) * step) / steps,
            ((to[at].y - spot.y) * step) / steps,
          ),
        ),
      );
    }
  }
  async function swipe(from: Point[], to: Point[]) {
    await press(...from);
    await slide(to);
    await lift();
  }
  const around = (middle: Point, span: number) => [
    shifted(middle, -span / 2, 0),
    shifted(middle, span / 2, 0),
  ];
  return {
    press,
    slide,
    lift,
    tap: (...spots: Point[]) => Promise.all([press(...spots), lift()]),
    drag: (from: Point, dx: number, dy: number) =>
      swipe([from], [shifted(from, dx, dy)]),
    pinch: (middle: Point, fromSpan: number, toSpan: number) =>
      swipe(around(middle, fromSpan), around(middle, toSpan)),
  };
}

/** Taps Save to photos, and gives the image. */
export async function exportedCard(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await button(page, /^(Save to photos|写真に保存)$/).click();
  return readFile(await (await download).path());
}

/** Opens the themes or the sizes if they are closed, and taps one. */
export async function chooseLook(
  page: Page,
  kind: 'theme' | 'size',
  name: string,
) {
  const choice = page.getByTestId(`card-${kind}-${name}`);
  if (!(await choice.isVisible())) {
    await page.getByTestId(`card-${kind}s`).click();
  }
  // By key: a choice that has scrolled under the last tap would take a click for a double tap.
  await choice.press('Enter');
  await expect(choice).toBeChecked();
}

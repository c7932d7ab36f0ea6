import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { aRecord } from '../test/builders';
import { contentOf } from '../test/content';
import { jpegPhoto } from '../test/photos';
import { button, goOffline, logGame, openTab } from './support/fan';
import { setFontScale } from './support/largeText';
import { seedLogbook } from './support/seed';
import { expect, test } from './support/test';

const AKITA = 'akita-city-gymnasium';

const arenasInJapan = async () =>
  (await contentOf()).arenas.filter(arena => arena.region);

const back = (page: Page) => button(page, 'Back').last().click();

/** Its middle, once the map has stopped moving. */
async function centreOf(element: Locator) {
  let box = null;
  await expect
    .poll(
      async () => {
        const before = JSON.stringify(box);
        box = await element.boundingBox();
        return JSON.stringify(box) === before;
      },
      { intervals: [150] },
    )
    .toBe(true);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function pinch(page: Page, { x, y }) {
  const touch = await page.context().newCDPSession(page);
  for (let apart = 30; apart <= 90; apart += 5) {
    await touch.send('Input.dispatchTouchEvent', {
      type: apart === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-apart, apart].map((dx, id) => ({
        id,
        x: x + dx,
        y,
      })),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function expectAccessible(page: Page, testId: string) {
  await page.getByTestId(testId).waitFor();
  const { violations } = await new AxeBuilder({ page })
    .include(`[data-testid=${testId}]`)
    .analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test('checks 4 and 5: a record stars its arena and counts, until it is deleted', async ({
  page,
}) => {
  const arenas = await arenasInJapan();
  const inTohoku = arenas.filter(({ region }) => region === 'tohoku').length;
  const marker = page.getByTestId(`marker-${AKITA}`);
  const tohoku = page.getByTestId('region-tohoku');
  const firstGame = page.getByTestId('badge-first-game').getByLabel(/locked/i);

  await logGame(
    page,
    't-sunday',
    jpegPhoto({ takenAt: '2024-11-03T14:30:00' }),
  );
  await expect(page.getByTestId('badge-earned')).toContainText('First game');
  await expect(page.getByTestId('toast')).toContainText('Saved');
  await expect(page.getByTestId('toast')).toHaveCSS('pointer-events', 'none');
  await page.goto('/map');
  await expect(marker.locator('img')).toBeVisible();
  await expect(marker.locator('svg')).toBeVisible();
  await expect(page.getByTestId(/^dot-/)).toHaveCount(arenas.length - 1);
  await expect(page.getByTestId('badge-earned')).toHaveCount(0);
  await expectAccessible(page, 'map');
  await button(page, `visited 1 / total ${arenas.length}`).click();
  await expect(tohoku).toContainText(`1 / ${inTohoku}`);
  await expect(firstGame).toHaveAccessibleName('Unlocked');
  await expectAccessible(page, 'progress');

  await back(page);
  await marker.tap();
  await page
    .getByTestId('arena-detail')
    .getByTestId(/^record-row-/)
    .click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByTestId('record-detail')).toHaveCount(0);
  await back(page);
  await expect(marker).toHaveCount(0);
  await expect(page.getByTestId(`dot-${AKITA}`)).toBeVisible();
  await button(page, `visited 0 / total ${arenas.length}`).click();
  await expect(tohoku).toContainText(`0 / ${inTohoku}`);
  await expect(firstGame).toHaveAccessibleName('Locked');
});

test('tapping leads to each of two neighbouring arenas in Tokyo', async ({
  page,
}) => {
  await page.goto('/map');
  for (const id of ['yoyogi-second-gymnasium', 'yoyogi-first-gymnasium']) {
    for (let taps = 0; taps < 7; taps++) {
      const { x, y } = await centreOf(page.getByTestId(`dot-${id}`));
      if (page.url().endsWith('/map')) {
        await page.touchscreen.tap(x, y);
      }
    }
    await expect(page).toHaveURL(`/arenas/${id}`);
    await back(page);
    await expect(page).toHaveURL('/map');
  }
});

test('the map follows the wheel, a drag, a pinch and its buttons, and markers keep their size', async ({
  page,
}) => {
  await logGame(page, 't-sunday');
  await page.goto('/map');
  const marker = page.getByTestId(`marker-${AKITA}`);
  async function spread() {
    const from = await centreOf(marker);
    const to = await centreOf(page.getByTestId('dot-okinawa-arena'));
    return Math.hypot(to.x - from.x, to.y - from.y);
  }
  const opening = await spread();
  const zoom = async () => (await spread()) / opening;

  const start = await centreOf(marker);
  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, -400);
  await expect.poll(zoom).toBeCloseTo(4, 1);
  expect((await marker.boundingBox()).width).toBeCloseTo(44);

  // A drag that begins on a marker moves the map, and opens nothing.
  await page.mouse.down();
  await page.mouse.move(start.x - 100, start.y + 100, { steps: 20 });
  await page.mouse.up();
  expect((await centreOf(marker)).x).toBeLessThan(start.x - 70);
  await expect(page).toHaveURL('/map');

  await pinch(page, { x: 190, y: 360 });
  expect(await zoom()).toBeGreaterThan(6);

  await button(page, 'Show all of Japan').click();
  await expect(button(page, 'Zoom out')).toBeDisabled();
  await button(page, 'Zoom in').click();
  await button(page, 'Zoom out').click();
  await expect.poll(zoom).toBeCloseTo(1, 1);
});

test('a cluster zooms in and then lists its arenas', async ({ page }) => {
  const ids = ['yoyogi-first-gymnasium', 'yoyogi-second-gymnasium'];
  await seedLogbook(page, {
    records: ids.map(id => aRecord({ id, arenaId: id, scheduleGameId: null })),
  });
  await page.goto('/map');
  const cluster = page.getByTestId('visited-cluster');
  await expect(cluster).toHaveText('2');
  for (let taps = 0; taps < 3; taps++) {
    await cluster.tap();
    // Sooner, the next tap would be half of a double tap.
    await page.waitForTimeout(450);
  }
  await page.getByTestId(`arena-row-${ids[1]}`).tap();
  await expect(page).toHaveURL(`/arenas/${ids[1]}`);
});

test('every arena is on land, a pinch stays on Tokyo, and + ends at a named arena', async ({
  page,
}) => {
  await page.goto('/map');
  const tokyo = page.getByTestId('dot-yoyogi-first-gymnasium');
  const before = await centreOf(tokyo);
  const atSea = await tokyo.evaluate((first: SVGElement) => {
    const map = first.ownerSVGElement;
    const land = [...map.querySelectorAll('path')];
    const toLand = land[0].getScreenCTM().inverse();
    return [...map.querySelectorAll('circle')].filter(dot => {
      const centre = new DOMPoint(dot.cx.baseVal.value, dot.cy.baseVal.value)
        .matrixTransform(dot.getScreenCTM())
        .matrixTransform(toLand);
      return !land.some(path => path.isPointInFill(centre));
    }).length;
  });
  expect.soft(atSea).toBe(0);

  await pinch(page, before);
  const after = await centreOf(tokyo);
  expect
    .soft(Math.hypot(after.x - before.x, after.y - before.y))
    .toBeLessThan(15);

  await button(page, 'Show all of Japan').click();
  await expect(button(page, 'Zoom out')).toBeDisabled();
  for (let taps = 0; taps < 6; taps++) {
    await button(page, 'Zoom in').click();
  }
  await expect(button(page, 'Zoom in')).toBeDisabled();
  await expect(
    page.getByTestId('outline-map').getByText(/\w/).first(),
  ).toBeInViewport();
});

test('offline on a small phone with large text, the button to try again is whole', async ({
  newProfile,
}) => {
  for (const locale of ['ja-JP', 'en-US']) {
    const page = await newProfile({
      locale,
      viewport: { width: 320, height: 568 },
    });
    await setFontScale(page, 2);
    await goOffline(page);
    await page.goto('/map');
    await expect(button(page, /^(もう一度試す|Try again)$/)).toBeInViewport({
      ratio: 1,
    });
  }
});

test('arena pages, the disclaimer, privacy and credits give their facts', async ({
  page,
}) => {
  const unknown = (await arenasInJapan()).find(
    arena =>
      arena.website &&
      !arena.capacity &&
      !arena.parking &&
      !arena.barrierFree.length,
  );

  await page.goto('/arenas');
  await expectAccessible(page, 'arenas');
  const search = page.getByTestId('arenas').getByTestId('search');
  const detail = page.getByTestId('arena-detail');
  await search.fill('ｷﾀｴｰﾙ');
  await page.getByTestId('arena-row-hokkaido-sports-center').click();
  await expect(detail).toContainText('8,000 seats');
  await expect(detail).toContainText('Toyohira-Koen Station');
  await expect(detail).toContainText('Accessible toilet, Elevator');
  await expect(detail).toContainText('not an official league or club app');
  await expect(
    detail.getByRole('link', { name: 'Official site' }),
  ).toBeVisible();
  await expectAccessible(page, 'arena-detail');
  await back(page);
  await search.fill('zzzz');
  await expect(page.getByText(/^No arenas found/)).toBeVisible();
  await search.fill(unknown.name);
  await page.getByTestId(`arena-row-${unknown.id}`).click();
  for (const fact of ['capacity', 'parking', 'barrierFree']) {
    await expect(page.getByTestId(`arena-${fact}`)).toContainText(
      'No information on capacity, parking, barrier-free facilities.',
    );
  }
  await expect(
    detail.getByRole('link', { name: /^No information/ }),
  ).toBeVisible();
  await back(page);
  await search.fill('Uber');
  await expect(page.getByTestId('arena-row-uber-arena-berlin')).toContainText(
    'Berlin, Germany',
  );

  await openTab(page, 'Settings');
  await expect(page.getByTestId('settings')).toContainText(
    'not an official league or club app',
  );
  await button(page, /^Privacy/).click();
  await expect(page.getByTestId('privacy')).toContainText('map is built into');
  await expectAccessible(page, 'privacy');
  await back(page);
  await button(page, /^Credits/).click();
  for (const source of ['国土地理院', 'OpenStreetMap', 'MapSVG', 'Yomogi']) {
    await expect(page.getByTestId('credits')).toContainText(source);
  }
});

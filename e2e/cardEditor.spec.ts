import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { jpegPhoto } from '../test/photos';
import {
  chooseLook,
  exportedCard,
  fingersOn,
  openCardEditor,
  part,
  shifted,
  spotIn,
} from './support/cardEditor';
import { addPhotos, button, hapticsPlayed, logGame, save } from './support/fan';
import { buy, subscribe } from './support/subscription';
import { expect, test } from './support/test';

// A common Android ratio, at which 1080 pixels are no whole number of points.
test.use({ deviceScaleFactor: 2.625 });

const toggle = (page: Page, name: string) =>
  page.getByRole('switch', { name }).click();

/** The shown parts, bottom first, in whole thousandths of the canvas. */
const layoutOn = (page: Page) =>
  page.getByTestId('card-canvas').evaluate(canvas => {
    const card = canvas.getBoundingClientRect();
    const share = (length, whole) => Math.round((1000 * length) / whole + 0.1);
    const parts = canvas.querySelectorAll<HTMLElement>(
      '[data-testid^=card-part-]',
    );
    return [...parts].map(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return {
        part: element.dataset.testid.replace('card-part-', ''),
        x: share(x - card.x, card.width),
        y: share(y - card.y, card.height),
        w: share(width, card.width),
        h: share(height, card.height),
      };
    });
  });

const expectLayout = (page: Page, layout) =>
  expect
    .poll(async () =>
      (await layoutOn(page)).map((box, at) =>
        ['x', 'y', 'w', 'h'].every(
          key => Math.abs(box[key] - layout[at]?.[key]) <= 1,
        )
          ? { ...layout[at], part: box.part }
          : box,
      ),
    )
    .toEqual(layout);

const expectBox = (page: Page, name: string, box: Record<string, number>) =>
  expect
    .poll(() => part(page, name).boundingBox())
    .toMatchObject(
      Object.fromEntries(
        Object.entries(box).map(([key, to]) => [key, expect.closeTo(to, 0)]),
      ),
    );

const COMPARED = { width: 216, height: 270 };
const SAME = 10;

/** How many pixels of one picture have no like in the other. A pixel's shift is only rounding. */
async function difference(...pictures: [Buffer, Buffer]) {
  const [first, second] = await Promise.all(
    pictures.map(picture =>
      sharp(picture)
        .resize({ ...COMPARED, fit: 'fill' })
        .greyscale()
        .raw()
        .toBuffer(),
    ),
  );
  const around = [-1, 0, 1].flatMap(row =>
    [-1, 0, 1].map(column => row * COMPARED.width + column),
  );
  const unmatched = (one: Buffer, other: Buffer) =>
    one.filter((grey, at) => {
      const near = around.map(step => other[at + step] ?? other[at]);
      return grey < Math.min(...near) - 60 || grey > Math.max(...near) + 60;
    }).length;
  return unmatched(first, second) + unmatched(second, first);
}

async function expectExportToMatchCanvas(page: Page, height = 1350) {
  const canvas = await page.getByTestId('card-canvas').screenshot({
    style:
      '[data-testid=card-outline], [data-testid=card-handle], [data-testid=toast] { display: none }',
  });
  const image = await exportedCard(page);
  expect(await sharp(image).metadata()).toMatchObject({
    width: 1080,
    height,
  });
  expect(await difference(image, canvas)).toBeLessThan(SAME);
  return image;
}

test('a free fan switches parts, and only a lock opens the paywall', async ({
  page,
}) => {
  await page.goto('/records/new?game=t-sunday');
  await page.getByRole('radio').first().click();
  await openCardEditor(page, await save(page));
  const corner = await sharp(await expectExportToMatchCanvas(page))
    .extract({ left: 1079, top: 1349, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(Math.min(...corner)).toBeGreaterThan(230);
  const standard = await layoutOn(page);

  const fingers = await fingersOn(page);
  await fingers.tap(await spotIn(part(page, 'map')));
  await fingers.drag(await spotIn(part(page, 'score')), 0, -150);
  await expect(page.getByTestId('card-stamp')).toBeVisible();
  await toggle(page, 'Score');
  await expect(page.getByTestId('card-stamp')).toHaveCount(0);
  await toggle(page, 'Score');
  await expectLayout(page, standard);
  await expect(page.getByTestId('paywall')).toHaveCount(0);

  for (const name of ['Milestone', 'Photo', 'Score', 'Venue', 'Date', 'Map']) {
    await toggle(page, name);
  }
  await expect(page.getByText('At least one part stays')).toBeVisible();
  // The image is made after the last write, so a reload cannot overtake it.
  await exportedCard(page);
  await page.reload();
  await expect(page.getByTestId(/^card-part-/)).toHaveCount(1);
  await expect(part(page, 'map')).toBeVisible();

  await chooseLook(page, 'size', 'story');
  await expect(page.getByTestId('card-safe-area')).toBeVisible();
  await page.getByTestId('card-themes').click();
  await page.getByTestId('card-theme-sticker').click();
  await expect(page).toHaveURL(/theme=sticker/);
  await buy(page);
  await expect(page.getByTestId('card-theme-sticker')).toBeChecked();
  const sticker = sharp(await exportedCard(page));
  expect(await sticker.metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
  expect((await sticker.stats()).channels[3]).toMatchObject({
    min: 0,
    max: 255,
  });
});

test('a subscriber drags, pinches, resizes, restacks and undoes by touch', async ({
  page,
}) => {
  await subscribe(page);
  const id = await logGame(page, 't-sunday', jpegPhoto());
  await openCardEditor(page, id);
  const fingers = await fingersOn(page);
  const standard = await layoutOn(page);

  // The part is under the finger before it lifts, and snaps to the centre.
  const score = await part(page, 'score').boundingBox();
  const grip = await spotIn(part(page, 'score'));
  const centre = await spotIn(page.getByTestId('card-canvas'));
  await fingers.press(grip);
  await fingers.slide([shifted(grip, 30, -260)]);
  await expectBox(page, 'score', { x: score.x + 30, y: score.y - 260 });
  await expect(page.getByTestId('card-guide-x')).toHaveCSS('opacity', '0');
  const haptics = await hapticsPlayed(page);
  await fingers.slide([{ x: centre.x + 3, y: grip.y - 260 }], 1);
  await expectBox(page, 'score', { x: centre.x - score.width / 2 });
  await expect(page.getByTestId('card-guide-x')).toHaveCSS('opacity', '1');
  await expect.poll(() => hapticsPlayed(page)).toBe(haptics + 1);
  await fingers.lift();
  const dragged = await layoutOn(page);

  const handle = page.getByTestId('card-handle');
  await expect(handle).toHaveCSS('width', '44px');
  await expect(handle).toHaveCSS('height', '44px');
  await fingers.drag(await spotIn(handle), -70, 50);
  await expectBox(page, 'score', {
    width: score.width - 70,
    height: score.height + 50,
  });
  const resized = await layoutOn(page);

  const map = await part(page, 'map').boundingBox();
  await fingers.pinch(await spotIn(part(page, 'map')), 60, 78);
  await expectBox(page, 'map', {
    width: map.width * 1.3,
    height: map.height * 1.3,
  });

  await fingers.tap(shifted(centre, -40, 0), shifted(centre, 40, 0));
  await expectLayout(page, resized);
  await button(page, 'Undo').click();
  await expectLayout(page, dragged);
  await fingers.tap(...[-60, 0, 60].map(dx => shifted(centre, dx, 0)));
  await expectLayout(page, resized);

  // Sent behind the photo, the score is reached with a second tap.
  const selected = page.locator('[data-testid^=card-part-][aria-pressed=true]');
  await fingers.tap(await spotIn(part(page, 'score')));
  await page.getByTestId('card-arrange').click();
  await button(page, 'Backward').click();
  await expectLayout(page, [resized[1], resized[0], ...resized.slice(2)]);
  const onScore = await spotIn(part(page, 'score'));
  await fingers.tap(onScore);
  await expect(selected).toHaveAccessibleName('Photo');
  await fingers.tap(onScore);
  await expect(selected).toHaveAccessibleName(/^Score/);
  await button(page, 'Forward').click();
  await button(page, 'Done').click();
  await expectLayout(page, resized);
  await fingers.tap(await spotIn(page.getByTestId('card-desk'), 0.5, 0.01));
  await expect(selected).toHaveCount(0);

  const image = await expectExportToMatchCanvas(page);
  // The comparison notices even the smallest part.
  await toggle(page, 'Date');
  expect(await difference(image, await exportedCard(page))).toBeGreaterThan(
    SAME,
  );
  await toggle(page, 'Date');
  await exportedCard(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await openCardEditor(page, id);
  await expectLayout(page, resized);
  await button(page, 'Reset card').click();
  await expectLayout(page, standard);

  // A mouse works too, and moves the photo rather than pulling its image out.
  const photo = await part(page, 'photo').boundingBox();
  const onPhoto = await spotIn(part(page, 'photo'));
  await page.mouse.move(onPhoto.x, onPhoto.y);
  await page.mouse.down();
  await page.mouse.move(onPhoto.x, onPhoto.y + 32, { steps: 8 });
  await page.mouse.up();
  await expectBox(page, 'photo', { y: photo.y + 32 });
});

test('on a small phone, a subscriber frames a photo, makes a collage, nudges, and keeps the design for new cards', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await subscribe(page);
  const earlier = await logGame(page, 't-saturday');
  await page.goto('/records/new?game=t-sunday');
  await addPhotos(
    page,
    jpegPhoto({ colour: [0, 0, 200] }),
    jpegPhoto({ width: 300, height: 600, colour: [0, 90, 0] }),
  );
  await expect(page.getByTestId('record-editor').locator('img')).toHaveCount(2);
  await openCardEditor(page, await save(page));
  const standard = await layoutOn(page);
  const fingers = await fingersOn(page);

  await page.getByTestId('card-photo').click();
  await page.getByRole('radio', { name: 'Photo 2' }).click();
  await fingers.pinch(await spotIn(part(page, 'photo')), 60, 90);
  await fingers.drag(await spotIn(part(page, 'photo'), 0.5, 0.1), 0, 150);
  await button(page, 'Done').click();
  await expectLayout(page, standard);
  // Only the green upper half of the second photo is left in the frame.
  const { channels } = await sharp(
    await sharp(await expectExportToMatchCanvas(page))
      .extract({ left: 100, top: 200, width: 500, height: 660 })
      .toBuffer(),
  ).stats();
  expect(channels.map(({ mean }) => Math.round(mean / 30))).toEqual([0, 3, 0]);

  await chooseLook(page, 'theme', 'club');
  await chooseLook(page, 'size', 'square');
  await page.getByTestId('card-photo').click();
  await toggle(page, 'Collage');
  await expect(part(page, 'photo').locator('img')).toHaveCount(2);
  await page.getByTestId('card-arrange').click();
  await button(page, 'Turn left').click();
  await button(page, /^Score is selected/).click();
  await button(page, 'Move right').click();
  await button(page, 'Done').click();
  await expect
    .poll(() => layoutOn(page))
    .toContainEqual(expect.objectContaining({ part: 'venue', x: 65 }));
  const chosen = await layoutOn(page);
  await expectExportToMatchCanvas(page, 1080);
  await page.getByTestId('card-themes').click();
  await page.getByRole('checkbox').click();
  await expect(page.getByRole('checkbox')).toBeChecked();

  await openCardEditor(page, await logGame(page, 't-saga'));
  await expectLayout(page, chosen);
  await openCardEditor(page, earlier);
  await expectLayout(page, standard);
});

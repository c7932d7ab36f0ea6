import AxeBuilder from '@axe-core/playwright';

import { aPhoto, aRecord } from '../test/builders';
import { seedLogbook } from './support/seed';
import { expect, test } from './support/test';

const ROUTES = [
  '/records',
  '/records/new',
  '/records/record',
  '/records/record/edit',
  '/records/record/card',
  '/review',
  '/discovery',
  '/stats',
  '/map',
  '/map/progress',
  '/schedule?view=finished',
  '/arenas',
  '/arenas/akita-city-gymnasium',
  '/settings',
  '/settings/privacy',
  '/settings/credits',
];

test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 } });

test('no screen has a serious accessibility fault or calls another host', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const origins = new Set<string>();
  context.on('request', sent => origins.add(new URL(sent.url()).origin));
  await seedLogbook(page, { records: [aRecord({ photos: [aPhoto()] })] });

  const faults: string[] = [];
  for (const route of ROUTES) {
    await page.goto(route);
    await page.getByRole('heading').first().waitFor();
    await expect(
      page.getByRole('progressbar', { name: '読み込み中' }),
    ).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    faults.push(
      ...violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${route}: ${id}: ${nodes[0].html}`),
    );
  }
  expect(faults).toEqual([]);
  expect([...origins]).toEqual([server.url]);
});

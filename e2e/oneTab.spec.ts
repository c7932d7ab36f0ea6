import { launchOptions } from './support/browser';
import { button } from './support/fan';
import { expect, test } from './support/test';

// As in a fan's browser, which keeps the pages that it leaves.
test.use({
  launchOptions: {
    ...launchOptions,
    ignoreDefaultArgs: ['--disable-back-forward-cache'],
  },
});

test('the logbook asks to be kept, opens at a typed address, and in a second tab once the first is closed', async ({
  page,
  context,
}) => {
  await page.addInitScript(
    'navigator.storage.persist = async () => (window.askedToPersist = true)',
  );
  await page.goto('/records');
  await expect(page.getByTestId('records')).toBeVisible();
  expect(await page.evaluate('window.askedToPersist')).toBe(true);
  await page.evaluate("location.href = '/settings'");
  await expect(page.getByText('Favourite team')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/records');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(second.getByTestId('records')).toBeVisible();
});

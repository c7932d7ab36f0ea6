import { expect, type Page } from '@playwright/test';

/** Buys the yearly plan on the paywall that is open. */
export async function buy(page: Page) {
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('paywall')).toHaveCount(0);
}

/** Makes this profile a subscriber, ending on the Records tab. */
export async function subscribe(page: Page) {
  await page.goto('/subscribe');
  await buy(page);
}

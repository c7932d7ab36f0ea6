import { expect, type Page } from '@playwright/test';

/** Closes the app and deletes its database file. The photos stay. */
export async function loseDatabase(page: Page) {
  await page.goto('/favicon.png');
  // The closed page's worker lets go of the file a moment later.
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      await root.removeEntry('expo-sqlite', { recursive: true });
    }),
  ).toPass();
}

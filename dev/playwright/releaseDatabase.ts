import { expect, type Page } from '@playwright/test';

/**
 * Unloads the app and waits until its SQLite worker has released the database files. Chromium ends
 * a worker asynchronously, and the next page cannot open the files until then.
 */
export async function releaseDatabase(page: Page): Promise<void> {
  if (page.workers().length === 0) {
    return;
  }
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(async () => {
      const rootDirectory = await navigator.storage.getDirectory();
      const directory = await rootDirectory.getDirectoryHandle('expo-sqlite', { create: true });
      for await (const fileName of directory.keys()) {
        const file = await directory.getFileHandle(fileName);
        const stream = await file.createWritable();
        await stream.abort();
      }
    }),
  ).toPass();
}

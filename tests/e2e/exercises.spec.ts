import { expect } from '@playwright/test';

import { test } from '@/dev/playwright/previewTest';

/** Runs the repetition of Defusion for four seconds and returns how far the word rose. */
async function measureWordRise(app, page) {
  await app.open('/defusion', 'fresh');
  await app.typeText('The thought', 'I am a burden');
  await app.answer('Continue');
  await app.answer('Continue');
  await app.press('burden', 'radio');
  await app.answer('That’s the one');
  await app.answer(/^Repeat it/);
  await page.waitForTimeout(1000);
  const startBox = await page.getByText('burden').boundingBox();
  await page.waitForTimeout(3000);
  const endBox = await page.getByText('burden').boundingBox();
  return startBox.y - endBox.y;
}

test('the repeated word rises', async ({ app, page }) => {
  expect(await measureWordRise(app, page)).toBeGreaterThan(10);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the repeated word stays in place', async ({ app, page }) => {
    expect(await measureWordRise(app, page)).toBe(0);
  });

  test('an inhale still lasts four seconds', async ({ app, page }) => {
    await app.open('/breathing', 'fresh');
    const startMs = performance.now();

    await app.press('Start');
    await page.getByRole('heading', { name: 'Breathe out' }).waitFor();

    expect(performance.now() - startMs).toBeGreaterThanOrEqual(4000);
  });
});

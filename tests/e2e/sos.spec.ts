import { expect } from '@playwright/test';

import { test } from '@/dev/playwright/previewTest';

test('an SOS episode is in the journal after a reload', async ({ app, page }) => {
  await app.open('/', 'onboarded');
  await app.press(/^SOS\. Help/);
  await app.answer('Criticism');
  await app.answer('8 out of 10', 'radio');
  for (let skipCount = 0; skipCount < 4; skipCount += 1) {
    await app.press('Skip');
  }
  await app.answer('3 out of 10', 'radio');
  await page.getByText('Saved · from 8 to 3').waitFor();

  await app.relaunch('/journal');

  await expect(app.getControl(/Criticism/)).toContainText(/8.*3/);
});

test.describe('at 320×568 with a font scale of 2', () => {
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

  test('the footer controls are fully visible without overlap on every SOS stage', async ({
    app,
  }) => {
    await app.open('/sos', 'sample');
    const crisisButton = app.getControl('Crisis line');
    const skipButton = app.getControl('Skip');

    for (let stageIndex = 0; stageIndex < 7; stageIndex += 1) {
      await expect(crisisButton).toBeInViewport({ ratio: 0.99 });
      await expect(skipButton).toBeInViewport({ ratio: 0.99 });
      const crisisBox = await crisisButton.boundingBox();
      const skipBox = await skipButton.boundingBox();
      expect(crisisBox.x + crisisBox.width).toBeLessThan(skipBox.x);
      await skipButton.click();
    }
  });
});

import { expect } from '@playwright/test';

import { getSliderPosition, tapSlider } from '@/dev/playwright/journal';
import { test } from '@/dev/playwright/previewTest';

test.beforeEach(({ app }) => app.open('/log', 'onboarded'));

test('three taps save an episode', async ({ app, page }) => {
  await app.press('The wait', 'radio');
  await tapSlider(app.getControl('How strong?', 'slider'), 7);
  await app.press('Save');

  await expect(page.getByText('Episode saved')).toBeVisible();
});

test('a tap selects the intensity under it', async ({ app }) => {
  const slider = app.getControl('How strong?', 'slider');

  await tapSlider(slider, 3);

  await expect(slider).toHaveAttribute('aria-valuenow', '3');
});

test('a drag past the end of the track stops at 10', async ({ app, page }) => {
  const slider = app.getControl('How strong?', 'slider');
  await slider.hover({ position: await getSliderPosition(slider, 2) });
  const { x, y, width } = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width + 30, y + 16, { steps: 10 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '10');
});

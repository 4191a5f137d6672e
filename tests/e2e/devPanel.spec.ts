import { expect } from '@playwright/test';

import { test } from '@/dev/playwright/previewTest';

test('the dev panel loads a scenario', async ({ app, page }) => {
  await app.open('/', 'onboarded');

  await app.press('Open dev panel');
  await app.press('sample');
  await app.press('Journal tab', 'tab');

  await expect(page.getByText('18 episodes')).toBeVisible();
});

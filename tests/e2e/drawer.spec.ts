import { expect } from '@playwright/test';

import { test } from '../../dev/playwright/previewTest';

const LINE_COUNT = 40;

// The area that an open keyboard leaves on a small phone.
test.use({ viewport: { width: 360, height: 340 } });

test.beforeEach(async ({ app }) => {
  const lines = Array.from({ length: LINE_COUNT }, (_, index) => String(index + 1));
  await app.open('/drawer/new', 'onboarded');
  await app.getControl('Your message', 'textbox').pressSequentially(lines.join('\n'));
});

test('keeps the last of 40 lines visible above the keyboard', async ({ app }) => {
  const input = app.getControl('Your message', 'textbox');

  const hiddenTextHeight = await input.evaluate((element) => {
    const { paddingBottom, lineHeight, fontSize } = getComputedStyle(element);
    const halfLeading = (parseFloat(lineHeight) - parseFloat(fontSize)) / 2;
    const textBottom = element.scrollHeight - parseFloat(paddingBottom) - halfLeading;
    return textBottom - element.scrollTop - element.clientHeight;
  });

  expect(hiddenTextHeight).toBeLessThanOrEqual(0);
  await expect(input).toBeInViewport({ ratio: 1 });
});

test('keeps Park in view below 40 lines', async ({ app }) => {
  const inputBox = await app.getControl('Your message', 'textbox').boundingBox();
  const buttonBox = await app.getControl('Park it').boundingBox();

  expect(buttonBox.y).toBeGreaterThanOrEqual(inputBox.y + inputBox.height);
  await expect(app.getControl('Park it')).toBeInViewport({ ratio: 1 });
});

test('does not let a parked draft be selected', async ({ app, page }) => {
  await app.press('Park it');
  await app.press(/^20 minutes/);
  await app.press(/A message/);

  await page.getByText(/^1\s2\s3/).click({ clickCount: 3, position: { x: 4, y: 10 } });

  expect(await page.evaluate(() => window.getSelection().toString())).toBe('');
});

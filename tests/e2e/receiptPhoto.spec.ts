import { expect, type Page } from '@playwright/test';

import { test } from '../../dev/playwright/previewTest';

const METADATA_TEXT = 'GPSLatitude 12.34';

/** Returns a JPEG of 4000×3000 pixels with METADATA_TEXT in an APP1 (XMP) segment. */
async function buildCameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const payload = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${METADATA_TEXT}`);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

test.beforeEach(async ({ app, page }) => {
  await app.open('/receipt/new', 'trial');
  await app.typeText('What did they say?', 'Good call');
  const buffer = await buildCameraPhoto(page);
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Add a photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.getControl('Remove photo').waitFor();
  await app.press('Save Receipt');
  await page.getByText('From your Receipts').waitFor();
});

test('a saved photo is scaled down', async ({ page }) => {
  await expect(page.getByAltText('Attached photo')).toHaveJSProperty('naturalWidth', 2000);
});

test('a saved photo has no metadata', async ({ page }) => {
  const [base64] = await page.evaluate(() =>
    Object.values(window.leewardFakes.photoStorage.state.getState().base64ByFileName),
  );

  expect(atob(base64)).not.toContain(METADATA_TEXT);
});

import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './screenshotTest';

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');
const LONG_TEXT = 'You stayed late to help me, and you never made me feel slow. '.repeat(34);

async function chooseFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(filePath);
}

test('Receipt list', async ({ app, page, captureScreen }) => {
  await app.open('/', 'sample');
  await app.getControl(/^From your Receipts/).scrollIntoViewIfNeeded();
  await captureScreen('receipt-on-home');
  await app.press('Receipts');
  await captureScreen('receipts');
  await app.press(/^Show me one/);
  await captureScreen('receipt-random');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'failing' }));
  await app.press('Close');
  await captureScreen('receipts-error');
});

test('first Receipt', async ({ app, page, captureScreen }) => {
  await app.open('/journal?section=receipts', 'trial');
  await captureScreen('receipts-empty');
  await app.press('Add my first Receipt');
  await captureScreen('receipt-new');

  await app.typeText('What did they say?', LONG_TEXT);
  await chooseFile(page, __filename);
  await app.press('Save Receipt');
  await captureScreen('receipt-new-invalid');

  await app.typeText('What did they say?', 'I framed the picture you drew for me.');
  await chooseFile(page, PHOTO_PATH);
  await app.getControl('Remove photo').scrollIntoViewIfNeeded();
  await captureScreen('receipt-new-photo');
  await app.press('Close');
  await captureScreen('receipt-discard');
  await app.press('Keep editing');

  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'readOnly' }));
  await app.press('Save Receipt');
  await captureScreen('receipt-save-error');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'ok' }));
  await app.press('Save Receipt');
  await captureScreen('receipts-saved');
  await page.getByText('Receipt saved').waitFor({ state: 'hidden' });

  await app.press(/I framed the picture/);
  await captureScreen('receipt-detail');
  await app.press('Delete');
  await captureScreen('receipt-delete');
  await app.press('Keep it');
  await app.press('Edit');
  await captureScreen('receipt-edit');
  await app.typeText('What did they say?', LONG_TEXT.slice(0, 610));
  await page.evaluate(() =>
    window.leewardFakes.photoStorage.state.setState({ base64ByFileName: {} }),
  );
  await app.press('Save Receipt');
  await captureScreen('receipt-long-missing-photo');

  await app.press('Back');
  await app.press('Wins', 'radio');
  await captureScreen('receipts-filter-empty');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'hanging' }));
  await app.press('All', 'radio');
  await captureScreen('receipts-loading');
});

test('Receipts without Plus', async ({ app, captureScreen }) => {
  await app.open('/journal?section=receipts', 'onboarded');
  await captureScreen('receipts-free');
  await app.open('/journal?section=receipts', 'expired');
  await app.getControl('See Leeward Plus').scrollIntoViewIfNeeded();
  await captureScreen('receipts-expired');
  await app.open('/receipt/new', 'expired');
  await captureScreen('receipt-new-locked');
  await app.open('/receipt/unknown', 'expired');
  await captureScreen('receipt-missing');
});

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { test } from './screenshotTest';
import type { STORAGE_MODES } from '../fakes/faults';
import type { PreviewApp } from '../playwright/previewTest';

async function downloadExport(app: PreviewApp, page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(buttonName)]);
  return readFile(await download.path());
}

async function chooseFile(app: PreviewApp, page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(/^Choose a/)]);
  await chooser.setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer });
}

function setDatabaseMode(page: Page, mode: (typeof STORAGE_MODES)[number]): Promise<void> {
  return page.evaluate((database) => window.leewardFakes.faults.setState({ database }), mode);
}

function setDiskFull(page: Page, value: boolean): Promise<void> {
  return page.evaluate(
    (isDiskFull) => window.leewardFakes.fileTransfer.state.setState({ isDiskFull }),
    value,
  );
}

/** Gives three Receipts in json a photo, and returns an archive that holds two of those photos. */
function buildPhotoArchive(json: string): Buffer {
  const photoJson = ['a', 'b', 'c'].reduce(
    (text, name) => text.replace('"photoUri": null', `"photoUri": "${name}.jpg"`),
    json,
  );
  const photo = Uint8Array.of(1);
  return Buffer.from(
    zipSync({ 'leeward.json': strToU8(photoJson), 'photos/a.jpg': photo, 'photos/b.jpg': photo }),
  );
}

function blockSecondPhotoWrite(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.leewardFakes.photoStorage.writePhoto = (fileName) =>
      fileName === 'a.jpg' ? Promise.resolve() : new Promise(() => undefined);
  });
}

test('export', async ({ app, page, captureScreen }) => {
  await app.open('/', 'sample');
  await app.getControl('Back up').scrollIntoViewIfNeeded();
  await captureScreen('backup-offer');
  await app.press('Back up');
  await captureScreen('export');
  await downloadExport(app, page, 'Create backup');
  await captureScreen('export-shared');
  await setDiskFull(page, true);
  await app.press(/^Text only/, 'radio');
  await app.press('Export as JSON');
  await captureScreen('export-failed');
  await setDatabaseMode(page, 'hanging');
  await app.press(/^Full backup/, 'radio');
  await app.press('Create backup');
  await captureScreen('export-progress');
});

test('restore', async ({ app, page, captureScreen }) => {
  await app.open('/settings/export', 'sample');
  await app.press(/^Text only/, 'radio');
  const json = (await downloadExport(app, page, 'Export as JSON')).toString();

  await app.open('/settings/restore', 'sample');
  await captureScreen('restore');
  await chooseFile(app, page, Buffer.from(json.slice(0, json.length / 2)));
  await captureScreen('restore-truncated');
  await chooseFile(app, page, Buffer.from(json.replace(/"intensityBefore": \d/, '$&0')));
  await captureScreen('restore-invalid-record');
  await chooseFile(app, page, Buffer.from(json.replace('"note": "', '$&Edited. ')));
  await captureScreen('restore-preview');
  await setDatabaseMode(page, 'failing');
  await app.press('Restore');
  await captureScreen('restore-failed');
  await setDatabaseMode(page, 'ok');
  await app.press('Restore');
  await captureScreen('restore-report-conflict');

  await app.open('/settings/restore', 'onboarded');
  await chooseFile(app, page, buildPhotoArchive(json));
  await captureScreen('restore-preview-photos');
  await blockSecondPhotoWrite(page);
  await app.press('Restore');
  await captureScreen('restore-progress');
});

test('delete all, then restore from Welcome', async ({ app, page, captureScreen }) => {
  await app.open('/settings/delete-all', 'sample');
  await captureScreen('delete-all');
  await app.press(/^Back up first/);
  const backup = await downloadExport(app, page, 'Create backup');
  await app.press('Back');
  await app.press('Delete everything');
  await captureScreen('delete-all-confirmation');
  await setDatabaseMode(page, 'readOnly');
  await app.press('Yes, delete everything');
  await captureScreen('delete-all-failed');
  await setDatabaseMode(page, 'ok');
  await app.press('Yes, delete everything');

  await app.press('Restore from a file');
  await chooseFile(app, page, backup);
  await app.press('Restore');
  await app.getControl('Continue').waitFor();
  await captureScreen('restore-report');
  await app.press('Continue');
  await app.getControl(/^From your Receipts/).waitFor();
});

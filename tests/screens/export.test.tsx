import { screen } from 'expo-router/testing-library';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { buildEpisode } from '@/dev/scenarios/builders';

import {
  advanceClock,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
} from '../support/app';
import { buildPhotoReceipt, listSharedFiles } from '../support/backup';
import { createTestEnvironment } from '../support/testEnvironment';

const ROUTE = '/settings/export';
const OFFER_TITLE = 'Keep a copy somewhere safe';

/** Starts a full backup of two photos that waits before the second. */
async function startPausedBackup() {
  const environment = await createTestEnvironment();
  const { photoStorage } = environment.services;
  const photo = Uint8Array.of(1);
  await environment.insertRows('receipts', ['a.jpg', 'b.jpg'].map(buildPhotoReceipt));
  await photoStorage.writePhoto('a.jpg', photo);
  await photoStorage.writePhoto('b.jpg', photo);
  let resolveRead;
  jest
    .spyOn(photoStorage, 'readPhoto')
    .mockResolvedValueOnce(photo)
    .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  await launchApp(environment, ROUTE);
  await pressControl('Create backup');
  return { environment, resumeBackup: () => runAndFlush(() => resolveRead(photo)) };
}

async function renderHome(entryCount: number) {
  const environment = await createTestEnvironment();
  await environment.insertRows(
    'episodes',
    Array.from({ length: entryCount }, () => buildEpisode()),
  );
  await launchApp(environment);
  return environment;
}

describe('Export and back up', () => {
  it('shares a ZIP file by default', async () => {
    const environment = await renderApp('sample', ROUTE);

    await pressControl('Create backup');

    expect(listSharedFiles(environment)).toMatchObject([
      { fileName: 'leeward-backup-2027-01-08.zip', mimeType: 'application/zip' },
    ]);
  });

  it('shares a JSON file after the subscription has expired', async () => {
    const environment = await renderApp('expired', ROUTE);

    await pressControl(/^Text only/, 'radio');
    await pressControl('Export as JSON');

    expect(listSharedFiles(environment)).toMatchObject([
      { fileName: 'leeward-entries-2027-01-08.json', mimeType: 'application/json' },
    ]);
  });

  it('says how much a full backup holds', async () => {
    await startPausedBackup();

    expect(screen.getByRole('radio', { name: /2 entries and 2 photos/ })).toBeVisible();
  });

  it('shows how many photos are packed', async () => {
    await startPausedBackup();

    expect(screen.getByRole('progressbar', { name: 'Packing: 1 of 2 photos' })).toBeVisible();
  });

  it.each(['Cancel', 'Back', /^SOS/])('does not open the share sheet after %s', async (name) => {
    const { environment, resumeBackup } = await startPausedBackup();

    await pressControl(name);
    await resumeBackup();

    expect(listSharedFiles(environment)).toEqual([]);
  });

  it('reports a full disk', async () => {
    const environment = await renderApp('sample', ROUTE);
    environment.fakes.fileTransfer.state.setState({ isDiskFull: true });

    await pressControl('Create backup');

    expect(screen.getByText(/^The file wasn’t made/)).toBeVisible();
  });

  it('shares nothing when the database cannot be read', async () => {
    const environment = await renderApp('sample', ROUTE);
    environment.fakes.faults.setState({ database: 'failing' });

    await pressControl('Create backup');

    expect(listSharedFiles(environment)).toEqual([]);
  });

  it('keeps the temporary file for the receiving app', async () => {
    const { fakes } = await renderApp('sample', ROUTE);

    await pressControl('Create backup');

    expect(fakes.fileTransfer.state.getState().temporaryFiles).toHaveLength(1);
  });

  it('deletes the temporary file at the next launch', async () => {
    const environment = await renderApp('sample', ROUTE);
    await pressControl('Create backup');

    await relaunchApp(environment);

    expect(environment.fakes.fileTransfer.state.getState().temporaryFiles).toEqual([]);
  });
});

describe('the backup offer on Home', () => {
  it('is hidden with 9 entries', async () => {
    await renderHome(9);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('leads to the export screen with 10 entries', async () => {
    await renderHome(10);

    await pressControl('Back up');

    expect(screen).toHavePathname(ROUTE);
  });

  it('stays hidden across a relaunch until 90 days after a dismissal', async () => {
    const environment = await renderHome(10);
    await pressControl('Maybe later');

    await advanceClock(environment, 90 * DAY_MS - MINUTE_MS);
    await relaunchApp(environment);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('returns 90 days after a dismissal', async () => {
    const environment = await renderHome(10);
    await pressControl('Maybe later');

    await advanceClock(environment, 90 * DAY_MS);

    expect(screen.getByText(OFFER_TITLE)).toBeVisible();
  });

  it('is hidden after an export from Settings', async () => {
    const environment = await renderApp('sample', ROUTE);
    await pressControl('Create backup');

    await relaunchApp(environment);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

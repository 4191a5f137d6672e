import { screen } from 'expo-router/testing-library';
import { strToU8, zipSync } from 'fflate';

import { buildEpisode } from '@/dev/scenarios/builders';
import { serializeBackup } from '@/domain/backup/format';

import { pressControl, relaunchApp, renderApp } from '../support/app';
import {
  buildBackup,
  buildBackupBytes,
  buildFollowUpRecords,
  buildPhotoReceipt,
  PROFILE,
  TIMESTAMP,
} from '../support/backup';
import type { TestEnvironment } from '../support/testEnvironment';

const ROUTE = '/settings/restore';
const episodes = [buildEpisode(), buildEpisode(), buildEpisode()];
const profile = { ...PROFILE, copingStatement: 'Eat first.' };
const validFile = buildBackupBytes({ episodes, profile });

async function chooseFile({ fakes }: TestEnvironment, fileToPick: Uint8Array | null) {
  fakes.fileTransfer.state.setState({ fileToPick });
  await pressControl(/^Choose a/);
}

async function renderWithFile(fileToPick: Uint8Array | null, scenario = 'onboarded') {
  const environment = await renderApp(scenario, ROUTE);
  await chooseFile(environment, fileToPick);
  return environment;
}

function readStoredValue({ keyValueEntries }: TestEnvironment, name: string) {
  return JSON.parse(keyValueEntries.get(`leeward.${name}`) ?? 'null');
}

describe('the preview', () => {
  it('shows the counts in the file', async () => {
    await renderWithFile(validFile);

    expect(screen.getByRole('listitem', { name: '3 Episodes' })).toBeVisible();
  });

  it('writes nothing', async () => {
    const environment = await renderWithFile(validFile);

    expect(environment.listRows('episodes')).toEqual([]);
  });

  it('says that a JSON file leaves out photos', async () => {
    await renderWithFile(buildBackupBytes({ receipts: [buildPhotoReceipt('a.jpg')] }));

    expect(screen.getByText(/leaves out the photo of 1 Receipt/)).toBeVisible();
  });

  it('does not open when the picker is canceled', async () => {
    await renderWithFile(null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it.each(['Restore', 'Back'])('deletes the copy of the file after %s', async (buttonName) => {
    const { fakes } = await renderWithFile(validFile);

    await pressControl(buttonName);

    expect(fakes.fileTransfer.state.getState().temporaryFiles).toEqual([]);
  });
});

describe('restoring', () => {
  it('adds the records', async () => {
    const environment = await renderWithFile(validFile);

    await pressControl('Restore');

    expect(environment.listRows('episodes')).toEqual(episodes);
  });

  it('reports how many records kept the version on the phone', async () => {
    const environment = await renderWithFile(validFile);
    await environment.insertRows('episodes', [{ ...episodes[0], note: 'Edited' }]);

    await pressControl('Restore');

    expect(screen.getByText('1 item was different in the file')).toBeVisible();
  });

  it('reports how many records were already present', async () => {
    const environment = await renderWithFile(validFile);
    await environment.insertRows('episodes', episodes);

    await pressControl('Restore');

    expect(screen.getByText('3 items were already here')).toBeVisible();
  });

  it('fills an empty profile answer', async () => {
    const environment = await renderWithFile(validFile);

    await pressControl('Restore');

    expect(readStoredValue(environment, 'profile').copingStatement).toBe('Eat first.');
  });

  it('schedules the notification of a pending follow-up', async () => {
    const { pendingEpisode } = buildFollowUpRecords();
    const environment = await renderApp();
    environment.fakes.notifier.state.setState({ permission: 'granted' });
    await relaunchApp(environment, ROUTE);
    await chooseFile(environment, buildBackupBytes({ episodes: [pendingEpisode] }));

    await pressControl('Restore');

    expect(environment.fakes.notifier.state.getState().scheduled).toMatchObject([
      { route: `/follow-up/${pendingEpisode.id}` },
    ]);
  });

  it('does not import the entitlement', async () => {
    const entitlement = { status: 'active', plan: 'yearly', checkedAt: TIMESTAMP };
    const environment = await renderWithFile(serializeBackup(buildBackup(), entitlement));

    await pressControl('Restore');

    expect([...environment.keyValueEntries.values()].join()).not.toContain('"active"');
  });

  it('blocks Back until it ends', async () => {
    const { fakes } = await renderWithFile(validFile);
    fakes.faults.setState({ database: 'hanging' });
    await pressControl('Restore');

    await pressControl('Back');

    expect(screen).toHavePathname(ROUTE);
  });

  it.each(['database', 'keyValueStorage'])('adds nothing when %s rejects writes', async (name) => {
    const environment = await renderWithFile(validFile);
    environment.fakes.faults.setState({ [name]: 'readOnly' });

    await pressControl('Restore');

    expect(screen.getByText(/no entries were added/)).toBeVisible();
    expect(environment.listRows('episodes')).toEqual([]);
  });

  it('can be repeated after a failed write', async () => {
    const environment = await renderWithFile(validFile);
    environment.fakes.faults.setState({ database: 'readOnly' });
    await pressControl('Restore');
    environment.fakes.faults.setState({ database: 'ok' });

    await pressControl('Restore');

    expect(environment.listRows('episodes')).toHaveLength(3);
  });
});

describe('a refused file', () => {
  const truncatedFile = validFile.slice(0, validFile.length / 2);

  it.each([
    [/^This file is cut off or damaged/, truncatedFile],
    [/^This file wasn’t made by Leeward/, strToU8('{"moods":[]}')],
    [/made by a newer version of Leeward/, buildBackupBytes({ formatVersion: 2 })],
    [
      'Episode number 4 in this file isn’t valid.',
      buildBackupBytes({ episodes: [...episodes, buildEpisode({ intensityBefore: 11 })] }),
    ],
    [
      /^This ZIP holds “..\/a.jpg”/,
      zipSync({ 'leeward.json': validFile, '../a.jpg': Uint8Array.of(1) }),
    ],
    [
      '“photos/a.jpg” is over the limit of 25 MB.',
      zipSync(
        { 'leeward.json': validFile, 'photos/a.jpg': new Uint8Array(25_000_001) },
        { level: 0 },
      ),
    ],
  ])('shows the cause %s', async (message, file) => {
    await renderWithFile(file);

    expect(screen.getByText(message)).toBeVisible();
  });

  it('leaves the stored records unchanged', async () => {
    const environment = await renderApp('sample', ROUTE);
    const storedEpisodes = environment.listRows('episodes');

    await chooseFile(environment, truncatedFile);

    expect(environment.listRows('episodes')).toEqual(storedEpisodes);
  });

  it('leaves no copy behind', async () => {
    const { fakes } = await renderWithFile(truncatedFile);

    expect(fakes.fileTransfer.state.getState().temporaryFiles).toEqual([]);
  });
});

it('reports a file that cannot be copied', async () => {
  const environment = await renderApp('onboarded', ROUTE);
  environment.fakes.fileTransfer.state.setState({ isDiskFull: true });

  await chooseFile(environment, validFile);

  expect(screen.getByText(/^That file didn’t open/)).toBeVisible();
});

describe('restoring from Welcome', () => {
  async function restoreOnNewInstall(file = validFile) {
    const environment = await renderApp('fresh');
    await pressControl('Restore from a file');
    await chooseFile(environment, file);
    await pressControl('Restore');
    return environment;
  }

  it('keeps the report on screen', async () => {
    await restoreOnNewInstall();

    expect(screen.getByRole('heading', { name: 'Your entries are back' })).toBeVisible();
  });

  it('opens Home on Continue', async () => {
    await restoreOnNewInstall();

    await pressControl('Continue');

    expect(screen).toHavePathname('/');
  });

  it('offers no backup of the restored entries', async () => {
    await restoreOnNewInstall(
      buildBackupBytes({ episodes: Array.from({ length: 10 }, () => buildEpisode()) }),
    );

    await pressControl('Continue');

    expect(screen.queryByText('Keep a copy somewhere safe')).toBeNull();
  });

  it('stores the profile of the file on Continue', async () => {
    const environment = await restoreOnNewInstall();

    await pressControl('Continue');

    expect(readStoredValue(environment, 'profile')).toEqual(profile);
  });

  it('reports a profile that cannot be stored', async () => {
    const { fakes } = await restoreOnNewInstall();
    fakes.faults.setState({ keyValueStorage: 'readOnly' });

    await pressControl('Continue');

    expect(screen.getByText('Your profile didn’t save. You can try again.')).toBeVisible();
  });
});

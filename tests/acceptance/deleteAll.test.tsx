import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { TABLE_NAMES } from '@/services/database/rows';

import {
  backgroundApp,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  setSwitch,
} from '../support/app';
import { enterMarkerInEveryForm, listMarkerLocations, MARKER } from '../support/markerEntries';
import { createTestEnvironment } from '../support/testEnvironment';

async function deleteAllFromSettings() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await pressControl('Yes, delete everything');
  await runAndFlush();
}

async function renderAfterDeleteAll() {
  const environment = await renderApp('sample', '/settings');
  await deleteAllFromSettings();
  return environment;
}

async function completeOnboarding() {
  await runAndFlush(() => router.navigate('/onboarding/disclaimer'));
  await pressControl('I understand');
}

describe('with a marker typed into every form', () => {
  let before;
  let after;

  beforeAll(async () => {
    const environment = await createTestEnvironment('trial');
    const { fakes, listRows } = environment;
    const takeSnapshot = () => ({
      unmarkedTables: TABLE_NAMES.filter(
        (table) => !JSON.stringify(listRows(table)).includes(MARKER),
      ),
      filledTables: TABLE_NAMES.filter((table) => listRows(table).length > 0),
      markerLocations: listMarkerLocations(environment),
      ...fakes.notifier.state.getState(),
      ...fakes.tokenStorage.state.getState(),
    });
    fakes.notifier.state.setState({ permission: 'granted' });
    await launchApp(environment);
    await enterMarkerInEveryForm(environment);
    await runAndFlush(() => router.push('/settings'));

    before = takeSnapshot();
    await deleteAllFromSettings();
    after = takeSnapshot();
  });

  it('starts with rows in every table', () => {
    expect(before.filledTables).toEqual(TABLE_NAMES);
  });

  it('starts with the marker in every table that holds typed text', () => {
    expect(before.unmarkedTables).toEqual(['article_reads']);
  });

  it('starts with the marker in every location except notifications', () => {
    expect(before.markerLocations).toEqual([
      'database',
      'keyValueStorage',
      'photos',
      'temporaryFiles',
      'imageCaches',
    ]);
  });

  it('check 11: leaves the marker in no database byte, key-value entry, file or notification', () => {
    expect(after.markerLocations).toEqual([]);
  });

  it('check 11: leaves rows only for the starter plans', () => {
    expect(after.filledTables).toEqual(['plans']);
  });

  it.each(['scheduled', 'delivered'])('check 11: removes the %s notifications', (kind) => {
    expect(before[kind]).not.toEqual([]);
    expect(after[kind]).toEqual([]);
  });

  it('removes the session token', () => {
    expect(before.token).not.toBeNull();
    expect(after.token).toBeNull();
  });
});

it.each([
  ['/journal?section=episodes', 'A place to put it down'],
  ['/journal?section=evidence', 'Fears, next to the facts'],
  ['/journal?section=receipts', 'Keep the good stuff'],
  ['/drawer', 'Say all of it here'],
  ['/slips', 'You’re allowed'],
  ['/safety-plan', 'For the hardest nights'],
])('check 11: %s is empty', async (route, emptyTitle) => {
  await renderAfterDeleteAll();
  await completeOnboarding();

  await runAndFlush(() => router.navigate(route));

  expect(screen.getByRole('heading', { name: emptyTitle })).toBeVisible();
});

it('check 11: no check-in is counted', async () => {
  await renderAfterDeleteAll();

  await completeOnboarding();

  expect(screen.getByText('Any day you check in counts')).toBeVisible();
});

it('check 11: Patterns is locked', async () => {
  await renderAfterDeleteAll();
  await completeOnboarding();

  await runAndFlush(() => router.navigate('/patterns'));

  expect(screen.getByText('3 more entries to unlock')).toBeVisible();
});

it('check 11: a later foreground schedules no notification', async () => {
  const environment = await renderAfterDeleteAll();

  await backgroundApp(environment);

  expect(environment.fakes.notifier.state.getState().scheduled).toEqual([]);
});

it('check 11: a slow notification sync leaves nothing scheduled', async () => {
  const { notifier } = (await renderApp('sample', '/settings')).fakes;
  const { schedule } = notifier;
  let resumeSync;
  const syncResumption = new Promise((resolve) => (resumeSync = resolve));
  notifier.schedule = (request) => syncResumption.then(() => schedule(request));
  await deleteAllFromSettings();

  await runAndFlush(resumeSync);

  expect(notifier.state.getState().scheduled).toEqual([]);
});

it('returns to Welcome', async () => {
  await renderAfterDeleteAll();

  expect(screen).toHavePathname('/onboarding');
});

it('keeps no key-value entry but the entitlement that the store reports again', async () => {
  const { keyValueEntries } = await renderApp('sample', '/settings');
  await setSwitch('App lock', true);

  await deleteAllFromSettings();

  expect([...keyValueEntries.keys()]).toEqual(['leeward.entitlement']);
});

it('schedules the trial reminder again after onboarding', async () => {
  const { fakes } = await renderAfterDeleteAll();

  await completeOnboarding();

  expect(fakes.notifier.state.getState().scheduled).toMatchObject([
    { route: '/settings/subscription' },
  ]);
});

it('says first that billing continues', async () => {
  await renderApp('sample', '/settings/delete-all');

  expect(screen.getByText('Billing continues')).toBeVisible();
});

it('deletes nothing when the confirmation is declined', async () => {
  const { listRows } = await renderApp('sample', '/settings/delete-all');

  await pressControl('Delete everything');
  await pressControl('Keep it');

  expect(listRows('episodes')).toHaveLength(18);
});

describe.each(['database', 'keyValueStorage'])('when %s rejects writes', (storageName) => {
  async function renderFailedDeletion() {
    const environment = await renderApp('sample', '/settings');
    await setSwitch('App lock', true);
    environment.fakes.faults.setState({ [storageName]: 'readOnly' });
    await deleteAllFromSettings();
    environment.fakes.faults.setState({ [storageName]: 'ok' });
    return environment;
  }

  it('reports the failure', async () => {
    await renderFailedDeletion();

    expect(screen.getByText('That didn’t delete. You can try again.')).toBeOnTheScreen();
  });

  it('keeps the app lock', async () => {
    const { keyValueEntries } = await renderFailedDeletion();

    expect(JSON.parse(keyValueEntries.get('leeward.preferences')).isAppLockEnabled).toBe(true);
  });

  it('finishes on a second attempt', async () => {
    const environment = await renderFailedDeletion();

    await pressControl('Yes, delete everything');
    await relaunchApp(environment);

    expect(screen).toHavePathname('/onboarding');
  });
});

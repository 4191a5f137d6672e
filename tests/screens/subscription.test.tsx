import { screen } from 'expo-router/testing-library';

import { DAY_MS, MINUTE_MS } from '@/constants/time';

import {
  advanceClock,
  backgroundApp,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/app';
import { storeSession, storeSessionWithTrial, uploadStorePurchase } from '../support/entitlement';
import { createTestEnvironment } from '../support/testEnvironment';

const ROUTE = '/settings/subscription';

async function relaunchOfflineAfter(durationMs) {
  const environment = await renderApp('trial', ROUTE);
  environment.fakes.faults.setState({ network: 'offline' });
  await advanceClock(environment, durationMs);
  await relaunchApp(environment, ROUTE);
  return environment;
}

it('opens from the card in Settings', async () => {
  await renderApp('trial', '/settings');

  await pressControl(/^Leeward Plus · Yearly/);

  expect(screen).toHavePathname(ROUTE);
});

it('opens the store’s subscription page on Manage subscription', async () => {
  const { fakes } = await renderApp('trial', ROUTE);

  await pressControl('Manage subscription');

  expect(fakes.device.state.getState().openedUrls).toEqual([
    'https://apps.apple.com/account/subscriptions',
  ]);
});

it('says where to look when the store’s page does not open', async () => {
  const environment = await createTestEnvironment('trial');
  environment.fakes.device.state.setState({ canOpenUrls: false });
  await launchApp(environment, ROUTE);

  await pressControl('Manage subscription');

  expect(
    screen.getByText('That didn’t open. Look under Subscriptions in the App Store.'),
  ).toBeOnTheScreen();
});

it('shows a cancellation on return from the store', async () => {
  const environment = await renderApp('trial', ROUTE);
  environment.fakes.billing.cancelSubscription();

  await backgroundApp(environment);

  expect(screen.getByText('Yours until January 15')).toBeVisible();
});

it('shows the renewal once a trial converts while the app is open', async () => {
  const environment = await renderApp('trial', ROUTE);

  await advanceClock(environment, 8 * DAY_MS);

  expect(screen.getByText('Renews January 15, 2028')).toBeVisible();
});

it('ends a canceled trial on its last day', async () => {
  const environment = await renderApp('trial', ROUTE);
  environment.fakes.billing.cancelSubscription();

  await backgroundApp(environment, 7 * DAY_MS);

  expect(screen.getByText('Your plan has ended')).toBeVisible();
});

it('says where the trial reminder shows when notifications are denied', async () => {
  const environment = await createTestEnvironment('trial');
  environment.fakes.notifier.state.setState({ permission: 'denied' });

  await launchApp(environment, ROUTE);

  expect(screen.getByText(/your reminder shows only on Home/)).toBeVisible();
});

describe('the cache', () => {
  it('grants Plus offline for 7 days', async () => {
    await relaunchOfflineAfter(7 * DAY_MS);

    expect(screen.getByText('Active')).toBeVisible();
  });

  it('says that the plan could not be checked a minute after 7 days', async () => {
    await relaunchOfflineAfter(7 * DAY_MS + MINUTE_MS);

    expect(screen.getByText('Couldn’t check your plan')).toBeVisible();
  });

  it('is renewed by Check again', async () => {
    const { fakes } = await relaunchOfflineAfter(8 * DAY_MS);
    fakes.faults.setState({ network: 'online' });

    await pressControl('Check again');

    expect(screen.getByText('Active')).toBeVisible();
  });

  it('does not block startup when it is unreadable', async () => {
    const environment = await createTestEnvironment('trial');
    environment.keyValueEntries.set('leeward.entitlement', '{');

    await launchApp(environment, ROUTE);

    expect(screen.getByText('Free trial ends January 15')).toBeVisible();
  });
});

describe('signed in', () => {
  it('explains a purchase that another account holds', async () => {
    const environment = await createTestEnvironment('trial');
    await uploadStorePurchase(environment, storeSession(environment, 'first@example.com'));
    storeSession(environment, 'second@example.com');

    await launchApp(environment, ROUTE);

    expect(screen.getByText(/^This plan is linked to a different Leeward account/)).toBeVisible();
  });

  it('shows the account’s cached plan while the server is slow', async () => {
    const environment = await createTestEnvironment();
    await storeSessionWithTrial(environment);
    await launchApp(environment, ROUTE);
    environment.fakes.faults.setState({ network: 'slow' });

    await relaunchApp(environment, ROUTE);

    expect(screen.getByText(/^This plan comes from your Leeward account/)).toBeVisible();
  });

  it.each([
    ['/sos', 'What happened?'],
    ['/breathing', 'Breathing'],
    ['/drawer', /Drawer$/],
  ])('a slow server does not delay %s', async (route, heading) => {
    const environment = await createTestEnvironment();
    storeSession(environment);
    environment.fakes.faults.setState({ network: 'slow' });

    await launchApp(environment, route);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

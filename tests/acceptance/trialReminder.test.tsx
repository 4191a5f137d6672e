import { screen } from 'expo-router/testing-library';

import { DAY_MS, MINUTE_MS } from '@/constants/time';

import {
  advanceClock,
  backgroundApp,
  launchApp,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

const REMINDER_DELAY_MS = 5 * DAY_MS;

async function launchTrial(storeMode = 'ok') {
  const environment = await createTestEnvironment('trial');
  environment.fakes.notifier.state.setState({ permission: 'granted' });
  environment.fakes.billing.state.setState({ storeMode });
  await launchApp(environment);
  return environment;
}

function listDelivered({ fakes }) {
  return fakes.notifier.state.getState().delivered;
}

it('check 9: 48 hours before the trial ends, a notification gives its date with the price', async () => {
  const environment = await renderApp('onboarded', '/paywall');
  await pressControl('Start my 7-day free trial');
  await pressControl('Notify me');

  await advanceClock(environment, REMINDER_DELAY_MS);

  expect(listDelivered(environment)).toMatchObject([
    {
      title: 'Your free trial ends January 15',
      body: 'Then it’s $39.99 a year. To avoid a charge, cancel by January 14 at 10:00 AM. Tap here, then Manage subscription.',
    },
  ]);
});

it('check 9: with an unknown price, the notification gives only dates', async () => {
  const environment = await launchTrial('noPrices');

  await advanceClock(environment, REMINDER_DELAY_MS);

  expect(listDelivered(environment)).toMatchObject([
    {
      title: 'Your free trial ends January 15',
      body: 'To avoid a charge, cancel by January 14 at 10:00 AM. Tap here, then Manage subscription.',
    },
  ]);
});

it('check 9: nothing arrives a minute earlier', async () => {
  const environment = await launchTrial();

  await advanceClock(environment, REMINDER_DELAY_MS - MINUTE_MS);

  expect(listDelivered(environment)).toEqual([]);
});

it('check 9: after a cancellation, the notification says that no charge is coming', async () => {
  const environment = await launchTrial();
  environment.fakes.billing.cancelSubscription();
  await backgroundApp(environment);

  await advanceClock(environment, REMINDER_DELAY_MS);

  expect(listDelivered(environment)[0].body).toContain('no charge is coming');
});

it('check 9: a tap on the notification opens the subscription screen', async () => {
  const environment = await launchTrial();
  await advanceClock(environment, REMINDER_DELAY_MS);

  await runAndFlush(() =>
    environment.fakes.notifier.tapNotification(listDelivered(environment)[0]),
  );

  expect(screen).toHavePathname('/settings/subscription');
});

it('check 9: without the notification permission, the reminder is a Home card', async () => {
  const environment = await renderApp('trial');

  await advanceClock(environment, REMINDER_DELAY_MS);

  expect(screen.getByRole('button', { name: /^Your free trial ends January 15/ })).toBeVisible();
});

it('check 9: the Home card disappears when the trial ends', async () => {
  const environment = await renderApp('trial');

  await advanceClock(environment, 7 * DAY_MS);

  expect(screen.queryByText(/^Your free trial ends/)).toBeNull();
});

import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/constants/time';

import {
  advanceClock,
  backgroundApp,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  setSwitch,
} from '../support/app';
import { saveFearThroughSos } from '../support/sos';

async function scheduleFollowUp() {
  const environment = await renderApp();
  await saveFearThroughSos('I will be fired');
  await pressControl('Notify me');
  const { notifier } = environment.fakes;
  return { environment, notifier, notification: notifier.state.getState().scheduled[0] };
}

it('delivers a follow-up 48 hours after the episode', async () => {
  const { environment, notifier } = await scheduleFollowUp();

  await advanceClock(environment, 48 * HOUR_MS);

  expect(notifier.state.getState().delivered).toMatchObject([{ title: 'What actually happened?' }]);
});

it('puts no feared outcome into a notification', async () => {
  const { notification } = await scheduleFollowUp();

  expect(JSON.stringify(notification)).not.toMatch(/fired|RSD|ADHD/);
});

it('does not repeat a declined permission offer', async () => {
  const environment = await renderApp();
  await saveFearThroughSos('I will be fired');
  await pressControl('No thanks');

  await relaunchApp(environment);

  expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
});

it('cancels every request when notifications are turned off', async () => {
  const { notifier } = await scheduleFollowUp();
  await pressControl('Settings');

  await setSwitch('Notifications', false);

  expect(notifier.state.getState().scheduled).toEqual([]);
});

it('keeps the requests when startup fails', async () => {
  const { environment, notifier } = await scheduleFollowUp();
  environment.fakes.faults.setState({ keyValueStorage: 'failing' });

  await relaunchApp(environment, '/sos');

  expect(notifier.state.getState().scheduled).toHaveLength(1);
});

it('resubmits a request that the system dropped', async () => {
  const { environment, notifier } = await scheduleFollowUp();
  notifier.state.setState({ scheduled: [] });

  await backgroundApp(environment);

  expect(notifier.state.getState().scheduled).toHaveLength(1);
});

it('opens the follow-up from a tap that launches the app', async () => {
  const { environment, notifier, notification } = await scheduleFollowUp();
  screen.unmount();

  notifier.tapNotification(notification);
  await launchApp(environment);

  expect(screen.getByText(/I will be fired/)).toBeOnTheScreen();
});

it('opens SOS from an SOS action that launches the app', async () => {
  const { environment, notifier, notification } = await scheduleFollowUp();
  screen.unmount();

  notifier.tapNotification(notification, 'sos');
  await launchApp(environment);

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
});

it('ignores a tap that is reported twice', async () => {
  const { notifier, notification } = await scheduleFollowUp();
  await runAndFlush(() => notifier.tapNotification(notification));
  await runAndFlush(() => router.back());

  await runAndFlush(() => notifier.tapNotification(notification));

  expect(screen).toHavePathname('/');
});

it('ignores a tap that is reported again after a restart', async () => {
  const { environment, notifier, notification } = await scheduleFollowUp();
  await runAndFlush(() => notifier.tapNotification(notification));
  screen.unmount();

  notifier.tapNotification(notification);
  await launchApp(environment);

  expect(screen).toHavePathname('/');
});

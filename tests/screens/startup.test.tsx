import { screen } from 'expo-router/testing-library';

import { buildEpisode } from '@/dev/scenarios/builders';

import { advanceTimers, launchApp, pressControl, renderApp } from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

async function launchWithFaults(faults, initialUrl = '/') {
  const environment = await createTestEnvironment();
  await environment.insertRows('episodes', [buildEpisode(), buildEpisode(), buildEpisode()]);
  environment.fakes.faults.setState(faults);
  await launchApp(environment, initialUrl);
  return environment;
}

it.each([
  { database: 'failing' },
  { database: 'hanging' },
  { keyValueStorage: 'failing' },
  { keyValueStorage: 'hanging' },
])('reaches SOS from the error screen for %j', async (faults) => {
  await launchWithFaults(faults);
  await advanceTimers(5000);

  await pressControl('Go to SOS');

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
});

it('offers SOS while the profile is loading', async () => {
  await launchWithFaults({ keyValueStorage: 'hanging' });

  expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
});

it.each(['failing', 'hanging'])(
  'does not open onboarding while the profile read is %s',
  async (mode) => {
    await launchWithFaults({ keyValueStorage: mode }, '/onboarding');

    expect(screen.queryByText('Try one breath')).toBeNull();
  },
);

it('shows every episode after Retry', async () => {
  const { fakes } = await launchWithFaults({ database: 'failing' }, '/journal');

  fakes.faults.setState({ database: 'ok' });
  await pressControl('Retry');

  expect(screen.getByText('3 episodes')).toBeOnTheScreen();
});

it('does not treat an unreadable profile as a first launch', async () => {
  const environment = await createTestEnvironment();
  environment.keyValueEntries.set('leeward.profile', '{"id":');

  await launchApp(environment);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it.each(['fresh', 'onboarded'])(
  'opens SOS from a cold-start link in the %s scenario',
  async (scenario) => {
    await renderApp(scenario, '/sos');

    expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
  },
);

it('opens Home for an unknown link', async () => {
  await renderApp('onboarded', '/no-such-route');

  expect(screen).toHavePathname('/');
});

it('reaches SOS after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const environment = await createTestEnvironment();
  environment.services.DateTimeInput = () => {
    throw new Error('Simulated render failure');
  };
  await launchApp(environment, '/settings/profile/checkInTime');
  await pressControl('Another time', 'radio');

  await pressControl('Go to SOS');
  consoleError.mockRestore();

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
});

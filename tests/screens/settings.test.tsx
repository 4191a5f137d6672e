import { screen } from 'expo-router/testing-library';

import {
  advanceTimers,
  backgroundApp,
  isSwitchOn,
  pressControl,
  relaunchApp,
  renderApp,
  setSwitch,
  typeText,
} from '../support/app';
import { skipStages } from '../support/sos';

it('keeps the large text size after a relaunch', async () => {
  const environment = await renderApp('onboarded', '/settings');
  await pressControl(/^Text size/);
  await pressControl('Large', 'radio');

  await relaunchApp(environment, '/settings');

  expect(screen.getByText('App lock')).toHaveStyle({ fontSize: 18.88 });
});

it('applies the dark appearance', async () => {
  await renderApp('onboarded', '/settings');

  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  await pressControl('Close sheet');

  expect(screen.getByText('App lock')).toHaveStyle({ color: '#EEF3F7' });
});

it('turns off auto-advance', async () => {
  await renderApp('onboarded', '/settings');

  await setSwitch('SOS moves on by itself', false);
  await pressControl('SOS');
  await advanceTimers(9000);

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
});

it('turns off haptics', async () => {
  const { fakes } = await renderApp('onboarded', '/settings');

  await setSwitch('Gentle vibrations', false);
  await pressControl('SOS');
  await skipStages(2);

  expect(fakes.device.state.getState().playedHaptics).toEqual([]);
});

it('reverts a switch when the write fails', async () => {
  const { fakes } = await renderApp('onboarded', '/settings');
  fakes.faults.setState({ keyValueStorage: 'readOnly' });

  await setSwitch('Gentle vibrations', false);

  expect(isSwitchOn('Gentle vibrations')).toBe(true);
});

it('opens the system settings from Enable when notifications are denied', async () => {
  const environment = await renderApp('onboarded', '/settings');
  environment.fakes.notifier.state.setState({ permission: 'denied' });
  await backgroundApp(environment);

  await pressControl(/Enable$/);

  expect(environment.fakes.device.state.getState().openedUrls).toEqual(['app-settings:']);
});

it('shows an edited crisis region', async () => {
  await renderApp('onboarded', '/settings');

  await pressControl(/^Crisis-line region/);
  await pressControl('Japan', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Crisis-line region, Japan' })).toBeOnTheScreen();
});

it('asks before discarding a typed coping statement', async () => {
  await renderApp('onboarded', '/settings/profile');
  await pressControl(/Your words for a hard moment/);
  await typeText('A line to yourself', 'Sleep first.');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

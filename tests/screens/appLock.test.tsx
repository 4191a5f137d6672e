import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';

import {
  advanceClock,
  backgroundApp,
  isSwitchOn,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  setSwitch,
  typeText,
} from '../support/app';
import { FEAR_QUESTION, skipStages } from '../support/sos';

function isLockScreenShown() {
  return screen.queryByText('Leeward is locked') !== null;
}

async function enableLock() {
  const environment = await renderApp('sample', '/settings');
  await setSwitch('App lock', true);
  return environment;
}

async function launchLocked(initialUrl = '/') {
  const environment = await enableLock();
  await relaunchApp(environment, initialUrl);
  return environment;
}

it.each([
  [29_000, false],
  [30_000, true],
  [-MINUTE_MS, true],
])('after %i ms in the background, locked is %s', async (durationMs, expected) => {
  const environment = await enableLock();

  await backgroundApp(environment, durationMs);

  expect(isLockScreenShown()).toBe(expected);
});

it('does not lock after the inactive state that a system prompt causes', async () => {
  const environment = await enableLock();

  await runAndFlush(() => environment.fakes.appLifecycle.setStatus('inactive'));
  await advanceClock(environment, MINUTE_MS);
  await runAndFlush(() => environment.fakes.appLifecycle.setStatus('active'));

  expect(isLockScreenShown()).toBe(false);
});

it.each([
  ['success', false],
  ['failure', true],
  ['unavailable', false],
])('after the authentication result %s, locked is %s', async (authenticationResult, expected) => {
  const { fakes } = await launchLocked();
  fakes.device.state.setState({ authenticationResult });

  await pressControl('Unlock');

  expect(isLockScreenShown()).toBe(expected);
});

it('cannot be enabled on a phone with no passcode', async () => {
  const { fakes } = await renderApp('onboarded', '/settings');
  fakes.device.state.setState({ authenticationResult: 'unavailable' });

  await setSwitch('App lock', true);

  expect(isSwitchOn('App lock')).toBe(false);
});

it('hides an open sheet', async () => {
  const environment = await enableLock();
  await pressControl(/^Appearance/);

  await backgroundApp(environment, MINUTE_MS);

  expect(
    screen.queryByText('Exercises are always dark.', { includeHiddenElements: true }),
  ).toBeNull();
});

it('covers the app switcher by default', async () => {
  const { fakes } = await renderApp();

  expect(fakes.device.state.getState().isAppSwitcherCovered).toBe(true);
});

describe('SOS while locked', () => {
  it('shows no personal data at step 5', async () => {
    await launchLocked();

    await pressControl('Go to SOS');
    await skipStages(5);

    expect(screen.getByRole('heading', { name: 'This is a wave' })).toBeOnTheScreen();
    expect(screen.queryByText(/Eat something/)).toBeNull();
  });

  it('shows the starter in place of an edited plan', async () => {
    const { sqlite } = await launchLocked();
    sqlite.selectRows(`UPDATE plans SET steps = '["Call Maya"]'`);

    await pressControl('Go to SOS');
    await pressAnswer('No reply');
    await skipStages(3);

    expect(screen.getByText('Close the chat for now.')).toBeOnTheScreen();
  });

  async function lockOverTypedFear() {
    const environment = await enableLock();
    await pressControl('SOS');
    await pressControl('Close');
    await typeText(FEAR_QUESTION, 'I will be fired');
    await backgroundApp(environment, MINUTE_MS);
    return environment;
  }

  it('removes typed text from the closing screen', async () => {
    await lockOverTypedFear();

    expect(screen.getByLabelText(FEAR_QUESTION)).toHaveDisplayValue('');
  });

  it('removes text that was typed while already locked', async () => {
    const environment = await lockOverTypedFear();
    await typeText(FEAR_QUESTION, 'She will leave');

    await backgroundApp(environment, MINUTE_MS);

    expect(screen.getByLabelText(FEAR_QUESTION)).toHaveDisplayValue('');
  });
});

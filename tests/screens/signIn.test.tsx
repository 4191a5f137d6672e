import { screen } from 'expo-router/testing-library';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { ACCOUNT_URL, EMAIL, getReceivedCode, requestCode } from '../support/account';
import {
  advanceTimers,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

const RETRY_MESSAGE = 'We couldn’t reach Leeward. Check your connection and try again.';

describe('the email step', () => {
  it('says that entries are not part of the account', async () => {
    await renderApp('onboarded', ACCOUNT_URL);

    expect(screen.getByText(/Your entries aren’t part of your account/)).toBeVisible();
  });

  it('calls no server while signed out', async () => {
    const environment = await createTestEnvironment('trial');
    const spies = ['getEntitlement', 'uploadPurchase'].map((name) =>
      jest.spyOn(environment.fakes.api, name),
    );

    await launchApp(environment, ACCOUNT_URL);

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('rejects several addresses', async () => {
    await renderApp('onboarded', ACCOUNT_URL);

    await requestCode('sam@example.com, alex@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter one email address/);
  });

  it('keeps the address for a retry while offline', async () => {
    const { fakes } = await renderApp('onboarded', ACCOUNT_URL);
    fakes.faults.setState({ network: 'offline' });

    await requestCode();

    expect(screen.getByText(RETRY_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('opens SOS while a request is pending', async () => {
    const { fakes } = await renderApp('onboarded', ACCOUNT_URL);
    fakes.faults.setState({ network: 'slow' });
    await requestCode();

    await pressControl(/^SOS/);

    expect(screen.getByRole('button', { name: /^Skip/ })).toBeVisible();
  });

  it('accepts a code from before a restart', async () => {
    const environment = await renderApp('onboarded', ACCOUNT_URL);
    await requestCode();
    await relaunchApp(environment, ACCOUNT_URL);
    await requestCode();

    await pressControl('I already have a code');
    await typeText('6-digit code', getReceivedCode(environment));

    expect(screen.getByText('You’re signed in')).toBeVisible();
  });

  it('says that sign-in is unavailable in a build without a server', async () => {
    const environment = await createTestEnvironment();
    environment.services.api = { ...environment.fakes.api, isConfigured: false };

    await launchApp(environment, ACCOUNT_URL);

    expect(screen.getByText('Sign-in isn’t available')).toBeVisible();
  });
});

describe('the code step', () => {
  it('accepts input as people type it', async () => {
    const environment = await renderApp('onboarded', ACCOUNT_URL);
    await requestCode(' Sam@Example.com ');
    const code = getReceivedCode(environment);

    await typeText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(screen.getByText('You’re signed in')).toBeVisible();
  });

  it('explains an incorrect code', async () => {
    const environment = await renderApp('onboarded', ACCOUNT_URL);
    await requestCode();

    await typeText('6-digit code', getReceivedCode(environment) === '000000' ? '111111' : '000000');

    expect(screen.getByText(/That code didn’t work/)).toBeVisible();
  });

  it('lets the same code be submitted again after a network failure', async () => {
    const environment = await renderApp('onboarded', ACCOUNT_URL);
    await requestCode();
    environment.fakes.faults.setState({ network: 'offline' });
    await typeText('6-digit code', getReceivedCode(environment));
    environment.fakes.faults.setState({ network: 'online' });

    await pressControl('Sign in');

    expect(screen.getByText('You’re signed in')).toBeVisible();
  });

  it('counts down to a resend', async () => {
    await renderApp('onboarded', ACCOUNT_URL);
    await requestCode();

    await advanceTimers(15 * SECOND_MS);

    expect(screen.getByText('You can ask for a new code in 45 seconds.')).toBeVisible();
  });

  it('restarts the countdown after a resend', async () => {
    await renderApp('onboarded', ACCOUNT_URL);
    await requestCode();
    await advanceTimers(MINUTE_MS);

    await pressControl('Email me a new code');

    expect(screen.getByText('You can ask for a new code in 60 seconds.')).toBeVisible();
  });

  it('returns to the typed address', async () => {
    await renderApp('onboarded', ACCOUNT_URL);
    await requestCode();

    await pressControl('Use a different email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

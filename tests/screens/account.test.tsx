import { screen } from 'expo-router/testing-library';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { encodeFakeProof } from '@/dev/fakes/purchaseProof';
import { ApiError } from '@/types/account';

import {
  advanceTimers,
  backgroundApp,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { createTestEnvironment, type TestEnvironment } from '../support/testEnvironment';

const EMAIL = 'sam@example.com';
const ACCOUNT_URL = '/settings/account';
const RETRY_MESSAGE = 'We couldn’t reach Leeward. Check your connection and try again.';

function getReceivedCode({ fakes }: TestEnvironment) {
  return fakes.api.state.getState().codesByEmail[EMAIL];
}

function getCachedStatus({ keyValueEntries }: TestEnvironment) {
  return JSON.parse(keyValueEntries.get('leeward.entitlement')).status;
}

async function requestCode(email = EMAIL) {
  await typeText('Email', email);
  await pressControl('Email me a code');
}

async function signIn(environment: TestEnvironment) {
  await requestCode();
  await typeText('6-digit code', getReceivedCode(environment));
}

async function renderSignedIn(scenario = 'onboarded') {
  const environment = await renderApp(scenario, ACCOUNT_URL);
  await signIn(environment);
  return environment;
}

async function renderWithAccountPlan() {
  const environment = await renderApp('onboarded', ACCOUNT_URL);
  const { api, clock } = environment.fakes;
  const proof = encodeFakeProof('purchase-1', {
    status: 'active',
    plan: 'yearly',
    trialEndsAt: null,
    currentPeriodEnd: '2028-01-01T00:00:00.000Z',
    checkedAt: clock.getNow().toISOString(),
  });
  await api.uploadPurchase(api.createSession(EMAIL), proof);
  await signIn(environment);
  return environment;
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
}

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

describe('a session', () => {
  it('shows in Settings after a restart', async () => {
    await relaunchApp(await renderSignedIn(), '/settings');

    expect(screen.getByRole('button', { name: 'Account, Signed in' })).toBeVisible();
  });

  it('links the purchase on this phone', async () => {
    await renderSignedIn('trial');

    expect(screen.getByText('Leeward Plus is linked')).toBeVisible();
  });

  it('links a purchase made on another screen', async () => {
    const { fakes } = await renderSignedIn();
    await pressControl(/^No plan is linked/);
    fakes.billing.startTrial();

    await pressControl('Back');

    expect(screen.getByText('Leeward Plus is linked')).toBeVisible();
  });

  it('restores a plan from another phone', async () => {
    expect(getCachedStatus(await renderWithAccountPlan())).toBe('active');
  });

  it.each([
    ['conflict', 'Plus is linked to another account'],
    ['unavailable', 'Plus isn’t linked yet'],
  ])('explains an upload that fails with %s', async (kind, expectedText) => {
    const environment = await renderApp('trial', ACCOUNT_URL);
    jest.spyOn(environment.fakes.api, 'uploadPurchase').mockRejectedValue(new ApiError(kind));

    await signIn(environment);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('survives a network failure', async () => {
    const environment = await renderSignedIn();
    environment.fakes.faults.setState({ network: 'offline' });

    await backgroundApp(environment, MINUTE_MS);

    expect(screen.getByText('You’re signed in')).toBeVisible();
  });

  it('ends when the server has revoked the token', async () => {
    const environment = await renderSignedIn();
    environment.fakes.api.state.setState({ sessions: [] });

    await relaunchApp(environment, ACCOUNT_URL);

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  });
});

describe('Sign out', () => {
  it('revokes the token', async () => {
    const { fakes } = await renderSignedIn();

    await pressControl('Sign out');

    expect(fakes.api.state.getState().sessions).toEqual([]);
  });

  it('removes the token while offline', async () => {
    const { fakes } = await renderSignedIn();
    fakes.faults.setState({ network: 'offline' });

    await pressControl('Sign out');

    expect(await fakes.tokenStorage.readToken()).toBeNull();
  });

  it('ends a plan that came from the account', async () => {
    const environment = await renderWithAccountPlan();

    await pressControl('Sign out');

    expect(getCachedStatus(environment)).toBe('expired');
  });
});

describe('Delete account', () => {
  it('first says that billing continues', async () => {
    await renderSignedIn('trial');

    await pressControl('Delete account');

    expect(screen.getByText(/Billing continues until you cancel/)).toBeOnTheScreen();
  });

  it('removes the linked purchase from the server', async () => {
    const { fakes } = await renderSignedIn('trial');

    await deleteAccount();

    expect(fakes.api.state.getState().purchasesByEmail).toEqual({});
  });

  it('reports a failure while offline', async () => {
    const { fakes } = await renderSignedIn();
    fakes.faults.setState({ network: 'offline' });

    await deleteAccount();

    expect(screen.getByText(/That didn’t delete/)).toBeOnTheScreen();
  });

  it('claims no deletion when the session has ended', async () => {
    const { fakes } = await renderSignedIn();
    fakes.api.state.setState({ sessions: [] });

    await deleteAccount();

    expect(screen.getByText(/Sign in again to delete your account/)).toBeOnTheScreen();
  });
});

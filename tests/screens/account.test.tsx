import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';
import { encodeFakeProof } from '@/dev/fakes/purchaseProof';
import { ApiError } from '@/types/account';

import { ACCOUNT_URL, EMAIL, renderSignedIn, signIn } from '../support/account';
import { backgroundApp, pressControl, relaunchApp, renderApp } from '../support/app';
import { type TestEnvironment } from '../support/testEnvironment';

function getCachedStatus({ keyValueEntries }: TestEnvironment) {
  return JSON.parse(keyValueEntries.get('leeward.entitlement')).status;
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

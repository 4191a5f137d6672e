import { screen } from 'expo-router/testing-library';

import { advanceTimers, launchApp, pressControl, renderApp, runAndFlush } from '../support/app';
import { storeSession, storeSessionWithTrial } from '../support/entitlement';
import { createTestEnvironment } from '../support/testEnvironment';

const START_TRIAL = 'Start my 7-day free trial';
const SLOW_STORE_MS = 4000;

async function openPaywall(billingState = {}, network = 'online') {
  const environment = await createTestEnvironment();
  environment.fakes.billing.state.setState(billingState);
  environment.fakes.faults.setState({ network });
  await launchApp(environment, '/paywall');
  return environment;
}

describe('the offer', () => {
  it('preselects the yearly plan', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, $39.99 a year' })).toBeChecked();
  });

  it('states the terms of the selected plan', async () => {
    await openPaywall();

    await pressControl('Monthly, $5.99 a month', 'radio');

    expect(
      screen.getByText(
        'Free until January 15, then $5.99 a month until you cancel. We’ll remind you on January 13.',
      ),
    ).toBeVisible();
  });

  it('promises no trial to a former subscriber', async () => {
    await renderApp('expired', '/paywall');

    expect(screen.getByRole('button', { name: 'Subscribe for $39.99 a year' })).toBeVisible();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  it('sells nothing to a current subscriber', async () => {
    await renderApp('trial', '/paywall');

    expect(screen.getByRole('heading', { name: 'Plus is yours' })).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('sells nothing while prices load', async () => {
    await openPaywall({}, 'slow');

    expect(screen.getByRole('button', { name: 'Loading prices' })).toBeDisabled();
  });

  it.each(['noPrices', 'unavailable'])(
    'shows only the trial length with storeMode %s',
    async (storeMode) => {
      await openPaywall({ storeMode });

      expect(
        screen.getByText(/^First-time subscribers start with a 7-day free trial/),
      ).toBeVisible();
      expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
    },
  );

  it('loads the prices on Retry', async () => {
    const { fakes } = await openPaywall({}, 'offline');
    fakes.faults.setState({ network: 'online' });

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
  });

  it.each([
    [/^SOS/, '/sos'],
    ['Terms', '/legal/terms'],
    ['Privacy', '/legal/privacy'],
    ['Close', '/'],
  ])('%s opens %s while offline', async (name, pathname) => {
    await openPaywall({}, 'offline');

    await pressControl(name);

    expect(screen).toHavePathname(pathname);
  });
});

describe('a purchase', () => {
  it('starts a trial of the selected plan', async () => {
    const { fakes } = await openPaywall();
    await pressControl(/^Monthly/, 'radio');

    await pressControl(START_TRIAL);

    expect(fakes.billing.state.getState()).toMatchObject({ status: 'trialing', plan: 'monthly' });
  });

  it('opens one store sheet on a double tap', async () => {
    const { fakes } = await openPaywall();
    const purchase = jest.spyOn(fakes.billing, 'purchase');
    fakes.faults.setState({ network: 'slow' });

    await pressControl(START_TRIAL);
    await pressControl(START_TRIAL);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('is confirmed without waiting for a slow server', async () => {
    const environment = await openPaywall();
    storeSession(environment);
    environment.fakes.faults.setState({ network: 'slow' });

    await pressControl(START_TRIAL);
    await advanceTimers(SLOW_STORE_MS);

    expect(screen.getByText('Free trial ends January 15')).toBeVisible();
  });

  it.each([
    ['pending', /^Your purchase is waiting for approval/],
    ['cancelled', /^No purchase was made/],
    ['unavailable', /^The store couldn’t finish that purchase/],
  ])('that is %s is explained above a usable button', async (purchaseMode, message) => {
    await openPaywall({ purchaseMode });

    await pressControl(START_TRIAL);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
  });

  it('that is approved later turns Plus on', async () => {
    const { fakes } = await openPaywall({ purchaseMode: 'pending' });
    await pressControl(START_TRIAL);

    await runAndFlush(fakes.billing.approvePendingPurchase);

    expect(screen.getByRole('heading', { name: 'Plus is yours' })).toBeVisible();
  });

  it('that cannot be confirmed points to Restore', async () => {
    const { fakes } = await openPaywall();
    jest.spyOn(fakes.billing, 'getEntitlement').mockRejectedValue(new Error('Query failed'));

    await pressControl(START_TRIAL);

    expect(screen.getByText(/^Your purchase went through.*Tap Restore/)).toBeVisible();
  });
});

describe('Restore', () => {
  it('finds a store purchase without an account', async () => {
    const { fakes } = await openPaywall({ storeMode: 'noPrices' });
    fakes.billing.startTrial();

    await pressControl('Restore');

    expect(screen.getByRole('heading', { name: 'Your plan is back' })).toBeVisible();
  });

  it('finds the account’s plan when the store is unavailable', async () => {
    const environment = await openPaywall();
    await storeSessionWithTrial(environment);
    environment.fakes.billing.state.setState({ storeMode: 'unavailable' });

    await pressControl('Restore');

    expect(screen.getByRole('heading', { name: 'Your plan is back' })).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(screen.getByText(/^No active plan was found/)).toBeVisible();
  });

  it('does not report a failed query as no plan', async () => {
    await openPaywall({}, 'offline');

    await pressControl('Restore');

    expect(screen.getByText(/^We couldn’t look for your plan/)).toBeVisible();
  });
});

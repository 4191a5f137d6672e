import { DAY_MS } from '@/constants/time';
import type { Page } from '@playwright/test';

import { test } from './screenshotTest';
import type { FakeBillingState } from '../fakes/billing';
import type { NETWORK_MODES } from '../fakes/faults';

type BillingCommand = 'cancelSubscription' | 'expireSubscription' | 'failRenewal' | 'startTrial';

function setBillingState(page: Page, state: Partial<FakeBillingState>): Promise<void> {
  return page.evaluate((value) => window.leewardFakes.billing.state.setState(value), state);
}

function setNetwork(page: Page, mode: (typeof NETWORK_MODES)[number]): Promise<void> {
  return page.evaluate((network) => window.leewardFakes.faults.setState({ network }), mode);
}

function runBillingCommand(page: Page, command: BillingCommand): Promise<void> {
  return page.evaluate((name) => {
    window.leewardFakes.billing[name]();
    window.leewardFakes.billing.emitUpdate();
  }, command);
}

function signIn(page: Page, email: string): Promise<void> {
  return page.evaluate((address) => {
    const { api, billing, tokenStorage } = window.leewardFakes;
    tokenStorage.state.setState({ token: api.createSession(address) });
    billing.emitUpdate();
  }, email);
}

test('paywall', async ({ app, page, captureScreen }) => {
  await app.open('/settings/subscription', 'onboarded');
  await app.getControl('See Leeward Plus').waitFor();
  await captureScreen('subscription-free');

  await setBillingState(page, { storeMode: 'noPrices' });
  await setNetwork(page, 'slow');
  await app.press('See Leeward Plus');
  await captureScreen('paywall-loading');
  await app.getControl('Retry').waitFor();
  await captureScreen('paywall-no-prices');
  await setBillingState(page, { storeMode: 'ok', purchaseMode: 'cancelled' });
  await setNetwork(page, 'online');
  await app.press('Retry');
  await captureScreen('paywall-offer');

  await app.press('Restore');
  await captureScreen('paywall-nothing-to-restore');
  await setNetwork(page, 'slow');
  await app.press(/free trial$/);
  await captureScreen('paywall-purchasing');
  await page.getByText('No purchase was made').waitFor();
  await captureScreen('paywall-cancelled');
  await setNetwork(page, 'online');
  for (const purchaseMode of ['unavailable', 'pending', 'purchased'] as const) {
    await setBillingState(page, { purchaseMode });
    await app.press(/free trial$/);
    await captureScreen(`paywall-${purchaseMode}`);
  }

  await app.press('Continue');
  await runBillingCommand(page, 'expireSubscription');
  await captureScreen('subscription-ended');
  await app.press('See Leeward Plus');
  await app.press(/^Monthly/, 'radio');
  await captureScreen('paywall-no-trial');
  await setBillingState(page, { status: 'active' });
  await app.press('Restore');
  await captureScreen('paywall-restored');
});

test('subscription', async ({ app, page, captureScreen }) => {
  await app.open('/', 'sample', { api: 'fake' });
  await app.advanceClock(5 * DAY_MS);
  await captureScreen('home-trial-reminder');
  await app.press('Settings');
  await captureScreen('subscription-card');
  await app.press(/^Leeward Plus/);
  await captureScreen('subscription-trial');

  await runBillingCommand(page, 'cancelSubscription');
  await captureScreen('subscription-canceled');
  await signIn(page, 'sam@example.com');
  await signIn(page, 'alex@example.com');
  await captureScreen('subscription-other-account');
  await setBillingState(page, { status: 'none' });
  await signIn(page, 'sam@example.com');
  await captureScreen('subscription-from-account');

  await runBillingCommand(page, 'startTrial');
  await app.advanceClock(7 * DAY_MS);
  await captureScreen('subscription-active');
  await runBillingCommand(page, 'failRenewal');
  await captureScreen('subscription-grace-period');
  await setNetwork(page, 'offline');
  await app.advanceClock(8 * DAY_MS);
  await captureScreen('subscription-unverified');
});

import { MINUTE_MS } from '@/constants/time';
import type { Page } from '@playwright/test';

import { test } from './screenshotTest';
import type { NETWORK_MODES } from '../fakes/faults';
import type { PreviewApp } from '../playwright/previewTest';

const EMAIL = 'sam@example.com';
const LONG_EMAIL = 'samantha.alexandra.featherstonehaugh@students.university.example.com';

async function setNetworkMode(page: Page, mode: (typeof NETWORK_MODES)[number]): Promise<void> {
  await page.evaluate((network) => window.leewardFakes.faults.setState({ network }), mode);
}

async function enterReceivedCode(app: PreviewApp, page: Page, email: string): Promise<void> {
  const codesByEmail = await page.evaluate(
    () => window.leewardFakes.api.state.getState().codesByEmail,
  );
  await app.typeText('6-digit code', codesByEmail[email] ?? '');
  await page.getByText('You’re signed in').waitFor();
}

async function signIn(app: PreviewApp, page: Page, email: string): Promise<void> {
  await app.typeText('Email', email);
  await app.press('Email me a code');
  await enterReceivedCode(app, page, email);
}

test('sign-in', async ({ app, page, captureScreen }) => {
  await app.open('/settings/account', 'trial', { api: 'fake' });
  await app.getControl('Email me a code').waitFor();
  await captureScreen('account-email');
  await app.typeText('Email', 'sam@example');
  await app.press('Email me a code');
  await captureScreen('account-email-invalid');
  await app.typeText('Email', EMAIL);
  await setNetworkMode(page, 'slow');
  await app.press('Email me a code');
  await captureScreen('account-email-sending');
  await page.getByText('We couldn’t reach Leeward').waitFor();
  await captureScreen('account-email-offline');
  await setNetworkMode(page, 'online');
  await app.press('Email me a code');
  await app.press('Use a different email');
  await app.press('Email me a code');
  await captureScreen('account-email-rate-limited');
  await app.press('I already have a code');
  await app.typeText('6-digit code', '482');
  await captureScreen('account-code');
  await app.typeText('6-digit code', '482 913');
  await captureScreen('account-code-invalid');
  await app.advanceClock(MINUTE_MS);
  await app.typeText('6-digit code', '');
  await app.getControl('Email me a new code').waitFor();
  await captureScreen('account-code-resend');
  await enterReceivedCode(app, page, EMAIL);
  await captureScreen('account-linked');
  await app.press('Sign out');
  await captureScreen('account-signed-out');
  await signIn(app, page, LONG_EMAIL);
  await page.getByText('Signed out').waitFor({ state: 'hidden' });
  await captureScreen('account-conflict');
});

test('account without a plan', async ({ app, page, captureScreen }) => {
  await app.open('/settings', 'onboarded', { api: 'fake' });
  await app.press(/^Account/);
  await signIn(app, page, EMAIL);
  await captureScreen('account-no-plan');
  await app.press('Back');
  await setNetworkMode(page, 'offline');
  await app.press(/^Account/);
  await captureScreen('account-offline');
  await app.press('Delete account');
  await captureScreen('account-delete');
  await app.press('Delete my account');
  await captureScreen('account-delete-failed');
  await app.press('Keep it');
  await setNetworkMode(page, 'slow');
  await app.press(/^Couldn’t check your account/);
  await captureScreen('account-checking');
});

test('sign-in without a server', async ({ app, captureScreen }) => {
  await app.open('/settings/account', 'onboarded', { api: 'none' });
  await app.getControl('See my plan').waitFor();
  await captureScreen('account-unavailable');
});

test('legal documents', async ({ app, captureScreen }) => {
  for (const name of ['privacy', 'terms']) {
    await app.open(`/legal/${name}`, 'onboarded');
    await captureScreen(`legal-${name}`);
  }
});

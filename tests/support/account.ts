import { pressControl, renderApp, typeText } from './app';
import { type TestEnvironment } from './testEnvironment';

export const EMAIL = 'sam@example.com';
export const ACCOUNT_URL = '/settings/account';

export function getReceivedCode({ fakes }: TestEnvironment) {
  return fakes.api.state.getState().codesByEmail[EMAIL];
}

export async function requestCode(email = EMAIL) {
  await typeText('Email', email);
  await pressControl('Email me a code');
}

export async function signIn(environment: TestEnvironment) {
  await requestCode();
  await typeText('6-digit code', getReceivedCode(environment));
}

export async function renderSignedIn(scenario = 'onboarded') {
  const environment = await renderApp(scenario, ACCOUNT_URL);
  await signIn(environment);
  return environment;
}

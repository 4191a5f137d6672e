import { screen } from 'expo-router/testing-library';

import { advanceTimers, runAndFlush } from './app';
import type { TestEnvironment } from './testEnvironment';

export function getStepHeading() {
  return screen.getAllByRole('heading')[0];
}

export function expectExitControls() {
  expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Crisis line' })).toBeEnabled();
}

/** Unlike backgroundApp, lets timers fire while the app is in the background. */
export async function advanceTimersInBackground({ fakes }: TestEnvironment, durationMs: number) {
  await runAndFlush(() => fakes.appLifecycle.setStatus('background'));
  await advanceTimers(durationMs);
  await runAndFlush(() => fakes.appLifecycle.setStatus('active'));
}

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { ServicesContext } from '@/hooks/useServices';

import { createTestEnvironment, type TestEnvironment } from './testEnvironment';

const TIMER_STEP_MS = 1000;
const ANSWER_GUARD_MS = 400;

/** Runs action, then the promises, timers due now and renders that it causes. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Mounts the real routes on environment, as a cold start does. */
export async function launchApp(environment: TestEnvironment, initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={environment.services}>{children}</ServicesContext>
    ),
  });
  await runAndFlush();
}

export async function renderApp(scenario: ScenarioName = 'onboarded', initialUrl = '/') {
  const environment = await createTestEnvironment(scenario);
  await launchApp(environment, initialUrl);
  return environment;
}

/** Discards all in-memory state, as a killed process does, and launches again. */
export async function relaunchApp(environment: TestEnvironment, initialUrl = '/') {
  screen.unmount();
  await launchApp(environment, initialUrl);
}

/** Presses the last matching control, which is the topmost when a sheet is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  await runAndFlush(() => fireEvent.press(control));
}

/** Presses twice before the next render. */
export async function doublePressControl(name: string, role = 'button') {
  const control = screen.getByRole(role, { name });
  await runAndFlush(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Like pressControl, after the period in which a new question ignores answers. */
export async function pressAnswer(name: string | RegExp, role = 'button') {
  await advanceTimers(ANSWER_GUARD_MS);
  await pressControl(name, role);
}

export async function typeText(label: string | RegExp, text: string) {
  await runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** toBeChecked does not support Android's switch, which keeps its state in another prop. */
export function isSwitchOn(name: string) {
  const { props } = screen.getByLabelText(name);
  return props.on ?? props.value;
}

export async function setSwitch(name: string, isOn: boolean) {
  await runAndFlush(() => fireEvent(screen.getByLabelText(name), 'valueChange', isOn));
}

/** Runs every timer within durationMs, rendering between them. Suits seconds and minutes. */
export async function advanceTimers(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIMER_STEP_MS)));
  }
}

/** Moves the system time at once and fires one minute tick. Suits hours and days. */
export async function advanceClock({ fakes }: TestEnvironment, durationMs: number) {
  await runAndFlush(() => fakes.clock.advanceBy(durationMs));
}

/** Sends the app to the background for durationMs and back to the foreground. */
export async function backgroundApp(environment: TestEnvironment, durationMs = 0) {
  await runAndFlush(() => environment.fakes.appLifecycle.setStatus('background'));
  await advanceClock(environment, durationMs);
  await runAndFlush(() => environment.fakes.appLifecycle.setStatus('active'));
}

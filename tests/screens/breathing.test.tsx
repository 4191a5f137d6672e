import { screen } from 'expo-router/testing-library';

import { advanceTimers, pressAnswer, pressControl, relaunchApp, renderApp } from '../support/app';
import {
  advanceTimersInBackground,
  expectExitControls,
  getStepHeading,
} from '../support/exercises';

async function startSession(paceName = /^4-6/) {
  const environment = await renderApp('onboarded', '/breathing');
  await pressControl(paceName, 'radio');
  await pressControl('Start');
  return environment;
}

it('defaults to the pace without a hold', async () => {
  await renderApp('onboarded', '/breathing');

  expect(screen.getByRole('radio', { name: /^4-6/ })).toBeChecked();
});

it('remembers the last choice after a relaunch', async () => {
  const environment = await renderApp('onboarded', '/breathing');
  await pressControl(/^4-4/, 'radio');
  await pressControl('3 min', 'radio');

  await relaunchApp(environment, '/breathing');
  await pressControl('Start');

  expect(screen.getByText('Breath 1 of 23')).toBeOnTheScreen();
});

it('shows the caution before a 4-7-8 session', async () => {
  await renderApp('onboarded', '/breathing');

  await pressControl(/^4-7-8/, 'radio');

  expect(screen.getByText(/heart or lung condition/)).toBeOnTheScreen();
});

it.each([
  [/^4-4/, 63_999, 'Breathe out'],
  [/^4-4/, 64_000, 'You made some room'],
  [/^4-7-8/, 5000, 'Hold'],
  [/^4-7-8/, 76_000, 'You made some room'],
])('one minute of %s shows, after %i ms, "%s"', async (paceName, elapsedMs, expectedHeading) => {
  await startSession(paceName);

  await advanceTimers(elapsedMs);

  expect(getStepHeading()).toHaveTextContent(expectedHeading);
});

it('resumes where it was paused', async () => {
  await startSession();
  await advanceTimers(12_000);

  await pressControl('Pause');
  await advanceTimers(30_000);
  await pressControl('Resume');

  expect(screen.getByText('Breath 2 of 6')).toBeOnTheScreen();
});

it('pauses in the background', async () => {
  const environment = await startSession();

  await advanceTimersInBackground(environment, 70_000);

  expect(screen.getByText('Breath 1 of 6')).toBeOnTheScreen();
});

it('keeps the screen awake through 40 s', async () => {
  const { fakes } = await startSession();
  const tagCounts = new Set();
  fakes.device.state.subscribe(({ keepAwakeTags }) => tagCounts.add(keepAwakeTags.length));

  await advanceTimers(40_000);

  expect([...tagCounts]).toEqual([1]);
});

it.each(['Close', 'Finish', 'Pause'])('releases keep-awake on %s', async (name) => {
  const { fakes } = await startSession();

  await pressAnswer(name);

  expect(fakes.device.state.getState().keepAwakeTags).toEqual([]);
});

it('ignores a second tap that lands on Finish', async () => {
  await startSession();

  await pressControl('Finish');

  expect(getStepHeading()).toHaveTextContent('Breathe in');
});

it('switches to grounding in one tap', async () => {
  await startSession();

  await pressControl('Try grounding instead');

  expect(getStepHeading()).toHaveTextContent('5-4-3-2-1 grounding');
});

it('has the exit controls on each step', async () => {
  await renderApp('onboarded', '/breathing');

  for (const name of ['Start', 'Finish', 'Done']) {
    expectExitControls();
    await pressAnswer(name);
  }
});

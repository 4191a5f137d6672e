import { screen } from 'expo-router/testing-library';

import { advanceTimers, launchApp, pressControl, renderApp, runAndFlush } from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

it('registers the action before onboarding', async () => {
  const { fakes } = await renderApp('fresh');

  expect(fakes.quickActions.state.getState().isRegistered).toBe(true);
});

it.each(['fresh', 'onboarded'])('opens SOS on a cold start of scenario %s', async (scenario) => {
  const environment = await createTestEnvironment(scenario);
  environment.fakes.quickActions.selectSosAction();

  await launchApp(environment);

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
});

it('starts one episode per selection', async () => {
  const { fakes, listRows } = await renderApp();

  await runAndFlush(fakes.quickActions.selectSosAction);

  expect(listRows('episodes')).toHaveLength(1);
});

it('restarts an SOS that was left on its closing screen', async () => {
  const { fakes } = await renderApp();
  await runAndFlush(fakes.quickActions.selectSosAction);
  await pressControl('Close');
  await advanceTimers(1000);

  await runAndFlush(fakes.quickActions.selectSosAction);

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';

import {
  launchApp,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  setSwitch,
  typeText,
} from '../support/app';
import { getStepHeading } from '../support/exercises';
import { completeSos } from '../support/sos';
import { createTestEnvironment } from '../support/testEnvironment';

describe('with an expired entitlement', () => {
  it('check 2: SOS saves an episode', async () => {
    await renderApp('expired', '/tools');

    await pressControl('SOS');
    await completeSos(8, 4);

    expect(screen.getByText('Saved · from 8 to 4')).toBeOnTheScreen();
  });

  it('check 2: Breathing starts', async () => {
    await renderApp('expired', '/tools');

    await pressControl(/^Breathing/);
    await pressControl('Start');

    expect(getStepHeading()).toHaveTextContent('Breathe in');
  });

  it('check 2: the Drawer parks a draft', async () => {
    const { listRows } = await renderApp('expired', '/tools');

    await pressControl(/^The Drawer/);
    await pressControl('Write it out');
    await typeText('Your message', 'You could have told me first');
    await pressControl('Park it');
    await pressAnswer(/^20 minutes/);

    expect(listRows('drafts').at(-1)).toMatchObject({
      body: 'You could have told me first',
      state: 'parked',
    });
  });
});

it.each([
  [/^Defusion/, 'What’s the thought?'],
  [/^DBT skills/, 'DBT skills'],
  [/^Plans/, 'Plans'],
  [/^Permission Slips/, 'Permission Slips'],
  [/^Safety plan/, /safety plan/i],
])('%s on the Tools tab opens its screen', async (name, expectedHeading) => {
  await renderApp('onboarded', '/tools');

  await pressControl(name);

  expect(getStepHeading()).toHaveTextContent(expectedHeading);
});

it('returns from a running exercise to the Tools tab on Back', async () => {
  const { fakes } = await renderApp('onboarded', '/tools');
  await pressControl(/^Breathing/);
  await pressControl('Start');

  await runAndFlush(fakes.appLifecycle.pressBack);

  expect(getStepHeading()).toHaveTextContent('Tools');
});

async function submitThought() {
  await typeText('The thought', 'I am too much');
  await pressAnswer('Continue');
}

describe.each([
  ['/breathing', () => pressAnswer('Start'), 'Breathe in'],
  ['/defusion', submitThought, 'Take one step back'],
  ['/skill/stop', () => pressAnswer('Start'), 'Stop'],
])('%s', (route, startExercise, expectedHeading) => {
  it('starts with no profile', async () => {
    await renderApp('fresh', route);

    await startExercise();

    expect(getStepHeading()).toHaveTextContent(expectedHeading);
  });

  it('starts while the app is locked', async () => {
    const environment = await renderApp('onboarded', '/settings');
    await setSwitch('App lock', true);
    await relaunchApp(environment, route);

    await startExercise();

    expect(getStepHeading()).toHaveTextContent(expectedHeading);
  });

  it.each(['failing', 'hanging'])('starts with %s storage', async (mode) => {
    const environment = await createTestEnvironment();
    environment.fakes.faults.setState({ database: mode, keyValueStorage: mode });
    await launchApp(environment, route);

    await startExercise();

    expect(getStepHeading()).toHaveTextContent(expectedHeading);
  });
});

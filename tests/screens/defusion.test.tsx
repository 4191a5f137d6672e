import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';

import {
  advanceTimers,
  backgroundApp,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  setSwitch,
  typeText,
} from '../support/app';
import {
  advanceTimersInBackground,
  expectExitControls,
  getStepHeading,
} from '../support/exercises';

const THOUGHT = 'I’m a “burden”, honestly.';
const RATING_HEADING = 'How believable is it right now?';

async function openWordStep(thought = THOUGHT) {
  const environment = await renderApp('onboarded', '/defusion');
  await typeText('The thought', thought);
  await pressAnswer('Continue');
  await pressAnswer('Continue');
  return environment;
}

async function openMethod(name: RegExp) {
  const environment = await openWordStep();
  await pressControl('burden', 'radio');
  await pressAnswer('That’s the one');
  await pressAnswer(name);
  return environment;
}

describe('the thought', () => {
  beforeEach(() => renderApp('onboarded', '/defusion'));

  it('points thoughts of self-harm to a crisis line before any input', () => {
    expect(screen.getByText(/suicide or hurting yourself/)).toBeOnTheScreen();
  });

  it.each([
    ['whitespace', '  \n'],
    ['201 characters', 'a'.repeat(201)],
  ])('cannot continue with %s', async (_, thought) => {
    await typeText('The thought', thought);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('says how far it is over the limit', async () => {
    await typeText('The thought', 'a'.repeat(203));

    expect(screen.getByRole('alert')).toHaveTextContent(/Take out 3 characters/);
  });

  it('is still there after going back to edit it', async () => {
    await typeText('The thought', THOUGHT);
    await pressAnswer('Continue');

    await pressAnswer('Edit the thought');

    expect(screen.getByLabelText('The thought')).toHaveDisplayValue(THOUGHT);
  });

  it('is not skipped past by a double tap', async () => {
    await typeText('The thought', THOUGHT);

    await pressAnswer('Continue');
    await pressControl('Continue');

    expect(getStepHeading()).toHaveTextContent('Take one step back');
  });
});

describe('the word', () => {
  it.each([
    ['one word', 'Useless!', 'Useless'],
    ['200 letters', 'a'.repeat(200), 'a'.repeat(200)],
  ])('can be tapped in a thought of %s', async (_, thought, word) => {
    await openWordStep(thought);

    await pressControl(word, 'radio');
    await pressAnswer('That’s the one');

    expect(getStepHeading()).toHaveTextContent('Loosen its grip');
  });

  it('is typed for a script without spaces', async () => {
    await openWordStep('私はみんなの迷惑だ');

    await typeText('The word that stings', '迷惑');
    await pressAnswer('That’s the one');

    expect(screen.getByText('迷惑')).toBeOnTheScreen();
  });

  it('is cleared by "Pick another word"', async () => {
    await openMethod(/^Pick another word/);

    expect(screen.getByRole('button', { name: 'That’s the one' })).toBeDisabled();
  });
});

describe('repetition', () => {
  it.each([
    [29_999, 'Say it on each pulse'],
    [30_000, RATING_HEADING],
  ])('after %i ms shows "%s"', async (elapsedMs, expectedHeading) => {
    await openMethod(/^Repeat it/);

    await advanceTimers(elapsedMs);

    expect(getStepHeading()).toHaveTextContent(expectedHeading);
  });

  it('plays one haptic a second', async () => {
    const { fakes } = await openMethod(/^Repeat it/);
    await runAndFlush(() => fakes.device.state.setState({ playedHaptics: [] }));

    await advanceTimers(5000);

    expect(fakes.device.state.getState().playedHaptics).toHaveLength(5);
  });

  it('pauses in the background', async () => {
    const environment = await openMethod(/^Repeat it/);

    await advanceTimersInBackground(environment, 40_000);
    await advanceTimers(1000);

    expect(screen.getByText('29 seconds')).toBeOnTheScreen();
  });
});

it('closes with the reframe that the user wrote', async () => {
  await openMethod(/^Reframe it/);
  await typeText('In your own words', 'I am allowed to need people');

  await pressAnswer('Continue');
  await pressAnswer('Skip');

  expect(screen.getByText('I am allowed to need people')).toBeOnTheScreen();
});

it('does not treat the highest rating as a failure', async () => {
  await openMethod(/^Repeat it/);
  await pressAnswer('Next');

  await pressAnswer('10 out of 10', 'radio');

  expect(screen.getByText(/You didn’t do it wrong/)).toBeOnTheScreen();
});

it('stores nothing', async () => {
  const { keyValueEntries, sqlite } = await openMethod(/^Repeat it/);
  await pressAnswer('Next');
  await pressAnswer('3 out of 10', 'radio');

  const storedText = [Buffer.from(sqlite.exportBytes()), ...keyValueEntries.values()].join();

  expect(storedText).not.toContain('burden');
});

it('has the exit controls on each step', async () => {
  await renderApp('onboarded', '/defusion');
  await typeText('The thought', THOUGHT);
  const controls = [
    ['Continue'],
    ['Continue'],
    ['burden', 'radio'],
    ['That’s the one'],
    [/^Repeat it/],
    ['Next'],
    ['Skip'],
    ['Done'],
  ];

  for (const [name, role] of controls) {
    expectExitControls();
    await pressAnswer(name, role);
  }
});

it('removes the thought from the screen when the app locks', async () => {
  const environment = await renderApp('onboarded', '/settings');
  await setSwitch('App lock', true);
  await relaunchApp(environment, '/defusion');
  await typeText('The thought', THOUGHT);

  await backgroundApp(environment, MINUTE_MS);

  expect(screen.getByLabelText('The thought')).toHaveDisplayValue('');
});

import { screen } from 'expo-router/testing-library';

import {
  advanceTimers,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { skipStages } from '../support/sos';

async function openQuestions() {
  const environment = await renderApp('fresh');
  await pressControl('Skip for now');
  return environment;
}

async function answerQuestion(name, role = 'radio') {
  await pressControl(name, role);
  await pressControl('Continue');
}

async function finishFromSummary() {
  await pressControl('Continue');
  await pressControl('I understand');
}

it('ends the trial breath after 10 seconds', async () => {
  await renderApp('fresh');

  await pressControl('Try one breath');
  await advanceTimers(10_000);

  expect(screen.getByRole('heading', { name: 'That’s one breath' })).toBeOnTheScreen();
});

it('builds the profile from the six answers', async () => {
  const { keyValueEntries } = await openQuestions();

  await answerQuestion(/^The wait/, 'checkbox');
  await answerQuestion(/^Night/);
  await answerQuestion(/^Pull away/);
  await answerQuestion(/^Morning/);
  await answerQuestion('Ireland');
  await typeText('A line to yourself', ' Sleep first. ');
  await pressControl('Continue');
  await finishFromSummary();

  expect(JSON.parse(keyValueEntries.get('leeward.profile'))).toMatchObject({
    triggers: ['the_wait'],
    usualTime: 'night',
    reactionStyle: 'withdraw',
    checkInTime: '09:00',
    crisisRegion: 'IE',
    copingStatement: 'Sleep first.',
  });
});

it('reaches Home with every question skipped', async () => {
  await openQuestions();

  await skipStages(6);
  await finishFromSummary();

  expect(screen).toHavePathname('/');
});

it('does not appear on the next launch', async () => {
  const environment = await openQuestions();
  await skipStages(6);
  await finishFromSummary();

  await relaunchApp(environment);

  expect(screen).toHavePathname('/');
});

it('keeps a selection while SOS is open', async () => {
  await openQuestions();
  await pressControl(/^Criticism/, 'checkbox');

  await pressControl('SOS');
  await pressControl('Close');
  await pressAnswer('Done');

  expect(screen.getByRole('checkbox', { name: /^Criticism/ })).toBeChecked();
});

it('returns to the previous question on Back', async () => {
  await openQuestions();
  await skipStages(2);

  await pressControl('Back');

  expect(screen).toHavePathname('/onboarding/question/usualTime');
});

it('offers the notification permission after a check-in time is chosen', async () => {
  const { fakes } = await openQuestions();
  await skipStages(3);

  await pressControl(/^Evening/, 'radio');
  await pressControl('Notify me');

  expect(fakes.notifier.state.getState().permission).toBe('granted');
});

it('reports a profile that cannot be saved', async () => {
  const { fakes } = await openQuestions();
  await skipStages(6);
  fakes.faults.setState({ keyValueStorage: 'readOnly' });

  await finishFromSummary();

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
});

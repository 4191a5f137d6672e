import { screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { STARTER_PLANS } from '@/content/starterPlans';
import { upsertPlan } from '@/services/database/planRepository';

import {
  advanceClock,
  doublePressControl,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/app';
import { FOLLOW_UP_CARD, insertFear, logEpisode } from '../support/journal';
import { createTestEnvironment } from '../support/testEnvironment';

async function renderDueFollowUp() {
  const environment = await createTestEnvironment();
  const episode = await insertFear(environment, {}, { category: 'criticism' });
  await launchApp(environment);
  return { ...environment, episode };
}

function queryCard() {
  return screen.queryByRole('button', { name: FOLLOW_UP_CARD });
}

async function answerFollowUp(answerLabel) {
  await pressControl(FOLLOW_UP_CARD);
  await pressControl(answerLabel, 'radio');
  await pressControl('Add to my evidence');
}

async function postponeForThreeDays(environment, buttonLabel) {
  for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
    await pressControl(FOLLOW_UP_CARD);
    await pressControl(buttonLabel);
    await advanceClock(environment, DAY_MS);
  }
}

describe('asking', () => {
  it('names the day on Home, without the fear', async () => {
    await renderDueFollowUp();

    expect(screen.getByText('A worry from Wednesday')).toBeVisible();
    expect(screen.queryByText(/stop replying/)).toBeNull();
  });

  it('opens the question from its notification', async () => {
    const environment = await createTestEnvironment();
    const { notifier } = environment.fakes;
    notifier.state.setState({ permission: 'granted' });
    await launchApp(environment);
    await logEpisode('I will be fired');
    await advanceClock(environment, 48 * HOUR_MS);

    await runAndFlush(() => notifier.tapNotification(notifier.state.getState().delivered[0]));

    expect(screen.getByText('“I will be fired”')).toBeVisible();
  });

  it('says so when the follow-up does not exist', async () => {
    await renderApp('onboarded', '/follow-up/unknown');

    expect(screen.getByRole('heading', { name: 'Nothing to answer here' })).toBeVisible();
  });
});

describe('postponing', () => {
  it.each(['Not now', 'Don’t know yet'])(
    'still hides the card 23 hours after "%s"',
    async (buttonLabel) => {
      const environment = await renderDueFollowUp();
      await pressControl(FOLLOW_UP_CARD);

      await pressControl(buttonLabel);
      await advanceClock(environment, 23 * HOUR_MS);

      expect(screen).toHavePathname('/');
      expect(queryCard()).toBeNull();
    },
  );

  it('dismisses the follow-up after the third "Not now"', async () => {
    const environment = await renderDueFollowUp();

    await postponeForThreeDays(environment, 'Not now');

    expect(environment.listRows('episodes')).toMatchObject([{ followUpState: 'dismissed' }]);
  });

  it('keeps asking after a third "Don’t know yet"', async () => {
    const environment = await renderDueFollowUp();

    await postponeForThreeDays(environment, 'Don’t know yet');

    expect(queryCard()).toBeVisible();
  });

  it('takes the answer to a dismissed follow-up from its episode', async () => {
    const environment = await renderDueFollowUp();
    await postponeForThreeDays(environment, 'Not now');
    await relaunchApp(environment, `/episode/${environment.episode.id}`);

    await pressControl(/^Answer/);
    await pressControl('Partly', 'radio');
    await pressControl('Add to my evidence');

    expect(environment.listRows('episodes')).toMatchObject([{ followUpState: 'answered' }]);
  });

  it('is not offered before the follow-up is due', async () => {
    const environment = await createTestEnvironment();
    const episode = await insertFear(environment, {}, { startedAt: new Date().toISOString() });

    await launchApp(environment, `/follow-up/${episode.id}`);

    expect(screen.getByText('Today you were afraid that')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });
});

describe('answering', () => {
  it.each(['It happened', 'Partly'])('shows no statistic after "%s"', async (answerLabel) => {
    await renderDueFollowUp();

    await answerFollowUp(answerLabel);

    expect(screen.getByRole('heading', { name: 'Saved' })).toBeVisible();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('shows the user’s plan for the category after "It happened"', async () => {
    const { database } = await renderDueFollowUp();
    await database.write((connection) =>
      upsertPlan(connection, { ...STARTER_PLANS.criticism, steps: ['Call Maya'] }),
    );

    await answerFollowUp('It happened');

    expect(screen.getByText('Call Maya')).toBeVisible();
  });

  it('links to Radical acceptance after "Partly"', async () => {
    await renderDueFollowUp();
    await answerFollowUp('Partly');

    await pressControl(/^Radical acceptance/);

    expect(screen).toHavePathname('/skill/radical-acceptance');
  });

  it('shows Fear Accuracy after "It didn’t happen"', async () => {
    await renderDueFollowUp();

    await answerFollowUp('It didn’t happen');

    expect(screen.getByText('0%')).toBeVisible();
  });

  it('makes one Evidence entry from a double tap', async () => {
    const { listRows } = await renderDueFollowUp();
    await pressControl(FOLLOW_UP_CARD);
    await pressControl('Partly', 'radio');

    await doublePressControl('Add to my evidence');

    expect(listRows('evidence')).toHaveLength(1);
  });

  it('keeps the note after a failed write', async () => {
    const { fakes } = await renderDueFollowUp();
    await pressControl(FOLLOW_UP_CARD);
    await pressControl('Partly', 'radio');
    await typeText('Note (optional)', 'She replied late');
    fakes.faults.setState({ database: 'readOnly' });

    await pressControl('Add to my evidence');

    expect(screen.getByText(/^That didn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('She replied late');
  });

  it('updates the same Evidence entry with a new answer', async () => {
    const environment = await createTestEnvironment();
    const episode = await insertFear(environment, { outcome: 'happened' });
    await launchApp(environment, `/episode/${episode.id}`);

    await pressControl(/^Change answer/);
    await pressControl('Partly', 'radio');
    await typeText('Note (optional)', 'She replied late');
    await pressControl('Update my evidence');

    expect(environment.listRows('evidence')).toMatchObject([
      { outcome: 'partly', outcomeNote: 'She replied late' },
    ]);
  });
});

import { screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/constants/time';

import { advanceClock, launchApp, pressControl, renderApp } from '../support/app';
import { FOLLOW_UP_CARD, insertFear, logEpisode } from '../support/journal';
import { saveFearThroughSos } from '../support/sos';
import { createTestEnvironment } from '../support/testEnvironment';

async function answerDidNotHappen(environment) {
  await logEpisode('I will be fired');
  await advanceClock(environment, 48 * HOUR_MS);
  await pressControl(FOLLOW_UP_CARD);
  await pressControl('It didn’t happen', 'radio');
  await pressControl('Add to my evidence');
}

it('check 4: answering a due follow-up creates an Evidence entry', async () => {
  const environment = await renderApp();

  await answerDidNotHappen(environment);

  const [episode] = environment.listRows('episodes');
  expect(environment.listRows('evidence')).toMatchObject([
    { episodeId: episode.id, prediction: 'I will be fired', outcome: 'didnt' },
  ]);
});

it('check 4: the answer updates Fear Accuracy', async () => {
  const environment = await createTestEnvironment();
  await insertFear(environment, { outcome: 'happened' });
  await launchApp(environment);

  await answerDidNotHappen(environment);
  await pressControl('See my evidence');

  expect(screen).toHavePathnameWithParams('/journal?section=evidence');
  expect(screen.getByText('50%')).toBeVisible();
});

it.each([
  [47, 0],
  [48, 1],
])(
  'check 10: with notifications denied, Home after %i hours has %i follow-up cards',
  async (hourCount, expectedCount) => {
    const environment = await createTestEnvironment();
    environment.fakes.notifier.state.setState({ permission: 'denied' });
    await launchApp(environment);
    await saveFearThroughSos('I will be fired');

    await advanceClock(environment, hourCount * HOUR_MS);

    expect(screen.queryAllByRole('button', { name: FOLLOW_UP_CARD })).toHaveLength(expectedCount);
  },
);

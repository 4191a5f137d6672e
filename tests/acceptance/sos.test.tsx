import { screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/constants/time';

import { launchApp, pressAnswer, pressControl, renderApp, typeText } from '../support/app';
import { completeSos, FEAR_QUESTION, skipStages } from '../support/sos';
import { createTestEnvironment } from '../support/testEnvironment';

async function openSosOnOfflineInstall() {
  const environment = await createTestEnvironment('fresh');
  environment.fakes.faults.setState({ network: 'offline' });
  await launchApp(environment);
  await pressControl(/^SOS/);
  return environment;
}

it('check 1: a fresh offline install shows the first SOS step without any delay', async () => {
  await openSosOnOfflineInstall();

  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeVisible();
});

it('check 1: skipping every step saves an episode with source sos', async () => {
  const { listRows } = await openSosOnOfflineInstall();

  await skipStages(7);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(listRows('episodes')).toMatchObject([
    { source: 'sos', category: 'other', intensityBefore: null, intensityAfter: null },
  ]);
});

it('check 3: a feared outcome is pending until 48 hours after endedAt', async () => {
  const { listRows } = await renderApp('onboarded', '/sos');
  await completeSos();

  await typeText(FEAR_QUESTION, 'They will stop replying');
  await pressAnswer('Done');

  const [episode] = listRows('episodes');
  expect(episode.followUpState).toBe('pending');
  expect(Date.parse(episode.followUpDueAt) - Date.parse(episode.endedAt)).toBe(48 * HOUR_MS);
});

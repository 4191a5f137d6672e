import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/constants/time';

import { advanceClock, pressAnswer, pressControl, renderApp } from '../support/app';
import { fillQuickLog } from '../support/journal';
import { buildEpisodes, renderPatterns } from '../support/patterns';

const HEATMAP_NAME = /^Episodes by time of day/;

async function checkInWithMissedFourthDay() {
  const environment = await renderApp();
  for (const elapsedDayCount of [0, 1, 1, 2]) {
    await advanceClock(environment, elapsedDayCount * DAY_MS);
    await pressControl('Okay', 'radio');
  }
}

it('check 5: locks the fingerprint at 2 episodes', async () => {
  await renderPatterns({ episodes: buildEpisodes(2) });

  expect(screen.getByText('1 more entry to unlock')).toBeOnTheScreen();
});

it('check 5: shows the fingerprint chart after a third episode', async () => {
  await renderPatterns({ episodes: buildEpisodes(2, { category: 'the_wait' }) });

  await pressControl('Log an episode');
  await fillQuickLog();
  await pressControl('Save');
  await pressAnswer('Done');

  expect(screen.getByRole('img', { name: 'The wait: 3' })).toBeOnTheScreen();
});

it('check 6: locks the time pattern at 4 episodes', async () => {
  await renderPatterns({ episodes: buildEpisodes(4) });

  expect(
    screen.getByRole('progressbar', { name: 'Time pattern: 4 of 5 entries' }),
  ).toBeOnTheScreen();
});

it('check 6: shows the time pattern at 5 episodes', async () => {
  await renderPatterns({ episodes: buildEpisodes(5) });

  expect(screen.getByRole('img', { name: HEATMAP_NAME })).toBeOnTheScreen();
});

it('check 6: locks resilience at 9 episodes', async () => {
  await renderPatterns({ episodes: buildEpisodes(9) });

  expect(
    screen.getByRole('progressbar', { name: 'Resilience: 9 of 10 entries' }),
  ).toBeOnTheScreen();
});

it('check 6: shows the resilience score at 10 episodes', async () => {
  await renderPatterns({ episodes: buildEpisodes(10, { intensityBefore: 8, intensityAfter: 2 }) });

  expect(screen.getByText('Your last 30 days add up to 45 of 100.')).toBeOnTheScreen();
});

it('check 7: counts 4 days after a missed fourth day', async () => {
  await checkInWithMissedFourthDay();

  expect(screen.getByText('4 days checked in')).toBeOnTheScreen();
});

it('check 7: shows no reset message after a missed day', async () => {
  await checkInWithMissedFourthDay();

  expect(screen.queryByText(/reset|streak|missed|broke|lost|start over/i)).toBeNull();
});

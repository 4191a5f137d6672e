import { screen } from 'expo-router/testing-library';

import { buildEpisode } from '@/dev/scenarios/builders';

import {
  advanceTimers,
  launchApp,
  pressAnswer,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/app';
import { skipStages } from '../support/sos';
import { createTestEnvironment } from '../support/testEnvironment';

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('timing', () => {
  it.each([
    [105_900, 'This is a wave'],
    [106_000, 'How strong is it now?'],
    [200_000, 'How strong is it now?'],
  ])('after %i ms with no touch shows "%s"', async (elapsedMs, heading) => {
    await renderApp('onboarded', '/sos');

    await advanceTimers(elapsedMs);

    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  it.each(['Pause', 'Crisis line'])('stops the timer after %s is pressed', async (name) => {
    await renderApp('onboarded', '/sos');

    await pressControl(name);
    await advanceTimers(9000);

    expect(screen.getByText('What happened?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('stops the timer in the background', async () => {
    const { fakes } = await renderApp('onboarded', '/sos');

    await runAndFlush(() => fakes.appLifecycle.setStatus('background'));
    await advanceTimers(9000);

    expect(queryHeading('What happened?')).toBeOnTheScreen();
  });

  it('resumes with the remaining time', async () => {
    await renderApp('onboarded', '/sos');
    await advanceTimers(5000);
    await pressControl('Pause');
    await advanceTimers(20_000);

    await pressControl('Resume');
    await advanceTimers(3000);

    expect(queryHeading('How strong is it?')).toBeOnTheScreen();
  });

  it('does not advance with a screen reader', async () => {
    const { fakes } = await renderApp('onboarded', '/sos');

    await runAndFlush(() => fakes.device.state.setState({ isScreenReaderEnabled: true }));
    await advanceTimers(9000);

    expect(queryHeading('What happened?')).toBeOnTheScreen();
  });

  it('ignores an answer within 400 ms of a new question', async () => {
    const { listRows } = await renderApp('onboarded', '/sos');
    await pressAnswer('Criticism');

    await advanceTimers(399);
    await pressControl('3 out of 10', 'radio');

    expect(listRows('episodes')[0].intensityBefore).toBeNull();
  });

  it('accepts an immediate answer to the first question', async () => {
    const { listRows } = await renderApp('onboarded', '/sos');

    await pressControl('Criticism');

    expect(listRows('episodes')[0].category).toBe('criticism');
  });
});

describe('breathing', () => {
  async function runBreathing(durationMs) {
    const { fakes } = await renderApp('onboarded', '/sos');
    await skipStages(2);
    await advanceTimers(durationMs);
    return fakes.device.state;
  }

  it('plays a different haptic for each phase', async () => {
    const state = await runBreathing(10_000);

    expect(state.getState().playedHaptics.slice(-3)).toEqual(['inhale', 'exhale', 'inhale']);
  });

  it('announces each phase', async () => {
    const state = await runBreathing(10_000);

    expect(state.getState().announcements).toEqual(['Breathe in', 'Breathe out', 'Breathe in']);
  });

  it('keeps the screen awake', async () => {
    const state = await runBreathing(39_000);

    expect(state.getState().keepAwakeTags).toHaveLength(1);
  });

  it('releases keep-awake on Close', async () => {
    const state = await runBreathing(1000);

    await pressControl('Close');

    expect(state.getState().keepAwakeTags).toEqual([]);
  });

  it('switches to grounding in one tap', async () => {
    await runBreathing(1000);

    await pressControl('Try grounding instead');

    expect(queryHeading('Find five things you can see')).toBeOnTheScreen();
  });
});

it('releases keep-awake at step 6', async () => {
  const { fakes } = await renderApp('onboarded', '/sos');

  await skipStages(6);

  expect(fakes.device.state.getState().keepAwakeTags).toEqual([]);
});

it('treats Back as Close', async () => {
  const { fakes } = await renderApp('onboarded', '/sos');

  await runAndFlush(() => fakes.appLifecycle.pressBack());

  expect(queryHeading('You stayed with it')).toBeOnTheScreen();
});

it('shows the plan of the chosen category at step 4', async () => {
  await renderApp('onboarded', '/sos');

  await pressAnswer('The wait');
  await skipStages(3);

  expect(screen.getByText('Pick one time to check again.')).toBeOnTheScreen();
});

describe('step 5', () => {
  async function openHistory(ratings) {
    const environment = await createTestEnvironment();
    const episodes = ratings.map(([intensityBefore, intensityAfter], index) =>
      buildEpisode({
        intensityBefore,
        intensityAfter,
        startedAt: `2027-01-0${index + 1}T12:00:00.000Z`,
      }),
    );
    await environment.insertRows('episodes', episodes);
    await launchApp(environment, '/sos');
    await skipStages(5);
  }

  it('shows the latest episode that passed', async () => {
    await openHistory([
      [9, 2],
      [8, 3],
      [10, 8],
      [4, 4],
      [null, 1],
    ]);

    expect(screen.getByLabelText('From 8 before to 3 after')).toBeOnTheScreen();
  });

  it('shows only the count when no episode passed', async () => {
    await openHistory([
      [4, 6],
      [7, null],
    ]);

    expect(screen.getByText('2 times. And you made it to today.')).toBeOnTheScreen();
  });

  it('shows no count on the first use', async () => {
    await openHistory([]);

    expect(screen.queryByText(/times/)).toBeNull();
  });
});

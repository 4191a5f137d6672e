import { screen } from 'expo-router/testing-library';

import { advanceTimers, pressAnswer, pressControl, renderApp, runAndFlush } from '../support/app';
import {
  advanceTimersInBackground,
  expectExitControls,
  getStepHeading,
} from '../support/exercises';

async function startSkill(skillId: string, startLabel = 'Start') {
  const environment = await renderApp('onboarded', `/skill/${skillId}`);
  await pressAnswer(startLabel);
  return environment;
}

describe.each([
  { title: /^TIPP/, caution: /heart or breathing condition/, stepCount: 8 },
  { title: /^STOP/, caution: /If you’re in danger/, stepCount: 4 },
  { title: /^5-4-3-2-1/, caution: /Skip any sense/, stepCount: 5 },
  { title: /^Check the facts/, caution: /Some rejection is real/, stepCount: 6 },
  { title: /^Opposite action/, caution: /someone who is unsafe/, stepCount: 5 },
  { title: /^Radical acceptance/, caution: /doesn’t mean it was okay/, stepCount: 6 },
])('$title', ({ title, caution, stepCount }) => {
  beforeEach(async () => {
    await renderApp('onboarded', '/skills');
    await pressControl(title);
  });

  it('opens on its caution', () => {
    expect(screen.getByText(caution)).toBeOnTheScreen();
  });

  it('has the exit controls on each step', async () => {
    const buttonNames = [
      /^(Start|Include cold and exercise)$/,
      ...Array(stepCount - 1).fill('Next'),
      'Finish',
      'Done',
    ];

    for (const name of buttonNames) {
      expectExitControls();
      await pressAnswer(name);
    }
  });
});

it('starts TIPP at paced breathing unless the user opts in to the rest', async () => {
  await startSkill('tipp', 'Start without cold or exercise');

  expect(getStepHeading()).toHaveTextContent('Breathe in');
});

it('waits while the user fetches something cold', async () => {
  await startSkill('tipp', 'Include cold and exercise');

  await advanceTimers(70_000);

  expect(getStepHeading()).toHaveTextContent('Get something cold');
});

it.each([
  [9999, 'Stop'],
  [10_000, 'Take a step back'],
  [70_000, 'You made a gap'],
])('after %i ms without a touch shows "%s"', async (elapsedMs, expectedHeading) => {
  await startSkill('stop');

  await advanceTimers(elapsedMs);

  expect(getStepHeading()).toHaveTextContent(expectedHeading);
});

it('returns to the previous step', async () => {
  await startSkill('stop');
  await pressAnswer('Next');

  await pressControl('Previous step');

  expect(getStepHeading()).toHaveTextContent('Stop');
});

it('jumps to the selected sense', async () => {
  await startSkill('grounding');

  await pressControl('Smell 2', 'radio');

  expect(getStepHeading()).toHaveTextContent('Find two things you can smell');
});

it('pauses in the background', async () => {
  const environment = await startSkill('stop');

  await advanceTimersInBackground(environment, 20_000);

  expect(getStepHeading()).toHaveTextContent('Stop');
});

it('pauses under the crisis sheet', async () => {
  await startSkill('stop');

  await pressControl('Crisis line');
  await advanceTimers(20_000);

  expect(screen.getByLabelText('Step 1 of 4', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  async function exceedFirstStep() {
    const { fakes } = await startSkill('stop');
    await runAndFlush(() => fakes.device.state.setState({ isScreenReaderEnabled: true }));
    await advanceTimers(11_000);
    return fakes.device.state;
  }

  it('stays on a step whose time is over', async () => {
    await exceedFirstStep();

    expect(getStepHeading()).toHaveTextContent('Stop');
  });

  it('announces the end of the time once', async () => {
    const deviceState = await exceedFirstStep();

    await pressControl('Pause');
    await pressControl('Resume');
    await advanceTimers(1000);

    expect(deviceState.getState().announcements).toEqual([
      'That’s long enough. Move on when you’re ready.',
    ]);
  });
});

it('opens the list for an unknown skill', async () => {
  await renderApp('onboarded', '/skill/constructor');

  expect(screen.getByRole('heading', { name: 'DBT skills' })).toBeOnTheScreen();
});

import { fireEvent, screen } from 'expo-router/testing-library';
import { LineChart } from 'react-native-gifted-charts';

import { buildEpisode, buildEvidence } from '@/dev/scenarios/builders';

import { backgroundApp, launchApp, pressControl, renderApp, runAndFlush } from '../support/app';
import { buildCheckIn } from '../support/checkIns';
import { buildEpisodes, renderPatterns } from '../support/patterns';
import { createTestEnvironment } from '../support/testEnvironment';

const TWO_CHECK_INS = [
  buildCheckIn({ date: '2026-12-20', mood: 2 }),
  buildCheckIn({ date: '2027-01-08', mood: 5 }),
];

function buildAnswers(outcomes: string[]) {
  return outcomes.map((outcome) =>
    buildEvidence({ outcome, answeredAt: '2027-01-05T10:00:00.000Z' }),
  );
}

describe('access', () => {
  it('shows no offer before a chart is ready', async () => {
    await renderPatterns({ episodes: buildEpisodes(2) }, 'onboarded');

    expect(screen.getByText('1 more entry to unlock')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Leeward Plus' })).toBeNull();
  });

  it.each([{ episodes: buildEpisodes(10) }, { check_ins: TWO_CHECK_INS }])(
    'replaces ready charts with one offer for a user who never subscribed (%#)',
    async (rows) => {
      await renderPatterns(rows, 'onboarded');

      expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeOnTheScreen();
      expect(screen.queryAllByRole('img')).toEqual([]);
    },
  );

  it('shows Fear Accuracy to a user who never subscribed', async () => {
    await renderPatterns({ evidence: buildAnswers(['didnt']) }, 'onboarded');

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  it('keeps the charts readable after the subscription expires', async () => {
    await renderApp('expired', '/patterns');

    expect(screen.getByText('“No reply” comes up most: 7 of 18.')).toBeOnTheScreen();
  });
});

describe('fingerprint', () => {
  it('switches to who or where', async () => {
    await renderApp('sample', '/patterns');

    await pressControl('Who or where', 'radio');

    expect(screen.getByRole('img', { name: 'Friend: 6' })).toBeOnTheScreen();
  });

  it('counts the episodes that have no who or where', async () => {
    await renderPatterns({ episodes: [...buildEpisodes(2), buildEpisode({ triggerId: 'work' })] });

    await pressControl('Who or where', 'radio');

    expect(screen.getByText(/^2 episodes have no who or where/)).toBeOnTheScreen();
  });
});

describe('time pattern', () => {
  it('opens its text equivalent', async () => {
    await renderApp('sample', '/patterns');

    await pressControl('Time pattern in words');

    expect(screen.getByText('Sunday: 6 in the evening')).toBeOnTheScreen();
  });

  it('follows the 24-hour clock of the device', async () => {
    const environment = await createTestEnvironment('sample');
    environment.fakes.device.state.setState({ uses24HourClock: true });

    await launchApp(environment, '/patterns');

    expect(screen.getByText('18:00')).toBeOnTheScreen();
  });
});

describe('resilience', () => {
  const ratedEpisodes = buildEpisodes(10, { intensityBefore: 8, intensityAfter: 2 });

  it('shows its three parts', async () => {
    await renderPatterns({
      episodes: ratedEpisodes,
      evidence: buildAnswers(['didnt']),
      check_ins: TWO_CHECK_INS,
    });

    expect(screen.getAllByRole('progressbar').map((bar) => bar.props['aria-label'])).toEqual([
      'Coming down: 30 of 40',
      'Fears checked: 30 of 30',
      'Checking in: 3 of 30',
    ]);
  });

  it('names the missing part of an early estimate', async () => {
    await renderPatterns({ episodes: ratedEpisodes });

    expect(screen.getByText('Early estimate')).toBeOnTheScreen();
    expect(screen.getByText(/counts as half/)).toHaveTextContent(
      'With no recent answered fear, “Fears checked” counts as half for now.',
    );
  });

  it('is no early estimate once every part has data', async () => {
    await renderPatterns({ episodes: ratedEpisodes, evidence: buildAnswers(['didnt']) });

    expect(screen.queryByText('Early estimate')).toBeNull();
  });

  it('explains how it is computed', async () => {
    await renderPatterns({ episodes: ratedEpisodes });

    await pressControl('How resilience works');

    expect(screen.getByText('Coming down · up to 40')).toBeOnTheScreen();
  });
});

describe('Fear Accuracy', () => {
  it('is hidden while no prediction is answered', async () => {
    await renderPatterns({ evidence: [buildEvidence()] });

    expect(screen.queryByText('Fear Accuracy')).toBeNull();
  });

  it('shows 12.5% of 4 as 13% beside the count', async () => {
    await renderPatterns({ evidence: buildAnswers(['partly', 'didnt', 'didnt', 'didnt']) });

    expect(screen.getByText('13%')).toBeOnTheScreen();
    expect(screen.getByText('of what you feared came true, across 4 answers')).toBeOnTheScreen();
  });
});

describe('mood line', () => {
  it('is locked with one check-in', async () => {
    await renderPatterns({ check_ins: [buildCheckIn()] });

    expect(screen.getByText('1 more check-in to unlock')).toBeOnTheScreen();
  });

  it('has a text equivalent', async () => {
    await renderPatterns({ check_ins: TWO_CHECK_INS });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Mood by day. December 20: Low. January 8: Great.',
    );
  });

  it('spaces its points by date', async () => {
    await renderPatterns({ check_ins: TWO_CHECK_INS });

    // 29 intervals of 10 between two insets of 6.
    const layoutEvent = { nativeEvent: { layout: { width: 302 } } };
    await runAndFlush(() => fireEvent(screen.getByTestId('mood-plot'), 'layout', layoutEvent));

    expect(screen.UNSAFE_getByType(LineChart).props).toMatchObject({
      initialSpacing: 106,
      data: [
        { value: 2, spacing: 190 },
        { value: 5, spacing: 0 },
      ],
    });
  });
});

it('recovers from a failed read through Retry', async () => {
  const environment = await renderApp('sample', '/patterns');
  environment.fakes.faults.setState({ database: 'failing' });
  await backgroundApp(environment);
  environment.fakes.faults.setState({ database: 'ok' });

  await pressControl('Retry');

  expect(screen.getByText('From your 18 episodes')).toBeOnTheScreen();
});

it('links to the summary', async () => {
  await renderApp('trial', '/patterns');

  await pressControl(/^Summary for my therapist/);

  expect(screen).toHavePathname('/summary');
});

import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/constants/time';
import { buildEvidence } from '@/dev/scenarios/builders';

import {
  advanceClock,
  doublePressControl,
  launchApp,
  pressControl,
  renderApp,
  typeText,
} from '../support/app';
import { FOLLOW_UP_CARD } from '../support/journal';
import { createTestEnvironment } from '../support/testEnvironment';

const EVIDENCE_URL = '/journal?section=evidence';
const PREDICTION_LABEL = 'What are you afraid will happen?';

async function renderTypedPrediction() {
  const environment = await renderApp('trial', '/evidence/new');
  await typeText(PREDICTION_LABEL, 'No one will come');
  return environment;
}

async function renderStoredPrediction(scenario) {
  const environment = await createTestEnvironment(scenario);
  const evidence = buildEvidence();
  await environment.insertRows('evidence', [evidence]);
  await launchApp(environment, `/evidence/${evidence.id}`);
  return {
    findStoredRow: () => environment.listRows('evidence').find(({ id }) => id === evidence.id),
  };
}

describe('list', () => {
  it('offers an answer for each waiting fear or prediction', async () => {
    await renderApp('sample', EVIDENCE_URL);

    const [manualButton, episodeButton] = screen.getAllByRole('button', { name: /^Answer:/ });

    expect(manualButton).toHaveAccessibleName('Answer: No one will come to my birthday dinner.');
    expect(episodeButton).toHaveAccessibleName('Answer: They’ve already picked someone else.');
  });

  it('opens the episode of a fear', async () => {
    await renderApp('sample', EVIDENCE_URL);

    await pressControl(/off the project/);

    expect(screen.getByRole('heading', { name: 'Criticism' })).toBeVisible();
  });

  it('shows a new prediction after Save', async () => {
    await renderApp('trial', EVIDENCE_URL);
    await pressControl('Add a prediction');
    await typeText(PREDICTION_LABEL, 'No one will come');

    await pressControl('Save prediction');

    expect(screen.getByText('“No one will come”')).toBeVisible();
  });
});

describe('new prediction', () => {
  it.each([
    [4, 0],
    [5, 1],
  ])(
    'due in 5 days: after %i days, Home has %i follow-up cards',
    async (dayCount, expectedCount) => {
      const environment = await renderTypedPrediction();
      await typeText('Day to check', '2027-01-13');
      await pressControl('Save prediction');

      await advanceClock(environment, dayCount * DAY_MS);

      expect(screen.queryAllByRole('button', { name: FOLLOW_UP_CARD })).toHaveLength(expectedCount);
    },
  );

  it('saves an outcome that is already known', async () => {
    const { listRows } = await renderTypedPrediction();
    await pressControl('It didn’t happen', 'radio');
    await typeText('Note (optional)', 'Six people came');

    await pressControl('Save prediction');

    expect(listRows('evidence')).toMatchObject([
      { outcome: 'didnt', outcomeNote: 'Six people came' },
    ]);
  });

  it.each([
    ['blank text', ' \n'],
    ['text over its limit', 'a'.repeat(2001)],
  ])('blocks Save for %s', async (_description, text) => {
    await renderTypedPrediction();

    await typeText(PREDICTION_LABEL, text);

    expect(screen.getByRole('button', { name: 'Save prediction' })).toBeDisabled();
  });

  it('makes one entry from a double tap on Save', async () => {
    const { listRows } = await renderTypedPrediction();

    await doublePressControl('Save prediction');

    expect(listRows('evidence')).toHaveLength(1);
  });

  it('keeps the text after a failed write', async () => {
    const { fakes } = await renderTypedPrediction();
    fakes.faults.setState({ database: 'readOnly' });

    await pressControl('Save prediction');

    expect(screen.getByLabelText(PREDICTION_LABEL)).toHaveDisplayValue('No one will come');
  });

  it('asks before Close discards the text', async () => {
    await renderTypedPrediction();

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});

describe('access', () => {
  it.each(['onboarded', 'expired'])(
    'replaces the add button with an offer in the %s scenario',
    async (scenario) => {
      await renderApp(scenario, EVIDENCE_URL);

      expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeVisible();
      expect(screen.queryByRole('button', { name: 'Add a prediction' })).toBeNull();
    },
  );

  it('shows an offer for a direct link to the form without Plus', async () => {
    await renderApp('expired', '/evidence/new');

    expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeVisible();
  });

  it.each(['trial', 'expired'])('edits a prediction in the %s scenario', async (scenario) => {
    const { findStoredRow } = await renderStoredPrediction(scenario);

    await typeText(PREDICTION_LABEL, 'No one will come');
    await pressControl('Save prediction');

    expect(findStoredRow()).toMatchObject({ prediction: 'No one will come' });
  });

  it('shows a restored prediction read-only to a user who never subscribed', async () => {
    await renderStoredPrediction('onboarded');

    expect(screen.getByText('“They will stop replying”')).toBeVisible();
    expect(screen.queryByLabelText(PREDICTION_LABEL)).toBeNull();
  });

  it.each(['onboarded', 'trial', 'expired'])(
    'deletes a prediction in the %s scenario',
    async (scenario) => {
      const { findStoredRow } = await renderStoredPrediction(scenario);

      await pressControl('Delete prediction');
      await pressControl('Delete');

      expect(findStoredRow()).toBeUndefined();
    },
  );
});

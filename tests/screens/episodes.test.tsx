import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { buildEpisode } from '@/dev/scenarios/builders';

import {
  advanceClock,
  backgroundApp,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { readDatabaseFileText } from '../support/databaseFile';
import { adjustSlider, FOLLOW_UP_CARD, insertFear, logEpisode } from '../support/journal';
import { createTestEnvironment } from '../support/testEnvironment';
import { setTimeZone } from '../support/timeZone';

const FEAR_LABEL = 'What you feared (optional)';

async function renderAnsweredEpisode() {
  const environment = await createTestEnvironment();
  const episode = await insertFear(environment, { outcome: 'didnt' }, { intensityBefore: 7 });
  await launchApp(environment, `/episode/${episode.id}`);
  return environment;
}

async function renderScheduledEpisode() {
  const environment = await createTestEnvironment();
  environment.fakes.notifier.state.setState({ permission: 'granted' });
  await launchApp(environment);
  await logEpisode('I will be fired');
  await relaunchApp(environment, `/episode/${environment.listRows('episodes')[0].id}`);
  return environment;
}

async function editFear(text) {
  await pressControl('Edit episode');
  await typeText(FEAR_LABEL, text);
  await pressControl('Save changes');
}

async function deleteEpisode() {
  await pressControl('Delete episode');
  await pressControl('Delete');
}

async function removeFear() {
  await pressControl('Remove the fear');
  await pressControl('Remove');
}

describe('list', () => {
  it('shows the total in the header', async () => {
    await renderApp('sample', '/journal');

    expect(screen.getByText('18 episodes')).toBeVisible();
  });

  it('shows only the episodes that match the search', async () => {
    await renderApp('sample', '/journal');

    await typeText('Search your notes', 'my sister');

    expect(screen.getByRole('button', { name: /[AP]M/ })).toHaveTextContent(/message to my sister/);
  });

  it('offers to clear a search that matches nothing', async () => {
    await renderApp('sample', '/journal');

    await typeText('Search your notes', '%');

    expect(screen.getByRole('button', { name: 'Clear search' })).toBeVisible();
  });

  it('offers Retry after a failed read', async () => {
    const { fakes } = await renderApp('sample', '/journal?section=evidence');
    fakes.faults.setState({ database: 'failing' });
    await pressControl('Episodes', 'radio');
    fakes.faults.setState({ database: 'ok' });

    await pressControl('Retry');

    expect(screen.getByText('Wed, 9:20 PM · Friend')).toBeVisible();
  });

  it('shows an edit after going back', async () => {
    await renderApp('sample', '/journal');
    await pressControl(/Wed, 9:20 PM/);
    await pressControl('Edit episode');
    await pressControl('Family', 'radio');
    await pressControl('Save changes');

    await pressControl('Back');

    expect(screen.getByText('Wed, 9:20 PM · Family')).toBeVisible();
  });

  it('omits a deleted episode', async () => {
    await renderApp('sample', '/journal');
    await pressControl(/Wed, 9:20 PM/);

    await deleteEpisode();

    expect(screen.getAllByRole('button', { name: /[AP]M/ })[0]).toHaveTextContent(/Tue, 3:05 PM/);
  });

  it('keeps the local time of an episode after travel', async () => {
    setTimeZone('Asia/Tokyo');
    const environment = await createTestEnvironment('onboarded', new Date(2027, 0, 11, 8));
    await launchApp(environment);
    await logEpisode();

    setTimeZone('America/Los_Angeles');
    await relaunchApp(environment, '/journal');

    expect(screen.getByText('Mon, Jan 11, 8:00 AM')).toBeVisible();
  });
});

describe('editing', () => {
  it('saves every field', async () => {
    setTimeZone('UTC');
    const { listRows } = await renderAnsweredEpisode();
    await pressControl('Edit episode');

    await pressControl('Criticism', 'radio');
    await pressControl('Clear rating: How strong before?');
    await adjustSlider('How strong after?', 'increment');
    await pressControl('Work', 'radio');
    await typeText('Date', '2027-01-05');
    await typeText('Time', '21:30');
    await typeText('Note (optional)', 'In the meeting');
    await typeText(FEAR_LABEL, 'I will be fired');
    await pressControl('Save changes');

    expect(listRows('episodes')).toMatchObject([
      {
        category: 'criticism',
        intensityBefore: null,
        intensityAfter: 5,
        triggerId: 'work',
        startedAt: '2027-01-05T21:30:00.000Z',
        note: 'In the meeting',
        fearedOutcome: 'I will be fired',
      },
    ]);
  });

  it.each([
    ['a future date', 'Date', '2027-01-09'],
    ['a note over its limit', 'Note (optional)', 'a'.repeat(2001)],
    ['a fear over its limit', FEAR_LABEL, 'a'.repeat(2001)],
  ])('blocks Save for %s', async (_description, label, text) => {
    await renderAnsweredEpisode();
    await pressControl('Edit episode');

    await typeText(label, text);

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('keeps the input while the database fails', async () => {
    const environment = await renderAnsweredEpisode();
    await pressControl('Edit episode');
    await typeText(FEAR_LABEL, 'I will be fired');
    environment.fakes.faults.setState({ database: 'failing' });

    await pressControl('Save changes');
    await advanceClock(environment, MINUTE_MS);

    expect(screen.getByLabelText(FEAR_LABEL)).toHaveDisplayValue('I will be fired');
  });

  it('copies a reworded fear to its evidence', async () => {
    const { listRows } = await renderAnsweredEpisode();

    await editFear('I will be fired');

    expect(listRows('evidence')).toMatchObject([
      { prediction: 'I will be fired', outcome: 'didnt' },
    ]);
  });

  it('asks before a cleared fear deletes its evidence', async () => {
    await renderAnsweredEpisode();

    await editFear('');

    expect(screen.getByText(/^Its entry in Evidence is deleted too/)).toBeOnTheScreen();
  });

  it('schedules one follow-up however often the fear is edited or the app relaunched', async () => {
    const environment = await renderScheduledEpisode();

    await editFear('I will be demoted');
    await editFear('I will be ignored');
    for (let launchCount = 0; launchCount < 3; launchCount += 1) {
      await relaunchApp(environment);
    }

    expect(environment.fakes.notifier.state.getState().scheduled).toMatchObject([
      { title: 'What actually happened?' },
    ]);
  });
});

describe.each([
  ['removing the fear', removeFear],
  ['deleting the episode', deleteEpisode],
])('%s', (_description, removeFollowUp) => {
  it('deletes its evidence', async () => {
    const { listRows } = await renderAnsweredEpisode();

    await removeFollowUp();

    expect(listRows('evidence')).toEqual([]);
  });

  it('cancels its notification', async () => {
    const environment = await renderScheduledEpisode();

    await removeFollowUp();
    await advanceClock(environment, 48 * HOUR_MS);

    expect(environment.fakes.notifier.state.getState()).toMatchObject({
      scheduled: [],
      delivered: [],
    });
  });

  it('leaves no Home card', async () => {
    const environment = await renderScheduledEpisode();

    await removeFollowUp();
    await relaunchApp(environment);
    await advanceClock(environment, 48 * HOUR_MS);

    expect(screen.queryByRole('button', { name: FOLLOW_UP_CARD })).toBeNull();
  });
});

it('explains that a Patterns card locks again after a delete', async () => {
  const environment = await createTestEnvironment('trial');
  const episodes = [buildEpisode(), buildEpisode(), buildEpisode()];
  await environment.insertRows('episodes', episodes);
  await launchApp(environment, `/episode/${episodes[0].id}`);

  await deleteEpisode();

  expect(
    screen.getByText(/^Episode deleted. Trigger fingerprint in Patterns needs 3 entries/),
  ).toBeOnTheScreen();
});

it('says so when an episode does not exist', async () => {
  await renderApp('onboarded', '/episode/unknown');

  expect(screen.getByRole('heading', { name: 'This episode isn’t here' })).toBeVisible();
});

it('keeps no deleted note in the database file once the app is in the background', async () => {
  const environment = await renderApp('small');
  // Without secure_delete, every deleted row stands in for a stale copy from a page split.
  environment.sqlite.selectRows('PRAGMA secure_delete = OFF');
  environment.sqlite.selectRows('DELETE FROM episodes');

  await backgroundApp(environment);

  expect(readDatabaseFileText(environment).includes('I kept going over')).toBe(false);
});

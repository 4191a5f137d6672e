import { screen, within } from 'expo-router/testing-library';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { advanceClock, advanceTimers, pressControl, relaunchApp, renderApp } from '../support/app';
import { readDatabaseFileText } from '../support/databaseFile';
import { DRAFT_BODY, parkDraft } from '../support/drawer';
import { setTimeZone } from '../support/timeZone';

async function renderParkedDraft() {
  const environment = await renderApp('onboarded', '/drawer');
  await parkDraft({ label: 'manager', cooldown: '20 minutes' });
  return environment;
}

async function openFinishedDraft() {
  const environment = await renderParkedDraft();
  await advanceClock(environment, 20 * MINUTE_MS);
  await pressControl('Still want to send?');
  return environment;
}

function listSheetButtonNames(title: string) {
  return within(screen.getAllByLabelText(title).at(-1))
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
}

describe('a running timer', () => {
  it('counts down while the list is open', async () => {
    await renderParkedDraft();

    await advanceTimers(2 * MINUTE_MS);

    expect(screen.getByText('18m')).toBeOnTheScreen();
  });

  it('ends on time between two minute ticks', async () => {
    const environment = await renderParkedDraft();
    await advanceClock(environment, 20 * MINUTE_MS - 10 * SECOND_MS);
    await advanceTimers(10 * SECOND_MS - 1);
    expect(screen.getByText('1s')).toBeOnTheScreen();

    await advanceTimers(1);

    expect(screen.getByRole('button', { name: 'Still want to send?' })).toBeOnTheScreen();
  });

  it('shows the choices in an open sheet when it ends', async () => {
    const environment = await renderParkedDraft();
    await pressControl('To manager');

    await advanceClock(environment, 20 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  });

  it('continues after the process is killed', async () => {
    const environment = await renderParkedDraft();
    jest.setSystemTime(Date.now() + 7 * MINUTE_MS);

    await relaunchApp(environment, '/drawer');

    expect(screen.getByText('13m')).toBeOnTheScreen();
  });

  it('keeps its remaining time in another time zone', async () => {
    setTimeZone('Asia/Tokyo');
    const environment = await renderParkedDraft();

    setTimeZone('America/Los_Angeles');
    await advanceClock(environment, 7 * MINUTE_MS);

    expect(screen.getByText('13m')).toBeOnTheScreen();
  });

  it('offers no action but Delete', async () => {
    await renderParkedDraft();

    await pressControl('To manager');

    expect(listSheetButtonNames('20 minutes left')).toEqual(['Close sheet', 'Delete']);
  });

  it('shows the body as text that cannot be selected', async () => {
    await renderParkedDraft();

    await pressControl('To manager');

    expect(screen.getByText(DRAFT_BODY)).toHaveProp('selectable', false);
  });
});

describe('a finished timer', () => {
  it('offers no send or share action', async () => {
    await openFinishedDraft();

    expect(listSheetButtonNames('Still want to send?')).toEqual([
      'Close sheet',
      'Copy text',
      'Keep parked',
      'Delete',
    ]);
  });

  it('sets the state to released on Copy text', async () => {
    const { listRows } = await openFinishedDraft();

    await pressControl('Copy text');

    expect(listRows('drafts')).toMatchObject([{ state: 'released' }]);
  });

  it('keeps a copied draft listed', async () => {
    await openFinishedDraft();

    await pressControl('Copy text');

    expect(screen.getByRole('button', { name: 'To manager' })).toBeOnTheScreen();
  });

  it('starts a new timer on Keep parked', async () => {
    await openFinishedDraft();

    await pressControl('Keep parked');
    await pressControl('24 hours');

    expect(screen.getByText('24h')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deleteFinishedDraft() {
    const environment = await openFinishedDraft();
    await pressControl('Delete');
    await pressControl('Delete message');
    return environment;
  }

  it('leaves a deleted row without text', async () => {
    const { listRows } = await deleteFinishedDraft();

    expect(listRows('drafts')).toMatchObject([{ state: 'deleted', body: null, label: null }]);
  });

  it('removes the draft from the list', async () => {
    await deleteFinishedDraft();

    expect(screen.getByRole('heading', { name: 'Say all of it here' })).toBeOnTheScreen();
  });

  it.each([DRAFT_BODY, 'manager'])('removes "%s" from the database file', async (text) => {
    const environment = await deleteFinishedDraft();

    expect(readDatabaseFileText(environment)).not.toContain(text);
  });

  it('keeps the text in the database file when it is declined', async () => {
    const environment = await openFinishedDraft();

    await pressControl('Delete');
    await pressControl('Keep it');

    expect(readDatabaseFileText(environment)).toContain(DRAFT_BODY);
  });
});

it('shows the drafts on Retry after a failed read', async () => {
  const environment = await renderParkedDraft();
  environment.fakes.faults.setState({ database: 'failing' });
  await advanceClock(environment, MINUTE_MS);

  environment.fakes.faults.setState({ database: 'ok' });
  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'To manager' })).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { doublePressControl, pressControl, relaunchApp, renderApp, typeText } from '../support/app';
import { readDatabaseFileText } from '../support/databaseFile';
import { DRAFT_BODY, parkDraft } from '../support/drawer';

async function composeDraft(body = DRAFT_BODY) {
  const environment = await renderApp('onboarded', '/drawer');
  await pressControl('Write it out');
  await typeText('Your message', body);
  return environment;
}

describe.each([
  ['an empty draft', '', 'There’s nothing to park yet. One word is enough.'],
  ['a whitespace-only draft', ' \n\t\u00A0', 'There’s nothing to park yet. One word is enough.'],
  ['a 5,001-character draft', 'a'.repeat(5001), 'This is 1 character too long.'],
])('%s', (_description, body, expectedMessage) => {
  beforeEach(async () => {
    await composeDraft(body);
    await pressControl('Park it');
  });

  it('offers no cool-down', () => {
    expect(screen.queryByRole('button', { name: '20 minutes' })).toBeNull();
  });

  it('says why it cannot be parked', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps its text', () => {
    expect(screen.getByLabelText('Your message')).toHaveProp('value', body);
  });
});

describe('parking', () => {
  it.each([
    ['20 minutes', 20 * MINUTE_MS],
    ['1 hour', HOUR_MS],
    ['24 hours', 24 * HOUR_MS],
  ])('sets releaseAt to %s after parkedAt', async (cooldown, expectedMs) => {
    const { listRows } = await renderApp('onboarded', '/drawer');

    await parkDraft({ cooldown });

    const [draft] = listRows('drafts');
    expect(Date.parse(draft.releaseAt) - Date.parse(draft.parkedAt)).toBe(expectedMs);
  });

  it('accepts 5,000 emoji as 5,000 characters', async () => {
    const { listRows } = await renderApp('onboarded', '/drawer');

    await parkDraft({ body: '😢'.repeat(5000) });

    expect(listRows('drafts')).toMatchObject([{ body: '😢'.repeat(5000) }]);
  });

  it('creates one draft on a double tap', async () => {
    const { listRows } = await composeDraft();
    await pressControl('Park it');

    await doublePressControl('1 hour');

    expect(listRows('drafts')).toHaveLength(1);
  });

  it('succeeds on a retry after a failed write', async () => {
    const { fakes, listRows } = await composeDraft();
    await pressControl('Park it');
    fakes.faults.setState({ database: 'readOnly' });
    await pressControl('1 hour');
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();

    fakes.faults.setState({ database: 'ok' });
    await pressControl('1 hour');

    expect(listRows('drafts')).toMatchObject([{ body: DRAFT_BODY }]);
  });
});

describe('unsaved text', () => {
  it('is restored after the process is killed', async () => {
    const environment = await composeDraft('0123456789'.repeat(30));

    await relaunchApp(environment, '/drawer');
    await pressControl('Keep writing');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('0123456789'.repeat(30));
  });

  it('is not parked by a killed process', async () => {
    const environment = await composeDraft();

    await relaunchApp(environment, '/drawer');

    expect(environment.listRows('drafts')).toEqual([]);
  });

  it('does not return after parking', async () => {
    await renderApp('onboarded', '/drawer');
    await parkDraft();

    await pressControl('Write it out');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  });

  it('is absent from the database file after Discard', async () => {
    const environment = await composeDraft();

    await pressControl('Discard message');
    await pressControl('Discard it');

    expect(readDatabaseFileText(environment)).not.toContain(DRAFT_BODY);
  });
});

describe('notification', () => {
  async function parkWithNotifications() {
    const environment = await renderApp('onboarded', '/drawer');
    await parkDraft({ label: 'manager', body: 'I quit' });
    await pressControl('Notify me');
    return environment;
  }

  it('is not offered before a draft is parked', async () => {
    await renderApp('onboarded', '/drawer');

    expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
  });

  it('is scheduled for releaseAt once the offer is accepted', async () => {
    const { fakes, listRows } = await parkWithNotifications();

    expect(fakes.notifier.state.getState().scheduled).toMatchObject([
      { title: 'Your timer has finished', at: listRows('drafts')[0].releaseAt },
    ]);
  });

  it('holds no text of the draft', async () => {
    const { fakes } = await parkWithNotifications();

    expect(JSON.stringify(fakes.notifier.state.getState().scheduled)).not.toMatch(/manager|I quit/);
  });

  it('is canceled when the draft is deleted', async () => {
    const { fakes } = await parkWithNotifications();

    await pressControl('To manager');
    await pressControl('Delete');
    await pressControl('Delete message');

    expect(fakes.notifier.state.getState().scheduled).toEqual([]);
  });
});

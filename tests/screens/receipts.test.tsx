import { screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import {
  advanceClock,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { insertReceiptWithPhoto } from '../support/receipts';
import { createTestEnvironment } from '../support/testEnvironment';

const RECEIPTS_ROUTE = '/journal?section=receipts';
const COMPLIMENT_TEXT = '“You make hard days lighter.”';
const WIN_TEXT = 'Asked what she meant instead of guessing.';

describe('the list', () => {
  it('hides compliments under the Wins filter', async () => {
    await renderApp('sample', RECEIPTS_ROUTE);

    await pressControl('Wins', 'radio');

    expect(screen.getByText(WIN_TEXT)).toBeVisible();
    expect(screen.queryByText(COMPLIMENT_TEXT)).toBeNull();
  });

  it('names the kind when a filter matches nothing', async () => {
    const environment = await createTestEnvironment('trial');
    await insertReceiptWithPhoto(environment);
    await launchApp(environment, RECEIPTS_ROUTE);

    await pressControl('Compliments', 'radio');

    expect(screen.getByText('No compliments saved yet')).toBeVisible();
  });

  it('clears a filter that matches nothing', async () => {
    const environment = await createTestEnvironment('trial');
    await insertReceiptWithPhoto(environment);
    await launchApp(environment, RECEIPTS_ROUTE);
    await pressControl('Compliments', 'radio');

    await pressControl('Show all');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('shows a new receipt that the previous filter would hide', async () => {
    await renderApp('sample', RECEIPTS_ROUTE);
    await pressControl('Wins', 'radio');
    await pressControl('Add a Receipt');
    await pressControl('Compliment', 'radio');
    await typeText('What did they say?', 'Good call');

    await pressControl('Save Receipt');

    expect(screen.getByText('“Good call”')).toBeVisible();
  });

  it('recovers from a failed read on Retry', async () => {
    const { fakes } = await renderApp('sample');
    fakes.faults.setState({ database: 'failing' });
    await pressControl('Receipts');
    fakes.faults.setState({ database: 'ok' });

    await pressControl('Retry');

    expect(screen.getByText(WIN_TEXT)).toBeVisible();
  });

  it('drops a deleted receipt', async () => {
    await renderApp('sample', RECEIPTS_ROUTE);
    await pressControl(WIN_TEXT);
    await pressControl('Delete');

    await pressControl('Delete Receipt');

    expect(screen.getByText(COMPLIMENT_TEXT)).toBeVisible();
    expect(screen.queryByText(WIN_TEXT)).toBeNull();
  });

  it('shows the text of a receipt whose photo file is missing', async () => {
    const environment = await createTestEnvironment('trial');
    await insertReceiptWithPhoto(environment);
    await environment.fakes.photoStorage.deletePhoto('old.jpg');

    await launchApp(environment, RECEIPTS_ROUTE);

    expect(screen.getByText('Sent the proposal')).toBeVisible();
    expect(screen.queryByLabelText('Attached photo')).toBeNull();
  });
});

it.each(['/receipt/unknown', '/receipt/unknown/edit'])('reports %s as missing', async (route) => {
  await renderApp('trial', route);

  expect(screen.getByText('This Receipt isn’t here')).toBeVisible();
});

describe('Show me one', () => {
  function getShownText() {
    return screen.getAllByRole('heading').at(-1).props.children;
  }

  it('shows a different receipt on request', async () => {
    await renderApp('sample', RECEIPTS_ROUTE);
    await pressControl(/^Show me one/);
    const firstText = getShownText();

    await pressControl('Show me another');

    expect(getShownText()).not.toBe(firstText);
  });

  it('keeps its receipt on the minute tick', async () => {
    const environment = await renderApp('sample', '/receipt/random');
    const firstText = getShownText();

    await advanceClock(environment, MINUTE_MS);

    expect(getShownText()).toBe(firstText);
  });

  it('offers no other receipt when there is only one', async () => {
    const environment = await createTestEnvironment('trial');
    await insertReceiptWithPhoto(environment);

    await launchApp(environment, '/receipt/random');

    expect(getShownText()).toBe('Sent the proposal');
    expect(screen.queryByRole('button', { name: 'Show me another' })).toBeNull();
  });
});

describe('the Home card', () => {
  it('is absent without receipts', async () => {
    await renderApp('trial');

    expect(screen.queryByText('From your Receipts')).toBeNull();
  });

  it.each([
    [0, 'Sent the proposal without rereading it ten times.'],
    [13 * HOUR_MS, 'Sent the proposal without rereading it ten times.'],
    [DAY_MS, COMPLIMENT_TEXT],
  ])('after a relaunch %d ms later, shows %s', async (durationMs, expectedText) => {
    const environment = await renderApp('sample');
    await advanceClock(environment, durationMs);

    await relaunchApp(environment);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('access', () => {
  it.each([
    ['onboarded', RECEIPTS_ROUTE],
    ['onboarded', '/receipt/new'],
    ['expired', RECEIPTS_ROUTE],
    ['expired', '/receipt/new'],
  ] as const)(
    'replaces creating with the offer in the %s scenario at %s',
    async (scenario, route) => {
      await renderApp(scenario, route);

      expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeVisible();
      expect(screen.queryByRole('button', { name: /^(Add|Save)/ })).toBeNull();
    },
  );

  it('allows editing after the subscription expired', async () => {
    await renderApp('expired', RECEIPTS_ROUTE);
    await pressControl(WIN_TEXT);
    await pressControl('Edit');
    await typeText('What went well?', 'Asked twice');

    await pressControl('Save Receipt');

    expect(screen.getByRole('heading', { name: 'Asked twice' })).toBeVisible();
  });

  it('allows deleting a restored receipt without a subscription', async () => {
    const environment = await createTestEnvironment('onboarded');
    const { id } = await insertReceiptWithPhoto(environment);
    await launchApp(environment, `/receipt/${id}`);
    await pressControl('Delete');

    await pressControl('Delete Receipt');

    expect(environment.listRows('receipts')).toEqual([]);
  });
});

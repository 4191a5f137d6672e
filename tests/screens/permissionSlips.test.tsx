import { screen } from 'expo-router/testing-library';

import { pressControl, relaunchApp, renderApp, typeText } from '../support/app';

const FIELD_LABEL = 'I give myself permission to…';
const SLIP_TEXT = 'leave early without a reason.';

async function openNewSlip() {
  const environment = await renderApp('trial', '/slips');
  await pressControl('Write a slip');
  return environment;
}

async function deleteSlip() {
  await pressControl(SLIP_TEXT);
  await pressControl('Delete');
  await pressControl('Delete slip');
}

describe('in a trial', () => {
  it('lists a slip that was saved from a suggestion', async () => {
    await openNewSlip();

    await pressControl('say no without explaining.');
    await pressControl('Save slip');

    expect(
      screen.getByRole('button', { name: 'Used it: say no without explaining.' }),
    ).toBeOnTheScreen();
  });

  it('stores a typed sentence without its prefix', async () => {
    const { listRows } = await openNewSlip();

    await typeText(FIELD_LABEL, 'I give myself permission to nap');
    await pressControl('Save slip');

    expect(listRows('permission_slips')).toMatchObject([{ text: 'nap', usedCount: 0 }]);
  });

  it('says why an empty slip cannot be saved', async () => {
    await openNewSlip();

    await pressControl('Save slip');

    expect(screen.getByRole('alert')).toHaveTextContent(/Finish the sentence first/);
  });

  it('saves the same text on a retry after a failed write', async () => {
    const { fakes, listRows } = await openNewSlip();
    await typeText(FIELD_LABEL, 'nap');
    fakes.faults.setState({ database: 'readOnly' });
    await pressControl('Save slip');
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();

    fakes.faults.setState({ database: 'ok' });
    await pressControl('Save slip');

    expect(listRows('permission_slips')).toMatchObject([{ text: 'nap' }]);
  });

  it('reports an id that does not exist', async () => {
    await renderApp('trial', '/slips/unknown');

    expect(screen.getByRole('heading', { name: 'This slip isn’t here' })).toBeOnTheScreen();
  });
});

describe.each(['sample', 'expired'])('an existing slip in the %s scenario', (scenario) => {
  beforeEach(() => renderApp(scenario, '/slips'));

  it('counts a use', async () => {
    await pressControl(`Used it: ${SLIP_TEXT}`);

    expect(screen.getByText('Used 2 times')).toBeOnTheScreen();
  });

  it('takes a new text', async () => {
    await pressControl(SLIP_TEXT);

    await typeText(FIELD_LABEL, 'leave whenever I like.');
    await pressControl('Save slip');

    expect(screen.getByRole('button', { name: 'leave whenever I like.' })).toBeOnTheScreen();
  });

  it('takes a corrected count', async () => {
    await pressControl(SLIP_TEXT);

    await pressControl('Decrease times used');
    await pressControl('Save slip');

    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await deleteSlip();

    expect(screen.getAllByRole('button', { name: /^Used it/ })).toHaveLength(2);
  });
});

describe.each(['onboarded', 'expired'])('creating in the %s scenario', (scenario) => {
  it.each(['/slips', '/slips/new'])('shows the offer at %s', async (route) => {
    await renderApp(scenario, route);

    expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeOnTheScreen();
  });

  it.each(['/slips', '/slips/new'])('has no control at %s', async (route) => {
    await renderApp(scenario, route);

    expect(screen.queryByRole('button', { name: /Write a slip|Save slip/ })).toBeNull();
  });
});

describe('an imported slip of a user who never subscribed', () => {
  async function renderImportedSlip() {
    const environment = await renderApp('onboarded');
    await environment.insertRows('permission_slips', [
      {
        id: environment.services.generateId(),
        text: SLIP_TEXT,
        usedCount: 1,
        createdAt: '2027-01-01T10:00:00.000Z',
      },
    ]);
    await relaunchApp(environment, '/slips');
    return environment;
  }

  it('cannot be edited', async () => {
    await renderImportedSlip();

    await pressControl(SLIP_TEXT);

    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
  });

  it('can be deleted', async () => {
    const { listRows } = await renderImportedSlip();

    await deleteSlip();

    expect(listRows('permission_slips')).toEqual([]);
  });
});

it.each([
  ['sample', '3 slips, used 11 times'],
  ['onboarded', 'Let yourself off the hook'],
])('summarizes the %s scenario on the Tools tab as "%s"', async (scenario, expectedText) => {
  await renderApp(scenario, '/tools');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

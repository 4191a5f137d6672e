import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';
import { STARTER_PLANS } from '@/content/starterPlans';

import {
  advanceClock,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { skipStages } from '../support/sos';

const STARTER = STARTER_PLANS.tone;
const STARTER_NAME = /^Say their words again/;

async function openStarter(scenario = 'trial') {
  const environment = await renderApp(scenario, '/plans');
  await pressControl(STARTER_NAME);
  return environment;
}

async function editStarter() {
  const environment = await openStarter();
  await pressControl('Edit steps');
  return environment;
}

function getStoredSteps({ listRows }) {
  return JSON.parse(listRows('plans').find(({ id }) => id === STARTER.id).steps);
}

async function deleteOpenPlan() {
  await pressControl('Delete');
  await pressControl('Delete plan');
}

it('lists the triggers of the profile first', async () => {
  await renderApp('sample', '/plans');

  const labels = screen.getAllByText(/^(No reply|Criticism|The wait)$/);

  expect(labels.map((label) => label.props.children)).toEqual([
    'No reply',
    'The wait',
    'Criticism',
  ]);
});

describe('editing', () => {
  it('changes the steps that SOS shows', async () => {
    await editStarter();
    await typeText('Step 1', 'Make tea first.');
    await pressControl('Save plan');

    await pressControl('SOS');
    await pressAnswer('Their tone');
    await skipStages(3);

    expect(screen.getByText('Make tea first.')).toBeOnTheScreen();
  });

  it.each([
    ['Move step 3 up', [0, 2, 1]],
    ['Move step 1 down', [1, 0, 2]],
    ['Remove step 2', [0, 2]],
  ])('stores the order after "%s"', async (control, expectedIndexes) => {
    const environment = await editStarter();

    await pressControl(control);
    await pressControl('Save plan');

    expect(getStoredSteps(environment)).toEqual(
      expectedIndexes.map((index) => STARTER.steps[index]),
    );
  });

  it('drops a step that was left blank', async () => {
    const environment = await editStarter();

    await pressControl('Add a step');
    await pressControl('Save plan');

    expect(getStoredSteps(environment)).toHaveLength(3);
  });

  it('names a step that is too long', async () => {
    await editStarter();

    await typeText('Step 2', 'a'.repeat(201));
    await pressControl('Save plan');

    expect(screen.getByText('Step 2 is longer than 200 characters.')).toBeOnTheScreen();
  });

  it('stops adding at 12 steps', async () => {
    await editStarter();

    for (let stepCount = 3; stepCount < 12; stepCount += 1) {
      await pressControl('Add a step');
    }

    expect(screen.queryByRole('button', { name: 'Add a step' })).toBeNull();
  });

  it('asks before discarding a change', async () => {
    await editStarter();
    await typeText('Step 1', 'Make tea first.');

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('keeps typed text when a reload fails', async () => {
    const environment = await editStarter();
    await typeText('Step 1', 'Make tea first.');

    environment.fakes.faults.setState({ database: 'failing' });
    await advanceClock(environment, MINUTE_MS);

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Make tea first.');
  });
});

describe('creating', () => {
  it('stores a duplicate as a custom plan of the chosen category', async () => {
    const { listRows } = await openStarter();

    await pressControl('Duplicate');
    await pressControl('Criticism', 'radio');
    await pressControl('Save plan');

    expect(listRows('plans').slice(7)).toMatchObject([
      { triggerCategory: 'criticism', isStarter: 0, steps: JSON.stringify(STARTER.steps) },
    ]);
  });

  it('rejects a plan with no steps', async () => {
    await renderApp('trial', '/plans/new');

    await pressControl('Save plan');

    expect(screen.getByText('A plan needs at least one step.')).toBeOnTheScreen();
  });

  it('lets the original return to SOS after a duplicate replaced it', async () => {
    await openStarter();
    await pressControl('Duplicate');
    await typeText('Step 1', 'Make tea first.');
    await pressControl('Save plan');
    await pressControl(STARTER_NAME);

    await pressControl('Show this one in SOS');

    expect(screen.getByText('Shown in SOS')).toBeOnTheScreen();
  });
});

describe('a deleted starter', () => {
  it('stays deleted after a relaunch', async () => {
    const environment = await openStarter();
    await deleteOpenPlan();

    await relaunchApp(environment, '/plans');

    expect(screen.getByText('No plan, so SOS shows the starter.')).toBeOnTheScreen();
  });

  it('returns on Restore starter plans without a subscription', async () => {
    await openStarter('onboarded');
    await deleteOpenPlan();

    await pressControl('Restore starter plans');
    await pressControl('Restore them');

    expect(screen.getByRole('button', { name: STARTER_NAME })).toBeOnTheScreen();
  });
});

describe.each(['onboarded', 'expired'])('in the %s scenario', (scenario) => {
  it('shows the steps of a plan', async () => {
    await openStarter(scenario);

    expect(screen.getByText('Name one reason that isn’t about you.')).toBeOnTheScreen();
  });

  it('has no control that edits or duplicates', async () => {
    await openStarter(scenario);

    expect(screen.queryByRole('button', { name: /Edit steps|Duplicate/ })).toBeNull();
  });

  it.each([
    `/plans/${STARTER.id}`,
    `/plans/${STARTER.id}/edit`,
    `/plans/${STARTER.id}/duplicate`,
    '/plans/new',
  ])('shows the offer at %s', async (route) => {
    await renderApp(scenario, route);

    expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeOnTheScreen();
  });

  it('deletes a plan', async () => {
    const { listRows } = await openStarter(scenario);

    await deleteOpenPlan();

    expect(listRows('plans')).toHaveLength(6);
  });
});

describe('a plan that is deleted while its screen is open', () => {
  function deleteStarterRow({ sqlite }) {
    sqlite.selectRows('DELETE FROM plans WHERE id = ?', [STARTER.id]);
  }

  it('stays in view until the screen closes', async () => {
    const environment = await openStarter();

    deleteStarterRow(environment);
    await advanceClock(environment, MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Their tone' })).toBeOnTheScreen();
  });

  it('is reported as missing on return from another screen', async () => {
    const environment = await editStarter();

    deleteStarterRow(environment);
    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'This plan isn’t here' })).toBeOnTheScreen();
  });
});

it('reports an id that does not exist', async () => {
  await renderApp('trial', '/plans/unknown');

  expect(screen.getByRole('heading', { name: 'This plan isn’t here' })).toBeOnTheScreen();
});

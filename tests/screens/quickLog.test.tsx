import { screen } from 'expo-router/testing-library';

import {
  backgroundApp,
  doublePressControl,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { readDatabaseFileText } from '../support/databaseFile';
import { adjustSlider, fillQuickLog } from '../support/journal';
import { FEAR_QUESTION } from '../support/sos';

const NOTE_LABEL = 'Note (optional)';
const UNSAVED_FEAR_CARD = /^Pick up where you left off/;

async function renderFilledLog() {
  const environment = await renderApp('onboarded', '/log');
  await fillQuickLog();
  return environment;
}

async function renderTypedFear() {
  const environment = await renderFilledLog();
  await pressControl('Save');
  await typeText(FEAR_QUESTION, 'I will be fired');
  return environment;
}

async function addCustomTrigger(label) {
  await pressControl('My own');
  await typeText('A person, place or situation', label);
  await pressControl('Add trigger');
}

describe('form', () => {
  it('preselects no category', async () => {
    await renderApp('onboarded', '/log');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('blocks Save until an intensity is chosen', async () => {
    await renderApp('onboarded', '/log');

    await pressControl('The wait', 'radio');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves the entered values', async () => {
    const { listRows } = await renderFilledLog();
    await pressControl('Work', 'radio');
    await typeText(NOTE_LABEL, '  No word yet \n');

    await pressControl('Save');

    expect(listRows('episodes')).toMatchObject([
      {
        source: 'quicklog',
        category: 'the_wait',
        intensityBefore: 5,
        triggerId: 'work',
        note: 'No word yet',
      },
    ]);
  });

  it.each([
    ['increment', 10],
    ['decrement', 0],
  ])('stops a repeated %s at %i', async (actionName, expectedValue) => {
    await renderFilledLog();

    for (let index = 0; index < 7; index += 1) {
      await adjustSlider('How strong?', actionName);
    }

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: expectedValue });
  });

  it('blocks Save for a note over its limit', async () => {
    await renderFilledLog();

    await typeText(NOTE_LABEL, 'a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('makes one episode from a double tap on Save', async () => {
    const { listRows } = await renderFilledLog();

    await doublePressControl('Save');

    expect(listRows('episodes')).toHaveLength(1);
  });

  it('keeps the note after a failed write', async () => {
    const { fakes } = await renderFilledLog();
    await typeText(NOTE_LABEL, 'No word yet');
    fakes.faults.setState({ database: 'readOnly' });

    await pressControl('Save');

    expect(screen.getByText(/^That didn’t save/)).toBeVisible();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('No word yet');
  });

  it('restores the note after a killed process', async () => {
    const environment = await renderFilledLog();
    await typeText(NOTE_LABEL, 'No word yet');

    await relaunchApp(environment, '/log');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('No word yet');
  });

  it('starts blank after a save', async () => {
    const environment = await renderFilledLog();
    await pressControl('Save');

    await relaunchApp(environment, '/log');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('erases discarded input', async () => {
    const { listRows } = await renderFilledLog();

    await pressControl('Close');
    await pressControl('Discard changes');

    expect(listRows('unsaved_forms')).toEqual([]);
  });
});

describe('custom triggers', () => {
  it('selects a newly added trigger', async () => {
    await renderFilledLog();

    await addCustomTrigger('My manager');

    expect(screen.getByRole('radio', { name: 'My manager' })).toBeChecked();
  });

  it('selects the existing trigger for a label that differs only in case', async () => {
    await renderFilledLog();

    await addCustomTrigger(' work ');

    expect(screen.getByRole('radio', { name: /^work$/i })).toBeChecked();
  });

  it('saves no trigger after the selected one is deleted', async () => {
    const { listRows } = await renderFilledLog();
    await addCustomTrigger('My manager');
    await pressControl('My own');
    await pressControl('Delete My manager');
    await pressControl('Delete trigger');
    await pressControl('Close sheet');

    await pressControl('Save');

    expect(listRows('episodes')).toMatchObject([{ triggerId: null }]);
  });
});

describe('fear question', () => {
  it('creates no follow-up when left blank', async () => {
    const { listRows } = await renderFilledLog();
    await pressControl('Save');

    await pressAnswer('Done');

    expect(listRows('episodes')).toMatchObject([{ fearedOutcome: null, followUpState: 'none' }]);
  });

  it('stays open when a second tap on Save lands on Done', async () => {
    await renderFilledLog();
    await pressControl('Save');

    await pressControl('Done');

    expect(screen.getByLabelText(FEAR_QUESTION)).toBeVisible();
  });

  it('keeps the text after a failed write', async () => {
    const { fakes } = await renderTypedFear();
    fakes.faults.setState({ database: 'readOnly' });

    await pressAnswer('Done');

    expect(screen.getByLabelText(FEAR_QUESTION)).toHaveDisplayValue('I will be fired');
  });

  it('saves text from a killed process through the Home card', async () => {
    const environment = await renderTypedFear();
    await relaunchApp(environment);

    await pressControl(UNSAVED_FEAR_CARD);
    await pressAnswer('Done');

    expect(environment.listRows('episodes')).toMatchObject([{ fearedOutcome: 'I will be fired' }]);
  });

  it('leaves no Home card after a save', async () => {
    await renderTypedFear();

    await pressAnswer('Done');

    expect(screen).toHavePathname('/');
    expect(screen.queryByRole('button', { name: UNSAVED_FEAR_CARD })).toBeNull();
  });

  it('erases unsaved text when its episode is deleted', async () => {
    const environment = await renderTypedFear();
    await relaunchApp(environment, `/episode/${environment.listRows('episodes')[0].id}`);

    await pressControl('Delete episode');
    await pressControl('Delete');

    expect(readDatabaseFileText(environment)).not.toContain('I will be fired');
  });
});

it('schedules a follow-up for a fear named after Quick Log', async () => {
  const environment = await renderApp();
  environment.fakes.notifier.state.setState({ permission: 'granted' });
  await backgroundApp(environment);
  await pressControl('Log');
  await fillQuickLog();
  await pressControl('Save');
  await typeText(FEAR_QUESTION, 'I will be fired');

  await pressAnswer('Done');

  expect(environment.fakes.notifier.state.getState().scheduled).toMatchObject([
    { title: 'What actually happened?' },
  ]);
});

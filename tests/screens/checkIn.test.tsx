import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/constants/time';
import type { CheckIn } from '@/types/checkIn';

import {
  advanceClock,
  doublePressControl,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { buildCheckIn, buildCheckIns } from '../support/checkIns';
import { createEnvironmentWithRows } from '../support/patterns';
import { createTestEnvironment } from '../support/testEnvironment';
import { setTimeZone } from '../support/timeZone';

const NOTE_LABEL = 'A line about the day (optional)';
const CALENDAR_ROUTE = '/journal?section=checkIns';

async function renderWithCheckIns(checkIns: CheckIn[], route = '/') {
  const environment = await createEnvironmentWithRows({ check_ins: checkIns }, 'onboarded');
  await launchApp(environment, route);
  return environment;
}

async function typeTodayNote(text: string) {
  const environment = await renderWithCheckIns([buildCheckIn({ note: 'Slept badly' })]);
  await pressControl(/^Today feels okay/);
  await typeText(NOTE_LABEL, text);
  return environment;
}

describe('Home card', () => {
  it('saves a check-in with one tap', async () => {
    const { listRows } = await renderApp();

    await pressControl('Good', 'radio');

    expect(listRows('check_ins')).toMatchObject([{ date: '2027-01-08', mood: 4, note: null }]);
  });

  it('makes one record on a double tap', async () => {
    const { listRows } = await renderApp();

    await doublePressControl('Good', 'radio');

    expect(listRows('check_ins')).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    const { fakes } = await renderApp();
    fakes.faults.setState({ database: 'readOnly' });

    await pressControl('Good', 'radio');

    expect(screen.getByText('That didn’t save. Tap a face to try again.')).toBeOnTheScreen();
  });

  it('cancels only the reminder of the day checked in', async () => {
    const environment = await createTestEnvironment('sample', new Date(2027, 0, 8, 9));
    await launchApp(environment);
    const previousIds = await environment.fakes.notifier.listScheduledIds();

    await pressControl('Good', 'radio');

    const currentIds = await environment.fakes.notifier.listScheduledIds();
    expect(previousIds.filter((id) => !currentIds.includes(id))).toEqual(['check-in:2027-01-08']);
    expect(currentIds).toContain('check-in:2027-01-09');
  });
});

describe('editing', () => {
  it('overwrites the check-in of the day', async () => {
    const { listRows } = await typeTodayNote(' Long walk ');

    await pressControl('Great', 'radio');
    await pressControl('Save');

    expect(listRows('check_ins')).toMatchObject([{ mood: 5, note: 'Long walk' }]);
  });

  it('shows the saved line on the card', async () => {
    await typeTodayNote('Long walk');

    await pressControl('Save');

    expect(screen.getByText('Long walk')).toBeOnTheScreen();
  });

  it('removes a line that was cleared', async () => {
    const { listRows } = await typeTodayNote('  ');

    await pressControl('Save');

    expect(listRows('check_ins')).toMatchObject([{ note: null }]);
  });

  it('blocks Save for a line over 200 characters', async () => {
    await typeTodayNote('x'.repeat(201));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the typed line after a failed write', async () => {
    const { fakes } = await typeTodayNote('Long walk');
    fakes.faults.setState({ database: 'readOnly' });

    await pressControl('Save');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Long walk');
  });

  it('keeps the typed line when closing is canceled', async () => {
    await typeTodayNote('Long walk');

    await pressControl('Close sheet');
    await pressControl('Keep editing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Long walk');
  });

  it('keeps the stored line when the edit is discarded', async () => {
    const { listRows } = await typeTodayNote('Long walk');

    await pressControl('Close sheet');
    await pressControl('Discard changes');

    expect(listRows('check_ins')).toMatchObject([{ note: 'Slept badly' }]);
  });

  it('saves an edit that spans midnight to its own date', async () => {
    const environment = await typeTodayNote('Long walk');

    await advanceClock(environment, DAY_MS);
    await pressControl('Save');

    expect(environment.listRows('check_ins')).toMatchObject([
      { date: '2027-01-08', note: 'Long walk' },
    ]);
  });
});

describe('streak card', () => {
  it.each([
    [1, 'This week: 1/7'],
    [0, 'This week: 2/7'],
  ])('counts the week from weekday %i of the device', async (weekStartsOn, expectedText) => {
    const environment = await createTestEnvironment('onboarded', new Date(2027, 0, 11, 10));
    await environment.insertRows('check_ins', buildCheckIns(['2027-01-10', '2027-01-11']));
    environment.fakes.device.state.setState({ weekStartsOn });

    await launchApp(environment);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows only the total in a week without check-ins', async () => {
    await renderWithCheckIns(buildCheckIns(['2026-11-02']));

    expect(screen.getByText('1 day checked in')).toBeOnTheScreen();
    expect(screen.queryByText(/^This week:/)).toBeNull();
  });
});

describe('calendar', () => {
  it('keeps a Tokyo check-in on its date in Los Angeles', async () => {
    setTimeZone('Asia/Tokyo');
    const environment = await createTestEnvironment('onboarded', new Date(2027, 0, 11, 8));
    await launchApp(environment);
    await pressControl('Good', 'radio');

    setTimeZone('America/Los_Angeles');
    await relaunchApp(environment, CALENDAR_ROUTE);

    expect(screen.getByRole('button', { name: 'Monday, January 11: Good' })).toHaveTextContent(
      '11',
    );
  });

  it('shows the moods of the previous month', async () => {
    await renderWithCheckIns([buildCheckIn({ date: '2026-12-01', mood: 2 })], CALENDAR_ROUTE);

    await pressControl('Previous month');

    expect(screen.getByRole('button', { name: 'Tuesday, December 1: Low' })).toBeOnTheScreen();
  });

  it('lists the notes of the month', async () => {
    await renderWithCheckIns(
      [buildCheckIn({ date: '2027-01-02', note: 'Long walk' })],
      CALENDAR_ROUTE,
    );

    expect(screen.getByText('Long walk')).toBeOnTheScreen();
  });

  it('deletes only the selected check-in', async () => {
    const { listRows } = await renderWithCheckIns(
      buildCheckIns(['2027-01-04', '2027-01-05']),
      CALENDAR_ROUTE,
    );

    await pressControl('Monday, January 4: Okay');
    await pressControl('Delete');
    await pressControl('Delete check-in');

    expect(listRows('check_ins')).toMatchObject([{ date: '2027-01-05' }]);
  });

  it('shows a failed read as an error instead of an empty month', async () => {
    const { fakes } = await renderApp('sample', CALENDAR_ROUTE);
    fakes.faults.setState({ database: 'failing' });

    await pressControl('Previous month');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('December 2026')).toBeNull();
  });
});

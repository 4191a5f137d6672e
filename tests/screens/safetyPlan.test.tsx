import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';

import {
  advanceClock,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/app';
import { readDatabaseFileText } from '../support/databaseFile';

const CONTACTS_ROUTE = '/safety-plan/personal_contacts';

async function startSetup() {
  const environment = await renderApp('onboarded', '/safety-plan');
  await pressControl('Make my plan');
  return environment;
}

async function pressNext(pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressControl('Next');
  }
}

async function editContacts() {
  const environment = await renderApp('expired', '/safety-plan');
  await pressControl('Edit: People I can ask for help');
  return environment;
}

describe('the guided setup', () => {
  it('finishes with every part blank', async () => {
    await startSetup();

    await pressNext(5);
    await pressControl('Finish');

    expect(screen.getByRole('heading', { name: 'For the hardest nights' })).toBeOnTheScreen();
  });

  it('stores tapped examples in order on Next', async () => {
    const { listRows } = await startSetup();

    await pressControl('I feel like a burden');
    await pressControl('I stop answering everyone');
    await pressNext(1);

    expect(listRows('safety_plan_items')).toMatchObject([
      { part: 'warning_signs', sortIndex: 0, text: 'I feel like a burden' },
      { part: 'warning_signs', sortIndex: 1, text: 'I stop answering everyone' },
    ]);
  });

  it('shows the saved answer on Back', async () => {
    await startSetup();
    await typeText('Sign 1', 'I skip dinner');
    await pressNext(1);

    await pressControl('Back');

    expect(screen.getByLabelText('Sign 1')).toHaveDisplayValue('I skip dinner');
  });

  it('ends on the reading view', async () => {
    await startSetup();
    await pressNext(5);

    await pressControl('Stay with someone for the night');
    await pressControl('Finish');

    expect(screen.getByRole('heading', { name: 'Making my space safer' })).toBeOnTheScreen();
  });
});

describe('editing a part', () => {
  it('restores unsaved text after the process is killed', async () => {
    const environment = await editContacts();
    await typeText('Name 1', 'Maya, any hour');

    await relaunchApp(environment, CONTACTS_ROUTE);

    expect(screen.getByLabelText('Name 1')).toHaveDisplayValue('Maya, any hour');
  });

  it('does not restore discarded text', async () => {
    const environment = await editContacts();
    await typeText('Name 1', 'Maya, any hour');
    await pressControl('Close');
    await pressControl('Discard changes');

    await relaunchApp(environment, CONTACTS_ROUTE);

    expect(screen.getByLabelText('Name 1')).toHaveDisplayValue('Maya');
  });

  it('removes only the chosen entry', async () => {
    const { listRows } = await editContacts();

    await pressControl('Remove name 1');
    await pressControl('Save');

    expect(listRows('safety_plan_items').map(({ part }) => part)).toEqual([
      'warning_signs',
      'coping_strategies',
      'distractions',
      'professional_contacts',
      'safe_environment',
    ]);
  });

  it('removes a deleted entry from the database file', async () => {
    const environment = await renderApp('sample', '/safety-plan/warning_signs');

    await pressControl('Remove sign 1');
    await pressControl('Save');

    expect(readDatabaseFileText(environment)).not.toContain('I stop answering everyone');
  });

  it.each([
    ['Maya', '555-0142 or 555-0143', 'That looks like two numbers. Give each one its own entry.'],
    [' ', '555-0142', 'Add a name to go with this number.'],
  ])('names the problem with %j at %j', async (name, phoneNumber, expectedMessage) => {
    await editContacts();

    await typeText('Name 1', name);
    await typeText('Phone number 1', phoneNumber);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps typed text while the database fails', async () => {
    const environment = await editContacts();
    environment.fakes.faults.setState({ database: 'failing' });
    await typeText('Name 1', 'Maya, any hour');

    await pressControl('Save');
    await advanceClock(environment, MINUTE_MS);

    expect(screen.getByLabelText('Name 1')).toHaveDisplayValue('Maya, any hour');
  });

  it('redirects an unknown part to the reading view', async () => {
    await renderApp('onboarded', '/safety-plan/unknown');

    expect(screen.getByRole('heading', { name: 'For the hardest nights' })).toBeOnTheScreen();
  });
});

describe('the reading view', () => {
  it('dials a number that was typed with punctuation', async () => {
    const { fakes } = await editContacts();
    await typeText('Phone number 1', '+1 (212) 555-0142 ext. 7');
    await pressControl('Save');

    await pressControl('Call +1 (212) 555-0142 ext. 7, Maya');

    expect(fakes.device.state.getState().openedUrls).toEqual(['tel:+12125550142,7']);
  });

  it('repeats the number when the dialer does not open', async () => {
    const { fakes } = await renderApp('sample', '/safety-plan');
    await runAndFlush(() => fakes.device.state.setState({ canOpenUrls: false }));

    await pressControl(/^Call 988/);

    expect(
      screen.getByText('If nothing happened, you can dial 988 from any phone.'),
    ).toBeOnTheScreen();
  });

  it('jumps to the two contact parts', async () => {
    await renderApp('sample', '/safety-plan');

    await pressControl('Who to call', 'radio');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Safety plan',
      'People I can ask for help',
      'Professionals I can contact',
    ]);
  });

  it('opens from the crisis sheet in SOS', async () => {
    await renderApp('sample', '/sos');

    await pressControl('Crisis line');
    await pressControl('My safety plan');

    expect(screen.getByText('I stop answering everyone')).toBeOnTheScreen();
  });

  it('returns to SOS on Back', async () => {
    await renderApp('sample', '/sos');
    await pressControl('Crisis line');
    await pressControl('My safety plan');

    await pressControl('Back');

    expect(screen).toHavePathname('/sos');
  });

  it('links to the crisis lines when the plan does not load', async () => {
    const { fakes } = await renderApp('sample', '/crisis');
    fakes.faults.setState({ database: 'failing' });
    await pressControl('My safety plan');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

    await pressControl('Talk to someone now');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });
});

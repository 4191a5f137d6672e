import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  advanceTimers,
  backgroundApp,
  launchApp,
  pressAnswer,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/app';
import { completeSos, FEAR_QUESTION, saveFearThroughSos, skipStages } from '../support/sos';
import { createTestEnvironment } from '../support/testEnvironment';

async function completeSosWithDatabase(mode) {
  const environment = await createTestEnvironment();
  environment.fakes.faults.setState({ database: mode });
  await launchApp(environment, '/sos');
  await completeSos();
  return environment;
}

it('keeps the answers of a process killed at step 3', async () => {
  const environment = await renderApp('onboarded', '/sos');
  await pressAnswer('Left out');
  await pressAnswer('9 out of 10', 'radio');
  await skipStages(1);

  await relaunchApp(environment);

  expect(environment.listRows('episodes')).toMatchObject([
    { category: 'exclusion', intensityBefore: 9, intensityAfter: null },
  ]);
});

describe('with an unavailable database', () => {
  it.each(['failing', 'hanging'])('does not show Saved while it is %s', async (mode) => {
    await completeSosWithDatabase(mode);

    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  it.each(['failing', 'hanging'])('writes the episode on Retry after it was %s', async (mode) => {
    const { fakes, listRows } = await completeSosWithDatabase(mode);
    await advanceTimers(3000);

    fakes.faults.setState({ database: 'ok' });
    await pressControl('Retry');

    expect(listRows('episodes')).toMatchObject([{ intensityBefore: 8, intensityAfter: 4 }]);
  });

  it('writes the feared outcome on the next foreground', async () => {
    const environment = await completeSosWithDatabase('failing');
    await typeText(FEAR_QUESTION, 'They will leave');
    await pressAnswer('Done');
    await pressAnswer('Done');

    environment.fakes.faults.setState({ database: 'ok' });
    await backgroundApp(environment);

    expect(environment.listRows('episodes')).toMatchObject([{ fearedOutcome: 'They will leave' }]);
  });
});

describe('closing screen', () => {
  it('shows the drop in intensity once it is saved', async () => {
    await renderApp('onboarded', '/sos');

    await completeSos(8, 4);

    expect(screen.getByText('Saved · from 8 to 4')).toBeOnTheScreen();
  });

  it('offers a person to talk to after a rise', async () => {
    await renderApp('onboarded', '/sos');

    await completeSos(4, 6);

    expect(screen.getByRole('button', { name: 'Talk to someone' })).toBeOnTheScreen();
  });

  it('deletes an episode that was opened by accident', async () => {
    const { listRows } = await renderApp('onboarded', '/sos');
    await pressControl('Close');

    await pressAnswer('Opened by accident');

    expect(listRows('episodes')).toEqual([]);
  });

  it('does not offer the deletion after an answer', async () => {
    await renderApp('onboarded', '/sos');
    await pressAnswer('Something else');

    await pressControl('Close');

    expect(screen.queryByRole('button', { name: 'Opened by accident' })).toBeNull();
  });

  it('saves the feared outcome on Close', async () => {
    const { listRows } = await renderApp('onboarded', '/sos');
    await pressControl('Close');
    await typeText(FEAR_QUESTION, 'They will leave');

    await pressAnswer('Close');

    expect(listRows('episodes')[0].fearedOutcome).toBe('They will leave');
  });

  it('disables Done for text over the limit', async () => {
    await renderApp('onboarded', '/sos');
    await pressControl('Close');

    await typeText(FEAR_QUESTION, 'a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('restores unsaved text after a killed process', async () => {
    const environment = await renderApp('onboarded', '/sos');
    await pressControl('Close');
    await typeText(FEAR_QUESTION, 'They will');

    await relaunchApp(environment);
    await pressControl(/^Pick up where you left off/);

    expect(screen.getByLabelText(FEAR_QUESTION)).toHaveDisplayValue('They will');
  });

  it('does not restore the unsaved text of an earlier episode', async () => {
    const environment = await renderApp('onboarded', '/sos');
    await pressControl('Close');
    await typeText(FEAR_QUESTION, 'They will');

    await relaunchApp(environment, '/sos');
    await pressControl('Close');

    expect(screen.getByLabelText(FEAR_QUESTION)).toHaveDisplayValue('');
  });

  it('keeps the unsaved text of an earlier episode when a later fear is saved', async () => {
    const environment = await renderApp('onboarded', '/sos');
    await pressControl('Close');
    await typeText(FEAR_QUESTION, 'They will');
    await relaunchApp(environment);

    await saveFearThroughSos('I will be fired');
    await pressControl(/^Pick up where you left off/);

    expect(screen.getByLabelText(FEAR_QUESTION)).toHaveDisplayValue('They will');
  });

  it('restarts SOS for a link from outside the app', async () => {
    await renderApp('onboarded', '/sos');
    await pressControl('Close');

    await runAndFlush(() => router.navigate('/sos?launchId=1'));

    expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
  });

  it('opens the suggested tool', async () => {
    await renderApp('onboarded', '/sos');
    await completeSos();

    await pressAnswer(/The Drawer/);

    expect(screen).toHavePathname('/drawer');
  });
});

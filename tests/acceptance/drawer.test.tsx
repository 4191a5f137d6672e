import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/constants/time';

import { advanceClock, pressControl, renderApp } from '../support/app';
import { parkDraft } from '../support/drawer';

async function openFinishedDraft() {
  const environment = await renderApp('onboarded', '/drawer');
  await parkDraft({ body: 'Are you angry with me?', cooldown: '20 minutes' });
  await advanceClock(environment, 20 * MINUTE_MS);
  await pressControl('Still want to send?');
  return environment;
}

it.each(['Copy text', 'Keep parked', 'Delete'])(
  'check 8: a finished 20-minute timer offers %s',
  async (name) => {
    await openFinishedDraft();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

it('check 8: Copy text puts the draft on the clipboard', async () => {
  const { fakes } = await openFinishedDraft();

  await pressControl('Copy text');

  expect(fakes.device.state.getState().clipboardText).toBe('Are you angry with me?');
});

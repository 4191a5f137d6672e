import { screen } from 'expo-router/testing-library';

import { launchApp, pressControl } from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

async function openCrisisLines(deviceState) {
  const environment = await createTestEnvironment();
  environment.fakes.device.state.setState(deviceState);
  environment.fakes.faults.setState({ network: 'offline' });
  await launchApp(environment, '/crisis');
  return environment.fakes;
}

it.each([
  ['Call 116 123', 'tel:116123'],
  ['Call 999', 'tel:999'],
])('offline in GB, %s opens %s', async (name, expectedUrl) => {
  const { device } = await openCrisisLines({ regionCode: 'GB' });

  await pressControl(name);

  expect(device.state.getState().openedUrls).toEqual([expectedUrl]);
});

it('copies a number', async () => {
  const { device } = await openCrisisLines({ regionCode: 'GB' });

  await pressControl('Copy 116 123');

  expect(device.state.getState().clipboardText).toBe('116 123');
});

it('repeats the number when the device cannot call', async () => {
  await openCrisisLines({ canOpenUrls: false });

  await pressControl('Call 988');

  expect(
    screen.getByText('If nothing happened, you can use 988 from any phone.'),
  ).toBeOnTheScreen();
});

it('gives general emergency advice in an unlisted region', async () => {
  await openCrisisLines({ regionCode: 'KE' });

  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
});

it('shows a chosen region even when it cannot be stored', async () => {
  const { faults } = await openCrisisLines({});
  faults.setState({ keyValueStorage: 'failing' });

  await pressControl('Change region');
  await pressControl('Australia', 'radio');

  expect(screen.getByRole('button', { name: 'Call 13 11 14' })).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';

import { launchApp, renderApp } from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

it.each([
  ['privacy', 'What stays on your phone'],
  ['terms', 'Not medical care'],
])('shows %s offline before onboarding', async (name, heading) => {
  const environment = await createTestEnvironment('fresh');
  environment.fakes.faults.setState({ network: 'offline' });

  await launchApp(environment, `/legal/${name}`);

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

it('opens Home for an unknown document', async () => {
  await renderApp('onboarded', '/legal/unknown');

  expect(screen).toHavePathname('/');
});

import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../support/app';

it('check 12: tapping a citation marker lists its source in the sheet', async () => {
  await renderApp('onboarded', '/article/what-rsd-is');

  await pressControl('Source 3');

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
    /Dysregulated not deficit.*Ginapp and others, 2023/,
  );
});

it('check 12: the listed source opens its link in the in-app browser', async () => {
  await renderApp('onboarded', '/article/what-rsd-is');
  await pressControl('Source 3');

  await pressControl(/^Read the source/);

  expect(screen.getByText('https://doi.org/10.1371/journal.pone.0292721')).toBeVisible();
});

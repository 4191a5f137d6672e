import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../support/app';
import type { TestEnvironment } from '../support/testEnvironment';

const SHARE_LABEL = 'Share as a text file';
const SAMPLE_NOTE = 'Saw she was online and still nothing.';

async function shareSummary({ fakes }: TestEnvironment) {
  await pressControl(SHARE_LABEL);
  return fakes.fileTransfer.state.getState().sharedFiles.at(-1);
}

it('shares a dated text file', async () => {
  const environment = await renderApp('sample', '/summary');

  expect(await shareSummary(environment)).toMatchObject({
    fileName: 'leeward-summary-2027-01-08.txt',
    mimeType: 'text/plain',
  });
});

it.each([
  ['2 weeks', 'Recorded: 7\n'],
  ['4 weeks', 'Recorded: 11\n'],
  ['12 weeks', 'Recorded: 18\n'],
])('shares the episodes of %s', async (periodLabel, expectedLine) => {
  const environment = await renderApp('sample', '/summary');

  await pressControl(periodLabel, 'radio');

  expect((await shareSummary(environment)).text).toContain(expectedLine);
});

it('leaves notes out by default', async () => {
  const environment = await renderApp('sample', '/summary');

  expect((await shareSummary(environment)).text).not.toContain(SAMPLE_NOTE);
});

it('previews the notes that it shares', async () => {
  const environment = await renderApp('sample', '/summary');

  await pressControl(/^Include my notes/, 'checkbox');

  expect(screen.getByText(SAMPLE_NOTE)).toBeOnTheScreen();
  expect((await shareSummary(environment)).text).toContain(SAMPLE_NOTE);
});

it('never includes a draft', async () => {
  const environment = await renderApp('sample', '/summary');

  await pressControl(/^Include my notes/, 'checkbox');

  expect((await shareSummary(environment)).text).not.toMatch(/my invite got lost|the group chat/);
});

it('reports a file that could not be written', async () => {
  const { fakes } = await renderApp('sample', '/summary');
  fakes.fileTransfer.state.setState({ isDiskFull: true });

  await pressControl(SHARE_LABEL);

  expect(screen.getByText(/^The file couldn’t be shared/)).toBeOnTheScreen();
});

it('shows an empty state for a period without entries', async () => {
  await renderApp('trial', '/summary');

  expect(screen.getByRole('heading', { name: 'Nothing in these weeks' })).toBeOnTheScreen();
});

it('shows a failed read as an error', async () => {
  const { fakes } = await renderApp('sample', '/summary');
  fakes.faults.setState({ database: 'failing' });

  await pressControl('12 weeks', 'radio');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('offers Plus to a user who never subscribed', async () => {
  await renderApp('onboarded', '/summary');

  expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeOnTheScreen();
});

it('stays available after the subscription expires', async () => {
  await renderApp('expired', '/summary');

  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeEnabled();
});

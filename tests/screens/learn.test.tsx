import { fireEvent, screen, within } from 'expo-router/testing-library';

import { launchApp, pressControl, relaunchApp, renderApp, runAndFlush } from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

async function scrollToArticleEnd() {
  await runAndFlush(() => fireEvent(screen.getByText('One thing to try'), 'endReached'));
}

describe('the Learn tab', () => {
  it('opens from the tile on Home', async () => {
    await renderApp();
    const [homeTile] = screen.getAllByRole('button', { name: 'Learn' });

    await runAndFlush(() => fireEvent.press(homeTile));

    expect(screen.getByText('Start here')).toBeVisible();
  });

  it.each([
    ['onboarded', 9],
    ['trial', 0],
    ['expired', 9],
  ] as const)('in the %s scenario, shows %d Plus badges', async (scenario, expectedCount) => {
    await renderApp(scenario, '/learn');

    expect(screen.queryAllByText('Plus')).toHaveLength(expectedCount);
  });

  it('keeps a read mark after a relaunch', async () => {
    const environment = await renderApp('onboarded', '/article/slow-breathing');
    await scrollToArticleEnd();

    await relaunchApp(environment, '/learn');

    const row = screen.getByRole('button', { name: /^Why slow breathing helps/ });
    expect(within(row).getByLabelText('Finished')).toBeVisible();
  });

  it('still lists the articles when the read marks fail to load', async () => {
    const { fakes } = await renderApp();
    fakes.faults.setState({ database: 'failing' });

    await pressControl('Learn');

    expect(screen.getByText('Your read marks didn’t load')).toBeVisible();
    expect(screen.getByText('When to get more help')).toBeVisible();
  });
});

describe('an article', () => {
  it('is not marked as read by opening it', async () => {
    const { listRows } = await renderApp('onboarded', '/article/slow-breathing');

    expect(listRows('article_reads')).toEqual([]);
  });

  it.each(['onboarded', 'expired'] as const)(
    'of Plus is replaced by the offer after its first line in the %s scenario',
    async (scenario) => {
      await renderApp(scenario, '/article/worries');

      expect(
        screen.getByText('In one small study that kept track, most of them didn’t.'),
      ).toBeVisible();
      expect(screen.getByRole('button', { name: 'See Leeward Plus' })).toBeVisible();
      expect(screen.queryByText('Someone kept score')).toBeNull();
    },
  );

  it.each([
    ['what-rsd-is', 'Log an episode', '/log'],
    ['slow-breathing', 'Open Breathing', '/breathing'],
    ['getting-help', 'See crisis lines', '/crisis'],
    ['getting-help', 'Open my safety plan', '/safety-plan'],
    ['worries', 'Add a prediction', '/evidence/new'],
    ['venting', 'Open the Drawer', '/drawer'],
    ['big-feelings', 'Open my plans', '/plans'],
    ['being-left-out', 'Try Radical acceptance', '/skill/radical-acceptance'],
    ['reading-tone', 'Check the facts', '/skill/check-the-facts'],
    ['wait-and-spiral', 'Try grounding', '/skill/grounding'],
    ['dbt-skills', 'See the skills', '/skills'],
    ['loosening-a-thought', 'Try Defusion', '/defusion'],
    ['self-compassion', 'Open Permission Slips', '/slips'],
  ])('%s links "%s" to %s', async (id, buttonLabel, expectedRoute) => {
    await renderApp('trial', `/article/${id}`);

    await pressControl(buttonLabel);

    expect(screen).toHavePathname(expectedRoute);
  });

  it('lists the tapped source first', async () => {
    await renderApp('onboarded', '/article/what-rsd-is');

    await pressControl('Source 6');

    const [firstAttribution] = screen.getAllByText(/^(Cleveland Clinic|Canu & Carlson)/);
    expect(firstAttribution).toHaveTextContent(
      'Canu & Carlson, 2007 · Journal of Attention Disorders',
    );
  });

  it('shows the limits of another source when it is expanded', async () => {
    await renderApp('onboarded', '/article/what-rsd-is');
    await pressControl('See all sources');

    await pressControl(/Young Adult Men with ADHD/);

    expect(screen.getByText('A small questionnaire study of men only.')).toBeOnTheScreen();
  });

  it('gives a screen reader the markers outside the paragraph text', async () => {
    const environment = await createTestEnvironment();
    environment.fakes.device.state.setState({ isScreenReaderEnabled: true });

    await launchApp(environment, '/article/worries');

    const group = screen.getByLabelText('Sources for this paragraph');
    expect(within(group).getByRole('button', { name: 'Source 1' })).toBeVisible();
  });

  it('with an unknown id leads back to the Learn tab', async () => {
    await renderApp('onboarded', '/article/unknown');

    await pressControl('See all articles');

    expect(screen.getByText('Start here')).toBeVisible();
  });
});

describe('the source browser', () => {
  it('refuses a URL in place of a source id', async () => {
    await renderApp('onboarded', `/source/${encodeURIComponent('https://other.example')}`);

    expect(screen.getByText('That source isn’t here')).toBeVisible();
  });

  it('shows the host after a redirect', async () => {
    await renderApp('onboarded', '/source/woo-2014');

    await pressControl('Redirect');

    expect(screen.getByText('publisher.example')).toBeVisible();
  });

  it.each([
    ['Partial load', 1],
    ['Complete load', 0],
  ])('after "%s", shows %d progress bars', async (event, expectedCount) => {
    await renderApp('onboarded', '/source/woo-2014');

    await pressControl(event);

    expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
  });

  it.each([
    ['No network', 'You seem to be offline'],
    ['No https', 'This page isn’t secure'],
    ['Load error', 'This page didn’t load'],
  ])('after "%s", says "%s"', async (event, expectedTitle) => {
    await renderApp('onboarded', '/source/woo-2014');

    await pressControl(event);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('loads the source again on Retry', async () => {
    await renderApp('onboarded', '/source/woo-2014');
    await pressControl('No network');

    await pressControl('Retry');

    expect(screen.getByText('https://doi.org/10.1038/ncomms6380')).toBeVisible();
  });

  it('opens the current page in the system browser', async () => {
    const { fakes } = await renderApp('onboarded', '/source/woo-2014');
    await pressControl('Redirect');

    await pressControl('Open in browser');

    expect(fakes.device.state.getState().openedUrls).toEqual([
      'https://www.publisher.example/paper',
    ]);
  });

  it('reports a system browser that fails to open', async () => {
    const { fakes } = await renderApp('onboarded', '/source/woo-2014');
    await runAndFlush(() => fakes.device.state.setState({ canOpenUrls: false }));

    await pressControl('Open in browser');

    expect(screen.getByText('Your browser didn’t open. You can try again.')).toBeVisible();
  });
});

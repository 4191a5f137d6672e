import { readdirSync } from 'node:fs';

import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { ARTICLES } from '@/content/articleCatalog';

import { launchApp, pressControl, runAndFlush } from '../support/app';
import { createTestEnvironment } from '../support/testEnvironment';

const EXERCISE_ROUTES = ['/sos', '/breathing', '/defusion', '/skill/[id]', '/onboarding/breath'];
const SAMPLE_TEXT_PATTERN =
  /Maya|my manager|Eat something\. Decide|hard days lighter|someone else\.|my slides|birthday dinner|reply tomorrow|18 episodes/;

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => /\.tsx$/.test(file) && !/_layout|\+/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/\/?(index)?\.tsx$/, '')}`);

function buildUrl(route, { listRows }) {
  const manualEvidence = listRows('evidence').find(({ episodeId }) => episodeId === null);
  const parameterByDirectory = {
    article: ARTICLES[0].id,
    episode: listRows('episodes')[2].id,
    evidence: manualEvidence.id,
    'follow-up': manualEvidence.id,
    legal: 'privacy',
    onboarding: 'triggers',
    plans: listRows('plans')[0].id,
    receipt: listRows('receipts')[0].id,
    'safety-plan': 'personal_contacts',
    settings: 'copingStatement',
    skill: 'stop',
    slips: listRows('permission_slips')[0].id,
    source: 'kjaervik-2024',
  };
  return route.replace(/\[\w+\]/, parameterByDirectory[route.split('/')[1]]);
}

it.each(ROUTES.filter((route) => !EXERCISE_ROUTES.includes(route)))(
  '%s reaches SOS in one tap',
  async (route) => {
    const environment = await createTestEnvironment('sample');
    if (route.startsWith('/onboarding')) {
      environment.keyValueEntries.delete('leeward.profile');
    }
    const url = buildUrl(route, environment);
    await launchApp(environment);
    await runAndFlush(() => router.navigate(url));
    expect(screen).toHavePathname(url);

    await pressControl(/^SOS($|\.| ·)/);

    expect(screen).toHavePathname('/sos');
  },
);

it.each(ROUTES)('%s shows no entry while the app is locked', async (route) => {
  const environment = await createTestEnvironment('sample');
  environment.keyValueEntries.set('leeward.preferences', '{"isAppLockEnabled":true}');

  await launchApp(environment, buildUrl(route, environment));

  expect([
    ...screen.queryAllByText(SAMPLE_TEXT_PATTERN),
    ...screen.queryAllByDisplayValue(SAMPLE_TEXT_PATTERN),
  ]).toEqual([]);
});

import { ARTICLES } from '@/content/articleCatalog';

import { test } from './screenshotTest';
import { scrollToText } from './scrollToText';

test('Learn without Plus', async ({ app, page, captureScreen }) => {
  await app.open('/learn', 'onboarded');
  await captureScreen('learn');
  await app.getControl(/^Self-compassion/).scrollIntoViewIfNeeded();
  await captureScreen('learn-end');
  await app.press(/^Do worries come true/);
  await captureScreen('article-locked');
  await app.press('Back');

  await app.press(/What RSD is/);
  await scrollToText(page, 'What people describe');
  await captureScreen('article-middle');
  await app.getControl('See all sources').scrollIntoViewIfNeeded();
  await captureScreen('article-end');
  await app.press('Back');
  await page.getByText('Up next').scrollIntoViewIfNeeded();
  await captureScreen('learn-read');

  await app.press(/^When to get more help/);
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'failing' }));
  await app.press('Back');
  await page.getByText('Your read marks didn’t load').scrollIntoViewIfNeeded();
  await captureScreen('learn-error');
});

test('sources', async ({ app, page, captureScreen }) => {
  await app.open('/article/worries', 'trial');
  await page.getByRole('button', { name: 'Source 1' }).first().click();
  await captureScreen('article-sources');
  await app.press(/^Read the source/);
  await app.press('Partial load');
  await captureScreen('source-loading');
  for (const [event, name] of [
    ['No network', 'source-offline'],
    ['No https', 'source-insecure'],
    ['Load error', 'source-error'],
  ] as const) {
    await app.press(event);
    await captureScreen(name);
    await app.press('Retry');
  }
});

test('every article', async ({ app, captureScreen }) => {
  await app.open('/learn', 'trial');
  for (const { id, title } of ARTICLES) {
    await app.press(new RegExp(title));
    await captureScreen(`article-${id}`);
    await app.press('Back');
  }
});

test('unknown article', async ({ app, captureScreen }) => {
  await app.open('/article/unknown', 'onboarded');
  await captureScreen('article-missing');
});

import { expect } from '@playwright/test';

import { test } from '@/dev/playwright/previewTest';

/** Text that occurs only in the code of each library. */
const LIBRARY_MARKERS = {
  charts: 'secondaryLineConfig',
  calendars: 'stylesheet.calendar.main',
  marked: 'markedjs/marked',
  fflate: 'invalid zip data',
};

async function listEvaluatedLibraries(page, runScenario) {
  await page.coverage.startJSCoverage({ resetOnNavigation: false });
  await runScenario();
  const scripts = await page.coverage.stopJSCoverage();
  // Metro wraps each module in a factory function, passed to __d, that runs on the first import.
  const evaluatedModules = scripts.flatMap(({ source = '', functions }) =>
    functions
      .map(({ ranges }) => ranges[0])
      .filter(({ count, startOffset }) => count > 0 && source.startsWith('__d(', startOffset - 4))
      .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
  );
  return Object.keys(LIBRARY_MARKERS).filter((name) =>
    evaluatedModules.some((code) => code.includes(LIBRARY_MARKERS[name])),
  );
}

test('no optional library is evaluated before the first SOS step', async ({ app, page }) => {
  const libraries = await listEvaluatedLibraries(page, async () => {
    await app.open('/', 'sample');
    await app.press(/^SOS\. Help/);
    await app.getControl('No reply').waitFor();
  });

  expect(libraries).toEqual([]);
});

for (const [route, text, library] of [
  ['/patterns', 'Trigger fingerprint', 'charts'],
  ['/journal?section=checkIns', 'January 2027', 'calendars'],
  ['/article/worries', 'In one line', 'marked'],
  ['/settings/export', 'Full backup', 'fflate'],
]) {
  test(`${route} evaluates only ${library}`, async ({ app, page }) => {
    const libraries = await listEvaluatedLibraries(page, async () => {
      await app.open(route, 'sample');
      await page.getByText(text).first().waitFor();
    });

    expect(libraries).toEqual([library]);
  });
}

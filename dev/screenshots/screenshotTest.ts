import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { test as previewTest } from '../playwright/previewTest';

const TRANSITION_TIMEOUT_MS = 400;
const AUDITED_PROJECTS = ['light', 'dark'];

/** Waits until the page's text has not changed for the length of a transition. */
async function waitForStableText(page: Page): Promise<void> {
  const body = page.locator('body');
  let previousText;
  do {
    previousText = await body.innerText();
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  } while ((await body.innerText()) !== previousText);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  // A phone scrolls by touch or screen reader, so a scroll view needs no keyboard focus.
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], rules: { 'scrollable-region-focusable': { enabled: false } } })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** captureScreen writes output/<project>/<name>.png and audits the screen with axe-core. */
export const test = previewTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  async captureScreen({ page }, provideFixture, { project }) {
    await provideFixture(async (name) => {
      await waitForStableText(page);
      await page.screenshot({
        path: path.join(__dirname, 'output', project.name, `${name}.png`),
        style: '[data-testid="dev-panel-handle"] { display: none }',
      });
      if (AUDITED_PROJECTS.includes(project.name)) {
        expect.soft(await findSeriousViolations(page), name).toEqual([]);
      }
    });
  },
});

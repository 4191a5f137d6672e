import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { releaseDatabase } from './releaseDatabase';
import type { ScenarioName } from '../scenarios/applyScenario';

/** Friday 8 January 2027, 09:41 in the browser's time zone. */
const DEFAULT_NOW = '2027-01-08T14:41:00Z';
const ANSWER_GUARD_TIMEOUT_MS = 450;

type Role = Parameters<Page['getByRole']>[0];

export interface PreviewOptions {
  fontScale: number;
}

export interface PreviewApp {
  /** Loads route with scenario. parameters are further query parameters of the preview. */
  open(route: string, scenario: ScenarioName, parameters?: Record<string, string>): Promise<void>;
  /** Loads route with the stored data, as a new process does. */
  relaunch(route: string): Promise<void>;
  /** Finds the topmost visible control. A string name must match exactly. */
  getControl(name: string | RegExp, role?: Role): Locator;
  press(name: string | RegExp, role?: Role): Promise<void>;
  /** Like press, after the period in which a new question ignores answers. */
  answer(name: string | RegExp, role?: Role): Promise<void>;
  typeText(label: string | RegExp, text: string): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
}

export function createPreviewApp(page: Page, fontScale: number = 1): PreviewApp {
  function getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function loadRoute(route: string, parameters: Record<string, string>): Promise<void> {
    const query = new URLSearchParams({ fontScale: String(fontScale), ...parameters });
    await releaseDatabase(page);
    await page.goto(`${route}${route.includes('?') ? '&' : '?'}${query}`);
    await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  return {
    getControl,
    open: (route, scenario, parameters) =>
      loadRoute(route, { scenario, now: DEFAULT_NOW, ...parameters }),
    relaunch: (route) => loadRoute(route, {}),
    press: (name, role) => getControl(name, role).click(),
    async answer(name, role) {
      await getControl(name, role).waitFor();
      await page.waitForTimeout(ANSWER_GUARD_TIMEOUT_MS);
      await getControl(name, role).click();
    },
    typeText: (label, text) => getControl(label, 'textbox').fill(text),
    advanceClock: (durationMs) =>
      page.evaluate((value) => window.leewardFakes.clock.advanceBy(value), durationMs),
  };
}

/** A test with an app fixture. It fails when the page logs an error. */
export const test = baseTest.extend<PreviewOptions & { app: PreviewApp }>({
  fontScale: [1, { option: true }],

  async app({ page, fontScale }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });

    await provideFixture(createPreviewApp(page, fontScale));

    expect(errors).toEqual([]);
  },
});

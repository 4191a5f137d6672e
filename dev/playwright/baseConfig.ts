import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find((candidate) => candidate !== null);
  if (executablePath === undefined) {
    console.error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}

/** Serves the exported preview. End-to-end tests, screenshots and benchmarks extend it. */
export const baseConfig: PlaywrightTestConfig = {
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    cwd: path.resolve(__dirname, '..'),
    port: PREVIEW_PORT,
  },
};

import { defineConfig } from '@playwright/test';

import { baseConfig } from '../playwright/baseConfig';
import type { PreviewOptions } from '../playwright/previewTest';

export default defineConfig<PreviewOptions>({
  ...baseConfig,
  testMatch: '*.shots.ts',
  fullyParallel: true,
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'large-text', use: { fontScale: 2 } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});

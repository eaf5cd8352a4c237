/** `npm run screenshots`: regenerates the pictures in docs/screenshots/. */
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import appConfig from '../app/playwright.config';
import { PROJECT_ROOT } from '../support/config';

export default defineConfig(appConfig, {
  outputDir: path.join(PROJECT_ROOT, 'test-results/screenshots'),
  snapshotPathTemplate: path.join(PROJECT_ROOT, 'docs/screenshots/{arg}{ext}'),
  updateSnapshots: 'all',
  expect: { toHaveScreenshot: { scale: 'device' } },
  use: { deviceScaleFactor: 1.5 },
});

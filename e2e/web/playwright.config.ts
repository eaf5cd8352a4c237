import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { baseConfig, defineApiServer, PHONE_VIEWPORT, PROJECT_ROOT } from '../support/config';

const PORT = 8110;

export default defineConfig(baseConfig, {
  outputDir: path.join(PROJECT_ROOT, 'test-results/web'),
  webServer: defineApiServer(PORT),
  use: { baseURL: `http://127.0.0.1:${PORT}`, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'phone', use: { viewport: PHONE_VIEWPORT } },
    { name: 'desktop', testDir: 'flows', use: { viewport: { width: 1280, height: 900 } } },
    {
      name: 'no-javascript',
      testDir: 'flows',
      grepInvert: /@script/,
      use: { viewport: PHONE_VIEWPORT, javaScriptEnabled: false },
    },
  ],
});

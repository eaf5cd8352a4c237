import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { baseConfig, defineApiServer, PHONE_VIEWPORT, PROJECT_ROOT } from '../support/config';
import { PREVIEW_HOST, PREVIEW_URL, SERVER_PORT, SERVER_URL } from './support/addresses';

const previewServer = {
  command: [
    'mkdir -p "$TMPDIR"',
    'npx expo export',
    `npx esbuild --serve=${PREVIEW_HOST} --servedir=dist --serve-fallback=dist/index.html --log-level=warning`,
  ].join(' && '),
  cwd: path.join(PROJECT_ROOT, 'dev/preview'),
  env: {
    EXPO_PUBLIC_API_URL: SERVER_URL,
    // Metro caches modules in TMPDIR with the URL inlined, so this URL has a cache of its own.
    TMPDIR: path.join(PROJECT_ROOT, `node_modules/.cache/preview-${SERVER_PORT}`),
  },
  url: PREVIEW_URL,
  timeout: 600_000,
};

export default defineConfig(baseConfig, {
  outputDir: path.join(PROJECT_ROOT, 'test-results/app'),
  // A test launches the app up to three times.
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  webServer: [defineApiServer(SERVER_PORT), previewServer],
});

import { execSync } from 'node:child_process';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

/** The server's clock is fixed at this instant. */
export const FIXED_TIME = '2027-01-08T12:00:00Z';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
};

export const baseConfig = {
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: { launchOptions, locale: 'en-GB', timezoneId: 'Europe/Berlin' },
} satisfies PlaywrightTestConfig;

/** Describes the real server, on a temporary database, for Playwright's `webServer`. */
export function defineApiServer(port: number) {
  return {
    command: `.venv/bin/python -m tests.e2e_server ${port} ${FIXED_TIME}`,
    cwd: path.join(PROJECT_ROOT, 'server'),
    url: `http://127.0.0.1:${port}/health`,
    gracefulShutdown: { signal: 'SIGINT', timeout: 3000 },
  } as const;
}

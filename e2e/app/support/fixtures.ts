import { type BrowserContext, expect, type Page } from '@playwright/test';

import { SERVER_URL } from './addresses';
import { Phone } from './Phone';
import { ApiClient } from '../../../dev/ApiClient';
import { FIXED_TIME } from '../../support/config';
import { EventPage } from '../../web/support/EventPage';
import { test as webTest } from '../../web/support/fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

export const test = webTest.extend<{ phone: Phone; secondPhone: Phone }>({
  api: new ApiClient(SERVER_URL),

  phone: ({ context }, provide) => providePage(context, (page) => provide(new Phone(page))),

  secondPhone: async ({ browser }, provide) =>
    providePage(await browser.newContext(), (page) => provide(new Phone(page))),

  eventPage: async ({ browser }, provide) => {
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    await providePage(context, (page) => provide(new EventPage(page)));
  },
});

/** Provides a page on the server's clock, and fails the test if the page throws. */
async function providePage(context: BrowserContext, provide: (page: Page) => Promise<void>) {
  await context.clock.setFixedTime(FIXED_TIME);
  const page = await context.newPage();
  await provide(page);
  const uncaughtErrors = await page.pageErrors({ filter: 'all' });
  await context.close();
  expect(uncaughtErrors).toEqual([]);
}

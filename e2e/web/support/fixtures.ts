import { test as baseTest } from '@playwright/test';

import { EventPage } from './EventPage';
import { ApiClient, type CreatedEvent } from '../../../dev/ApiClient';

interface Fixtures {
  api: ApiClient;
  /** "Team dinner", from Thu 10 to Sat 12 June 2027 at 19:00 in Berlin. */
  event: CreatedEvent;
  eventPage: EventPage;
  /** A page in a second browser, which shares no cookies with the first. */
  secondEventPage: EventPage;
}

/** Tags a flow that is left out of the run without JavaScript. */
export const NEEDS_SCRIPT = { tag: '@script' };

export const test = baseTest.extend<Fixtures>({
  api: ({ baseURL }, provide) => provide(new ApiClient(baseURL!)),
  event: async ({ api }, provide) => provide(await api.createEvent()),
  eventPage: async ({ page, javaScriptEnabled }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        problems.push(message.text());
      }
    });
    await provide(new EventPage(page, javaScriptEnabled));
    test.expect(problems).toEqual([]);
  },
  secondEventPage: async ({ browser, javaScriptEnabled }, provide) => {
    const page = await browser.newPage();
    await provide(new EventPage(page, javaScriptEnabled));
    await page.close();
  },
});

export const { expect } = test;

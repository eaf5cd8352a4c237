import { AxeBuilder } from '@axe-core/playwright';

import type { EventPage } from './support/EventPage';
import { expect, test } from './support/fixtures';
import type { ApiClient, CreatedEvent } from '../../dev/ApiClient';

type EnterState = (eventPage: EventPage, api: ApiClient, event: CreatedEvent) => Promise<unknown>;

/** Each starts from an open event, seen by a participant who has voted. */
const STATES: Record<string, EnterState> = {
  'an open event': ({ page }) => page.getByText('Guests and dietary needs').click(),
  'a viewer’s form with errors': async ({ page, submitButton }) => {
    await page.context().clearCookies();
    await page.reload();
    await submitButton.click();
    await page.getByText('Enter your name').waitFor();
  },
  'a confirmed event': async ({ page }, api, event) => {
    await api.confirmEvent(event);
    await page.getByText('Your answers Closed').click();
  },
  'the date dialog': async ({ page }) => {
    await page.getByRole('link', { name: 'Best date so far' }).click();
    await page.getByRole('dialog').waitFor();
  },
  'the private link dialog': async ({ page }) => {
    await page.getByRole('button', { name: 'Use on another device' }).click();
    await page.getByRole('dialog').waitFor();
  },
  'the time zone dialog': ({ page }) => page.getByRole('button', { name: 'Berlin time' }).click(),
  'the offline state': ({ page }) => page.context().setOffline(true),
  'the home page': ({ page }) => page.goto('/'),
  'the not found page': ({ page }) => page.goto('/e/unknown'),
};

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    // axe skips content that is off screen and not rendered yet.
    test.use({ colorScheme, viewport: { width: 390, height: 2600 } });

    for (const [stateName, enterState] of Object.entries(STATES)) {
      test(`axe finds no violation in ${stateName}`, async ({ api, eventPage, page }) => {
        const event = await api.createEvent({ replyByDate: '2027-06-01' });
        const response = await api.createResponse(event);
        await api.createResponses(event, 3);
        await api.setVote(await api.createOption(event, response), response);
        await eventPage.openEvent(event, response);

        await enterState(eventPage, api, event);

        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      });
    }
  });
}

test('the grid has row and column headers, and names its star', async ({
  api,
  event,
  eventPage,
}) => {
  await api.createResponse(event, { name: 'Sam' });

  await eventPage.openEvent(event);

  await expect(eventPage.grid.getByRole('rowheader', { name: 'Sam', exact: true })).toHaveCount(1);
  await expect(eventPage.grid.getByRole('columnheader').nth(1)).toHaveAccessibleName(
    'Thu 10 Jun Recommended',
  );
});

test('each kind of answer has its own symbol', async ({ api, eventPage }) => {
  const event = await api.createEvent({ endDate: '2027-06-13' });
  await api.createResponse(event, {
    answers: { '2027-06-10': 'yes', '2027-06-11': 'maybe', '2027-06-12': 'no' },
  });
  await eventPage.openEvent(event);

  const symbols = await eventPage
    .getCells('Sam')
    .evaluateAll((cells) => cells.map((cell) => getComputedStyle(cell, '::before').maskPosition));

  expect(new Set(symbols).size).toBe(4);
});

test.describe('at 320 px with the longest texts', () => {
  const LONG_NAME = 'W'.repeat(30);
  test.use({ viewport: { width: 320, height: 2600 } });

  test.beforeEach(async ({ api, eventPage }) => {
    const event = await api.createEvent({
      title: 'W'.repeat(60),
      place: 'W'.repeat(120),
      organizerName: LONG_NAME,
    });
    for (const name of ['李', 'Jo', LONG_NAME, LONG_NAME]) {
      await api.createResponse(event, { name });
    }
    const response = await api.createResponse(event);
    await api.createOption(event, response, 'W'.repeat(60));
    await eventPage.openEvent(event, response);
  });

  test('a duplicate name and its suffix can be read in full', async ({ eventPage }) => {
    const name = eventPage.grid.getByText(`${LONG_NAME} (2)`);

    await expect(name).toBeInViewport({ ratio: 1 });
    expect(await name.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  });

  for (const fontSize of ['100%', '200%']) {
    test(`the page does not scroll sideways at ${fontSize} text size`, async ({ page }) => {
      const root = page.locator('html');

      await root.evaluate(
        (element, size) => element.style.setProperty('font-size', size),
        fontSize,
      );

      await expect(root).toHaveJSProperty('scrollWidth', 320);
    });
  }
});

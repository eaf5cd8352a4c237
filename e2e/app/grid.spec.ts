import { expect } from '@playwright/test';

import { test } from './support/fixtures';

// Fractional column widths clip less than a pixel.
const FULLY_VISIBLE = { ratio: 0.95 };

test.describe('at 320 px, with two names of 30 wide letters', () => {
  const LONG_NAME = 'W'.repeat(30);
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ api, event, phone }) => {
    await api.createResponse(event, { name: LONG_NAME });
    await api.createResponse(event, { name: LONG_NAME });
    await phone.openResultsAsViewer(event);
  });

  test('the second name keeps its suffix inside the name column', async ({ phone }) => {
    const rowHeader = phone.page.getByRole('rowheader', { name: `${LONG_NAME} (2)` });
    const suffix = rowHeader.getByText('(2)');

    await expect(suffix).toBeInViewport(FULLY_VISIBLE);
    const headerBox = (await rowHeader.boundingBox())!;
    const suffixBox = (await suffix.boundingBox())!;
    expect(suffixBox.x + suffixBox.width).toBeLessThanOrEqual(headerBox.x + headerBox.width);
  });

  test('pressing a name shows all of it', async ({ phone }) => {
    await phone.pressButton(`${LONG_NAME} (2)`);

    const fullName = phone.getText(`${LONG_NAME} (2)`);
    await expect(fullName).toBeInViewport(FULLY_VISIBLE);
    expect(await fullName.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
});

test('scrolling to the last of 31 dates and 100 people keeps names, dates and footer in view', async ({
  api,
  phone,
}) => {
  const event = await api.createEvent({ startDate: '2027-07-01', endDate: '2027-07-31' });
  await api.createResponses(event, 100);
  await phone.openResultsAsViewer(event);
  await phone.getButton('Guest 3').hover();

  await phone.page.mouse.wheel(10_000, 0);
  await expect(phone.getButton(/^Sat 31 Jul/)).toBeInViewport(FULLY_VISIBLE);
  await phone.page.mouse.wheel(0, 10_000);

  await expect(phone.getCell(/^Guest 100, Sat 31 Jul/)).toBeInViewport(FULLY_VISIBLE);
  await expect(phone.getButton('Guest 100')).toBeInViewport(FULLY_VISIBLE);
  await expect(phone.getButton(/^Sat 31 Jul/)).toBeInViewport(FULLY_VISIBLE);
  await expect(phone.getCell(/^Sat 31 Jul: score/)).toBeInViewport(FULLY_VISIBLE);
});

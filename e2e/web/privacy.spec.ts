import { expect, test } from './support/fixtures';

test('the page requests nothing from another origin', async ({
  api,
  baseURL,
  event,
  eventPage,
  page,
}) => {
  await api.confirmEvent(event);
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await eventPage.openEvent(event);

  expect([...origins]).toEqual([baseURL]);
});

test('the copied event link holds no token', async ({ api, context, event, eventPage, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await eventPage.openEvent(event, await api.createResponse(event));

  await page.getByRole('button', { name: 'Copy the event’s link' }).click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(event.shareUrl);
});

import { buildPrivateLink } from '@/utils/eventLinks';

import { generateToken } from '../../../dev/ApiClient';
import { expect, NEEDS_SCRIPT, test } from '../support/fixtures';

test('"Use on another device" shows the private link, its QR code and a warning', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  const response = await api.createResponse(event);
  await eventPage.openEvent(event, response);

  await page.getByRole('button', { name: 'Use on another device' }).click();

  await expect(page.getByRole('textbox', { name: 'Your private link' })).toHaveValue(
    buildPrivateLink(event.shareUrl, { editToken: response.token }),
  );
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(page.getByText('Don’t post this in the group')).toBeVisible();
});

test('"Open in the app" carries the edit token', async ({ api, event, eventPage, page }) => {
  const response = await api.createResponse(event);
  await eventPage.openEvent(event, response);

  await page.getByRole('button', { name: 'Open in the app' }).click();

  await expect(page.getByRole('link', { name: 'Open Supperday' })).toHaveAttribute(
    'href',
    `supperday://e/${event.slug}#edit=${response.token}`,
  );
});

test.describe('receiving a private link', NEEDS_SCRIPT, () => {
  test('edits the same row from a second browser', async ({
    api,
    event,
    eventPage,
    page,
    secondEventPage,
  }) => {
    await eventPage.openEvent(event, await api.createResponse(event));
    await page.getByRole('button', { name: 'Use on another device' }).click();
    const link = await page.getByRole('textbox', { name: 'Your private link' }).inputValue();
    await secondEventPage.page.goto(link);
    await expect(secondEventPage.notifications).toContainText('now on this device');

    await secondEventPage.getAnswer('Fri 11 Jun', 'No').check();
    await secondEventPage.submitButton.click();

    await expect(secondEventPage.getCells('You')).toHaveText(['yes', 'no', 'unanswered']);
    expect((await api.getResults(event.slug)).responses).toMatchObject([{ name: 'Sam' }]);
  });

  test('removes the token from the address bar', async ({ api, event, page }) => {
    const { token } = await api.createResponse(event);

    await page.goto(buildPrivateLink(event.shareUrl, { editToken: token }));

    await expect(page).toHaveURL(event.shareUrl);
  });

  test('says when the link owns no answers', async ({ event, eventPage, page }) => {
    await page.goto(buildPrivateLink(event.shareUrl, { editToken: generateToken() }));

    await expect(eventPage.notifications).toContainText('That private link no longer works');
  });

  test('passes an organizer token to the app, and nowhere else', async ({
    api,
    context,
    event,
    eventPage,
    page,
  }) => {
    const tokens = {
      editToken: (await api.createResponse(event)).token,
      organizerToken: event.token,
    };
    const requests: unknown[] = [];
    page.on('request', (request) =>
      requests.push([request.url(), request.headers(), request.postData()]),
    );

    await page.goto(buildPrivateLink(event.shareUrl, tokens));

    await expect(eventPage.nameField).toHaveValue('Sam');
    await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
      'href',
      buildPrivateLink(`supperday://e/${event.slug}`, tokens),
    );
    expect(JSON.stringify([requests, await context.storageState()])).not.toContain(event.token);
  });

  test.describe('in a browser that has answered', () => {
    test.beforeEach(async ({ api, event, eventPage, page }) => {
      const { token } = await api.createResponse(event, { name: 'Ana' });
      await eventPage.openEvent(event, await api.createResponse(event, { name: 'Sam' }));
      await page.goto(buildPrivateLink(event.shareUrl, { editToken: token }));
      await expect(page.getByRole('dialog', { name: 'Continue as Ana?' })).toBeVisible();
    });

    test('Continue replaces the identity', async ({ eventPage, page }) => {
      await page.getByRole('button', { name: 'Continue' }).click();

      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(eventPage.nameField).toHaveValue('Ana');
    });

    test('Cancel keeps the identity', async ({ eventPage, page }) => {
      await page.getByRole('link', { name: 'Cancel' }).click();
      await page.reload();

      await expect(eventPage.nameField).toHaveValue('Sam');
    });
  });
});

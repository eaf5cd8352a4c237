import { expect, type Page } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import { test } from './support/fixtures';

/** Lets the next request to `path` reach the server, and withholds its reply from the app. */
async function dropNextReply(page: Page, path: string) {
  const droppedReply: { body?: { shareUrl?: string } } = {};
  await page.route(
    SERVER_URL + path,
    async (route) => {
      droppedReply.body = await (await route.fetch()).json();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  return droppedReply;
}

test('retrying a submission whose reply was lost leaves one row', async ({ api, event, phone }) => {
  await phone.openLink(event.shareUrl);
  await phone.answerForm.fillForm('Sam', 'Thu 10 Jun');
  await dropNextReply(phone.page, `/events/${event.slug}/responses`);
  await phone.pressButton('Submit');

  await phone.pressDialogButton('Try again');

  await expect(phone.getButton('Sam (you)')).toBeVisible();
  expect(await api.getResults(event.slug)).toMatchObject({ responses: [{ name: 'Sam' }] });
});

test('retrying a creation whose reply was lost gives the same event', async ({ phone }) => {
  await phone.fillNewEvent();
  const droppedReply = await dropNextReply(phone.page, '/events');
  await phone.pressButton('Save');

  await phone.pressDialogButton('Try again');

  expect(await phone.copyText('Copy')).toBe(droppedReply.body?.shareUrl);
});

test('a restart recovers an event whose reply was lost', async ({ phone }) => {
  await phone.fillNewEvent();
  const droppedReply = await dropNextReply(phone.page, '/events');
  await phone.pressButton('Save');
  await expect(phone.getButton('Try again')).toBeVisible();

  await phone.launchApp();

  await phone.pressButton('Invite your group');
  expect(await phone.copyText('Copy')).toBe(droppedReply.body?.shareUrl);
});

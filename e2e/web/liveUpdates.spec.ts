import type { WebSocketRoute } from '@playwright/test';

import { expect, test } from './support/fixtures';

test('a vote reaches a second browser within 2 seconds', async ({
  api,
  event,
  eventPage,
  secondEventPage,
}) => {
  await api.createOption(event, event, 'Sushi');
  await eventPage.openEvent(event, await api.createResponse(event));
  await secondEventPage.openEvent(event);

  await eventPage.getVoteButton('Sushi').click();

  await expect(secondEventPage.getOption('Sushi')).toContainText('1 vote', { timeout: 2000 });
});

test('someone else’s answers leave the typed name, the focus and unsent answers', async ({
  api,
  event,
  eventPage,
}) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.getAnswer('Thu 10 Jun', 'No').check();
  await eventPage.nameField.fill('Saman');

  await api.createResponse(event, { name: 'Ana' });

  await expect(eventPage.getDateRow('Thu 10 Jun')).toContainText('2 yes');
  await expect(eventPage.nameField).toHaveValue('Saman');
  await expect(eventPage.nameField).toBeFocused();
  await expect(eventPage.getAnswer('Thu 10 Jun', 'No')).toBeChecked();
});

test('someone else’s answers leave an inline error', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event);
  await eventPage.submitButton.click();
  await expect(eventPage.nameField).toBeFocused();

  await api.createResponse(event, { name: 'Ana' });

  await expect(eventPage.getCells('Ana')).toHaveCount(3);
  await expect(eventPage.nameField).toHaveAccessibleDescription('Enter your name');
});

test('someone else’s answers leave a large grid’s scroll position', async ({
  api,
  eventPage,
  page,
}) => {
  const event = await api.createEvent({ startDate: '2027-07-01', endDate: '2027-07-31' });
  await api.createResponses(event, 7);
  await eventPage.openEvent(event);
  await eventPage.results.scrollIntoViewIfNeeded();
  const lastColumn = page.getByRole('columnheader', { name: 'Sat 31 Jul' });
  await lastColumn.scrollIntoViewIfNeeded();

  await api.createResponse(event, { name: 'Ana' });

  await expect(eventPage.getCells('Ana')).toHaveCount(31);
  await expect(lastColumn).toBeInViewport();
});

test('someone else’s dish leaves a half-typed one', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.dishField.fill('Ram');

  await api.createOption(event, event, 'Sushi');

  await expect(eventPage.getOption('Sushi')).toBeVisible();
  await expect(eventPage.dishField).toHaveValue('Ram');
  await expect(eventPage.dishField).toBeFocused();
});

test('a new range keeps the answers that still apply, and says why', async ({
  api,
  event,
  eventPage,
}) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm('Kit', 'Fri 11 Jun');

  await api.updateEvent(event, { startDate: '2027-06-11', endDate: '2027-06-13' });

  await expect(eventPage.notifications).toContainText('The organiser changed the dates');
  await expect(eventPage.getDateRow('Sun 13 Jun')).toBeVisible();
  await expect(eventPage.getAnswer('Fri 11 Jun', 'Yes')).toBeChecked();
});

test('a confirmation shows the ticket and keeps a half-typed note', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await page.getByText('Guests and dietary needs').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Running la');

  await api.confirmEvent(event);

  await expect(page.getByText('It’s a date!')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Running la');
});

test('a confirmation replaces unsent answers with the saved ones', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.getAnswer('Thu 10 Jun', 'No').check();

  await api.confirmEvent(event);

  await page.getByText('Your answers Closed').click();
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
});

test('unconfirming reopens the form', async ({ api, event, eventPage }) => {
  const response = await api.createResponse(event);
  await api.confirmEvent(event);
  await eventPage.openEvent(event, response);

  await api.updateEvent(event, { status: 'open' });

  await expect(eventPage.submitButton).toBeEnabled();
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
});

test('deleting the event replaces the open page', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event);

  await api.deleteEvent(event);

  await expect(page.getByRole('heading', { name: 'This event was removed' })).toBeVisible();
  await expect(eventPage.submitButton).toBeHidden();
});

test('deleting the event closes an open dialog', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await page.getByRole('link', { name: 'Leave' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await api.deleteEvent(event);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a reconnection shows what the page missed', async ({ api, event, eventPage, page }) => {
  let serverSocket: WebSocketRoute | undefined;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    serverSocket = socket.connectToServer();
  });
  await eventPage.openEvent(event);
  // A handler stops the server's messages from being forwarded.
  serverSocket?.onMessage(() => {});
  await api.createResponse(event, { name: 'Ana' });

  await serverSocket?.close();

  await expect(eventPage.getCells('Ana')).toHaveCount(3);
});

test('a reconnection shows a restored, lower revision', async ({ api, event, eventPage, page }) => {
  let serverSocket: WebSocketRoute | undefined;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    serverSocket = socket.connectToServer();
  });
  const replyAtBackup = await page.request.get(event.shareUrl);
  await api.createOption(event, await api.createResponse(event), 'Sushi');
  await eventPage.openEvent(event);
  await page.route(event.shareUrl, (route) => route.fulfill({ response: replyAtBackup }));

  await serverSocket?.close();

  await expect(eventPage.results).toContainText('No answers yet');
  await expect(eventPage.menu).toContainText('No dishes yet');
});

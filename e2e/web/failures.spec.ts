import type { Route, WebSocketRoute } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function dropReply(route: Route) {
  await route.fetch({ maxRedirects: 0 });
  await route.abort();
}

test('going offline shows the bar and disables writes', async ({
  api,
  context,
  event,
  eventPage,
  page,
}) => {
  await api.createOption(event, event, 'Sushi');
  await page.clock.setFixedTime('2027-01-08T17:42:00Z');
  await eventPage.openEvent(event, await api.createResponse(event));

  await context.setOffline(true);

  await expect(page.getByText('Offline, last updated 18:42')).toBeInViewport();
  await expect(eventPage.submitButton).toBeDisabled();
  await expect(eventPage.getVoteButton('Sushi')).toBeDisabled();
});

test('coming back online enables writes', async ({ context, event, eventPage }) => {
  await eventPage.openEvent(event);
  await context.setOffline(true);
  await expect(eventPage.submitButton).toBeDisabled();

  await context.setOffline(false);

  await expect(eventPage.submitButton).toBeEnabled();
});

test.describe('when the server stops', () => {
  test.beforeEach(async ({ event, eventPage, page }) => {
    let serverSocket: WebSocketRoute | undefined;
    await page.routeWebSocket(/socket\.io/, (socket) => {
      serverSocket = socket.connectToServer();
    });
    await eventPage.openEvent(event);
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.route('**', (route) => route.abort());
    await serverSocket?.close();
  });

  test('the page shows the bar and disables writes', async ({ eventPage, page }) => {
    await expect(page.getByText('Offline, last updated')).toBeInViewport();
    await expect(eventPage.submitButton).toBeDisabled();
  });

  test('the page recovers once the server answers', async ({ eventPage, page }) => {
    await expect(eventPage.submitButton).toBeDisabled();

    await page.unroute('**');

    await expect(eventPage.submitButton).toBeEnabled();
    await expect(page.getByText('Offline, last updated')).toBeHidden();
  });
});

test('a submission that cannot reach the server shows the bar', async ({
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.route('**', (route) => route.abort());

  await eventPage.submitButton.click();

  await expect(page.getByText('Offline, last updated')).toBeInViewport();
});

test('a refused copy shows the event’s link', async ({ event, eventPage, page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'clipboard', { value: undefined }),
  );
  await eventPage.openEvent(event);

  await page.getByRole('button', { name: 'Copy the event’s link' }).click();

  await expect(eventPage.notifications).toContainText(event.shareUrl);
});

test('a timeout offers a retry and keeps the input', async ({ event, eventPage, page }) => {
  await page.clock.install();
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.route('**/response', () => {});
  await eventPage.submitButton.click();

  await page.clock.fastForward(10_000);

  await expect(eventPage.notifications).toContainText('That’s taking too long');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(eventPage.nameField).toHaveValue('Kit');
});

test('a retry after a server error saves the answers', async ({ event, eventPage, page }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.route('**/response', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await eventPage.submitButton.click();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(eventPage.getCells('You')).toHaveText(['yes', 'unanswered', 'unanswered']);
});

test('a retry after a lost reply stores one response', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.route('**/response', dropReply, { times: 1 });
  await eventPage.submitButton.click();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Your answers are saved')).toBeVisible();
  expect((await api.getResults(event.slug)).responses).toHaveLength(1);
});

test('a retry after a lost reply stores one vote', async ({ api, event, eventPage, page }) => {
  await api.createOption(event, event, 'Sushi');
  await eventPage.openEvent(event, await api.createResponse(event));
  await page.route('**/vote', dropReply, { times: 1 });
  await eventPage.getVoteButton('Sushi').click();
  await expect(eventPage.getOption('Sushi')).toContainText('1 vote');
  const retryReply = page.waitForResponse('**/vote');

  await page.getByRole('button', { name: 'Try again' }).click();

  await retryReply;
  expect((await api.getMenu(event.slug)).options).toMatchObject([{ voteCount: 1 }]);
});

test('a second dish typed during a slow request is added too', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  const heldRoutes: Route[] = [];
  await page.route(`${event.shareUrl}/menu`, (route) => heldRoutes.push(route), { times: 1 });
  for (const label of ['Sushi', 'Ramen']) {
    await eventPage.dishField.fill(label);
    await eventPage.dishField.press('Enter');
  }
  await expect.poll(() => heldRoutes).toHaveLength(1);

  await heldRoutes[0]?.continue();

  await expect(eventPage.menu.getByRole('listitem')).toContainText(['Sushi', 'Ramen']);
});

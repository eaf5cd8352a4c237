import { EventPage } from './support/EventPage';
import { expect, test } from './support/fixtures';

test('a reload keeps unsent input', async ({ event, eventPage, page }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.getByText('Guests and dietary needs').click();
  await page.getByLabel('Vegan').check();

  await page.reload();

  await expect(eventPage.nameField).toHaveValue('Kit');
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
  await expect(page.getByLabel('Vegan')).toBeChecked();
});

test('a reload keeps a saved answer cleared', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.getAnswer('Thu 10 Jun', 'Yes').click();

  await page.reload();

  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).not.toBeChecked();
});

test('going back counts the unsent answers', async ({ event, eventPage, page }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.goto('/');

  await page.goBack();

  await expect(page.getByText('1 of 3 answered')).toBeVisible();
});

test('input entered before the script loads is kept', async ({ event, eventPage, page }) => {
  await page.route('**/main-*.js', async (route) => {
    await eventPage.fillForm();
    await route.continue();
  });

  await eventPage.openEvent(event);

  await expect(eventPage.nameField).toHaveValue('Kit');
  await expect(page.getByText('1 of 3 answered')).toBeVisible();
});

test('a form that closes over unsent answers says so', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();

  await api.confirmEvent(event);

  await expect(eventPage.notifications).toContainText('your changes weren’t sent');
});

test('a form that closes over saved answers says nothing', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event, await api.createResponse(event));

  await api.confirmEvent(event);

  await expect(eventPage.submitButton).toBeHidden();
  await expect(eventPage.notifications).not.toContainText('your changes weren’t sent');
});

test('a reopened form has its unsent input, even with storage blocked', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'sessionStorage', {
      get() {
        throw new DOMException('access is denied', 'SecurityError');
      },
    });
  });
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await api.confirmEvent(event);
  await expect(eventPage.submitButton).toBeHidden();

  await api.updateEvent(event, { status: 'open' });

  await expect(eventPage.nameField).toHaveValue('Kit');
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
});

test('a free place in a full event brings unsent answers back', async ({
  api,
  event,
  eventPage,
  request,
}) => {
  await api.createResponses(event, 99);
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  const { id, token } = await api.createResponse(event);
  await expect(eventPage.submitButton).toBeHidden();

  await request.delete(`/responses/${id}`, { headers: { Authorization: `Bearer ${token}` } });

  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
  await expect(eventPage.notifications.getByText('Answers have closed')).toBeHidden();
});

test.describe('with a saved yes changed to no', () => {
  test.beforeEach(async ({ api, event, eventPage }) => {
    await eventPage.openEvent(event, await api.createResponse(event));
    await eventPage.getAnswer('Thu 10 Jun', 'No').check();
  });

  test('another tab’s save changes only the unedited dates', async ({
    context,
    event,
    eventPage,
  }) => {
    const otherTab = new EventPage(await context.newPage());
    await otherTab.openEvent(event);
    await otherTab.getAnswer('Thu 10 Jun', 'Maybe').check();
    await otherTab.getAnswer('Fri 11 Jun', 'Maybe').check();

    await otherTab.submitButton.click();

    await expect(eventPage.getAnswer('Fri 11 Jun', 'Maybe')).toBeChecked();
    await expect(eventPage.getAnswer('Thu 10 Jun', 'No')).toBeChecked();
  });

  test('once saved, the date follows another tab again', async ({ context, event, eventPage }) => {
    await eventPage.submitButton.click();
    await expect(eventPage.notifications).toContainText('Your answers are saved');
    const otherTab = new EventPage(await context.newPage());
    await otherTab.openEvent(event);
    await otherTab.getAnswer('Thu 10 Jun', 'Maybe').check();

    await otherTab.submitButton.click();

    await expect(eventPage.getAnswer('Thu 10 Jun', 'Maybe')).toBeChecked();
  });

  test('Leave discards the change', async ({ event, eventPage, page }) => {
    await page.getByRole('link', { name: 'Leave' }).click();
    await page.getByRole('button', { name: 'Leave' }).click();
    await expect(eventPage.notifications).toContainText('You left the event');

    await eventPage.openEvent(event);

    await expect(page.getByText('0 of 3 answered')).toBeVisible();
  });

  test('another identity discards the change', async ({ api, event, eventPage, page }) => {
    const { token } = await api.createResponse(event, { answers: { '2027-06-10': 'maybe' } });
    await page.goto(`${event.shareUrl}#edit=${token}`);

    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(eventPage.getAnswer('Thu 10 Jun', 'Maybe')).toBeChecked();
  });
});

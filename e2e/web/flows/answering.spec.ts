import { expect, NEEDS_SCRIPT, test } from '../support/fixtures';

test('lands on the results after a submission', async ({ event, eventPage }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await eventPage.getAnswer('Fri 11 Jun', 'Maybe').check();

  await eventPage.submitButton.click();

  await expect(eventPage.getCells('You')).toHaveText(['yes', 'maybe', 'unanswered']);
  await expect(eventPage.results).toBeFocused();
  await expect(eventPage.grid).toBeInViewport();
});

test('acceptance check 7: reopening the link edits the same row', async ({
  api,
  event,
  eventPage,
}) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm('Sam');
  await eventPage.submitButton.click();
  await expect(eventPage.grid).toBeVisible();
  await eventPage.openEvent(event);

  await eventPage.getAnswer('Fri 11 Jun', 'No').check();
  await eventPage.submitButton.click();

  await expect(eventPage.getCells('You')).toHaveText(['yes', 'no', 'unanswered']);
  expect((await api.getResults(event.slug)).responses).toMatchObject([{ name: 'Sam' }]);
});

test('prefills the form after a restart that keeps only lasting server-set cookies', async ({
  context,
  event,
  eventPage,
  secondEventPage,
}) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await eventPage.submitButton.click();
  await expect(eventPage.grid).toBeVisible();
  const cookies = (await context.cookies()).filter(
    ({ httpOnly, expires }) => httpOnly && expires > 0,
  );
  await secondEventPage.page.context().addCookies(cookies);

  await secondEventPage.openEvent(event);

  await expect(secondEventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
});

test('remembers the name for the next event', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm('Zoë 李');
  await eventPage.submitButton.click();
  await expect(eventPage.grid).toBeVisible();

  await eventPage.openEvent(await api.createEvent());

  await expect(eventPage.nameField).toHaveValue('Zoë 李');
});

test('asks for a missing name and keeps the answers', async ({ event, eventPage }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm('');

  await eventPage.submitButton.click();

  await expect(eventPage.nameField).toHaveAccessibleDescription('Enter your name');
  await expect(eventPage.nameField).toBeFocused();
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
});

test('asks for at least one answer and keeps the name', async ({ event, eventPage, page }) => {
  await eventPage.openEvent(event);
  await eventPage.nameField.fill('Kit');

  await eventPage.submitButton.click();

  await expect(page.getByText('Answer at least one date')).toBeInViewport();
  await expect(eventPage.nameField).toHaveValue('Kit');
});

test('accepts a name of 30 emoji', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm('🍣'.repeat(30));

  await eventPage.submitButton.click();

  await expect(eventPage.grid).toBeVisible();
  expect((await api.getResults(event.slug)).responses).toMatchObject([{ name: '🍣'.repeat(30) }]);
});

test('clears one saved answer', async ({ api, event, eventPage, javaScriptEnabled }) => {
  const answers = { '2027-06-10': 'yes', '2027-06-11': 'no' } as const;
  await eventPage.openEvent(event, await api.createResponse(event, { answers }));

  await eventPage.getAnswer('Thu 10 Jun', javaScriptEnabled ? 'Yes' : 'Clear').click();
  await eventPage.submitButton.click();

  await expect(eventPage.getCells('You')).toHaveText(['unanswered', 'no', 'unanswered']);
});

test('Set all answers every date', NEEDS_SCRIPT, async ({ event, eventPage, page }) => {
  await eventPage.openEvent(event);

  await page.getByRole('group', { name: 'Set all' }).getByRole('button', { name: 'Maybe' }).click();

  await expect(page.getByRole('radio', { name: 'Maybe', checked: true })).toHaveCount(3);
  await expect(page.getByText('3 of 3 answered')).toBeVisible();
});

test('Set all clears every date', NEEDS_SCRIPT, async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));

  await page.getByRole('button', { name: 'Clear' }).click();

  await expect(page.getByText('0 of 3 answered')).toBeVisible();
});

for (const { difference, savedName, typedName } of [
  { difference: 'letter case and spaces', savedName: 'Sam', typedName: ' sam ' },
  { difference: 'format characters', savedName: '\ufeffSam\u200b', typedName: '\u202aSam\u202c' },
]) {
  test(
    `recognises an existing name that differs in ${difference}`,
    NEEDS_SCRIPT,
    async ({ api, event, eventPage, page }) => {
      await api.createResponse(event, { name: savedName });
      await eventPage.openEvent(event);

      await eventPage.nameField.fill(typedName);

      await expect(page.getByText('Someone with that name has already answered')).toBeVisible();
    },
  );
}

test('lets a second person use the same name', async ({ api, event, eventPage, page }) => {
  await api.createResponse(event, { name: 'Sam' });
  await eventPage.openEvent(event);
  await eventPage.fillForm('Sam');

  await eventPage.submitButton.click();

  await expect(page.getByText('you appear as Sam (2)')).toBeVisible();
  await expect(page.getByText('Someone with that name has already answered')).toBeHidden();
});

test('Leave deletes the answers once confirmed', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await page.getByRole('link', { name: 'Leave' }).click();

  await page.getByRole('button', { name: 'Leave' }).click();

  await expect(eventPage.results).toContainText('No answers yet — share the link');
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).not.toBeChecked();
});

test('cancelling Leave keeps the answers', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await page.getByRole('link', { name: 'Leave' }).click();

  await page.getByRole('link', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Leave this event?' })).toBeHidden();
  await expect(eventPage.getCells('You')).toHaveCount(3);
});

test('keeps what still applies when the dates changed unnoticed', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEventWithoutUpdates(event);
  await eventPage.fillForm('Kit', 'Thu 10 Jun');
  await eventPage.getAnswer('Fri 11 Jun', 'Maybe').check();
  await api.updateEvent(event, { startDate: '2027-06-11', endDate: '2027-06-13' });

  await eventPage.submitButton.click();

  await expect(page.getByText('The organiser changed the dates')).toBeInViewport();
  await expect(eventPage.getDateRow('Sun 13 Jun')).toBeVisible();
  await expect(eventPage.nameField).toHaveValue('Kit');
  await expect(eventPage.getAnswer('Fri 11 Jun', 'Maybe')).toBeChecked();
});

test('becomes read-only when the date was confirmed unnoticed', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEventWithoutUpdates(event);
  await eventPage.fillForm();
  await api.confirmEvent(event);

  await eventPage.submitButton.click();

  await expect(page.getByText('The date is confirmed, so this can’t change')).toBeInViewport();
  await expect(eventPage.submitButton).toBeHidden();
  await expect(eventPage.results).toContainText('0 answers');
});

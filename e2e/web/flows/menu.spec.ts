import { expect, test } from '../support/fixtures';

test('adds a dish and empties the field', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.dishField.fill('Ramen');

  await page.getByRole('button', { name: 'Add dish' }).click();

  await expect(eventPage.getOption('Ramen')).toContainText('0 votes');
  await expect(eventPage.dishField).toBeEmpty();
});

test('keeps a dish that is too long, and says why', async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.dishField.fill('x'.repeat(61));

  await eventPage.dishField.press('Enter');

  await expect(eventPage.dishField).toHaveAccessibleDescription('Up to 60 characters');
  await expect(eventPage.dishField).toHaveValue('x'.repeat(61));
});

test('says that a dish is already on the menu', async ({ api, event, eventPage }) => {
  await api.createOption(event, event, 'Sushi');
  await eventPage.openEvent(event, await api.createResponse(event));
  await eventPage.dishField.fill('sushi');

  await eventPage.dishField.press('Enter');

  await expect(eventPage.dishField).toHaveAccessibleDescription('That’s already on the menu');
});

test('pressing a dish votes for it', async ({ api, event, eventPage }) => {
  await api.createOption(event, event, 'Sushi');
  await eventPage.openEvent(event, await api.createResponse(event));

  await eventPage.getVoteButton('Sushi').click();

  await expect(eventPage.menu.getByRole('button', { pressed: true })).toHaveText('Sushi 1 vote');
});

test('pressing a dish again takes the vote back', async ({ api, event, eventPage }) => {
  const response = await api.createResponse(event);
  await api.setVote(await api.createOption(event, event, 'Sushi'), response);
  await eventPage.openEvent(event, response);

  await eventPage.getVoteButton('Sushi').click();

  await expect(eventPage.getOption('Sushi')).toContainText('0 votes');
});

test('the author deletes a dish once confirmed', async ({ api, event, eventPage, page }) => {
  const response = await api.createResponse(event);
  await api.createOption(event, response, 'Sushi');
  await eventPage.openEvent(event, response);
  await page.getByRole('link', { name: 'Delete Sushi' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(eventPage.menu).toContainText('No dishes yet');
});

test('offers no Delete for someone else’s dish', async ({ api, event, eventPage }) => {
  await api.createOption(event, event, 'Sushi');

  await eventPage.openEvent(event, await api.createResponse(event));

  await expect(eventPage.getVoteButton('Sushi')).toBeEnabled();
  await expect(eventPage.menu.getByRole('link')).toHaveCount(0);
});

test('shows a viewer the counts only', async ({ api, event, eventPage }) => {
  await api.setVote(await api.createOption(event, event, 'Sushi'), await api.createResponse(event));

  await eventPage.openEvent(event);

  await expect(eventPage.getOption('Sushi')).toContainText('1 vote');
  await expect(eventPage.menu.getByRole('button')).toHaveCount(0);
});

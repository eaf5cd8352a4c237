import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';

test('submits guests, dietary needs and a note with the answers', async ({
  api,
  event,
  eventPage,
  page,
}) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm();
  await page.getByText('Guests and dietary needs').click();
  await page.getByRole('radio', { name: '2', exact: true }).check();
  await page.getByRole('checkbox', { name: 'Gluten-free' }).check();
  await page.getByRole('textbox', { name: 'Note' }).fill('A high chair,\nplease');

  await eventPage.submitButton.click();

  await expect(eventPage.grid).toBeVisible();
  expect((await api.getBookingSummary(event)).attendees).toMatchObject([
    { guestCount: 2, dietaryNeeds: ['gluten_free'], note: 'A high chair, please' },
  ]);
});

test.describe('once confirmed', () => {
  test.beforeEach(async ({ api, event, eventPage }) => {
    await api.createResponse(event, { name: 'Ana' });
    const response = await api.createResponse(event, { name: 'Sam' });
    await api.confirmEvent(event);
    await eventPage.openEvent(event, response);
  });

  test('shows the ticket with the date, directions and the head count', async ({ page }) => {
    const ticket = page.getByRole('region', { name: 'Team dinner' });

    await expect(ticket).toContainText('Thu 10 Jun, 19:00');
    await expect(ticket).toContainText('Table for 2');
    await expect(ticket.getByRole('link', { name: 'Directions' })).toHaveAttribute(
      'href',
      /query=Harbour%20Grill/,
    );
  });

  test('Add to calendar downloads the entry', async ({ page }) => {
    const download = page.waitForEvent('download');

    await page.getByRole('link', { name: 'Add to calendar' }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'DTSTART:20270610T170000Z',
    );
  });

  test('shows the answers read-only', async ({ eventPage, page }) => {
    await page.getByText('Your answers Closed').click();

    await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();
    await expect(eventPage.getAnswer('Thu 10 Jun', 'No')).toBeDisabled();
  });

  test('"I can’t make it" lowers the head count and leaves the answers', async ({
    eventPage,
    page,
  }) => {
    await page.getByRole('button', { name: 'I can’t make it' }).click();

    await expect(page.getByText('Table for 1')).toBeVisible();
    await expect(eventPage.getCells('You').first()).toHaveText('yes');
  });

  test('"I’m coming" takes the seat back', async ({ page }) => {
    await page.getByRole('button', { name: 'I can’t make it' }).click();
    await expect(page.getByText('Table for 1')).toBeVisible();

    await page.getByRole('button', { name: 'I’m coming' }).click();

    await expect(page.getByText('Table for 2')).toBeVisible();
  });

  test('added guests raise the head count', async ({ page }) => {
    await page.getByText('Guests and dietary needs').click();
    await page.getByRole('radio', { name: '3', exact: true }).check();

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Table for 5 2 yes, 3 guests')).toBeVisible();
  });

  test('keeps a note that is too long, and says why', async ({ page }) => {
    const noteField = page.getByRole('textbox', { name: 'Note' });
    await page.getByText('Guests and dietary needs').click();
    await noteField.fill('x'.repeat(141));

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(noteField).toHaveAccessibleDescription('Up to 140 characters');
    await expect(noteField).toHaveValue('x'.repeat(141));
  });
});

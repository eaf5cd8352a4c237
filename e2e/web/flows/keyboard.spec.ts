import type { Locator } from '@playwright/test';

import { expect, NEEDS_SCRIPT, test } from '../support/fixtures';

/** Presses Tab until `target` has the focus. The test times out if it never does. */
async function tabToControl(target: Locator) {
  const page = target.page();
  await target.waitFor();
  while ((await target.and(page.locator(':focus')).count()) === 0) {
    await page.keyboard.press('Tab');
  }
}

test('answers by keyboard', async ({ event, eventPage, page }) => {
  await eventPage.openEvent(event);

  await tabToControl(eventPage.nameField);
  await page.keyboard.type('Kit');
  await tabToControl(eventPage.getAnswer('Thu 10 Jun', 'Yes'));
  await page.keyboard.press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowRight');
  await tabToControl(eventPage.submitButton);
  await page.keyboard.press('Enter');

  await expect(eventPage.getCells('You')).toHaveText(['yes', 'maybe', 'unanswered']);
});

test('Space clears the selected answer', NEEDS_SCRIPT, async ({ api, event, eventPage }) => {
  await eventPage.openEvent(event, await api.createResponse(event));

  await eventPage.getAnswer('Thu 10 Jun', 'Yes').press('Space');

  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).not.toBeChecked();
});

test('votes by keyboard', async ({ api, event, eventPage, page }) => {
  await api.createOption(event, event, 'Sushi');
  await eventPage.openEvent(event, await api.createResponse(event));

  await tabToControl(eventPage.getVoteButton('Sushi'));
  await page.keyboard.press('Space');

  await expect(eventPage.getOption('Sushi')).toContainText('1 vote');
});

test('leaves by keyboard', async ({ api, event, eventPage, page }) => {
  await eventPage.openEvent(event, await api.createResponse(event));

  await tabToControl(page.getByRole('link', { name: 'Leave' }));
  await page.keyboard.press('Enter');
  await tabToControl(page.getByRole('button', { name: 'Leave' }));
  await page.keyboard.press('Enter');

  await expect(eventPage.results).toContainText('No answers yet');
});

test(
  'Escape closes a dialog and returns the focus',
  NEEDS_SCRIPT,
  async ({ api, event, eventPage, page }) => {
    await eventPage.openEvent(event, await api.createResponse(event));
    await page.getByRole('link', { name: 'Leave' }).press('Enter');

    await page.getByRole('dialog', { name: 'Leave this event?' }).press('Escape');

    await expect(page.getByRole('link', { name: 'Leave' })).toBeFocused();
  },
);

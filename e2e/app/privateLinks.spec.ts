import { expect } from '@playwright/test';

import { submitAnswers } from './support/answerForm';
import { test } from './support/fixtures';

const EXPECTED_ROW = { name: 'Sam', answers: { '2027-06-10': 'yes', '2027-06-11': 'no' } };

test('a private link from the app edits the same row in a browser', async ({
  api,
  event,
  phone,
  eventPage,
}) => {
  await phone.openLink(event.shareUrl);
  await phone.answerForm.fillForm('Sam', 'Thu 10 Jun');
  await submitAnswers(phone.answerForm);
  await phone.pressButton('View event');
  await eventPage.page.goto(await phone.copyPrivateLink());
  await expect(eventPage.getAnswer('Thu 10 Jun', 'Yes')).toBeChecked();

  await eventPage.getAnswer('Fri 11 Jun', 'No').check();
  await submitAnswers(eventPage);

  expect(await api.getResults(event.slug)).toMatchObject({ responses: [EXPECTED_ROW] });
});

test('a private link from a browser edits the same row in the app', async ({
  api,
  event,
  phone,
  eventPage,
}) => {
  await eventPage.openEvent(event);
  await eventPage.fillForm('Sam', 'Thu 10 Jun');
  await submitAnswers(eventPage);
  await eventPage.page.getByRole('button', { name: 'Open in the app' }).click();
  const appLink = await eventPage.page
    .getByRole('link', { name: 'Open Supperday' })
    .getAttribute('href');
  await phone.acceptPrivateLink(appLink!);
  await phone.pressButton('Edit my answers');

  await phone.answerForm.getAnswer('Fri 11 Jun', 'No').check();
  await submitAnswers(phone.answerForm);

  expect(await api.getResults(event.slug)).toMatchObject({ responses: [EXPECTED_ROW] });
});

test('the organiser’s private link lets a second phone confirm the date', async ({
  phone,
  secondPhone,
}) => {
  await phone.fillNewEvent();
  await phone.pressButton('Save');
  await phone.pressButton('View event');
  await secondPhone.acceptPrivateLink(await phone.copyPrivateLink());
  await phone.pressButton('Back');

  await secondPhone.pressButton('Confirm date');
  await secondPhone.pressButton('Confirm Tue 19 Jan');

  await expect(phone.getHeading('Tue 19 Jan, 19:00')).toBeVisible();
});

import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a guest added on a participant’s phone raises the organiser’s head count', async ({
  api,
  event,
  phone,
  secondPhone,
}) => {
  const response = await api.createResponse(event);
  await api.confirmEvent(event);
  await secondPhone.openAsOrganizer(event);
  await phone.openAsParticipant(event, response);
  await phone.pressButton('Guests and dietary needs');
  await phone.pressButton('More guests');

  await phone.pressButton('Save');

  await expect(secondPhone.getButton('Table for 2, 1 yes, 1 guest')).toBeVisible();
});

test('declining on the web page lowers the organiser’s head count', async ({
  api,
  event,
  phone,
  eventPage,
}) => {
  const response = await api.createResponse(event);
  await api.createResponse(event, { name: 'Priya' });
  await api.confirmEvent(event);
  await phone.openAsOrganizer(event);
  await eventPage.openEvent(event, response);

  await eventPage.page.getByRole('button', { name: 'I can’t make it' }).click();

  await expect(phone.getButton('Table for 1, 1 yes')).toBeVisible();
});

test('the booking message holds the date, the seats, the dietary totals and the dishes', async ({
  api,
  event,
  phone,
}) => {
  const response = await api.createResponse(event);
  await api.saveAttendance(response, {
    guestCount: 2,
    dietaryNeeds: ['vegan'],
    note: 'Running late',
  });
  await api.createResponse(event, { name: 'Priya', answers: { '2027-06-10': 'maybe' } });
  await api.setVote(await api.createOption(event, response, 'Sushi'), response);
  await api.confirmEvent(event);
  await phone.openAsOrganizer(event);
  await phone.pressButton(/^Table for 3/);
  await phone.pressButton('More extra seats');
  await expect(phone.getHeading('Table for 4')).toBeVisible();

  const message = await phone.copyText('Copy');

  expect(message.split('\n')).toEqual([
    'Hello, I’d like to book a table for 4 on Thursday 10 June at 19:00, under the name Maya.',
    '1 more may join us.',
    'Dietary needs: 1 vegan.',
    'Our favourite dishes: Sushi (1).',
    'Thank you!',
  ]);
});

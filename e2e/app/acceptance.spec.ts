import { expect } from '@playwright/test';

import { submitAnswers } from './support/answerForm';
import { test } from './support/fixtures';
import type { ApiClient, CreatedEvent } from '../../dev/ApiClient';

/** Gives Thu 10 and Fri 11 June two yes answers each. */
async function createTwoEqualResponses(api: ApiClient, event: CreatedEvent) {
  for (const name of ['Priya', 'Jonas']) {
    await api.createResponse(event, {
      name,
      answers: { '2027-06-10': 'yes', '2027-06-11': 'yes' },
    });
  }
}

test('acceptance check 1: a new event has a link, and is on Home as Open with 0 answers', async ({
  phone,
}) => {
  await phone.fillNewEvent();

  await phone.pressButton('Save');

  await expect(phone.getText(/\/e\/[a-z0-9]{10}$/)).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getButton(/^Team dinner/)).toHaveAccessibleName(
    'Team dinner Harbour Grill Tue 19 – Sat 23 Jan · 19:00 Open',
  );
  await expect(phone.getText('0 answers')).toBeVisible();
});

test('acceptance check 2: a 40-day range blocks Save with "Up to 31 days"', async ({ phone }) => {
  await phone.fillNewEvent();
  await phone.pressButton(/^Dates:/);
  await phone.pressButton('Monday 11 January 2027');
  await phone.pressButton('Next month');
  await phone.pressButton('Saturday 20 February 2027');
  await phone.pressButton('Done');

  await phone.pressButton('Save');

  await expect(phone.page.getByRole('alert')).toHaveText([/Up to 31 days/, /highlighted fields/]);
});

test('acceptance check 3: answers from the web are in the organiser’s grid within 5 seconds', async ({
  event,
  phone,
  eventPage,
}) => {
  await phone.openAsOrganizer(event);
  await phone.pressButton(/^Results/);
  await eventPage.openEvent(event);

  await eventPage.fillForm('Sam', 'Thu 10 Jun');
  await eventPage.getAnswer('Fri 11 Jun', 'Yes').check();
  await eventPage.getAnswer('Sat 12 Jun', 'Maybe').check();
  await submitAnswers(eventPage);

  await expect(phone.getCell('Sam, Thu 10 Jun: Yes')).toBeVisible({ timeout: 5000 });
  await expect(phone.getCell('Sam, Fri 11 Jun: Yes')).toBeVisible();
  await expect(phone.getCell('Sam, Sat 12 Jun: Maybe')).toBeVisible();
});

test('acceptance check 4: the banner recommends the date with the top score', async ({
  api,
  event,
  phone,
}) => {
  await createTwoEqualResponses(api, event);
  await api.createResponse(event, { answers: { '2027-06-10': 'maybe', '2027-06-11': 'yes' } });

  await phone.openAsOrganizer(event);

  await expect(phone.getText('Best date so far · 3 yes')).toBeVisible();
  await expect(phone.getText('Friday 11 June')).toBeVisible();
});

test('acceptance check 5: of two dates with equal scores, the one without a no is recommended', async ({
  api,
  event,
  phone,
}) => {
  await createTwoEqualResponses(api, event);
  await api.createResponse(event, { answers: { '2027-06-10': 'no' } });

  await phone.openResultsAsViewer(event);

  await expect(phone.getCell('Thu 10 Jun: score 4')).toBeVisible();
  await expect(phone.getCell('Fri 11 Jun: score 4')).toBeVisible();
  await expect(phone.getButton(/Recommended/)).toHaveAccessibleName(/^Fri 11 Jun/);
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('acceptance check 6: 19:00 in Berlin is shown as 13:00 on every date', async ({
    event,
    phone,
  }) => {
    await phone.openLink(event.shareUrl);

    await expect(phone.getText('Shown in New York time')).toBeVisible();
    await expect(phone.getText(/^13:00/)).toHaveCount(3);
  });
});

test('acceptance check 8: a vote reaches a second phone within 2 seconds', async ({
  api,
  event,
  phone,
  secondPhone,
}) => {
  await api.createOption(event, event, 'Sushi');
  await phone.openAsParticipant(event, await api.createResponse(event));
  await phone.pressButton(/^Menu/);
  await secondPhone.openAsOrganizer(event);
  await secondPhone.pressButton(/^Menu/);
  await expect(secondPhone.getText('Live')).toBeVisible();

  await phone.page.getByRole('checkbox', { name: 'Sushi, 0 votes' }).click();

  const option = secondPhone.page.getByRole('group', { name: 'Sushi, 1 vote' });
  await expect(option).toBeVisible({ timeout: 2000 });
});

test('acceptance check 9: a confirmed date is added to the calendar from the read-only form', async ({
  api,
  event,
  phone,
  secondPhone,
}) => {
  const response = await api.createResponse(event, { answers: { '2027-06-11': 'yes' } });
  await phone.openAsParticipant(event, response);
  await phone.pressButton('Edit my answers');
  await secondPhone.openAsOrganizer(event);
  await secondPhone.pressButton('Confirm date');
  await secondPhone.pressButton('Confirm Fri 11 Jun');

  await phone.pressButton('Add to calendar');

  await expect
    .poll(() => phone.page.evaluate(() => Object.values(window.previewDevice.calendar.entriesById)))
    .toMatchObject([
      {
        title: 'Team dinner',
        location: 'Harbour Grill',
        startDate: new Date('2027-06-11T17:00:00Z'),
        endDate: new Date('2027-06-11T19:00:00Z'),
      },
    ]);
  await expect(phone.answerForm.nameField).not.toBeEditable();
  await expect(phone.answerForm.getAnswer('Thu 10 Jun', 'Yes')).toBeDisabled();
  await expect(phone.answerForm.submitButton).toBeHidden();
});

test('acceptance check 10: a participant’s token cannot delete the event', async ({
  api,
  event,
}) => {
  const { token } = await api.createResponse(event);
  const expectedEvent = await api.getEvent(event.slug);

  await expect(api.deleteEvent({ ...event, token })).rejects.toThrow('status=403');

  expect(await api.getEvent(event.slug)).toEqual(expectedEvent);
});

test('acceptance check 11: with permission denied, turning the reminder on schedules nothing', async ({
  event,
  phone,
}) => {
  await phone.openAsOrganizer(event);
  await phone.page.evaluate(() => (window.previewDevice.notifications.permission = 'denied'));
  await phone.pressButton('Back');
  await phone.page.getByRole('tab', { name: 'Settings' }).click();

  await phone.page.getByRole('switch', { name: 'Daily reminder' }).check();

  await expect(phone.getText('Reminders are off — allow notifications')).toBeVisible();
  expect(
    await phone.page.evaluate(() => window.previewDevice.notifications.scheduledReminders),
  ).toEqual([]);
});

test('acceptance check 12: after a restart in airplane mode, Results is cached and Submit is disabled', async ({
  api,
  event,
  phone,
}) => {
  await api.createResponse(event);
  await phone.openResultsAsViewer(event);
  await phone.enableAirplaneMode();

  await phone.openResultsAsViewer(event);

  await expect(phone.getCell('Sam, Thu 10 Jun: Yes')).toBeVisible();
  await expect(phone.getText('Offline, last updated 13:00')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.answerForm.submitButton).toBeDisabled();
});

import { expect } from '@playwright/test';

import { submitAnswers } from './support/answerForm';
import { test } from './support/fixtures';

test('a dinner created in the app and answered in a browser is confirmed on its best date', async ({
  phone,
  eventPage,
}) => {
  const shareUrl =
    await test.step('the organiser creates the event and copies its link', async () => {
      await phone.fillNewEvent();
      await phone.pressButton('Save');
      return phone.copyText('Copy');
    });

  await test.step('the organiser opens the empty grid', async () => {
    await phone.pressButton('View event');
    await phone.pressButton(/^Results/);
    await expect(phone.getHeading('No answers yet — share the link')).toBeVisible();
  });

  await test.step('answers from a browser appear without a refresh', async () => {
    await eventPage.page.goto(shareUrl);
    await eventPage.fillForm('Sam', 'Fri 22 Jan');
    await eventPage.getAnswer('Wed 20 Jan', 'Maybe').check();
    await submitAnswers(eventPage);
    await expect(phone.getCell('Sam, Fri 22 Jan: Yes')).toBeVisible();
  });

  await test.step('confirming the preselected date shows it on both devices', async () => {
    await phone.pressButton('Confirm date');
    await phone.pressButton('Confirm Fri 22 Jan');
    await expect(phone.getHeading('Fri 22 Jan, 19:00')).toBeVisible();
    await expect(eventPage.page.getByRole('region', { name: 'Team dinner' })).toContainText(
      'Fri 22 Jan, 19:00',
    );
  });
});

test('shortening the range drops the answers that its warning names', async ({
  api,
  event,
  phone,
}) => {
  await api.createResponse(event, { answers: { '2027-06-10': 'yes', '2027-06-11': 'maybe' } });
  await phone.openAsOrganizer(event);
  await phone.pressButton('Edit event');
  await phone.selectDateRange('Friday 11 June 2027', 'Saturday 12 June 2027');
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('alertdialog')).toContainText(/Drop 1 answer\?.*Thu 10 Jun/);

  await phone.pressDialogButton('Change dates');

  await expect(phone.getText('Fri 11 – Sat 12 Jun · 19:00')).toBeVisible();
  const { responses } = await api.getResults(event.slug);
  expect(responses.map(({ answers }) => answers)).toEqual([{ '2027-06-11': 'maybe' }]);
});

test('Unconfirm reopens the form on the web page', async ({ api, event, phone, eventPage }) => {
  await api.confirmEvent(event);
  await eventPage.openEvent(event);
  await phone.openAsOrganizer(event);

  await phone.pressButton('Unconfirm');
  await phone.pressDialogButton('Unconfirm');

  await expect(eventPage.submitButton).toBeEnabled();
});

test('Leave deletes the participant’s answers and votes', async ({ api, event, phone }) => {
  const response = await api.createResponse(event);
  await api.setVote(await api.createOption(event, response), response);
  await phone.openAsParticipant(event, response);

  await phone.pressButton('Leave');
  await phone.pressDialogButton('Leave');

  await expect(phone.getHeading('No plans yet')).toBeVisible();
  expect(await api.getResults(event.slug)).toMatchObject({ responses: [] });
  expect(await api.getMenu(event.slug)).toMatchObject({ options: [{ voteCount: 0 }] });
});

test('Delete event tells a participant who has it open that it was removed', async ({
  api,
  event,
  phone,
  secondPhone,
}) => {
  await secondPhone.openAsParticipant(event, await api.createResponse(event));
  await phone.openAsOrganizer(event);

  await phone.pressButton('Delete event');
  await phone.pressDialogButton('Delete event');

  await expect(secondPhone.getHeading('This event was removed')).toBeVisible();
});

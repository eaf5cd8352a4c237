import { expect, test } from './support/fixtures';

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('19:00 in Berlin shows as 13:00', async ({ event, eventPage, page }) => {
    await eventPage.openEvent(event);

    await expect(eventPage.getDateRow('Jun')).toContainText(['13:00', '13:00', '13:00']);
    await expect(page.getByRole('button', { name: 'New York time' })).toBeVisible();
  });

  test('each date follows both zones’ daylight saving', async ({ api, eventPage }) => {
    await eventPage.openEvent(
      await api.createEvent({ startDate: '2027-03-13', endDate: '2027-03-28' }),
    );

    await expect(eventPage.getDateRow('Mar')).toContainText([
      '13:00',
      ...Array<string>(14).fill('14:00'),
      '13:00',
    ]);
  });

  test('times stay converted after a live update', async ({ api, event, eventPage }) => {
    await eventPage.openEvent(event);

    await api.updateEvent(event, { meetTime: '20:30' });

    await expect(eventPage.getDateRow('Thu 10 Jun')).toContainText('14:30');
  });

  test('the ticket counts days from the viewer’s today', async ({ api, eventPage, page }) => {
    const event = await api.createEvent({ startDate: '2027-01-08', endDate: '2027-01-08' });
    await api.confirmEvent(event);
    await page.clock.setFixedTime('2027-01-07T22:00:00-05:00');

    await eventPage.openEvent(event);

    await expect(page.getByText('New York time · tomorrow')).toBeVisible();
  });

  test('choosing a zone converts the times', async ({ event, eventPage, page }) => {
    await eventPage.openEvent(event);
    await page.getByRole('button', { name: 'New York time' }).click();

    await page.getByRole('combobox', { name: 'Show times in' }).selectOption('Kolkata (Asia)');
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(eventPage.getDateRow('Thu 10 Jun')).toContainText('22:30');
    await expect(page.getByRole('button', { name: 'Kolkata time' })).toBeVisible();
  });

  test('the 12-hour clock is remembered for the next event', async ({
    api,
    event,
    eventPage,
    page,
  }) => {
    await eventPage.openEvent(event);
    await page.getByRole('button', { name: 'New York time' }).click();
    await page.getByRole('radio', { name: '12-hour' }).check();

    await eventPage.openEvent(await api.createEvent());

    await expect(eventPage.getDateRow('Thu 10 Jun')).toContainText('1:00 pm');
  });

  test.describe('without JavaScript', () => {
    test.use({ javaScriptEnabled: false });

    test('times are in the event’s zone, labelled', async ({ event, eventPage, page }) => {
      await eventPage.openEvent(event);

      await expect(page.getByRole('group', { name: 'When can you come?' })).toContainText(
        /Berlin time.*19:00/s,
      );
    });
  });

  for (const timeZone of ['Etc/Unknown', undefined]) {
    test(`a device that reports zone=${timeZone} gets the event’s zone`, async ({
      event,
      eventPage,
      page,
    }) => {
      await page.addInitScript((reportedZone) => {
        const options = Intl.DateTimeFormat().resolvedOptions();
        Intl.DateTimeFormat.prototype.resolvedOptions = () => ({
          ...options,
          timeZone: reportedZone!,
        });
      }, timeZone);

      await eventPage.openEvent(event);

      await expect(eventPage.getDateRow('Thu 10 Jun')).toContainText('19:00');
      await expect(page.getByRole('button', { name: 'Berlin time' })).toBeVisible();
    });
  }
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an answer is stored under the event’s date', async ({ api, event, eventPage }) => {
    await eventPage.openEvent(event);
    await eventPage.fillForm('Kit', 'Thu 10 Jun');

    await eventPage.submitButton.click();

    await expect(eventPage.getDateRow('Thu 10 Jun')).toContainText('10:00 · 1 yes');
    expect((await api.getResults(event.slug)).responses[0]?.answers).toEqual({
      '2027-06-10': 'yes',
    });
  });
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a shifted day shows the event’s day beside it', async ({ api, eventPage, page }) => {
    const event = await api.createEvent({
      startDate: '2027-12-31',
      endDate: '2027-12-31',
      tz: 'America/Los_Angeles',
    });
    await api.createResponse(event);

    await eventPage.openEvent(event);

    await expect(eventPage.getDateRow('Sat 1 Jan')).toContainText(
      /12:00.*Fri 31 Dec in Los Angeles/s,
    );
    await expect(page.getByRole('columnheader', { name: 'Sat 1 Jan' })).toContainText('Fri 31 Dec');
  });
});

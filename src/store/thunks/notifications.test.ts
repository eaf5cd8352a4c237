import {
  buildOwnResponse,
  buildRefusal,
  CONFIRMED,
  device,
  dumpSecureStorage,
  failEventReads,
  forgetDevice,
  getButton,
  openEvent,
  openHome,
  openShareLink,
  ORGANIZER_TOKEN,
  pickTime,
  pressButton,
  pressControl,
  publishEvent,
  renderApp,
  returnToForeground,
  runAction,
  runBackgroundRefresh,
  serveEvent,
  server,
  SERVER_ERROR,
  SLUG,
  storeSettings,
} from '@test/app';

const REGISTER_ROUTE = 'PUT /devices/*';

function getReminderTimes() {
  return device.notifications.scheduledReminders.map(({ timestamp }) => new Date(timestamp));
}

function configurePush(pushEnabled: boolean) {
  device.notifications.pushToken = 'push-token';
  server.setReply(REGISTER_ROUTE, { pushEnabled });
}

beforeEach(async () => {
  device.notifications.permission = 'granted';
  server.setReply('DELETE /devices/*', null);
  server.setReply('DELETE /responses/*', null);
  await storeSettings({ reminderOn: true });
});

describe('reminders without a push gateway', () => {
  it.each([
    ['Answer Team dinner', () => openShareLink()],
    ['Confirm a date for Team dinner', () => openHome('answeredOrganizer')],
  ])('schedules "%s" at 18:00 on each day until the last date', async (body, openApp) => {
    await openApp();

    const days = Array.from({ length: 12 }, (_, index) => index + 1);
    expect(getReminderTimes()).toEqual(days.map((day) => new Date(Date.UTC(2027, 5, day, 16))));
    expect(device.notifications.scheduledReminders[0]).toMatchObject({ body, slug: SLUG });
  });

  it('schedules no second reminder today when the time moves later', async () => {
    await openHome('organizer');
    jest.setSystemTime(new Date('2027-06-01T18:30+02:00'));
    await pressControl('tab', 'Settings');
    await pickTime(/^Reminder time/, '20:00');

    expect(getReminderTimes()[0]).toEqual(new Date('2027-06-02T20:00+02:00'));
  });

  it.each([
    ['answering', () => pressButton('Set all', 'Yes to all', 'Submit')],
    ['opting out', () => pressButton('Don’t remind me about this')],
    ['a confirmation', () => publishEvent({ event: CONFIRMED })],
    ['Forget this device', () => pressButton('Back').then(forgetDevice)],
  ])('cancels them after %s', async (_cause, endReminders) => {
    server.setReply('PUT /events/*/responses', buildOwnResponse());
    await storeSettings({ defaultName: 'Noor' });
    await openShareLink();
    await endReminders();

    expect(getReminderTimes()).toEqual([]);
  });

  it('cancels them when the background refresh finds the event removed', async () => {
    await openShareLink();
    failEventReads(buildRefusal('event_removed'));
    await runBackgroundRefresh();

    expect(getReminderTimes()).toEqual([]);
  });

  it('keeps them when the background refresh cannot reach the server', async () => {
    await openShareLink();
    server.isReachable = false;
    await runBackgroundRefresh();

    expect(getReminderTimes()).toHaveLength(12);
  });

  it('schedules none after Leave on another device', async () => {
    await openHome('participant');
    server.setReply('GET /events/*/responses/me', buildRefusal('response_not_found'));
    await runBackgroundRefresh();

    expect(getReminderTimes()).toEqual([]);
  });

  it('gives neither a reminder nor a notice after Leave', async () => {
    await openEvent('participant');
    await pressButton('Leave', 'Leave');
    expect(getReminderTimes()).toEqual([]);
    serveEvent({ event: CONFIRMED }, 2);
    await runBackgroundRefresh();

    expect(device.notifications.shownNotifications).toEqual([]);
  });
});

describe('notices without a push gateway', () => {
  it('posts one in local time across background refreshes and a launch', async () => {
    device.timeZone = 'America/New_York';
    configurePush(false);
    await openHome('participant');
    serveEvent({ event: CONFIRMED }, 2);
    await runBackgroundRefresh();
    expect(device.notifications.shownNotifications).toHaveLength(1);
    await runBackgroundRefresh();
    await renderApp();

    expect(device.notifications.shownNotifications).toEqual([
      { title: 'Team dinner is confirmed', body: 'Fri 11 Jun, 13:00 at Harbour Grill', slug: SLUG },
    ]);
  });

  it.each([
    [2, { confirmedDate: '2027-06-12' }],
    [2, { place: 'Noodle Bar' }],
    [1, { title: 'Summer party' }],
  ])('has posted %i after a second confirmation with %j', async (expectedCount, changes) => {
    await openHome('participant');
    await publishEvent({ event: CONFIRMED }, 2);
    await publishEvent({}, 3);
    await publishEvent({ event: { ...CONFIRMED, ...changes } }, 4);

    expect(device.notifications.shownNotifications).toHaveLength(expectedCount);
  });

  it.each([
    ['the organiser', () => openHome('answeredOrganizer')],
    ['a viewer', () => openShareLink()],
  ])('posts none to %s', async (_role, openApp) => {
    await openApp();
    await publishEvent({ event: CONFIRMED });

    expect(device.notifications.shownNotifications).toEqual([]);
  });
});

describe('with a push gateway', () => {
  beforeEach(() => configurePush(true));

  it('registers for the server’s reminder and schedules none', async () => {
    await openShareLink();

    expect(server.getBodies(REGISTER_ROUTE).at(-1)).toMatchObject({
      pushToken: 'push-token',
      tz: 'Europe/Berlin',
      reminderOn: true,
      reminderTime: '18:00',
      events: [{ slug: SLUG, role: 'participant', hasAnswered: false }],
    });
    expect(getReminderTimes()).toEqual([]);
  });

  it('posts no notice, even once the gateway is removed', async () => {
    await openHome('participant');
    await publishEvent({ event: CONFIRMED });
    configurePush(false);
    await runBackgroundRefresh();

    expect(device.notifications.shownNotifications).toEqual([]);
  });

  it('schedules the reminders itself if registration fails', async () => {
    server.setReply(REGISTER_ROUTE, SERVER_ERROR);
    await openShareLink();

    expect(getReminderTimes()).toHaveLength(12);
  });

  it('registers without the event after Leave', async () => {
    await openEvent('participant');
    await pressButton('Leave', 'Leave');

    expect(server.getBodies(REGISTER_ROUTE).at(-1)).toHaveProperty('events', []);
  });

  it('unregisters last on Forget this device, after a registration in flight', async () => {
    await openHome('organizer');
    const releaseReplies = server.delayReplies(REGISTER_ROUTE);
    await returnToForeground();
    await forgetDevice();
    expect(server.getRequests('DELETE /devices/*')).toEqual([]);
    await runAction(releaseReplies);

    const token = server.getRequests(REGISTER_ROUTE)[0]?.token;
    expect(server.requests.at(-1)).toMatchObject({ route: 'DELETE /devices/*', token });
  });

  it('offers a retry and keeps the tokens if Forget this device cannot unregister', async () => {
    server.setReply('DELETE /devices/*', SERVER_ERROR);
    await openHome('organizer');
    await forgetDevice();

    expect(getButton('Try again')).toBeOnTheScreen();
    expect(dumpSecureStorage()).toContain(ORGANIZER_TOKEN);
  });
});

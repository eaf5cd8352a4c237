import { screen } from '@testing-library/react-native';

import {
  CONFIRMED,
  device,
  dumpAsyncStorage,
  dumpSecureStorage,
  EDIT_TOKEN,
  enterText,
  forgetDevice,
  getHeading,
  openEvent,
  openHome,
  openSettings,
  ORGANIZER_TOKEN,
  pickTime,
  pressButton,
  pressControl,
  restartApp,
  returnToForeground,
  serveEvent,
  server,
  setAirplaneMode,
  SHARE_URL,
  SLUG,
  storeRole,
} from '@test/app';

const BLOCKED_NOTICE = { name: 'Reminders are off — allow notifications' };

async function openOrganizerSettings() {
  serveEvent();
  await storeRole('answeredOrganizer');
  await openSettings();
}

describe('daily reminder', () => {
  it('asks to allow notifications and schedules nothing if denied', async () => {
    device.notifications.permission = 'denied';
    await openOrganizerSettings();
    await pressControl('switch', 'Daily reminder');

    expect(screen.getByRole('alert', BLOCKED_NOTICE)).toBeOnTheScreen();
    expect(device.notifications.scheduledReminders).toEqual([]);
  });

  it('does not prompt for permission at launch', async () => {
    await openOrganizerSettings();

    expect(device.notifications.promptCount).toBe(0);
  });

  it('prompts for permission when it is turned on', async () => {
    await openOrganizerSettings();
    await pressControl('switch', 'Daily reminder');

    expect(device.notifications.promptCount).toBe(1);
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('is offered to an organiser who has already allowed notifications', async () => {
    device.notifications.permission = 'granted';
    await openEvent('organizer');

    expect(screen.getByRole('button', { name: 'Remind me to confirm' })).toBeOnTheScreen();
  });

  it('is turned on by the offer on the organiser’s Event screen', async () => {
    await openEvent('organizer');
    await pressButton('Remind me to confirm');

    expect(device.notifications.promptCount).toBe(1);
    expect(device.notifications.scheduledReminders).toHaveLength(12);
  });

  it('starts once permission is granted in the system settings', async () => {
    device.notifications.permission = 'denied';
    device.links.openSystemSettings.mockImplementation(async () => {
      device.notifications.permission = 'granted';
    });
    await openOrganizerSettings();
    await pressControl('switch', 'Daily reminder');
    await pressButton('Open system settings');
    await returnToForeground();

    expect(screen.queryByRole('alert', BLOCKED_NOTICE)).toBeNull();
    expect(device.notifications.scheduledReminders).toHaveLength(12);
  });

  it('moves to the chosen time', async () => {
    await openOrganizerSettings();
    await pressControl('switch', 'Daily reminder');
    await pickTime('Reminder time: 18:00', '08:30');

    const [reminder] = device.notifications.scheduledReminders;
    expect(reminder?.timestamp).toBe(Date.parse('2027-06-02T08:30+02:00'));
  });
});

describe('preferences', () => {
  it.each([
    ['Create Event', () => pressButton('New event')],
    ['Respond after a restart', () => restartApp(SHARE_URL)],
  ])('prefills the default name on %s', async (_form, openForm) => {
    serveEvent();
    await openSettings();
    await pressButton('Edit default name');
    await enterText('Default name', 'Noor');
    await pressButton('Save');
    await openForm();

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noor');
  });

  it('shows an event’s time on the 12-hour clock', async () => {
    await openHome('participant', { event: CONFIRMED });
    await pressControl('tab', 'Settings');
    await pressControl('switch', '12-hour clock');
    await pressControl('tab', 'Events');

    expect(screen.getByText('Fri 11 Jun, 7:00 pm')).toBeOnTheScreen();
  });
});

describe('Forget this device', () => {
  beforeEach(() => server.setReply('DELETE /devices/*', null));

  it('names the events that will lose their organiser', async () => {
    await openOrganizerSettings();
    await pressButton('Forget this device');

    expect(screen.getByText(/lose their organiser.*Team dinner/)).toBeOnTheScreen();
  });

  it('deletes only the device’s record from the server', async () => {
    await openOrganizerSettings();
    await forgetDevice();

    const writes = server.requests.filter(({ route }) => !route.startsWith('GET'));
    expect(writes).toMatchObject([{ route: 'DELETE /devices/*' }]);
  });

  it('removes every local record', async () => {
    await openOrganizerSettings();
    await forgetDevice();

    const deviceId = server.getRequests('DELETE /devices/*')[0]?.token;
    for (const value of [SLUG, EDIT_TOKEN, ORGANIZER_TOKEN, deviceId]) {
      expect(dumpSecureStorage() + (await dumpAsyncStorage())).not.toContain(value);
    }
  });

  it('works offline if the server sends this device no notifications', async () => {
    await openOrganizerSettings();
    await setAirplaneMode(true);
    await forgetDevice();
    await pressControl('tab', 'Events');

    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildAttendance,
  CONFIRMED,
  device,
  emitResultsChange,
  openEvent,
  openShareLink,
  pressButton,
  pressControl,
  publishEvent,
  queryButton,
  restartApp,
  runAction,
  serveEvent,
  server,
  SHARE_URL,
} from '@test/app';

describe('Add to calendar', () => {
  it('adds a 2-hour entry with the place, and Respond is read-only', async () => {
    await openEvent('participant');
    await pressButton('Edit my answers');
    await publishEvent({ event: CONFIRMED });
    await pressButton('Add to calendar');

    expect(Object.values(device.calendar.entriesById)).toMatchObject([
      {
        title: 'Team dinner',
        location: 'Harbour Grill',
        notes: SHARE_URL,
        startDate: new Date('2027-06-11T17:00Z'),
        endDate: new Date('2027-06-11T19:00Z'),
      },
    ]);
    expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(9);
    expect(queryButton('Submit')).toBeNull();
  });

  it('updates the same entry after a restart and a change of date', async () => {
    await openEvent('participant', { event: CONFIRMED });
    await pressButton('Add to calendar');
    serveEvent({ event: { ...CONFIRMED, confirmedDate: '2027-06-12' } }, 3);
    await restartApp();
    await pressButton('Add to calendar');

    expect(Object.values(device.calendar.entriesById)).toMatchObject([
      { startDate: new Date('2027-06-12T17:00Z') },
    ]);
  });

  it.each(['isPermissionGranted', 'isWritable'] as const)(
    'shares the server’s .ics file if %s is false',
    async (property) => {
      device.calendar[property] = false;
      server.setReply('GET /events/*/calendar.ics', 'BEGIN:VCALENDAR');
      await openShareLink({ event: CONFIRMED });
      await pressButton('Add to calendar', 'Share .ics file');

      expect(device.sharing.shareCalendarFile.mock.calls).toEqual([
        [expect.stringMatching(/\.ics$/), 'BEGIN:VCALENDAR'],
      ]);
    },
  );
});

describe('ticket', () => {
  it('opens the place in the maps app', async () => {
    await openEvent('participant', { event: CONFIRMED });
    await pressButton(/Directions/);

    expect(device.links.openMaps).toHaveBeenCalledWith('Harbour Grill');
  });

  it('shows a participant the head count but not the booking summary', async () => {
    await openEvent('participant', { event: CONFIRMED });

    expect(screen.getByText('Table for 9')).toBeOnTheScreen();
    expect(queryButton(/Table for 9/)).toBeNull();
    expect(server.getRequests('GET /events/*/booking-summary')).toEqual([]);
  });

  it('saves "I can’t make it" and keeps the guests and needs', async () => {
    const attendance = buildAttendance({ guestCount: 2, dietaryNeeds: ['vegan'] });
    const body = { ...attendance, isAttending: false };
    await openEvent('participant', { event: CONFIRMED });
    server.setReply('GET /responses/*/attendance', attendance);
    server.setReply('PUT /responses/*/attendance', body);
    const releaseReply = server.delayReplies('PUT /responses/*/attendance');
    await pressControl('radio', 'I can’t make it');
    server.setReply('GET /responses/*/attendance', body);
    await runAction(releaseReply);

    expect(server.getBodies('PUT /responses/*/attendance')).toEqual([body]);
    expect(screen.getByRole('radio', { name: 'I can’t make it' })).toBeChecked();
  });

  it('follows a choice made on another device', async () => {
    await openEvent('participant', { event: CONFIRMED });
    server.setReply('GET /responses/*/attendance', buildAttendance({ isAttending: false }));
    await emitResultsChange();

    expect(screen.getByRole('radio', { name: 'I can’t make it' })).toBeChecked();
  });
});

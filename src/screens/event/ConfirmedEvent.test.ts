import { screen, within } from '@testing-library/react-native';

import {
  acceptEventUpdate,
  buildAttendance,
  buildBookingSummary,
  CONFIRMED,
  device,
  EDIT_TOKEN,
  emitResultsChange,
  enterText,
  getButton,
  getHeading,
  HEAD_COUNT,
  openEvent,
  openShareLink,
  pressButton,
  pressControl,
  publishEvent,
  queryButton,
  restartApp,
  serveEvent,
  server,
  SERVER_ERROR,
  SHARE_URL,
} from '@test/app';

describe('Add to calendar', () => {
  it('acceptance check 9: adds a 2-hour entry with the place, and Respond is read-only', async () => {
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
    await pressControl('radio', 'I can’t make it');

    expect(server.getBodies('PUT /responses/*/attendance')).toEqual([body]);
    expect(screen.getByRole('radio', { name: 'I can’t make it' })).toBeChecked();
  });
});

describe('Booking', () => {
  beforeEach(() => openEvent('organizer', { event: CONFIRMED }));

  it('lists who is coming with their guests and notes, and the maybes apart', async () => {
    await pressButton(/Table for 9/);

    expect(screen.getByLabelText('Coming')).toHaveTextContent(/Sam.*2 guests.*Step-free table/);
    expect(within(screen.getByLabelText('Maybe')).getByText('Lena')).toBeOnTheScreen();
  });

  it('copies the date, time, head count, dietary totals and dishes, but no note', async () => {
    await pressButton(/Table for 9/, 'Copy');

    expect(device.clipboard.text).toMatch(
      /for 9 on Friday 11 June at 19:00.*1 nut allergy.*Sushi/s,
    );
    expect(device.clipboard.text).not.toMatch(/Sam|Step-free|Tacos/);
  });

  it('shares the message for the restaurant', async () => {
    await pressButton(/Table for 9/, 'Share message');

    expect(device.sharing.shareMessage).toHaveBeenCalledWith(expect.stringMatching(/table for 9/));
  });

  it('adds an extra seat to the head count', async () => {
    await pressButton(/Table for 9/);
    acceptEventUpdate({ ...CONFIRMED, headCount: { ...HEAD_COUNT, total: 10, extraSeatCount: 1 } });
    await pressButton('More extra seats');

    expect(server.getBodies('PATCH /events/*')).toEqual([{ extraSeatCount: 1 }]);
    expect(getHeading('Table for 10')).toBeOnTheScreen();
  });

  it('updates the dietary totals live', async () => {
    await pressButton(/Table for 9/);
    server.setReply('GET /events/*/booking-summary', {
      ...buildBookingSummary(),
      dietaryTotals: [{ need: 'vegan', count: 2 }],
    });
    await emitResultsChange();

    expect(screen.getByText('2 vegan')).toBeOnTheScreen();
  });

  it('says so when the date is unconfirmed while the screen is open', async () => {
    await pressButton(/Table for 9/);
    await publishEvent({});

    expect(getHeading('No date is confirmed')).toBeOnTheScreen();
  });
});

describe('Guests and needs', () => {
  it('saves guests, needs and a note with the edit token', async () => {
    server.setReply('PUT /responses/*/attendance', buildAttendance());
    await openEvent('participant', { event: CONFIRMED });
    await pressButton('Guests and dietary needs', 'More guests');
    await pressControl('checkbox', 'Gluten-free');
    await enterText('Note for the organiser', 'Arriving late');
    await pressButton('Save');

    const body = { guestCount: 1, dietaryNeeds: ['gluten_free'], note: 'Arriving late' };
    expect(server.getRequests('PUT /responses/*/attendance')).toMatchObject([
      { token: EDIT_TOKEN, body },
    ]);
  });

  it('allows at most 5 guests and 140 characters', async () => {
    await openEvent('participant', { event: CONFIRMED });
    server.setReply('GET /responses/*/attendance', buildAttendance({ guestCount: 5 }));
    await pressButton('Guests and dietary needs');
    await enterText('Note for the organiser', 'a'.repeat(141));
    await pressButton('Save');

    expect(getButton('More guests')).toBeDisabled();
    expect(screen.getByRole('alert', { name: 'Up to 140 characters' })).toBeOnTheScreen();
  });

  it('shows the form and who can see it after a failed load is retried', async () => {
    await openEvent('participant');
    server.setReply('GET /responses/*/attendance', SERVER_ERROR);
    await pressButton('Guests and dietary needs');
    server.setReply('GET /responses/*/attendance', buildAttendance());
    await pressButton('Try again');

    expect(screen.getByText(/Only you and the organiser see/)).toBeOnTheScreen();
  });
});

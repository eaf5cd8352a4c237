import { screen } from '@testing-library/react-native';

import {
  buildAttendance,
  CONFIRMED,
  EDIT_TOKEN,
  enterText,
  getButton,
  openEvent,
  pressButton,
  pressControl,
  server,
  SERVER_ERROR,
} from '@test/app';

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

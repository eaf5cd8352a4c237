import { screen, within } from '@testing-library/react-native';

import {
  acceptEventUpdate,
  buildBookingSummary,
  CONFIRMED,
  device,
  emitResultsChange,
  getHeading,
  HEAD_COUNT,
  openEvent,
  pressButton,
  publishEvent,
  runAction,
  server,
} from '@test/app';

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

  it('ends on the last extra seat count after rapid taps', async () => {
    await pressButton(/Table for 9/);
    acceptEventUpdate(CONFIRMED);
    const releaseReplies = server.delayReplies('PATCH /events/*');
    await pressButton('More extra seats', 'More extra seats', 'More extra seats');
    await runAction(releaseReplies);

    expect(server.getBodies('PATCH /events/*').at(-1)).toEqual({ extraSeatCount: 3 });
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

import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceClock,
  buildOwnResponse,
  buildRefusal,
  CONFIRMED,
  device,
  EDIT_TOKEN,
  enterText,
  getAnswerRadio,
  getButton,
  getHeading,
  LOST_REPLY,
  NO_REPLY,
  openEvent,
  openShareLink,
  pressAnswer,
  pressButton,
  publishEvent,
  queryButton,
  returnToForeground,
  serveEvent,
  server,
  SERVER_ERROR,
} from '@test/app';

const SAVE_ROUTE = 'PUT /events/*/responses';
const MOVED_RANGE = { startDate: '2027-06-11', endDate: '2027-06-13' };

async function fillForm() {
  await openShareLink();
  await enterText('Your name', 'Noor');
  await pressAnswer('Thu 10 Jun', 'Yes');
}

beforeEach(() => server.setReply(SAVE_ROUTE, buildOwnResponse()));

describe('submitting', () => {
  it('sends only the answered dates', async () => {
    await fillForm();
    await pressButton('Submit');

    expect(server.getBodies(SAVE_ROUTE)).toEqual([
      { name: 'Noor', answers: { '2027-06-10': 'yes' }, deviceId: expect.any(String) },
    ]);
  });

  it('sends a new token of 32 bytes', async () => {
    await fillForm();
    await pressButton('Submit');

    expect(server.getRequests(SAVE_ROUTE)[0]?.token).toMatch(/^[0-9a-f]{64}$/);
  });

  it('shows Results', async () => {
    await fillForm();
    await pressButton('Submit');

    expect(getHeading('Results')).toBeOnTheScreen();
  });

  it('asks for notification permission only once its offer is accepted', async () => {
    await fillForm();
    await pressButton('Submit');
    expect(device.notifications.promptCount).toBe(0);
    await pressButton('Notify me of the date');

    expect(device.notifications.promptCount).toBe(1);
  });

  it('needs a name and an answer', async () => {
    await openShareLink();
    await pressButton('Submit');

    expect(screen.getByRole('alert', { name: 'Enter your name' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Answer at least one date' })).toBeOnTheScreen();
    expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  it('shows the server’s error beside the name', async () => {
    server.setReply(SAVE_ROUTE, buildRefusal('validation_failed', { name: 'Use visible text' }));
    await fillForm();
    await pressButton('Submit');

    expect(screen.getByRole('alert', { name: 'Use visible text' })).toBeOnTheScreen();
  });

  it('says that a name has already answered, and still allows Submit', async () => {
    await openShareLink();
    await enterText('Your name', ' lena ');

    expect(screen.getByRole('alert', { name: /Lena has already answered/ })).toBeOnTheScreen();
    expect(getButton('Submit')).toBeEnabled();
  });

  it('updates the prefilled response with the stored token', async () => {
    await openEvent('participant');
    await pressButton('Edit my answers');
    await pressAnswer('Thu 10 Jun', 'No');
    await pressButton('Submit');

    const body = { name: 'Sam', answers: { '2027-06-10': 'no', '2027-06-11': 'yes' } };
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([{ token: EDIT_TOKEN, body }]);
  });

  it('keeps the typed name and answers after a timeout at 10 s', async () => {
    server.setReply(SAVE_ROUTE, NO_REPLY);
    await fillForm();
    await pressButton('Submit');
    await advanceClock(9_500);
    expect(queryButton('Try again')).toBeNull();
    await advanceClock(500);
    await pressButton('Not now');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noor');
    expect(getAnswerRadio('Thu 10 Jun', 'Yes')).toBeChecked();
    expect(getButton('Submit')).toBeEnabled();
  });

  it.each([
    ['a lost reply', LOST_REPLY],
    ['a server error', SERVER_ERROR],
  ])('repeats the request with the same token after %s', async (_cause, failure) => {
    server.setReply(SAVE_ROUTE, failure);
    await fillForm();
    await pressButton('Submit');
    server.setReply(SAVE_ROUTE, buildOwnResponse());
    await pressButton('Try again');

    const [firstRequest, ...retries] = server.getRequests(SAVE_ROUTE);
    expect(retries).toEqual([firstRequest]);
    expect(getHeading('Results')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    await fillForm();
    fireEvent.press(getButton('Submit'));
    await pressButton('Submit');

    expect(server.getRequests(SAVE_ROUTE)).toHaveLength(1);
  });
});

describe('when the event changes while the form is open', () => {
  it('keeps the name and the answers that still apply after dates_changed', async () => {
    server.setReply(SAVE_ROUTE, buildRefusal('dates_changed'));
    await fillForm();
    await pressAnswer('Fri 11 Jun', 'Maybe');
    serveEvent({ event: MOVED_RANGE }, 2);
    await pressButton('Submit');

    expect(screen.getByRole('alert', { name: /changed the dates/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noor');
    expect(screen.queryByLabelText('Thu 10 Jun')).toBeNull();
    expect(getAnswerRadio('Fri 11 Jun', 'Maybe')).toBeChecked();
  });

  it('submits no answer for a date that was removed', async () => {
    await fillForm();
    await publishEvent({ event: MOVED_RANGE });
    await pressAnswer('Sun 13 Jun', 'No');
    await pressButton('Submit');

    expect(server.getBodies(SAVE_ROUTE)[0]).toHaveProperty('answers', { '2027-06-13': 'no' });
  });

  it('keeps the answers from Set all through two changes of range', async () => {
    await openShareLink();
    await pressButton('Set all', 'Yes to all');
    await publishEvent({ event: MOVED_RANGE });
    await publishEvent({ event: { ...MOVED_RANGE, endDate: '2027-06-14' } }, 3);

    expect(screen.getAllByRole('radio', { name: 'Yes', checked: true })).toHaveLength(2);
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });

  it('merges an edit from another device with the unsent edits', async () => {
    await openEvent('participant');
    await pressButton('Edit my answers');
    await pressAnswer('Thu 10 Jun', 'Maybe');
    await publishEvent({ ownResponse: { answers: { '2027-06-10': 'maybe', '2027-06-12': 'no' } } });
    await pressButton('Submit');

    expect(server.getBodies(SAVE_ROUTE)[0]).toHaveProperty('answers', { '2027-06-12': 'no' });
  });

  it.each([
    ['event_confirmed', CONFIRMED, /Confirmed for Fri 11 Jun, 19:00.*let Maya know/],
    ['event_full', { isFull: true }, 'This event is full'],
  ] as const)('becomes read-only after %s', async (code, event, name) => {
    server.setReply(SAVE_ROUTE, buildRefusal(code));
    await fillForm();
    serveEvent({ event }, 2);
    await pressButton('Submit');

    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
    expect(getAnswerRadio('Thu 10 Jun', 'Yes')).toBeDisabled();
    expect(getAnswerRadio('Thu 10 Jun', 'Yes')).not.toBeChecked();
    expect(queryButton('Submit')).toBeNull();
  });

  it('becomes read-only on return to the foreground after the last date', async () => {
    await fillForm();
    serveEvent({ event: { isPast: true } });
    await returnToForeground();

    expect(screen.getByRole('alert', { name: /dates have passed/ })).toBeOnTheScreen();
    expect(queryButton('Submit')).toBeNull();
  });

  it('still accepts an edit once the event is full', async () => {
    await openEvent('participant');
    await pressButton('Edit my answers');
    await publishEvent({ event: { isFull: true } });

    expect(getButton('Submit')).toBeEnabled();
  });
});

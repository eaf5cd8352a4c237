import { screen } from '@testing-library/react-native';

import {
  buildRefusal,
  CONFIRMED,
  device,
  EDIT_TOKEN,
  getButton,
  getHeading,
  LOST_REPLY,
  openEvent,
  ORGANIZER_TOKEN,
  pressButton,
  publishEvent,
  queryButton,
  server,
  SHARE_URL,
} from '@test/app';

const ACTIONS = [
  'Confirm date',
  'Unconfirm',
  'Edit event',
  'Delete event',
  'Edit my answers',
  'Leave',
];

describe('summary', () => {
  it('shows the place, range, status, reply-by date and recommended date', async () => {
    await openEvent('participant', { event: { replyByDate: '2027-06-04' } });

    const texts = [
      'Harbour Grill',
      /Thu 10 – Sat 12 Jun/,
      'Open',
      /by Fri 4 Jun/,
      'Friday 11 June',
    ];
    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it.each([
    ['Waiting for answers', { recommendedDates: [], responses: [] }],
    ['No date works yet', { recommendedDates: [] }],
  ])('says "%s" instead of recommending a date', async (expectedText, results) => {
    await openEvent('organizer', { results });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows markup in the title and the name as typed', async () => {
    const event = { title: '<img src=x onerror=alert(1)>', organizerName: '{{7*7}}' };
    await openEvent('participant', { event });

    expect(getHeading(event.title)).toBeOnTheScreen();
    expect(screen.getByText(event.organizerName)).toBeOnTheScreen();
  });

  it('shows the date in local time when it is confirmed while the screen is open', async () => {
    device.timeZone = 'America/New_York';
    await openEvent('participant');
    await publishEvent({ event: CONFIRMED });

    expect(getHeading('Fri 11 Jun, 13:00')).toBeOnTheScreen();
    expect(screen.getByText(/New York time \(19:00 in Berlin\)/)).toBeOnTheScreen();
  });

  it.each([
    ['organizer', 'open', {}, ['Confirm date', 'Edit event', 'Delete event']],
    ['organizer', 'confirmed', CONFIRMED, ['Unconfirm', 'Edit event', 'Delete event']],
    ['organizer', 'past', { isPast: true }, ['Delete event']],
    ['participant', 'open', {}, ['Edit my answers', 'Leave']],
    ['participant', 'confirmed', CONFIRMED, ['Leave']],
    ['participant', 'past', { isPast: true }, ['Leave']],
  ] as const)(
    'offers the %s only the actions that apply while %s',
    async (role, _status, event, expected) => {
      await openEvent(role, { event });

      expect(ACTIONS.filter(queryButton)).toEqual(expected);
    },
  );

  it('starts a new event without dates from Plan again', async () => {
    await openEvent('participant', { event: { isPast: true } });
    await pressButton('Plan again');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Team dinner');
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Harbour Grill');
    expect(getButton('Dates: Choose dates')).toBeOnTheScreen();
  });
});

describe.each([
  ['Delete event', 'organizer', 'DELETE /events/*', ORGANIZER_TOKEN, 'event_removed'],
  ['Leave', 'participant', 'DELETE /responses/*', EDIT_TOKEN, 'response_not_found'],
] as const)('%s', (action, role, route, token, repeatedRequestCode) => {
  it('sends nothing if the dialog is cancelled', async () => {
    await openEvent(role);
    await pressButton(action, 'Cancel');

    expect(server.getRequests(route)).toEqual([]);
  });

  it('sends the token and returns to an empty Home', async () => {
    server.setReply(route, null);
    await openEvent(role);
    await pressButton(action, action);

    expect(server.getRequests(route)).toMatchObject([{ token }]);
    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });

  it('succeeds when it is retried after a lost reply', async () => {
    server.setReply(route, LOST_REPLY);
    await openEvent(role);
    await pressButton(action, action);
    server.setReply(route, buildRefusal(repeatedRequestCode));
    await pressButton('Try again');

    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });
});

it('keeps the organiser’s rights after Remove my answers', async () => {
  server.setReply('DELETE /responses/*', null);
  await openEvent('answeredOrganizer');
  await pressButton('Remove my answers', 'Remove my answers');

  expect(ACTIONS.filter(queryButton)).toEqual(['Confirm date', 'Edit event', 'Delete event']);
});

describe('sharing', () => {
  it('copies the link without a token', async () => {
    await openEvent('answeredOrganizer');
    await pressButton(/^Share,/, 'Copy');

    expect(device.clipboard.text).toBe(SHARE_URL);
  });

  it.each([
    ['Share link', {}, 'Team dinner at Harbour Grill'],
    ['Remind the group', { replyByDate: '2027-06-04' }, 'reply by Fri 4 Jun'],
    ['Tell the group', CONFIRMED, 'Friday 11 June at 19:00 (Berlin time)'],
  ])('shares a message that ends in the link from %s', async (action, event, expectedText) => {
    device.timeZone = 'America/New_York';
    await openEvent('organizer', { event });
    await pressButton(action);

    const [message] = device.sharing.shareMessage.mock.lastCall!;
    expect(message).toContain(expectedText);
    expect(message.split('\n').at(-1)).toBe(SHARE_URL);
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildRefusal,
  CONFIRMED,
  device,
  emitResultsChange,
  enterText,
  failEventReads,
  getButton,
  getHeading,
  openHome,
  pressButton,
  publishEvent,
  renderApp,
  restartApp,
  returnToForeground,
  serveEvent,
  server,
  SERVER_ERROR,
  setAirplaneMode,
  SHARE_URL,
  storeRole,
} from '@test/app';

describe('list', () => {
  it('says "No plans yet" on a fresh install', async () => {
    await renderApp();

    expect(getHeading('No plans yet')).toBeOnTheScreen();
    expect(getButton('Create event')).toBeEnabled();
  });

  it('shows the title, place, status and answer count of an event', async () => {
    await openHome('participant');

    for (const text of ['Team dinner', 'Harbour Grill', 'Open', '2 answers']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists upcoming events by date, and past events apart', async () => {
    const otherEvents = [
      { slug: 'zzzzzzzzzz', title: 'Early dinner', startDate: '2027-06-03' },
      { slug: 'aaaaaaaaaa', title: 'Old dinner', isPast: true },
    ];
    for (const event of otherEvents) {
      await storeRole('participant', serveEvent({ event }).slug);
    }
    await openHome('participant');

    const titles = screen.getAllByText(/ dinner$/).flatMap(({ children }) => children);
    expect(titles).toEqual(['Early dinner', 'Team dinner']);
    expect(screen.getByRole('tab', { name: 'Past · 1' })).toBeOnTheScreen();
  });

  it.each([
    ['Invite your group', 'organizer', { event: { responseCount: 0 } }],
    ['Confirm date', 'organizer', {}],
    ['Add my answers', 'participant', { ownResponse: { answers: {} } }],
    ['Vote on the menu', 'participant', {}],
    ['Add to calendar', 'participant', { event: CONFIRMED }],
    ['Plan again', 'participant', { event: { isPast: true } }],
  ] as const)('offers "%s" as the next action of the %s', async (action, role, state) => {
    await openHome(role, state);

    expect(getButton(action)).toBeEnabled();
  });

  it('updates the answer count live', async () => {
    await openHome('organizer');
    await publishEvent({ event: { responseCount: 3 } });

    expect(screen.getByText('3 answers')).toBeOnTheScreen();
  });

  it('follows a change of the device’s zone on return to the foreground', async () => {
    await openHome('participant', { event: CONFIRMED });
    device.timeZone = 'America/New_York';
    await returnToForeground();

    expect(screen.getByText('Fri 11 Jun, 13:00')).toBeOnTheScreen();
  });

  it('drops an event that the person left on another device', async () => {
    await openHome('participant');
    server.setReply('GET /events/*/responses/me', buildRefusal('response_not_found'));
    await emitResultsChange();

    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });

  it('loads an event from its card’s Try again', async () => {
    failEventReads(SERVER_ERROR);
    await storeRole('organizer');
    await renderApp();
    serveEvent();
    await pressButton('Try again');

    expect(screen.getByText('Harbour Grill')).toBeOnTheScreen();
  });
});

describe('a removed event', () => {
  beforeEach(async () => {
    await openHome('participant');
    failEventReads(buildRefusal('event_removed'));
    await emitResultsChange();
  });

  it('says that it was removed, also after a restart offline', async () => {
    await setAirplaneMode(true);
    await restartApp();

    expect(screen.getByText('Team dinner')).toBeOnTheScreen();
    expect(screen.getByText('This event was removed')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    await pressButton('Dismiss');
    await restartApp();

    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });
});

describe('Open a link', () => {
  it('opens the link in a pasted chat message', async () => {
    device.clipboard.text = `Dinner? ${SHARE_URL}?utm_source=chat. See you!`;
    serveEvent();
    await renderApp();
    await pressButton('Open a link', 'Paste');

    expect(getHeading('Your answers')).toBeOnTheScreen();
  });

  it('shows an error for text without a link', async () => {
    await renderApp();
    await pressButton('Open a link');
    await enterText('Link or message', 'See you at eight');
    await pressButton('Open');

    expect(screen.getByRole('alert', { name: /can’t find a Supperday link/ })).toBeOnTheScreen();
  });
});

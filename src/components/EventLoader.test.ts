import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  BAD_GATEWAY,
  buildRefusal,
  CAPTIVE_PORTAL,
  emitResultsChange,
  failEventReads,
  getButton,
  getHeading,
  LOST_REPLY,
  NO_REPLY,
  openEvent,
  openHome,
  openShareLink,
  pressAnswer,
  pressButton,
  renderApp,
  restartApp,
  returnToForeground,
  runAction,
  serveEvent,
  server,
  SERVER_ERROR,
  setAirplaneMode,
  SHARE_URL,
  SLUG,
  socket,
  storeSettings,
} from '@test/app';

const OFFLINE_BAR = { name: 'Offline, last updated 12:00' };

describe('without a cached event', () => {
  it('shows a skeleton while it loads', async () => {
    server.delayReplies('GET /events/*');
    await openShareLink();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['Event not found', buildRefusal('event_not_found')],
    ['This event was removed', buildRefusal('event_removed')],
  ])('says "%s"', async (title, failure) => {
    failEventReads(failure);
    await renderApp(SHARE_URL);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  it.each([
    ['a server error', SERVER_ERROR],
    ['a timeout', NO_REPLY],
  ])('loads from Try again after %s', async (_cause, failure) => {
    failEventReads(failure);
    await renderApp(SHARE_URL);
    await advanceClock(10_000);
    serveEvent();
    await pressButton('Try again');

    expect(getHeading('Team dinner')).toBeOnTheScreen();
  });

  it('loads unaided when the network returns', async () => {
    await setAirplaneMode(true);
    await openShareLink();
    expect(getHeading('You’re offline')).toBeOnTheScreen();
    await setAirplaneMode(false);
    await advanceClock(2_000);

    expect(getHeading('Team dinner')).toBeOnTheScreen();
  });
});

describe('when the event is removed', () => {
  it.each([
    ['Event', []],
    ['Results', [/^Results/]],
    ['Menu', [/^Menu/]],
    ['Share', [/^Share,/]],
    ['Respond', ['Edit my answers']],
    ['Edit event', ['Edit event']],
  ])('says so on the open %s screen', async (_screenName, buttonNames) => {
    await openEvent('answeredOrganizer');
    await pressButton(...buttonNames);
    failEventReads(buildRefusal('event_removed'));
    await emitResultsChange();

    expect(getHeading('This event was removed')).toBeOnTheScreen();
  });
});

describe('after a restart in airplane mode', () => {
  async function restartOffline(launchUrl?: string) {
    await setAirplaneMode(true);
    jest.setSystemTime(new Date('2027-06-01T13:00Z'));
    await restartApp(launchUrl);
  }

  it('shows the cached grid with the offline bar, and disables Submit', async () => {
    await openShareLink();
    await restartOffline(SHARE_URL);
    expect(getButton('Submit')).toBeDisabled();
    await pressButton('See results');

    expect(screen.getByRole('cell', { name: 'Lena, Fri 11 Jun: Yes' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', OFFLINE_BAR)).toBeOnTheScreen();
  });

  it.each([
    ['Home', [], ['Confirm date']],
    [
      'Event',
      [/Harbour Grill/],
      ['Confirm date', 'Edit event', 'Remove my answers', 'Delete event'],
    ],
    ['Menu', [/Harbour Grill/, /^Menu/], ['Sushi, 1 vote', 'Add dish']],
  ])('shows %s from the cache with its writes disabled', async (_name, buttonNames, writes) => {
    await openHome('answeredOrganizer');
    await restartOffline();
    await pressButton(...buttonNames);

    expect(screen.getByRole('alert', OFFLINE_BAR)).toBeOnTheScreen();
    writes.forEach((label) => expect(screen.getByLabelText(label)).toBeDisabled());
  });

  it('still has an event whose submission was refused after its screen closed', async () => {
    server.setReply('PUT /events/*/responses', buildRefusal('rate_limited'));
    const releaseReplies = server.delayReplies('PUT /events/*/responses');
    await storeSettings({ defaultName: 'Noor' });
    await openShareLink();
    await pressAnswer('Thu 10 Jun', 'Yes');
    await pressButton('Submit', 'Back', 'Discard');
    await runAction(releaseReplies);
    await restartOffline(SHARE_URL);

    expect(getHeading('Team dinner')).toBeOnTheScreen();
  });
});

describe('with a cached event', () => {
  it.each([
    ['refuses connections', LOST_REPLY],
    ['is down behind its proxy', BAD_GATEWAY],
    ['is behind a Wi-Fi sign-in page', CAPTIVE_PORTAL],
    ['never replies', NO_REPLY],
  ])('goes offline when the server %s', async (_cause, failure) => {
    await openEvent('organizer');
    server.setReply('GET /health', failure);
    await runAction(() => socket.failConnection());
    await advanceClock(10_000);

    expect(screen.getByRole('alert', OFFLINE_BAR)).toBeOnTheScreen();
    expect(getButton('Confirm date')).toBeDisabled();
  });

  it('recovers unaided when the server is reachable again', async () => {
    await openEvent('organizer');
    server.isReachable = false;
    await runAction(() => socket.failConnection());
    server.isReachable = true;
    serveEvent({ event: { title: 'Summer party' } }, 2);
    await advanceClock(2_000);

    expect(getHeading('Summer party')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
    expect([...socket.joinedSlugs]).toEqual([SLUG]);
  });

  it('keeps the event on screen with a retry when a refetch fails', async () => {
    await openEvent('organizer');
    failEventReads(SERVER_ERROR);
    await returnToForeground();

    expect(getHeading('Team dinner')).toBeOnTheScreen();
    expect(getButton('Try again')).toBeEnabled();
  });
});

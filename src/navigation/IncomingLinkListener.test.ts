import { screen } from '@testing-library/react-native';

import {
  buildOwnResponse,
  buildRefusal,
  device,
  EDIT_TOKEN,
  getButton,
  getHeading,
  openEvent,
  openHome,
  openSettings,
  ORGANIZER_TOKEN,
  pressBack,
  pressButton,
  renderApp,
  restartApp,
  runAction,
  serveEvent,
  server,
  SERVER_ERROR,
  SHARE_URL,
  SLUG,
  storeRole,
} from '@test/app';

describe.each([
  ['an HTTPS link from a cold start', () => renderApp(SHARE_URL)],
  [
    'a supperday:// link from a warm start',
    async () => {
      await openSettings();
      await runAction(() => device.links.openUrl(`supperday://e/${SLUG}`));
    },
  ],
  [
    'a notification from a cold start',
    async () => {
      device.notifications.launchSlug = SLUG;
      await renderApp();
    },
  ],
  [
    'a notification from a warm start',
    async () => {
      await openSettings();
      await runAction(() => device.notifications.tapNotification(SLUG));
    },
  ],
])('%s', (_source, openLink) => {
  beforeEach(() => void serveEvent());

  it('opens Respond, with Back leading to Home', async () => {
    await openLink();
    expect(getButton('Submit')).toBeOnTheScreen();
    await pressBack();

    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });

  it('opens Event if this device has answered', async () => {
    await storeRole('participant');
    await openLink();

    expect(getButton('Leave')).toBeOnTheScreen();
  });
});

it.each([
  ['Event not found', 'https://supperday.example/e/short'],
  ['No plans yet', 'supperday://'],
])('shows "%s" for %s', async (title, url) => {
  await renderApp(url);

  expect(getHeading(title)).toBeOnTheScreen();
});

describe('private links', () => {
  const LENA_TOKEN = 'a'.repeat(64);
  const LENA = { ownResponse: { id: 'lena', name: 'Lena' } };

  it('copies both tokens in the fragment, under a warning not to post them', async () => {
    await openEvent('answeredOrganizer');
    await pressButton('Use on another device', 'Copy private link');

    const fragment = `edit=${EDIT_TOKEN}&organizer=${ORGANIZER_TOKEN}`;
    expect(device.clipboard.text).toBe(`${SHARE_URL}#${fragment}`);
    expect(screen.getByRole('alert', { name: /Don’t post this in the group/ })).toBeOnTheScreen();
  });

  it('edits the same response with an imported edit token', async () => {
    server.setReply('PUT /events/*/responses', buildOwnResponse(LENA.ownResponse));
    serveEvent(LENA);
    await renderApp(`${SHARE_URL}#edit=${LENA_TOKEN}`);
    await pressButton('Continue', 'Edit my answers', 'Submit');

    expect(server.getRequests('PUT /events/*/responses')).toMatchObject([
      { token: LENA_TOKEN, body: { name: 'Lena' } },
    ]);
  });

  it('keeps imported organiser rights after a restart', async () => {
    serveEvent();
    await renderApp(`${SHARE_URL}#organizer=${ORGANIZER_TOKEN}`);
    await pressButton('Continue');
    await restartApp();

    expect(getButton('Confirm date')).toBeEnabled();
  });

  it('offers the identity after a failed check is retried', async () => {
    serveEvent();
    server.setReply('GET /events/*/responses/me', SERVER_ERROR);
    await renderApp(`${SHARE_URL}#edit=${LENA_TOKEN}`);
    serveEvent(LENA);
    await pressButton('Try again');

    expect(getHeading('Continue as Lena?')).toBeOnTheScreen();
  });

  it('opens the event as a viewer if the server refuses the token', async () => {
    serveEvent();
    server.setReply('GET /events/*/booking-summary', buildRefusal('invalid_token'));
    await renderApp(`${SHARE_URL}#organizer=${ORGANIZER_TOKEN}`);

    expect(screen.getByText('That private link no longer works')).toBeOnTheScreen();
    expect(getButton('Submit')).toBeOnTheScreen();
  });

  it.each([
    ['Continue', LENA_TOKEN],
    ['That’s not me', EDIT_TOKEN],
  ])('warns before it replaces an identity, and obeys "%s"', async (choice, expectedToken) => {
    await openHome('participant');
    server.setReply('GET /events/*/responses/me', buildOwnResponse(LENA.ownResponse), LENA_TOKEN);
    await runAction(() => device.links.openUrl(`${SHARE_URL}#edit=${LENA_TOKEN}`));
    expect(screen.getByRole('alert', { name: /has answered as Sam/ })).toBeOnTheScreen();
    await pressButton(choice, 'Use on another device', 'Copy private link');

    expect(device.clipboard.text).toBe(`${SHARE_URL}#edit=${expectedToken}`);
  });
});

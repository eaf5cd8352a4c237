import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  buildRefusal,
  CONFIRMED,
  device,
  dumpAsyncStorage,
  enterText,
  getButton,
  NO_REPLY,
  openEvent,
  openHome,
  openShareLink,
  ORGANIZER_TOKEN,
  pressButton,
  renderApp,
  restartApp,
  serveEvent,
  server,
  setAirplaneMode,
  SHARE_URL,
  SLUG,
  storeRole,
} from '@test/app';
import storageV1 from '@test/fixtures/storageV1.json';

import { selectIsOrganizer } from './selectors';
import { createAppStore } from './store';
import { forgetEvent, saveTokens } from './thunks/credentials';

// Phones hold these records. A release that cannot read them needs a migration, not a new fixture.
describe('records of schema version 1', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(storageV1.asyncStorage));
    for (const [key, value] of Object.entries(storageV1.secureStorage)) {
      await device.secureStorage.setItem(key, value);
    }
    device.notifications.permission = 'granted';
    await setAirplaneMode(true);
    await renderApp();
  });

  it.each([
    ['rights', [/Harbour Grill/], 'Delete event'],
    ['results', [/Harbour Grill/, /^Results/], 'Maya, Thu 10 Jun: Maybe'],
    ['menu', [/Harbour Grill/, /^Menu/], 'Sushi, 1 vote'],
    ['response', [/Harbour Grill/], 'Edit my answers'],
    ['pending creation', ['New event'], 'Dates: Sun 20 – Mon 21 Jun'],
  ])('restores the %s offline', async (_record, buttonNames, expectedLabel) => {
    await pressButton(...buttonNames);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('restores the settings and the time of the last update', () => {
    const [reminder] = device.notifications.scheduledReminders;

    expect(reminder?.timestamp).toBe(Date.parse('2027-06-02T08:30+02:00'));
    expect(screen.getByText('Offline, last updated 9:30 am')).toBeOnTheScreen();
  });
});

describe('corrupt records', () => {
  it.each([
    ['v1/settings', '{"reminderOn":'],
    ['v1/entry/aaaaaaaaaa', 'null'],
    ['v1/getEvent/aaaaaaaaaa', '{"revision":1,"dates":[]}'],
    ['v1/getResults/aaaaaaaaaa', '[]'],
  ])('shows another event offline if %s is %s', async (key, text) => {
    const event = { slug: 'aaaaaaaaaa', title: 'Book club' };
    await storeRole('organizer', serveEvent({ event }).slug);
    await openHome('participant');
    await setAirplaneMode(true);
    await AsyncStorage.setItem(key, text);
    await restartApp();

    expect(getButton(/Team dinner/)).toBeOnTheScreen();
  });

  it('keeps the rights if the slug index is corrupt', async () => {
    await openHome('organizer');
    await device.secureStorage.setItem('slugs.0', '["k3x');
    await restartApp();

    expect(getButton('Confirm date')).toBeEnabled();
  });
});

describe('rights', () => {
  it.each([
    ['organizer', 'Delete event'],
    ['participant', 'Edit my answers'],
  ] as const)('keeps those of the %s if AsyncStorage is lost', async (role, action) => {
    await openHome(role);
    await AsyncStorage.clear();
    await restartApp();
    await pressButton(/Harbour Grill/);

    expect(getButton(action)).toBeEnabled();
  });

  it('treats a backup that is restored without secure storage as a new person', async () => {
    await openHome('participant');
    device.secureStorage.items.clear();
    server.setReply('GET /events/*/responses/me', buildRefusal('invalid_token'));
    await restartApp(SHARE_URL);

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
  });

  it('recovers a first submission whose reply was lost in a restart', async () => {
    server.setReply('PUT /events/*/responses', NO_REPLY);
    await openShareLink();
    await enterText('Your name', 'Sam');
    await pressButton('Set all', 'Yes to all', 'Submit');
    await restartApp();

    const token = server.getRequests('PUT /events/*/responses')[0]?.token;
    expect(server.getRequests('GET /events/*/responses/me')[0]).toHaveProperty('token', token);
    expect(getButton(/Team dinner/)).toBeOnTheScreen();
  });

  it.each([150, 151, 301])('keeps those of %i events when one more is forgotten', async (count) => {
    const slugs = Array.from({ length: count }, (_, index) => `${index}`.padStart(10, 'a'));
    const { dispatch } = await createAppStore(device);
    for (const slug of [SLUG, ...slugs]) {
      await dispatch(saveTokens(slug, { organizerToken: ORGANIZER_TOKEN }));
    }
    await dispatch(forgetEvent(SLUG));

    const state = (await createAppStore(device)).getState();
    expect([SLUG, ...slugs].filter((slug) => selectIsOrganizer(state, slug))).toEqual(slugs);
  });

  it('starts from Try again if secure storage was unreadable at launch', async () => {
    await openHome('organizer');
    jest.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
    await restartApp();
    await pressButton('Try again');

    expect(getButton('Confirm date')).toBeEnabled();
  });
});

it('writes no token, device ID, dietary need or note to AsyncStorage', async () => {
  await openEvent('answeredOrganizer', { event: CONFIRMED });
  await pressButton(/Table for 9/);

  const storedText = await dumpAsyncStorage();
  expect(storedText).toContain('Team dinner');
  expect(storedText).not.toMatch(/[0-9a-f]{64}|nut_allergy|Step-free/);
});

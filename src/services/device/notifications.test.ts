import type * as Notifications from 'expo-notifications';

import { notifications, PUSH_TOKEN_TIMEOUT_MS } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const [foregroundHandler] = nativeModule.setNotificationHandler.mock.lastCall;

const SLUG = 'abcde12345';
const NOTIFICATION = { title: 'A plan is waiting for you', body: 'Answer Team dinner', slug: SLUG };
const LOCAL_TAP = {
  notification: { request: { content: { data: { slug: SLUG } }, trigger: null } },
};
const IOS_REMOTE_TAP = {
  notification: {
    request: { content: { data: null }, trigger: { type: 'push', payload: { slug: SLUG } } },
  },
};

let scheduledRequests: object[];
let channelIds: string[];

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests = [];
  channelIds = [];
  nativeModule.scheduleNotificationAsync.mockImplementation((request) =>
    scheduledRequests.push(request),
  );
  nativeModule.cancelAllScheduledNotificationsAsync.mockImplementation(
    () => (scheduledRequests = []),
  );
  nativeModule.setNotificationChannelAsync.mockImplementation((id) => channelIds.push(id));
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    nativeModule.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expected);
  });

  it('creates a channel before it prompts', async () => {
    nativeModule.requestPermissionsAsync.mockImplementation(() => ({
      granted: channelIds.length > 0,
    }));

    expect(await notifications.requestPermission()).toBe('granted');
  });
});

describe('getPushToken', () => {
  it('resolves to the native token', async () => {
    nativeModule.getDevicePushTokenAsync.mockResolvedValue({ data: 'push-token' });

    expect(await notifications.getPushToken()).toBe('push-token');
  });

  it('resolves to null in a build without a push service', async () => {
    nativeModule.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase instance'));

    expect(await notifications.getPushToken()).toBeNull();
  });

  it('resolves to null after the timeout if the push service never replies', async () => {
    nativeModule.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = notifications.getPushToken();
    jest.advanceTimersByTime(PUSH_TOKEN_TIMEOUT_MS);

    expect(await token).toBeNull();
  });
});

describe('delivery', () => {
  it('replaces the scheduled reminders with dated ones', async () => {
    await notifications.replaceReminders([{ ...NOTIFICATION, timestamp: 1000 }]);

    await notifications.replaceReminders([
      { ...NOTIFICATION, timestamp: 2000 },
      { ...NOTIFICATION, timestamp: 3000 },
    ]);

    expect(scheduledRequests).toMatchObject([
      { trigger: { type: 'date', date: 2000, channelId: 'reminders' } },
      { trigger: { type: 'date', date: 3000, channelId: 'reminders' } },
    ]);
  });

  it('shows a notice at once, on its own channel', async () => {
    await notifications.showNotification(NOTIFICATION);

    const { title, body } = NOTIFICATION;
    expect(channelIds).toEqual(['confirmations']);
    expect(scheduledRequests).toEqual([
      {
        content: { title, body, data: { slug: SLUG }, sound: true },
        trigger: { channelId: 'confirmations' },
      },
    ]);
  });

  it('shows a silent banner while the app is in the foreground', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  function emitTap(response: object) {
    nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  }

  it('reports the notification that launched the app to the first subscription only', () => {
    nativeModule.getLastNotificationResponse.mockReturnValue(LOCAL_TAP);

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[SLUG]]);
  });

  it.each([
    ['a local notification', LOCAL_TAP],
    ['a remote notification on iOS', IOS_REMOTE_TAP],
  ])('reports the slug of %s', (_description, response) => {
    notifications.subscribeToTaps(listener);

    emitTap(response);

    expect(listener.mock.calls).toEqual([[SLUG]]);
  });

  it('ignores a notification without a slug', () => {
    notifications.subscribeToTaps(listener);

    emitTap({ notification: { request: { content: { data: {} }, trigger: { type: 'push' } } } });

    expect(listener).not.toHaveBeenCalled();
  });
});

import * as Notifications from 'expo-notifications';

import type { EventNotification, Reminder } from '@/utils/notificationContent';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null if this build or phone has no push service, or cannot reach it. */
  getPushToken(): Promise<string | null>;
  /** Cancels every scheduled reminder, and schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  showNotification(notification: EventNotification): Promise<void>;
  /** Reports the slug of the notification that launched the app, and then of each one tapped. */
  subscribeToTaps(listener: (slug: string) => void): () => void;
}

// iOS settles the request only once it reaches its push service, which can be never.
export const PUSH_TOKEN_TIMEOUT_MS = 10_000;

const CHANNEL_NAMES = { reminders: 'Daily reminder', confirmations: 'Confirmed dates' };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifications: NotificationsAdapter = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows no prompt until a channel exists.
    await createChannel('reminders');
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  getPushToken() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), PUSH_TOKEN_TIMEOUT_MS);
      Notifications.getDevicePushTokenAsync()
        .then((token) => resolve(String(token.data)))
        // Android rejects unless the build has a Firebase configuration.
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },

  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const channelId = await createChannel('reminders');
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: buildContent(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.timestamp,
          channelId,
        },
      });
    }
  },

  async showNotification(notification) {
    const channelId = await createChannel('confirmations');
    // A trigger without a type fires at once.
    await Notifications.scheduleNotificationAsync({
      content: buildContent(notification),
      trigger: { channelId },
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const slug = response && getSlug(response.notification.request);
      if (typeof slug === 'string') {
        Notifications.clearLastNotificationResponse();
        listener(slug);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Creates the Android channel, and resolves to its ID. iOS ignores the call. */
async function createChannel(channelId: keyof typeof CHANNEL_NAMES): Promise<string> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: CHANNEL_NAMES[channelId],
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return channelId;
}

function getSlug({ content, trigger }: Notifications.NotificationRequest): unknown {
  // On iOS, the custom keys of a remote notification are only in its trigger.
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return content.data?.slug ?? payload?.slug;
}

function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) {
    return 'granted';
  }
  // Android 13 reports the status `denied` before it has ever prompted.
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function buildContent({
  title,
  body,
  slug,
}: EventNotification): Notifications.NotificationContentInput {
  return { title, body, data: { slug }, sound: true };
}

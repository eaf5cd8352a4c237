import type { NotificationPermission, NotificationsAdapter } from '@/services/device/notifications';
import type { EventNotification, Reminder } from '@/utils/notificationContent';

export class FakeNotifications implements NotificationsAdapter {
  permission: NotificationPermission = 'undetermined';
  /** What the person chooses at the system's prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  pushToken: string | null = null;
  /** The slug of the notification that launched the app. */
  launchSlug: string | null = null;
  scheduledReminders: Reminder[] = [];
  readonly shownNotifications: EventNotification[] = [];
  private readonly tapListeners = new Set<(slug: string) => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async getPushToken(): Promise<string | null> {
    return this.pushToken;
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
  }

  async showNotification(notification: EventNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  subscribeToTaps(listener: (slug: string) => void): () => void {
    if (this.launchSlug) {
      listener(this.launchSlug);
    }
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapNotification(slug: string): void {
    this.tapListeners.forEach((listener) => listener(slug));
  }
}

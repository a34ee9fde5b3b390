import { randomUUID } from 'expo-crypto';

import type {
  DeviceRegistration,
  NotificationData,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services/platform/notifications';

let pushToken: string | undefined;

/** The token stays the same until the app restarts. */
export async function getFakePushToken(): Promise<DeviceRegistration> {
  pushToken ??= randomUUID();
  return { pushToken, platform: 'ios' };
}

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** What the user chooses in the system's permission prompt. */
  promptResult: NotificationPermission = 'granted';
  scheduledNotifications: ScheduledNotification[] = [];
  deliveredNotifications: NotificationData[] = [];
  readonly getPushToken = getFakePushToken;
  private readonly tokenListeners = new Set<(device: DeviceRegistration) => void>();
  private readonly openListeners = new Set<(data: NotificationData) => void>();
  private pendingOpenData: NotificationData | null = null;
  private foregroundFilter: ((data: NotificationData) => boolean) | null = null;

  /** Simulates a tap. `data` is the `data` of a push from `GET /dev/pushes`. */
  openNotification(data: NotificationData): void {
    this.pendingOpenData = this.openListeners.size === 0 ? data : null;
    for (const listener of this.openListeners) listener(data);
  }

  /** Simulates a notification that arrives while the app is in the foreground. */
  receiveNotification(data: NotificationData): void {
    if (this.foregroundFilter?.(data)) this.deliveredNotifications.push(data);
  }

  rotatePushToken(newPushToken: string): void {
    for (const listener of this.tokenListeners) {
      listener({ pushToken: newPushToken, platform: 'ios' });
    }
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  addPushTokenListener(listener: (device: DeviceRegistration) => void): () => void {
    this.tokenListeners.add(listener);
    return () => void this.tokenListeners.delete(listener);
  }

  addOpenListener(listener: (data: NotificationData) => void): () => void {
    this.openListeners.add(listener);
    if (this.pendingOpenData) this.openNotification(this.pendingOpenData);
    return () => void this.openListeners.delete(listener);
  }

  setForegroundFilter(shouldShow: ((data: NotificationData) => boolean) | null): void {
    this.foregroundFilter = shouldShow;
  }

  async replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduledNotifications = notifications;
  }

  async dismissNotifications(shouldDismiss: (data: NotificationData) => boolean): Promise<void> {
    this.deliveredNotifications = this.deliveredNotifications.filter(
      (data) => !shouldDismiss(data),
    );
  }

  async clearNotifications(): Promise<void> {
    this.scheduledNotifications = [];
    this.deliveredNotifications = [];
  }
}

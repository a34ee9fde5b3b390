import type { Schemas } from '@/services/api/types';

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type DeviceRegistration = Schemas['DeviceRegistration'];

/** The ids that a notification carries. A newer server can send any shape. */
export type NotificationData = Record<string, unknown>;

export interface ScheduledNotification {
  date: Date;
  title: string;
  body: string;
  data: NotificationData;
}

/** Each `add…Listener` method returns the unsubscriber. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects offline, and in a build without push credentials. */
  getPushToken(): Promise<DeviceRegistration>;
  /** Reports a rotated token, and can repeat the current one. */
  addPushTokenListener(listener: (device: DeviceRegistration) => void): () => void;
  /** Reports each tap once, starting with one that no listener received, as on a cold start. */
  addOpenListener(listener: (data: NotificationData) => void): () => void;
  /** Selects the notifications to show while the app is in the foreground. null shows none. */
  setForegroundFilter(shouldShow: ((data: NotificationData) => boolean) | null): void;
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes the matching delivered notifications from the notification centre. */
  dismissNotifications(shouldDismiss: (data: NotificationData) => boolean): Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  clearNotifications(): Promise<void>;
}

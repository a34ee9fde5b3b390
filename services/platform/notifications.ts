import type { Schemas } from '@/services/api/types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getPushToken(): Promise<Schemas['DeviceRegistration']>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  clearNotifications(): Promise<void>;
}

import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/services/api/types';
import type { NotificationPermission, Notifications } from '@/services/platform/notifications';

export async function getFakePushToken(): Promise<Schemas['DeviceRegistration']> {
  return { pushToken: randomUUID(), platform: 'ios' };
}

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  readonly getPushToken = getFakePushToken;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async clearNotifications(): Promise<void> {}
}

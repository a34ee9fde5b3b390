import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../notifications';

export const nativeNotifications: Notifications = {
  getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
  requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).status,

  async getPushToken() {
    const { data } = await ExpoNotifications.getDevicePushTokenAsync();
    return { pushToken: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  async clearNotifications() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },
};

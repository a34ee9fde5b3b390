import { t } from '@lingui/core/macro';
import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DeviceRegistration,
  NotificationData,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../notifications';

/** Equals ANDROID_CHANNEL_ID in server/twinleaf/gateways/push_relay.py. */
const PUSH_CHANNEL_ID = 'partner';
const REMINDER_CHANNEL_ID = 'daily-reminder';

/** Keeps a cancellation from running in the middle of an earlier call's scheduling. */
const scheduleMutex = new Mutex();

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: t`From your partner`,
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: t`Reminders`,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 and later report status=denied before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function convertPushToken({ data }: ExpoNotifications.DevicePushToken): DeviceRegistration {
  return { pushToken: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function getNotificationData({ request }: ExpoNotifications.Notification): NotificationData {
  return request.content.data ?? {};
}

function scheduleNotification({ date, ...content }: ScheduledNotification): Promise<string> {
  return ExpoNotifications.scheduleNotificationAsync({
    content: { ...content, sound: true },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      channelId: REMINDER_CHANNEL_ID,
      date,
    },
  });
}

export const nativeNotifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannels();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getPushToken() {
    await createAndroidChannels();
    return convertPushToken(await ExpoNotifications.getDevicePushTokenAsync());
  },

  addPushTokenListener(listener) {
    const subscription = ExpoNotifications.addPushTokenListener((token) =>
      listener(convertPushToken(token)),
    );
    return () => subscription.remove();
  },

  addOpenListener(listener) {
    const handleResponse = ({ notification }: ExpoNotifications.NotificationResponse): void => {
      // The library keeps the last response, which the next listener must not receive again.
      ExpoNotifications.clearLastNotificationResponse();
      listener(getNotificationData(notification));
    };
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const pendingResponse = ExpoNotifications.getLastNotificationResponse();
    if (pendingResponse) handleResponse(pendingResponse);
    return () => subscription.remove();
  },

  setForegroundFilter(shouldShow) {
    ExpoNotifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShow?.(getNotificationData(notification)) ?? false;
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },

  replaceScheduledNotifications: (notifications) =>
    scheduleMutex.runExclusive(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await createAndroidChannels();
      // iOS rejects a date that has just passed, which must not prevent the later ones.
      await Promise.allSettled(notifications.map(scheduleNotification));
    }),

  async dismissNotifications(shouldDismiss) {
    for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
      if (shouldDismiss(getNotificationData(notification))) {
        await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  clearNotifications: () =>
    scheduleMutex.runExclusive(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    }),
};

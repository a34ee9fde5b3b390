import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const DATA = { kind: 'signal' };
const REMINDER = { date: new Date('2027-01-08T20:00Z'), title: 'Title', body: 'Body', data: DATA };

let scheduledRequests;
let lastResponse;

function buildNotification(data, identifier = 'notification-id') {
  return { request: { identifier, content: { data } } };
}

function handleForegroundNotification(data) {
  const [handler] = library.setNotificationHandler.mock.lastCall;
  return handler.handleNotification(buildNotification(data));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  scheduledRequests = [];
  lastResponse = null;
  library.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  library.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (scheduledRequests = []),
  );
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  library.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
});

test.each([
  ['granted', 'after the user allows it', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', 'before the iOS prompt', { status: 'undetermined', canAskAgain: true }],
  ['undetermined', 'before the Android 13 prompt', { status: 'denied', canAskAgain: true }],
  ['denied', 'once no prompt can be shown', { status: 'denied', canAskAgain: false }],
  ['denied', 'if Android blocks the app', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s %s', async (expectedPermission, _description, response) => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, ...response });

  expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
});

test.each(['ios', 'android'])('the push token names the platform %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await nativeNotifications.getPushToken()).toEqual({ pushToken: 'device-token', platform });
});

test('the Android channel that pushes name exists once there is a token', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeNotifications.getPushToken();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    'partner',
    expect.objectContaining({ importance: library.AndroidImportance.HIGH }),
  );
});

test('a rotated token reaches the token listener', () => {
  const listener = jest.fn();
  nativeNotifications.addPushTokenListener(listener);
  const [emitToken] = library.addPushTokenListener.mock.lastCall;

  emitToken({ type: 'ios', data: 'rotated-token' });

  expect(listener).toHaveBeenCalledWith({ pushToken: 'rotated-token', platform: 'ios' });
});

test('a tap reaches the open listener', () => {
  const listener = jest.fn();
  nativeNotifications.addOpenListener(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification(DATA) });

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('the tap that launched the app reaches only the first open listener', () => {
  lastResponse = { notification: buildNotification(DATA) };
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  nativeNotifications.addOpenListener(firstListener);
  nativeNotifications.addOpenListener(secondListener);

  expect(firstListener.mock.calls).toEqual([[DATA]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test.each([
  [DATA, true],
  [{ kind: 'reply' }, false],
  [null, false],
])('the foreground filter maps data=%j to shouldShowBanner=%s', async (data, isShown) => {
  nativeNotifications.setForegroundFilter(({ kind }) => kind === 'signal');

  expect(await handleForegroundNotification(data)).toMatchObject({ shouldShowBanner: isShown });
});

test('scheduling replaces the earlier notifications', async () => {
  await nativeNotifications.replaceScheduledNotifications([{ ...REMINDER, title: 'Earlier' }]);

  await nativeNotifications.replaceScheduledNotifications([REMINDER]);

  expect(scheduledRequests).toEqual([
    {
      content: { title: 'Title', body: 'Body', data: DATA, sound: true },
      trigger: { type: 'date', channelId: 'daily-reminder', date: REMINDER.date },
    },
  ]);
});

test('a rejected date does not prevent the other notifications', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Date is in the past'));

  await nativeNotifications.replaceScheduledNotifications([REMINDER, REMINDER]);

  expect(scheduledRequests).toHaveLength(1);
});

test('clearing also cancels notifications that are still being scheduled', async () => {
  await Promise.all([
    nativeNotifications.replaceScheduledNotifications([REMINDER]),
    nativeNotifications.clearNotifications(),
  ]);

  expect(scheduledRequests).toEqual([]);
});

test('only the matching delivered notifications are dismissed', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification({ kind: 'reminder' }, 'reminder-id'),
    buildNotification({ kind: 'signal' }, 'signal-id'),
  ]);

  await nativeNotifications.dismissNotifications(({ kind }) => kind === 'reminder');

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['reminder-id']]);
});

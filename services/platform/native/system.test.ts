import { openURL } from 'expo-linking';
import { Appearance, AppState } from 'react-native';

import { nativeSystem } from './system';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

const addEventListener = jest.spyOn(AppState, 'addEventListener');

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('state=%s calls the foreground listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  nativeSystem.addForegroundListener(listener);
  const [, emitState] = addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('the unsubscriber removes the AppState listener', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValue(subscription);
  const unsubscribe = nativeSystem.addForegroundListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test('openUrl passes the URL to the system', async () => {
  await nativeSystem.openUrl('https://example.com/song');

  expect(openURL).toHaveBeenCalledWith('https://example.com/song');
});

test('openUrl rejects when no app can open the URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(nativeSystem.openUrl('https://example.com')).rejects.toThrow('No activity found');
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('colorScheme=%s sets the native scheme %s', (colorScheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  nativeSystem.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

import NetInfo from '@react-native-community/netinfo';

import { nativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('NetInfo polls no third-party host', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('state %j gives isOnline=%p', (state, expectedIsOnline) => {
  const listener = jest.fn();
  nativeNetwork.addConnectivityListener(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('the unsubscriber removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValue(removeListener);
  const unsubscribe = nativeNetwork.addConnectivityListener(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});

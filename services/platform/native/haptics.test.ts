import { impactAsync, notificationAsync } from 'expo-haptics';

import { nativeHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each(['light', 'heavy'] as const)('a %s haptic is an impact of that style', (kind) => {
  nativeHaptics.playHaptic(kind);

  expect(impactAsync).toHaveBeenLastCalledWith(kind);
});

test('a success haptic is notification feedback', () => {
  nativeHaptics.playHaptic('success');

  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});

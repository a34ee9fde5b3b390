import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, speed: 3 } });
});

test('only the coordinates are returned', async () => {
  expect(await nativeLocation.getCurrentPosition()).toEqual({ lat: 1, lng: 2 });
});

test('a denied permission is reported', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.getCurrentPosition()).toBe('denied');
});

test('the position is unavailable if location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocation.getCurrentPosition()).toBe('unavailable');
});

test('the position is unavailable after a timeout of 15 seconds', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocation.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('unavailable');
});

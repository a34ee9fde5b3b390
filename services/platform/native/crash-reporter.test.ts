import Constants from 'expo-constants';

import { startCrashReporter } from './crash-reporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => mockFirebase);

const CRASHLYTICS = {};
const libraryErrorHandler = jest.fn();
const mockFirebase = {
  getCrashlytics: jest.fn(() => {
    ErrorUtils.setGlobalHandler(libraryErrorHandler);
    return CRASHLYTICS;
  }),
  recordError: jest.fn(),
  setUserId: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasFirebase = true;
});

test('a build without Firebase does not start Crashlytics', () => {
  Constants.expoConfig.extra.hasFirebase = false;

  startCrashReporter().reportError(new Error());

  expect(mockFirebase.getCrashlytics).not.toHaveBeenCalled();
});

test('a reported error reaches Crashlytics without its message', () => {
  startCrashReporter().reportError(new TypeError('secret'));

  expect(mockFirebase.recordError).toHaveBeenCalledWith(CRASHLYTICS, new Error('TypeError'));
});

test("an uncaught error reaches the library's handler without its message", () => {
  startCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('secret'), true);

  expect(libraryErrorHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test.each([
  ['ann-id', 'ann-id'],
  [null, ''],
])('userId=%p is sent as %p', (userId, expectedValue) => {
  startCrashReporter().setUserId(userId);

  expect(mockFirebase.setUserId).toHaveBeenCalledWith(CRASHLYTICS, expectedValue);
});

/* eslint-disable @typescript-eslint/no-require-imports */
import { i18n } from '@lingui/core';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Outside production, each macro carries its English text, so tests need no catalogue.
jest.mock('@/constants/locales/en.po', () => ({ messages: {} }));
jest.mock('@/constants/locales/es.po', () => ({ messages: {} }));
jest.mock('@/constants/locales/de.po', () => ({ messages: {} }));
jest.mock('@/constants/locales/zh-Hans.po', () => ({ messages: {} }));
i18n.loadAndActivate({ locale: 'en', messages: {} });

// The preset lacks this global. A test that needs an idle period calls the callback itself.
global.requestIdleCallback = jest.fn();

configure({ asyncUtilTimeout: 15_000 });

// React captures a stack trace for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// React times every component that it renders. The preset's `jest.fn(Date.now)` would record each
// of those calls, and keep them in memory until the end of the file.
performance.now = Date.now;

import Constants from 'expo-constants';

import { redactError } from '@/utils/redact-error';

import type { CrashReporter } from '../crash-reporter';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

const disabledCrashReporter: CrashReporter = { setUserId: () => {}, reportError: () => {} };

/** Starts Crashlytics, which from then on also reports uncaught errors. */
export function startCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return disabledCrashReporter;

  // Importing the library throws in a build that does not link it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase = require('@react-native-firebase/crashlytics') as CrashlyticsModule;
  const crashlytics = firebase.getCrashlytics();

  // getCrashlytics installs a global handler that uploads each error's message, so this wraps it.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return {
    setUserId: (userId) => void firebase.setUserId(crashlytics, userId ?? ''),
    reportError: (error) => firebase.recordError(crashlytics, redactError(error)),
  };
}

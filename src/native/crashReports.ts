import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import noop from 'lodash/noop';
import { redactError } from '../services/crashes/redactError';
import type { CrashReports } from '../types/device';

/** Returns a no-op reporter in a build without Firebase's config files. */
export const startCrashReports = (): CrashReports => {
  if (getApps().length === 0) {
    return { identify: noop, record: noop };
  }
  const crashlytics = getCrashlytics();
  // getCrashlytics() installs a global error handler, whose input needs redaction too.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );
  return {
    identify: userId => setUserId(crashlytics, userId ?? ''),
    record: error => recordError(crashlytics, redactError(error)),
  };
};

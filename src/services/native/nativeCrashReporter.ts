import type { CrashReporter } from '../types';

// Loaded on use, because a build without the Firebase files does not link the native module.
function loadCrashlytics(): typeof import('@react-native-firebase/crashlytics') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics');
}

/** Sets no user id and no custom keys, so a report carries no personal data. */
export const nativeCrashReporter: CrashReporter = {
  async setEnabled(isEnabled) {
    const { deleteUnsentReports, getCrashlytics, setCrashlyticsCollectionEnabled } =
      loadCrashlytics();
    const crashlytics = getCrashlytics();
    if (crashlytics.isCrashlyticsCollectionEnabled === isEnabled) return;
    // The SDK stores crashes while it is disabled, and would upload those from before consent.
    await deleteUnsentReports(crashlytics);
    await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
  },

  async recordError(error) {
    const { getCrashlytics, recordError } = loadCrashlytics();
    const crashlytics = getCrashlytics();
    if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, error);
  },
};

import type { CrashReporter } from '../src/services/types';

export const consoleCrashReporter: CrashReporter = {
  setEnabled: async (isEnabled) => console.info(`Crash reporting enabled: ${isEnabled}`),
  recordError: async (error) => console.info('Crash report', error),
};

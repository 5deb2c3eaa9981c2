import Constants from 'expo-constants';

/** The `extra` field of app.config.ts, fixed when the app is built. */
export interface BuildConfig {
  hasAndroidMapKey: boolean;
}

export const buildConfig: Partial<BuildConfig> = Constants.expoConfig?.extra ?? {};

import Constants from 'expo-constants';

/** The `extra` field of app.config.ts, fixed when the app is built. */
export interface BuildConfig {
  hasAndroidMapKey: boolean;
  hasFirebase: boolean;
  googleWebClientId?: string;
  googleIosClientId?: string;
  /** The data controller that the privacy notice and the terms name. */
  operator: { name: string; address: string; email: string };
}

export const buildConfig: Partial<BuildConfig> = Constants.expoConfig?.extra ?? {};

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';

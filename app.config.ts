import type { ExpoConfig } from 'expo/config';

import type { BuildConfig } from './src/services/buildConfig';

const APP_ID = 'app.rayic.mobile';
const ACCENT_COLOR = '#F07400';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const extra: BuildConfig = { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) };

const config: ExpoConfig = {
  name: 'Rayiç',
  slug: 'rayic',
  scheme: 'rayic',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  extra,
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F7F7F8',
        dark: { backgroundColor: '#0F1419' },
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-permissions', { iosPermissions: ['LocationWhenInUse', 'Notifications'] }],
  ],
};

export default config;

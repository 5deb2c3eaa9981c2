import type { ExpoConfig } from 'expo/config';

import type { BuildConfig } from './src/services/buildConfig';

const ACCENT_COLOR = '#F07400';

// docs/release.md describes each variable.
const environment = {
  APP_ID: process.env.APP_ID ?? 'app.rayic.mobile',
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? '',
  GOOGLE_MAPS_ANDROID_API_KEY: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_WEB_CLIENT_ID: process.env.GOOGLE_WEB_CLIENT_ID,
  GOOGLE_IOS_CLIENT_ID: process.env.GOOGLE_IOS_CLIENT_ID,
  GOOGLE_SERVICES_JSON: process.env.GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST: process.env.GOOGLE_SERVICES_PLIST,
  OPERATOR_NAME: process.env.OPERATOR_NAME ?? '',
  OPERATOR_ADDRESS: process.env.OPERATOR_ADDRESS ?? '',
  OPERATOR_EMAIL: process.env.OPERATOR_EMAIL ?? '',
};

const isStoreBuild = process.env.APP_VARIANT === 'production';

function validateStoreEnvironment(): void {
  if (!environment.EXPO_PUBLIC_API_URL.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https://, got '${environment.EXPO_PUBLIC_API_URL}'`,
    );
  }
  const requiredNames = [
    'GOOGLE_MAPS_ANDROID_API_KEY',
    'OPERATOR_NAME',
    'OPERATOR_ADDRESS',
    'OPERATOR_EMAIL',
  ] as const;
  const missingNames = requiredNames.filter((name) => !environment[name]);
  if (missingNames.length > 0)
    throw new Error(`A production build needs ${missingNames.join(', ')}`);
}

if (isStoreBuild) validateStoreEnvironment();

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Rayiç uses your location to show the shops near you.',
    NSPhotoLibraryUsageDescription: 'Choose the photos for your shop’s showcase.',
  },
  tr: {
    NSLocationWhenInUseUsageDescription:
      'Rayiç, yakınınızdaki işletmeleri göstermek için konumunuzu kullanır.',
    NSPhotoLibraryUsageDescription: 'İşletmenizin vitrini için fotoğraf seçin.',
  },
};

const extra: BuildConfig = {
  hasAndroidMapKey: Boolean(environment.GOOGLE_MAPS_ANDROID_API_KEY),
  // react-native.config.js links the Firebase modules under the same condition.
  hasFirebase: Boolean(environment.GOOGLE_SERVICES_JSON && environment.GOOGLE_SERVICES_PLIST),
  googleWebClientId: environment.GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: environment.GOOGLE_IOS_CLIENT_ID,
  operator: {
    name: environment.OPERATOR_NAME,
    address: environment.OPERATOR_ADDRESS,
    email: environment.OPERATOR_EMAIL,
  },
};

const plugins: ExpoConfig['plugins'] = [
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
  ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: ACCENT_COLOR,
      mode: isStoreBuild ? 'production' : 'development',
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY }],
  ['react-native-permissions', { iosPermissions: ['LocationWhenInUse', 'Notifications'] }],
];

if (extra.googleIosClientId) {
  const iosUrlScheme = extra.googleIosClientId.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

if (extra.hasFirebase) {
  plugins.push(
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  );
}

const config: ExpoConfig = {
  name: 'Rayiç',
  slug: 'rayic',
  scheme: 'rayic',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, tr: { ios: PERMISSION_TEXTS.tr } },
  ios: {
    bundleIdentifier: environment.APP_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_PLIST,
    infoPlist: { ...PERMISSION_TEXTS.en, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: environment.APP_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Added by the template and by libraries. The system photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { ...extra, eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins,
};

export default config;

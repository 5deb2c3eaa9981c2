import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createSocketClient } from '../../api/socketClient';
import { buildConfig } from '../buildConfig';
import type { Services } from '../types';
import { createNativeGoogleSignIn } from './createNativeGoogleSignIn';
import { createPhotoPicker } from './createPhotoPicker';
import { nativeCrashReporter } from './nativeCrashReporter';
import { nativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { nativeNetwork } from './nativeNetwork';
import { nativePermissions } from './nativePermissions';
import { nativePush } from './nativePush';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSharing } from './nativeSharing';

export function createNativeServices(apiUrl: string): Services {
  return {
    http: { baseUrl: apiUrl, fetch: (request) => fetch(request) },
    socket: createSocketClient(apiUrl),
    network: nativeNetwork,
    permissions: nativePermissions,
    location: nativeLocation,
    linking: { openUrl: openURL },
    sharing: nativeSharing,
    push: nativePush,
    // Expo's fetch accepts a File as a form part, and throws for a { uri, name, type } object.
    photoPicker: createPhotoPicker(async (uri) => new File(uri)),
    secureStorage: nativeSecureStorage,
    crashReporter: buildConfig.hasFirebase ? nativeCrashReporter : null,
    googleSignIn: createNativeGoogleSignIn(buildConfig),
    // Google's map view crashes without an API key, even when it shows only bundled tiles.
    MapView: Platform.OS === 'ios' || buildConfig.hasAndroidMapKey ? NativeMapView : null,
  };
}

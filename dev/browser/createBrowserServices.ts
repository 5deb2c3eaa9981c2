import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { TextInput } from 'react-native';

import { createSocketClient } from '../../src/api/socketClient';
import { createPhotoPicker } from '../../src/services/native/createPhotoPicker';
import { nativeNetwork } from '../../src/services/native/nativeNetwork';
import type { Services } from '../../src/services/types';
import { getDevApiUrl } from '../apiUrl';
import { consoleCrashReporter } from '../consoleCrashReporter';
import { getFakePushToken } from '../fakePushToken';
import { createTestLoginService, TEST_LOGINS } from '../testLogins';
import { browserLocation } from './browserLocation';
import { browserPermissions } from './browserPermissions';
import { browserSharing } from './browserSharing';
import { LeafletMapView } from './LeafletMapView';

export async function createBrowserServices(): Promise<Services> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });

  // BottomSheetTextInput calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // End-to-end tests run one server per worker and store its address.
  const apiUrl = localStorage.getItem('dev.apiUrl') ?? getDevApiUrl(window.location.hostname);
  return {
    http: { baseUrl: apiUrl, fetch: (request) => fetch(request) },
    socket: createSocketClient(apiUrl),
    network: nativeNetwork,
    permissions: browserPermissions,
    location: browserLocation,
    linking: { openUrl: async (url) => window.open(url) },
    MapView: LeafletMapView,
    sharing: browserSharing,
    photoPicker: createPhotoPicker(async (uri) => (await fetch(uri)).blob()),
    push: {
      createChannel: async () => {},
      getToken: getFakePushToken,
      addListeners: () => () => {},
    },
    secureStorage: AsyncStorage,
    crashReporter: consoleCrashReporter,
    googleSignIn: createTestLoginService(async () =>
      window.prompt(`Test logins: ${TEST_LOGINS.join(', ')}`, TEST_LOGINS[0]),
    ),
  };
}

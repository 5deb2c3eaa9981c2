import AsyncStorage from '@react-native-async-storage/async-storage';

import { InMemoryApi } from '../../dev/inMemory/InMemoryApi';
import { ScriptedSocket } from '../../dev/inMemory/ScriptedSocket';
import type { Services } from '../services/types';
import { FakeMapView } from './FakeMapView';

export const GRAND_BAZAAR = { lat: 41.0092, lng: 28.9712, isApproximate: false };

export function createTestServices() {
  const http = new InMemoryApi();
  return {
    http,
    socket: new ScriptedSocket(() => http.isReachable),
    network: { addListener: jest.fn().mockReturnValue(() => {}) },
    permissions: {
      checkPermission: jest.fn().mockResolvedValue('undetermined'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn(),
    },
    location: { getPosition: jest.fn().mockResolvedValue(GRAND_BAZAAR) },
    linking: { openUrl: jest.fn().mockResolvedValue(true) },
    MapView: FakeMapView,
    sharing: { shareText: jest.fn().mockResolvedValue({}), shareJsonFile: jest.fn() },
    push: {
      createChannel: jest.fn(),
      getToken: jest
        .fn()
        .mockResolvedValue({ token: 'ab12', platform: 'ios', environment: 'sandbox' }),
      addListeners: jest.fn().mockReturnValue(() => {}),
    },
    photoPicker: {
      pickPhotos: jest
        .fn()
        .mockResolvedValue([{ uri: 'file:///photo.jpg', file: new Blob(['photo']) }]),
    },
    secureStorage: AsyncStorage,
    crashReporter: { setEnabled: jest.fn(), recordError: jest.fn() },
    googleSignIn: { requestIdToken: jest.fn().mockResolvedValue('id-token') },
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

import { createSocketClient } from '../../api/socketClient';
import type { Services } from '../types';
import { nativeLocation } from './nativeLocation';
import { nativeNetwork } from './nativeNetwork';
import { nativePermissions } from './nativePermissions';

export function createNativeServices(apiUrl: string): Services {
  return {
    http: { baseUrl: apiUrl, fetch: (request) => fetch(request) },
    socket: createSocketClient(apiUrl),
    network: nativeNetwork,
    permissions: nativePermissions,
    location: nativeLocation,
  };
}

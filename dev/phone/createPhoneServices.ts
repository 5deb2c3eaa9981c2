import Constants from 'expo-constants';

import { createNativeServices } from '../../src/services/native/createNativeServices';
import type { Services } from '../../src/services/types';
import { getDevApiUrl } from '../apiUrl';

export function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createNativeServices(getDevApiUrl(hostname));
}

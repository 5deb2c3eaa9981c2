import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
} from 'expo-location';

import type { LocationService } from '../types';
import { withTimeout } from '../withTimeout';

const POSITION_TIMEOUT_MS = 8000;
const LAST_POSITION_MAX_AGE_MS = 10 * 60_000;

export const nativeLocation: LocationService = {
  async getPosition() {
    // Without this check, Android opens a settings dialog.
    if (!(await hasServicesEnabledAsync())) return null;

    const location = await withTimeout(
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }),
      POSITION_TIMEOUT_MS,
    ).catch(() => getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS }));
    if (!location) return null;

    const { android, ios } = await getForegroundPermissionsAsync();
    return {
      lat: location.coords.latitude,
      lng: location.coords.longitude,
      isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
    };
  },
};

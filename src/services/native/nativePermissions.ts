import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionService } from '../types';

// Android 12 ignores a request for fine location that does not include coarse location.
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

function isGranted(status: SystemStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export const nativePermissions: PermissionService = {
  async checkPermission(name) {
    const statuses =
      name === 'location'
        ? Object.values(await checkMultiple(LOCATION_PERMISSIONS))
        : [(await checkNotifications()).status];
    if (statuses.some(isGranted)) return 'granted';
    // The library's `denied` means that the permission can still be requested.
    return statuses.includes('denied') ? 'undetermined' : 'denied';
  },

  async requestPermission(name) {
    const statuses =
      name === 'location'
        ? Object.values(await requestMultiple(LOCATION_PERMISSIONS))
        : [(await requestNotifications(['alert', 'sound'])).status];
    return statuses.some(isGranted) ? 'granted' : 'denied';
  },

  openSettings: (name) => openSettings(name === 'notifications' ? 'notifications' : 'application'),
};

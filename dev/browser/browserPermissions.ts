import type { PermissionService, PermissionStatus } from '../../src/services/types';
import { browserLocation } from './browserLocation';

const STATUS_BY_BROWSER_STATE = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'denied',
} as const;

async function checkLocationPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return STATUS_BY_BROWSER_STATE[state];
}

// The preview receives no pushes, so this permission is only a stored value.
function getNotificationPermission(): 'granted' | 'denied' {
  return localStorage.getItem('dev.notificationPermission') === 'denied' ? 'denied' : 'granted';
}

export const browserPermissions: PermissionService = {
  checkPermission: async (name) =>
    name === 'location' ? checkLocationPermission() : getNotificationPermission(),

  async requestPermission(name) {
    if (name === 'notifications') return getNotificationPermission();
    await browserLocation.getPosition();
    return (await checkLocationPermission()) === 'granted' ? 'granted' : 'denied';
  },

  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};

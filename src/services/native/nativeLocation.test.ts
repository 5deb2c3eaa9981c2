import * as Location from 'expo-location';

import { nativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: () => new Promise(() => {}),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 41, longitude: 29 } }),
  getForegroundPermissionsAsync: async () => ({ android: { accuracy: 'coarse' } }),
}));

it('falls back to the last known position when no fix arrives', async () => {
  const position = nativeLocation.getPosition();

  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toEqual({ lat: 41, lng: 29, isApproximate: true });
});

it('has no position while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await nativeLocation.getPosition()).toBeNull();
});

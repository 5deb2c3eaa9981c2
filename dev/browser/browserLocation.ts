import type { LocationService } from '../../src/services/types';

const POSITION_TIMEOUT_MS = 8000;

export const browserLocation: LocationService = {
  getPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, isApproximate: false }),
        () => resolve(null),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: Infinity },
      );
    }),
};

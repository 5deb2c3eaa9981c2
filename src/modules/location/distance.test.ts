import { calculateDistanceMeters } from './distance';

it('measures the great-circle distance', () => {
  const distanceMeters = calculateDistanceMeters({ lat: 41, lng: 29 }, { lat: 42, lng: 29 });

  expect(Math.round(distanceMeters)).toBe(111_195);
});

it('shortens a degree of longitude at the latitude of Istanbul', () => {
  const distanceMeters = calculateDistanceMeters({ lat: 41, lng: 28 }, { lat: 41, lng: 29 });

  expect(Math.round(distanceMeters)).toBe(83_919);
});

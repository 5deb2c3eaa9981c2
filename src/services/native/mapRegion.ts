import type { Region } from 'react-native-maps';

import { MAP_BOUNDS, type MapCamera, type MapViewport, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../map';

const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;
// The camera never comes to rest exactly on its target; without these, a correction would repeat.
const ZOOM_TOLERANCE = 0.3;
const CENTER_TOLERANCE_DEGREES = 0.001;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function convertToRegion({ center, zoom }: MapCamera, mapWidth: number): Region {
  const longitudeDelta = (mapWidth * DEGREES_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  // The map fits both deltas, so a small latitudeDelta lets the width decide the zoom.
  return {
    latitude: center.lat,
    longitude: center.lng,
    longitudeDelta,
    latitudeDelta: longitudeDelta / 10,
  };
}

export function convertToViewport(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  mapWidth: number,
): MapViewport {
  return {
    center: { lat: latitude, lng: longitude },
    zoom: Math.log2((mapWidth * DEGREES_PER_POINT_AT_ZOOM_0) / longitudeDelta),
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
  };
}

/** Returns the nearest camera that the tiles cover, or null if they cover `camera` itself. */
export function getCameraCorrection({ center, zoom }: MapCamera): MapCamera | null {
  const [west, south, east, north] = MAP_BOUNDS;
  const lat = clampValue(center.lat, south, north);
  const lng = clampValue(center.lng, west, east);
  const clampedZoom = clampValue(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM);
  const isCovered =
    Math.hypot(lat - center.lat, lng - center.lng) < CENTER_TOLERANCE_DEGREES &&
    Math.abs(clampedZoom - zoom) < ZOOM_TOLERANCE;
  return isCovered ? null : { center: { lat, lng }, zoom: clampedZoom };
}

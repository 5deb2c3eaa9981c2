import type { ReactElement, Ref } from 'react';

import type { Coordinates } from './types';

/** West, south, east, north, in degrees. */
export type MapBounds = [number, number, number, number];

/** The area that the bundled tiles cover. */
export const MAP_BOUNDS: MapBounds = [27.95, 40.78, 29.95, 41.55];
export const MIN_MAP_ZOOM = 9;
// The tiles are complete up to zoom 13, and Android magnifies a tile by at most three levels.
export const MAX_MAP_ZOOM = 16;
export const MAX_TILE_ZOOM = 15;

export interface MapCamera {
  center: Coordinates;
  /** At zoom z, the world is 256 × 2^z points wide. */
  zoom: number;
}

/** The historic peninsula, Beyoğlu and the nearest Anatolian shore. */
export const INITIAL_CAMERA: MapCamera = { center: { lat: 41.025, lng: 28.985 }, zoom: 12 };

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

export interface MapMarker {
  key: string;
  coordinates: Coordinates;
  /** The accessible name. It must change whenever `content` does, because it triggers a redraw. */
  label: string;
  content: ReactElement;
  /** Fixed, because Android clips a marker whose view is resized. */
  size: { width: number; height: number };
  /** The fraction of the height that lies above `coordinates`. */
  anchorY: number;
  zIndex: number;
  onPress?: () => void;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress: (coordinates: Coordinates) => void;
}

export function isWithinBounds(
  { lat, lng }: Coordinates,
  [west, south, east, north]: MapBounds,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

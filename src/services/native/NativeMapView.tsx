import {
  type ReactElement,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, {
  type MapMarker as MarkerHandle,
  type MapPressEvent,
  Marker,
  type Region,
  UrlTile,
} from 'react-native-maps';

import { showToast } from '../../components/Toast';
import type { ColorScheme } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/ThemeContext';
import { type MapCamera, type MapMarker, type MapViewProps, MAX_TILE_ZOOM } from '../map';
import { extractTiles } from './extractTiles';
import { convertToRegion, convertToViewport, getCameraCorrection } from './mapRegion';

const CAMERA_ANIMATION_MS = 300;
// Apple Maps can report a tap on a marker again as a tap on the map.
const MARKER_PRESS_WINDOW_MS = 500;
const TILE_PIXELS = 512;

function BundledTiles({ colorScheme }: { colorScheme: ColorScheme }): ReactElement | null {
  const { t } = useTranslation();
  const [directoryUri, setDirectoryUri] = useState<string | null>(null);

  useEffect(() => {
    extractTiles(colorScheme).then(setDirectoryUri, () =>
      showToast({ kind: 'error', message: t('map.tileError') }),
    );
  }, [colorScheme, t]);

  if (!directoryUri) return null;
  return (
    // Unlike LocalTile, UrlTile in offline mode magnifies a lower zoom where a tile is missing.
    // It reads only from tileCachePath and never requests urlTemplate.
    <UrlTile
      offlineMode
      shouldReplaceMapContent
      tileCachePath={directoryUri.replace(/\/$/, '')}
      urlTemplate={`${directoryUri}{z}/{x}/{y}`}
      tileSize={TILE_PIXELS}
      maximumNativeZ={MAX_TILE_ZOOM}
    />
  );
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const markerRef = useRef<MarkerHandle>(null);
  const { coordinates, label } = marker;

  useEffect(() => {
    // Android shows a bitmap of the view, and misses changes that cause no layout.
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [colorScheme, label]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: marker.anchorY }}
      centerOffset={{ x: 0, y: (0.5 - marker.anchorY) * marker.size.height }}
      zIndex={marker.zIndex}
      onPress={marker.onPress}
    >
      <View collapsable={false} style={marker.size}>
        {marker.content}
      </View>
    </Marker>
  );
}

export function NativeMapView({
  ref,
  initialCamera,
  markers,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const { width, height } = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  const hasViewportRef = useRef(false);
  const markerPressTimeRef = useRef(0);

  function moveCamera(camera: MapCamera): void {
    mapRef.current?.animateToRegion(convertToRegion(camera, width), CAMERA_ANIMATION_MS);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleRegionChange(region: Region): void {
    hasViewportRef.current = true;
    const viewport = convertToViewport(region, width);
    onViewportChange?.(viewport);
    // The library's setMapBoundaries has no effect.
    const correction = getCameraCorrection(viewport);
    if (correction) moveCamera(correction);
  }

  // The library does not always report the initial region, so it is derived from the window.
  function handleMapReady(): void {
    // Android repeats this event whenever the screen is shown again, without moving the camera.
    if (hasViewportRef.current) return;
    hasViewportRef.current = true;
    const region = convertToRegion(initialCamera, width);
    const latitudeDelta =
      region.longitudeDelta * (height / width) * Math.cos((region.latitude * Math.PI) / 180);
    onViewportChange?.(convertToViewport({ ...region, latitudeDelta }, width));
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    const isMarkerPress =
      action === 'marker-press' || Date.now() - markerPressTimeRef.current < MARKER_PRESS_WINDOW_MS;
    if (!isMarkerPress) onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(initialCamera, width)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onMarkerPress={() => (markerPressTimeRef.current = Date.now())}
    >
      <BundledTiles key={colorScheme} colorScheme={colorScheme} />
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

import 'leaflet/dist/leaflet.css';

import { divIcon, Map as LeafletMap, Marker } from 'leaflet';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import {
  MAP_BOUNDS,
  type MapMarker,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../src/services/map';
import { ColorSchemeContext } from '../../src/theme/ThemeContext';
import { BundledTileLayer } from './BundledTileLayer';

function LeafletMarker({ map, marker }: { map: LeafletMap; marker: MapMarker }): ReactNode {
  const {
    coordinates: { lat, lng },
    size: { width, height },
    anchorY,
    zIndex,
  } = marker;
  const [element] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const icon = divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width / 2, height * anchorY],
    });
    const leafletMarker = new Marker([lat, lng], {
      icon,
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    })
      .on('click', () => handlePress())
      .addTo(map);
    return () => void leafletMarker.remove();
  }, [anchorY, element, height, lat, lng, map, width, zIndex]);

  return createPortal(
    <View role="img" aria-label={marker.label} style={marker.size}>
      {marker.content}
    </View>,
    element,
  );
}

export function LeafletMapView({
  ref,
  initialCamera,
  markers,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [{ center, zoom }] = useState(initialCamera);

  const handlePress = useEffectEvent(onPress);
  const reportViewport = useEffectEvent((source: LeafletMap) => {
    const bounds = source.getBounds();
    onViewportChange?.({
      center: source.getCenter(),
      zoom: source.getZoom(),
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    });
  });

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => map?.setView(camera.center, camera.zoom),
  }));

  useEffect(() => {
    if (!containerRef.current) return;
    const [west, south, east, north] = MAP_BOUNDS;
    const newMap = new LeafletMap(containerRef.current, {
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      maxBounds: [
        [south, west],
        [north, east],
      ],
      zoomControl: false,
      zoomAnimation: false,
      attributionControl: false,
    });
    newMap.on('load', () => setMap(newMap));
    newMap.on('moveend', () => reportViewport(newMap));
    newMap.on('click', ({ latlng }) => handlePress({ lat: latlng.lat, lng: latlng.lng }));
    newMap.setView(center, zoom);
    return () => void newMap.remove();
  }, [center, zoom]);

  useEffect(() => {
    if (!map) return;
    let isCurrent = true;
    const layerPromise = BundledTileLayer.loadArchive(colorScheme);
    void layerPromise.then((layer) => isCurrent && layer.addTo(map));
    return () => {
      isCurrent = false;
      void layerPromise.then((layer) => layer.remove());
    };
  }, [colorScheme, map]);

  return (
    <>
      <div
        ref={containerRef}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'transparent' }}
      />
      {map && markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}

import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { INITIAL_CAMERA, type MapViewport, type MapViewProps } from '../services/map';

export const CITY_VIEWPORT: MapViewport = { ...INITIAL_CAMERA, bounds: [28.9, 40.9, 29.1, 41.15] };

export const moveCamera = jest.fn();

/** Renders each marker as a button. A test pans it by firing `viewportChange` on "Map view". */
export function FakeMapView({ ref, markers, onViewportChange }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera }));
  useEffect(() => onViewportChange?.(CITY_VIEWPORT), [onViewportChange]);
  return (
    <View aria-label="Map view">
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

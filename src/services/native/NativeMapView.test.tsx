import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { ColorSchemeContext } from '../../theme/ThemeContext';
import { INITIAL_CAMERA } from '../map';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('./extractTiles', () => ({
  extractTiles: async (colorScheme) => `file:///cache/${colorScheme}/`,
}));
jest.mock('react-native-maps', () => {
  const { createElement: createHostElement, useImperativeHandle: useHandle } =
    jest.requireActual('react');
  function MockMapView({ ref, ...props }) {
    useHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createHostElement('MapView', { ...props, testID: 'map' });
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props) => createHostElement('Marker', { ...props, ref: null }),
    UrlTile: (props) => createHostElement('UrlTile', { ...props, testID: 'tiles' }),
  };
});

async function renderMap(markers = []) {
  const callbacks = { onViewportChange: jest.fn(), onPress: jest.fn() };
  render(
    <ColorSchemeContext value="dark">
      <I18nextProvider i18n={createI18n('en')}>
        <NativeMapView ref={null} initialCamera={INITIAL_CAMERA} markers={markers} {...callbacks} />
      </I18nextProvider>
    </ColorSchemeContext>,
  );
  await screen.findByTestId('tiles');
  return callbacks;
}

function changeRegion(latitude, longitude) {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude,
    longitude,
    latitudeDelta: 0.5,
    longitudeDelta: 0.25,
  });
}

it('replaces the platform map with the offline tiles of the theme', async () => {
  await renderMap();

  expect(screen.getByTestId('tiles').props).toMatchObject({
    offlineMode: true,
    shouldReplaceMapContent: true,
    tileCachePath: 'file:///cache/dark',
    tileSize: 512,
  });
  expect(screen.getByTestId('map')).toHaveProp(
    'mapType',
    Platform.select({ ios: 'standard', android: 'none' }),
  );
});

it('reports the visible bounds', async () => {
  const { onViewportChange } = await renderMap();

  changeRegion(41, 29);

  expect(onViewportChange.mock.lastCall[0].bounds).toEqual([28.875, 40.75, 29.125, 41.25]);
});

it('keeps the viewport when the map reports that it is ready again', async () => {
  const { onViewportChange } = await renderMap();
  changeRegion(41, 29);

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(onViewportChange).toHaveBeenCalledTimes(1);
});

it('leaves a camera inside the tiles alone', async () => {
  await renderMap();

  changeRegion(41, 29);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('returns a camera outside the tiles to their edge', async () => {
  await renderMap();

  changeRegion(41, 31);

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 41, longitude: 29.95 });
});

it('does not report a marker press as a map press', async () => {
  const { onPress } = await renderMap();

  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it('anchors a marker at its bottom edge on both map providers', async () => {
  await renderMap([
    {
      key: 'a',
      label: 'Pin',
      coordinates: { lat: 41, lng: 29 },
      size: { width: 80, height: 60 },
      anchorY: 1,
    },
  ]);

  expect(screen.getByLabelText('Pin').props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -30 },
  });
});

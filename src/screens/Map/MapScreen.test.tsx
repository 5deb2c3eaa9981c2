import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiFixtures, createQuote } from '../../../dev/inMemory/fixtures';
import { createTestServices, GRAND_BAZAAR } from '../../testing/createTestServices';
import { CITY_VIEWPORT, moveCamera } from '../../testing/FakeMapView';
import { listShopNames, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const path = 'map';

function getStar() {
  return screen.getByRole('button', { name: /^Best in this area/ });
}

it('moves the star to the best shop in the new viewport', async () => {
  await renderApp({ path });

  fireEvent(screen.getByLabelText('Map view'), 'viewportChange', {
    ...CITY_VIEWPORT,
    bounds: [29, 40.9, 29.2, 41.15],
  });

  expect(getStar()).toHaveAccessibleName(/Çınar Döviz/);
});

it('moves the star with live quotes', async () => {
  const { socket } = await renderApp({ path });

  act(() =>
    socket.listeners.onQuoteUpdate({
      room: 'quotes:USD',
      quotes: [createQuote({ sell: 34 }), createQuote({ shopId: 'galata' })],
    }),
  );

  expect(getStar()).toHaveAccessibleName(/Lale Döviz/);
});

it('opens a sheet with the hours of the pressed pin', async () => {
  await renderApp({ path });

  await pressButton(/^Çınar Döviz/);

  expect(screen.getByRole('link', { name: /Çınar Döviz/ })).toHaveTextContent(/Open · 09:00–19:00/);
});

it('lists the shops of a cluster that cannot split', async () => {
  const [lale, galata, cinar] = createApiFixtures().shops;
  await renderApp({
    path,
    fixtures: { shops: [lale, galata, { ...cinar, lat: lale.lat, lng: lale.lng }] },
  });

  await pressButton('2 shops');

  expect(listShopNames()).toEqual(['Lale Döviz', 'Çınar Döviz']);
});

it('centres on the user', async () => {
  await renderApp({ path });

  await pressButton('Show my location');

  expect(moveCamera).toHaveBeenCalledWith({ center: GRAND_BAZAAR, zoom: 14 });
});

it('lists the nearest shops first', async () => {
  await renderApp({ path });
  await pressButton('Show my location');

  await pressButton('Show as a list');

  expect(listShopNames()).toEqual(['Lale Döviz', 'Galata Döviz', 'Çınar Döviz']);
});

it('explains a denied location', async () => {
  const { permissions } = await renderApp({ path });
  permissions.requestPermission.mockResolvedValue('denied');

  await pressButton('Show my location');

  expect(screen.getByText(/Location is off for Rayiç/)).toBeOnTheScreen();
});

it('shows the list, and says why, in a build without a map key', async () => {
  await renderApp({ path, services: { ...createTestServices(), MapView: null } });

  expect(screen.getByText(/This build has no map key/)).toBeOnTheScreen();
  expect(listShopNames()).toHaveLength(3);
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createShop } from '../../../dev/inMemory/fixtures';
import { pressButton, pressControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const path = 'shops/lale';

it.each([
  [
    'Directions',
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.0106,28.9681',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41.0106,28.9681',
    }),
  ],
  ['Call', 'tel:+902120000001'],
  ['WhatsApp', 'whatsapp://send?phone=905000000001'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  const { linking } = await renderApp({ path });

  await pressButton(buttonName);

  expect(linking.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

it('falls back to the WhatsApp web link', async () => {
  const { linking } = await renderApp({ path });
  linking.openUrl.mockRejectedValueOnce(new Error('No handler'));

  await pressButton('WhatsApp');

  expect(linking.openUrl).toHaveBeenLastCalledWith('https://wa.me/905000000001');
});

it('shows a message when a hand-off fails', async () => {
  const { linking } = await renderApp({ path });
  linking.openUrl.mockRejectedValue(new Error('No handler'));

  await pressButton('Call');

  expect(screen.getByText('We couldn’t start the call.')).toBeOnTheScreen();
});

it('has no WhatsApp button for a shop without a number', async () => {
  await renderApp({ path, fixtures: { shops: [createShop({ whatsapp: null })] } });

  expect(screen.queryByRole('button', { name: 'WhatsApp' })).not.toBeOnTheScreen();
});

it('marks today in the weekly hours', async () => {
  await renderApp({ path });

  await pressButton(/Open until 19:00/);

  expect(screen.getByText('Friday · Today')).toBeOnTheScreen();
});

it('lists every quote with its age', async () => {
  await renderApp({ path });

  expect(screen.getAllByText('just now')).toHaveLength(4);
});

it('says when a cached shop is no longer listed', async () => {
  const { http } = await renderApp({ path: 'instruments/USD' });
  http.fixtures.shops = [];

  await pressControl('link', /Lale Döviz/);

  expect(screen.getByText('This shop is no longer listed')).toBeOnTheScreen();
});

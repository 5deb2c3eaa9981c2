import { act, screen } from '@testing-library/react-native';

import { createQuote, createShop, createTimestamp } from '../../../dev/inMemory/fixtures';
import { listShopNames, pressButton, selectOption } from '../../testing/interactions';
import { advanceTime, renderApp } from '../../testing/renderApp';

const path = 'instruments/USD';

it('ranks the shops by sell price for a buyer', async () => {
  await renderApp({ path });

  expect(listShopNames()).toEqual(['Galata Döviz', 'Lale Döviz', 'Çınar Döviz']);
});

it('ranks the shops by buy price for a seller', async () => {
  await renderApp({ path });

  await selectOption('I’m selling');

  expect(listShopNames()).toEqual(['Çınar Döviz', 'Lale Döviz', 'Galata Döviz']);
});

it('marks a quote as outdated while the screen is open', async () => {
  await renderApp({
    path,
    fixtures: { quotes: [createQuote({ updatedAt: createTimestamp(29) })] },
  });

  await advanceTime(70_000);

  expect(screen.getByText('Outdated')).toBeOnTheScreen();
  expect(screen.queryByText('Best price')).not.toBeOnTheScreen();
});

it('replaces the ranking with the quotes from the socket', async () => {
  const { socket } = await renderApp({ path });

  act(() => socket.listeners.onQuoteUpdate({ room: 'quotes:USD', quotes: [createQuote()] }));
  await advanceTime();

  expect(listShopNames()).toEqual(['Lale Döviz']);
});

it('loads a shop that was approved after the app started', async () => {
  const { http, socket } = await renderApp({ path });
  http.fixtures.shops.push(createShop({ id: 'new', name: 'Yeni Döviz' }));

  act(() =>
    socket.listeners.onQuoteUpdate({
      room: 'quotes:USD',
      quotes: [createQuote({ shopId: 'new' })],
    }),
  );
  await advanceTime();

  expect(listShopNames()).toEqual(['Yeni Döviz']);
});

it('is in the quote room only while it is visible', async () => {
  const { socket } = await renderApp({ path });
  expect(socket.rooms).toEqual(['quotes:USD']);

  await pressButton('Back');

  expect(socket.rooms).toEqual([]);
});

it('shows the low and the high of the range', async () => {
  await renderApp({ path });

  expect(screen.getByText('Low 33.9000')).toBeOnTheScreen();
  expect(screen.getByText('High 34.3000')).toBeOnTheScreen();
});

it('loads the history of the selected range', async () => {
  const { http } = await renderApp({ path });
  http.fixtures.history[0].mid = 29.5;

  await selectOption('1Y');

  expect(screen.getByText('Low 29.5000')).toBeOnTheScreen();
});

it('says so when no shop quotes the instrument', async () => {
  await renderApp({ path, fixtures: { quotes: [] } });

  expect(screen.getByText('No shop has posted a price for US Dollar.')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { createQuote, createRate, createTimestamp, NOW } from '../../../dev/inMemory/fixtures';
import { createTestServices } from '../../testing/createTestServices';
import { pressButton } from '../../testing/interactions';
import {
  advanceTime,
  changeAppState,
  createOfflineServices,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

it('shows cached rates and the banner after an offline cold start', async () => {
  await renderApp();

  await restartApp({ services: createOfflineServices() });

  expect(screen.getByText(/You’re offline\. Last updated 12:30/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^US Dollar · Sell 34.1200/ })).toBeOnTheScreen();
});

it('offers a retry when nothing is cached and the server is unreachable', async () => {
  const { http } = await renderApp({ services: createOfflineServices() });
  http.isReachable = true;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^US Dollar/ })).toBeOnTheScreen();
});

it('gives up on a request after 10 seconds', async () => {
  const services = createTestServices();
  services.http.handleRoute('GET /v1/rates', () => new Promise(() => {}));
  await renderApp({ services });

  await advanceTime(10_000);

  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
});

it('refetches after the socket reconnects', async () => {
  const { http, socket } = await renderApp();
  act(() => socket.listeners.onDisconnect());
  http.fixtures.rates = [createRate({ sell: 35, updatedAt: createTimestamp(-1) })];

  act(() => socket.listeners.onConnect());
  await advanceTime();

  expect(screen.getByRole('button', { name: /^US Dollar · Sell 35.0000/ })).toBeOnTheScreen();
});

it('disconnects in the background', async () => {
  const { socket } = await renderApp();

  await changeAppState('background');

  expect(socket.listeners).toBeNull();
});

it('keeps the last rates and shows the feed banner after five silent minutes', async () => {
  await renderApp();

  await advanceTime(5 * 60_000 + 10_000);

  expect(screen.getByText(/Market data is delayed\. Last updated 12:30/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^US Dollar · Sell 34.1200/ })).toBeOnTheScreen();
});

it('judges ages by server time when the phone clock is wrong', async () => {
  const services = createTestServices();
  jest.setSystemTime(NOW + 3_600_000);
  services.http.clockOffsetMs = -3_600_000;

  await renderApp({ services, path: 'instruments/USD' });

  expect(screen.getAllByText(/just now/)).toHaveLength(3);
});

it('drops the best shop after 31 silent minutes and recovers when the feed returns', async () => {
  const { socket } = await renderApp({ path: 'finder' });
  jest.setSystemTime(NOW + 31 * 60_000);
  await advanceTime(10_000);
  expect(screen.getByText('No current prices')).toBeOnTheScreen();

  const updatedAt = new Date().toISOString();
  act(() => {
    socket.listeners.onRateUpdate([createRate({ updatedAt })]);
    socket.listeners.onQuoteUpdate({ room: 'quotes:USD', quotes: [createQuote({ updatedAt })] });
  });
  await advanceTime();

  expect(screen.getByLabelText('Best price')).toHaveTextContent(/Lale Döviz/);
  expect(screen.queryByText(/Market data is delayed/)).not.toBeOnTheScreen();
});

it('retries a route that keeps failing once per 15 seconds', async () => {
  const services = createTestServices();
  services.http.handleRoute('PUT /v1/devices/current', () => new Response('', { status: 500 }));
  await renderApp({ services });

  await advanceTime(15_000);

  expect(services.http.findRequests('PUT /v1/devices/current')).toHaveLength(2);
});

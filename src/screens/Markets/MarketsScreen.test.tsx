import { act, screen, within } from '@testing-library/react-native';

import { createRate, createTimestamp } from '../../../dev/inMemory/fixtures';
import * as rateNoteModule from '../../modules/rates/useRateNote';
import { fillField, pressButton, selectOption } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

function getRow(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name} ·`) });
}

it.each([
  ['US Dollar', '+0.65%', '#047857'],
  ['Euro', '−0.18%', '#C81E1E'],
  ['Gram Gold', '0.00%', '#5C5F63'],
])('shows the change of %s as %s in %s', async (name, change, color) => {
  await renderApp();

  expect(within(getRow(name)).getByText(change)).toHaveStyle({ color });
});

it('leads with the buy price when the user is selling', async () => {
  await renderApp();

  await selectOption('I’m selling');

  expect(getRow('US Dollar')).toHaveTextContent(/34\.0500Sell 34\.1200/);
});

it('shows the USD value of the ounce', async () => {
  await renderApp();

  expect(getRow('Gold Ounce')).toHaveTextContent(/\$2,700\.00/);
});

it('shows its own time on a single delayed rate', async () => {
  const rates = [
    createRate(),
    createRate({ instrumentCode: 'EUR', updatedAt: createTimestamp(6) }),
  ];

  await renderApp({ fixtures: { rates } });

  expect(getRow('Euro')).toHaveTextContent(/Euro · 12:24/);
});

it('re-renders only the row of the rate that changed', async () => {
  const { socket } = await renderApp();
  // Every row calls this hook once per render.
  const rowRenders = jest.spyOn(rateNoteModule, 'useRateNote');

  act(() =>
    socket.listeners.onRateUpdate([
      createRate({ instrumentCode: 'EUR', sell: 37, updatedAt: createTimestamp(-0.1) }),
    ]),
  );

  expect(rowRenders.mock.calls.map(([rate]) => [rate.instrumentCode, rate.sell])).toEqual([
    ['EUR', 37],
  ]);
});

it('narrows the list by search', async () => {
  await renderApp();
  await pressButton('Search');

  await fillField('Search currency or gold', 'ceyrek');

  expect(screen.getByRole('button', { name: / · Sell / })).toHaveTextContent(/Quarter Gold/);
});

it('lists an instrument under Favourites once it is marked', async () => {
  await renderApp({ path: 'instruments/EUR' });
  await pressButton('Add to favourites');
  await pressButton('Back');

  await selectOption('Favourites');

  expect(screen.getByRole('button', { name: / · Sell / })).toHaveTextContent(/Euro/);
});

it('explains an empty market', async () => {
  await renderApp({ fixtures: { rates: [] } });

  expect(screen.getByText('No rates yet')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createBankRate, createTimestamp } from '../../../dev/inMemory/fixtures';
import { pressButton, selectOption } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const path = 'banks/USD';

it('lists the best bank for a buyer first, with its spread', async () => {
  await renderApp({ path });

  expect(screen.getAllByRole('row')[0]).toHaveTextContent(/Ziraat33\.760034\.41001\.89%/);
});

it('lists the best bank for a seller first', async () => {
  await renderApp({ path: 'instruments/USD' });
  await selectOption('I’m selling');

  await pressButton('Banks');

  expect(screen.getAllByRole('row')[0]).toHaveTextContent(/TEB/);
});

it('keeps the row of a bank without a rate', async () => {
  await renderApp({
    path,
    fixtures: { bankRates: [createBankRate({ buy: null, sell: null, updatedAt: null })] },
  });

  expect(screen.getByRole('row')).toHaveTextContent(/Ziraat–––/);
});

it('compares the best shop with the best fresh bank', async () => {
  const staleRate = createBankRate({ bankCode: 'TEB', sell: 34, updatedAt: createTimestamp(31) });

  await renderApp({ path, fixtures: { bankRates: [staleRate, createBankRate()] } });

  expect(screen.getByText('₺360.00 better than the best bank on 1,000 USD')).toBeOnTheScreen();
});

describe('when a bank has the best price', () => {
  const fixtures = { bankRates: [createBankRate({ sell: 34 })] };

  it('says so on the comparison card', async () => {
    await renderApp({ path, fixtures });

    expect(screen.getByText('₺50.00 better than the best shop on 1,000 USD')).toBeOnTheScreen();
  });

  it('says so in the Finder', async () => {
    await renderApp({ path: 'finder', fixtures });

    expect(screen.getByLabelText('Best price')).toHaveTextContent(/₺5\.00 morethan the best bank/);
  });
});

import { screen } from '@testing-library/react-native';

import { chooseInstrument, fillField, pressButton, selectOption } from '../../testing/interactions';
import { createOfflineServices, renderApp, restartApp } from '../../testing/renderApp';

const path = 'finder';

async function enterQuarterBudget(budget) {
  await renderApp({ path });
  await chooseInstrument('Quarter Gold');
  await pressButton('Enter in TRY');
  await fillField('Budget (TRY)', budget);
}

async function addItem(name) {
  await pressButton('Add another item');
  await selectOption(name);
}

it('shows what a budget buys and the change', async () => {
  await enterQuarterBudget('50000');

  expect(screen.getByLabelText('Best price')).toHaveTextContent(
    /10 × Quarter Gold₺1,010\.00 change/,
  );
});

it('says how much a small budget is missing', async () => {
  await enterQuarterBudget('4000');

  expect(screen.getByText('₺899.00 short')).toBeOnTheScreen();
});

it('returns to a quantity when the user is selling', async () => {
  await enterQuarterBudget('50000');

  await selectOption('I’m selling');

  expect(screen.getByLabelText('Pieces')).toBeOnTheScreen();
});

it('ranks a stored basket offline after a restart', async () => {
  await renderApp({ path });
  await addItem('Euro');

  await restartApp({ path, services: createOfflineServices() });

  expect(screen.getByLabelText('Best price')).toHaveTextContent(/Lale Döviz.*40,410\.00 TRY/);
});

it('names an unquoted instrument and shows the split', async () => {
  await renderApp({ path });

  await addItem('Gold Ounce');

  expect(screen.getByText(/No shop has a current price for Gold Ounce/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Each item at its best shop')).toHaveTextContent(/3,405\.00 TRY/);
});

it('writes to the shop in Turkish while the app is in English', async () => {
  const { linking } = await renderApp({ path });
  await addItem('Quarter Gold');

  await pressButton('WhatsApp');

  expect(new URL(linking.openUrl.mock.lastCall[0]).searchParams.get('text').split('\n')).toEqual([
    'Merhaba, Rayiç’te gördüğüm fiyatlardan almak istiyorum:',
    '• 100 USD × 34,1000 TL = 3.410,00 TL',
    '• 1 adet Çeyrek Altın × 4.899,00 TL = 4.899,00 TL',
    'Toplam: 8.309,00 TL',
    'Bu fiyatlar hâlâ geçerli mi, teyit edebilir misiniz?',
  ]);
});

it('shares the result as text', async () => {
  const { sharing } = await renderApp({ path });

  await pressButton('Share');

  expect(sharing.shareText.mock.lastCall[0]).toMatch(
    /^Best price to buy on Rayiç \(10 Jan 12:30\): Galata Döviz\n• 100 USD at 34\.0500 TRY/,
  );
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createApiFixtures, createHours, createQuote, NOW } from '../../../dev/inMemory/fixtures';
import {
  chooseInstrument,
  fillField,
  listShopNames,
  pressButton,
  pressControl,
  selectOption,
} from '../../testing/interactions';
import { createOfflineServices, renderApp, restartApp } from '../../testing/renderApp';

const path = 'finder';

function getBestOffer() {
  return screen.getByLabelText('Best price');
}

it('shows the best shop, the total and the saving as the user types', async () => {
  await renderApp({ path });

  await fillField('Amount', '1000');

  expect(getBestOffer()).toHaveTextContent(/Galata Döviz.*You pay34,050\.00 TRY.*₺150\.00 less/);
});

it('shows what a seller receives', async () => {
  await renderApp({ path });

  await selectOption('I’m selling');

  expect(getBestOffer()).toHaveTextContent(/Çınar Döviz.*You receive3,400\.00 TRY.*₺10\.00 more/);
});

it('shows the parsed amount when the field loses focus', async () => {
  await renderApp({ path });
  await fillField('Amount', '1500,5');

  fireEvent(screen.getByLabelText('Amount'), 'blur');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,500.5');
});

it('refuses a fraction of a coin', async () => {
  await renderApp({ path });
  await chooseInstrument('Quarter Gold');

  await fillField('Pieces', '1.5');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 1,000.');
});

it('says that jewellery totals exclude workmanship', async () => {
  await renderApp({ path });

  await chooseInstrument('22K Bracelet');

  expect(getBestOffer()).toHaveTextContent(/Workmanship \(işçilik\) is not included/);
});

it('asks for the location and keeps the shops within 5 km', async () => {
  await renderApp({ path });

  await selectOption('Within 5 km');

  expect(listShopNames()).toEqual(['Galata Döviz', 'Lale Döviz']);
});

it('disables the 5 km option and links to the settings after a refusal', async () => {
  const { permissions } = await renderApp({ path });
  permissions.requestPermission.mockResolvedValue('denied');
  await selectOption('Within 5 km');

  await pressButton('Open settings');

  expect(screen.getByRole('radio', { name: 'Within 5 km' })).toBeDisabled();
  expect(permissions.openSettings).toHaveBeenCalledWith('location');
});

it('remembers a refusal that a later check does not report', async () => {
  const { permissions } = await renderApp({ path });
  permissions.requestPermission.mockResolvedValue('denied');
  await selectOption('Within 5 km');

  await restartApp({ path });

  expect(screen.getByRole('radio', { name: 'Within 5 km' })).toBeDisabled();
});

describe('when the two best shops are closed', () => {
  const shops = createApiFixtures().shops.map((shop) =>
    shop.id === 'cinar' ? shop : { ...shop, hours: createHours('14:00', '19:00') },
  );

  it('shows the next opening time of the best shop', async () => {
    await renderApp({ path, fixtures: { shops } });

    expect(getBestOffer()).toHaveTextContent(/Galata Döviz.*Closed · opens 14:00/);
  });

  it('puts the best open shop directly beneath it', async () => {
    await renderApp({ path, fixtures: { shops } });

    expect(listShopNames()).toEqual(['Galata Döviz', 'Çınar Döviz', 'Lale Döviz']);
  });

  it('hides them under Open now', async () => {
    await renderApp({ path, fixtures: { shops } });

    await pressControl('checkbox', 'Open now');

    expect(listShopNames()).toEqual(['Çınar Döviz']);
  });
});

it('offers a wider filter when no fresh quote matches', async () => {
  await renderApp({ path, fixtures: { quotes: [createQuote()] } });
  await selectOption('Anatolian Side');

  await pressButton('Search all of Istanbul');

  expect(getBestOffer()).toHaveTextContent(/Lale Döviz/);
});

it('ranks the cached snapshot offline, with a warning', async () => {
  await renderApp({ path });
  jest.setSystemTime(NOW + 2 * 3_600_000);

  await restartApp({ path, services: createOfflineServices() });

  expect(getBestOffer()).toHaveTextContent(/2 h ago.*Galata Döviz/);
  expect(screen.getByText(/These prices may be out of date/)).toBeOnTheScreen();
});

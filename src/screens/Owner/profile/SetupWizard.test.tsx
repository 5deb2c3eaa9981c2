import { screen } from '@testing-library/react-native';

import { createHours, createOwnerShop } from '../../../../dev/inMemory/fixtures';
import { createErrorResponse } from '../../../../dev/inMemory/InMemoryApi';
import { fillField, pressButton } from '../../../testing/interactions';
import { renderApp, restartApp, seedSignedInUser } from '../../../testing/renderApp';

const path = 'owner';

beforeEach(seedSignedInUser);

async function completeDetails() {
  await fillField('Shop name', 'Yeni Döviz');
  await fillField('Address', 'Kalpakçılar Caddesi 1');
  await pressButton('Use my location');
  await pressButton('Continue');
}

it('submits the three steps and shows the pending dashboard', async () => {
  const { http } = await renderApp({ path });
  await completeDetails();
  await fillField('Monday, closes', '2');
  await pressButton('Copy to all days');
  await pressButton('Continue');
  await fillField('Phone', '0532 123 45 67');
  http.fixtures.ownerShop = createOwnerShop({ status: 'pending' });

  await pressButton('Send for approval');

  expect(http.findRequests('POST /v1/owner/shop')[0].body).toEqual({
    name: 'Yeni Döviz',
    type: 'exchange',
    address: 'Kalpakçılar Caddesi 1',
    lat: 41.0092,
    lng: 28.9712,
    hours: createHours('09:00', '02:00'),
    phone: '0532 123 45 67',
    whatsapp: null,
  });
  expect(screen.getByText('Waiting for approval.')).toBeOnTheScreen();
});

it('shows the side that the server derives', async () => {
  await renderApp({ path });

  await pressButton('Use my location');

  expect(screen.getByText('European Side')).toBeOnTheScreen();
});

it('stays on the first step when the server refuses the pin', async () => {
  const { http } = await renderApp({ path });
  http.handleRoute('GET /v1/owner/shop/side', () =>
    createErrorResponse(422, { code: 'pin_outside_istanbul', message: 'That point is at sea.' }),
  );

  await completeDetails();

  expect(screen.getByText('That point is at sea.')).toBeOnTheScreen();
});

it('keeps the draft across a restart', async () => {
  await renderApp({ path });
  await completeDetails();

  await restartApp({ path });
  await pressButton('Previous');

  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Yeni Döviz');
});

import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/inMemory/InMemoryApi';
import { createTestServices } from '../../testing/createTestServices';
import { pressButton, selectOption } from '../../testing/interactions';
import {
  createOfflineServices,
  renderApp,
  restartApp,
  seedSignedInUser,
} from '../../testing/renderApp';

beforeEach(seedSignedInUser);

async function openAccount(services = createTestServices()) {
  await renderApp({ path: 'more', services });
  await pressButton('Account, user@example.com');
  return services;
}

it('returns to guest mode with a message on a 401', async () => {
  const services = createTestServices();
  services.http.handleRoute('GET /v1/me', () =>
    createErrorResponse(401, { code: 'unauthorized', message: '' }),
  );

  await renderApp({ path: 'more', services });

  expect(screen.getByRole('button', { name: 'Account, Guest' })).toBeOnTheScreen();
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

it('sends an offline sign-out with the old token once the server is reachable', async () => {
  await openAccount(createOfflineServices());
  await pressButton('Sign out');

  const { http } = await restartApp();

  const tokens = http
    .findRequests('POST /v1/auth/sign-out')
    .map(({ headers }) => headers.get('authorization'));
  expect(tokens).toEqual(['Bearer session-token']);
});

it('stores a changed theme in the account', async () => {
  const { http } = await renderApp({ path: 'more' });
  await pressButton('Theme, System');

  await selectOption('Dark');

  expect(http.findRequests('PATCH /v1/me')[0].body).toEqual({ locale: 'en', theme: 'dark' });
});

it('shares the export as a JSON file', async () => {
  const { http, sharing } = await openAccount();
  http.handleRoute('GET /v1/me/export', () => Response.json({ devices: [] }));

  await pressButton('Export my data');

  expect(sharing.shareJsonFile).toHaveBeenCalledWith('rayic-account.json', '{\n  "devices": []\n}');
});

it('deletes the account only after the confirmation', async () => {
  const { http } = await openAccount();
  await pressButton('Delete account');
  expect(http.findRequests('DELETE /v1/me')).toHaveLength(0);

  await pressButton('Delete my account permanently');

  expect(http.findRequests('DELETE /v1/me')).toHaveLength(1);
});

import { screen } from '@testing-library/react-native';

import { createSignInResult } from '../../../dev/inMemory/fixtures';
import { createErrorResponse } from '../../../dev/inMemory/InMemoryApi';
import { createTestServices } from '../../testing/createTestServices';
import { fillField, pressButton, pressControl } from '../../testing/interactions';
import { advanceTime, renderApp } from '../../testing/renderApp';

const VERIFY_ROUTE = 'POST /v1/auth/email-code/verify';

async function openSignIn(services = createTestServices()) {
  await renderApp({ path: 'more', services });
  await pressButton('Account, Guest');
  return services;
}

async function openCodeScreen() {
  const services = await openSignIn();
  await fillField('Email address', ' user@example.com ');
  await pressButton('Send code');
  return services;
}

it('signs in with a pasted code and returns to the previous screen', async () => {
  const { http } = await openCodeScreen();

  await fillField('6-digit code', 'Code: 123 456');

  expect(http.findRequests(VERIFY_ROUTE)[0].body).toEqual({
    email: 'user@example.com',
    code: '123456',
  });
  expect(screen.getByRole('button', { name: 'Account, user@example.com' })).toBeOnTheScreen();
});

it('shows the server’s reason for refusing a code', async () => {
  const { http } = await openCodeScreen();
  http.handleRoute(VERIFY_ROUTE, () =>
    createErrorResponse(400, { code: 'code_locked', message: 'Too many wrong attempts.' }),
  );

  await fillField('6-digit code', '123456');

  expect(screen.getByRole('alert')).toHaveTextContent('Too many wrong attempts.');
});

it('offers a new code only after the countdown', async () => {
  await openCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

it('needs both declarations before it creates an account', async () => {
  const { http } = await openCodeScreen();
  http.handleRoute(VERIFY_ROUTE, () =>
    createErrorResponse(409, { code: 'sign_up_required', message: '' }),
  );
  await fillField('6-digit code', '123456');

  await pressControl('checkbox', /I have read/);

  expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
});

it('adopts the language of the account', async () => {
  const { http } = await openSignIn();
  http.signInResult = createSignInResult({ locale: 'tr' });

  await pressButton('Continue with Google');

  expect(screen.getByText('Ayarlar')).toBeOnTheScreen();
});

it('stays on the screen when Google sign-in is cancelled', async () => {
  const { googleSignIn, http } = await openSignIn();
  googleSignIn.requestIdToken.mockResolvedValue(null);

  await pressButton('Continue with Google');

  expect(http.findRequests('POST /v1/auth')).toEqual([]);
});

it('has no Google button in a build without client ids', async () => {
  await openSignIn({ ...createTestServices(), googleSignIn: null });

  expect(screen.queryByRole('button', { name: 'Continue with Google' })).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { NOW } from '../../../dev/inMemory/fixtures';
import { fillField, pressButton } from '../../testing/interactions';
import { renderApp, restartApp } from '../../testing/renderApp';

const firstLaunch = { isFirstLaunch: true };

async function submitBirthDate(digits) {
  await fillField('Date of birth', digits);
  await pressButton('Continue');
}

it('takes an adult to Markets in two taps', async () => {
  await renderApp(firstLaunch);

  await submitBirthDate('17051990');
  await pressButton('Browse as a guest');

  expect(screen.getByRole('tab', { name: 'Markets' })).toBeSelected();
});

it('keeps a guest’s birth date on the phone', async () => {
  const { http } = await renderApp(firstLaunch);

  await submitBirthDate('17051990');
  await pressButton('Browse as a guest');

  expect(JSON.stringify(http.requests)).not.toContain('1990');
});

it('explains an impossible date', async () => {
  await renderApp(firstLaunch);

  await submitBirthDate('31021990');

  expect(screen.getByRole('alert')).toHaveTextContent(/That date doesn’t exist/);
});

it('lets the user correct an under-18 date before it is stored', async () => {
  await renderApp(firstLaunch);
  await submitBirthDate('17052010');

  await pressButton('Change the date');
  await submitBirthDate('17052000');

  expect(screen.getByRole('button', { name: 'Browse as a guest' })).toBeOnTheScreen();
});

describe('after a confirmed under-18 date', () => {
  beforeEach(async () => {
    await renderApp(firstLaunch);
    await submitBirthDate('11012007');
    await pressButton('Yes, it’s right');
  });

  it('stays blocked after a restart, even by a deep link', async () => {
    await restartApp({ ...firstLaunch, path: 'finder' });

    expect(screen.getByText('See you when you’re 18')).toBeOnTheScreen();
  });

  it('opens on the 18th birthday', async () => {
    jest.setSystemTime(NOW + 24 * 3_600_000);

    await restartApp(firstLaunch);

    expect(screen.getByRole('button', { name: 'Browse as a guest' })).toBeOnTheScreen();
  });
});

it('links to a privacy notice that names the operator', async () => {
  await renderApp(firstLaunch);
  await pressButton('Türkçe');

  await pressButton('Aydınlatma metni');

  expect(screen.getByText(/veri sorumlusu: Test operator, Istanbul/)).toBeOnTheScreen();
});

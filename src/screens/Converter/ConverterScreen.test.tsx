import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../testing/interactions';
import { createOfflineServices, renderApp, restartApp } from '../../testing/renderApp';

const path = 'converter';

it('converts 100 USD at the cached mid rate while offline', async () => {
  await renderApp();

  await restartApp({ path, services: createOfflineServices() });

  expect(screen.getByLabelText('Turkish Lira')).toHaveDisplayValue('3,408.50');
});

it('converts lira back to the currency', async () => {
  await renderApp({ path });

  await fillField('Turkish Lira', '6817');

  expect(screen.getByLabelText('US Dollar')).toHaveDisplayValue('200');
});

it('clears the result and explains an unreadable amount', async () => {
  await renderApp({ path });

  await fillField('US Dollar', '1,2,3');

  expect(screen.getByLabelText('Turkish Lira')).toHaveDisplayValue('');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
});

it('opens the Finder with the same amount', async () => {
  await renderApp({ path });
  await fillField('US Dollar', '250');

  await pressButton('Find the best price');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
});

import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../testing/interactions';
import { renderApp, restartApp } from '../../testing/renderApp';

it('keeps the chosen language after a restart', async () => {
  await renderApp({ path: 'more' });
  await pressButton('Language, English');
  await selectOption('Türkçe');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Piyasa' })).toBeOnTheScreen();
});

it('switches to the dark theme', async () => {
  await renderApp({ path: 'more' });
  await pressButton('Theme, System');

  await selectOption('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#FFFFFF' });
});

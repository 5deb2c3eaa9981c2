import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { pressButton, pressControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

it('keeps crash reporting off until the user opts in', async () => {
  const { crashReporter } = await renderApp({ path: 'more' });
  await pressButton('Privacy');

  await pressControl('switch', 'Send crash reports');

  expect(crashReporter.setEnabled.mock.calls).toEqual([[false], [true]]);
});

it('reports a failed render and shows the recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Render failed');
  function FailingMapView() {
    throw error;
  }

  const { crashReporter } = await renderApp({
    path: 'map',
    services: { ...createTestServices(), MapView: FailingMapView },
  });

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createAlarm, createTimestamp } from '../../../dev/inMemory/fixtures';
import { fillField, pressButton, pressControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const path = 'alarms';
const withAlarm = (overrides) => ({ path, fixtures: { alarms: [createAlarm(overrides)] } });

it('creates an alarm from Instrument detail with a preset', async () => {
  const { http } = await renderApp({ path: 'instruments/USD' });
  await pressButton('Create alarm');

  await pressButton('−5%');
  await pressButton('Save');

  expect(http.fixtures.alarms).toMatchObject([
    { instrumentCode: 'USD', side: 'sell', direction: 'below', target: 32.414, state: 'active' },
  ]);
});

it('shows the current price and the distance to the target', async () => {
  await renderApp(withAlarm());

  expect(screen.getByText('Now 2,986.40 · 0.46% to go')).toBeOnTheScreen();
});

it('warns when the condition already holds', async () => {
  await renderApp({ path });
  await pressButton('New alarm');

  await fillField('Target price', '34');

  expect(screen.getByText(/The price is already there/)).toBeOnTheScreen();
});

it('pauses an alarm', async () => {
  await renderApp(withAlarm());

  await pressControl('switch', /Sell rises to/);

  expect(screen.getByText('0 of 50 active')).toBeOnTheScreen();
});

it('re-arms a triggered alarm when it is edited', async () => {
  const { http } = await renderApp(
    withAlarm({ state: 'triggered', triggeredAt: createTimestamp(5) }),
  );
  await pressButton(/Sell rose to 3,000.00 · 12:25/);

  await fillField('Target price', '3.100');
  await pressButton('Save');

  expect(http.fixtures.alarms).toMatchObject([{ id: 'alarm-1', target: 3100, state: 'active' }]);
});

it('restores a deleted alarm with Undo', async () => {
  const { http } = await renderApp(withAlarm());
  await pressButton(/Sell rises to/);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(http.findRequests('PUT /v1/alarms').map(({ body }) => body.state)).toEqual([
    'deleted',
    'active',
  ]);
});

it('refuses a 51st active alarm and keeps the form open', async () => {
  const alarms = Array.from({ length: 50 }, (_, index) => createAlarm({ id: `alarm-${index}` }));
  await renderApp({ path, fixtures: { alarms } });
  await pressButton('New alarm');

  await pressButton('Save');

  expect(screen.getByText(/at most 50 active alarms/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Target price')).toBeOnTheScreen();
});

it('asks for the permission at the first spike switch and registers the token', async () => {
  const { http } = await renderApp({ path });
  expect(http.findRequests('PUT /v1/push-token')).toHaveLength(0);

  await pressControl('switch', 'Sudden moves of Euro');

  expect(http.findRequests('PUT /v1/push-token')).toHaveLength(1);
});

it('links to the system settings when the permission is denied', async () => {
  const { permissions } = await renderApp({ path });
  permissions.requestPermission.mockResolvedValue('denied');
  await pressControl('switch', 'Sudden moves of Euro');

  await pressButton('Open settings');

  expect(permissions.openSettings).toHaveBeenCalledWith('notifications');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createAlarm, createTimestamp } from '../../../dev/inMemory/fixtures';
import { createErrorResponse } from '../../../dev/inMemory/InMemoryApi';
import { createTestServices } from '../../testing/createTestServices';
import { fillField, pressButton, pressControl } from '../../testing/interactions';
import {
  advanceTime,
  createOfflineServices,
  renderApp,
  restartApp,
  seedSignedInUser,
} from '../../testing/renderApp';

const path = 'alarms';

async function createAlarmAt(target) {
  await pressButton('New alarm');
  await fillField('Target price', target);
  await pressButton('Save');
}

async function queueOfflineAlarms(...targets) {
  await renderApp();
  await restartApp({ path, services: createOfflineServices() });
  for (const target of targets) await createAlarmAt(target);
}

function listSentTargets(http) {
  return http.findRequests('PUT /v1/alarms').map(({ body }) => body.target);
}

it('shows an offline edit at once, marked as not synced', async () => {
  await queueOfflineAlarms('35');

  expect(screen.getByRole('button', { name: /Sell rises to 35.0000/ })).toHaveTextContent(
    /Not synced yet/,
  );
});

it('sends queued edits in order after a restart', async () => {
  await queueOfflineAlarms('37', '35', '36');

  const { http } = await restartApp({ path });

  expect(listSentTargets(http)).toEqual([37, 35, 36]);
});

it('reports a refused edit and sends the next one', async () => {
  await queueOfflineAlarms('35', '36');
  const services = createTestServices();
  services.http.handleRoute('PUT /v1/alarms', ({ body }) =>
    body.target === 35
      ? createErrorResponse(409, { code: 'active_alarm_limit', message: 'Too many.' })
      : Response.json(body),
  );

  await restartApp({ path, services });

  expect(screen.getByText('Too many.')).toBeOnTheScreen();
  expect(listSentTargets(services.http)).toEqual([35, 36]);
});

it('keeps an edit through a server error and sends it on recovery', async () => {
  const { http } = await renderApp({ path });
  http.handleRoute('PUT /v1/alarms', () =>
    createErrorResponse(503, { code: 'service_unavailable', message: '' }),
  );
  await createAlarmAt('35');
  http.handleRoute('PUT /v1/alarms', ({ body }) => Response.json(body));

  await advanceTime(15_000);

  expect(screen.queryByText('Not synced yet')).not.toBeOnTheScreen();
  expect(listSentTargets(http).at(-1)).toBe(35);
});

it('stamps an edit again when its timestamp is refused as ahead', async () => {
  await queueOfflineAlarms('35');
  const services = createTestServices();
  services.http.clockOffsetMs = -3_600_000;
  services.http.handleRoute('PUT /v1/alarms', ({ body }) =>
    body.updatedAt > createTimestamp(30)
      ? createErrorResponse(422, { code: 'future_timestamp', message: '' })
      : Response.json(body),
  );

  await restartApp({ path, services });

  const sentHours = services.http
    .findRequests('PUT /v1/alarms')
    .map(({ body }) => new Date(body.updatedAt).getUTCHours());
  expect(sentHours).toEqual([9, 8]);
});

it('creates a guest’s alarms again after the device token is lost', async () => {
  await renderApp({ fixtures: { alarms: [createAlarm()] } });
  screen.unmount();
  await advanceTime();
  await AsyncStorage.removeItem('state.session');

  const { http } = await renderApp();

  expect(listSentTargets(http)).toEqual([3000]);
});

describe('for a signed-in user', () => {
  beforeEach(seedSignedInUser);

  async function signOut() {
    await pressControl('tab', 'More');
    await pressButton(/^Account/);
    await pressButton('Sign out');
  }

  it('lists an alarm that another device creates', async () => {
    const { socket } = await renderApp({ path });

    act(() => socket.listeners.onAlarmSync(createAlarm()));

    expect(screen.getByText('Sell rises to 3,000.00')).toBeOnTheScreen();
  });

  it('clears the account’s alarms on sign-out', async () => {
    const { http } = await renderApp({ fixtures: { alarms: [createAlarm()] } });
    http.isReachable = false;

    await signOut();
    await pressControl('tab', 'Alarms');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  it('holds queued edits until the same user signs in again', async () => {
    await queueOfflineAlarms('35');
    await signOut();
    const { http } = await restartApp({ path: 'more' });
    expect(listSentTargets(http)).toEqual([]);

    await pressButton(/^Account/);
    await pressButton('Continue with Google');

    expect(listSentTargets(http)).toEqual([35]);
  });
});

import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { NOW } from '../../dev/inMemory/fixtures';
import { nativePush } from '../services/native/nativePush';
import { createTestServices } from '../testing/createTestServices';
import { advanceTime, renderApp } from '../testing/renderApp';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notification = {
  date: NOW,
  request: {
    identifier: 'alarm:1',
    content: { title: 'Euro reached your target', body: '', data: { instrumentCode: 'EUR' } },
  },
};

function renderWithNativePush() {
  return renderApp({ services: { ...createTestServices(), push: nativePush } });
}

it('opens the instrument of the notification that started the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  await renderWithNativePush();

  expect(screen.getByRole('heading', { name: 'Euro' })).toBeOnTheScreen();
});

it('opens the instrument of a notification tapped while the app runs', async () => {
  await renderWithNativePush();

  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification }),
  );
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Euro' })).toBeOnTheScreen();
});

it('shows one message in the foreground, without a system banner', async () => {
  await renderWithNativePush();

  act(() => Notifications.addNotificationReceivedListener.mock.lastCall[0](notification));
  await advanceTime();

  expect(screen.getByText('Euro reached your target')).toBeOnTheScreen();
  expect(
    await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(),
  ).toMatchObject({ shouldShowBanner: false });
});

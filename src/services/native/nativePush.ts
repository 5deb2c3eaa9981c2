import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushMessage, PushService } from '../types';
import { withTimeout } from '../withTimeout';

// Equal to ANDROID_CHANNEL_ID in the server's fcm.py.
const CHANNEL_ID = 'prices';
const TOKEN_TIMEOUT_MS = 15_000;

function forwardNotification(
  notification: Notifications.Notification,
  listener: (message: PushMessage) => void,
): void {
  const { title, body, data } = notification.request.content;
  if (typeof data?.instrumentCode === 'string')
    listener({ title: title ?? '', body: body ?? '', instrumentCode: data.instrumentCode });
}

export const nativePush: PushService = {
  async createChannel(name) {
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
  },

  async getToken() {
    const { data: token } = await withTimeout(
      Notifications.getDevicePushTokenAsync(),
      TOKEN_TIMEOUT_MS,
    );
    if (Platform.OS === 'android') return { token, platform: 'android', environment: 'production' };
    const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
    return { token, platform: 'ios', environment: isSandbox ? 'sandbox' : 'production' };
  },

  addListeners({ onReceive, onOpen }) {
    // In the foreground the app shows its own message, so a system banner would be a second one.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });

    let handledResponseKey: string | undefined;
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // A cold start can report one tap both as the last response and to the listener.
      const responseKey = `${notification.request.identifier}:${notification.date}`;
      if (responseKey === handledResponseKey) return;
      handledResponseKey = responseKey;
      Notifications.clearLastNotificationResponse();
      forwardNotification(notification, onOpen);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        forwardNotification(notification, onReceive),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

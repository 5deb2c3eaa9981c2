import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { createNativeServices } from '../../src/services/native/createNativeServices';
import type { Services } from '../../src/services/types';
import { getDevApiUrl } from '../apiUrl';
import { consoleCrashReporter } from '../consoleCrashReporter';
import { getFakePushToken } from '../fakePushToken';
import { createTestLoginService, TEST_LOGINS } from '../testLogins';

function chooseTestLogin(): Promise<string> {
  return new Promise((resolve) => {
    Alert.alert(
      'Test login',
      undefined,
      TEST_LOGINS.map((email) => ({ text: email, onPress: () => resolve(email) })),
    );
  });
}

/** The native services, except those that need credentials. */
export function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = createNativeServices(getDevApiUrl(hostname));
  return {
    ...services,
    crashReporter: services.crashReporter ?? consoleCrashReporter,
    push: { ...services.push, getToken: getFakePushToken },
    googleSignIn: createTestLoginService(chooseTestLogin),
  };
}

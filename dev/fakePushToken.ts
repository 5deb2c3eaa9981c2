import { randomUUID } from 'expo-crypto';

import type { PushToken } from '../src/api/generated';

const token = randomUUID();

/** The dev server's FakePushSender accepts any token and lists its pushes at /dev/pushes. */
export async function getFakePushToken(): Promise<PushToken> {
  return { token, platform: 'android', environment: 'sandbox' };
}

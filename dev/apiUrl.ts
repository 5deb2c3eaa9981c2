import Constants from 'expo-constants';

/** The dev server runs on the computer that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}

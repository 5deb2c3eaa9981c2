import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

it('reads back a stored value', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  expect(await nativeSecureStorage.getItem('key')).toBe('value');
});

it('drops a value that survived a reinstall', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem('key')).toBeNull();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

// The iOS keychain survives a reinstall and AsyncStorage does not, so a value without this
// marker belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'installation';

export const nativeSecureStorage: KeyValueStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) return getItemAsync(key);
    await deleteItemAsync(key);
    return null;
  },

  async setItem(key, value) {
    await setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  removeItem: (key) => deleteItemAsync(key),
};

import { addNetworkStateListener } from 'expo-network';

import type { NetworkService } from '../types';

export const nativeNetwork: NetworkService = {
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};

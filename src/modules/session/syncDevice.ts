import { Platform } from 'react-native';

import { api, type DeviceInput } from '../../api/generated';
import { APP_VERSION } from '../../services/buildConfig';
import type { AppThunk } from '../../store/createStore';
import type { RootState } from '../../store/rootReducer';

function describeDevice(state: RootState): DeviceInput {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: APP_VERSION,
    language: state.preferences.language,
  };
}

/** Obtains a device token if this installation has none. Rejects if the request fails. */
export function registerDeviceIfNeeded(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().session.deviceToken) return;
    await dispatch(
      api.endpoints.registerDevice.initiate(describeDevice(getState()), { track: false }),
    ).unwrap();
  };
}

/** Reports the app version, and the language for pushes, registering the device first if needed. */
export function syncDevice(): AppThunk {
  return (dispatch, getState) => {
    const { registerDevice, updateDevice } = api.endpoints;
    const device = describeDevice(getState());
    if (getState().session.deviceToken)
      void dispatch(updateDevice.initiate(device, { track: false }));
    else void dispatch(registerDevice.initiate(device, { track: false }));
  };
}

import type { AppThunk } from '../../store/createStore';
import type { RootState } from '../../store/rootReducer';
import { requestPermission } from '../permissions/permissionsSlice';
import { pushPreferenceChanged, selectTranslator } from '../preferences/preferencesSlice';

export function selectIsPushActive(state: RootState): boolean {
  return state.preferences.isPushEnabled && state.permissions.notifications === 'granted';
}

export function createPushChannel(): AppThunk<Promise<unknown>> {
  return (_dispatch, getState, { services }) =>
    services.push.createChannel(selectTranslator(getState())('notifications.channel'));
}

/** Call it when the user asks for something that notifies. It prompts only the first time. */
export function requestPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().permissions.notifications !== 'undetermined') return;
    await dispatch(createPushChannel());
    await dispatch(requestPermission('notifications'));
  };
}

/** Turns notifications on, by the permission dialog or, after a refusal, the system settings. */
export function activatePush(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(pushPreferenceChanged(true));
    if (getState().permissions.notifications === 'denied')
      await services.permissions.openSettings('notifications');
    else await dispatch(requestPushPermission());
  };
}

import { useEffect } from 'react';

import { api, useDeletePushTokenMutation } from '../../api/generated';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useResyncCount } from '../connection/connectionSlice';
import { useIsForeground } from '../connection/useIsForeground';
import { checkPermission, usePermissionStatus } from '../permissions/permissionsSlice';
import { selectCallerToken } from '../session/sessionSlice';
import { createPushChannel } from './pushPermission';

function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(createPushChannel());
      const token = await services.push.getToken();
      await dispatch(api.endpoints.registerPushToken.initiate(token, { track: false }));
    } catch (error) {
      // The next foreground or reconnection tries again.
      await services.crashReporter?.recordError(error as Error);
    }
  };
}

/** Sends the push token at launch and on every resync, which also covers a token that has changed. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const resyncCount = useResyncCount();
  const callerToken = useAppSelector(selectCallerToken);
  const isPushEnabled = useAppSelector((state) => state.preferences.isPushEnabled);
  const isGranted = usePermissionStatus('notifications') === 'granted';
  const [deletePushToken] = useDeletePushTokenMutation();

  useEffect(() => {
    if (isForeground) void dispatch(checkPermission('notifications'));
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (!callerToken || !isGranted) return;
    void (isPushEnabled ? dispatch(registerPushToken()) : deletePushToken());
  }, [callerToken, deletePushToken, dispatch, isGranted, resyncCount, isPushEnabled]);
}

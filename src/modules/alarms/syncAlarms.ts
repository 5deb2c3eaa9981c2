import { getErrorMessage, getErrorResponse, isTransientError } from '../../api/errors';
import { type Alarm, api } from '../../api/generated';
import { showToast } from '../../components/Toast';
import type { AppThunk } from '../../store/createStore';
import { selectTranslator } from '../preferences/preferencesSlice';
import { selectCallerToken, selectUserId } from '../session/sessionSlice';
import { readServerTime } from '../time/clockSlice';
import { selectOwnQueue } from './alarmSelectors';
import {
  alarmDataFetched,
  type AlarmEdit,
  editSettled,
  type QueuedEdit,
  syncStatusChanged,
} from './alarmsSlice';

const UNTRACKED = { track: false };
const UNCACHED = { subscribe: false, forceRefetch: true };

function sendEdit(edit: AlarmEdit): AppThunk<Promise<AlarmEdit>> {
  return async (dispatch, getState) => {
    if ('subscription' in edit) {
      const request = {
        code: edit.subscription.instrumentCode,
        spikeSubscriptionInput: edit.subscription,
      };
      return {
        subscription: await dispatch(
          api.endpoints.saveSpikeSubscription.initiate(request, UNTRACKED),
        ).unwrap(),
      };
    }

    const putAlarm = (alarmInput: Alarm): Promise<Alarm> =>
      dispatch(
        api.endpoints.saveAlarm.initiate({ id: alarmInput.id, alarmInput }, UNTRACKED),
      ).unwrap();
    try {
      return { alarm: await putAlarm(edit.alarm) };
    } catch (error) {
      if (getErrorResponse(error)?.code !== 'future_timestamp') throw error;
      // The refusal's Date header has just corrected the clock offset.
      return {
        alarm: await putAlarm({
          ...edit.alarm,
          updatedAt: new Date(readServerTime(getState())).toISOString(),
        }),
      };
    }
  };
}

/** A refusal is final. Any other failure leaves the edit queued for the next sync. */
function isRefusal(error: unknown): boolean {
  const code = getErrorResponse(error)?.code;
  return !isTransientError(error) && code !== undefined && code !== 'unauthorized';
}

function settleEdit(edit: QueuedEdit): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const result = await dispatch(sendEdit(edit));
      const isSameUser = edit.userId === selectUserId(getState());
      dispatch(editSettled({ editId: edit.editId, result: isSameUser ? result : undefined }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const t = selectTranslator(getState());
      dispatch(editSettled({ editId: edit.editId }));
      showToast({
        kind: 'error',
        message: t('alarms.refused'),
        description: getErrorMessage(error, t),
      });
    }
  };
}

function fetchAlarmData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const callerToken = selectCallerToken(getState());
    const previousAlarmIds = Object.keys(getState().alarms.confirmed.alarmsById);
    const [alarms, subscriptions] = await Promise.all([
      dispatch(api.endpoints.listAlarms.initiate(undefined, UNCACHED)).unwrap(),
      dispatch(api.endpoints.listSpikeSubscriptions.initiate(undefined, UNCACHED)).unwrap(),
    ]);
    if (callerToken === selectCallerToken(getState()))
      dispatch(alarmDataFetched({ alarms, subscriptions, previousAlarmIds }));
    else await dispatch(fetchAlarmData());
  };
}

/** Sends the caller's queued edits in order, then loads the server's lists. */
export function syncAlarms(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().alarms.isSyncing || !selectCallerToken(getState())) return;
    const getNextEdit = (): QueuedEdit | undefined => selectOwnQueue(getState())[0];

    dispatch(syncStatusChanged(true));
    try {
      do {
        for (let edit = getNextEdit(); edit; edit = getNextEdit()) await dispatch(settleEdit(edit));
        await dispatch(fetchAlarmData());
      } while (getNextEdit());
    } catch {
      // The base query has reported the failure, and `useAlarmSync` runs again on recovery.
    }
    dispatch(syncStatusChanged(false));
  };
}

import { randomUUID } from 'expo-crypto';

import type { Alarm } from '../../api/generated';
import { showToast } from '../../components/Toast';
import type { AppThunk } from '../../store/createStore';
import { selectTranslator } from '../preferences/preferencesSlice';
import { requestPushPermission } from '../push/pushPermission';
import { selectUserId } from '../session/sessionSlice';
import { readServerTime } from '../time/clockSlice';
import { type AlarmCondition, MAX_ACTIVE_ALARM_COUNT } from './alarmRules';
import { selectActiveAlarms, selectAlarmData } from './alarmSelectors';
import { type AlarmEdit, editQueued } from './alarmsSlice';

export function queueEdit(edit: AlarmEdit): AppThunk {
  return (dispatch, getState) => {
    dispatch(editQueued({ ...edit, editId: randomUUID(), userId: selectUserId(getState()) }));
  };
}

/** Applies the alarm at once and queues it. Returns false, with a message, if over the limit. */
export function saveAlarm(alarm: Omit<Alarm, 'updatedAt'>): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const otherActiveCount = selectActiveAlarms(state).filter(({ id }) => id !== alarm.id).length;
    if (alarm.state === 'active' && otherActiveCount >= MAX_ACTIVE_ALARM_COUNT) {
      showToast({
        kind: 'error',
        message: selectTranslator(state)('alarms.limitReached', { limit: MAX_ACTIVE_ALARM_COUNT }),
      });
      return false;
    }

    // The clock offset is accurate to about a second, and the edit must beat the row it changes.
    const editedAlarm = selectAlarmData(state).alarmsById[alarm.id];
    const editTime = Math.max(
      readServerTime(state),
      editedAlarm ? Date.parse(editedAlarm.updatedAt) + 1 : 0,
    );
    dispatch(queueEdit({ alarm: { ...alarm, updatedAt: new Date(editTime).toISOString() } }));
    return true;
  };
}

/** Creates an active alarm, or re-arms the one with `alarmId`. */
export function armAlarm(condition: AlarmCondition, alarmId = randomUUID()): AppThunk<boolean> {
  return (dispatch) => {
    void dispatch(requestPushPermission());
    return dispatch(saveAlarm({ ...condition, id: alarmId, state: 'active', triggeredAt: null }));
  };
}

export function deleteAlarm(alarm: Alarm): AppThunk {
  return (dispatch, getState) => {
    const t = selectTranslator(getState());
    dispatch(saveAlarm({ ...alarm, state: 'deleted' }));
    showToast({
      kind: 'success',
      message: t('alarms.deleted'),
      action: { label: t('common.undo'), onPress: () => dispatch(saveAlarm(alarm)) },
    });
  };
}

export function setSpikeAlert(instrumentCode: string, enabled: boolean): AppThunk {
  return (dispatch) => {
    if (enabled) void dispatch(requestPushPermission());
    dispatch(queueEdit({ subscription: { instrumentCode, enabled } }));
  };
}

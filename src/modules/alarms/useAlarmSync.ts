import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { useResyncCount } from '../connection/connectionSlice';
import { selectLastRateTime } from '../rates/ratesSlice';
import { selectCallerToken } from '../session/sessionSlice';
import { calculateRemainingPct } from './alarmRules';
import { selectActiveAlarms, selectOwnQueue } from './alarmSelectors';
import { syncAlarms } from './syncAlarms';

/** The time of the newest rate while an active alarm's condition holds, otherwise null. */
function selectReachedTime(state: RootState): number | null {
  const hasReachedAlarm = selectActiveAlarms(state).some((alarm) => {
    const rate = state.rates.byCode[alarm.instrumentCode];
    return rate && calculateRemainingPct(alarm, rate) === 0;
  });
  return hasReachedAlarm ? selectLastRateTime(state) : null;
}

/** Syncs at launch, on a resync, on a change of caller, after an edit, and when a rate reaches a target. */
export function useAlarmSync(): void {
  const dispatch = useAppDispatch();
  const resyncCount = useResyncCount();
  const callerToken = useAppSelector(selectCallerToken);
  const newestEditId = useAppSelector((state) => selectOwnQueue(state).at(-1)?.editId);
  // A guest has no `alarm:sync` events, so this is how a guest's open screen learns of a trigger.
  const reachedTime = useAppSelector(selectReachedTime);

  useEffect(() => {
    void dispatch(syncAlarms());
  }, [callerToken, dispatch, resyncCount, newestEditId, reachedTime]);
}

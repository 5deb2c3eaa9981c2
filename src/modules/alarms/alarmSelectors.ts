import { createNextState, createSelector } from '@reduxjs/toolkit';

import type { Alarm } from '../../api/generated';
import type { RootState } from '../../store/rootReducer';
import { selectUserId } from '../session/sessionSlice';
import { applyEdit } from './alarmsSlice';

export const selectOwnQueue = createSelector(
  (state: RootState) => state.alarms.queue,
  selectUserId,
  (queue, userId) => queue.filter((edit) => edit.userId === userId),
);

/** The confirmed data with the queued edits applied, which is what the user sees. */
export const selectAlarmData = createSelector(
  (state: RootState) => state.alarms.confirmed,
  selectOwnQueue,
  (confirmed, queue) =>
    createNextState(confirmed, (draft) => queue.forEach((edit) => applyEdit(draft, edit))),
);

/** In catalogue order and then by target, so that a row stays put when its state changes. */
export const selectAlarms = createSelector(
  selectAlarmData,
  (state: RootState) => state.catalogue.instruments,
  ({ alarmsById }, instruments) => {
    const getOrder = (alarm: Alarm): number =>
      instruments.findIndex(({ code }) => code === alarm.instrumentCode);
    return Object.values(alarmsById)
      .filter((alarm) => alarm.state !== 'deleted')
      .sort((left, right) => getOrder(left) - getOrder(right) || left.target - right.target);
  },
);

export const selectActiveAlarms = createSelector(selectAlarms, (alarms) =>
  alarms.filter((alarm) => alarm.state === 'active'),
);

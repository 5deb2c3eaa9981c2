import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Alarm, SpikeSubscription } from '../../api/generated';
import type { PersistOptions } from '../../store/persistSlice';
import { PRICE_SIDES } from '../money/tradeDirection';
import { isSignInFulfilled, sessionEnded } from '../session/sessionSlice';
import { ALARM_DIRECTIONS } from './alarmRules';

export type AlarmEdit = { alarm: Alarm } | { subscription: SpikeSubscription };

export type QueuedEdit = AlarmEdit & {
  editId: string;
  /** The user who made the edit, or null for the guest. It is sent only as that caller. */
  userId: string | null;
};

export interface AlarmData {
  alarmsById: Record<string, Alarm>;
  isSpikeAlertEnabledByCode: Record<string, boolean>;
}

interface AlarmsState {
  /** What the server has confirmed for the current caller. */
  confirmed: AlarmData;
  /** Oldest first. */
  queue: QueuedEdit[];
  isSyncing: boolean;
}

const createEmptyData = (): AlarmData => ({ alarmsById: {}, isSpikeAlertEnabledByCode: {} });

/** The last write wins, by `updatedAt`, as on the server. */
export function applyEdit(data: AlarmData, edit: AlarmEdit): void {
  if ('subscription' in edit) {
    data.isSpikeAlertEnabledByCode[edit.subscription.instrumentCode] = edit.subscription.enabled;
    return;
  }
  const knownAlarm = data.alarmsById[edit.alarm.id];
  if (!knownAlarm || Date.parse(edit.alarm.updatedAt) >= Date.parse(knownAlarm.updatedAt))
    data.alarmsById[edit.alarm.id] = edit.alarm;
}

interface FetchedAlarmData {
  alarms: Alarm[];
  subscriptions: SpikeSubscription[];
  /** The alarms that were confirmed when the request started. */
  previousAlarmIds: string[];
}

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState: (): AlarmsState => ({ confirmed: createEmptyData(), queue: [], isSyncing: false }),
  reducers: {
    editQueued(state, { payload }: PayloadAction<QueuedEdit>) {
      state.queue.push(payload);
    },
    /** `result` is the server's row. It is absent if the server refused the edit. */
    editSettled(
      state,
      { payload: { editId, result } }: PayloadAction<{ editId: string; result?: AlarmEdit }>,
    ) {
      state.queue = state.queue.filter((edit) => edit.editId !== editId);
      if (result) applyEdit(state.confirmed, result);
    },
    alarmReceived(state, { payload: alarm }: PayloadAction<Alarm>) {
      applyEdit(state.confirmed, { alarm });
    },
    alarmDataFetched(
      { confirmed },
      { payload: { alarms, subscriptions, previousAlarmIds } }: PayloadAction<FetchedAlarmData>,
    ) {
      // Merged, not replaced: a socket event may be newer than the response.
      for (const alarmId of previousAlarmIds) {
        if (!alarms.some(({ id }) => id === alarmId)) delete confirmed.alarmsById[alarmId];
      }
      confirmed.isSpikeAlertEnabledByCode = {};
      alarms.forEach((alarm) => applyEdit(confirmed, { alarm }));
      subscriptions.forEach((subscription) => applyEdit(confirmed, { subscription }));
    },
    syncStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSyncing = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => {
      state.confirmed = createEmptyData();
    });
    builder.addMatcher(isSignInFulfilled, (state, { payload }) => {
      for (const edit of state.queue) edit.userId ??= payload.user.id;
    });
  },
});

export const { editQueued, editSettled, alarmReceived, alarmDataFetched, syncStatusChanged } =
  alarmsSlice.actions;

const alarmSchema = z.object({
  id: z.string(),
  instrumentCode: z.string(),
  side: z.enum(PRICE_SIDES),
  direction: z.enum(ALARM_DIRECTIONS),
  target: z.number(),
  state: z.enum(['active', 'triggered', 'paused', 'deleted']),
  triggeredAt: z.string().nullable(),
  updatedAt: z.string(),
});
const queuedEditSchema = z.object({ editId: z.string(), userId: z.string().nullable() });

export const alarmsPersistence: PersistOptions<AlarmsState> = {
  version: 1,
  fields: {
    confirmed: z.object({
      alarmsById: z.record(z.string(), alarmSchema),
      isSpikeAlertEnabledByCode: z.record(z.string(), z.boolean()),
    }),
    queue: z.array(
      z.union([
        queuedEditSchema.extend({ alarm: alarmSchema }),
        queuedEditSchema.extend({
          subscription: z.object({ instrumentCode: z.string(), enabled: z.boolean() }),
        }),
      ]),
    ),
  },
};

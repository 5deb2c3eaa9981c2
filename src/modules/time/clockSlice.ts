import { createAction, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { serverResponded } from '../../api/baseApi';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';

// The Date header has a resolution of one second, and a response takes time to arrive.
const OFFSET_TOLERANCE_MS = 2000;

interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  /** Device time at the latest tick. */
  tickTime: number;
}

export const clockTicked = createAction('clock/ticked', () => ({ payload: Date.now() }));

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ offsetMs: 0, tickTime: Date.now() }),
  reducers: {},
  extraReducers(builder) {
    builder.addCase(clockTicked, (state, { payload }) => {
      state.tickTime = payload;
    });
    builder.addCase(serverResponded, (state, { payload: { clockOffsetMs } }) => {
      if (
        clockOffsetMs !== null &&
        Math.abs(clockOffsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS
      ) {
        state.offsetMs = clockOffsetMs;
      }
    });
  },
});

export const clockPersistence: PersistOptions<ClockState> = {
  version: 1,
  fields: { offsetMs: z.number() },
};

/** Server time in epoch milliseconds. It advances with each `clockTicked`. */
export function selectServerNow(state: RootState): number {
  return state.clock.tickTime + state.clock.offsetMs;
}

export function useServerNow(): number {
  return useAppSelector(selectServerNow);
}

/** Server time at this instant, for stamping data. */
export function readServerTime(state: RootState): number {
  return Date.now() + state.clock.offsetMs;
}

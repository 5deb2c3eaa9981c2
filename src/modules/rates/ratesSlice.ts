import { createAction, createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type MarketRate } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';
import { selectConnectionStatus } from '../connection/connectionSlice';
import { selectServerNow } from '../time/clockSlice';

const RATE_MAX_AGE_MS = 5 * 60_000;

interface RatesState {
  byCode: Record<string, MarketRate>;
}

const initialState: RatesState = { byCode: {} };

export const ratesReceived = createAction<MarketRate[]>('rates/received');

export const ratesSlice = createSlice({
  name: 'rates',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(
      isAnyOf(ratesReceived, api.endpoints.listRates.matchFulfilled),
      (state, { payload }) => {
        for (const rate of payload) {
          // A response can arrive after a newer socket event.
          const storedRate = state.byCode[rate.instrumentCode];
          if (!storedRate || Date.parse(rate.updatedAt) > Date.parse(storedRate.updatedAt)) {
            state.byCode[rate.instrumentCode] = rate;
          }
        }
      },
    );
  },
});

export const ratesPersistence: PersistOptions<RatesState> = {
  version: 1,
  throttleMs: 5000,
  fields: {
    byCode: z.record(
      z.string(),
      z.object({
        instrumentCode: z.string(),
        buy: z.number().positive(),
        sell: z.number().positive(),
        prevClose: z.number(),
        changePct: z.number(),
        updatedAt: z.iso.datetime(),
      }),
    ),
  },
};

/** Epoch milliseconds of the newest rate, or 0 without any. */
export const selectLastRateTime = createSelector(
  (state: RootState) => state.rates.byCode,
  (ratesByCode) =>
    Math.max(0, ...Object.values(ratesByCode).map((rate) => Date.parse(rate.updatedAt))),
);

const selectRatesQuery = api.endpoints.listRates.select();

/** False while the stored rates may be old only because the app has not caught up yet. */
function selectHasCurrentRates(state: RootState): boolean {
  return selectConnectionStatus(state) === 'online' && selectRatesQuery(state).isSuccess;
}

export function selectIsDelayed(state: RootState, updateTime: number): boolean {
  return selectHasCurrentRates(state) && selectServerNow(state) - updateTime > RATE_MAX_AGE_MS;
}

export function selectIsFeedDelayed(state: RootState): boolean {
  return selectIsDelayed(state, selectLastRateTime(state));
}

/** Subscribes to one rate: the caller does not re-render when another rate changes. */
export function useRate(instrumentCode: string): MarketRate | undefined {
  return useAppSelector((state) => state.rates.byCode[instrumentCode]);
}

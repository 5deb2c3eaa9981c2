import { createSelector, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type Shop } from '../../api/generated';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';
import { locateShops } from './locateShops';

interface ShopsState {
  activeShops: Shop[];
}

const initialState: ShopsState = { activeShops: [] };

export const shopsSlice = createSlice({
  name: 'shops',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.listShops.matchFulfilled, (state, { payload }) => {
      state.activeShops = payload;
    });
  },
});

export const dayHoursSchema = z.object({
  day: z.number(),
  open: z.string(),
  close: z.string(),
  closed: z.boolean(),
});

export const shopsPersistence: PersistOptions<ShopsState> = {
  version: 1,
  fields: {
    activeShops: z.array(
      z.object({
        id: z.string(),
        type: z.enum(['exchange', 'jeweler']),
        name: z.string(),
        address: z.string(),
        lat: z.number(),
        lng: z.number(),
        side: z.enum(['european', 'anatolian']),
        phone: z.string(),
        whatsapp: z.string().nullable(),
        hours: z.array(dayHoursSchema),
        photos: z.array(z.string()),
      }),
    ),
  },
};

export const selectLocatedShops = createSelector(
  (state: RootState) => state.shops.activeShops,
  (state: RootState) => state.location.position,
  locateShops,
);

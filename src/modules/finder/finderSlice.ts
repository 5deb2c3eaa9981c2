import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';

export const FINDER_AREAS = ['all', 'nearby', 'european', 'anatolian'] as const;

export type FinderArea = (typeof FINDER_AREAS)[number];

export interface ShopFilter {
  area: FinderArea;
  isOpenNowOnly: boolean;
}

export interface FinderItem {
  instrumentCode: string;
  /** Null while the field is empty or cannot be parsed. */
  amount: number | null;
}

interface FinderState {
  items: FinderItem[];
  filter: ShopFilter;
}

export const WIDEST_FILTER: ShopFilter = { area: 'all', isOpenNowOnly: false };

const initialState: FinderState = {
  items: [{ instrumentCode: 'USD', amount: 100 }],
  filter: WIDEST_FILTER,
};

export const finderSlice = createSlice({
  name: 'finder',
  initialState,
  reducers: {
    finderItemChanged(
      state,
      { payload: { index, item } }: PayloadAction<{ index: number; item: FinderItem }>,
    ) {
      state.items[index] = item;
    },
    finderSearchStarted(state, { payload }: PayloadAction<FinderItem>) {
      state.items = [payload];
    },
    shopFilterChanged(state, { payload }: PayloadAction<Partial<ShopFilter>>) {
      Object.assign(state.filter, payload);
    },
  },
});

export const { finderItemChanged, finderSearchStarted, shopFilterChanged } = finderSlice.actions;

export const finderPersistence: PersistOptions<FinderState> = {
  version: 1,
  fields: {
    items: z.array(z.object({ instrumentCode: z.string(), amount: z.number().nullable() })).min(1),
    filter: z.object({ area: z.enum(FINDER_AREAS), isOpenNowOnly: z.boolean() }),
  },
};

/** The stored filter, except that `nearby` falls back to `all` while there is no position. */
export const selectShopFilter = createSelector(
  (state: RootState) => state.finder.filter,
  (state: RootState) => state.location.position,
  (filter, position): ShopFilter =>
    filter.area === 'nearby' && !position ? { ...filter, area: 'all' } : filter,
);

import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { showToast } from '../../components/Toast';
import type { AppThunk } from '../../store/createStore';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';
import { selectTranslator } from '../preferences/preferencesSlice';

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
  /** More than one item is a basket. */
  items: FinderItem[];
  filter: ShopFilter;
  /** Applies only while the user is buying a single item. */
  isBudgetMode: boolean;
  /** In TRY. Null while the field is empty or cannot be parsed. */
  budget: number | null;
}

export const WIDEST_FILTER: ShopFilter = { area: 'all', isOpenNowOnly: false };

const initialState: FinderState = {
  items: [{ instrumentCode: 'USD', amount: 100 }],
  filter: WIDEST_FILTER,
  isBudgetMode: false,
  budget: 50_000,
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
    finderItemsReplaced(state, { payload }: PayloadAction<FinderItem[]>) {
      state.items = payload;
      state.isBudgetMode = false;
    },
    budgetModeChanged(state, { payload }: PayloadAction<boolean>) {
      state.isBudgetMode = payload;
    },
    budgetChanged(state, { payload }: PayloadAction<number | null>) {
      state.budget = payload;
    },
    shopFilterChanged(state, { payload }: PayloadAction<Partial<ShopFilter>>) {
      Object.assign(state.filter, payload);
    },
  },
});

export const {
  finderItemChanged,
  finderItemsReplaced,
  budgetModeChanged,
  budgetChanged,
  shopFilterChanged,
} = finderSlice.actions;

export const finderPersistence: PersistOptions<FinderState> = {
  version: 1,
  fields: {
    items: z.array(z.object({ instrumentCode: z.string(), amount: z.number().nullable() })).min(1),
    isBudgetMode: z.boolean(),
    budget: z.number().nullable(),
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

/** Searches for `item` alone. A basket that this replaces can be restored from the message. */
export function startSingleSearch(item: FinderItem): AppThunk {
  return (dispatch, getState) => {
    const t = selectTranslator(getState());
    const previousItems = getState().finder.items;
    dispatch(finderItemsReplaced([item]));
    if (previousItems.length === 1) return;
    showToast({
      kind: 'info',
      message: t('basket.replaced'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(finderItemsReplaced(previousItems)),
      },
    });
  };
}

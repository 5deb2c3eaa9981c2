import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { z } from 'zod';

import { api, type QuoteUpdate, type ShopQuote } from '../../api/generated';
import type { AppThunk } from '../../store/createStore';
import type { PersistOptions } from '../../store/persistSlice';
import { selectLocatedShops } from '../shops/shopsSlice';
import { readServerTime } from '../time/clockSlice';

// About 1 MB. Android's AsyncStorage cannot read back an entry above 2 MB.
const MAX_PERSISTED_QUOTE_COUNT = 5000;

export interface QuoteSnapshot {
  quotes: ShopQuote[];
  /** Server time in epoch milliseconds. */
  receivedAt: number;
}

type SnapshotsByRoom = Record<string, QuoteSnapshot>;

interface QuotesState {
  /** Keyed by socket room: `quotes:{instrumentCode}` or `shop:{shopId}`. */
  byRoom: SnapshotsByRoom;
}

const initialState: QuotesState = { byRoom: {} };

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    snapshotReceived(
      state,
      { payload: { room, ...snapshot } }: PayloadAction<QuoteUpdate & QuoteSnapshot>,
    ) {
      state.byRoom[room] = snapshot;
    },
  },
});

export function storeQuotes(update: QuoteUpdate): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      quotesSlice.actions.snapshotReceived({ ...update, receivedAt: readServerTime(getState()) }),
    );

    // A quote of an unknown shop means that the shop was approved after the list was loaded.
    const locatedShops = selectLocatedShops(getState());
    if (update.quotes.some((quote) => !locatedShops.has(quote.shopId))) {
      void dispatch(
        api.endpoints.listShops.initiate(undefined, { subscribe: false, forceRefetch: true }),
      );
    }
  };
}

export function keepRecentSnapshots(snapshotsByRoom: SnapshotsByRoom): SnapshotsByRoom {
  const newestFirst = Object.entries(snapshotsByRoom).sort(
    ([, left], [, right]) => right.receivedAt - left.receivedAt,
  );
  const keptSnapshots: SnapshotsByRoom = {};
  let quoteCount = 0;
  for (const [room, snapshot] of newestFirst) {
    quoteCount += snapshot.quotes.length;
    if (quoteCount > MAX_PERSISTED_QUOTE_COUNT) break;
    keptSnapshots[room] = snapshot;
  }
  return keptSnapshots;
}

const quoteSchema = z.object({
  shopId: z.string(),
  instrumentCode: z.string(),
  buy: z.number(),
  sell: z.number(),
  source: z.enum(['manual', 'autopilot']),
  updatedAt: z.iso.datetime(),
});

export const quotesPersistence: PersistOptions<QuotesState> = {
  version: 1,
  throttleMs: 5000,
  transforms: [createTransform(keepRecentSnapshots, null, { whitelist: ['byRoom'] })],
  fields: {
    byRoom: z.record(
      z.string(),
      z.object({ quotes: z.array(quoteSchema), receivedAt: z.number() }),
    ),
  },
};

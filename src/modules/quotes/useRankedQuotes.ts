import { useMemo } from 'react';

import { api } from '../../api/generated';
import type { LoadStatus } from '../../api/loadStatus';
import { useAppSelector } from '../../store/hooks';
import { useTradeDirection } from '../preferences/preferencesSlice';
import { selectLocatedShops } from '../shops/shopsSlice';
import { useServerNow } from '../time/clockSlice';
import { type LocatedQuote, locateQuotes, type RankedQuote } from './locateQuotes';
import { rankQuotes } from './rankQuotes';
import { useQuoteRooms } from './useQuoteRooms';

interface LocatedQuoteLists {
  /** One list per instrument code. */
  quoteLists: LocatedQuote[][];
  status: LoadStatus;
  /** When the oldest list was received, while the lists are not live. Otherwise null. */
  snapshotTime: number | null;
}

export function useLocatedQuotes(instrumentCodes: string[]): LocatedQuoteLists {
  const { snapshots, status, isLive } = useQuoteRooms('quotes', instrumentCodes);
  const locatedShops = useAppSelector(selectLocatedShops);
  const shopsQuery = api.endpoints.listShops.useQueryState();
  const quoteLists = useMemo(
    () => snapshots.map((snapshot) => locateQuotes(snapshot?.quotes ?? [], locatedShops)),
    [locatedShops, snapshots],
  );
  const snapshotTime =
    isLive || status !== 'ready'
      ? null
      : Math.min(...snapshots.map((snapshot) => snapshot?.receivedAt ?? Infinity));

  if (locatedShops.size === 0 && !shopsQuery.isSuccess) {
    return { quoteLists, snapshotTime, status: shopsQuery.isError ? 'error' : 'loading' };
  }
  return { quoteLists, snapshotTime, status };
}

/** Every active shop's quote for one instrument, best first for the user's trade direction. */
export function useRankedQuotes(instrumentCode: string): {
  rankedQuotes: RankedQuote[];
  status: LoadStatus;
} {
  const { quoteLists, status } = useLocatedQuotes([instrumentCode]);
  const tradeDirection = useTradeDirection();
  const now = useServerNow();
  const rankedQuotes = useMemo(
    () => rankQuotes(quoteLists.flat(), { tradeDirection, now }),
    [now, quoteLists, tradeDirection],
  );
  return { rankedQuotes, status };
}

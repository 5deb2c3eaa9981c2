import { useMemo } from 'react';

import type { LoadStatus } from '../../api/loadStatus';
import { selectShopFilter } from '../../modules/finder/finderSlice';
import { matchesShopFilter } from '../../modules/finder/matchesShopFilter';
import { useTradeDirection } from '../../modules/preferences/preferencesSlice';
import type { LocatedQuote } from '../../modules/quotes/locateQuotes';
import type { RankingOptions } from '../../modules/quotes/rankQuotes';
import { useLocatedQuotes } from '../../modules/quotes/useRankedQuotes';
import { useServerNow } from '../../modules/time/clockSlice';
import { useAppSelector } from '../../store/hooks';

interface FinderQuotes {
  /** One list per instrument code, narrowed by the shop filter. */
  quoteLists: LocatedQuote[][];
  status: LoadStatus;
  rankingOptions: RankingOptions;
}

export function useFinderQuotes(instrumentCodes: string[]): FinderQuotes {
  const { quoteLists, status, snapshotTime } = useLocatedQuotes(instrumentCodes);
  const filter = useAppSelector(selectShopFilter);
  const tradeDirection = useTradeDirection();
  const now = useServerNow();

  return useMemo(() => {
    const date = new Date(now);
    return {
      status,
      quoteLists: quoteLists.map((quotes) =>
        quotes.filter((quote) => matchesShopFilter(quote, filter, date)),
      ),
      // Cached quotes are judged as of their snapshot; otherwise all would be stale offline.
      rankingOptions: { tradeDirection, now: snapshotTime ?? now },
    };
  }, [filter, now, quoteLists, snapshotTime, status, tradeDirection]);
}

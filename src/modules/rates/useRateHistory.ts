import { useMemo } from 'react';

import { type HistoryRange, useListRatePointsQuery } from '../../api/generated';
import { getLoadStatus, type LoadStatus } from '../../api/loadStatus';
import { usePollingWhileVisible } from '../connection/usePollingWhileVisible';
import { calculateMid } from '../money/priceMath';
import { useRate } from './ratesSlice';

const HISTORY_POLLING_INTERVAL_MS = 5 * 60_000;

// A type alias, because victory-native requires an implicit index signature.
export type ChartPoint = { time: number; mid: number };

/** Returns the chart series of one instrument, with its last point following the live rate. */
export function useRateHistory(
  code: string,
  range: HistoryRange,
): { points: ChartPoint[]; status: LoadStatus } {
  const { currentData, isError } = useListRatePointsQuery(
    { code, range },
    usePollingWhileVisible(HISTORY_POLLING_INTERVAL_MS),
  );
  const rate = useRate(code);

  const points = useMemo(() => {
    const history = currentData ?? [];
    return history.map(({ ts, mid }, index) => ({
      time: Date.parse(ts),
      mid: rate && index === history.length - 1 ? calculateMid(rate) : mid,
    }));
  }, [currentData, rate]);

  return {
    points,
    status: getLoadStatus({ hasData: currentData !== undefined, hasError: isError }),
  };
}

/** Returns the lowest and highest value, widened for a flat series so that it is drawn centred. */
export function calculateValueDomain(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return min === max ? [min - 1, max + 1] : [min, max];
}

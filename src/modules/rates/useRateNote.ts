import type { MarketRate } from '../../api/generated';
import { joinDetails } from '../../components/joinDetails';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { useNumberFormat } from '../money/numberFormat';
import { calculateMid } from '../money/priceMath';
import { selectServerNow } from '../time/clockSlice';
import { formatTimestamp } from '../time/timeFormat';
import { selectIsDelayed } from './ratesSlice';

/** Returns what a rate shows besides its prices: the ounce's USD value, and a delayed rate's time. */
export function useRateNote(rate: MarketRate | undefined): string {
  const language = useLanguage();
  const { formatTotal } = useNumberFormat();
  const usdRate = useAppSelector((state) =>
    rate?.instrumentCode === 'OUNCE_GOLD' ? state.rates.byCode.USD : undefined,
  );
  const delayedTime = useAppSelector(
    (state) =>
      rate &&
      selectIsDelayed(state, Date.parse(rate.updatedAt)) &&
      formatTimestamp(rate.updatedAt, selectServerNow(state), language),
  );
  return joinDetails(
    rate && usdRate && `$${formatTotal(calculateMid(rate) / calculateMid(usdRate))}`,
    delayedTime,
  );
}

import { type BankRate, type Instrument, useListBankRatesQuery } from '../../api/generated';
import { getLoadStatus, type LoadStatus } from '../../api/loadStatus';
import { usePollingWhileVisible } from '../connection/usePollingWhileVisible';
import { PRICE_DECIMALS } from '../money/numberFormat';
import { roundDecimal } from '../money/priceMath';
import type { PricePair } from '../money/tradeDirection';
import { useTradeDirection } from '../preferences/preferencesSlice';
import { type Ranked, rankQuotes } from '../quotes/rankQuotes';
import { useServerNow } from '../time/clockSlice';

const BANK_RATE_POLLING_INTERVAL_MS = 20_000;

export type RankedBankRate = Ranked<BankRate & PricePair & { shopId: string; updatedAt: string }>;

interface BankRates {
  /** Best first for the user's trade direction. */
  rankedRates: RankedBankRate[];
  banksWithoutRate: BankRate[];
  status: LoadStatus;
}

export function useBankRates({ code, kind }: Instrument): BankRates {
  const tradeDirection = useTradeDirection();
  const now = useServerNow();
  const { currentData, isError } = useListBankRatesQuery(
    code,
    usePollingWhileVisible(BANK_RATE_POLLING_INTERVAL_MS),
  );
  const bankRates = currentData ?? [];

  const quotes = bankRates.flatMap(({ buy, sell, updatedAt, ...bank }) => {
    if (buy === null || sell === null || updatedAt === null) return [];
    // Rounded like shop quotes, so that a comparison matches the prices on screen.
    const decimalCount = PRICE_DECIMALS[kind];
    return {
      ...bank,
      shopId: bank.bankCode,
      updatedAt,
      buy: roundDecimal(buy, decimalCount),
      sell: roundDecimal(sell, decimalCount),
    };
  });
  return {
    rankedRates: rankQuotes(quotes, { tradeDirection, now }),
    banksWithoutRate: bankRates.filter((bankRate) => bankRate.updatedAt === null),
    status: getLoadStatus({ hasData: currentData !== undefined, hasError: isError }),
  };
}

import { getPriceSide, type PricePair, type TradeDirection } from '../money/tradeDirection';

export const QUOTE_MAX_AGE_MS = 30 * 60_000;

interface RankableQuote extends PricePair {
  shopId: string;
  updatedAt: string;
  distanceMeters?: number | null;
}

export interface RankingOptions {
  tradeDirection: TradeDirection;
  /** Server time in epoch milliseconds. */
  now: number;
}

export type Ranked<Quote> = Quote & {
  /** The side of the quote that applies to `tradeDirection`. */
  price: number;
  ageMs: number;
  isFresh: boolean;
};

export function isFreshAge(ageMs: number): boolean {
  return ageMs <= QUOTE_MAX_AGE_MS;
}

/** Sorts best first: fresh before stale, then by price, distance, newest quote and shop id. */
export function rankQuotes<Quote extends RankableQuote>(
  quotes: readonly Quote[],
  { tradeDirection, now }: RankingOptions,
): Ranked<Quote>[] {
  const priceSide = getPriceSide(tradeDirection);
  const priceOrder = tradeDirection === 'buy' ? 1 : -1;
  return quotes
    .map((quote) => {
      const ageMs = now - Date.parse(quote.updatedAt);
      // Object.assign, because a spread followed by new keys measures several times slower.
      return Object.assign({}, quote, {
        price: quote[priceSide],
        ageMs,
        isFresh: isFreshAge(ageMs),
      });
    })
    .sort(
      (left, right) =>
        Number(right.isFresh) - Number(left.isFresh) ||
        priceOrder * (left.price - right.price) ||
        (left.distanceMeters ?? 0) - (right.distanceMeters ?? 0) ||
        left.ageMs - right.ageMs ||
        (left.shopId < right.shopId ? -1 : 1),
    );
}

/** Returns the quote that holds the green star. A stale quote never does. */
export function getBestQuote<Quote extends { isFresh: boolean }>(
  rankedQuotes: readonly Quote[],
): Quote | undefined {
  return rankedQuotes[0]?.isFresh ? rankedQuotes[0] : undefined;
}

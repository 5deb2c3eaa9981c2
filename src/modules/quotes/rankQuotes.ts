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
  isFresh: boolean;
};

export function isFreshAge(ageMs: number): boolean {
  return ageMs <= QUOTE_MAX_AGE_MS;
}

/** The sort keys of a quote, calculated once. */
interface RankEntry<Quote> {
  quote: Quote;
  price: number;
  /** Lower is better in either direction. */
  cost: number;
  ageMs: number;
  isFresh: boolean;
}

function createRankEntry<Quote extends RankableQuote>(
  quote: Quote,
  { tradeDirection, now }: RankingOptions,
): RankEntry<Quote> {
  const price = quote[getPriceSide(tradeDirection)];
  const ageMs = now - Date.parse(quote.updatedAt);
  return {
    quote,
    price,
    cost: tradeDirection === 'buy' ? price : -price,
    ageMs,
    isFresh: isFreshAge(ageMs),
  };
}

function compareEntries(left: RankEntry<RankableQuote>, right: RankEntry<RankableQuote>): number {
  return (
    Number(right.isFresh) - Number(left.isFresh) ||
    left.cost - right.cost ||
    (left.quote.distanceMeters ?? 0) - (right.quote.distanceMeters ?? 0) ||
    left.ageMs - right.ageMs ||
    (left.quote.shopId < right.quote.shopId ? -1 : 1)
  );
}

/** Sorts best first: fresh before stale, then by price, distance, newest quote and shop id. */
export function rankQuotes<Quote extends RankableQuote>(
  quotes: readonly Quote[],
  options: RankingOptions,
): Ranked<Quote>[] {
  const entries = quotes.map((quote) => createRankEntry(quote, options)).sort(compareEntries);
  // Object.assign, because a spread followed by new keys measures several times slower.
  return entries.map(({ quote, price, isFresh }) => Object.assign({}, quote, { price, isFresh }));
}

/** Returns the quote that `rankQuotes` would put first, if it is fresh, without sorting. */
export function findBestQuote<Quote extends RankableQuote>(
  quotes: readonly Quote[],
  options: RankingOptions,
): Quote | undefined {
  let bestEntry: RankEntry<Quote> | undefined;
  for (const quote of quotes) {
    const entry = createRankEntry(quote, options);
    if (entry.isFresh && (!bestEntry || compareEntries(entry, bestEntry) < 0)) bestEntry = entry;
  }
  return bestEntry?.quote;
}

/** Returns the quote that holds the green star. A stale quote never does. */
export function getBestQuote<Quote extends { isFresh: boolean }>(
  rankedQuotes: readonly Quote[],
): Quote | undefined {
  return rankedQuotes[0]?.isFresh ? rankedQuotes[0] : undefined;
}

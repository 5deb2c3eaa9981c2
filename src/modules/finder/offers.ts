import type { Instrument } from '../../api/generated';
import { calculateTotal } from '../money/calculateTotal';
import type { LocatedQuote } from '../quotes/locateQuotes';
import { type RankingOptions, rankQuotes } from '../quotes/rankQuotes';
import type { LocatedShop } from '../shops/locateShops';

/** A valid amount of one instrument, with the quotes that pass the filter. */
export interface QuotedItem {
  instrument: Instrument;
  amount: number;
  quotes: LocatedQuote[];
}

export interface OfferLine {
  instrument: Instrument;
  amount: number;
  price: number;
  total: number;
}

/** What one shop charges or pays for the whole search. */
export interface Offer extends LocatedShop {
  lines: OfferLine[];
  total: number;
  updatedAt: string;
  isFresh: boolean;
}

export function createOfferLine({ instrument, amount }: QuotedItem, price: number): OfferLine {
  return { instrument, amount, price, total: calculateTotal(amount, price) };
}

export function rankItemOffers(item: QuotedItem, options: RankingOptions): Offer[] {
  return rankQuotes(item.quotes, options).map(
    ({ shop, distanceMeters, price, updatedAt, isFresh }) => {
      const line = createOfferLine(item, price);
      return { shop, distanceMeters, updatedAt, isFresh, total: line.total, lines: [line] };
    },
  );
}

export function findNearestOffer(offers: Offer[]): Offer | undefined {
  const minDistanceMeters = Math.min(...offers.map((offer) => offer.distanceMeters ?? Infinity));
  return offers.find((offer) => offer.distanceMeters === minDistanceMeters);
}

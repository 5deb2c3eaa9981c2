import type { Instrument } from '../../api/generated';
import { getPriceSide } from '../money/tradeDirection';
import type { LocatedQuote } from '../quotes/locateQuotes';
import { findBestQuote, isFreshAge, type RankingOptions, rankQuotes } from '../quotes/rankQuotes';
import {
  createOfferLine,
  type Offer,
  type OfferLine,
  type QuotedItem,
  rankItemOffers,
} from './offers';

export const MAX_BASKET_ITEM_COUNT = 10;

export interface BasketResult {
  /** The shops that have a fresh quote for every item, best first. */
  offers: Offer[];
  /** Each quoted item at its own best shop, as an offer of one line. */
  splitOffers: Offer[];
  splitTotal: number;
  /** The items that no shop has a fresh quote for. */
  unquotedInstruments: Instrument[];
  /** The items missing at the shop that has the most of them. Empty if there are `offers`. */
  uncoveredInstruments: Instrument[];
}

interface ShopBasket {
  oldestQuote: LocatedQuote;
  oldestAgeMs: number;
  lines: OfferLine[];
}

/** Sums in whole kuruş, which is exact. */
function sumTotals(lines: { total: number }[]): number {
  return lines.reduce((kurusCount, { total }) => kurusCount + Math.round(total * 100), 0) / 100;
}

function groupFreshLinesByShop(
  items: QuotedItem[],
  { tradeDirection, now }: RankingOptions,
): ShopBasket[] {
  const priceSide = getPriceSide(tradeDirection);
  const basketsByShopId = new Map<string, ShopBasket>();
  for (const item of items) {
    for (const quote of item.quotes) {
      const ageMs = now - Date.parse(quote.updatedAt);
      if (!isFreshAge(ageMs)) continue;
      const basket = basketsByShopId.get(quote.shopId) ?? {
        oldestQuote: quote,
        oldestAgeMs: ageMs,
        lines: [],
      };
      if (ageMs > basket.oldestAgeMs)
        Object.assign(basket, { oldestQuote: quote, oldestAgeMs: ageMs });
      basket.lines.push(createOfferLine(item, quote[priceSide]));
      basketsByShopId.set(quote.shopId, basket);
    }
  }
  return [...basketsByShopId.values()];
}

function rankBaskets(baskets: ShopBasket[], options: RankingOptions): Offer[] {
  // A basket ranks like a quote whose price is its total.
  const totalQuotes = baskets.map(
    ({ oldestQuote: { shopId, shop, distanceMeters, updatedAt }, lines }) => {
      const total = sumTotals(lines);
      return { shopId, shop, distanceMeters, updatedAt, lines, total, buy: total, sell: total };
    },
  );
  return rankQuotes(totalQuotes, options);
}

export function evaluateBasket(items: QuotedItem[], options: RankingOptions): BasketResult {
  const baskets = groupFreshLinesByShop(items, options);
  const maxLineCount = Math.max(0, ...baskets.map(({ lines }) => lines.length));
  const fullestBaskets = baskets.filter(({ lines }) => lines.length === maxLineCount);

  const splitOffers = items.flatMap((item) => {
    const bestQuote = findBestQuote(item.quotes, options);
    return bestQuote ? rankItemOffers({ ...item, quotes: [bestQuote] }, options) : [];
  });

  function listMissingInstruments(lines: OfferLine[]): Instrument[] {
    return items
      .map(({ instrument }) => instrument)
      .filter((instrument) => !lines.some((line) => line.instrument === instrument));
  }

  return {
    offers: maxLineCount === items.length ? rankBaskets(fullestBaskets, options) : [],
    splitOffers,
    splitTotal: sumTotals(splitOffers),
    unquotedInstruments: listMissingInstruments(splitOffers.flatMap(({ lines }) => lines)),
    uncoveredInstruments: listMissingInstruments(fullestBaskets[0]?.lines ?? []),
  };
}

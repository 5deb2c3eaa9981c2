import type { ShopQuote } from '../../api/generated';
import type { LocatedShop } from '../shops/locateShops';
import type { Ranked } from './rankQuotes';

export type LocatedQuote = ShopQuote & LocatedShop;
export type RankedQuote = Ranked<LocatedQuote>;

/** Attaches each quote's shop, and drops the quotes of shops that are not active. */
export function locateQuotes(
  quotes: ShopQuote[],
  locatedShops: Map<string, LocatedShop>,
): LocatedQuote[] {
  return quotes.flatMap((quote) => {
    const locatedShop = locatedShops.get(quote.shopId);
    return locatedShop ? Object.assign({}, quote, locatedShop) : [];
  });
}

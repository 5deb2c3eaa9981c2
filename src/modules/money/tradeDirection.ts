export const TRADE_DIRECTIONS = ['buy', 'sell'] as const;

/** What the user does. Prices are named from the shop's side, which does the opposite. */
export type TradeDirection = (typeof TRADE_DIRECTIONS)[number];

export interface PricePair {
  buy: number;
  sell: number;
}

export const PRICE_SIDES = ['buy', 'sell'] as const satisfies (keyof PricePair)[];

export function getOppositeSide(side: keyof PricePair): keyof PricePair {
  return side === 'buy' ? 'sell' : 'buy';
}

/** Returns the price that applies to the user: a buyer pays the shop's sell price. */
export function getPriceSide(tradeDirection: TradeDirection): keyof PricePair {
  return getOppositeSide(tradeDirection);
}

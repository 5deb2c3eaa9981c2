import { Big, type BigSource } from 'big.js';

import type { PricePair, TradeDirection } from './tradeDirection';

export function roundDecimal(value: BigSource, decimalCount: number): number {
  return Big(value).round(decimalCount, Big.roundHalfUp).toNumber();
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return Big(minuend).minus(subtrahend).toNumber();
}

export function calculateMid({ buy, sell }: PricePair): number {
  return Big(buy).plus(sell).div(2).toNumber();
}

export function calculateSpreadPct({ buy, sell }: PricePair): number {
  return Big(sell).minus(buy).div(sell).times(100).toNumber();
}

/** Returns what the user gains by trading at `total` instead of `otherTotal`. A loss is negative. */
export function calculateAdvantage(
  total: number,
  otherTotal: number,
  tradeDirection: TradeDirection,
): number {
  return tradeDirection === 'buy'
    ? subtractDecimals(otherTotal, total)
    : subtractDecimals(total, otherTotal);
}

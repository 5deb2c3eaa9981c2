import { Big } from 'big.js';

import { roundDecimal } from './priceMath';

/** Returns `amount` × `price` in TRY, calculated in decimal and rounded half up to kuruş. */
export function calculateTotal(amount: number, price: number): number {
  return roundDecimal(Big(amount).times(price), 2);
}

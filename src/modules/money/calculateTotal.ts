import { Big } from 'big.js';

/** Returns `amount` × `price` in TRY, calculated in decimal and rounded half up to kuruş. */
export function calculateTotal(amount: number, price: number): number {
  return Big(amount).times(price).round(2, Big.roundHalfUp).toNumber();
}

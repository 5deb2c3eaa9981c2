// Amounts are shown with at most six decimals, and a mid rate has at most seven.
const AMOUNT_SCALE = 1e6;
const PRICE_SCALE = 1e7;
const SCALED_KURUS = BigInt((AMOUNT_SCALE * PRICE_SCALE) / 100);
const SCALED_HALF_KURUS = SCALED_KURUS / BigInt(2);

/**
 * Returns `amount` × `price` in TRY, exact and rounded half up to kuruş. It uses scaled integers
 * rather than big.js, because a basket calls it for every item of every shop on each keystroke.
 */
export function calculateTotal(amount: number, price: number): number {
  const scaledTotal =
    BigInt(Math.round(amount * AMOUNT_SCALE)) * BigInt(Math.round(price * PRICE_SCALE));
  return Number((scaledTotal + SCALED_HALF_KURUS) / SCALED_KURUS) / 100;
}

import { Big } from 'big.js';

import type { InstrumentUnit } from '../../api/generated';
import { calculateTotal } from '../money/calculateTotal';
import { subtractDecimals } from '../money/priceMath';
import { AMOUNT_RULES } from './amountRules';

export type BudgetResult = { amount: number; change: number } | { missingTotal: number };

/** Returns the most that `budget` buys at `price`, or what it lacks for the smallest amount. */
export function spendBudget(budget: number, price: number, unit: InstrumentUnit): BudgetResult {
  const { min, max, decimalCount } = AMOUNT_RULES[unit];
  const amount = Math.min(
    Big(budget).div(price).round(decimalCount, Big.roundDown).toNumber(),
    max,
  );
  if (amount < min)
    return { missingTotal: Big(min).times(price).minus(budget).round(2, Big.roundUp).toNumber() };
  return { amount, change: subtractDecimals(budget, calculateTotal(amount, price)) };
}

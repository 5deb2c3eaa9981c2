import type { Instrument, InstrumentUnit } from '../../api/generated';
import type { FinderItem } from './finderSlice';

interface AmountRule {
  min: number;
  max: number;
  decimalCount: number;
  defaultAmount: number;
  presets: number[];
}

export const AMOUNT_RULES: Record<InstrumentUnit, AmountRule> = {
  unit: {
    min: 1,
    max: 1_000_000,
    decimalCount: 2,
    defaultAmount: 1000,
    presets: [100, 500, 1000, 5000],
  },
  piece: { min: 1, max: 1000, decimalCount: 0, defaultAmount: 1, presets: [1, 2, 5, 10] },
  gram: { min: 0.01, max: 10_000, decimalCount: 2, defaultAmount: 10, presets: [1, 10, 50, 100] },
  ounce: { min: 0.01, max: 10_000, decimalCount: 2, defaultAmount: 1, presets: [0.5, 1, 5, 10] },
};

export const LIRA_PRESETS = [5000, 10_000, 50_000, 100_000];

export function isValidAmount(amount: number | null, unit: InstrumentUnit): amount is number {
  const { min, max, decimalCount } = AMOUNT_RULES[unit];
  return (
    amount !== null &&
    amount >= min &&
    amount <= max &&
    (decimalCount > 0 || Number.isInteger(amount))
  );
}

export function createDefaultItem({ code, unit }: Instrument): FinderItem {
  return { instrumentCode: code, amount: AMOUNT_RULES[unit].defaultAmount };
}

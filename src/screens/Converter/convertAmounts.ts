import { Big } from 'big.js';

import { calculateTotal } from '../../modules/money/calculateTotal';
import { roundDecimal } from '../../modules/money/priceMath';

const CONVERTED_AMOUNT_DECIMALS = 4;

export type ConverterField = 'instrument' | 'lira';

/** The field that the user edited last. The other one is derived from it. */
export interface ConverterInput {
  field: ConverterField;
  amount: number | null;
}

export function convertAmounts(
  { field, amount }: ConverterInput,
  mid: number | undefined,
): Record<ConverterField, number | null> {
  const canConvert = amount !== null && mid !== undefined;
  if (field === 'instrument')
    return { instrument: amount, lira: canConvert ? calculateTotal(amount, mid) : null };
  return {
    lira: amount,
    instrument: canConvert ? roundDecimal(Big(amount).div(mid), CONVERTED_AMOUNT_DECIMALS) : null,
  };
}

import type { TextInputProps } from 'react-native';

import type { InstrumentKind } from '../../api/generated';
import { useLanguage } from '../../i18n/useLanguage';
import { PRICE_DECIMALS, useNumberFormat } from './numberFormat';
import { parsePrice } from './parsePrice';
import { roundDecimal } from './priceMath';
import { useNumberInput } from './useNumberInput';

interface PriceInputOptions {
  value: number | null;
  onChange: (price: number | null) => void;
  kind: InstrumentKind;
  /** Decides between the two readings of a text such as `34.109`. */
  referencePrice: number | undefined;
}

/** `useNumberInput` for a price, which is rounded to the precision that the app displays. */
export function usePriceInput({
  value,
  onChange,
  kind,
  referencePrice,
}: PriceInputOptions): TextInputProps {
  const language = useLanguage();
  const { formatPrice } = useNumberFormat();
  return useNumberInput({
    value,
    onChange,
    formatValue: (price) => formatPrice(price, kind),
    parseText(text) {
      const price = parsePrice(text, language, referencePrice);
      return price && roundDecimal(price, PRICE_DECIMALS[kind]);
    },
  });
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Instrument, InstrumentKind } from '../../../api/generated';
import { Caption } from '../../../components/AppText';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import type { PricePair } from '../../../modules/money/tradeDirection';
import { usePriceInput } from '../../../modules/money/usePriceInput';
import { useRate } from '../../../modules/rates/ratesSlice';
import { CellInput } from '../components/CellInput';

const CELL_WIDTHS: Record<InstrumentKind, number> = { currency: 72, gold: 82 };

interface PriceCellProps {
  instrument: Instrument;
  side: keyof PricePair;
  value: number | null;
  isEdited: boolean;
  isInvalid: boolean;
  onChange: (price: number | null) => void;
}

export function PriceCell({
  instrument,
  side,
  value,
  isEdited,
  isInvalid,
  onChange,
}: PriceCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useNumberFormat();
  const { title } = useInstrumentLabels(instrument);
  const { kind } = instrument;
  const marketPrice = useRate(instrument.code)?.[side];
  // The value at the moment of focus, so that a live update cannot change the field being edited.
  const [focused, setFocused] = useState<{ value: number | null } | null>(null);
  const inputProps = usePriceInput({
    value: focused && !isEdited ? focused.value : value,
    kind,
    referencePrice: marketPrice,
    onChange(price) {
      setFocused(null);
      onChange(price);
    },
  });

  return (
    <View style={styles.cell}>
      <CellInput
        {...inputProps}
        aria-label={`${title} ${t(`market.side.${side}`)}`}
        placeholder="–"
        width={CELL_WIDTHS[kind]}
        isEdited={isEdited}
        isInvalid={isInvalid}
        onFocus={() => setFocused({ value })}
        onBlur={(event) => {
          setFocused(null);
          inputProps.onBlur?.(event);
        }}
      />
      {marketPrice && (
        <Caption
          aria-label={`${t(`instrumentDetail.marketPrice.${side}`)} ${formatPrice(marketPrice, kind)}`}
          maxFontSizeMultiplier={1.4}
        >
          {formatPrice(marketPrice, kind)}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', gap: 1 } });

import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../../api/generated';
import { AMOUNT_RULES, isValidAmount } from '../../../modules/finder/amountRules';
import { type FinderItem, finderItemChanged } from '../../../modules/finder/finderSlice';
import { InstrumentPicker } from '../../../modules/instruments/InstrumentPicker';
import { AmountField } from '../../../modules/money/AmountField';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { useAppDispatch } from '../../../store/hooks';

interface ItemFieldProps {
  index: number;
  instrument: Instrument;
  amount: number | null;
  /** The codes of all items when this field is part of a basket. */
  basketCodes?: string[];
}

export function ItemField({
  index,
  instrument,
  amount,
  basketCodes,
  children,
}: PropsWithChildren<ItemFieldProps>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatAmount } = useNumberFormat();
  const { min, max } = AMOUNT_RULES[instrument.unit];
  const errorMessage = t(
    instrument.unit === 'piece' ? 'finder.pieceCountError' : 'finder.amountError',
    { min: formatAmount(min), max: formatAmount(max) },
  );

  function changeItem(item: FinderItem): void {
    dispatch(finderItemChanged({ index, item }));
  }

  function changeInstrument({ code, unit }: Instrument): void {
    // 1,000 dollars must not turn into 1,000 coins.
    changeItem({
      instrumentCode: code,
      amount: unit === instrument.unit ? amount : AMOUNT_RULES[unit].defaultAmount,
    });
  }

  return (
    <AmountField
      label={t(`finder.amountLabel.${instrument.unit}`)}
      amount={amount}
      onChange={(newAmount) => changeItem({ instrumentCode: instrument.code, amount: newAmount })}
      errorMessage={isValidAmount(amount, instrument.unit) ? undefined : errorMessage}
    >
      <InstrumentPicker
        instrument={instrument}
        excludedCodes={basketCodes}
        onSelect={changeInstrument}
      />
      {children}
    </AmountField>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useLanguage } from '../../../i18n/useLanguage';
import { AMOUNT_RULES, createDefaultItem, LIRA_PRESETS } from '../../../modules/finder/amountRules';
import { budgetChanged, finderItemChanged } from '../../../modules/finder/finderSlice';
import { formatQuantity } from '../../../modules/instruments/instrumentLabels';
import { InstrumentPicker } from '../../../modules/instruments/InstrumentPicker';
import { AmountField } from '../../../modules/money/AmountField';
import { AmountPresets } from '../../../modules/money/AmountPresets';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { useAppDispatch } from '../../../store/hooks';

export function BudgetFields({
  instrument,
  budget,
}: {
  instrument: Instrument;
  budget: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const changeBudget = (newBudget: number | null): void => void dispatch(budgetChanged(newBudget));
  return (
    <>
      <AmountField
        label={t('budget.label')}
        amount={budget}
        onChange={changeBudget}
        errorMessage={budget ? undefined : t('budget.invalid')}
      >
        <InstrumentPicker
          instrument={instrument}
          onSelect={(newInstrument) =>
            dispatch(finderItemChanged({ index: 0, item: createDefaultItem(newInstrument) }))
          }
        />
      </AmountField>
      <AmountPresets presets={LIRA_PRESETS} amount={budget} onSelect={changeBudget} />
    </>
  );
}

interface BudgetPurchaseProps {
  instrument: Instrument;
  amount: number;
  change: number;
}

export function BudgetPurchase({ instrument, amount, change }: BudgetPurchaseProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatLira } = useNumberFormat();
  return (
    <View accessible>
      <Caption>{t('budget.buys')}</Caption>
      <AppText variant="title" color="positive">
        {formatQuantity(amount, instrument, language, t)}
      </AppText>
      <AppText variant="labelStrong">{t('budget.change', { amount: formatLira(change) })}</AppText>
    </View>
  );
}

interface BudgetShortfallProps {
  instrument: Instrument;
  budget: number;
  missingTotal: number;
}

export function BudgetShortfall({
  instrument,
  budget,
  missingTotal,
}: BudgetShortfallProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { formatLira } = useNumberFormat();
  const quantity = formatQuantity(AMOUNT_RULES[instrument.unit].min, instrument, language, t);
  return (
    <EmptyState
      icon="wallet"
      title={t('budget.tooSmallTitle', { amount: formatLira(missingTotal) })}
      message={t('budget.tooSmallMessage', { quantity })}
      action={{
        label: t('budget.raise'),
        onPress: () => dispatch(budgetChanged(Math.ceil(budget + missingTotal))),
      }}
    />
  );
}

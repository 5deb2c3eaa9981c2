import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../api/generated';
import { joinDetails } from '../../components/joinDetails';
import type { Language } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { NUMBER_FORMATS } from '../money/numberFormat';

export interface InstrumentLabels {
  /** "US Dollar", "Quarter Gold" */
  name: string;
  /** "USD", "Quarter Gold" */
  title: string;
  /** "US Dollar", "1.75 g · 22 karat" */
  subtitle: string;
  /** "USD", "piece" */
  unit: string;
}

export function getInstrumentLabels(
  instrument: Instrument,
  language: Language,
  t: TFunction,
): InstrumentLabels {
  const { code, unit, weightGrams, karat } = instrument;
  const name = language === 'tr' ? instrument.nameTr : instrument.nameEn;
  if (unit === 'unit') return { name, title: code, subtitle: name, unit: code };

  const subtitle = joinDetails(
    weightGrams !== null && `${NUMBER_FORMATS[language].formatTotal(weightGrams)} g`,
    karat !== null && t('market.karat', { karat }),
  );
  return { name, title: name, subtitle, unit: t(`market.unit.${unit}`) };
}

export function useInstrumentLabels(instrument: Instrument): InstrumentLabels {
  return getInstrumentLabels(instrument, useLanguage(), useTranslation().t);
}

/** "1,000 USD", "30 g 22K Bracelet", "10 × Quarter Gold" */
export function formatQuantity(
  amount: number,
  instrument: Instrument,
  language: Language,
  t: TFunction,
): string {
  const { unit } = instrument;
  const amountText = NUMBER_FORMATS[language].formatAmount(amount);
  const quantity =
    unit === 'unit' ? amountText : t(`market.quantity.${unit}`, { amount: amountText });
  return `${quantity} ${getInstrumentLabels(instrument, language, t).title}`;
}

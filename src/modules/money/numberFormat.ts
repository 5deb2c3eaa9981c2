import type { InstrumentKind } from '../../api/generated';
import type { Language } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { roundDecimal } from './priceMath';

export const PRICE_DECIMALS: Record<InstrumentKind, number> = { currency: 4, gold: 2 };

const LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-US' };

// Constructing an Intl.NumberFormat is slow on Hermes.
const intlFormats = new Map<string, Intl.NumberFormat>();

function formatDecimal(
  value: number,
  language: Language,
  minimumFractionDigits: number,
  maximumFractionDigits = minimumFractionDigits,
): string {
  const key = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
  const intlFormat =
    intlFormats.get(key) ??
    new Intl.NumberFormat(LOCALES[language], { minimumFractionDigits, maximumFractionDigits });
  intlFormats.set(key, intlFormat);
  // Rounded first, because the platforms' Intl implementations disagree on ties.
  return intlFormat.format(roundDecimal(value, maximumFractionDigits));
}

/** Formats the magnitude of `value` and prefixes + or −. Zero has no sign. */
export function formatWithSign(
  value: number,
  formatMagnitude: (magnitude: number) => string,
): string {
  const sign = value > 0 ? '+' : '−';
  return (value === 0 ? '' : sign) + formatMagnitude(Math.abs(value));
}

export interface NumberFormat {
  /** A quantity, with only the decimals that it has. */
  formatAmount: (amount: number) => string;
  formatTotal: (total: number) => string;
  formatLira: (total: number) => string;
  formatPrice: (price: number, kind: InstrumentKind) => string;
  formatPercent: (percent: number, decimalCount?: number) => string;
  formatDistance: (distanceMeters: number) => string;
}

function createNumberFormat(language: Language): NumberFormat {
  return {
    formatAmount: (amount) => formatDecimal(amount, language, 0, 6),
    formatTotal: (total) => formatDecimal(total, language, 2),
    formatLira: (total) => `₺${formatDecimal(total, language, 2)}`,
    formatPrice: (price, kind) => formatDecimal(price, language, PRICE_DECIMALS[kind]),
    formatPercent(percent, decimalCount = 2) {
      const digits = formatDecimal(percent, language, decimalCount);
      return language === 'tr' ? `%${digits}` : `${digits}%`;
    },
    formatDistance(distanceMeters) {
      const roundedMeters = Math.round(distanceMeters / 10) * 10;
      return roundedMeters < 1000
        ? `${roundedMeters} m`
        : `${formatDecimal(distanceMeters / 1000, language, 1)} km`;
    },
  };
}

export const NUMBER_FORMATS: Record<Language, NumberFormat> = {
  tr: createNumberFormat('tr'),
  en: createNumberFormat('en'),
};

export function useNumberFormat(): NumberFormat {
  return NUMBER_FORMATS[useLanguage()];
}

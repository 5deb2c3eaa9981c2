import type { Language } from '../../i18n/language';
import { parseAmount } from './parseAmount';

/** Like `parseAmount`, but where `text` has two readings, takes the one nearer `referencePrice`. */
export function parsePrice(
  text: string,
  language: Language,
  referencePrice: number | undefined,
): number | null {
  const reading = parseAmount(text, language);
  const otherReading = parseAmount(text, language === 'tr' ? 'en' : 'tr');
  if (!reading || !otherReading || !referencePrice) return reading;

  // The readings differ by a factor of 1,000, so nearness is a ratio.
  const measureDistance = (price: number): number => Math.abs(Math.log(price / referencePrice));
  return measureDistance(otherReading) < measureDistance(reading) ? otherReading : reading;
}

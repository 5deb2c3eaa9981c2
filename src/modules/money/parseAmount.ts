import type { Language } from '../../i18n/language';

const GROUPING_MARKS: Record<Language, string> = { tr: '.', en: ',' };

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Captures the grouped integer part, its grouping mark, and the decimal part if there is one.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;

/** Parses a non-negative number without grouping, with either separator as its decimal mark. */
export function parseUngroupedNumber(text: string): number | null {
  const trimmedText = text.trim();
  return UNGROUPED_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/**
 * Parses a non-negative number as typed on a keypad that offers only one separator.
 * A single kind of separator is grouping only if it is the language's grouping mark (or a space)
 * and forms valid groups of three. With both kinds present, the last is the decimal mark.
 */
export function parseAmount(text: string, language: Language): number | null {
  const [, integerPart, groupingMark, decimalPart = ''] = GROUPED_PATTERN.exec(text.trim()) ?? [];
  const isGrouped =
    decimalPart !== '' || groupingMark === GROUPING_MARKS[language] || groupingMark?.trim() === '';
  return parseUngroupedNumber(
    integerPart && isGrouped ? integerPart.replace(/\D/g, '') + decimalPart : text,
  );
}

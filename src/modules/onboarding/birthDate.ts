import { isExists } from 'date-fns/isExists';

import { formatIstanbulTime } from '../time/timeFormat';

const MIN_AGE_YEARS = 18;
const MIN_BIRTH_YEAR = 1900;

export type BirthDateError = 'incomplete' | 'impossible' | 'future';

function getIstanbulIsoDate(now: number): string {
  return formatIstanbulTime(now, 'yyyy-MM-dd', 'en');
}

/** Converts `DD.MM.YYYY` to `YYYY-MM-DD`. */
export function convertToIsoDate(text: string): string {
  return text.split('.').reverse().join('-');
}

export function findBirthDateError(text: string, now: number): BirthDateError | null {
  if (!/^\d\d\.\d\d\.\d{4}$/.test(text)) return 'incomplete';
  const [day = 0, month = 0, year = 0] = text.split('.').map(Number);
  if (year < MIN_BIRTH_YEAR || !isExists(year, month - 1, day)) return 'impossible';
  return convertToIsoDate(text) > getIstanbulIsoDate(now) ? 'future' : null;
}

/** Compares ISO dates as text, so a person born on 29 February comes of age on 1 March. */
export function isAdult(isoBirthDate: string, now: number): boolean {
  const adulthoodDate = `${Number(isoBirthDate.slice(0, 4)) + MIN_AGE_YEARS}${isoBirthDate.slice(4)}`;
  return adulthoodDate <= getIstanbulIsoDate(now);
}

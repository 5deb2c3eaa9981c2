import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';

// Hermes cannot resolve the zone name Europe/Istanbul. The offset has been fixed since 2016.
const ISTANBUL_OFFSET = '+03:00';
const DATE_LOCALES = { tr, en: enGB };

type Timestamp = number | string;

export function toIstanbulDate(timestamp: Timestamp): TZDate {
  return new TZDate(new Date(timestamp), ISTANBUL_OFFSET);
}

export function formatIstanbulTime(
  timestamp: Timestamp,
  pattern: string,
  language: Language,
): string {
  return format(toIstanbulDate(timestamp), pattern, { locale: DATE_LOCALES[language] });
}

/** Returns the Istanbul time of day, preceded by the date unless that is today's. */
export function formatTimestamp(
  timestamp: Timestamp,
  now: number,
  language: Language,
  todayPattern = 'HH:mm',
): string {
  const isToday = isSameDay(toIstanbulDate(timestamp), toIstanbulDate(now));
  return formatIstanbulTime(timestamp, isToday ? todayPattern : 'd MMM HH:mm', language);
}

export function formatAge(timestamp: string, now: number, t: TFunction): string {
  const minuteCount = Math.floor((now - Date.parse(timestamp)) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('time.justNow');
  if (hourCount < 1) return t('time.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return t('time.hoursAgo', { count: hourCount });
  return t('time.daysAgo', { count: Math.floor(hourCount / 24) });
}

export function formatLongDate(timestamp: Timestamp, language: Language): string {
  return formatIstanbulTime(timestamp, 'd MMMM yyyy', language);
}

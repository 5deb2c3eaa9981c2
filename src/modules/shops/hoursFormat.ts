import { getISODay } from 'date-fns/getISODay';
import type { TFunction } from 'i18next';

import type { DayHours } from '../../api/generated';
import type { Language } from '../../i18n/language';
import { formatIstanbulTime, toIstanbulDate } from '../time/timeFormat';

/** Returns the `DayHours.day` of `now` in Istanbul. */
export function getIstanbulDay(now: number): number {
  return getISODay(toIstanbulDate(now)) - 1;
}

export function formatDayName(day: number, language: Language): string {
  // 1 January 2024 is a Monday.
  return formatIstanbulTime(Date.UTC(2024, 0, 1 + day), 'EEEE', language);
}

export function formatDayHours({ open, close, closed }: DayHours, t: TFunction): string {
  if (closed) return t('shop.closed');
  return open === close ? t('shop.allDay') : `${open}–${close}`;
}

import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayHours } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n/useLanguage';
import type { TextVariant } from '../../theme/typography';
import { useServerNow } from '../time/clockSlice';
import { formatIstanbulTime, toIstanbulDate } from '../time/timeFormat';
import { getNextClosingTime, getNextOpeningTime, isShopOpen } from './openingHours';

interface OpenStatusProps {
  hours: DayHours[];
  /** Adds the next closing or opening time. */
  isDetailed?: boolean;
  variant?: TextVariant;
}

/** Inline text: green while the shop is open. */
export function OpenStatus({
  hours,
  isDetailed = false,
  variant = 'captionStrong',
}: OpenStatusProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useServerNow();
  const isOpen = isShopOpen(hours, new Date(now));

  function describeOpenShop(): string {
    if (!isDetailed) return t('shop.open');
    const closingTime = getNextClosingTime(hours, now);
    return closingTime
      ? t('shop.openUntil', { time: formatIstanbulTime(closingTime, 'HH:mm', language) })
      : t('shop.openAllDay');
  }

  function describeClosedShop(): string {
    const openingTime = isDetailed && getNextOpeningTime(hours, now);
    if (!openingTime) return t('shop.closed');
    const pattern = isSameDay(toIstanbulDate(openingTime), toIstanbulDate(now))
      ? 'HH:mm'
      : 'EEE HH:mm';
    return t('shop.opensAt', { time: formatIstanbulTime(openingTime, pattern, language) });
  }

  return (
    <AppText variant={variant} color={isOpen ? 'positive' : 'textSecondary'}>
      {isOpen ? describeOpenShop() : describeClosedShop()}
    </AppText>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectIsFeedDelayed, selectLastRateTime } from '../rates/ratesSlice';
import { selectServerNow } from '../time/clockSlice';
import { formatTimestamp } from '../time/timeFormat';
import { useIsOffline } from './connectionSlice';

/** Shown while the app is offline or the market feed is silent. `note` follows the time. */
export function ConnectionBanner({ note }: { note?: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const updateTime = useAppSelector((state) => {
    const lastUpdateTime = (isOffline || selectIsFeedDelayed(state)) && selectLastRateTime(state);
    return lastUpdateTime && formatTimestamp(lastUpdateTime, selectServerNow(state), language);
  });
  if (!updateTime) return null;

  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'time-outline'}
      title={t(isOffline ? 'connection.offline' : 'connection.feedDelayed')}
      message={t('connection.lastUpdated', { time: updateTime }) + (note ? `. ${note}` : '')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePermissionStatus } from '../permissions/permissionsSlice';
import { activatePush, selectIsPushActive } from './pushPermission';

/** Explains why this phone gets no notifications, and offers the way to turn them on. */
export function PushNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPushActive = useAppSelector(selectIsPushActive);
  const isDenied = usePermissionStatus('notifications') === 'denied';
  if (isPushActive) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      message={t('notifications.inactive')}
      action={{
        label: t(isDenied ? 'common.openSettings' : 'notifications.turnOn'),
        onPress: () => dispatch(activatePush()),
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePermissionStatus } from '../permissions/permissionsSlice';
import { locateDevice } from './locationSlice';

/** Explains why the position is missing, if the user refused it or it could not be read. */
export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const isDenied = usePermissionStatus('location') === 'denied';
  const isUnavailable = useAppSelector((state) => state.location.isUnavailable);
  if (!isDenied && !isUnavailable) return null;

  const action = isDenied
    ? { label: t('common.openSettings'), onPress: () => permissions.openSettings('location') }
    : { label: t('common.retry'), onPress: () => dispatch(locateDevice({ shouldPrompt: true })) };
  return (
    <Banner
      icon="location-outline"
      tone="neutral"
      message={t(isDenied ? 'location.denied' : 'location.unavailable')}
      action={action}
    />
  );
}

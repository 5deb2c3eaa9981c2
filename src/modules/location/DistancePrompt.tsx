import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppDispatch } from '../../store/hooks';
import { usePermissionStatus } from '../permissions/permissionsSlice';
import { locateDevice } from './locationSlice';

/** Offers the location permission beside a list of shops, until the user has decided. */
export function DistancePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (usePermissionStatus('location') !== 'undetermined') return null;

  return (
    <Banner
      icon="location-outline"
      tone="neutral"
      message={t('location.prompt')}
      action={{
        label: t('location.useLocation'),
        onPress: () => dispatch(locateDevice({ shouldPrompt: true })),
      }}
    />
  );
}

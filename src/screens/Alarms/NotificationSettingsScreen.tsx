import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { useInstruments } from '../../modules/instruments/catalogueSlice';
import { usePermissionStatus } from '../../modules/permissions/permissionsSlice';
import { pushPreferenceChanged } from '../../modules/preferences/preferencesSlice';
import { PushNotice } from '../../modules/push/PushNotice';
import { activatePush, selectIsPushActive } from '../../modules/push/pushPermission';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SpikeAlertRows } from './components/SpikeAlertRows';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const instruments = useInstruments();
  const isPushActive = useAppSelector(selectIsPushActive);
  const isDenied = usePermissionStatus('notifications') === 'denied';
  return (
    <Screen title={t('notifications.title')}>
      <ScrollContent>
        {isDenied && <PushNotice />}
        <RowGroup>
          <ToggleRow
            icon="notifications-outline"
            label={t('notifications.onThisPhone')}
            description={t('notifications.description')}
            isChecked={isPushActive}
            onChange={(isChecked) =>
              isChecked ? dispatch(activatePush()) : dispatch(pushPreferenceChanged(false))
            }
          />
        </RowGroup>
        <SectionHeader icon="flash" tone="gold" title={t('alarms.spikes')}>
          <Caption>{t('alarms.spikeFrequency')}</Caption>
        </SectionHeader>
        <SpikeAlertRows instruments={instruments} />
      </ScrollContent>
    </Screen>
  );
}

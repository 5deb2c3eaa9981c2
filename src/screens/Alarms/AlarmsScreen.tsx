import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm, Instrument } from '../../api/generated';
import { Caption } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { MAX_ACTIVE_ALARM_COUNT } from '../../modules/alarms/alarmRules';
import {
  selectActiveAlarms,
  selectAlarmData,
  selectAlarms,
} from '../../modules/alarms/alarmSelectors';
import { AlarmSheet } from '../../modules/alarms/AlarmSheet';
import { syncAlarms } from '../../modules/alarms/syncAlarms';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { useInstruments } from '../../modules/instruments/catalogueSlice';
import { usePermissionStatus } from '../../modules/permissions/permissionsSlice';
import { PushNotice } from '../../modules/push/PushNotice';
import { MarketDataFallbackScreen } from '../../modules/rates/MarketDataFallback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AlarmCard } from './components/AlarmCard';
import { SpikeAlertRows } from './components/SpikeAlertRows';

// Always listed, so that the switches are within reach before the user has chosen any.
const SUGGESTED_SPIKE_CODES = ['USD', 'EUR', 'GRAM_GOLD'];

export function AlarmsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const instruments = useInstruments();
  const alarms = useAppSelector(selectAlarms);
  const activeCount = useAppSelector(selectActiveAlarms).length;
  const { isSpikeAlertEnabledByCode } = useAppSelector(selectAlarmData);
  const isPushDenied = usePermissionStatus('notifications') === 'denied';
  const [form, setForm] = useState<{ initialInstrument: Instrument; alarm?: Alarm } | null>(null);
  const [firstInstrument] = instruments;
  if (!firstInstrument) return <MarketDataFallbackScreen title={t('tabs.Alarms')} leading={null} />;

  const openEmptyForm = (): void => setForm({ initialInstrument: firstInstrument });
  const spikeInstruments = instruments.filter(
    ({ code }) => SUGGESTED_SPIKE_CODES.includes(code) || isSpikeAlertEnabledByCode[code],
  );
  const expectsNotifications =
    activeCount > 0 || Object.values(isSpikeAlertEnabledByCode).includes(true);

  return (
    <Screen
      title={t('tabs.Alarms')}
      leading={null}
      trailing={<IconButton icon="add" label={t('alarms.new')} onPress={openEmptyForm} />}
    >
      <ScrollContent onRefresh={() => dispatch(syncAlarms())}>
        <ConnectionBanner />
        {(expectsNotifications || isPushDenied) && <PushNotice />}
        <SectionHeader icon="flag" title={t('alarms.targets')}>
          <Caption>
            {t('alarms.activeCount', { activeCount, limit: MAX_ACTIVE_ALARM_COUNT })}
          </Caption>
        </SectionHeader>
        {alarms.map((alarm) => {
          const instrument = instruments.find(({ code }) => code === alarm.instrumentCode);
          return (
            instrument && (
              <AlarmCard
                key={alarm.id}
                alarm={alarm}
                instrument={instrument}
                onPress={() => setForm({ initialInstrument: instrument, alarm })}
              />
            )
          );
        })}
        {alarms.length === 0 && (
          <RowGroup>
            <EmptyState
              icon="notifications"
              title={t('alarms.emptyTitle')}
              message={t('alarms.emptyMessage')}
              action={{ label: t('alarms.create'), onPress: openEmptyForm }}
            />
          </RowGroup>
        )}
        <SectionHeader icon="flash" tone="gold" title={t('alarms.spikes')}>
          <TextButton
            label={t('common.all')}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </SectionHeader>
        <SpikeAlertRows instruments={spikeInstruments} />
      </ScrollContent>
      {form && <AlarmSheet {...form} onClose={() => setForm(null)} />}
    </Screen>
  );
}

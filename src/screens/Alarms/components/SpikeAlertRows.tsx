import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import { RowGroup } from '../../../components/Card';
import { Toggle } from '../../../components/Toggle';
import { setSpikeAlert } from '../../../modules/alarms/alarmEdits';
import { selectAlarmData, selectOwnQueue } from '../../../modules/alarms/alarmSelectors';
import { InstrumentIdentity } from '../../../modules/instruments/InstrumentIdentity';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { layout } from '../../../theme/layout';

function SpikeAlertRow({ instrument }: { instrument: Instrument }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name } = useInstrumentLabels(instrument);
  const isEnabled = useAppSelector(
    (state) => selectAlarmData(state).isSpikeAlertEnabledByCode[instrument.code] ?? false,
  );
  const isQueued = useAppSelector((state) =>
    selectOwnQueue(state).some(
      (edit) => 'subscription' in edit && edit.subscription.instrumentCode === instrument.code,
    ),
  );
  return (
    <View style={layout.listRow}>
      <InstrumentIdentity
        instrument={instrument}
        subtitle={t(isQueued ? 'alarms.notSynced' : `alarms.spikeThreshold.${instrument.kind}`)}
      />
      <Toggle
        label={t('alarms.spikeSwitch', { name })}
        isChecked={isEnabled}
        onChange={(enabled) => dispatch(setSpikeAlert(instrument.code, enabled))}
      />
    </View>
  );
}

export function SpikeAlertRows({ instruments }: { instruments: Instrument[] }): ReactElement {
  return (
    <RowGroup>
      {instruments.map((instrument) => (
        <SpikeAlertRow key={instrument.code} instrument={instrument} />
      ))}
    </RowGroup>
  );
}

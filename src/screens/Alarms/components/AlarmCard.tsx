import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alarm, Instrument } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { joinDetails } from '../../../components/joinDetails';
import { ProgressBar } from '../../../components/ProgressBar';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n/useLanguage';
import { saveAlarm } from '../../../modules/alarms/alarmEdits';
import { calculateRemainingPct } from '../../../modules/alarms/alarmRules';
import { selectOwnQueue } from '../../../modules/alarms/alarmSelectors';
import { InstrumentIcon } from '../../../modules/instruments/InstrumentIcon';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { useRate } from '../../../modules/rates/ratesSlice';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatTimestamp } from '../../../modules/time/timeFormat';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { GAP } from '../../../theme/layout';

// The distance to the target at which the progress bar starts to fill.
const PROGRESS_RANGE_PCT = 5;

interface AlarmCardProps {
  alarm: Alarm;
  instrument: Instrument;
  onPress: () => void;
}

export function AlarmCard({ alarm, instrument, onPress }: AlarmCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const now = useServerNow();
  const { formatPrice, formatPercent } = useNumberFormat();
  const { title } = useInstrumentLabels(instrument);
  const rate = useRate(instrument.code);
  const isQueued = useAppSelector((state) =>
    selectOwnQueue(state).some((edit) => 'alarm' in edit && edit.alarm.id === alarm.id),
  );
  const { side, direction, state, triggeredAt } = alarm;
  const remainingPct = rate && state !== 'triggered' ? calculateRemainingPct(alarm, rate) : null;

  const conditionText = t(
    `alarms.${state === 'triggered' ? 'reachedCondition' : 'condition'}.${direction}`,
    { side: t(`market.side.${side}`), target: formatPrice(alarm.target, instrument.kind) },
  );
  const statusText = joinDetails(
    rate && t('alarms.now', { price: formatPrice(rate[side], instrument.kind) }),
    remainingPct !== null && t('alarms.remaining', { percent: formatPercent(remainingPct) }),
    state === 'paused' && t('alarms.paused'),
  );

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <InstrumentIcon instrumentCode={instrument.code} />
        <View style={styles.texts}>
          <View>
            <AppText variant="bodyStrong">{title}</AppText>
            <Caption variant="label">
              {joinDetails(
                conditionText,
                triggeredAt && formatTimestamp(triggeredAt, now, language),
              )}
            </Caption>
          </View>
          {state === 'active' && remainingPct !== null && (
            <ProgressBar fraction={Math.max(0, 1 - remainingPct / PROGRESS_RANGE_PCT)} />
          )}
          <Caption>{statusText}</Caption>
          {isQueued && (
            <AppText variant="captionStrong" color="accentText">
              {t('alarms.notSynced')}
            </AppText>
          )}
        </View>
      </Touchable>
      {state === 'triggered' ? (
        <Badge tone="positive" label={t('alarms.reached')} />
      ) : (
        <Toggle
          label={joinDetails(title, conditionText)}
          isChecked={state === 'active'}
          onChange={(isActive) =>
            dispatch(saveAlarm({ ...alarm, state: isActive ? 'active' : 'paused' }))
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', gap: GAP },
  texts: { flex: 1, gap: 6 },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryRange, Instrument } from '../../../api/generated';
import { Caption } from '../../../components/AppText';
import { Chip, ChipGroup } from '../../../components/Chip';
import { joinDetails } from '../../../components/joinDetails';
import { Skeleton } from '../../../components/Skeleton';
import { TextButton } from '../../../components/TextButton';
import { useLanguage } from '../../../i18n/useLanguage';
import { useRefetch } from '../../../modules/connection/refetchQueries';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { type ChartPoint, useRateHistory } from '../../../modules/rates/useRateHistory';
import { formatIstanbulTime } from '../../../modules/time/timeFormat';
import { layout } from '../../../theme/layout';
import { CHART_HEIGHT, PriceChart } from './PriceChart';

const HISTORY_RANGES: HistoryRange[] = ['4H', '1D', '1W', '1M', '3M', '1Y'];
const TIME_PATTERNS: Record<HistoryRange, string> = {
  '4H': 'HH:mm',
  '1D': 'HH:mm',
  '1W': 'd MMM HH:mm',
  '1M': 'd MMM HH:mm',
  '3M': 'd MMM',
  '1Y': 'd MMM yyyy',
};

export function PriceHistory({ instrument }: { instrument: Instrument }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const refetch = useRefetch();
  const { formatPrice } = useNumberFormat();
  const [range, setRange] = useState<HistoryRange>('1D');
  const { points, status } = useRateHistory(instrument.code, range);

  function describePoint({ time, mid }: ChartPoint): string {
    return joinDetails(
      formatPrice(mid, instrument.kind),
      formatIstanbulTime(time, TIME_PATTERNS[range], language),
    );
  }

  function renderChart(): ReactElement {
    if (status === 'loading') return <Skeleton height={CHART_HEIGHT} />;
    if (status === 'error') {
      return (
        <>
          <Caption align="center">{t('instrumentDetail.historyError')}</Caption>
          <TextButton label={t('common.retry')} onPress={refetch} />
        </>
      );
    }
    if (points.length < 2)
      return <Caption align="center">{t('instrumentDetail.noHistory')}</Caption>;

    const mids = points.map((point) => point.mid);
    return (
      <>
        <PriceChart points={points} describePoint={describePoint} />
        <View style={layout.splitRow}>
          <Caption>
            {t('instrumentDetail.low', { price: formatPrice(Math.min(...mids), instrument.kind) })}
          </Caption>
          <Caption>
            {t('instrumentDetail.high', { price: formatPrice(Math.max(...mids), instrument.kind) })}
          </Caption>
        </View>
      </>
    );
  }

  return (
    <>
      <View style={styles.chartArea}>{renderChart()}</View>
      <ChipGroup>
        {HISTORY_RANGES.map((value) => (
          <Chip
            key={value}
            isNarrow
            label={t(`instrumentDetail.range.${value}`)}
            isSelected={value === range}
            onPress={() => setRange(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

// The same height in every state, so that the range chips stay under the user's finger.
const styles = StyleSheet.create({
  chartArea: { minHeight: CHART_HEIGHT + 18, justifyContent: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { useInstruments } from '../../../modules/instruments/catalogueSlice';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { formatWithSign, useNumberFormat } from '../../../modules/money/numberFormat';
import { getPriceSide } from '../../../modules/money/tradeDirection';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { getChangeTone } from '../../../modules/rates/ChangeBadge';
import { useRate } from '../../../modules/rates/ratesSlice';
import { useRateHistory } from '../../../modules/rates/useRateHistory';
import { TONES } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { Sparkline } from './Sparkline';

const HIGHLIGHTED_CODES = ['USD', 'EUR', 'GRAM_GOLD'];

function HighlightCard({ instrument }: { instrument: Instrument }): ReactElement | null {
  const navigation = useNavigation();
  const { formatPrice, formatPercent } = useNumberFormat();
  const { name } = useInstrumentLabels(instrument);
  const priceSide = getPriceSide(useTradeDirection());
  const rate = useRate(instrument.code);
  const { points, status } = useRateHistory(instrument.code, '1D');
  if (!rate) return null;

  const color = TONES[getChangeTone(rate.changePct)].foreground;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('InstrumentDetail', { instrumentCode: instrument.code })}
      style={layout.fill}
    >
      <Card style={styles.card}>
        <View style={styles.figures}>
          <Caption shrinksToFit>{name}</Caption>
          <AppText variant="price" shrinksToFit>
            {formatPrice(rate[priceSide], instrument.kind)}
          </AppText>
          <AppText variant="captionStrong" color={color} shrinksToFit>
            {formatWithSign(rate.changePct, formatPercent)}
          </AppText>
        </View>
        {status === 'error' ? (
          <View style={styles.bottomPadding} />
        ) : (
          <Sparkline values={points.map((point) => point.mid)} color={color} />
        )}
      </Card>
    </Touchable>
  );
}

export function HighlightCards(): ReactElement {
  const instruments = useInstruments().filter(({ code }) => HIGHLIGHTED_CODES.includes(code));
  return (
    <View style={layout.row}>
      {instruments.map((instrument) => (
        <HighlightCard key={instrument.code} instrument={instrument} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 2 },
  bottomPadding: { height: 8 },
  figures: { gap: 1, paddingTop: 10, paddingLeft: 11, paddingRight: 4 },
});

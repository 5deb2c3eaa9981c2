import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { joinDetails } from '../../../components/joinDetails';
import { Touchable } from '../../../components/Touchable';
import { InstrumentIdentity } from '../../../modules/instruments/InstrumentIdentity';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { formatWithSign, useNumberFormat } from '../../../modules/money/numberFormat';
import {
  getOppositeSide,
  getPriceSide,
  type PricePair,
} from '../../../modules/money/tradeDirection';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { ChangeBadge } from '../../../modules/rates/ChangeBadge';
import { useRate } from '../../../modules/rates/ratesSlice';
import { useRateNote } from '../../../modules/rates/useRateNote';
import { layout } from '../../../theme/layout';
import { PriceHighlight } from './PriceHighlight';

export const RateRow = memo(function RateRow({
  instrument,
}: {
  instrument: Instrument;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatPercent } = useNumberFormat();
  const { name, subtitle } = useInstrumentLabels(instrument);
  const rate = useRate(instrument.code);
  const note = useRateNote(rate);
  const mainSide = getPriceSide(useTradeDirection());
  const otherSide = getOppositeSide(mainSide);

  function describePrice(side: keyof PricePair): string | undefined {
    return rate && `${t(`market.side.${side}`)} ${formatPrice(rate[side], instrument.kind)}`;
  }

  return (
    <Touchable
      aria-label={joinDetails(
        name,
        describePrice(mainSide),
        describePrice(otherSide),
        rate && formatWithSign(rate.changePct, formatPercent),
        note,
      )}
      onPress={() => navigation.navigate('InstrumentDetail', { instrumentCode: instrument.code })}
      style={layout.listRow}
    >
      {rate && <PriceHighlight price={rate.sell} />}
      <InstrumentIdentity instrument={instrument} subtitle={joinDetails(subtitle, note)} />
      {rate ? (
        <View style={layout.figures}>
          <View style={layout.alignEnd}>
            <AppText variant="price">{formatPrice(rate[mainSide], instrument.kind)}</AppText>
            <Caption>{describePrice(otherSide)}</Caption>
          </View>
          <ChangeBadge changePct={rate.changePct} />
        </View>
      ) : (
        <Caption variant="price">–</Caption>
      )}
    </Touchable>
  );
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { joinDetails } from '../../../components/joinDetails';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { calculateSpreadPct } from '../../../modules/money/priceMath';
import { getOppositeSide, getPriceSide } from '../../../modules/money/tradeDirection';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { ChangeBadge } from '../../../modules/rates/ChangeBadge';
import { useRate } from '../../../modules/rates/ratesSlice';
import { useRateNote } from '../../../modules/rates/useRateNote';
import { layout } from '../../../theme/layout';

export function PriceSummary({ instrument }: { instrument: Instrument }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatPercent } = useNumberFormat();
  const rate = useRate(instrument.code);
  const note = useRateNote(rate);
  const mainSide = getPriceSide(useTradeDirection());
  const otherSide = getOppositeSide(mainSide);
  if (!rate) return <AppText variant="heading">{t('market.noRatesTitle')}</AppText>;

  return (
    <View accessible>
      <View style={layout.splitRow}>
        <Caption>{joinDetails(t(`instrumentDetail.marketPrice.${mainSide}`), note)}</Caption>
        <ChangeBadge changePct={rate.changePct} />
      </View>
      <View style={layout.splitRow}>
        <AppText variant="display" shrinksToFit>
          ₺{formatPrice(rate[mainSide], instrument.kind)}
        </AppText>
        <Caption>
          {t(`market.side.${otherSide}`)} {formatPrice(rate[otherSide], instrument.kind)} ·{' '}
          {t('market.spread')} {formatPercent(calculateSpreadPct(rate))}
        </Caption>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import type { Offer } from '../../../modules/finder/offers';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { layout, useIsCompact } from '../../../theme/layout';

const LARGE_TOTAL = 10_000_000;
const JEWELLERY_CODES = ['BRACELET_22K', 'GOLD_18K', 'GOLD_14K'];

export function OfferTotal({ total, lines }: Pick<Offer, 'total' | 'lines'>): ReactElement {
  const { t } = useTranslation();
  const { formatTotal } = useNumberFormat();
  const tradeDirection = useTradeDirection();
  const isCompact = useIsCompact();
  return (
    <View accessible style={layout.fill}>
      <Caption>{t(`finder.total.${tradeDirection}`)}</Caption>
      <AppText variant={isCompact || total >= LARGE_TOTAL ? 'title' : 'display'} shrinksToFit>
        {formatTotal(total)} <AppText variant="heading">TRY</AppText>
      </AppText>
      {lines.some((line) => JEWELLERY_CODES.includes(line.instrument.code)) && (
        <Caption>{t('finder.workmanship')}</Caption>
      )}
    </View>
  );
}

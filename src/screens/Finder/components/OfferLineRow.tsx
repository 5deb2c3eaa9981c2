import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { joinDetails } from '../../../components/joinDetails';
import { RowLead } from '../../../components/RowLead';
import { useLanguage } from '../../../i18n/useLanguage';
import type { OfferLine } from '../../../modules/finder/offers';
import { InstrumentIcon } from '../../../modules/instruments/InstrumentIcon';
import { formatQuantity, useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { layout } from '../../../theme/layout';

export function OfferLineRow({
  line: { instrument, amount, price, total },
  shopName,
}: {
  line: OfferLine;
  shopName?: string;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPrice, formatLira } = useNumberFormat();
  const { unit } = useInstrumentLabels(instrument);
  return (
    <View style={layout.splitRow}>
      <RowLead>
        <InstrumentIcon instrumentCode={instrument.code} size={26} />
        <View style={layout.fill}>
          <AppText variant="labelStrong">{formatQuantity(amount, instrument, language, t)}</AppText>
          <Caption>
            {joinDetails(shopName, `${formatPrice(price, instrument.kind)} / ${unit}`)}
          </Caption>
        </View>
      </RowLead>
      <AppText variant="bodyStrong">{formatLira(total)}</AppText>
    </View>
  );
}

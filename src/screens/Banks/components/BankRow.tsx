import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstrumentKind } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import type { RankedBankRate } from '../../../modules/banks/useBankRates';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { calculateSpreadPct } from '../../../modules/money/priceMath';
import { getPriceSide, PRICE_SIDES } from '../../../modules/money/tradeDirection';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { RankBadge } from '../../../modules/quotes/RankBadge';
import { layout, useIsCompact } from '../../../theme/layout';

export function BankColumnTitles(): ReactElement {
  const { t } = useTranslation();
  const sortedSide = getPriceSide(useTradeDirection());
  return (
    <View style={[layout.listRow, styles.titles]}>
      <Caption style={styles.name}>{t('banks.bank')}</Caption>
      <View style={layout.tightRow}>
        {PRICE_SIDES.map((side) => (
          <Caption
            key={side}
            variant={side === sortedSide ? 'captionStrong' : 'caption'}
            align="right"
            style={styles.price}
          >
            {side === sortedSide && (
              <Icon
                name={side === 'sell' ? 'arrow-up' : 'arrow-down'}
                size={11}
                color="textSecondary"
              />
            )}
            {t(`market.side.${side}`)}
          </Caption>
        ))}
        <Caption align="center" style={styles.spread}>
          {t('market.spread')}
        </Caption>
      </View>
    </View>
  );
}

interface BankRowProps {
  bankName: string;
  kind: InstrumentKind;
  rate?: RankedBankRate;
  isBest?: boolean;
}

export function BankRow({ bankName, kind, rate, isBest = false }: BankRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatPercent } = useNumberFormat();
  const sortedSide = getPriceSide(useTradeDirection());
  const isCompact = useIsCompact();
  const color = rate?.isFresh ? 'text' : 'textSecondary';
  return (
    <View accessible role="row" style={[layout.listRow, styles.row]}>
      <View style={[layout.row, styles.name]}>
        {!isCompact && <RankBadge label={bankName.charAt(0)} isBest={isBest} />}
        <View style={layout.fill}>
          <AppText variant="labelStrong" color={color}>
            {bankName}
          </AppText>
          {rate && !rate.isFresh && <Caption>{t('shop.outdated')}</Caption>}
        </View>
      </View>
      <View style={[layout.tightRow, layout.shrink]}>
        {PRICE_SIDES.map((side) => (
          <AppText
            key={side}
            variant={side === sortedSide ? 'bodyStrong' : 'body'}
            color={color}
            align="right"
            shrinksToFit
            style={styles.price}
          >
            {rate ? formatPrice(rate[side], kind) : '–'}
          </AppText>
        ))}
        <View style={styles.spread}>
          <Badge
            label={rate ? formatPercent(calculateSpreadPct(rate)) : '–'}
            tone={isBest ? 'positive' : 'neutral'}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { minHeight: 34, columnGap: 0 },
  row: { minHeight: 48, columnGap: 0 },
  name: { flexGrow: 1, flexBasis: 64 },
  price: { minWidth: 62, flexShrink: 1 },
  spread: { minWidth: 60, marginLeft: 3 },
});

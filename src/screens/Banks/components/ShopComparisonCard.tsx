import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n/useLanguage';
import type { RankedBankRate } from '../../../modules/banks/useBankRates';
import { AMOUNT_RULES } from '../../../modules/finder/amountRules';
import { formatQuantity } from '../../../modules/instruments/instrumentLabels';
import { calculateTotal } from '../../../modules/money/calculateTotal';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { calculateAdvantage } from '../../../modules/money/priceMath';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { RankBadge } from '../../../modules/quotes/RankBadge';
import { getBestQuote } from '../../../modules/quotes/rankQuotes';
import { useRankedQuotes } from '../../../modules/quotes/useRankedQuotes';
import { layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

interface ShopComparisonCardProps {
  instrument: Instrument;
  bestBankRate: RankedBankRate;
}

/** Compares the best shop with the best bank on a typical amount, and links to that shop. */
export function ShopComparisonCard({
  instrument,
  bestBankRate,
}: ShopComparisonCardProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPrice, formatLira } = useNumberFormat();
  const tradeDirection = useTradeDirection();
  const bestQuote = getBestQuote(useRankedQuotes(instrument.code).rankedQuotes);
  if (!bestQuote) return null;

  const amount = AMOUNT_RULES[instrument.unit].defaultAmount;
  const shopAdvantage = calculateAdvantage(
    calculateTotal(amount, bestQuote.price),
    calculateTotal(amount, bestBankRate.price),
    tradeDirection,
  );
  const isBankBetter = shopAdvantage < 0;
  const price = formatPrice((isBankBetter ? bestBankRate : bestQuote).price, instrument.kind);
  const advantageText = t(isBankBetter ? 'banks.bankAdvantage' : 'banks.shopAdvantage', {
    amount: formatLira(Math.abs(shopAdvantage)),
    quantity: formatQuantity(amount, instrument, language, t),
  });

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('ShopDetail', { shopId: bestQuote.shopId })}
      style={[layout.listRow, styles.card]}
    >
      <RankBadge isBest />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">
          {isBankBetter
            ? t('banks.bestBank', { name: bestBankRate.bankName, price })
            : t('banks.bestShop', { price })}
        </AppText>
        <Caption>{shopAdvantage === 0 ? t('banks.samePrice') : advantageText}</Caption>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.positiveSurface },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { useBankRates } from '../../../modules/banks/useBankRates';
import type { OfferLine } from '../../../modules/finder/offers';
import { calculateTotal } from '../../../modules/money/calculateTotal';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { calculateAdvantage, subtractDecimals } from '../../../modules/money/priceMath';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { getBestQuote } from '../../../modules/quotes/rankQuotes';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useColors } from '../../../theme/ThemeContext';

interface ComparisonTileProps {
  total: number;
  otherTotal: number;
  /** Names what `otherTotal` is. */
  caption: string;
}

/** Green when `total` is better for the user than `otherTotal`. Hidden when they are equal. */
export function ComparisonTile({
  total,
  otherTotal,
  caption,
}: ComparisonTileProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatLira } = useNumberFormat();
  const tradeDirection = useTradeDirection();
  const difference = subtractDecimals(total, otherTotal);
  if (difference === 0) return null;

  const { foreground, background } =
    TONES[calculateAdvantage(total, otherTotal, tradeDirection) > 0 ? 'positive' : 'accent'];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText variant="bodyStrong" color={foreground}>
        {t(difference < 0 ? 'finder.less' : 'finder.more', {
          amount: formatLira(Math.abs(difference)),
        })}
      </AppText>
      <Caption>{caption}</Caption>
    </View>
  );
}

export function BankComparisonTile({ line }: { line: OfferLine }): ReactElement | null {
  const { t } = useTranslation();
  const bestBankRate = getBestQuote(useBankRates(line.instrument).rankedRates);
  if (!bestBankRate) return null;
  return (
    <ComparisonTile
      total={line.total}
      otherTotal={calculateTotal(line.amount, bestBankRate.price)}
      caption={t('finder.thanBestBank')}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { joinDetails } from '../../components/joinDetails';
import { RowLead } from '../../components/RowLead';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { useDistanceLabel } from '../location/useDistanceLabel';
import { formatWithSign } from '../money/numberFormat';
import { subtractDecimals } from '../money/priceMath';
import { OpenStatus } from '../shops/OpenStatus';
import { useServerNow } from '../time/clockSlice';
import { formatAge } from '../time/timeFormat';
import type { RankedQuote } from './locateQuotes';
import { RankBadge } from './RankBadge';

interface ShopQuoteRowProps {
  quote: Pick<RankedQuote, 'shop' | 'updatedAt' | 'isFresh' | 'price'>;
  /** One-based. */
  rank: number;
  bestPrice: number;
  formatPrice: (price: number) => string;
  /** Marks the row, for example as the nearest shop. */
  tag?: string;
  /** An extra line, such as the items of a basket. */
  detail?: string;
}

/** A row of any shop ranking. The best row has the green star, and a stale row is grey. */
export function ShopQuoteRow({
  quote,
  rank,
  bestPrice,
  formatPrice,
  tag,
  detail,
}: ShopQuoteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useServerNow();
  const { shop, isFresh, price } = quote;
  const distanceLabel = useDistanceLabel(shop);
  const isBest = isFresh && rank === 1;
  const difference = formatWithSign(subtractDecimals(price, bestPrice), formatPrice);

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
      style={[layout.listRow, isBest && styles.bestRow]}
    >
      <RowLead>
        <RankBadge label={isFresh ? rank : undefined} isBest={isBest} />
        <View style={layout.fill}>
          {tag && (
            <AppText variant="captionStrong" color="accentText">
              {tag}
            </AppText>
          )}
          <AppText
            variant={isFresh ? 'bodyStrong' : 'body'}
            color={isFresh ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {shop.name}
          </AppText>
          <Caption>
            <OpenStatus hours={shop.hours} /> ·{' '}
            {joinDetails(distanceLabel, formatAge(quote.updatedAt, now, t))}
          </Caption>
        </View>
      </RowLead>
      <View style={layout.alignEnd}>
        <AppText variant="price" color={isFresh ? 'text' : 'textSecondary'}>
          {formatPrice(price)}
        </AppText>
        {isBest ? (
          <AppText variant="captionStrong" color="positive">
            {t('shop.bestPrice')}
          </AppText>
        ) : (
          <Caption>{isFresh ? difference : t('shop.outdated')}</Caption>
        )}
      </View>
      {detail && (
        <Caption align="right" style={styles.detail}>
          {detail}
        </Caption>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  detail: { width: '100%' },
  bestRow: { backgroundColor: colors.positiveSurface },
}));

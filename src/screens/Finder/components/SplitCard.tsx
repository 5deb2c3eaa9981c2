import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import type { BasketResult } from '../../../modules/finder/basket';
import { layout, MIN_TOUCH_SIZE } from '../../../theme/layout';
import { ComparisonTile } from './ComparisonTile';
import { OfferLineRow } from './OfferLineRow';
import { OfferTotal } from './OfferTotal';

/** The basket with each item at its own best shop, so that the user can judge the extra walk. */
export function SplitCard({
  basket: { offers, splitOffers, splitTotal },
}: {
  basket: BasketResult;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [bestOffer] = offers;
  const shopCount = new Set(splitOffers.map(({ shop }) => shop.id)).size;
  if (bestOffer?.total === splitTotal)
    return <Banner icon="checkmark-circle-outline" tone="positive" message={t('basket.noGain')} />;

  return (
    <Card role="region" aria-label={t('basket.split')}>
      <View style={layout.splitRow}>
        <AppText role="heading" variant="price">
          {t('basket.split')}
        </AppText>
        <Badge tone="neutral" icon="walk" label={t('shop.count', { count: shopCount })} />
      </View>
      {splitOffers.flatMap(({ shop, lines }) =>
        lines.map((line) => (
          <Touchable
            key={line.instrument.code}
            role="link"
            onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
            style={styles.link}
          >
            <OfferLineRow line={line} shopName={shop.name} />
          </Touchable>
        )),
      )}
      <View style={layout.row}>
        <OfferTotal total={splitTotal} lines={splitOffers.flatMap(({ lines }) => lines)} />
      </View>
      {bestOffer && (
        <ComparisonTile
          total={splitTotal}
          otherTotal={bestOffer.total}
          caption={t('basket.thanOneShop')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});

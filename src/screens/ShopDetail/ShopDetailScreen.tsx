import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTransientError } from '../../api/errors';
import { type Shop, useGetShopQuery } from '../../api/generated';
import { AppText, Caption } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { joinDetails } from '../../components/joinDetails';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { LoadFallback } from '../../modules/connection/LoadFallback';
import { useRefetch } from '../../modules/connection/refetchQueries';
import { useDistanceLabel } from '../../modules/location/useDistanceLabel';
import { ShopActions } from '../../modules/shops/ShopActions';
import { selectLocatedShops } from '../../modules/shops/shopsSlice';
import { useAppSelector } from '../../store/hooks';
import { PhotoGallery } from './components/PhotoGallery';
import { ShopPrices } from './components/ShopPrices';
import { WeeklyHoursCard } from './components/WeeklyHoursCard';

function ShopDetail({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(shop);
  return (
    <>
      <ConnectionBanner />
      <PhotoGallery shop={shop} />
      <View>
        <AppText role="heading" variant="title">
          {shop.name}
        </AppText>
        <Caption variant="label">
          {joinDetails(t(`shop.type.${shop.type}`), t(`shop.side.${shop.side}`), distanceLabel)}
        </Caption>
        <Caption variant="label" selectable>
          {shop.address}
        </Caption>
      </View>
      <ShopActions shop={shop} />
      <WeeklyHoursCard hours={shop.hours} />
      <ShopPrices shopId={shop.id} />
    </>
  );
}

export function ShopDetailScreen({ route }: StaticScreenProps<{ shopId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refetch = useRefetch();
  const { shopId } = route.params;
  const cachedShop = useAppSelector((state) => selectLocatedShops(state).get(shopId)?.shop);
  const { currentData: shop = cachedShop, error } = useGetShopQuery(shopId);

  function renderContent(): ReactElement {
    if (error && !isTransientError(error)) {
      return (
        <EmptyState
          icon="storefront-outline"
          tone="neutral"
          title={t('shop.inactiveTitle')}
          message={t('shop.inactiveMessage')}
          action={{
            label: t('shop.findAnother'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Finder' }, { pop: true }),
          }}
        />
      );
    }
    return shop ? (
      <ShopDetail shop={shop} />
    ) : (
      <LoadFallback status={error ? 'error' : 'loading'} />
    );
  }

  return (
    <Screen>
      <ScrollContent onRefresh={refetch}>{renderContent()}</ScrollContent>
    </Screen>
  );
}

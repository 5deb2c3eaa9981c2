import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../../api/generated';
import type { LoadStatus } from '../../../api/loadStatus';
import { Banner } from '../../../components/Banner';
import { Chip, ChipScroller } from '../../../components/Chip';
import { GroupedList } from '../../../components/GroupedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { ConnectionBanner } from '../../../modules/connection/ConnectionBanner';
import { useRefetch } from '../../../modules/connection/refetchQueries';
import { OpenNowChip } from '../../../modules/finder/OpenNowChip';
import { calculateDistanceMeters } from '../../../modules/location/distance';
import { DistancePrompt } from '../../../modules/location/DistancePrompt';
import { LocationNotice } from '../../../modules/location/LocationNotice';
import { usePosition } from '../../../modules/location/locationSlice';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import type { RankedQuote } from '../../../modules/quotes/locateQuotes';
import { QuotesFallback } from '../../../modules/quotes/QuotesFallback';
import { ShopQuoteRow } from '../../../modules/quotes/ShopQuoteRow';
import type { Coordinates } from '../../../services/types';

interface ShopListProps {
  instrument: Instrument;
  quotes: RankedQuote[];
  status: LoadStatus;
  mapCenter: Coordinates;
  /** Lists these shops by price, instead of all shops by distance. */
  clusterShopIds?: string[];
  /** Absent in a build without a map. */
  onShowMap?: () => void;
}

export function ShopList({
  instrument,
  quotes,
  status,
  mapCenter,
  clusterShopIds,
  onShowMap,
}: ShopListProps): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  const { formatPrice } = useNumberFormat();
  const position = usePosition();

  // Ranks count all shops, so that the first row of a cluster does not claim the best price.
  const rows = quotes
    .map((quote, index) => ({
      quote,
      rank: index + 1,
      distanceMeters: calculateDistanceMeters(position ?? mapCenter, quote.shop),
    }))
    .filter(({ quote }) => clusterShopIds?.includes(quote.shopId) ?? true);
  if (!clusterShopIds) rows.sort((left, right) => left.distanceMeters - right.distanceMeters);
  const nearestTitle = t(position ? 'map.nearestShops' : 'map.centerShops');

  return (
    <GroupedList
      items={rows}
      getKey={({ quote }) => quote.shopId}
      onRefresh={refetch}
      renderRow={({ quote, rank }) => (
        <ShopQuoteRow
          quote={quote}
          rank={rank}
          bestPrice={(quotes[0] ?? quote).price}
          formatPrice={(price) => formatPrice(price, instrument.kind)}
        />
      )}
    >
      <ConnectionBanner />
      {!onShowMap && <Banner icon="map-outline" tone="neutral" message={t('map.unavailable')} />}
      <ChipScroller>
        <OpenNowChip />
        {onShowMap && (
          <Chip role="button" icon="map-outline" label={t('map.showMap')} onPress={onShowMap} />
        )}
      </ChipScroller>
      <DistancePrompt />
      <LocationNotice />
      <SectionHeader
        icon="storefront"
        title={clusterShopIds ? t('map.clusterShops') : nearestTitle}
      />
      {rows.length === 0 && <QuotesFallback status={status} instrument={instrument} />}
    </GroupedList>
  );
}

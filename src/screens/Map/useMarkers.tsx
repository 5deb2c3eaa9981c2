import { useTranslation } from 'react-i18next';

import type { InstrumentKind } from '../../api/generated';
import { joinDetails } from '../../components/joinDetails';
import { usePosition } from '../../modules/location/locationSlice';
import type { MapContent, QuoteCluster } from '../../modules/map/clusterQuotes';
import { useNumberFormat } from '../../modules/money/numberFormat';
import type { RankedQuote } from '../../modules/quotes/locateQuotes';
import type { MapMarker } from '../../services/map';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { BestPin, ClusterBubble, PositionDot, PricePin } from './components/MarkerViews';

const MARKER_LAYOUTS = {
  position: { size: { width: 36, height: 36 }, anchorY: 0.5, zIndex: 1 },
  pin: { size: { width: 92, height: MIN_TOUCH_SIZE }, anchorY: 0.5, zIndex: 2 },
  cluster: { size: { width: 48, height: 48 }, anchorY: 0.5, zIndex: 3 },
  // Raised on a stem, so that it does not cover a cluster at the same coordinates.
  best: { size: { width: 124, height: 58 }, anchorY: 1, zIndex: 4 },
};

interface MarkerOptions {
  content: MapContent;
  kind: InstrumentKind;
  selectedShopId: string | null;
  onPinPress: (shopId: string) => void;
  onClusterPress: (cluster: QuoteCluster) => void;
}

export function useMarkers({
  content: { bestQuote, pins, clusters },
  kind,
  selectedShopId,
  onPinPress,
  onClusterPress,
}: MarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const { formatPrice } = useNumberFormat();
  const position = usePosition();

  function createQuoteMarker(quote: RankedQuote): MapMarker {
    const { shop, isFresh } = quote;
    const price = formatPrice(quote.price, kind);
    const isBest = quote === bestQuote;
    const isSelected = shop.id === selectedShopId;
    return {
      ...MARKER_LAYOUTS[isBest ? 'best' : 'pin'],
      key: `${isBest ? 'best' : 'pin'}:${shop.id}`,
      coordinates: shop,
      label: joinDetails(
        isBest && t('map.bestInArea'),
        shop.name,
        price,
        !isFresh && t('shop.outdated'),
        isSelected && t('map.selected'),
      ),
      content: isBest ? (
        <BestPin price={price} />
      ) : (
        <PricePin price={price} isFresh={isFresh} isSelected={isSelected} />
      ),
      onPress: () => onPinPress(shop.id),
    };
  }

  const markers = pins.map(createQuoteMarker);
  if (bestQuote) markers.push(createQuoteMarker(bestQuote));
  if (position)
    markers.push({
      ...MARKER_LAYOUTS.position,
      key: 'position',
      coordinates: position,
      label: t('map.myPosition'),
      content: <PositionDot />,
    });
  for (const cluster of clusters) {
    const count = cluster.shopIds.length;
    markers.push({
      ...MARKER_LAYOUTS.cluster,
      key: `cluster:${cluster.id}`,
      coordinates: cluster.coordinates,
      label: t('shop.count', { count }),
      content: <ClusterBubble shopCount={count} />,
      onPress: () => onClusterPress(cluster),
    });
  }
  // The native map misplaces children that are reordered, so the order must not follow prices.
  return markers.sort((left, right) => (left.key < right.key ? -1 : 1));
}

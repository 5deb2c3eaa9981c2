import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { clusterQuotes, createShopIndex, type MapContent } from '../../modules/map/clusterQuotes';
import type { RankedQuote } from '../../modules/quotes/locateQuotes';
import type { MapBounds, MapViewport } from '../../services/map';
import { useAppSelector } from '../../store/hooks';

const EMPTY_CONTENT: MapContent = { bestQuote: undefined, pins: [], clusters: [] };

/** `coveredHeights` are the parts of the map under the toolbar and the tab bar, in points. */
export function useMapContent(
  quotes: RankedQuote[],
  viewport: MapViewport | null,
  coveredHeights: { top: number; bottom: number },
): MapContent {
  const { height } = useWindowDimensions();
  const shops = useAppSelector((state) => state.shops.activeShops);
  const { top, bottom } = coveredHeights;

  const shopIndex = useMemo(() => {
    // Clustering depends on the input order, so it must not follow the changing ranking.
    const quotingShopIds = new Set(quotes.map((quote) => quote.shopId));
    return createShopIndex(shops.filter((shop) => quotingShopIds.has(shop.id)));
  }, [quotes, shops]);

  return useMemo(() => {
    if (!viewport) return EMPTY_CONTENT;
    const [west, south, east, north] = viewport.bounds;
    const degreesPerPoint = (north - south) / height;
    const bounds: MapBounds = [
      west,
      south + bottom * degreesPerPoint,
      east,
      north - top * degreesPerPoint,
    ];
    return clusterQuotes(quotes, shopIndex, { ...viewport, bounds });
  }, [bottom, height, quotes, shopIndex, top, viewport]);
}

import Supercluster from 'supercluster';

import type { Shop } from '../../api/generated';
import { isWithinBounds, type MapViewport, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../services/map';
import type { Coordinates } from '../../services/types';
import type { RankedQuote } from '../quotes/locateQuotes';
import { getBestQuote } from '../quotes/rankQuotes';

// About the width of a price pin, which also bounds the number of markers on a screen.
const CLUSTER_RADIUS_POINTS = 76;

export type ShopIndex = Supercluster<{ shopId: string }>;

export interface QuoteCluster {
  id: number;
  coordinates: Coordinates;
  shopIds: string[];
  /** The zoom at which the cluster splits, or null if the map cannot zoom that far. */
  expansionZoom: number | null;
}

export interface MapContent {
  /** The best fresh quote in the viewport. It is in neither `pins` nor `clusters`. */
  bestQuote: RankedQuote | undefined;
  pins: RankedQuote[];
  clusters: QuoteCluster[];
}

export function createShopIndex(shops: Shop[]): ShopIndex {
  return new Supercluster<{ shopId: string }>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: 256,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
  }).load(
    shops.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { shopId: id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

/** `shopIndex` must hold the shops of `rankedQuotes`. */
export function clusterQuotes(
  rankedQuotes: RankedQuote[],
  shopIndex: ShopIndex,
  { bounds, zoom }: MapViewport,
): MapContent {
  const bestQuote = getBestQuote(
    rankedQuotes.filter((quote) => isWithinBounds(quote.shop, bounds)),
  );
  const pinShopIds = new Set<string>();
  const clusters: QuoteCluster[] = [];

  for (const { properties, geometry } of shopIndex.getClusters(
    bounds,
    Math.min(Math.round(zoom), MAX_MAP_ZOOM),
  )) {
    if ('shopId' in properties) {
      pinShopIds.add(properties.shopId);
      continue;
    }
    const id = properties.cluster_id;
    const shopIds = shopIndex
      .getLeaves(id, Infinity)
      .map((leaf) => leaf.properties.shopId)
      .filter((shopId) => shopId !== bestQuote?.shopId);
    if (shopIds.length === 1) {
      shopIds.forEach((shopId) => pinShopIds.add(shopId));
      continue;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const expansionZoom = shopIndex.getClusterExpansionZoom(id);
    clusters.push({
      id,
      shopIds,
      coordinates: { lat, lng },
      expansionZoom: expansionZoom <= MAX_MAP_ZOOM ? expansionZoom : null,
    });
  }

  const pins = rankedQuotes.filter((quote) => quote !== bestQuote && pinShopIds.has(quote.shopId));
  return { bestQuote, pins, clusters };
}

import type { Shop } from '../../api/generated';
import type { Coordinates } from '../../services/types';
import { calculateDistanceMeters } from '../location/distance';

export interface LocatedShop {
  shop: Shop;
  /** Null without a device position. */
  distanceMeters: number | null;
}

export function locateShops(shops: Shop[], position: Coordinates | null): Map<string, LocatedShop> {
  return new Map(
    shops.map((shop) => [
      shop.id,
      { shop, distanceMeters: position && calculateDistanceMeters(position, shop) },
    ]),
  );
}

import type { LocatedShop } from '../shops/locateShops';
import { isShopOpen } from '../shops/openingHours';
import type { ShopFilter } from './finderSlice';

const NEARBY_RADIUS_METERS = 5000;

export function matchesShopFilter(
  { shop, distanceMeters }: LocatedShop,
  { area, isOpenNowOnly }: ShopFilter,
  now: Date,
): boolean {
  if (isOpenNowOnly && !isShopOpen(shop.hours, now)) return false;
  if (area === 'nearby') return distanceMeters !== null && distanceMeters <= NEARBY_RADIUS_METERS;
  return area === 'all' || area === shop.side;
}

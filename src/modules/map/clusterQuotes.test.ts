import { createQuote, createShop, NOW } from '../../../dev/inMemory/fixtures';
import { CITY_VIEWPORT } from '../../testing/FakeMapView';
import { locateQuotes } from '../quotes/locateQuotes';
import { rankQuotes } from '../quotes/rankQuotes';
import { locateShops } from '../shops/locateShops';
import { clusterQuotes, createShopIndex } from './clusterQuotes';

function clusterShops(shopOverrides, zoom = 12) {
  const shops = shopOverrides.map((overrides, index) =>
    createShop({ id: `shop-${index}`, ...overrides }),
  );
  const quotes = shops.map(({ id }, index) => createQuote({ shopId: id, sell: 34 + index }));
  const rankedQuotes = rankQuotes(locateQuotes(quotes, locateShops(shops, null)), {
    tradeDirection: 'buy',
    now: NOW,
  });
  return clusterQuotes(rankedQuotes, createShopIndex(shops), { ...CITY_VIEWPORT, zoom });
}

it('takes the best quote out of its cluster', () => {
  const { bestQuote, clusters } = clusterShops([{}, {}, {}]);

  expect([bestQuote.shopId, clusters[0].shopIds.sort()]).toEqual(['shop-0', ['shop-1', 'shop-2']]);
});

it('shows the only other shop of the best quote’s cluster as a pin', () => {
  const { pins, clusters } = clusterShops([{}, {}]);

  expect([pins.map((pin) => pin.shopId), clusters]).toEqual([['shop-1'], []]);
});

it('ignores a better quote outside the viewport', () => {
  expect(clusterShops([{ lng: 28.5 }, {}]).bestQuote.shopId).toBe('shop-1');
});

it('has no expansion zoom for shops that are metres apart', () => {
  const { clusters } = clusterShops([{ lng: 29.05 }, {}, { lat: 41.01062 }]);

  expect(clusters[0].expansionZoom).toBeNull();
});

it('keeps the marker count bounded for 2,200 shops', () => {
  const grid = Array.from({ length: 2200 }, (_, index) => ({
    lat: 40.9 + (index % 55) * 0.0045,
    lng: 28.9 + Math.floor(index / 55) * 0.005,
  }));

  const { pins, clusters } = clusterShops(grid);

  expect(pins.length + clusters.length).toBeLessThan(130);
});

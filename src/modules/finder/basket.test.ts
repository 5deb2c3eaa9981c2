import {
  createQuote,
  createShop,
  createTimestamp,
  INSTRUMENTS,
  NOW,
} from '../../../dev/inMemory/fixtures';
import { evaluateBasket } from './basket';

const BUYING = { tradeDirection: 'buy', now: NOW };

function createItem(instrument, amount, pricesByShopId, overrides) {
  const quotes = Object.entries(pricesByShopId).map(([shopId, price]) => ({
    ...createQuote({ shopId, buy: price, sell: price, ...overrides }),
    shop: createShop({ id: shopId }),
  }));
  return { instrument, amount, quotes };
}

const quarters = createItem(INSTRUMENTS.QUARTER_GOLD, 10, { A: 4900, B: 4920, C: 4890 });
const bracelets = createItem(INSTRUMENTS.BRACELET_22K, 30, { A: 2810, B: 2800 });

function listTotals(offers) {
  return offers.map(({ shop, total }) => [shop.id, total]);
}

it('ranks only the shops that quote every item', () => {
  expect(listTotals(evaluateBasket([quarters, bracelets], BUYING).offers)).toEqual([
    ['B', 133_200],
    ['A', 133_300],
  ]);
});

it('splits the items between their best shops', () => {
  const { splitOffers, splitTotal } = evaluateBasket([quarters, bracelets], BUYING);

  expect([splitOffers.map(({ shop }) => shop.id), splitTotal]).toEqual([['C', 'B'], 132_900]);
});

it('ranks by the highest total when selling', () => {
  const { offers, splitTotal } = evaluateBasket([quarters, bracelets], {
    tradeDirection: 'sell',
    now: NOW,
  });

  expect([listTotals(offers)[0], splitTotal]).toEqual([['A', 133_300], 133_500]);
});

it('rounds each line before summing', () => {
  const items = [INSTRUMENTS.USD, INSTRUMENTS.EUR].map((instrument) =>
    createItem(instrument, 10, { A: 34.0505 }),
  );

  expect(evaluateBasket(items, BUYING).offers[0].total).toBe(681.02);
});

it('treats an item with only stale quotes as unquoted', () => {
  const staleDollars = createItem(
    INSTRUMENTS.USD,
    100,
    { A: 34 },
    { updatedAt: createTimestamp(31) },
  );

  expect(evaluateBasket([quarters, staleDollars], BUYING)).toMatchObject({
    offers: [],
    unquotedInstruments: [INSTRUMENTS.USD],
    splitTotal: 48_900,
  });
});

it('names what the fullest shop lacks when every item is quoted somewhere', () => {
  const dollars = createItem(INSTRUMENTS.USD, 100, { D: 34 });

  expect(evaluateBasket([dollars, quarters, bracelets], BUYING).uncoveredInstruments).toEqual([
    INSTRUMENTS.USD,
  ]);
});

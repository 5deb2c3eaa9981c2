import { parsePrice } from './parsePrice';

it.each([
  ['tr', '34.109', 34.12, 34.109],
  ['tr', '3.000', 2986.4, 3000],
  ['en', '34,109', 34.12, 34.109],
  ['en', '3.000', 2986.4, 3000],
  ['tr', '3.000', undefined, 3000],
  ['tr', '1,2,3', 34.12, null],
])('reads %s "%s" near %d as %d', (language, text, referencePrice, expectedPrice) => {
  expect(parsePrice(text, language, referencePrice)).toBe(expectedPrice);
});

import * as fc from 'fast-check';

import { NUMBER_FORMATS } from './numberFormat';
import { parseAmount } from './parseAmount';

it.each([
  ['tr', '1,15', 1.15],
  ['tr', '1.15', 1.15],
  ['en', '1,15', 1.15],
  ['en', '1.15', 1.15],
  ['tr', '1.000', 1000],
  ['tr', '1.000,50', 1000.5],
  ['en', '1,000', 1000],
  ['tr', '0.272', 0.272],
  ['tr', '1,000', 1],
  ['en', '1.000', 1],
  ['en', '1.000,50', 1000.5],
  ['tr', '1,000.50', 1000.5],
  ['tr', '1.000.000', 1_000_000],
  ['tr', '1000.000', 1000],
  ['en', ' 1 000 ', 1000],
  ['tr', '12,', 12],
  ['en', '.5', 0.5],
])('reads %s "%s" as %d', (language, text, expectedValue) => {
  expect(parseAmount(text, language)).toBe(expectedValue);
});

describe.each(['tr', 'en'])('in %s', (language) => {
  it.each(['1,2,3', '-5', '', ' ', ',', 'abc', '1e3', '1.00,5'])(
    'returns null for "%s"',
    (text) => {
      expect(parseAmount(text, language)).toBeNull();
    },
  );

  it('reads back what the formatter writes', () => {
    const { formatAmount, formatTotal, formatPrice } = NUMBER_FORMATS[language];
    const formatters = fc.constantFrom(formatAmount, formatTotal, (value) =>
      formatPrice(value, 'currency'),
    );

    fc.assert(
      fc.property(fc.nat(), formatters, (kurusCount, formatValue) => {
        expect(parseAmount(formatValue(kurusCount / 100), language)).toBe(kurusCount / 100);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

import { NUMBER_FORMATS } from './numberFormat';

const { tr, en } = NUMBER_FORMATS;

it('formats totals by language', () => {
  expect([tr.formatTotal(37_000), en.formatTotal(37_000)]).toEqual(['37.000,00', '37,000.00']);
});

it('formats percentages by language', () => {
  expect([tr.formatPercent(0.65), en.formatPercent(0.65)]).toEqual(['%0,65', '0.65%']);
});

it('shows four decimals for a currency and two for gold', () => {
  expect([en.formatPrice(34.12, 'currency'), en.formatPrice(2986.405, 'gold')]).toEqual([
    '34.1200',
    '2,986.41',
  ]);
});

it.each([
  [347, '350 m'],
  [996, '1.0 km'],
  [5240, '5.2 km'],
])('formats %d metres as %s', (distanceMeters, expectedText) => {
  expect(en.formatDistance(distanceMeters)).toBe(expectedText);
});

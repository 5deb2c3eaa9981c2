import { isValidAmount } from './amountRules';

it.each([
  ['unit', 1, true],
  ['unit', 0.99, false],
  ['unit', 1_000_000, true],
  ['unit', 1_000_001, false],
  ['piece', 1000, true],
  ['piece', 1001, false],
  ['piece', 1.5, false],
  ['gram', 0.01, true],
  ['gram', 0.009, false],
  ['ounce', 10_000, true],
  ['ounce', 10_001, false],
  ['unit', null, false],
])('%s amount %d is valid: %s', (unit, amount, expectedResult) => {
  expect(isValidAmount(amount, unit)).toBe(expectedResult);
});

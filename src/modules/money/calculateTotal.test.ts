import { calculateTotal } from './calculateTotal';

it.each([
  [1000, 37, 37_000],
  [10, 34.0505, 340.51],
  [1, 1.005, 1.01],
])('%d × %d is %d', (amount, price, expectedTotal) => {
  expect(calculateTotal(amount, price)).toBe(expectedTotal);
});

import { spendBudget } from './budget';

it.each([
  [50_000, 4899, 'piece', { amount: 10, change: 1010 }],
  [50_000, 2995.4, 'gram', { amount: 16.69, change: 6.77 }],
  [4000, 4899, 'piece', { missingTotal: 899 }],
  [30, 34.0505, 'unit', { missingTotal: 4.06 }],
  [5_000_000, 4899, 'piece', { amount: 1000, change: 101_000 }],
])('%d TRY at %d per %s gives %j', (budget, price, unit, expectedResult) => {
  expect(spendBudget(budget, price, unit)).toEqual(expectedResult);
});

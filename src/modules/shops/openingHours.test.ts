import { createHours, NOW } from '../../../dev/inMemory/fixtures';
import { getNextClosingTime, getNextOpeningTime, isShopOpen } from './openingHours';

// 6 January 2025 is a Monday.
function createTime(dayOfMonth, time) {
  return new Date(`2025-01-${dayOfMonth}T${time}:00+03:00`);
}

it.each([
  ['08:59', false],
  ['09:00', true],
  ['18:59', true],
  ['19:00', false],
])('a 09:00–19:00 shop is open at %s: %s', (time, expectedResult) => {
  expect(isShopOpen(createHours('09:00', '19:00'), createTime('06', time))).toBe(expectedResult);
});

it('counts day 0 as Monday', () => {
  expect(isShopOpen(createHours('09:00', '19:00', [0]), createTime('06', '12:00'))).toBe(false);
});

it('runs Sunday night into a closed Monday', () => {
  expect(isShopOpen(createHours('20:00', '02:00', [0]), createTime('06', '01:59'))).toBe(true);
});

it('treats equal times as 24 hours', () => {
  expect(isShopOpen(createHours('09:00', '09:00'), createTime('06', '08:59'))).toBe(true);
});

it('skips a closed day for the next opening', () => {
  const openingTime = getNextOpeningTime(
    createHours('09:00', '19:00', [6]),
    +createTime('11', '20:00'),
  );

  expect(new Date(openingTime)).toEqual(createTime('13', '09:00'));
});

it('has no closing time when the shop never closes', () => {
  expect(getNextClosingTime(createHours('00:00', '00:00'), NOW)).toBeNull();
});

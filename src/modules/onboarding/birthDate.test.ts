import { NOW } from '../../../dev/inMemory/fixtures';
import { findBirthDateError, isAdult } from './birthDate';

it.each([
  ['2007-01-10', '2025-01-10T00:00+03:00', true],
  ['2007-01-10', '2025-01-09T23:59+03:00', false],
  ['2008-02-29', '2026-02-28T12:00+03:00', false],
  ['2008-02-29', '2026-03-01T12:00+03:00', true],
])('born on %s, is adult at %s: %s', (birthDate, time, expectedResult) => {
  expect(isAdult(birthDate, Date.parse(time))).toBe(expectedResult);
});

it.each([
  ['29.02.2000', null],
  ['29.02.2001', 'impossible'],
  ['01.13.1990', 'impossible'],
  ['01.01.1090', 'impossible'],
  ['11.01.2025', 'future'],
  ['17.05.90', 'incomplete'],
])('the error of %s is %s', (text, expectedError) => {
  expect(findBirthDateError(text, NOW)).toBe(expectedError);
});

import { parseTypedTime } from './shopForm';

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['19:05', '19:05'],
  ['24:00', '00:00'],
  ['25', null],
  ['9:75', null],
  ['', null],
])('reads the time "%s" as %s', (text, expectedTime) => {
  expect(parseTypedTime(text)).toBe(expectedTime);
});

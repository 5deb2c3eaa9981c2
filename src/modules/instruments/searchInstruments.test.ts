import { INSTRUMENTS } from '../../../dev/inMemory/fixtures';
import { searchInstruments } from './searchInstruments';

const instruments = [INSTRUMENTS.USD, INSTRUMENTS.GRAM_GOLD, INSTRUMENTS.QUARTER_GOLD];

it.each([
  ['ALTIN', ['GRAM_GOLD', 'QUARTER_GOLD']],
  ['altin', ['GRAM_GOLD', 'QUARTER_GOLD']],
  ['ceyrek', ['QUARTER_GOLD']],
  [' ALTİN çeyrek ', ['QUARTER_GOLD']],
  ['usd', ['USD']],
])('matches "%s" with %j', (query, expectedCodes) => {
  expect(searchInstruments(instruments, query).map(({ code }) => code)).toEqual(expectedCodes);
});

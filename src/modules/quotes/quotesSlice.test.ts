import { createQuote } from '../../../dev/inMemory/fixtures';
import { keepRecentSnapshots } from './quotesSlice';

it('persists only the most recent snapshots that fit the quote limit', () => {
  const quotes = Array(2000).fill(createQuote());

  const keptSnapshots = keepRecentSnapshots({
    oldest: { quotes, receivedAt: 1 },
    newest: { quotes, receivedAt: 3 },
    newer: { quotes, receivedAt: 2 },
  });

  expect(Object.keys(keptSnapshots)).toEqual(['newest', 'newer']);
});

import { NOW } from '../../../dev/inMemory/fixtures';
import { formatTimestamp } from './timeFormat';

it('shows only the Istanbul time for today', () => {
  expect(formatTimestamp('2025-01-09T21:05:00Z', NOW, 'en')).toBe('00:05');
});

it('includes the date before Istanbul midnight', () => {
  expect(formatTimestamp('2025-01-09T20:55:00Z', NOW, 'tr')).toBe('9 Oca 23:55');
});

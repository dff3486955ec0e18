import { formatDuration, formatElapsedTime } from '@/lib/dates/duration';

test.each([
  [0, '0h'],
  [5, '0:05'],
  [150, '2:30'],
  [72000, '1200:00'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('formats elapsed time in whole seconds', () => {
  expect(formatElapsedTime(2_538_999)).toBe('0:42:18');
});

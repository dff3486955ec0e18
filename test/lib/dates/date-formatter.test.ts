import { createDateFormatter } from '@/lib/dates/date-formatter';

test.each([
  ['en', 'GB', 'Friday, 1 January'],
  ['en', 'US', 'Friday, January 1'],
  ['de', 'DE', 'Freitag, 1. Januar'],
  ['fr', 'CA', 'Vendredi 1er janvier'],
] as const)('writes a day in %s-%s as "%s"', (locale, regionCode, expected) => {
  const dates = createDateFormatter(locale, { regionCode, uses24HourClock: true });
  expect(dates.formatDateTitle('2027-01-01', 'weekdayDayMonth')).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-17', '11 – 17 January'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('writes the range from %s to %s as "%s"', (startDate, endDate, expected) => {
  const dates = createDateFormatter('en', { regionCode: 'GB', uses24HourClock: true });
  expect(dates.formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['en', 'GB', '14 Feb 2027'],
  ['en', 'US', 'Feb 14, 2027'],
  ['de', 'DE', '14. Feb. 2027'],
  ['fr', 'FR', '14 févr. 2027'],
] as const)('writes a short date in %s-%s as "%s"', (locale, regionCode, expected) => {
  const dates = createDateFormatter(locale, { regionCode, uses24HourClock: true });
  expect(dates.formatDate('2027-02-14', 'shortDate')).toBe(expected);
});

test('follows the 12-hour clock of the device', () => {
  const dates = createDateFormatter('en', { regionCode: 'US', uses24HourClock: false });
  expect(dates.formatTime(new Date('2027-01-14T21:15'))).toBe('9:15 PM');
});

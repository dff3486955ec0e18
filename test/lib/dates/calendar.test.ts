import {
  addMonths,
  countDaysBetween,
  getWeekStart,
  listDates,
  toLocalDate,
} from '@/lib/dates/calendar';

test('takes the date from local time, not from UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(toLocalDate('2024-03-01T07:30:00.000Z')).toBe('2024-02-29');
});

test('lists seven consecutive days in a week where one day has no midnight', () => {
  setTimeZone('America/Santiago');
  expect(listDates(getWeekStart('2026-09-06', 0), 7)).toEqual([
    '2026-09-06',
    '2026-09-07',
    '2026-09-08',
    '2026-09-09',
    '2026-09-10',
    '2026-09-11',
    '2026-09-12',
  ]);
});

test('puts Sunday at the end of a week that starts on Monday', () => {
  expect(getWeekStart('2027-01-10', 1)).toBe('2027-01-04');
});

test('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('steps months across the turn of the year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

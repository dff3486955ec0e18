import { getMonthOfWeek, listWeeksOfMonth } from '@/lib/ministry/week';

test("assigns the week that contains today to today's month", () => {
  expect(getMonthOfWeek('2026-12-28', '2027-01-02')).toBe('2027-01');
});

test('assigns any other week to the month of its fourth day', () => {
  expect(getMonthOfWeek('2026-12-28', '2027-01-14')).toBe('2026-12');
});

test('lists six weeks for a month that starts on the last day of a week', () => {
  expect(listWeeksOfMonth('2026-11', 1)).toHaveLength(6);
});

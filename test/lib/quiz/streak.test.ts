import { countStreakDays } from '@/lib/quiz/streak';

test('a streak counts consecutive days across a year boundary', () => {
  expect(countStreakDays(['2027-01-01', '2026-12-30', '2026-12-31'], '2027-01-01')).toBe(3);
});

test('several rounds on one day count once', () => {
  expect(countStreakDays(['2027-01-10', '2027-01-10'], '2027-01-10')).toBe(1);
});

test('a streak that ends yesterday still counts', () => {
  expect(countStreakDays(['2027-01-08', '2027-01-09'], '2027-01-10')).toBe(2);
});

test('a missed day resets the streak', () => {
  expect(countStreakDays(['2027-01-07', '2027-01-08'], '2027-01-10')).toBe(0);
});

test('days before a gap do not count', () => {
  expect(countStreakDays(['2027-01-08', '2027-01-10'], '2027-01-10')).toBe(1);
});

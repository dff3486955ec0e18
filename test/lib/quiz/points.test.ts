import { calculatePoints } from '@/lib/quiz/points';

test('three correct answers award 30 points', () => {
  expect(calculatePoints(3, false)).toBe(30);
});

test('a replay awards no points', () => {
  expect(calculatePoints(4, true)).toBe(0);
});

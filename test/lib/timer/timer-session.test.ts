import { roundElapsedTime } from '@/lib/timer/timer-session';

test.each([
  ['7:29', 449, 15, 0],
  ['7:30', 450, 15, 15],
  ['42:00', 2520, 15, 45],
  ['2:30', 150, 5, 5],
  ['1:53:45', 6825, 1, 114],
])('rounds %s (%i s) at a %i-minute step to %i minutes', (_name, seconds, step, expected) => {
  expect(roundElapsedTime(seconds * 1000, step)).toBe(expected);
});

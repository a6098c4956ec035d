import { formatElapsed, formatTimer, getSecondsSince, getSecondsUntil } from '@/lib/time';

it.each([
  [0, '0:00', '00:00'],
  [65, '1:05', '01:05'],
  [3599, '59:59', '59:59'],
  [4510, '75:10', '75:10'],
  [6000, '100:00', '100:00'],
])('formats %d s', (totalSec, timerText, elapsedText) => {
  expect(formatTimer(totalSec)).toBe(timerText);
  expect(formatElapsed(totalSec)).toBe(elapsedText);
});

it('rounds the time since an event down', () => {
  expect(getSecondsSince(0, 179_999)).toBe(179);
});

it('rounds the time until a deadline up', () => {
  expect(getSecondsUntil(120_000, 119_999)).toBe(1);
});

it('returns no negative duration', () => {
  expect([getSecondsSince(5000, 0), getSecondsUntil(0, 5000)]).toEqual([0, 0]);
});

import { addTap, getRateAdvice, measureRate } from '../compression-rate';

const measureTaps = (...timesMs: number[]) => measureRate(timesMs.reduce(addTap, []));
const createTaps = (count: number, intervalMs: number, startMs = 0) =>
  Array.from({ length: count }, (_, index) => startMs + index * intervalMs);

test('four taps give no rate', () => {
  expect(measureTaps(...createTaps(4, 500))).toBeNull();
});

test('five taps give the rate', () => {
  expect(measureTaps(...createTaps(5, 500))).toBe(120);
});

test('timing errors of the taps average out', () => {
  expect(measureTaps(0, 640, 1170, 1830, 2400)).toBe(100);
});

test('a missed tap does not lower the rate', () => {
  expect(measureTaps(0, 500, 1500, 2000, 2500)).toBe(120);
});

test('a double tap counts as one tap', () => {
  expect(measureTaps(0, 500, 620, 1000, 1500)).toBeNull();
});

test('an extra tap between two compressions does not raise the rate', () => {
  expect(measureTaps(0, 600, 900, 1200, 1800, 2400)).toBe(100);
});

test('a pause discards the earlier taps', () => {
  expect(measureTaps(...createTaps(8, 400), ...createTaps(5, 600, 7000))).toBe(100);
});

test('the rate follows a change of pace', () => {
  expect(measureTaps(...createTaps(30, 600), ...createTaps(10, 500, 18_000))).toBe(120);
});

test('taps with no regular interval give no rate', () => {
  expect(measureTaps(0, 300, 800, 1700, 3300)).toBeNull();
});

test.each([
  [99, 'faster'],
  [100, 'right'],
  [120, 'right'],
  [121, 'slower'],
])('the advice at %s/min is "%s"', (rate, advice) => {
  expect(getRateAdvice(rate)).toBe(advice);
});

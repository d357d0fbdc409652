import { expect, test, vi } from 'vitest';
import { watchDay } from '../../src/core/plan/day';

vi.useFakeTimers();

test('a new day is told at midnight itself, and soon after the clock is set', () => {
  const told = vi.fn();
  vi.setSystemTime(new Date(2027, 2, 9, 23, 59, 20));
  const stop = watchDay(() => new Date(), told);
  vi.advanceTimersByTime(39_999);
  expect(told).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(told).toHaveBeenCalledTimes(1);
  vi.setSystemTime(new Date(2027, 2, 11, 8));
  vi.advanceTimersByTime(15_000);
  expect(told).toHaveBeenCalledTimes(2);
  stop();
  expect(vi.getTimerCount()).toBe(0);
});

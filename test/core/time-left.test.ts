import fc from 'fast-check';
import { expect, test } from 'vitest';
import { secondsLeft } from '../../src/core/jobs/time-left';
import { formatDuration } from '../../src/locales/formats';

const item = (state, size, rest = {}) => ({ state, inputs: [{ file: { size } }], progress: 0, ...rest });

test('at a steady pace the estimate is the time that is really left', () => {
  const seconds = fc.integer({ min: 3, max: 10_000 });
  fc.assert(
    fc.property(seconds, seconds, (gone, left) => {
      const running = item('running', 1e9, { startedAt: 0, progress: gone / (gone + left) });
      expect([left, left + 1]).toContain(secondsLeft([running], gone * 1000));
    }),
  );
});

test('waiting items count by their size, and items that ran side by side share their time', () => {
  const done = item('done', 100, { startedAt: 0, endedAt: 10_000 });
  expect(secondsLeft([done, done, item('queued', 600)], 10_000)).toBe(30);
});

test('neither failed items nor the wait before a retry slow the pace', () => {
  const items = [
    item('done', 100, { startedAt: 0, endedAt: 10_000 }),
    item('failed', 900, { startedAt: 0, endedAt: 50_000 }),
    item('running', 100, { startedAt: 600_000, progress: 0.5 }),
  ];
  expect(secondsLeft(items, 605_000)).toBe(5);
});

test('there is no estimate at the start, without progress, or at the end', () => {
  expect(secondsLeft([item('running', 100, { startedAt: 0, progress: 0.1 })], 1000)).toBeNull();
  expect(secondsLeft([item('running', 100, { startedAt: 0 })], 60_000)).toBeNull();
  expect(secondsLeft([item('done', 100, { startedAt: 0, endedAt: 9000 })], 9000)).toBeNull();
});

test('durations read as on a clock', () => {
  expect([0, 7.4, 59.6, 125, 3725].map(formatDuration)).toEqual(['0:00', '0:07', '1:00', '2:05', '1:02:05']);
});

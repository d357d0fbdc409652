import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { keepJobsRunning } from '../../src/core/background/keep-running';
import { createJobRecords } from '../../src/core/jobs/job-records';
import { createRunner } from '../../src/core/jobs/runner';
import { openDatabase } from '../../src/core/storage/database';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** The real runner, on conversions that go on until the test ends them. */
async function runningInBackground({ refuses = false } = {}) {
  const now = () => new Date();
  const conversions = [];
  const runner = createRunner(
    {
      now,
      records: createJobRecords({ db: await openDatabase(openNodeSqlite()), now, owner: 'app' }),
      itemsAtOnce: 1,
      standing: () => ({ pro: true, used: {} }),
      convert: (_job, _item, control) =>
        new Promise((resolve) =>
          conversions.push({ ...control, end: () => resolve({ outputs: [], warnings: [] }) }),
        ),
      save: async () => [],
    },
    [],
  );
  const calls: string[] = [];
  const note = (name: string) => async (notice?) => {
    calls.push(notice ? `${name} ${notice.percent}` : name);
    if (refuses && name !== 'ask') throw new Error('Not allowed');
  };
  const system = {
    start: note('start'),
    update: note('update'),
    stop: note('stop'),
    askToNotify: note('ask'),
    onExpired: vi.fn(),
  };
  keepJobsRunning(runner, system, () => ({ title: '', detail: '' }));

  const input = { file: { uri: 'a', name: 'a.png', size: 1 }, info: { format: 'png' } };
  return {
    runner,
    calls,
    conversions,
    expire: system.onExpired.mock.calls[0][0],
    start: (items: number) =>
      runner.start('image', { inputs: Array(items).fill(input), target: 'jpeg', options: {} }),
    items: () => runner.jobs.getState().flatMap(({ items }) => items),
  };
}

test('the system hears of progress once a second, and is let go when the last job ends', async () => {
  const { start, calls, conversions } = await runningInBackground();
  await start(1);
  await start(1);
  for (const fraction of [0.1, 0.3, 0.5]) conversions[0].onProgress(fraction);
  await pass(1);
  conversions[0].end();
  await pass(1);
  conversions[1].end();
  await pass(30);
  expect(calls).toEqual(['start 0', 'update 25', 'update 50', 'stop']);
});

test('only a long job asks to show its notice', async () => {
  const { start, calls } = await runningInBackground();
  await start(1);
  await pass(9);
  expect(calls).not.toContain('ask');
  await pass(60);
  expect(calls.filter((call) => call === 'ask')).toHaveLength(1);
});

test('when the time runs out, unfinished items are Interrupted, and Retry asks for time afresh', async () => {
  const { runner, start, calls, conversions, expire, items } = await runningInBackground();
  await start(3);
  conversions[0].end();
  await pass(0.1);
  expire();
  expect(items().map(({ state, error }) => error?.code ?? state)).toEqual([
    'done',
    'interrupted',
    'interrupted',
  ]);
  expect(conversions[1].signal.aborted).toBe(true);

  runner.retry(items()[1].id);
  await pass(1);
  expect(items()[1].state).toBe('running');
  expect(calls).toEqual(['start 0', 'stop', 'start 66']);
});

test('a job runs although the system refuses', async () => {
  const { start, conversions, items } = await runningInBackground({ refuses: true });
  await start(1);
  await pass(2);
  conversions[0].end();
  await pass(2);
  expect(items()[0].state).toBe('done');
});

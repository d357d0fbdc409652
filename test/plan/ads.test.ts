import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { createAds } from '../../src/core/plan/ads';
import { openDatabase } from '../../src/core/storage/database';

vi.useFakeTimers();

const THREE = ['done', 'done', 'done'];
const never = () => new Promise(() => {});

async function install({ pro = false } = {}) {
  vi.setSystemTime(new Date(2027, 2, 9, 12));
  const db = await openDatabase(openNodeSqlite());
  const slot = { showBanner: vi.fn(async () => ({})), showFullscreen: vi.fn(async () => {}) };
  const jobs = createStore(() => []);
  const launch = () => createAds({ slot, db, runner: { jobs }, now: () => new Date(), isPro: () => pro });
  const ads = launch();
  function batch(states: string[], on = ads) {
    const job = { id: String(jobs.getState().length), items: states.map((state) => ({ state })) };
    jobs.setState([...jobs.getState(), job], true);
    return on.afterBatch(job);
  }
  return { ...slot, ads, batch, launch };
}

test('the full-screen ad needs three completed items, and shows once a local day', async () => {
  const { batch, launch, showFullscreen } = await install();
  await batch(['done', 'done']);
  await batch(['done', 'done', 'failed', 'cancelled']);
  expect(showFullscreen).not.toHaveBeenCalled();
  await Promise.all([batch(THREE), batch(THREE)]);
  await batch(THREE, launch());
  expect(showFullscreen).toHaveBeenCalledTimes(1);
  vi.setSystemTime(new Date(2027, 2, 10));
  await batch(THREE);
  expect(showFullscreen).toHaveBeenCalledTimes(2);
});

test('Pro asks for no ad', async () => {
  const { ads, batch, showBanner, showFullscreen } = await install({ pro: true });
  await batch(THREE);
  expect(await ads.banner()).toBeNull();
  expect([...showBanner.mock.calls, ...showFullscreen.mock.calls]).toEqual([]);
});

test('an ad that has not loaded in 5 s is called off, and not tried again', async () => {
  const { ads, batch, showBanner, showFullscreen } = await install();
  for (const call of [showBanner, showFullscreen]) call.mockImplementationOnce(never);
  const aborted = () =>
    [...showBanner.mock.calls, ...showFullscreen.mock.calls].map(([signal]) => signal.aborted);
  void Promise.all([ads.banner(), batch(THREE)]);
  await vi.advanceTimersByTimeAsync(4999);
  expect(aborted()).toEqual([false, false]);
  await vi.advanceTimersByTimeAsync(1);
  expect(await ads.banner()).toBeNull();
  expect(aborted()).toEqual([true, true]);
  expect(vi.getTimerCount()).toBe(0);
});

test('no ad comes up under a hold, such as a share sheet, and one that never showed does not count', async () => {
  const { ads, batch, showFullscreen } = await install();
  showFullscreen.mockImplementationOnce(never);
  const loading = batch(THREE);
  await vi.advanceTimersByTimeAsync(100);
  const release = ads.hold();
  await loading;
  await batch(THREE);
  release();
  await batch(THREE);
  expect(showFullscreen.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
});

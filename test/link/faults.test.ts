import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { convertFiles } from '../../dev/convert/convert-files';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { openPhoneDevice } from '../../dev/convert/phone';
import { deferred } from '../../src/core/deferred';
import { whenEnded } from '../../src/core/jobs/runner';
import { openWorkshop } from '../../src/core/jobs/workshop';
import { problemOf } from '../../src/core/problems';
import { openDatabase } from '../../src/core/storage/database';
import { filesUnder, scratchFolder } from '../support/phone';
import { buildCopyEngine, copyable } from './copying';

const folder = scratchFolder();
const outputFolder = join(folder, 'out');
const original = copyable(1000);
const photo = join(folder, 'photo.png');
const sound = Buffer.from('fLaC\0 and some sound');
const recording = join(folder, 'recording.flac');
let phone, sqlite, listener;

beforeAll(async () => {
  writeFileSync(photo, original);
  phone = await openPhoneDevice({ outputFolder, bundle: await buildCopyEngine(join(folder, 'engine')) });
  const ready = deferred();
  listener = { onMessage: ready.resolve };
  phone.device.engineLink.connect({ onMessage: (message) => listener.onMessage(message), onUnreadable() {} });
  await ready.promise;
});
afterAll(() => phone.close());
beforeEach(wipe);

function wipe() {
  sqlite = openNodeSqlite();
  writeFileSync(recording, sound);
  rmSync(outputFolder, { recursive: true });
  mkdirSync(outputFolder);
}

/** Launches the app on the real files, database and engine. `before` runs ahead of each call to the first two. */
async function launch({
  before = (step: string, ...given): unknown => given,
  owner = 'app',
  deaf = () => false,
} = {}) {
  let opened = false;
  const watch = (part) =>
    Object.fromEntries(
      Object.entries(part).map(([name, member]) => {
        const watched = async (...args) => {
          const result = (opened && (await before(name, ...args))) || undefined;
          return (
            result?.answer ??
            member(...args).then((value) => (name === 'createTemporary' ? watch(value) : value))
          );
        };
        return [name, typeof member === 'function' && name !== 'outputUri' ? watched : member];
      }),
    );
  const connect = (given) => {
    listener = { onMessage: (message) => deaf() || given.onMessage(message) };
    given.onMessage({ type: 'ready' });
  };
  const { files, engineLink } = phone.device;
  const device = { ...phone.device, files: watch(files), engineLink: { ...engineLink, connect } };
  const workshop = await openWorkshop(device, {
    db: await openDatabase(watch(sqlite)),
    owner,
    isPro: () => true,
  });
  opened = true;
  return { ...workshop, device };
}

/** A job that counts against the day's allowance, and has two outputs. */
const order = {
  inputs: [
    {
      file: { uri: recording, name: 'recording.flac', size: sound.length },
      info: { domain: 'audio', format: 'flac' },
    },
  ],
  target: 'flac',
  options: {},
};
const run = async ({ runner }) =>
  (await whenEnded(runner, (await runner.start('audio', order)).job.id)).items[0];
const itemOf = ({ runner }) => runner.jobs.getState()[0]?.items[0];
const entriesOf = ({ history }) => history.list({ filter: 'all', limit: 10 });

/** The item left its files, its count and its History entry, or none. The original is intact, and the next job runs. */
async function expectAllOrNothing(app, done: boolean) {
  const names = done ? ['recording-1.flac', 'recording-2.flac'] : [];
  await expect.poll(() => filesUnder(outputFolder), { interval: 5 }).toEqual(names);
  for (const path of [recording, ...names.map((name) => join(outputFolder, name))])
    expect(readFileSync(path)).toEqual(sound);
  expect([(await entriesOf(app)).length, app.usage.today().audio]).toEqual(done ? [1, 1] : [0, 0]);
  const [next] = await convertFiles(app, [photo], 'png');
  expect(readFileSync(next.outputs[0]).equals(original)).toBe(true);
}

/** A fault ahead of a read does what one ahead of the next write does. */
const isWrite = (step: string, sql: unknown) =>
  /^(createTemporary|write|close|publish)$/.test(step) || /^(insert|update|delete|commit)/.test(sql);

/** Runs a job once for every call that it makes to the files or the database, with a fault ahead of that call. */
async function atEveryStep(attempt: (isNow: () => boolean) => Promise<boolean>) {
  const outcomes = [];
  for (let step = 0, calls = Infinity; calls >= step; step += 1) {
    wipe();
    calls = 0;
    outcomes.push(await attempt(() => calls++ === step));
  }
  expect(outcomes.filter((done) => !done).length).toBeGreaterThan(4);
  expect(outcomes.at(-1)).toBe(true);
}

test('killed at any step, the item is either whole or Interrupted', { timeout: 180_000 }, () =>
  atEveryStep(async (isNow) => {
    const stopped = deferred();
    let dead = false;
    const before = (step, sql) =>
      (dead ||= isWrite(step, sql) && isNow()) && new Promise(() => stopped.resolve());
    const first = await launch({ before, deaf: () => dead });
    void run(first).then(stopped.resolve);
    await stopped.promise;
    dead = true;
    // A killed process loses its open transaction and its engine's work.
    first.runner.interrupt();
    await sqlite.getAllAsync('rollback', []).catch(() => undefined);
    await drainEngine();

    const second = await launch();
    const recovered = itemOf(second);
    if (recovered)
      expect(recovered).toMatchObject({ state: 'failed', error: { code: 'interrupted' }, outputs: [] });
    const done = !recovered && (await entriesOf(second)).length > 0;
    await expectAllOrNothing(second, done);
    return done;
  }),
);

/** Waits until the page has answered everything that was sent to it. */
async function drainEngine() {
  const answered = deferred();
  listener = { onMessage: ({ call }) => call === -1 && answered.resolve() };
  phone.device.engineLink.send({
    type: 'call',
    call: -1,
    method: 'inspect',
    parameters: { source: { size: 0 } },
  });
  await answered.promise;
}

test('cancelled at any step, the item is either whole or leaves nothing', { timeout: 180_000 }, () =>
  atEveryStep(async (isNow) => {
    let running = true;
    const app = await launch({ before: () => running && isNow() && app.runner.cancel([itemOf(app).id]) });
    const { state } = await run(app);
    running = false;
    expect(['done', 'cancelled']).toContain(state);
    await expectAllOrNothing(app, state === 'done');
    return state === 'done';
  }),
);

test('an interrupted item can be retried, and another process does not interrupt it', async () => {
  const stopped = deferred();
  const first = await launch({ before: (step) => step === 'size' && new Promise(() => stopped.resolve()) });
  const { job } = await first.runner.start('audio', order);
  await stopped.promise;
  expect(itemOf(await launch({ owner: 'share' }))).toBeUndefined();

  const second = await launch();
  expect(second.runner.retry(itemOf(second).id)).toBeNull();
  await whenEnded(second.runner, job.id);
  await expectAllOrNothing(second, true);
});

test('a disk that fills at any step gives "Not enough space"', { timeout: 180_000 }, () =>
  atEveryStep(async (isNow) => {
    let [full, running] = [false, true];
    const app = await launch({
      before(step, sql) {
        if (!running || !(isWrite(step, sql) || step === 'freeSpace') || !(full ||= isNow())) return;
        if (step === 'freeSpace') return { answer: 0 };
        throw new Error('Auf dem Gerät ist kein Speicherplatz mehr verfügbar');
      },
    });
    const { error } = await run(app).catch((thrown) => ({ error: problemOf(thrown) }));
    running = false;
    if (error) expect(error).toEqual({ code: 'not-enough-space' });
    await expectAllOrNothing(app, !error);
    return !error;
  }),
);

test.each([
  ['vanishes', () => rmSync(recording)],
  ['is cut short', () => writeFileSync(recording, sound.subarray(0, 9))],
  ['grows', () => writeFileSync(recording, 'more', { flag: 'a' })],
])('an input that %s while it waits on the Bench is named', async (_, change) => {
  const app = await launch();
  change();
  expect((await run(app)).error).toEqual({ code: 'source-missing', values: { name: 'recording.flac' } });
  writeFileSync(recording, sound);
  await expectAllOrNothing(app, false);
});

test('outputs that race for one name each get their own, and odd names survive', async () => {
  const names = [
    'same.png',
    'same.jpg',
    'SAME.webp',
    `"it's" 🎉.png`,
    `${'é'.repeat(125)}.png`,
    `${'é'.repeat(125)}.jpg`,
  ];
  const paths = names.map((name) => join(folder, name));
  for (const path of paths) writeFileSync(path, copyable(path));
  const reports = await convertFiles(await launch(), paths, 'png');

  expect(reports.map(({ outputs }) => readFileSync(outputs[0]))).toEqual(paths.map(copyable));
  expect(reports.map(({ outputs }) => basename(outputs[0]).toLowerCase()).sort()).toEqual(
    [
      "_it's_ 🎉.png",
      'same (2).png',
      'same (3).png',
      'same.png',
      `${'é'.repeat(123)} (2).png`,
      `${'é'.repeat(125)}.png`,
    ].sort(),
  );
});

test('a file that the folder does not list keeps its name and its content', async () => {
  writeFileSync(join(outputFolder, 'photo.png'), 'earlier');
  const app = await launch({ before: (step) => step === 'outputNames' && { answer: [] } });
  expect(basename((await convertFiles(app, [photo], 'png'))[0].outputs[0])).toBe('photo (2).png');
  expect(readFileSync(join(outputFolder, 'photo.png'), 'utf8')).toBe('earlier');
});

test('a page that stops answering fails its item and is replaced', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const asked = deferred();
  let hung = true;
  const app = await launch({ deaf: () => (asked.resolve(), hung) });
  const { job } = await app.runner.start('audio', order);
  await asked.promise;
  vi.advanceTimersByTime(30_000);
  vi.useRealTimers();
  hung = false;
  expect((await whenEnded(app.runner, job.id)).items[0].error).toEqual({ code: 'engine-stopped' });
  await expectAllOrNothing(app, false);
});

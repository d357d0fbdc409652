import { statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openPhoneDevice } from '../../dev/convert/phone';
import { whenEnded } from '../../src/core/jobs/runner';
import { openWorkshop, type Workshop } from '../../src/core/jobs/workshop';
import { openDatabase } from '../../src/core/storage/database';
import { scratchFolder } from '../support/phone';

const PATHS = {
  photo: 'test/fixtures/image/alpha.png',
  sound: 'src/engine/audio/samples/tone.wav',
  clip: 'test/fixtures/video/clip.mp4',
  longClip: 'test/fixtures/video/three-minutes.mp4',
  undecodable: 'test/fixtures/video/unknown-codec.mkv',
  archive: 'test/fixtures/archive/notes.tar.gz',
  comic: 'test/fixtures/comic/pages.cbz',
  pdf: 'test/fixtures/pdf/three-pages.pdf',
};
const NONE = { audio: 0, video: 0, archive: 0 };

const folder = scratchFolder();
const user = { pro: false, day: 0, time: [12, 0, 0] };
const input = {};
let phone, runner: Workshop['runner'];

beforeAll(async () => {
  phone = await openPhoneDevice({ outputFolder: join(folder, 'out') });
  const now = () => new Date(2027, 2, user.day, ...user.time);
  const db = await openDatabase(phone.device.database);
  const workshop = await openWorkshop({ ...phone.device, now }, { db, owner: 'test', isPro: () => user.pro });
  runner = workshop.runner;
  for (const [kind, path] of Object.entries(PATHS)) {
    const file = { uri: resolve(path), name: basename(path), size: statSync(path).size };
    input[kind] = { file, info: await workshop.engine.inspect(file) };
  }
});
afterAll(() => phone.close());
beforeEach(() => void Object.assign(user, { pro: false, day: user.day + 1, time: [12, 0, 0] }));

const order = (count: number, kind: string, target: string, options = {}) =>
  [input[kind].info.domain, { inputs: Array(count).fill(input[kind]), target, options }] as const;
const refusal = (...asked) => runner.refusalOf(...order(...asked));
const start = async (...asked) => (await runner.start(...order(...asked))).job;
const finish = async (...asked) => (await whenEnded(runner, (await start(...asked)).id)).items;
const used = () => runner.standing().used;

test('a comic counts as an archive, a soundtrack as a video, and each kind has its own count', async () => {
  await Promise.all([finish(2, 'comic', 'pdf'), finish(1, 'clip', 'aac'), finish(3, 'photo', 'jpeg')]);
  expect(used()).toEqual({ audio: 0, video: 1, archive: 2 });
  expect(refusal(1, 'archive', 'zip')).toBeNull();
  expect(refusal(2, 'archive', 'zip')).toEqual({ reason: 'daily', allowance: 'archive', limit: 3, left: 1 });

  await finish(3, 'sound', 'flac');
  expect(refusal(1, 'sound', 'mp3')).toMatchObject({ allowance: 'audio', left: 0 });
  expect(refusal(2, 'clip', 'mp3')).toBeNull();
  expect(refusal(3, 'photo', 'jpeg')).toBeNull();
});

test('unfinished items hold their share, and give it back when they are cancelled or fail', async () => {
  const [first, second] = await Promise.all(
    [2, 2].map((count) => runner.start(...order(count, 'archive', 'zip'))),
  );
  expect(second.refusal).toMatchObject({ reason: 'daily', left: 1 });
  runner.cancel(first.job.items.map(({ id }) => id));
  expect(used()).toEqual(NONE);

  expect(await finish(1, 'undecodable', 'mp4')).toMatchObject([{ state: 'failed' }]);
  expect(used()).toEqual(NONE);
});

test('a retry meets the limit, which lifts at local midnight, and then counts once', async () => {
  user.time = [23, 59, 59];
  const cancelled = await start(1, 'archive', 'zip');
  const [{ id }] = cancelled.items;
  runner.cancel([id]);
  await finish(3, 'archive', 'zip');
  expect(runner.retry(id)).toMatchObject({ reason: 'daily', left: 0 });

  Object.assign(user, { day: user.day + 1, time: [0, 0, 0] });
  expect(runner.retry(id)).toBeNull();
  await whenEnded(runner, cancelled.id);
  expect(used()).toEqual({ ...NONE, archive: 1 });
});

test.each([
  ['image-batch', 4, 'photo', 'jpeg', {}],
  ['image-batch', 4, 'photo', 'pdf', {}],
  [undefined, 3, 'photo', 'pdf', {}],
  [undefined, 9, 'pdf', 'png', {}],
  ['video-length', 1, 'longClip', 'mp4', {}],
  ['video-length', 1, 'longClip', 'mp3', {}],
  ['video-length', 1, 'longClip', 'mp4', { trimStart: 59 }],
  [undefined, 1, 'longClip', 'mp4', { trimStart: 60, trimEnd: 999 }],
  [undefined, 1, 'longClip', 'mp4', { trimEnd: 120 }],
  ['pro-only', 1, 'photo', 'avif', {}],
  ['pro-only', 1, 'clip', 'gif', {}],
  ['pro-only', 1, 'clip', 'frames', {}],
  ['pro-only', 1, 'clip', 'mp4', { width: 320 }],
  [undefined, 1, 'clip', 'mp3', { width: 320 }],
  ['pro-only', 2, 'pdf', 'pdf', { merge: true }],
  ['pro-only', 1, 'pdf', 'txt', {}],
])('Free answers %s, and Pro allows it: %i of %s to %s with %j', (reason, ...asked) => {
  expect(refusal(...asked)?.reason).toBe(reason);
  user.pro = true;
  expect(refusal(...asked)).toBeNull();
});

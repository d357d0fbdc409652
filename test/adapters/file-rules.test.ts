import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isExpired } from '../../src/core/expiry';
import { inspectAll } from '../../src/core/engine/inspect-all';
import { safeName } from '../../src/core/formats/file-name';
import { GB } from '../../src/core/limits';
import { isSameFile, pathOf, uriOf } from '../../src/phone/file-uri';
import { copyName, isWorthCopying, problemUncopied } from '../../src/phone/picked-rules';
import { shareRequest } from '../../src/phone/share-request';
import { writeChunk } from '../../src/phone/write-chunk';

describe('file addresses', () => {
  test('any result name gives one that Android takes and that leads back to the file', () => {
    const stems = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(stems, (stem) => {
        const path = `/Download/Offline Converter/${safeName({ stem, extension: 'jpg' }, 2)}`;
        expect(uriOf(path)).toMatch(/^file:\/\/\/[\w./%-]+\.jpg$/);
        expect([fileURLToPath(uriOf(path)), pathOf(uriOf(path))]).toEqual([path, path]);
      }),
      { examples: [["Ann's [1] 100% #2 %20"]] },
    );
  });

  test('the engine page is known by both of its names, and nothing else passes for it', () => {
    const page = 'file:///var/app/engine/index.html';
    expect(isSameFile('file:///private/var/app/engine/index.html', page)).toBe(true);
    expect(isSameFile('https://example.com/var/app/engine/index.html', page)).toBe(false);
    expect(isSameFile('file:///var/app/engine/exchange/1.part', page)).toBe(false);
  });
});

describe('picked files', () => {
  test('a copy keeps its extension and lasts two days', () => {
    const hour = 3_600_000;
    const pickedAt = Date.UTC(2026, 0, 1);
    const name = copyName('../My clip.MOV', pickedAt, '7a');
    expect(name).toBe(`${pickedAt}-7a.mov`);
    expect([0, 47, 49].map((hours) => isExpired(name, pickedAt + hours * hour))).toEqual([
      false,
      false,
      true,
    ]);
    expect(isExpired('stray', pickedAt)).toBe(true);
  });

  test.each([
    ['a video past 2 GiB', 3 * GB, 50 * GB, true],
    ['a document of unstated size', 0, GB, true],
    ['a file over the limit', 17 * GB, 500 * GB, false],
    ['a file whose copy would leave no room for the result', 3 * GB, 5 * GB, false],
  ])('whether to copy %s', (_, size, free, copied) => {
    const uri = 'content://com.android.providers.media.documents/document/video%3A7';
    expect(isWorthCopying({ uri, size }, free)).toBe(copied);
  });

  test('what cannot be read in place is copied whenever it fits', () => {
    const shared = { uri: 'content://media/external/video/media/7', size: 3 * GB };
    expect([5 * GB, 2 * GB].map((free) => isWorthCopying(shared, free))).toEqual([true, false]);
  });

  test('what was too large to copy is set aside with that cause, unless it can be read in place', async () => {
    const handed = [
      { uri: 'content://media/external/video/media/7', size: 3 * GB },
      { uri: 'content://media/external/video/media/8', size: 17 * GB },
      { uri: 'content://com.android.providers.media.documents/document/video%3A7', size: 3 * GB },
    ].map((file) => ({ ...file, problem: problemUncopied(file) }));
    const { inputs, rejected } = await inspectAll({ inspect: async () => ({}) }, handed);
    expect(rejected.map(({ problem }) => problem.code)).toEqual(['not-enough-space', 'file-too-large']);
    expect(inputs.map(({ file }) => file)).toEqual([handed[2]]);
  });
});

describe('writing a chunk', () => {
  function memoryFile(free = GB) {
    const file = {
      bytes: Buffer.alloc(0),
      size: () => file.bytes.length,
      freeSpace: () => free,
      append: (chunk) => (file.bytes = Buffer.concat([file.bytes, Buffer.from(chunk, 'base64')])),
      overwrite: (position, bytes) => file.bytes.set(bytes, position),
    };
    return file;
  }

  test('appends and patches, from text or bytes', () => {
    const file = memoryFile();
    writeChunk(file, 0, btoa('....body'));
    writeChunk(file, 8, Buffer.from('end'));
    writeChunk(file, 0, btoa('head'));
    expect(file.bytes.toString()).toBe('headbodyend');
  });

  test('a full disk and an emptied cache are refused before anything is written', () => {
    const [full, emptied] = [memoryFile(1000), memoryFile()];
    expect(() => writeChunk(full, 0, btoa('a'))).toThrow('not-enough-space');
    expect(() => writeChunk(emptied, 8, btoa('a'))).toThrow('not-enough-space');
    expect([full.size(), emptied.size()]).toEqual([0, 0]);
  });
});

test.each([
  [['image/jpeg'], { url: 'file:///0', type: 'image/jpeg' }],
  [['image/jpeg', 'image/jpeg'], { urls: ['file:///0', 'file:///1'], type: 'image/jpeg' }],
  [['image/jpeg', 'image/png'], { urls: ['file:///0', 'file:///1'], type: 'image/*' }],
  [['audio/mp4', 'video/mp4'], { urls: ['file:///0', 'file:///1'], type: '*/*' }],
])('sharing %j', (types, request) => {
  const files = types.map((mime, index) => ({ mime, uri: `file:///${index}` }));
  expect(shareRequest(files)).toEqual({ ...request, failOnCancel: false });
});

// The app's end of the phone link, given garbled messages by a page that the test plays.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openChannel } from '../../src/core/engine/channel';
import { createPhoneLink } from '../../src/core/link/phone-link';
import { Failure } from '../../src/core/problems';
import { mutantsOf, RUNS } from './mutants';

const WRITE = { type: 'write', call: 1, output: 1, position: 0, receipt: 1 };
const RESULT = { type: 'result', call: 1, result: { outputs: [], warnings: [] } };
const EXCERPT = { uri: 'picked', ranges: [{ offset: 0, length: 9 }] };
const MESSAGES = [
  { type: 'need', name: 'codec_0123456789.bin' },
  { type: 'part', part: 'abc', ...EXCERPT },
  { ...WRITE, type: 'copy', ...EXCERPT },
  { type: 'release', path: 'exchange/abc.part' },
  { type: 'progress', call: 1, fraction: 0.5 },
  { type: 'failed', call: 1, problem: { code: 'damaged' } },
  WRITE,
  RESULT,
];
const textOf = (message) => JSON.stringify(message) + (message.type === 'write' ? '\naGVsbG8=' : '');

const oddValue = fc.constantFrom(undefined, null, -1, 0.5, '', '../history.db', 'other', [], {});
const garbled = fc.constantFrom(...MESSAGES).chain((message) =>
  fc.oneof(
    mutantsOf(Buffer.from(textOf(message))).map((bytes) => Buffer.from(bytes).toString()),
    fc
      .tuple(fc.constantFrom(...Object.keys(message)), oddValue)
      .map(([key, value]) => textOf({ ...message, [key]: value })),
  ),
);

beforeAll(() => vi.useFakeTimers());
afterAll(() => vi.useRealTimers());

/** Makes one call, during which the page posts this text and then its result. */
async function callWith(text: string) {
  const heard = { paths: [], excerpts: [], writes: [], fractions: [] };
  const touch = async (path: string) => void heard.paths.push(path);
  const folder = {
    prepare: async () => undefined,
    unpack: touch,
    writeText: touch,
    remove: touch,
    rename: (_, to: string) => touch(to),
    writeExcerpt: (path: string, excerpt) => (heard.excerpts.push(excerpt), touch(path)),
  };
  let page;
  const link = createPhoneLink(folder, { load: (events) => (page ??= events), run() {} });
  await link.sourceOf({ uri: 'picked' });
  const outputs = {
    store: async (piece) => heard[piece.type === 'copy' ? 'excerpts' : 'writes'].push(piece),
  };
  let outcome = 'unanswered';
  openChannel(link)(
    'convert',
    { sources: [{ uri: 'picked', size: 9 }] },
    { outputs, sourceUris: ['picked'], onProgress: (done) => heard.fractions.push(done) },
  ).then(
    () => (outcome = 'done'),
    (error) => (outcome = error instanceof Failure ? 'failed' : error),
  );
  for (const posted of ['{"type":"ready"}', text, textOf(RESULT)]) {
    await vi.advanceTimersByTimeAsync(0);
    page.onText(posted);
  }
  await vi.advanceTimersByTimeAsync(0);
  return { outcome, ...heard };
}

test('whatever the page posts, the call ends, and only the engine’s folder and the picked file are touched', async () => {
  const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
  const property = fc.asyncProperty(garbled, async (text) => {
    const { outcome, paths, excerpts, writes, fractions } = await callWith(text);
    expect(outcome).toMatch(/^(done|failed)$/);
    for (const path of paths) expect(path).toMatch(/^(exchange\/)?[\w-]+(\.\w+)+$/);
    for (const { uri, ranges } of excerpts)
      expect([uri, ranges.every(({ offset, length }) => isCount(offset) && isCount(length))]).toEqual([
        'picked',
        true,
      ]);
    for (const { output, position, chunk } of writes)
      expect([isCount(output), isCount(position), typeof chunk]).toEqual([true, true, 'string']);
    expect(fractions.every(Number.isFinite)).toBe(true);
  });
  await fc.assert(property, { numRuns: 2 * RUNS });
});

test('a call that lost a piece of its output is no success', async () => {
  expect((await callWith(textOf(WRITE))).outcome).toBe('done');
  expect((await callWith(textOf(WRITE).slice(1))).outcome).toBe('failed');
});

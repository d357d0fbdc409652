import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { encodingFor } from '../../src/core/audio/encoding';
import { correctionOf, offersFor } from '../../src/core/audio/offers';
import { audioTargets } from '../../src/core/formats/audio';
import { moveHandle, trimFailure } from '../../src/core/trim/range';
import { readTime, writeTime } from '../../src/core/trim/time';
import { Joiner } from '../../src/engine/audio/split/joiner';
import { PartCutter } from '../../src/engine/audio/split/parts';

describe('typed times', () => {
  // prettier-ignore
  test.each([
    ['90', 90], ['1:30', 90], [' 01 : 30 ', 90], ['1:30,5', 90.5], ['.5', 0.5], [':05', 5], ['75:00', 4500],
    ['1:02:03.25', 3723.25], ['00:00:12,500', 12.5], ['1m 30s', 90], ['1.5 MIN', 90], ['1h 2m', 3720],
    ['1′30″', 90], ['١:٣٠٫٥', 90.5], ['１：３０', 90],
  ])('%s is %d seconds', (text, seconds) => expect(readTime(text)).toBe(seconds));

  test.each(['', 'soon', '-5', '1:75', '1:75:00', '1.30.00', '1 30', '1h30', '1:2:3:4', '9'.repeat(30)])(
    '"%s" is not a time',
    (text) => expect(readTime(text)).toBeUndefined(),
  );

  test('a written time reads back the same', () => {
    fc.assert(fc.property(fc.nat(1e9), (ms) => readTime(writeTime(ms / 1000)) === ms / 1000));
  });
});

test('however the handles are moved, the trim keeps something', () => {
  const move = fc.tuple(fc.constantFrom('start', 'end'), fc.double({ min: -5, max: 15, noNaN: true }));
  fc.assert(
    fc.property(fc.double({ min: 0.01, max: 10, noNaN: true }), fc.array(move), (length, moves) => {
      const trim = moves.reduce(
        (last, [handle, to]) => ({ ...last, ...moveHandle(last, length, handle, to) }),
        {},
      );
      expect(trimFailure(trim, length)).toBeNull();
    }),
  );
});

describe('bitrates and sample rates', () => {
  const inputOf = (track: object) => ({ info: { tracks: [{ kind: 'audio', codec: 'PCM', ...track }] } });
  const signal = fc.record({
    sampleRateHz: fc.integer({ min: 4000, max: 192000 }),
    channels: fc.integer({ min: 1, max: 8 }),
  });

  test('MP3 offers what its standard has for the rate', () => {
    const bitrates = (sampleRateHz: number) =>
      offersFor('mp3', [inputOf({ sampleRateHz, channels: 2 })], {}).bitrateKbps.values;
    expect(bitrates(44100)).toEqual([32, 48, 64, 96, 128, 160, 192, 256, 320]);
    expect(bitrates(22050)).toEqual([16, 24, 32, 48, 64, 96, 128, 160]);
    expect(bitrates(8000)).toEqual([16, 24, 32, 48, 64]);
  });

  test('FLAC takes a high rate only in tens of hertz', () => {
    const rateFor = (sampleRateHz: number) =>
      encodingFor('flac', { sampleRateHz, channels: 2 }, {}).sampleRateHz;
    expect([44101, 96000, 100004, 768000].map(rateFor)).toEqual([44101, 96000, 100000, 384000]);
  });

  test('the Bench settles on values that the engine takes as they are, for every input', () => {
    const wanted = fc.record(
      { sampleRateHz: fc.integer({ min: 1, max: 400000 }), bitrateKbps: fc.integer({ min: 1, max: 2000 }) },
      { requiredKeys: [] },
    );
    const targets = fc.constantFrom(...Object.keys(audioTargets));
    fc.assert(
      fc.property(targets, fc.array(signal, { maxLength: 3 }), wanted, (target, signals, first) => {
        const correct = (options) => correctionOf(offersFor(target, signals.map(inputOf), options), options);
        const options = [1, 2].reduce((last) => ({ ...last, ...correct(last) }), first);
        expect(correct(options)).toBeUndefined();
        for (const source of signals)
          expect(encodingFor(target, source, options)).toMatchObject(JSON.parse(JSON.stringify(options)));
      }),
      { numRuns: 1000 },
    );
  });
});

test('parts start a stride apart and overlap, however the stream arrives', () => {
  const size = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 30 })), size, size, (chunks, stride, overlap) => {
      const whole = Uint8Array.from(Buffer.concat(chunks));
      const cutter = new PartCutter(stride, overlap);
      const parts = [...chunks.flatMap((chunk) => [...cutter.add(chunk)]), cutter.last()];
      expect(parts).toEqual(parts.map((_, i) => whole.slice(i * stride, (i + 1) * stride + overlap)));
      expect((parts.length - 1) * stride + parts.at(-1).length).toBe(whole.length);
    }),
  );
});

test('parts join into every frame once, also where a seam fits only at a later try', async () => {
  const refusals = fc.array(fc.nat(3), { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 200, max: 3000 }), refusals, async (length, counts) => {
      const verdicts = counts.flatMap((count) => [...Array(count).fill(false), true]);
      const seam = { runInFrames: 30, changeOver: (_, later) => (verdicts.shift() ? later : undefined) };
      const joiner = new Joiner({ frameSamples: 1000, seam }, { seconds: length, sampleRateHz: 1000 });
      const frames = Array.from({ length }, (_, frame) => frame);
      const output = [];
      for (let start = 0, isLast = false; !isLast; start += joiner.stride) {
        const part = frames.slice(start, start + joiner.stride + joiner.overlap);
        isLast = part.at(-1) === length - 1;
        output.push(...(await joiner.join(part, isLast, async (frame) => part.slice(frame))));
      }
      expect(output.join()).toBe(frames.join());
    }),
  );
});

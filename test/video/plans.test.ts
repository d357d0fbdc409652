import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestAttempt } from '../../src/core/video/attempts';
import { bytesOf, planEncoding } from '../../src/core/video/encoding';
import { planFrames, planGif } from '../../src/core/video/stills';

function footage({
  width = 1920,
  height = 1080,
  durationSec = 60,
  framesPerSecond = 30,
  kbps = 16_000,
} = {}) {
  const tracks = [
    { kind: 'video', codec: 'H.264', framesPerSecond, bitrateKbps: kbps },
    { kind: 'audio', codec: 'AAC', channels: 2, sampleRateHz: 48_000, bitrateKbps: 128 },
  ];
  return { bytes: (kbps + 136) * 125 * durationSec + 4000, info: { width, height, durationSec, tracks } };
}

const anyFootage = fc
  .record({
    width: fc.integer({ min: 144, max: 7680 }),
    height: fc.integer({ min: 144, max: 7680 }),
    durationSec: fc.integer({ min: 1, max: 7200 }),
    framesPerSecond: fc.constantFrom(12, 23.976, 25, 30.02, 50, 59.94, 120, 240),
    kbps: fc.integer({ min: 100, max: 100_000 }),
  })
  .map(footage);

test('a preset plans an even picture of the same shape, and a file smaller than the input', () => {
  fc.assert(
    fc.property(anyFootage, fc.constantFrom('small', 'medium', 'high'), (source, compressPreset) => {
      const plan = planEncoding(source, { compressPreset });
      const { width, height } = plan.picture;
      expect([width % 2, height % 2]).toEqual([0, 0]);
      expect(width).toBeLessThanOrEqual(source.info.width);
      const scale = Math.max(width, height) / Math.max(source.info.width, source.info.height);
      expect(
        Math.abs(Math.min(width, height) - Math.min(source.info.width, source.info.height) * scale),
      ).toBeLessThan(3);
      expect(bytesOf(plan)).toBeLessThan(source.bytes);
    }),
  );
});

test('a named size with room for 60 kbps is planned for, never past', () => {
  fc.assert(
    fc.property(anyFootage, fc.integer({ min: 60, max: 50_000 }), (source, kbps) => {
      const targetKB = 10 + Math.round((kbps * source.info.durationSec) / 8);
      expect(bytesOf(planEncoding(source, { targetKB }))).toBeLessThanOrEqual(
        Math.min(source.bytes, targetKB * 1000),
      );
    }),
  );
});

test('a phone video held upright becomes 720p by its short side, at half of 60 frames a second', () => {
  const { picture, sounds } = planEncoding(
    footage({ width: 2160, height: 3840, framesPerSecond: 60, kbps: 60_000 }),
    { compressPreset: 'medium' },
  );
  expect(picture).toEqual({ width: 720, height: 1280, framesPerSecond: 30, kbps: 2000 });
  expect(sounds).toEqual([{ kept: true, kbps: 128 }]);
});

test('16 MB keeps a minute at 720p or more, and shrinks ten minutes rather than starve them', () => {
  const heightFor = (durationSec: number) =>
    planEncoding(footage({ durationSec }), { targetKB: 16_000 }).picture.height;
  expect(heightFor(60)).toBeGreaterThanOrEqual(720);
  expect(heightFor(600)).toBeLessThanOrEqual(240);
});

test('however far an encoder overshoots, the result is within the input, and a missed size is told', async () => {
  const source = footage();
  const share = (max: number) => fc.double({ min: 0.01, max, noNaN: true });
  await fc.assert(
    fc.asyncProperty(
      share(5),
      share(1.5),
      share(2),
      fc.boolean(),
      async (overshoot, floor, limit, copyable) => {
        const options = { targetKB: Math.round((source.bytes * limit) / 1000) };
        const warnings: string[] = [];
        async function attempt({ copy, squeeze, mostBytes }) {
          const encoded = Math.max(
            source.bytes * floor,
            bytesOf(planEncoding(source, options, squeeze)) * overshoot,
          );
          const bytes = copy ? source.bytes : encoded;
          return { bytes, whole: bytes <= mostBytes };
        }
        const listener = { progress: () => undefined, warn: (code) => warnings.push(code) };
        const result = await bestAttempt({ footage: source, options, copyable, attempt }, listener).catch(
          (error) => error,
        );
        if (result.problem)
          return void expect([copyable, result.problem.code]).toEqual([false, 'cannot-compress']);
        expect(result.bytes).toBeLessThanOrEqual(source.bytes);
        expect(warnings.length > 0).toBe(result.bytes > options.targetKB * 1000);
      },
    ),
  );
});

test('too many pictures are refused before any work', () => {
  const { info } = footage({ durationSec: 3600 });
  expect(() => planFrames(info, { frameEvery: 1 })).toThrow(/too-many-frames/);
  expect(() => planGif(info, {})).toThrow(/gif-too-long/);
  expect(planFrames(info, { frameEvery: 10, trimStart: 5, trimEnd: 35 }).times).toEqual([5, 15, 25]);
});

import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inExcerpts, LARGEST_EXCERPT, totalLength } from '../../src/core/device/excerpt';
import { Echoes } from '../../src/engine/io/echoes';

const noise = (seed: string, outputLength: number) =>
  createHash('shake256', { outputLength }).update(seed).digest();

const FILES = { a: noise('a', 400_000), b: Buffer.concat([noise('b', 200_000), Buffer.alloc(200_000)]) };

function split(output: Buffer, keptBytes?: number) {
  const echoes = new Echoes(keptBytes);
  for (const [uri, bytes] of Object.entries(FILES))
    for (let at = 0; at < bytes.length; at += 150_001)
      echoes.remember(uri, at, bytes.subarray(at, at + 150_001));
  const pieces = [...echoes.split(output)];
  const bytesOf = (piece) =>
    piece.ranges?.map(({ offset, length }) => FILES[piece.uri].subarray(offset, offset + length)) ?? [piece];
  return {
    rebuilt: Buffer.concat(pieces.flatMap(bytesOf)),
    sent: Buffer.concat(pieces.filter((piece) => !piece.ranges)).length,
  };
}

test('the pieces always make up the output, even where one byte of a stretch was changed', () => {
  const stretch = fc
    .tuple(fc.constantFrom('a', 'b'), fc.nat(400_000), fc.nat(90_000))
    .map(([uri, at, length]) => FILES[uri].subarray(at, at + length));
  fc.assert(
    fc.property(fc.array(fc.oneof(stretch, stretch, fc.uint8Array())), fc.nat(), (parts, changed) => {
      const output = Buffer.concat(parts);
      output[changed % output.length] ^= 1;
      expect(split(output).rebuilt.equals(output)).toBe(true);
    }),
  );
});

test('of tracks that are interleaved anew, next to nothing is sent', () => {
  const track = (start: number, length: number) =>
    Array.from({ length: 40 }, (_, frame) => FILES.a.subarray(frame * 10_000 + start).subarray(0, length));
  const output = Buffer.concat([Buffer.from('header'), ...track(0, 9500), ...track(9500, 500)]);
  expect(split(output).sent).toBeLessThan(300);
});

test('what was read long ago is forgotten', () => {
  expect(split(FILES.a, 400_000).sent).toBeGreaterThanOrEqual(300_000);
});

test('any ranges are grouped into excerpts that the app takes, and lose nothing', () => {
  const range = fc.record({ offset: fc.nat(), length: fc.oneof(fc.nat(9), fc.nat(9_000_000)) });
  fc.assert(
    fc.property(fc.array(range), (ranges) => {
      const groups = [...inExcerpts(ranges)];
      for (const group of groups) expect(totalLength(group)).toBeLessThanOrEqual(LARGEST_EXCERPT.bytes);
      const pieces = groups.flat();
      for (const { offset, length } of ranges)
        for (let at = offset; at !== offset + length; at += pieces.shift().length)
          expect(pieces[0].offset).toBe(at);
      expect(pieces).toEqual([]);
    }),
  );
});

import { inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deflate, deflatePiece } from '../../src/engine/io/deflate';

/** From runs of one byte to noise, so that zlib ends on stored, fixed and dynamic blocks, at every bit. */
const piece = fc
  .record({
    length: fc.oneof(fc.nat(300), fc.nat(150_000)),
    symbols: fc.constantFrom(1, 3, 40, 256),
    seed: fc.nat(),
  })
  .map(({ length, symbols, seed }) =>
    new Uint8Array(length).map(() => ((seed = Math.imul(seed, 1664525) + 1013904223) >>> 24) % symbols),
  );

test('pieces that were deflated apart inflate as one stream', () =>
  fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 3 }), piece, async (pieces, last) => {
      const stream = Buffer.concat(await Promise.all([...pieces.map(deflatePiece), deflate(last)]));
      expect(inflateRawSync(stream).equals(Buffer.concat([...pieces, last]))).toBe(true);
    }),
    { numRuns: 50 },
  ));

import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { blobSource, Reader } from '../../src/engine/io/reader';
import { Budget } from '../../src/engine/workers/budget';

test('any sequence of reads gives the bytes that are there', async () => {
  const bytes = randomBytes(1_500_000);
  const source = blobSource(new Blob([bytes]));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(1_600_000), fc.nat(700_000)), { maxLength: 8 }),
      async (reads) => {
        const reader = new Reader(source);
        for (const [offset, length] of reads) {
          expect(bytes.subarray(offset, offset + length).equals(await reader.read(offset, length))).toBe(
            true,
          );
        }
      },
    ),
    { numRuns: 40 },
  );
});

test('short hops forward take as few trips as reading straight through', async () => {
  const bytes = randomBytes(8_000_000);
  const blob = new Blob([bytes]);
  const trip = vi.spyOn(blob, 'slice');
  const reader = new Reader(blobSource(blob));
  for (let at = 0; at < bytes.length; at += 60_000)
    expect(bytes.subarray(at, at + 500).equals(await reader.read(at, 500))).toBe(true);
  expect(trip).toHaveBeenCalledTimes(5);
});

test('a budget lends by rank, and a withdrawn claim blocks no one', async () => {
  const budget = new Budget(10);
  const { signal } = new AbortController();
  const withdrawn = new AbortController();
  const granted = [];
  const giveBack = await budget.take(8, 1, signal);
  const large = budget.take(9, 2, withdrawn.signal);
  const late = budget.take(2, 4, signal).then(() => granted.push('late'));
  const early = budget.take(2, 3, signal).then(() => granted.push('early'));

  withdrawn.abort();
  await expect(large).rejects.toThrow();
  await early;
  expect(granted).toEqual(['early']);
  giveBack();
  await late;
  expect(granted).toEqual(['early', 'late']);
});

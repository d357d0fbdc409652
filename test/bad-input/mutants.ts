import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';

const filesIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => !/\.(ts|sh)$/.test(name))
    .map((name) => [name, readFileSync(join(folder, name))] as const);

/** The probe's samples and the tests' fixtures, by name. */
export const SAMPLES = Object.fromEntries([
  ...['image', 'audio', 'video', 'archive'].flatMap((domain) => filesIn(`src/engine/${domain}/samples`)),
  ...readdirSync('test/fixtures').flatMap((domain) => filesIn(`test/fixtures/${domain}`)),
]);

/** How many copies each reader is given. Set `RUNS` and `SEED` for a longer search. */
export const RUNS = Number(process.env.RUNS ?? 300);

const HEADER_BYTES = 400;
const SECTOR_BYTES = 512;
/** The counts, lengths and offsets that a reader is likeliest to trip on. */
const EXTREMES = ['00', 'ff', '00000000', '00000001', '01000000', '7fffffff', 'ffffff7f', 'ffffffff'];

/** Copies with a few bytes overwritten, put in or taken out, a sector zeroed, or the end cut off. */
export function mutantsOf(sample: Uint8Array) {
  const last = sample.length - 1;
  const nearEnd = fc.nat(Math.min(last, HEADER_BYTES));
  const at = fc.noBias(
    fc.oneof(
      nearEnd,
      nearEnd.map((back) => last - back),
      fc.nat(last),
    ),
  );
  const bytes = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constantFrom(...EXTREMES.map((hex) => Buffer.from(hex, 'hex'))),
  );
  const change = fc.oneof(
    { weight: 12, arbitrary: bytes.map((put) => ({ put, taken: put.length })) },
    { weight: 1, arbitrary: fc.record({ put: bytes, taken: fc.nat(16) }) },
    { weight: 1, arbitrary: fc.constant({ put: Buffer.alloc(SECTOR_BYTES), taken: SECTOR_BYTES }) },
    { weight: 1, arbitrary: fc.constant({ put: Buffer.alloc(1), taken: Infinity }) },
  );
  const apply = (file: Uint8Array, [start, { put, taken }]) =>
    Buffer.concat([file.subarray(0, start), put, file.subarray(start + taken)]);
  return fc
    .array(fc.tuple(at, change), { minLength: 1, maxLength: 4 })
    .map((changes) => new Uint8Array(changes.reduce(apply, sample)));
}

import { transfer } from 'comlink';
import { Failure } from '../../core/problems';
import type { Conversion, ConvertTask, Produced } from '../domain';
import type { Bytes } from '../io/bytes';
import { Writer } from '../io/writer';
import { mapAhead } from '../workers/ahead';
import { workerOf } from '../workers/pool';
import { parcelsOf } from './unpack';
import { stemOfSet } from './picked';
import type { UnpackApi } from './unpack.worker';
import unpackScript from './unpack.worker.ts?worker';
import type { CompressApi } from './zip/compress.worker';
import compressScript from './zip/compress.worker.ts?worker';
import { ZipWriter } from './zip/zip-writer';

export const unpacker = workerOf<UnpackApi>(unpackScript);
const compressor = workerOf<CompressApi>(compressScript);

/** Batches differ in how long they take, so each core has some waiting. */
const BATCHES_A_CORE = 3;
/** A busy worker's heap grows and never shrinks, so now and then one is replaced. */
const BATCHES_A_REPLACEMENT = 24;

/** One worker unpacks, the others compress its batches side by side, and the page writes them in order. */
export async function toZip(inputs: Conversion['inputs'], task: ConvertTask): Promise<Produced> {
  const output = task.createOutput();
  const zip = new ZipWriter(new Writer(output));
  let batches = 0;
  const compress = (parcel: Bytes) =>
    task.withWorker(compressor, (worker) => worker.compressBatch(transfer(parcel, [parcel.buffer])), {
      once: ++batches % BATCHES_A_REPLACEMENT === 0,
    });

  const parcels = parcelsOf(unpacker, inputs, task);
  for await (const batch of mapAhead(parcels, task.cores * BATCHES_A_CORE, compress)) await zip.add(batch);
  const entries = await zip.finish();
  if (entries === 0) throw new Failure('archive-empty');
  return { output, ...stemOfSet(inputs), expect: { format: 'zip', entries } };
}

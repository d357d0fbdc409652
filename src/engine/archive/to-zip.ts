import { transfer } from 'comlink';
import { Failure } from '../../core/problems';
import type { Conversion, ConvertTask, Produced } from '../domain';
import { Echoes } from '../io/echoes';
import { Writer } from '../io/writer';
import { mapAhead } from '../workers/ahead';
import { workerOf } from '../workers/pool';
import type { Parcel } from './parcel';
import { stemOfSet } from './picked';
import { parcelsOf } from './unpack';
import type { UnpackApi } from './unpack.worker';
import unpackScript from './unpack.worker.ts?worker';
import type { Piece } from './zip/batcher';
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
  const echoes = new Echoes();
  const zip = new ZipWriter(new Writer(output, echoes));
  let batches = 0;
  const compress = ({ label, data, origins }: Parcel<Piece[]>) => {
    // The echoes still need data that has origins.
    const lent = origins.length > 0 ? data : transfer(data, [data.buffer]);
    const once = ++batches % BATCHES_A_REPLACEMENT === 0;
    return task.withWorker(compressor, (worker) => worker.compressBatch(label, lent), { once });
  };

  const parcels = parcelsOf<Piece[]>({ kind: unpacker, inputs, echoes }, task);
  for await (const batch of mapAhead(parcels, task.cores * BATCHES_A_CORE, compress)) await zip.add(batch);
  const entries = await zip.finish();
  if (entries === 0) throw new Failure('archive-empty');
  return { output, ...stemOfSet(inputs), expect: { format: 'zip', entries } };
}

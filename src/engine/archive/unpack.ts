import { proxy } from 'comlink';
import { firstLacking, readVolumeName } from '../../core/archive/volumes';
import { MB } from '../../core/limits';
import { Failure, problemOf } from '../../core/problems';
import type { ConvertTask } from '../domain';
import type { Bytes } from '../io/bytes';
import { collectingEvery } from '../io/garbage';
import type { Sink } from '../io/services';
import type { WorkerKind } from '../workers/pool';
import { packedOf, volumeOf, type Volumes } from './picked';
import type { UnpackTo } from './unpack-to';

type Unpacker = WorkerKind<{ unpackTo: UnpackTo }>;

/** From this size on, the decoder's memory is worth giving back at once. */
const LARGE_BYTES = 50 * MB;

const countGarbage = collectingEvery(32 * MB);

/** Unpacks in a worker, which is held back while its parcels are not taken. */
export async function* parcelsOf(kind: Unpacker, inputs: Volumes, task: ConvertTask): AsyncGenerator<Bytes> {
  const { readable, writable } = new TransformStream<Bytes, Bytes>();
  const [reader, writer] = [readable.getReader(), writable.getWriter()];
  // A write fails only once unpacking has, which the reader reports.
  const sink = task.pipe((parcel) => writer.write(parcel).catch(() => undefined));
  void unpack(kind, inputs, task, sink).then(
    () => writer.close(),
    (error: unknown) => writer.abort(error),
  );
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    countGarbage(next.value.length);
    yield next.value;
  }
}

async function unpack(kind: Unpacker, inputs: Volumes, task: ConvertTask, sink: Sink): Promise<void> {
  const packed = packedOf(inputs, task.freeBytes);
  const [first] = packed.volumes;
  const lacking = firstLacking(inputs.map(volumeOf));
  const missing = new Failure('missing-volume', { name: readVolumeName(first.name).sibling(lacking) });
  if (lacking <= inputs.length) throw missing;

  const supervisor = proxy({
    reserve: async (bytes: number) => void (await task.reserve(bytes)),
    progress: task.progress,
  });
  const lease = { light: true, once: first.size > LARGE_BYTES };
  try {
    const warnings = await task.withWorker(
      kind,
      (worker) => worker.unpackTo(packed, sink, supervisor),
      lease,
    );
    for (const { code, values } of warnings) task.warn(code, values);
  } catch (error) {
    const { code } = problemOf(error);
    // The volumes of a 7z are equal cuts of one file, so a set that has no shorter last one lacks it.
    const lacksLastCut =
      packed.container === '7z' &&
      volumeOf(inputs[0]) &&
      packed.volumes.every(({ size }) => size === first.size);
    throw code === 'missing-volume' || (code === 'truncated' && lacksLastCut) ? missing : error;
  }
}

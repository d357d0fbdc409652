import { proxy } from 'comlink';
import { firstLacking, readVolumeName } from '../../core/archive/volumes';
import { sumBy } from '../../core/arithmetic';
import { MB } from '../../core/limits';
import { Failure, problemOf } from '../../core/problems';
import type { ConvertTask } from '../domain';
import type { Bytes } from '../io/bytes';
import type { Echoes } from '../io/echoes';
import { collectingEvery } from '../io/garbage';
import type { Sink } from '../io/services';
import type { WorkerKind } from '../workers/pool';
import type { Share } from './entry';
import { openParcel, type Parcel } from './parcel';
import { packedOf, volumeOf, type Volumes } from './picked';
import type { UnpackTo } from './unpack-to';

type Unpacker = WorkerKind<{ unpackTo: UnpackTo }>;

/** From this size on, the decoder's memory is worth giving back at once. */
const LARGE_BYTES = 50 * MB;

const countGarbage = collectingEvery(32 * MB);

interface Unpacking {
  kind: Unpacker;
  inputs: Volumes;
  /** Is told where the archive holds a parcel's data as it is. */
  echoes: Echoes;
  /** How many workers share a ZIP's entries. */
  lanes?: number;
}

/** Unpacks in workers, which are held back while their parcels are not taken. */
export async function* parcelsOf<Label>(
  unpacking: Unpacking,
  task: ConvertTask,
): AsyncGenerator<Parcel<Label>> {
  const { echoes, lanes = 1 } = unpacking;
  const { readable, writable } = new TransformStream<Bytes, Bytes>();
  const [reader, writer] = [readable.getReader(), writable.getWriter()];
  // A write fails only once unpacking has, which the reader reports.
  const sink = task.pipe((parcel) => writer.write(parcel).catch(() => undefined));

  const done = Array<number>(lanes).fill(0);
  const runs = done.map((_, index) => {
    function progress(fraction: number) {
      done[index] = fraction;
      task.progress(sumBy(done, (each) => each / lanes));
    }
    return unpack(unpacking, { index, of: lanes }, { ...task, progress }, sink);
  });
  void Promise.all(runs).then(
    () => writer.close(),
    (error: unknown) => writer.abort(error),
  );

  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    countGarbage(next.value.length);
    const parcel = openParcel<Label>(next.value);
    for (const { uri, offset, start, end } of parcel.origins)
      echoes.remember(uri, offset, parcel.data.subarray(start, end));
    yield parcel;
  }
}

async function unpack(
  { kind, inputs }: Unpacking,
  share: Share,
  task: ConvertTask,
  sink: Sink,
): Promise<void> {
  const packed = { ...packedOf(inputs, task.freeBytes), share };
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

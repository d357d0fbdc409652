import { MB, MiB } from '../../core/limits';
import type { Problem } from '../../core/problems';
import type { Bytes } from '../io/bytes';
import { Echoes } from '../io/echoes';
import { collectingEvery } from '../io/garbage';
import type { Sink } from '../io/services';
import { Writer } from '../io/writer';
import { inSteps } from '../workers/progress';
import type { Archive, Packed, Progress } from './entry';
import { wrapParcel } from './parcel';
import { openArchive } from './read/open';

/** What a worker that unpacks asks of the page. */
interface Supervisor {
  /** Resolves when there is room for this much. */
  reserve(bytes: number): Promise<void>;
  progress(fraction: number): unknown;
}

/** Sends an archive's contents to a sink as parcels, and resolves to the warnings. */
export type UnpackTo = (packed: Packed, sink: Sink, supervisor: Supervisor) => Promise<Problem[]>;

/** Blocks while the page is behind. It copies the data. */
export type SendParcel<Label> = (label: Label, data?: Bytes, mayBeStored?: boolean) => void;

/** Blocks that are read ahead, parcels on their way, and the output's window. */
const WORKING_BYTES = 100 * MB;
/** A decoder gives out what it has read at once. */
const LATELY_READ_BYTES = 8 * MiB;
const PROGRESS_STEP = 0.002;

const countGarbage = collectingEvery(16 * MiB);

/** Builds a worker's function from the part that differs between a ZIP and a comic. */
export function unpackingBy<Label>(
  unpack: (
    archive: Archive,
    send: SendParcel<Label>,
    onProgress: Progress,
    packed: Packed,
  ) => Promise<Problem[]>,
): UnpackTo {
  return async (packed, sink, supervisor) => {
    const echoes = new Echoes(LATELY_READ_BYTES);
    for (const volume of packed.volumes) volume.echoes = echoes;
    const archive = await openArchive(packed);
    await supervisor.reserve(archive.memoryBytes + WORKING_BYTES);

    const writer = new Writer(sink);
    const send: SendParcel<Label> = (label, data = new Uint8Array(), mayBeStored = true) => {
      writer.handOverSync(wrapParcel(label, data, mayBeStored ? echoes.matchesIn(data) : []));
      countGarbage(data.length);
    };
    const onProgress = inSteps(PROGRESS_STEP, (fraction) => supervisor.progress(fraction));
    const warnings = await unpack(archive, send, onProgress, packed);
    await writer.flush();
    return warnings;
  };
}

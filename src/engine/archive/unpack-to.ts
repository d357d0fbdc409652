import { MB } from '../../core/limits';
import type { Problem } from '../../core/problems';
import type { Sink } from '../io/services';
import { Writer } from '../io/writer';
import { inSteps } from '../workers/progress';
import type { Archive, Packed, Progress } from './entry';
import { openArchive } from './read/open';

/** What a worker that unpacks asks of the page. */
interface Supervisor {
  /** Resolves when there is room for this much. */
  reserve(bytes: number): Promise<void>;
  progress(fraction: number): unknown;
}

/** Sends an archive's contents to a sink as parcels, and resolves to the warnings. */
export type UnpackTo = (packed: Packed, sink: Sink, supervisor: Supervisor) => Promise<Problem[]>;

/** Blocks that are read ahead, parcels on their way, and the output's window. */
const WORKING_BYTES = 100 * MB;
const PROGRESS_STEP = 0.002;

/** Builds a worker's function from the part that differs between a ZIP and a comic. */
export function unpackingBy(
  send: (archive: Archive, writer: Writer, onProgress: Progress, packed: Packed) => Promise<Problem[]>,
): UnpackTo {
  return async (packed, sink, supervisor) => {
    const archive = await openArchive(packed);
    await supervisor.reserve(archive.memoryBytes + WORKING_BYTES);

    const onProgress = inSteps(PROGRESS_STEP, (fraction) => supervisor.progress(fraction));
    const writer = new Writer(sink);
    const warnings = await send(archive, writer, onProgress, packed);
    await writer.flush();
    return warnings;
  };
}

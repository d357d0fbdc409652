import type { Files, LocalFile } from '../device/files';
import { MB } from '../limits';
import { Failure } from '../problems';

/** Less than this is a full disk: the link's part files and the database need room too. */
export const RESERVED_BYTES = 16 * MB;

export async function assertPresent(files: Files, sources: LocalFile[]): Promise<void> {
  for (const { uri, name, size } of sources) {
    if ((await files.size(uri)) !== size) throw new Failure('source-missing', { name });
  }
}

export async function spareBytes(files: Files): Promise<number> {
  const spare = (await files.freeSpace()) - RESERVED_BYTES;
  if (spare <= 0) throw new Failure('not-enough-space');
  return spare;
}

/** File systems word their errors in many ways and languages, so the cause is found by looking. */
export async function rethrowWithCause(error: unknown, files: Files, sources: LocalFile[]): Promise<never> {
  await assertPresent(files, sources);
  if (!(error instanceof Failure) || error.problem.code === 'engine-stopped') await spareBytes(files);
  throw error;
}

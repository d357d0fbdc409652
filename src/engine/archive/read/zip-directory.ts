import {
  configure,
  type Entry as ZipEntry,
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_EOCDR_NOT_FOUND,
  Reader as ZipSource,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { Failure, type ProblemCode } from '../../../core/problems';
import { RECYCLED_BYTES } from '../../io/garbage';
import { type ReadableSource, Reader } from '../../io/reader';

configure({ useWebWorkers: false, chunkSize: RECYCLED_BYTES });

class SourceReader extends ZipSource<ReadableSource> {
  private readonly reader: Reader;

  constructor(source: ReadableSource) {
    super(source);
    this.size = source.size;
    this.reader = new Reader(source);
  }

  override readUint8Array(offset: number, length: number) {
    return this.reader.view(offset, length);
  }
}

const CAUSES: Partial<Record<string, ProblemCode>> = {
  [ERR_EOCDR_NOT_FOUND]: 'truncated',
  [ERR_ENCRYPTED_CENTRAL_DIRECTORY]: 'archive-password',
};

export function rethrowZipError(error: unknown): never {
  throw error instanceof Failure ? error : new Failure(CAUSES[(error as Error).message] ?? 'damaged');
}

/** A ZIP's entries, one at a time. `onCount` hears how many there are before the first. */
export async function* zipEntries(
  source: ReadableSource,
  onCount?: (count: number) => void,
): AsyncGenerator<ZipEntry> {
  try {
    // Names are made safe later, as those of every container are.
    yield* new ZipReader(new SourceReader(source), { strictness: 'tolerant' }).getEntriesGenerator({
      onprogress: (index, count) => void (index === 1 && onCount?.(count)),
    });
  } catch (error) {
    rethrowZipError(error);
  }
}

export async function countZipEntries(source: ReadableSource): Promise<number> {
  let found = 0;
  await zipEntries(source, (count) => (found = count)).next();
  return found;
}

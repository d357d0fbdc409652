import { type Bytes, toUtf8 } from '../bytes';
import type { Contents } from '../device/contents';
import type { Files, LocalFile } from '../device/files';
import { assertPresent, rethrowWithCause } from '../engine/file-failure';
import { KiB } from '../limits';
import { pause } from '../time';

/** What a tool is given: text, or a picked file. */
export type Source = string | LocalFile;

export interface Disk {
  files: Files;
  contents: Contents;
}

/** Makes bytes piece by piece, and waits for `take` each time. It stops when `take` throws, and can be run again. */
export type Flow = (take: (bytes: Bytes) => void | Promise<void>, signal?: AbortSignal) => Promise<void>;

/** Longer text is too slow to edit in a field, or to convert at every key on the screen's own thread. */
export const LONGEST_TYPED = 20_000;

/** Slices double for as long as they are quick. Each is whole groups of Base64. */
const SLICE_BYTES = { first: 96 * KiB, largest: 768 * KiB };
/** The screen can wait twice this long without it being felt. */
const QUICK_MS = 25;

export const isTyped = (source: Source): boolean =>
  typeof source === 'string' && source.length <= LONGEST_TYPED;

/** A source's bytes in slices, with a turn for the screen between them. */
export function flowOf({ files, contents }: Disk, source: Source): Flow {
  return async (take) => {
    if (typeof source !== 'string') await assertPresent(files, [source]);
    const whole = typeof source === 'string' ? toUtf8(source) : source;
    const size = 'uri' in whole ? whole.size : whole.length;
    for (let at = 0, most = SLICE_BYTES.first; at < size;) {
      if (at > 0) await pause(0);
      const [length, started] = [Math.min(most, size - at), Date.now()];
      const slice =
        'uri' in whole ? await contents.read(whole.uri, at, length) : whole.slice(at, at + length);
      if (slice.length !== length) throw new Error('The file changed while it was read.');
      await take(slice);
      at += length;
      if (Date.now() - started < QUICK_MS) most = Math.min(2 * most, SLICE_BYTES.largest);
    }
  };
}

/** Lends a temporary file that holds a flow's bytes. `work` may move it away. */
export async function withTemporary<T>(
  files: Files,
  flow: Flow,
  work: (file: LocalFile) => Promise<T>,
): Promise<T> {
  const temporary = await files.createTemporary();
  let size = 0;
  try {
    await flow(async (bytes) => {
      await temporary.write(size, bytes);
      size += bytes.length;
    }).finally(temporary.close);
    return await work({ uri: temporary.uri, name: '', size });
  } catch (error) {
    return await rethrowWithCause(error, files, []);
  } finally {
    await files.remove(temporary.uri);
  }
}

/** Lends a source as a file, for the engine and the phone's own code, which work off the screen's thread. */
export function asFile<T>(disk: Disk, source: Source, work: (file: LocalFile) => Promise<T>): Promise<T> {
  return typeof source === 'string' ? withTemporary(disk.files, flowOf(disk, source), work) : work(source);
}

import type { Bytes } from '../bytes';
import type { Files, OutputFile } from '../device/files';
import type { Target } from '../formats/types';
import type { NameLender } from '../jobs/output-names';
import { MB } from '../limits';
import type { Problem } from '../problems';
import { type Flow, withTemporary } from './source';

/** Android's clipboard takes no more. */
export const LARGEST_COPY = MB;

export type FileKind = Pick<Target, 'extension' | 'mime'> & { label?: string };

/** What can be told of a result without holding all of it. */
export interface Glimpse {
  /** The first piece. */
  head: Bytes;
  /** `null` when the bytes are not text. */
  text: string | null;
  /** `null` when it is too large to copy, and `text` is only its start. */
  size: number | null;
}

/** A tool's result of any size. */
export interface LongResult extends Omit<Glimpse, 'head'> {
  kind: FileKind;
  /** A data URL, where the result is a small picture. */
  picture?: string | null;
  warnings: Problem[];
  flow: Flow;
}

const ENOUGH = new Error('The rest is not needed.');
/** Controls other than tabs, line ends and a terminal's escape. */
const BINARY = /[^\P{Cc}\t-\r\u001b]/u; // eslint-disable-line no-control-regex

/** Runs a flow for as long as its result could still be copied. */
export async function glimpseOf(flow: Flow, signal?: AbortSignal): Promise<Glimpse> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const glimpse: Glimpse = { head: new Uint8Array(), text: '', size: null };
  let size = 0;

  function decode(bytes?: Bytes) {
    if (glimpse.text === null) return;
    try {
      const piece = decoder.decode(bytes, { stream: bytes !== undefined });
      glimpse.text = BINARY.test(piece) ? null : glimpse.text + piece;
    } catch {
      glimpse.text = null;
    }
  }

  try {
    await flow((bytes) => {
      if (size === 0) glimpse.head = bytes;
      size += bytes.length;
      decode(bytes);
      if (size > LARGEST_COPY || signal?.aborted) throw ENOUGH;
    }, signal);
  } catch (error) {
    if (error === ENOUGH) return glimpse;
    throw error;
  }
  decode();
  return { ...glimpse, size };
}

/** Writes a whole result into the app folder. */
export function saveResult(
  files: Files,
  withFreeNames: NameLender,
  { flow, kind }: LongResult,
  stem: string,
): Promise<OutputFile> {
  const { extension, mime } = kind;
  return withTemporary(files, flow, ({ uri, size }) =>
    withFreeNames(async (freeName) => {
      const name = await freeName({ stem, extension });
      const output = { uri: files.outputUri(name), name, size, mime };
      await files.publish(uri, output);
      return output;
    }),
  );
}

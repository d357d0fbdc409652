import type { Bytes } from '../bytes';
import type { Excerpt } from './excerpt';

/** A file that the app can read. Only `Files` and the engine link know what a `uri` looks like. */
export interface LocalFile {
  uri: string;
  name: string;
  size: number;
}

/** A finished result. */
export interface OutputFile extends LocalFile {
  mime: string;
}

/** Bytes, or base64 text, which a phone's file system decodes faster than its JavaScript can. */
export type Chunk = Bytes | string;

/** A file being written, outside the app folder. Calls come one at a time. */
export interface TemporaryFile {
  uri: string;
  /** Appends when `position` is the file's size, and otherwise overwrites. It never leaves a gap. */
  write(position: number, chunk: Chunk): Promise<void>;
  /** The same for bytes that lie in another file. Rejects when that no longer holds them all. */
  copy(position: number, excerpt: Excerpt): Promise<void>;
  close(): Promise<void>;
}

export interface Files {
  /** `null` when the file is gone. */
  size(uri: string): Promise<number | null>;
  freeSpace(): Promise<number>;
  createTemporary(): Promise<TemporaryFile>;
  /** Removes what an earlier run left half-written. */
  clearTemporary(): Promise<void>;
  /** The names in the app folder. */
  outputNames(): Promise<string[]>;
  /** Where a file of this name is, or would be, in the app folder. */
  outputUri(name: string): string;
  /** Moves a closed temporary file into the app folder. If that fails, the folder is as it was. */
  publish(temporaryUri: string, output: OutputFile): Promise<void>;
  /** Removes a temporary file or an output. A file that is already gone is no error. */
  remove(uri: string): Promise<void>;
}

import type { Range } from '../../core/device/excerpt';
import type { Container } from '../../core/formats/archive';
import { type Bytes, joined } from '../io/bytes';
import type { ReadableSource } from '../io/reader';

/** The entries that start in one of several equal lengths of an archive, from 0. */
export interface Share {
  index: number;
  of: number;
}

/** A picked archive. It can be passed to a worker. */
export interface Packed {
  container: Container;
  volumes: [ReadableSource, ...ReadableSource[]];
  /** The start of the first volume. */
  head: Bytes;
  /** The most that it may unpack to on this phone. */
  freeBytes: number;
  /** Only a ZIP can be shared. */
  share?: Share;
}

export interface Entry {
  /** As it is stored, so it may point anywhere. */
  name: string;
  kind: 'file' | 'folder' | 'link' | 'hard-link' | 'device';
  /** A bare compressed file does not declare it. */
  size?: number | undefined;
  /** In epoch seconds. */
  modified?: number | undefined;
  /** Unix permissions. */
  mode?: number | undefined;
  /** What a link names. Without it, the entry's content does. */
  target?: string | undefined;
}

/** Takes an entry's bytes, which are valid only during the call. */
export interface Content {
  write(bytes: Uint8Array): void;
  /** Is told where the archive holds these bytes, and no others, as raw deflate data. */
  end(deflated?: Range): void;
}

/** Returns nothing for an entry whose bytes are not wanted. */
export type Visitor = (entry: Entry) => Content | undefined;

/** Is told how far a walk has come, from 0 to 1. */
export type Progress = (fraction: number) => void;

export interface Archive {
  /** What its decoder needs. */
  memoryBytes: number;
  /** Where they are known without unpacking. */
  names?: string[];
  /** Unpacks from the start, blocking its worker. Nothing is to be trusted until it resolves. */
  walk(visit: Visitor, onProgress: Progress): Promise<void>;
}

/** Entries come one at a time, so they share this. */
let gathered = new Uint8Array();

/** Hands on all the bytes at their end. They are valid only during the call. */
export function gather(take: (bytes: Bytes, deflated?: Range) => void): Content {
  let length = 0;
  return {
    write(bytes) {
      if (length + bytes.length > gathered.length)
        gathered = joined([gathered, new Uint8Array(length + bytes.length)]);
      gathered.set(bytes, length);
      length += bytes.length;
    },
    end: (deflated) => take(gathered.subarray(0, length), deflated),
  };
}

/** Holds bytes back until there are enough to choose where they should all go. */
export function sniff(headBytes: number, choose: (head: Bytes) => Content | undefined): Content {
  let held: Bytes | undefined = new Uint8Array();
  let chosen: Content | undefined;

  function decide(head: Bytes) {
    held = undefined;
    chosen = choose(head);
    chosen?.write(head);
  }

  return {
    write(bytes) {
      const lacking = held ? headBytes - held.length : 0;
      held &&= joined([held, bytes.slice(0, lacking)]);
      if (held?.length === headBytes) decide(held);
      chosen?.write(bytes.subarray(lacking));
    },
    end(deflated) {
      if (held) decide(held);
      chosen?.end(deflated);
    },
  };
}

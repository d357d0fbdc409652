import { type ReadableSource, Reader } from './reader';
import type { Sink } from './services';
import { Writer } from './writer';

type Transfer = (
  stream: unknown,
  heap: Int8Array,
  offset: number,
  length: number,
  position: number,
) => number;

/** A file of Emscripten's in-memory file system. */
interface FileNode {
  usedBytes: number;
  stream_ops: { read: Transfer; write: Transfer };
}

/** An Emscripten program, whose files can be sources and sinks. */
export interface Program {
  FS: { create(path: string): FileNode };
}

/** Bytes that are made as the program asks for them. */
export interface Feed {
  size: number;
  /** Returns the count, which is 0 at the end. */
  read(target: Uint8Array, position: number): number;
}

/** Takes bytes as the program writes them. They are a view of its heap, valid only during the call. */
export type Drain = (bytes: Uint8Array, position: number) => void;

const view = (heap: Int8Array, offset: number, length: number) => new Uint8Array(heap.buffer, offset, length);

export function mountInput({ FS }: Program, name: string, input: ReadableSource | Feed): void {
  const feed = 'read' in input ? input : feedOf(input);
  const node = FS.create(name);
  node.usedBytes = feed.size;
  node.stream_ops = {
    ...node.stream_ops,
    read: (_, heap, offset, length, position) => feed.read(view(heap, offset, length), position),
  };
}

function feedOf(source: ReadableSource): Feed {
  const reader = new Reader(source);
  return { size: source.size, read: (target, position) => reader.readIntoSync(target, position) };
}

/** Returns the function that waits until all that was written has been taken. */
export function mountOutput({ FS }: Program, name: string, output: Sink | Drain): () => Promise<void> {
  const { drain, flush } =
    typeof output === 'function' ? { drain: output, flush: () => Promise.resolve() } : drainOf(output);
  const node = FS.create(name);
  node.stream_ops = {
    ...node.stream_ops,
    write(_, heap, offset, length, position) {
      drain(view(heap, offset, length), position);
      node.usedBytes = Math.max(node.usedBytes, position + length);
      return length;
    },
  };
  return flush;
}

function drainOf(sink: Sink) {
  const writer = new Writer(sink);
  const drain: Drain = (bytes, position) => {
    writer.position = position;
    writer.writeSync(bytes);
  };
  return { drain, flush: () => writer.flush() };
}

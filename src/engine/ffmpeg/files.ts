import { type ReadableSource, Reader } from '../io/reader';
import type { Sink } from '../io/services';
import { Writer } from '../io/writer';
import type { Core } from './build';

/** Bytes that are made as FFmpeg asks for them. */
export interface Feed {
  size: number;
  /** Returns the count, which is 0 at the end. */
  read(target: Uint8Array, position: number): number;
}

/** Takes bytes as FFmpeg writes them. They are a view of its heap, valid only during the call. */
export type Drain = (bytes: Uint8Array, position: number) => void;

const view = (heap: Int8Array, offset: number, length: number) => new Uint8Array(heap.buffer, offset, length);

export function mountInput(core: Core, name: string, input: ReadableSource | Feed): void {
  const feed = 'read' in input ? input : feedOf(input);
  const node = core.FS.create(name);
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
export function mountOutput(core: Core, name: string, output: Sink | Drain): () => Promise<void> {
  const { drain, flush } =
    typeof output === 'function' ? { drain: output, flush: () => Promise.resolve() } : drainOf(output);
  const node = core.FS.create(name);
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

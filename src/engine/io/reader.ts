import { LARGEST_EXCERPT, type Range } from '../../core/device/excerpt';
import { KiB } from '../../core/limits';
import type { Bytes } from './bytes';
import type { Echoes } from './echoes';
import { type Origin, type Pending, requestRanges } from './ranges';

/** Bytes that any thread can read. It can be passed to a worker. */
export interface ReadableSource {
  name: string;
  size: number;
  from: Origin;
  /** The app's address for it, if it is one of the call's sources. */
  uri?: string;
  /** Hears of all that is read. A source that has this cannot be passed to a worker. */
  echoes?: Echoes;
}

export const blobSource = (blob: Blob, name = ''): ReadableSource => ({ name, size: blob.size, from: blob });
export const heldSource = (bytes: Bytes, name = ''): ReadableSource => ({
  name,
  size: bytes.length,
  from: bytes,
});

const FIRST_BLOCK_BYTES = 256 * KiB;
const LARGEST_BLOCK_BYTES = LARGEST_EXCERPT.bytes;
/** Enough for a container whose tracks lie far apart. */
const BLOCKS_KEPT = 4;

interface Block {
  offset: number;
  bytes: Bytes;
}

type PendingRange = Range & Pending;

const endOf = ({ offset, bytes }: Block) => offset + bytes.length;

/** One track of a video is read in short hops over the others, and a trip for each costs more than reading on. */
const follows = (block: Block, at: number) => at >= endOf(block) && at < endOf(block) + FIRST_BLOCK_BYTES;

/**
 * Reads a source at any offset, in flat memory. Small reads come from cached blocks. While reading goes forward the
 * blocks grow, and the next is asked for before it is needed. Reads past the end come back short.
 */
export class Reader {
  private blocks: Block[] = [];
  private ahead: PendingRange | undefined;

  constructor(private readonly source: ReadableSource) {}

  async read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    const target = this.room(offset, length);
    const steps = this.fill(target, offset);
    for (let step = steps.next(); !step.done;) step = steps.next(await step.value.collect());
    return target;
  }

  /** The same, but without a copy where it has the bytes at hand. They must not be changed. */
  async view(offset: number, length: number): Promise<Bytes> {
    const block = this.blocks.find((kept) => offset >= kept.offset && offset + length <= endOf(kept));
    return block?.bytes.subarray(offset - block.offset).subarray(0, length) ?? this.read(offset, length);
  }

  /** Workers only. */
  readSync(offset: number, length: number): Uint8Array<ArrayBuffer> {
    const target = this.room(offset, length);
    this.readIntoSync(target, offset);
    return target;
  }

  /** Reads straight into `target`, such as a view of a WebAssembly heap, and returns the count. Workers only. */
  readIntoSync(target: Uint8Array, offset: number): number {
    const steps = this.fill(target, offset);
    let step = steps.next();
    while (!step.done) step = steps.next(step.value.collectSync());
    return step.value;
  }

  async *chunks(chunkBytes = LARGEST_BLOCK_BYTES): AsyncGenerator<Uint8Array<ArrayBuffer>> {
    for (let offset = 0; offset < this.source.size; offset += chunkBytes)
      yield await this.read(offset, chunkBytes);
  }

  private room(offset: number, length: number) {
    return new Uint8Array(Math.max(0, Math.min(length, this.source.size - offset)));
  }

  /** Yields each range that it lacks, so that one piece of logic serves both ways of waiting for it. */
  private *fill(target: Uint8Array, start: number): Generator<PendingRange, number, Bytes> {
    const end = Math.min(start + target.length, this.source.size);
    let at = start;
    while (at < end) {
      let block = this.blocks.find((kept) => at >= kept.offset && at < endOf(kept));
      if (!block) {
        const range = this.request(at, end - at);
        block = { offset: range.offset, bytes: yield range };
        const { name, uri, from, echoes } = this.source;
        if (block.bytes.length !== range.length) throw new Error(`${name} changed while it was read.`);
        // A browser takes bytes from the page faster than it gathers many slices of a blob.
        if (uri && !(from instanceof Blob)) echoes?.remember(uri, block.offset, block.bytes);
      }
      if (block !== this.blocks[0])
        this.blocks = [block, ...this.blocks.filter((kept) => kept !== block)].slice(0, BLOCKS_KEPT);
      const piece = block.bytes.subarray(at - block.offset, end - block.offset);
      target.set(piece, at - start);
      at += piece.length;
    }
    return at - start;
  }

  private request(start: number, wanted: number): PendingRange {
    const { from, size } = this.source;
    function ask(at: number, length: number) {
      const range = { offset: at, length: Math.min(length, LARGEST_BLOCK_BYTES, size - at) };
      return { ...range, ...requestRanges(from, [range]) };
    }

    const before = this.blocks.find((block) => follows(block, start));
    const offset = before ? endOf(before) : start;
    const ready = this.ahead?.offset === offset ? this.ahead : undefined;
    if (ready) this.ahead = undefined;
    const range = ready ?? ask(offset, Math.max(wanted, FIRST_BLOCK_BYTES, (before?.bytes.length ?? 0) * 2));

    const next = offset + range.length;
    if ((before ?? wanted > range.length) && next < size) {
      this.ahead?.drop();
      this.ahead = ask(next, range.length * 2);
    }
    return range;
  }
}

export function readAll(source: ReadableSource): Promise<Uint8Array<ArrayBuffer>> {
  return new Reader(source).read(0, source.size);
}

/** A source of at most this size is fetched now, in one go, so that reading it takes no more trips. */
export async function holdUpTo(bytes: number, source: ReadableSource): Promise<ReadableSource> {
  return source.size > bytes || source.from instanceof Uint8Array
    ? source
    : { ...source, from: await readAll(source) };
}

/** The whole source in a form that many workers, and the platform's decoders, can share without copies. */
export async function readBlob(source: ReadableSource): Promise<Blob> {
  return source.from instanceof Blob ? source.from : new Blob([await readAll(source)]);
}

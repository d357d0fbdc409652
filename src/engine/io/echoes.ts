import { type Excerpt, LARGEST_EXCERPT } from '../../core/device/excerpt';
import { KiB, MiB } from '../../core/limits';
import { type Bytes, viewOf } from './bytes';

/** Sources are indexed, and output is looked up, at steps with no common factor: they meet within their product. */
const STEP = { index: 128, lookUp: 63 };
/** Just after a match every byte is looked up, since the next may be a short one: a frame of sound. */
const CLOSE_LOOK_BYTES = 3 * STEP.index;
const WORD_BYTES = 4;
const KEY_BYTES = 3 * WORD_BYTES;
const HASH_MULTIPLIER = 0x9e3779b1;
/** Less costs the app more to fetch, or to be told of, than to receive. */
const SHORTEST = { range: 256, excerpt: 16 * KiB };
/** A muxer writes a packet well within this many bytes of reading it. */
const RECENT_BYTES = 24 * MiB;

interface Block {
  uri: string;
  offset: number;
  view: DataView;
  /** The number of its first step, counted over all blocks. */
  firstStep: number;
}

/** The bytes from `start` to `end` also lie at this offset of one of the app's files. */
export interface Match {
  uri: string;
  offset: number;
  start: number;
  end: number;
}

/**
 * Finds where an output repeats what was lately read, whichever library carried the bytes from one to the other. The
 * app copies those ranges itself, far faster than they would cross the link. Every byte of a match is compared.
 */
export class Echoes {
  private readonly blocks: Block[] = [];
  /** Pairs of a hash and the last step that had it. */
  private readonly table: Int32Array;
  private nextStep = 0;

  /** It keeps the last `keptBytes` that it was told of. */
  constructor(private readonly keptBytes = RECENT_BYTES) {
    this.table = new Int32Array(2 * Math.ceil(keptBytes / STEP.index));
  }

  /** These bytes lie at this offset of one of the app's files. They must not change afterwards. */
  remember(uri: string, offset: number, bytes: Bytes): void {
    const { blocks, table } = this;
    const view = viewOf(bytes);
    blocks.push({ uri, offset, view, firstStep: this.nextStep });
    for (let at = 0; at + KEY_BYTES <= bytes.length; at += STEP.index) {
      const hash = hashAt(view, at);
      const slot = this.slotOf(hash);
      table[slot] = hash;
      table[slot + 1] = this.nextStep++;
    }
    blocks.splice(0, this.indexOf(this.nextStep - this.keptBytes / STEP.index));
  }

  /** The same bytes in order, with excerpts in place of the long stretches that were remembered. */
  *split(bytes: Bytes): Generator<Bytes | Excerpt> {
    let done = 0;
    for (const { start, end, ...excerpt } of runsOf(this.matchesIn(bytes))) {
      if (end - start < SHORTEST.excerpt) continue;
      if (start > done) yield bytes.subarray(done, start);
      yield excerpt;
      done = end;
    }
    if (done < bytes.length) yield bytes.subarray(done);
  }

  matchesIn(bytes: Bytes): Match[] {
    const output = viewOf(bytes);
    const matches: Match[] = [];
    for (let [at, done] = [0, 0]; at + KEY_BYTES <= output.byteLength;) {
      const match = this.matchAround(output, at, done);
      if (match) matches.push(match);
      if (match) at = done = match.end;
      else at += at - done < CLOSE_LOOK_BYTES ? 1 : STEP.lookUp;
    }
    return matches;
  }

  /** It starts no earlier than `floor`. */
  private matchAround(output: DataView, at: number, floor: number): Match | undefined {
    const hash = hashAt(output, at);
    const slot = this.slotOf(hash);
    if (this.table[slot] !== hash) return undefined;
    const step = this.table[slot + 1] ?? 0;
    const block = this.blocks[this.indexOf(step)];
    if (!block) return undefined;
    const { uri, offset, view, firstStep } = block;
    const shift = (step - firstStep) * STEP.index - at;
    const [first, last] = [Math.max(floor, -shift), Math.min(output.byteLength, view.byteLength - shift)];

    let [start, end] = [at, at];
    while (end + WORD_BYTES <= last && output.getInt32(end, true) === view.getInt32(end + shift, true))
      end += WORD_BYTES;
    while (end < last && output.getUint8(end) === view.getUint8(end + shift)) end += 1;
    while (start > first && output.getUint8(start - 1) === view.getUint8(start - 1 + shift)) start -= 1;
    return end - start < SHORTEST.range ? undefined : { uri, offset: offset + start + shift, start, end };
  }

  /** Of the block that has this step, or -1 if that is forgotten. */
  private indexOf(step: number): number {
    let [low, high] = [0, this.blocks.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.blocks[middle]?.firstStep ?? 0) <= step) low = middle + 1;
      else high = middle;
    }
    return low - 1;
  }

  private slotOf(hash: number): number {
    return ((hash >>> 1) % this.table.length) & ~1;
  }
}

function hashAt(view: DataView, at: number): number {
  let hash = 0;
  for (let word = at; word < at + KEY_BYTES; word += WORD_BYTES)
    hash = Math.imul(hash ^ (hash >>> 15) ^ view.getInt32(word, true), HASH_MULTIPLIER);
  return hash;
}

/** Joins the matches that follow each other without a gap, and come from one file. */
function runsOf(matches: Match[]) {
  const runs: (Excerpt & { start: number; end: number })[] = [];
  for (const { uri, offset, start, end } of matches) {
    let run = runs.at(-1);
    if (run?.end !== start || run.uri !== uri || run.ranges.length === LARGEST_EXCERPT.ranges)
      runs.push((run = { uri, ranges: [], start, end }));
    run.ranges.push({ offset, length: end - start });
    run.end = end;
  }
  return runs;
}

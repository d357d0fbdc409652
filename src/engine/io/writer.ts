import { transfer } from 'comlink';
import { type Excerpt, inExcerpts } from '../../core/device/excerpt';
import { KiB, MiB } from '../../core/limits';
import type { Echoes } from './echoes';
import { pauseSync } from './pause-sync';
import { lengthOfPiece, page, type Piece, type Sink } from './services';
import { loadBytesSync } from './xhr';

const CHUNK_BYTES = 512 * KiB;
/** A writer runs at most two windows ahead of its sink. */
const WINDOW_BYTES = 4 * MiB;
/** A poll is work for the process that carries the output, so polls thin out while a wait lasts. */
const POLL_MS = { first: 2, longest: 16 };

/** The end of a window. A blocked worker cannot see a promise settle, but it can see an address being revoked. */
interface Mark {
  taken: Promise<void>;
  gate: string | undefined;
}

function passSync(marks: Iterable<Mark>) {
  for (const { gate } of marks)
    for (let ms = POLL_MS.first; gate && loadBytesSync(gate); ms = Math.min(2 * ms, POLL_MS.longest))
      pauseSync(ms);
}

/** Writes to a sink from any thread, in flat memory. It copies what it is given, so the caller may reuse it. */
export class Writer {
  /** Where the next write goes. Set it to go back and patch a header. */
  position = 0;
  private readonly chunk = new Uint8Array(CHUNK_BYTES);
  private chunkStart = 0;
  private filled = 0;
  private end = 0;
  private sinceMark = 0;
  /** Making an address stalls its thread on another process, so only a writer that blocks has gates. */
  private blocks = false;
  private readonly marks: Mark[] = [];
  private last: Promise<void> | undefined;

  /** With `echoes`, the sink must be an output file that no other writer has. */
  constructor(
    private readonly sink: Sink,
    private readonly echoes?: Echoes,
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    for (const { taken } of this.take(bytes)) await taken;
  }

  /** Blocks while the sink is behind. Workers only. */
  writeSync(bytes: Uint8Array): void {
    this.blocks = true;
    passSync(this.take(bytes));
  }

  /** The same, but the sink gets the bytes in one piece and uncopied, and the caller loses their buffer. */
  handOverSync(bytes: Uint8Array<ArrayBuffer>): void {
    this.blocks = true;
    passSync(this.handOver(bytes));
  }

  /** Appends bytes of one of the call's sources, of any length, to an output file. They never cross the link. */
  async copy({ uri, ranges }: Excerpt): Promise<void> {
    for (const group of inExcerpts(ranges))
      for (const { taken } of this.handOver({ uri, ranges: group })) await taken;
  }

  /** Resolves when the sink has taken everything written so far. */
  async flush(): Promise<void> {
    this.send();
    await this.last;
  }

  /** Yields each mark that must be passed before it may go on. */
  private *take(bytes: Uint8Array): Generator<Mark> {
    if (this.position !== this.chunkStart + this.filled) this.send();
    for (let at = 0; at < bytes.length;) {
      if (this.filled === 0) this.chunkStart = this.position;
      const piece = bytes.subarray(at, at + CHUNK_BYTES - this.filled);
      this.chunk.set(piece, this.filled);
      this.filled += piece.length;
      this.position += piece.length;
      at += piece.length;
      if (this.filled === CHUNK_BYTES) this.send();
      yield* this.dueMarks();
    }
  }

  private handOver(piece: Piece): Mark[] {
    this.send();
    this.position = this.post(piece, this.position);
    return this.dueMarks();
  }

  private dueMarks() {
    return this.marks.splice(0, this.marks.length - 1);
  }

  private send() {
    if (this.filled === 0) return;
    const bytes = this.chunk.subarray(0, this.filled);
    let position = this.chunkStart;
    for (const piece of this.echoes && position >= this.end ? this.echoes.split(bytes) : [bytes])
      position = this.post('ranges' in piece ? piece : piece.slice(), position);
    this.filled = 0;
  }

  /** Returns the position after the piece. */
  private post(piece: Piece, position: number): number {
    const length = lengthOfPiece(piece);
    this.end = Math.max(this.end, position + length);
    this.sinceMark += length;
    const endsWindow = this.sinceMark >= WINDOW_BYTES;
    const gate = endsWindow && this.blocks ? URL.createObjectURL(new Blob(['closed'])) : undefined;
    this.last = page.write(
      this.sink,
      position,
      'ranges' in piece ? piece : transfer(piece, [piece.buffer]),
      gate,
    );
    if (endsWindow) {
      this.marks.push({ taken: this.last, gate });
      this.sinceMark = 0;
    }
    return position + length;
  }
}

/** Writes a whole file from its parts. */
export async function writeAll(
  sink: Sink,
  parts: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  echoes?: Echoes,
): Promise<void> {
  const writer = new Writer(sink, echoes);
  for await (const part of parts) await writer.write(part);
  await writer.flush();
}

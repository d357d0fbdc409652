import type { Bytes } from '../../io/bytes';

/** Cuts a stream into parts that start `strideBytes` apart, each running on over the start of the next. */
export class PartCutter {
  private part: Bytes;
  private filled = 0;
  private readonly spare: Bytes[] = [];

  constructor(
    private readonly strideBytes: number,
    private readonly overlapBytes: number,
  ) {
    this.part = new Uint8Array(strideBytes + overlapBytes);
  }

  /** Yields each part that these bytes complete. */
  *add(bytes: Bytes): Generator<Bytes> {
    for (let at = 0; at < bytes.length;) {
      if (this.filled === this.part.length) yield this.next();
      const piece = bytes.subarray(at, at + this.part.length - this.filled);
      this.part.set(piece, this.filled);
      this.filled += piece.length;
      at += piece.length;
    }
  }

  last(): Bytes {
    return this.part.subarray(0, this.filled);
  }

  /** Takes back a part that is no longer needed, since fresh memory is slow to touch. */
  recycle({ buffer }: Bytes): void {
    this.spare.push(new Uint8Array(buffer));
  }

  private next(): Bytes {
    const full = this.part;
    this.part = this.spare.pop() ?? new Uint8Array(full.length);
    this.part.set(full.subarray(this.strideBytes));
    this.filled = this.overlapBytes;
    return full;
  }
}

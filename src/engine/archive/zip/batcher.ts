import type { Bytes } from '../../io/bytes';
import { RECYCLED_BYTES } from '../../io/garbage';
import type { Content } from '../entry';
import type { SendParcel } from '../unpack-to';
import type { ZipItem } from './records';

const BATCH_BYTES = RECYCLED_BYTES;
const MOST_PIECES = 256;

/** An item's bytes, or some of them. */
export interface Piece {
  /** On an item's first piece. */
  item?: ZipItem;
  length: number;
  isLast: boolean;
}

/** Deals items into batches that are about equal work to compress: many small files, or a piece of a large one. */
export class Batcher {
  private readonly bytes = new Uint8Array(BATCH_BYTES);
  private filled = 0;
  private pieces: Piece[] = [];

  constructor(private readonly sendParcel: SendParcel<Piece[]>) {}

  add(item: ZipItem, bytes: Bytes = new Uint8Array()): void {
    const content = this.open(item, bytes.length);
    content.write(bytes);
    content.end();
  }

  open(item: ZipItem, size = Infinity): Content {
    // A file that fits in one batch is not cut, which is faster and compresses better.
    if (size > BATCH_BYTES - this.filled || this.pieces.length >= MOST_PIECES) this.send();
    let piece = this.start({ item });
    return {
      write: (bytes) => {
        for (let at = 0; at < bytes.length;) {
          if (this.filled === BATCH_BYTES) {
            this.send();
            piece = this.start({});
          }
          const part = bytes.subarray(at, at + BATCH_BYTES - this.filled);
          this.bytes.set(part, this.filled);
          this.filled += part.length;
          piece.length += part.length;
          at += part.length;
        }
      },
      end: () => void (piece.isLast = true),
    };
  }

  send(): void {
    if (this.pieces.length === 0) return;
    this.sendParcel(this.pieces, this.bytes.subarray(0, this.filled));
    this.pieces = [];
    this.filled = 0;
  }

  private start(of: Pick<Piece, 'item'>): Piece {
    const piece = { ...of, length: 0, isLast: false };
    this.pieces.push(piece);
    return piece;
  }
}

import type { Bytes } from '../../io/bytes';
import type { Writer } from '../../io/writer';
import type { Piece } from './batcher';
import { joinCrcs } from './crc';
import { centralHeader, endRecords, localHeader, type WrittenItem } from './records';

interface CompressedPiece extends Piece {
  crc: number;
  packedLength: number;
  isDeflated: boolean;
}

export interface CompressedBatch {
  pieces: CompressedPiece[];
  /** Those of each piece, in turn. */
  bytes: Bytes;
}

/** Writes a ZIP from pieces that were compressed elsewhere. */
export class ZipWriter {
  /** By path. A later item with the same path takes the earlier one's place. */
  private readonly directory = new Map<string, WrittenItem>();
  private readonly now = Math.floor(Date.now() / 1000);
  private open: WrittenItem | undefined;

  constructor(private readonly writer: Pick<Writer, 'position' | 'write' | 'flush'>) {}

  async add({ pieces, bytes }: CompressedBatch): Promise<void> {
    let at = 0;
    for (const piece of pieces) await this.addPiece(piece, bytes.subarray(at, (at += piece.packedLength)));
  }

  /** Resolves to the number of entries. */
  async finish(): Promise<number> {
    const { writer, directory } = this;
    const start = writer.position;
    for (const item of directory.values()) await writer.write(centralHeader(item));
    await writer.write(endRecords(directory.size, start, writer.position));
    await writer.flush();
    return directory.size;
  }

  private async addPiece({ item, length, crc, isDeflated, isLast }: CompressedPiece, bytes: Bytes) {
    const { writer } = this;
    if (item) {
      // Named one by one, since V8 gives an object that starts with a spread a shape of its own: a kilobyte an entry.
      this.open = {
        path: item.path,
        kind: item.kind,
        mode: item.mode,
        offset: writer.position,
        size: length,
        packedSize: bytes.length,
        modified: item.modified ?? this.now,
        crc,
        isDeflated,
        hasRoom: !isLast,
      };
      this.directory.delete(item.path);
      this.directory.set(item.path, this.open);
      await writer.write(localHeader(this.open));
    }
    await writer.write(bytes);
    if (item || !this.open) return;

    this.open.crc = joinCrcs(this.open.crc, crc, length);
    this.open.size += length;
    this.open.packedSize += bytes.length;
    if (isLast) await this.correctHeader(this.open);
  }

  private async correctHeader(item: WrittenItem) {
    const end = this.writer.position;
    this.writer.position = item.offset;
    await this.writer.write(localHeader(item));
    this.writer.position = end;
  }
}

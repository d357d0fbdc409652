import { ascii, type Bytes, type Parts, viewOf } from '../../io/bytes';
import { type Directory, type Field, TAG, TYPE, TYPE_BYTES } from './directory';

const ENTRY_BYTES = 12;
const INLINE_BYTES = 4;

/** Lays out a TIFF or an EXIF block. */
export class DirectoryWriter {
  private readonly parts: Parts = [];
  private size = 0;
  /** The pointer that the next directory of the main chain fills in. */
  private link: DataView;
  private pinned: Field | undefined;

  constructor(private readonly littleEndian: boolean) {
    const header = ascii(littleEndian ? 'II*\0\0\0\0\0' : 'MM\0*\0\0\0\0');
    this.link = viewOf(header.subarray(4));
    this.append(header);
  }

  /** Adds data, and gives its offset. */
  place(bytes: Bytes): number {
    if (this.size + bytes.length >= (this.pinned?.offset ?? Infinity)) this.placePinned();
    if (this.size % 2 === 1) this.append(new Uint8Array(1));
    return this.append(bytes);
  }

  /** Adds a directory to the main chain. */
  add(directory: Directory): void {
    // Most makers' notes hold offsets from the start of the block, so a note must stay where it was.
    const note = directory.children.get(TAG.exif)?.fields.get(TAG.makerNote);
    if ((note?.offset ?? 0) >= this.size) this.pinned = note;
    const { offset, table } = this.placeDirectory(directory, this.pinned);
    this.link.setUint32(0, offset, this.littleEndian);
    this.link = viewOf(table.subarray(-4));
    this.placePinned();
  }

  finish(): Parts {
    return this.parts;
  }

  private placeDirectory({ fields, children }: Directory, pinned?: Field) {
    const tags = [...fields.keys(), ...children.keys()].sort((a, b) => a - b);
    const table = new Uint8Array(2 + tags.length * ENTRY_BYTES + 4);
    const view = viewOf(table);
    const offset = this.place(table);
    view.setUint16(0, tags.length, this.littleEndian);

    tags.forEach((tag, i) => {
      const at = 2 + i * ENTRY_BYTES;
      const point = (to: number) => view.setUint32(at + 8, to, this.littleEndian);
      const child = children.get(tag);
      const field = fields.get(tag) ?? { type: TYPE.long, value: new Uint8Array(INLINE_BYTES) };
      view.setUint16(at, tag, this.littleEndian);
      view.setUint16(at + 2, field.type, this.littleEndian);
      view.setUint32(at + 4, field.value.length / (TYPE_BYTES[field.type] ?? 1), this.littleEndian);

      if (child) point(this.placeDirectory(child, pinned).offset);
      else if (field.value.length <= INLINE_BYTES) table.set(field.value, at + 8);
      else point((field === pinned && field.offset) || this.place(field.value));
    });
    return { offset, table };
  }

  private placePinned() {
    if (this.pinned?.offset === undefined) return;
    this.append(new Uint8Array(this.pinned.offset - this.size));
    this.append(this.pinned.value);
    this.pinned = undefined;
  }

  private append(bytes: Bytes): number {
    this.parts.push(bytes);
    this.size += bytes.length;
    return this.size - bytes.length;
  }
}

// The grammar is in 7-Zip's DOC/7zFormat.txt.
import { bytesToHex } from '@noble/hashes/utils.js';
import { sumBy } from '../../../core/arithmetic';
import { type Bytes, viewOf } from '../../io/bytes';

const MARK = {
  header: 1,
  streams: 4,
  files: 5,
  packs: 6,
  folders: 7,
  parts: 8,
  sizes: 9,
  crcs: 10,
  counts: 13,
  packedHeader: 23,
};
const CODER = { idBytes: 0x0f, hasManyStreams: 0x10, hasSetting: 0x20 };

/** Reads a 7z's header as far as the count of entries. It throws a `RangeError` past the end. */
export class HeaderParser {
  /** The settings of the coders that it has passed, by their methods. */
  readonly coders = new Map<string, Bytes>();
  private readonly view: DataView;
  private at = 0;

  constructor(private readonly bytes: Bytes) {
    this.view = viewOf(bytes);
  }

  /** Where the real header lies, if this one only says how that is packed. */
  packedHeader() {
    return this.has(MARK.packedHeader) ? this.streams() : undefined;
  }

  entryCount(): number {
    if (this.has(MARK.header) && this.has(MARK.streams)) this.streams();
    return this.has(MARK.files) ? this.number() : 0;
  }

  /** Passes the mark if it comes next. */
  private has(mark: number): boolean {
    return this.bytes[this.at] === mark && ++this.at > 0;
  }

  /** Each leading one of the first byte stands for another byte. */
  private number(): number {
    const first = this.byte();
    const more = Math.min(8, Math.clz32(~first << 24));
    let value = 0;
    for (let place = 0; place < more; place += 1) value += this.byte() * 256 ** place;
    return value + (first & (0x7f >> more)) * 256 ** more;
  }

  /** Passes a list of streams, and returns the first one's place and sizes. */
  private streams() {
    const [offset, [length = 0]] = this.has(MARK.packs)
      ? this.ended([this.number(), this.packSizes()] as const)
      : [0, []];
    const { sizes, crcs } = this.has(MARK.folders) ? this.ended(this.folders()) : { sizes: [], crcs: [] };
    if (this.has(MARK.parts)) this.ended(this.parts(crcs));
    return this.ended({ offset, length, unpackedSize: sizes[0] ?? 0 });
  }

  private packSizes() {
    const count = this.number();
    const sizes = this.has(MARK.sizes) ? this.numbers(count) : [];
    this.crcs(count);
    return sizes;
  }

  private folders() {
    const [, count] = [this.byte(), this.number(), this.byte()];
    let outputs = 0;
    for (let left = count; left > 0; left -= 1) outputs += this.folder();
    this.byte();
    return { sizes: this.numbers(outputs), crcs: this.crcs(count) };
  }

  /** Returns how many streams its coders give. */
  private folder(): number {
    let [inputs, outputs] = [0, 0];
    for (let left = this.number(); left > 0; left -= 1) {
      const flags = this.byte();
      const method = bytesToHex(this.take(flags & CODER.idBytes));
      inputs += flags & CODER.hasManyStreams ? this.number() : 1;
      outputs += flags & CODER.hasManyStreams ? this.number() : 1;
      this.coders.set(method, this.take(flags & CODER.hasSetting ? this.number() : 0));
    }
    const [bound, packed] = [outputs - 1, inputs - outputs + 1];
    this.numbers(2 * bound + (packed > 1 ? packed : 0));
    return outputs;
  }

  /** The files inside each folder. One that fills its folder has the folder's checksum. */
  private parts(folderCrcs: boolean[]) {
    const counts = this.has(MARK.counts) ? this.numbers(folderCrcs.length) : folderCrcs.map(() => 1);
    if (this.has(MARK.sizes)) this.numbers(sumBy(counts, (count) => Math.max(0, count - 1)));
    return this.crcs(sumBy(counts, (count, folder) => (count === 1 && folderCrcs[folder] ? 0 : count)));
  }

  /** Returns which of so many have one. */
  private crcs(length: number): boolean[] {
    const [hasAny, hasAll] = this.has(MARK.crcs) ? [true, this.byte() > 0] : [false, false];
    const bits = this.take(hasAny && !hasAll ? Math.ceil(length / 8) : 0);
    if (length > this.bytes.length * 8)
      throw new RangeError('A header counts more streams than it could list.');
    const given = Array.from(
      { length },
      (_, at) => hasAll || ((bits[at >> 3] ?? 0) & (0x80 >> (at % 8))) > 0,
    );
    this.take(4 * sumBy(given, Number));
    return given;
  }

  private numbers(count: number): number[] {
    const values = [];
    while (values.length < count) values.push(this.number());
    return values;
  }

  /** Passes the zero that ends a section. */
  private ended = <T>(section: T): T => (this.byte(), section);
  private byte = () => this.view.getUint8(this.at++);
  private take = (length: number) => this.bytes.subarray(this.at, (this.at += length));
}

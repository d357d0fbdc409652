import { sumBy } from '../../../core/arithmetic';
import { ascii, type Bytes, toUtf8 } from '../../io/bytes';
import { deflate } from '../../io/deflate';
import type { Echoes } from '../../io/echoes';
import { lengthOfPiece, type Piece, type Sink } from '../../io/services';
import { Writer } from '../../io/writer';

/** The second line tells programs that carry the file that it is not text. */
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';
/** A reader unpacks a whole object stream to get at one of its objects. */
const OBJECTS_A_PACK = 250;
const ENTRY = { free: 0, inFile: 1, inPack: 2 };
const WIDTH = { kind: 1, where: 5, index: 1 };

const STREAM_END = ascii('\nendstream\nendobj\n');

const entry = (kind: number, where = 0, index = 0) => ({ kind, where, index });

function tableOf(entries: ReturnType<typeof entry>[]): Bytes {
  const table = new Uint8Array(entries.length * (WIDTH.kind + WIDTH.where + WIDTH.index));
  let at = 0;
  for (const { kind, where, index } of entries) {
    table[at++] = kind;
    for (let byte = WIDTH.where - 1; byte >= 0; byte -= 1) table[at++] = where / 256 ** byte;
    table[at++] = index;
  }
  return table;
}

/** Writes a PDF an object at a time, in flat memory. Texts are PDF syntax in ASCII. Await each call before the next. */
export class PdfFileWriter {
  private readonly writer: Writer;
  /** The cross-reference entries, by object number. */
  private readonly entries = [entry(ENTRY.free)];
  private unpacked: { number: number; text: string }[] = [];

  constructor(sink: Sink, echoes?: Echoes) {
    this.writer = new Writer(sink, echoes);
  }

  /** A number for an object, so that others can refer to it before it is written. */
  reserve(): number {
    return this.entries.push(entry(ENTRY.free)) - 1;
  }

  async object(number: number, text: string): Promise<void> {
    if (this.unpacked.push({ number, text }) === OBJECTS_A_PACK) await this.pack();
  }

  /** `entries` are those of its dictionary, without the length. */
  async stream(number: number, entries: string, ...data: Piece[]): Promise<void> {
    const { writer } = this;
    if (writer.position === 0) await writer.write(ascii(HEADER));
    this.entries[number] = entry(ENTRY.inFile, writer.position);
    const opening = toUtf8(`${number} 0 obj\n<<${entries}/Length ${sumBy(data, lengthOfPiece)}>>\nstream\n`);
    for (const part of [opening, ...data, STREAM_END])
      await ('ranges' in part ? writer.copy(part) : writer.write(part));
  }

  async deflatedStream(number: number, entries: string, data: Bytes): Promise<void> {
    await this.stream(number, `${entries}/Filter/FlateDecode`, await deflate(data, 'deflate'));
  }

  /** Writes an object that nothing refers to yet, and resolves to its number. */
  async add(text: string): Promise<number> {
    const number = this.reserve();
    await this.object(number, text);
    return number;
  }

  /** The same for a stream, which it deflates. */
  async addStream(entries: string, data: Bytes): Promise<number> {
    const number = this.reserve();
    await this.deflatedStream(number, entries, data);
    return number;
  }

  /** `trailer` holds at least `/Root`. Resolves to the file's size. */
  async finish(trailer: string): Promise<number> {
    const { writer, entries } = this;
    if (this.unpacked.length > 0) await this.pack();
    const start = writer.position;
    const number = entries.push(entry(ENTRY.inFile, start)) - 1;
    const layout = `/Type/XRef/Size ${entries.length}/W[${WIDTH.kind} ${WIDTH.where} ${WIDTH.index}]`;
    await this.deflatedStream(number, layout + trailer, tableOf(entries));
    await writer.write(toUtf8(`startxref\n${start}\n%%EOF\n`));
    await writer.flush();
    return writer.position;
  }

  private async pack() {
    const objects = this.unpacked;
    this.unpacked = [];
    const pack = this.reserve();
    let [index, body] = ['', ''];
    for (const [place, { number, text }] of objects.entries()) {
      this.entries[number] = entry(ENTRY.inPack, pack, place);
      index += `${number} ${body.length} `;
      body += `${text}\n`;
    }
    await this.deflatedStream(
      pack,
      `/Type/ObjStm/N ${objects.length}/First ${index.length}`,
      toUtf8(index + body),
    );
  }
}

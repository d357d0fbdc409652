import { sameBytes } from '../../io/bytes';
import type { Echoes } from '../../io/echoes';
import type { Sink } from '../../io/services';
import { type Dict, isDict, isIndirect, type Value } from '../objects/values';
import { PdfFileWriter } from './file-writer';
import { nameSyntax, numberSyntax, stringSyntax } from './syntax';

/** Below this, naming the filter costs more than deflating saves. */
const WORTH_DEFLATING_BYTES = 128;

type Compound = Exclude<Value, null | boolean | number | string>;

/** A PDF that is ready to be written: whatever its trailer leads to. */
export interface Edition {
  trailer: Dict;
  /** What stands in a dictionary's place in this file. Where nothing does, the entry is left out. */
  resolve: (dict: Dict) => Dict | undefined;
}

/** Resolves to the file's size. */
export function writeEdition(edition: Edition, sink: Sink, echoes?: Echoes): Promise<number> {
  return new ObjectWriter(new PdfFileWriter(sink, echoes), edition).write();
}

class ObjectWriter {
  private readonly numbers = new Map<Compound, number>();
  private readonly queue: { number: number; value: Compound }[] = [];
  /** By their dictionary, length and last bytes. */
  private readonly streams = new Map<string, Dict[]>();
  private readonly comparing = new Set<Dict>();

  constructor(
    private readonly file: PdfFileWriter,
    private readonly edition: Edition,
  ) {}

  async write(): Promise<number> {
    const { file } = this;
    const trailer = this.entries(this.edition.trailer);
    for (const { number, value } of this.queue) {
      if (!isDict(value) || !value.data) await file.object(number, this.spelled(value));
      else if (gainsByDeflating(value)) await file.deflatedStream(number, this.entries(value), value.data);
      else await file.stream(number, this.entries(value), value.data);
    }
    return file.finish(trailer);
  }

  private mention(original: Value): string | undefined {
    if (typeof original === 'string') return nameSyntax(original);
    if (typeof original === 'number') return numberSyntax(original);
    if (typeof original === 'boolean' || original === null) return String(original);
    const value = isDict(original) ? this.edition.resolve(original) : original;
    return value && (isIndirect(value) ? `${this.numberOf(value)} 0 R` : this.spelled(value));
  }

  private spelled(value: Compound): string {
    if (isDict(value)) return `<<${this.entries(value)}>>`;
    if (!Array.isArray(value)) return stringSyntax(value);
    return `[${value.map((item) => this.mention(item) ?? '').join(' ')}]`;
  }

  private entries(dict: Dict): string {
    let text = '';
    for (const [key, value] of dict) {
      const mention = this.mention(value);
      if (mention) text += `${nameSyntax(key)} ${mention}`;
    }
    return text;
  }

  private numberOf(value: Compound): number {
    let number = this.numbers.get(value) ?? (isDict(value) ? this.numberOfTwin(value) : undefined);
    if (number === undefined) this.queue.push({ number: (number = this.file.reserve()), value });
    this.numbers.set(value, number);
    return number;
  }

  /** Files from one program repeat its fonts, profiles and logos. Each is written once. */
  private numberOfTwin(stream: Dict): number | undefined {
    const { data } = stream;
    // A form may be a field's appearance, which a reader rewrites when the field is filled in.
    const isDrawing = stream.has('Resources') || stream.get('Subtype') === 'Form';
    if (!data || isDrawing || this.comparing.has(stream)) return undefined;
    this.comparing.add(stream);
    const key = `${this.entries(stream)} ${data.length} ${data.subarray(-8).join()}`;
    const alike = this.streams.get(key) ?? [];
    const twin = alike.find((other) => other.data && sameBytes(other.data, data));
    if (!twin) this.streams.set(key, [...alike, stream]);
    return this.numbers.get(twin ?? stream);
  }
}

/** Metadata stays plain, for programs that look for it without parsing the PDF. */
const gainsByDeflating = (stream: Dict) =>
  !stream.has('Filter') &&
  !stream.has('DecodeParms') &&
  stream.get('Type') !== 'Metadata' &&
  (stream.data?.length ?? 0) >= WORTH_DEFLATING_BYTES;

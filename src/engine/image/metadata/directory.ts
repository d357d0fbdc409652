import { big, type Bytes, joined, little, viewOf } from '../../io/bytes';

/** The TIFF tags that the engine reads or writes by name. EXIF and most RAW formats share them. */
export const TAG = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  photometric: 262,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripLengths: 279,
  xResolution: 282,
  yResolution: 283,
  planes: 284,
  resolutionUnit: 296,
  predictor: 317,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileLengths: 325,
  subDirectories: 330,
  extraSamples: 338,
  sampleFormat: 339,
  xmp: 700,
  iptc: 33723,
  exif: 34665,
  icc: 34675,
  gps: 34853,
  captureDate: 36867,
  makerNote: 37500,
  layers: 37724,
  colourSpace: 40961,
  exifWidth: 40962,
  exifHeight: 40963,
  interoperability: 40965,
  dngVersion: 50706,
} as const;

export const TYPE = { byte: 1, short: 3, long: 4, rational: 5, undefined: 7 } as const;

/** The bytes of one value, by type. */
export const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

export interface Field {
  type: number;
  /** In the directory's byte order. */
  value: Bytes;
  /** Where the value lay in the file that it came from. */
  offset?: number;
}

export function unsignedAt(view: DataView, at: number, width: number, littleEndian: boolean): number {
  if (width === 1) return view.getUint8(at);
  if (width === 2) return view.getUint16(at, littleEndian);
  return width === 4 ? view.getUint32(at, littleEndian) : Number(view.getBigUint64(at, littleEndian));
}

/** A TIFF image file directory, with the EXIF, GPS and interoperability directories that it points to. */
export class Directory {
  constructor(
    readonly littleEndian: boolean,
    readonly fields = new Map<number, Field>(),
    readonly children = new Map<number, Directory>(),
  ) {}

  numbers(tag: number): number[] {
    const field = this.fields.get(tag);
    if (!field) return [];
    const width = TYPE_BYTES[field.type] ?? 1;
    const view = viewOf(field.value);
    const at = (offset: number, bytes: number) => unsignedAt(view, offset, bytes, this.littleEndian);
    return Array.from({ length: field.value.length / width }, (_, i) =>
      field.type === TYPE.rational ? at(i * width, 4) / at(i * width + 4, 4) : at(i * width, width),
    );
  }

  number(tag: number): number | undefined {
    return this.numbers(tag)[0];
  }

  /** A rational takes two numbers. */
  set(tag: number, type: number, numbers: number[]): this {
    const width = Math.min(TYPE_BYTES[type] ?? 1, 4);
    const write = this.littleEndian ? little : big;
    this.fields.set(tag, { type, value: joined(numbers.map((number) => write(width, number))) });
    return this;
  }

  /** A copy that can be changed freely, with only those of its own fields and children that pass. */
  copy(keeps: (tag: number, field?: Field) => boolean = () => true): Directory {
    const children = [...this.children].filter(([tag]) => keeps(tag));
    return new Directory(
      this.littleEndian,
      new Map([...this.fields].filter(([tag, field]) => keeps(tag, field))),
      new Map(children.map(([tag, child]) => [tag, child.copy()])),
    );
  }
}

// The records of PKWARE's APPNOTE.TXT, section 4.3.
import { clamp, sumBy } from '../../../core/arithmetic';
import { Failure } from '../../../core/problems';
import { type Bytes, joined, lengthOf } from '../../io/bytes';
import { encodeName } from '../names';
import { MODE } from '../unix-mode';

export interface ZipItem {
  path: string;
  kind: 'file' | 'folder' | 'link';
  mode?: number | undefined;
  /** In epoch seconds. */
  modified?: number | undefined;
}

export interface WrittenItem extends ZipItem {
  modified: number;
  offset: number;
  size: number;
  packedSize: number;
  crc: number;
  isDeflated: boolean;
  /** Whether its header was written before its size was known, and so has room for a large one. */
  hasRoom: boolean;
}

export const METHOD = { stored: 0, deflated: 8 };

const SIGNATURE = {
  local: 0x04034b50,
  central: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  locator: 0x07064b50,
};
const FIELD = { zip64: 0x0001, time: 0x5455, padding: 0xa220 };
const VERSION = { usual: 20, zip64: 45, madeOnUnix: (3 << 8) | 63 };
const UTF8_FLAG = 1 << 11;
const HAS_MODIFIED_TIME = 1;
const PADDING_SIGNATURE = 0xa028;
const DOS_FOLDER = 0x10;
const END64_REST_BYTES = 44;
const USUAL_MODES = { file: 0o644, folder: 0o755, link: 0o777 };
/** A field that is full says that the value is in a ZIP64 record. */
const FULL = { 16: 0xffff, 32: 0xffffffff };

type Value = [bytes: 1 | 2 | 4 | 8, value: number];

const widthOf = (values: Value[]) => sumBy(values, ([width]) => width);

function record(...values: Value[]): Bytes {
  const bytes = new Uint8Array(widthOf(values));
  let at = 0;
  for (const [width, value] of values)
    for (let i = 0, rest = value; i < width; i += 1, rest = Math.floor(rest / 256)) bytes[at++] = rest;
  return bytes;
}

const field = (id: number, ...values: Value[]) => record([2, id], [2, widthOf(values)], ...values);

const zip64Field = (values: number[]) => field(FIELD.zip64, ...values.map((value): Value => [8, value]));

/** The exact time in UTC, for the years that 32 bits hold. */
function timeFields(modified: number): Bytes[] {
  const fits = modified >= -(2 ** 31) && modified <= FULL[32];
  return fits ? [field(FIELD.time, [1, HAS_MODIFIED_TIME], [4, modified])] : [];
}

const DOS_YEARS = { first: new Date(1980, 0).getTime(), last: new Date(2108, 0).getTime() - 1 };

/** Local time to two seconds. */
function dosTime(modified: number): number {
  const at = new Date(clamp(modified * 1000, DOS_YEARS.first, DOS_YEARS.last));
  const day = ((at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate();
  return day * 2 ** 16 + ((at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1));
}

const isLarge = ({ size, packedSize }: WrittenItem) => Math.max(size, packedSize) >= FULL[32];

/** What the local and the central header share: their values from the version on, and what follows them. */
function described(item: WrittenItem, ownFields: Bytes[]) {
  const { bytes: name, isUtf8 } = encodeName(item.kind === 'folder' ? `${item.path}/` : item.path);
  if (name.length > FULL[16]) throw new Failure('damaged');
  const fields = [...ownFields, ...timeFields(item.modified)];
  const values: Value[] = [
    [2, isLarge(item) || item.offset >= FULL[32] ? VERSION.zip64 : VERSION.usual],
    [2, isUtf8 ? UTF8_FLAG : 0],
    [2, item.isDeflated ? METHOD.deflated : METHOD.stored],
    [4, dosTime(item.modified)],
    [4, item.crc],
    [4, isLarge(item) ? FULL[32] : item.packedSize],
    [4, isLarge(item) ? FULL[32] : item.size],
    [2, name.length],
    [2, lengthOf(fields)],
  ];
  return { values, rest: [name, ...fields] };
}

export function localHeader(item: WrittenItem): Bytes {
  const room = () =>
    isLarge(item)
      ? zip64Field([item.size, item.packedSize])
      : field(FIELD.padding, [8, PADDING_SIGNATURE], [8, 0]);
  const { values, rest } = described(item, item.hasRoom ? [room()] : []);
  return joined([record([4, SIGNATURE.local], ...values), ...rest]);
}

export function centralHeader(item: WrittenItem): Bytes {
  const { kind, offset, mode = USUAL_MODES[kind] } = item;
  const large = [
    ...(isLarge(item) ? [item.size, item.packedSize] : []),
    ...(offset >= FULL[32] ? [offset] : []),
  ];
  const { values, rest } = described(item, large.length > 0 ? [zip64Field(large)] : []);
  const header = record(
    [4, SIGNATURE.central],
    [2, VERSION.madeOnUnix],
    ...values,
    [2, 0], // The comment's length.
    [2, 0], // The disk.
    [2, 0], // Internal attributes.
    [2, kind === 'folder' ? DOS_FOLDER : 0],
    [2, MODE[kind] | (mode & MODE.permissions)],
    [4, Math.min(offset, FULL[32])],
  );
  return joined([header, ...rest]);
}

/** What follows a central directory of `count` headers that lies from `start` to `end`. */
export function endRecords(count: number, start: number, end: number): Bytes {
  const shortCount: Value = [2, Math.min(count, FULL[16])];
  const usual = record(
    [4, SIGNATURE.end],
    [4, 0], // This disk and the directory's.
    shortCount,
    shortCount,
    [4, Math.min(end - start, FULL[32])],
    [4, Math.min(start, FULL[32])],
    [2, 0], // The comment's length.
  );
  if (count < FULL[16] && end < FULL[32]) return usual;
  const zip64 = record(
    [4, SIGNATURE.end64],
    [8, END64_REST_BYTES],
    [2, VERSION.madeOnUnix],
    [2, VERSION.zip64],
    [8, 0], // This disk and the directory's.
    [8, count],
    [8, count],
    [8, end - start],
    [8, start],
  );
  return joined([zip64, record([4, SIGNATURE.locator], [4, 0], [8, end], [4, 1]), usual]);
}

import { Failure } from '../../../core/problems';
import { ascii, type Bytes, sameBytes } from '../../io/bytes';
import { decodeName } from '../names';

/** The start and end of each field. */
const FIELDS = {
  name: [0, 100],
  mode: [100, 108],
  size: [124, 136],
  modified: [136, 148],
  type: [156, 157],
  target: [157, 257],
  magic: [257, 263],
  prefix: [345, 500],
} as const;

const POSIX_MAGIC = ascii('ustar\0');

export function parseTarHeader(block: Bytes) {
  const field = (name: keyof typeof FIELDS) => block.subarray(...FIELDS[name]);
  // GNU tar, whose magic ends in a space, keeps other things where POSIX has the prefix.
  const prefix = sameBytes(field('magic'), POSIX_MAGIC) ? textOf(field('prefix')) : '';
  return {
    name: (prefix && `${prefix}/`) + textOf(field('name')),
    type: String.fromCharCode(...field('type')),
    target: textOf(field('target')),
    mode: numberOf(field('mode')),
    size: sizeOf(numberOf(field('size'))),
    modified: numberOf(field('modified')),
  };
}

export type TarHeader = ReturnType<typeof parseTarHeader>;

export function textOf(field: Bytes): string {
  const end = field.indexOf(0);
  return end === 0 ? '' : decodeName(end < 0 ? field : field.subarray(0, end));
}

const BINARY = { mark: 0x80, negative: 0xff };
const ZERO = 0x30;

/** Octal digits, or binary where they could not hold it. */
export function numberOf(field: Bytes): number {
  const [first = 0] = field;
  if (first & BINARY.mark)
    return field.subarray(1).reduce((value, byte) => value * 256 + byte, first === BINARY.negative ? -1 : 0);
  return field.reduce((value, byte) => (byte >= ZERO ? value * 8 + byte - ZERO : value), 0);
}

export function sizeOf(stated: number | string | undefined): number {
  const size = Number(stated);
  if (!Number.isSafeInteger(size) || size < 0) throw new Failure('damaged');
  return size;
}

export type PaxRecords = [key: string, value: string][];

const [SPACE, EQUALS] = [0x20, 0x3d];

/** Each record is "length key=value\n", where the length counts itself. */
export function parsePax(bytes: Bytes): PaxRecords {
  const records: PaxRecords = [];
  for (let at = 0; bytes[at];) {
    const [space, equals] = [bytes.indexOf(SPACE, at), bytes.indexOf(EQUALS, at)];
    const end = at + sizeOf(textOf(bytes.subarray(at, space)));
    if (equals < space || end <= equals || equals < 0) throw new Failure('damaged');
    records.push([textOf(bytes.subarray(space + 1, equals)), textOf(bytes.subarray(equals + 1, end - 1))]);
    at = end;
  }
  return records;
}

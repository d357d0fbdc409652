import { TAR_BLOCK_BYTES } from '../../../core/archive/tar-checksum';
import { sumBy } from '../../../core/arithmetic';
import { MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import type { Bytes } from '../../io/bytes';
import type { Content } from '../entry';
import { type Parser, take } from './parser';
import { numberOf, type PaxRecords, sizeOf, textOf } from './tar-header';

/** Which parts of a file are stored. The rest are holes, which read as zeros. */
interface SparseMap {
  size: number;
  /** An offset and a length for each part, in turn. */
  regions: number[];
}

interface Stored {
  type: string;
  block: Bytes;
  records: PaxRecords;
  /** How many bytes of data follow the header. */
  stored: number;
}

/** GNU tar has kept the map in four ways over the years. macOS writes the last without being asked. */
export function* readSparseMap({ type, block, records, stored }: Stored): Parser<SparseMap> {
  if (type === 'S') return checked(yield* mapInHeader(block), stored);
  const valuesOf = (key: RegExp) => records.filter(([name]) => key.test(name)).map(([, value]) => value);
  const [size] = valuesOf(/^GNU\.sparse\.(real)?size$/).map(sizeOf);
  if (size === undefined) return { size: stored, regions: [0, stored] };
  if (valuesOf(/^GNU\.sparse\.major$/)[0] === '1') return yield* mapInData(size, stored);
  const regions = valuesOf(/^GNU\.sparse\.(map|offset|numbytes)$/).flatMap((value) => value.split(','));
  return checked({ size, regions: regions.map(sizeOf) }, stored);
}

const NUMBER_BYTES = 12;
const HEADER_MAP = { start: 386, hasMoreAt: 482, sizeAt: 483 };
const FURTHER_MAP = { start: 0, hasMoreAt: 504 };

function* mapInHeader(header: Bytes): Parser<SparseMap> {
  const numberAt = (block: Bytes, at: number) => sizeOf(numberOf(block.subarray(at, at + NUMBER_BYTES)));
  const regions = [];
  for (let block = header; ; block = yield* take(TAR_BLOCK_BYTES)) {
    const { start, hasMoreAt } = block === header ? HEADER_MAP : FURTHER_MAP;
    for (let at = start; at < hasMoreAt && block[at]; at += NUMBER_BYTES) regions.push(numberAt(block, at));
    if (!block[hasMoreAt]) return { size: numberAt(header, HEADER_MAP.sizeAt), regions };
  }
}

/** The count of regions and then their numbers, a line each, in whole blocks. */
function* mapInData(size: number, stored: number): Parser<SparseMap> {
  const numbers: number[] = [];
  for (let read = TAR_BLOCK_BYTES, rest = ''; read <= stored; read += TAR_BLOCK_BYTES) {
    const lines = (rest + textOf(yield* take(TAR_BLOCK_BYTES))).split('\n');
    rest = lines.pop() ?? '';
    if (lines.length === 0) break;
    numbers.push(...lines.map(sizeOf));
    if (numbers.length > 2 * (numbers[0] ?? 0))
      return checked({ size, regions: numbers.slice(1) }, stored - read);
  }
  throw new Failure('damaged');
}

function checked(map: SparseMap, stored: number): SparseMap {
  if (sumBy(map.regions, (number, index) => number * (index % 2)) === stored) return map;
  throw new Failure('damaged');
}

const ZEROS = new Uint8Array(MiB);

export function* fillHoles({ size, regions }: SparseMap, content: Content | undefined): Parser {
  let position = 0;
  for (let index = 0; index <= regions.length; index += 2) {
    const [offset = size, length = 0] = regions.slice(index, index + 2);
    if (offset < position || offset + length > size) throw new Failure('damaged');
    for (; position < offset; position += ZEROS.length) content?.write(ZEROS.subarray(0, offset - position));
    yield { length, into: content };
    position = offset + length;
  }
}

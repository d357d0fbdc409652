// Changes the Huffman codes in a baseline JPEG's data, and nothing of what they stand for. By annex F of ITU-T T.81.
import { type Bytes, type Parts, viewOf } from '../../io/bytes';
import { decodingOf, encodingOf, type HuffmanTable, LONGEST_CODE, readTables } from './huffman';

const BLOCK_COEFFICIENTS = 64;
const END_OF_BLOCK = 0;
const PEEKED_BYTES = 4;

/** How the coded data is laid out. */
export interface ScanLayout {
  /** For each block of a unit, the tables of its first coefficient and of the others. */
  blocks: [dc: number, ac: number][];
  /** The units between two restart markers. */
  unitsARun: number;
}

export interface CodedStrip {
  /** The data of the segments that define its Huffman tables. */
  tables: Bytes;
  units: number;
  /** Its data, cut at the restart markers. */
  runs: Parts;
}

/** The strip's runs in the codes of `tables`. */
export function recodeStrip(strip: CodedStrip, { blocks, unitsARun }: ScanLayout, tables: Bytes): Parts {
  const decodings = byBlock(blocks, strip.tables, decodingOf);
  const encodings = byBlock(blocks, tables, encodingOf);
  return strip.runs.map((run, i) => {
    const count = blocks.length * Math.min(unitsARun, strip.units - i * unitsARun);
    const room = new Uint8Array(LONGEST_CODE * run.length + PEEKED_BYTES);
    return stuffed(
      room.subarray(0, recodeBlocks(count, viewOf(unstuffed(run)), decodings, viewOf(room), encodings)),
    );
  });
}

/** Two for each block of a unit, in the order of their use. */
function byBlock<T>(blocks: ScanLayout['blocks'], data: Bytes, prepare: (table: HuffmanTable) => T): T[] {
  const tables = readTables(data);
  const prepared: T[] = [];
  return blocks.flat().map((id) => (prepared[id] ??= prepare(tables.get(id) ?? [])));
}

/** Gives the count of bytes written. It is one function because it runs for each of a photo's millions of coefficients. */
function recodeBlocks(
  count: number,
  from: DataView,
  decodings: Uint16Array[],
  to: DataView,
  encodings: Int32Array[],
) {
  let bitsRead = 0,
    bitsWritten = 0,
    latest = 0;
  for (
    let parts = 2 * count, part = 0;
    parts > 0;
    parts -= 1, part = part + 1 < decodings.length ? part + 1 : 0
  ) {
    const decoding = decodings[part];
    const encoding = encodings[part];
    if (!decoding || !encoding) break;
    const unusedBits = Math.clz32(decoding.length) + 1;

    for (let left = part % 2 === 0 ? 1 : BLOCK_COEFFICIENTS - 1; left > 0;) {
      const found = decoding[(from.getInt32(bitsRead >> 3) << (bitsRead & 7)) >>> unusedBits] ?? 0;
      // A symbol's high half counts the zeros before a coefficient, and its low half the bits of its value.
      const symbol = found >> 8;
      const valueBits = symbol & 15;
      bitsRead += found & 0xff;
      const value = ((from.getInt32(bitsRead >> 3) << (bitsRead & 7)) >>> 16) >> (16 - valueBits);
      bitsRead += valueBits;
      left = symbol === END_OF_BLOCK ? 0 : left - (symbol >> 4) - 1;

      // Each write starts at the byte that is not yet full, whose bits are still among the latest.
      const code = encoding[symbol] ?? 0;
      latest = (latest << (code & 0xff)) | (code >> 8);
      to.setInt32(bitsWritten >> 3, latest << (32 - (bitsWritten & 7) - (code & 0xff)));
      bitsWritten += code & 0xff;
      latest = (latest << valueBits) | value;
      to.setInt32(bitsWritten >> 3, latest << (32 - (bitsWritten & 7) - valueBits));
      bitsWritten += valueBits;
    }
  }
  if (Math.ceil(bitsRead / 8) !== from.byteLength - PEEKED_BYTES)
    throw new Error('A strip’s data does not end with its blocks.');
  // The last byte is filled up with ones.
  to.setUint8(bitsWritten >> 3, to.getUint8(bitsWritten >> 3) | (0xff >> (bitsWritten & 7)));
  return Math.ceil(bitsWritten / 8);
}

/** Without the zero that follows each 0xff, and with room to look past the end. */
function unstuffed(run: Bytes): Bytes {
  const bytes = new Uint8Array(run.length + PEEKED_BYTES);
  let length = 0;
  for (let at = 0; at < run.length; at += 1) if ((bytes[length++] = run[at] ?? 0) === 0xff) at += 1;
  return bytes.subarray(0, length + PEEKED_BYTES);
}

function stuffed(bytes: Bytes): Bytes {
  const run = new Uint8Array(2 * bytes.length);
  let length = 0;
  for (let at = 0; at < bytes.length; at += 1) if ((run[length++] = bytes[at] ?? 0) === 0xff) length += 1;
  return run.slice(0, length);
}

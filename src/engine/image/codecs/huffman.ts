// JPEG's Huffman tables, by annexes B.2.4.2 and C of ITU-T T.81.
import { sumBy } from '../../../core/arithmetic';
import type { Bytes } from '../../io/bytes';

export const LONGEST_CODE = 16;
/** No code may be all ones, so a table is made with a further symbol, which takes that code. */
const RESERVED = 256;

/** Symbols with the lengths of their codes, shortest first. The codes follow from that order. */
export type HuffmanTable = { symbol: number; length: number }[];

/** By the byte that gives a table's class and number. */
type HuffmanTables = Map<number, HuffmanTable>;

/** From the data of a segment that defines tables. */
export function readTables(data: Bytes): HuffmanTables {
  const tables: HuffmanTables = new Map();
  for (let at = 0; at < data.length;) {
    const [id = 0, ...counts] = data.subarray(at, (at += 1 + LONGEST_CODE));
    const entriesOf = (count: number, i: number) =>
      Array.from(data.subarray(at, (at += count)), (symbol) => ({ symbol, length: i + 1 }));
    tables.set(id, counts.flatMap(entriesOf));
  }
  return tables;
}

export function writeTables(tables: HuffmanTables): Bytes {
  const countsOf = (table: HuffmanTable) =>
    Array.from({ length: LONGEST_CODE }, (_, i) => table.filter(({ length }) => length === i + 1).length);
  return Uint8Array.from(
    [...tables].flatMap(([id, table]) => [id, ...countsOf(table), ...table.map(({ symbol }) => symbol)]),
  );
}

/** Each entry with its code. */
function* withCodes(table: HuffmanTable) {
  let padded = 0;
  for (const { symbol, length } of table) {
    yield { symbol, length, code: padded >> (LONGEST_CODE - length) };
    padded += 1 << (LONGEST_CODE - length);
  }
}

/** By symbol: its code, and in the low byte the code's length. */
export function encodingOf(table: HuffmanTable): Int32Array {
  const encoding = new Int32Array(RESERVED);
  for (const { symbol, length, code } of withCodes(table)) encoding[symbol] = (code << 8) | length;
  return encoding;
}

/** By as many bits as the longest code has: the symbol that they start with, and in the low byte its code's length. */
export function decodingOf(table: HuffmanTable): Uint16Array {
  const longest = table.at(-1)?.length ?? 1;
  const decoding = new Uint16Array(1 << longest);
  for (const { symbol, length, code } of withCodes(table))
    decoding.fill((symbol << 8) | length, code << (longest - length), (code + 1) << (longest - length));
  return decoding;
}

/** The table for symbols that are as frequent as their weights. */
export function tableFor(weights: Map<number, number>): HuffmanTable {
  const total = sumBy([...weights.values()], (weight) => weight);
  // Rare symbols are taken to be ever less rare, until no code is too long.
  for (let least = total / 2 ** LONGEST_CODE; ; least *= 2) {
    const leaves = [...weights].map(([symbol, weight]) => leafOf(symbol, Math.max(weight, least)));
    const table = rootOf([leafOf(RESERVED, 0), ...leaves]).entries;
    table.sort((a, b) => a.length - b.length || a.symbol - b.symbol);
    if (table.every(({ length }) => length <= LONGEST_CODE)) return table.slice(0, -1);
  }
}

interface Tree {
  weight: number;
  entries: HuffmanTable;
}

const leafOf = (symbol: number, weight: number): Tree => ({ weight, entries: [{ symbol, length: 0 }] });

/** Huffman's method: joins the two lightest trees until one is left. */
function rootOf(trees: Tree[]): Tree {
  const pair = trees.sort((a, b) => b.weight - a.weight).splice(-2);
  const parent = {
    weight: sumBy(pair, ({ weight }) => weight),
    entries: pair.flatMap(({ entries }) => entries),
  };
  for (const entry of parent.entries) entry.length += 1;
  return trees.length > 0 ? rootOf([...trees, parent]) : parent;
}

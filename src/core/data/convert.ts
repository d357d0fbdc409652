import { MB } from '../limits';
import { Failure, type Problem } from '../problems';
import { readCsv } from './read-csv';
import { readJson } from './read-json';
import { readYaml } from './read-yaml';
import { Report } from './report';
import { type DataFormat, unwrapped } from './sniff';
import { type Emit, isList, type Value } from './value';
import { writeCsv } from './write-csv';
import { writeJson } from './write-json';
import { writeYaml } from './write-yaml';

export interface DataOrder {
  from: DataFormat;
  to: DataFormat;
  /** Whether a table's bare numbers, true and false stop being text. */
  readNumbers?: boolean;
}

/** A longer input is for programs, not people: its JSON has a line for each record, and is a third smaller. */
const LONGEST_INDENTED = MB;
/** V8 takes fresh memory from the system for each string of over 128 KiB. */
const PIECE_LENGTH = 16_000;

/** Text in any other encoding is refused, since a guess at it could garble every accent. */
export function decodeText(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // UTF-16 without a byte-order mark is valid UTF-8, with a NUL beside each letter.
    if (!/^.*\0/.test(text.slice(0, 100))) return text;
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
  }
  throw new Failure('not-utf8');
}

function read({ from, to, readNumbers = false }: DataOrder, report: Report): Value {
  // From table to table, a number must not gain the quotes that text gets.
  if (from === 'csv') return readCsv(report, readNumbers || to === 'csv');
  const documents = (from === 'json' ? readJson : readYaml)(report);
  const [first] = documents;
  if (first === undefined) throw report.failure('data-empty');
  // Writing a table takes two walks, and parsing twice would cost more than holding the list.
  if (documents.length === 1) return to === 'csv' && isList(first) ? [...first] : first;
  report.warn('data-documents', { documents: documents.length });
  return documents;
}

/** Hands the result to `take` in pieces, each with the share of a list read so far, and returns the warnings. */
export function convertData(
  given: string,
  order: DataOrder,
  take: (piece: string, progress: number) => void,
): Problem[] {
  const text = unwrapped(given);
  const report = new Report(text);
  const value = read(order, report);
  let [piece, written] = ['', 0];

  function flush() {
    written += piece.length;
    report.assertRoomFor(written);
    take(piece, report.reached / text.length);
    piece = '';
  }
  const emit: Emit = (part) => {
    piece += part;
    if (piece.length >= PIECE_LENGTH) flush();
  };

  if (order.to === 'csv') writeCsv(value, emit, report);
  else if (order.to === 'yaml') writeYaml(value, emit);
  else {
    writeJson(value, emit, text.length > LONGEST_INDENTED ? 1 : Infinity);
    emit('\n');
  }
  flush();
  return report.warnings;
}

export function convertText(given: string, order: DataOrder): { text: string; warnings: Problem[] } {
  let text = '';
  const warnings = convertData(given, order, (piece) => (text += piece));
  return { text, warnings };
}

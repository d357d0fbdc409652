import { findHeader, type Header } from './csv-header';
import { kindsOf } from './csv-kinds';
import { CsvRows, type Dialect, type Row } from './csv-rows';

/** A tie goes to the earlier: cells hold commas far more often than they hold tabs or semicolons. */
const SEPARATORS = ['\t', ';', ',', '|'];
/** Excel's way to name the separator. */
const SEPARATOR_LINE = /^\s*sep=([^\r\n" ])(?=[\r\n])/i;
const SAMPLE_ROWS = 200;
/** With a decimal comma, or with commas between its thousands. */
const NUMBER_WITH_COMMAS = /^-?(?:[\d.]+(?:,\d+)?|\d{1,3}(?:,\d{3})+(?:\.\d+)?)$/;

export interface Layout extends Dialect, Header {
  /** Where the header begins. */
  start: number;
  /** The first row above the header, if there is one. */
  title?: string;
  /** The widths of the header and of the first rows under it. */
  widths: number[];
}

function sampleOf(text: string, separator: string, from: number): Row[] {
  const rows = new CsvRows(text, { separator }, from);
  const sample: Row[] = [];
  for (let cells = rows.next(); cells && sample.length < SAMPLE_ROWS; cells = rows.next())
    sample.push(rows.described(cells));
  return sample;
}

/** The longest run of rows that a separator splits, and then, as a fraction, how many it splits alike. */
function fitOf(sample: Row[]): number {
  const rowsOfWidth = new Map<number, number>();
  let [run, longestRun] = [0, 0];
  for (const { width } of sample) {
    run = width > 1 ? run + 1 : 0;
    longestRun = Math.max(longestRun, run);
    if (run > 0) rowsOfWidth.set(width, (rowsOfWidth.get(width) ?? 0) + 1);
  }
  const table = sample.slice(sample.findIndex(({ width }) => width > 1));
  const split = table.filter(({ width }) => width > 1).length;
  const isStray = table.length < sample.length && (longestRun < 2 || split * 2 <= table.length);
  return isStray ? 0 : longestRun + Math.max(0, ...rowsOfWidth.values()) / (SAMPLE_ROWS + 1);
}

/** A spreadsheet that separates with semicolons or tabs saves one column with none, and its commas bare. */
const isColumnOfNumbers = ([header, ...rows]: Row[]) =>
  header?.width === 1 && rows.every(({ cells }) => NUMBER_WITH_COMMAS.test(cells.join()));

function separatorOf(text: string): string {
  const trials = SEPARATORS.map((separator) => ({ separator, fit: fitOf(sampleOf(text, separator, 0)) }));
  const { separator } = trials.reduce((a, b) => (b.fit > a.fit ? b : a), { separator: ',', fit: 0 });
  return separator === ',' && isColumnOfNumbers(sampleOf(text, separator, 0)) ? ';' : separator;
}

/** Finds a table's separator and its header. */
export function layoutOf(text: string): Layout {
  const [declaration = '', separator = separatorOf(text)] = SEPARATOR_LINE.exec(text) ?? [];
  const sample = sampleOf(text, separator, declaration.length);
  const header = findHeader(sample.map((row) => ({ ...row, kinds: kindsOf(row.cells) })));
  const table = sample.slice(header.at);
  const start = table[0]?.start ?? declaration.length;
  const [, ...laterNames] = text.slice(start, table[1]?.start).trimEnd().split(separator);
  return {
    ...header,
    separator,
    start,
    padded: laterNames.length > 0 && laterNames.every((name) => name.startsWith(' ')),
    title: header.at > 0 ? sample[0]?.cells.join(' ') : undefined,
    widths: table.map(({ width }) => width),
  };
}

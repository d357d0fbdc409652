import { findHeader, type SampleRow } from './csv-header';
import { CsvRows, type Dialect } from './csv-rows';

/** A tie goes to the earlier: cells hold commas far more often than they hold tabs or semicolons. */
const SEPARATORS = ['\t', ';', ',', '|'];
/** Excel's way to name the separator. */
const SEPARATOR_LINE = /^\s*sep=([^\r\n" ])(?=[\r\n])/i;
const SAMPLE_ROWS = 200;

interface Layout extends Dialect {
  /** Where the header begins. */
  start: number;
  /** The first row above the header, if there is one. */
  title?: string;
  /** Whether what is above the header may be a table too. */
  followsTable: boolean;
  /** Where a later row begins that may be the real header. */
  rivalStart?: number | undefined;
  /** The widths of the header and of the first rows under it. */
  widths: number[];
}

function sampleOf(text: string, separator: string, from: number): SampleRow[] {
  const rows = new CsvRows(text, { separator }, from);
  const sample: SampleRow[] = [];
  for (let cells = rows.next(); cells && sample.length < SAMPLE_ROWS; cells = rows.next())
    sample.push({ ...rows.described(cells), width: cells.length });
  return sample;
}

/** The longest run of rows that a separator splits, and then, as a fraction, how many it splits alike. */
function fitOf(sample: SampleRow[]): number {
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

/** Finds a table's separator and its header. */
export function layoutOf(text: string): Layout {
  const [declaration = '', declared] = SEPARATOR_LINE.exec(text) ?? [];
  const trial = (separator: string) => {
    const sample = sampleOf(text, separator, declaration.length);
    return { separator, sample, fit: fitOf(sample) };
  };
  const best = (declared ? [declared] : SEPARATORS).map(trial).reduce((a, b) => (b.fit > a.fit ? b : a));
  const { separator, sample } = (declared ?? best.fit > 0) ? best : trial(',');

  const { at: headerAt, followsTable, rival } = findHeader(sample);
  const table = sample.slice(headerAt);
  const start = table[0]?.start ?? declaration.length;
  const [, ...laterNames] = text.slice(start, table[1]?.start).trimEnd().split(separator);
  return {
    separator,
    start,
    padded: laterNames.length > 0 && laterNames.every((name) => name.startsWith(' ')),
    title: headerAt > 0 ? sample[0]?.cells.join(' ') : undefined,
    followsTable,
    rivalStart: rival?.start,
    widths: table.map(({ width }) => width),
  };
}

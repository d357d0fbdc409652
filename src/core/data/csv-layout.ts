import { CsvRows, type Dialect } from './csv-rows';

/** A tie goes to the earlier: cells hold commas far more often than they hold tabs or semicolons. */
const SEPARATORS = ['\t', ';', ',', '|'];
/** Excel's way to name the separator. */
const SEPARATOR_LINE = /^\s*sep=([^\r\n" ])(?=[\r\n])/i;
const SAMPLE_ROWS = 200;
const MOST_TITLE_ROWS = 30;
const FIGURE = /^\s*[-+]?\d[\d\s.,:/-]*$/;

interface SampleRow {
  cells: string[];
  start: number;
  afterGap: boolean;
  span: number;
}

interface Layout extends Dialect {
  /** Where the header begins. */
  start: number;
  /** The first row above the header, if there is one. */
  title?: string;
  /** The widths of the header and of the first rows under it. */
  widths: number[];
}

function sampleOf(text: string, separator: string, from: number): SampleRow[] {
  const rows = new CsvRows(text, { separator }, from);
  const sample: SampleRow[] = [];
  for (let cells = rows.next(); cells && sample.length < SAMPLE_ROWS; cells = rows.next())
    sample.push({ cells, start: rows.start, afterGap: rows.afterGap, span: rows.spanOf(cells) });
  return sample;
}

/** The longest run of rows that a separator splits, and then, as a fraction, how many it splits alike. */
function fitOf(sample: SampleRow[]): number {
  const rowsOfWidth = new Map<number, number>();
  let [run, longestRun] = [0, 0];
  for (const { cells } of sample) {
    run = cells.length > 1 ? run + 1 : 0;
    longestRun = Math.max(longestRun, run);
    if (run > 0) rowsOfWidth.set(cells.length, (rowsOfWidth.get(cells.length) ?? 0) + 1);
  }
  const table = sample.slice(sample.findIndex(({ cells }) => cells.length > 1));
  const split = table.filter(({ cells }) => cells.length > 1).length;
  const isStray = table.length < sample.length && (longestRun < 2 || split * 2 <= table.length);
  return isStray ? 0 : longestRun + Math.max(0, ...rowsOfWidth.values()) / (SAMPLE_ROWS + 1);
}

/** Whether a row is the header, with a title or export details above it, rather than one long row of the table. */
function isHeaderUnderTitle(row: SampleRow, index: number, sample: SampleRow[]): boolean {
  if (index === 0 || index > MOST_TITLE_ROWS) return false;
  const [above, below] = [sample.slice(0, index), sample.slice(index + 1)];
  const widest = Math.max(...above.map(({ span }) => span));
  const wider = below.filter(({ span }) => span > widest).length;
  if (row.span <= widest || wider === 0 || wider * 2 < below.length) return false;

  const names = row.cells.slice(0, row.span);
  const figures = names.filter((name) => FIGURE.test(name)).length;
  const isSetApart = row.afterGap || above.every(({ cells }) => cells.length === 1);
  return isSetApart ? figures < names.length : figures === 0 && (widest === 1 || widest * 2 < row.span);
}

/**
 * Whether the second row is the header though the first has several cells: a title with a comma in it, or the names
 * of groups of columns. Only figures in every row below, and none in this one, show that.
 */
function isHeaderSecond([first, second, ...below]: SampleRow[]): boolean {
  const filled = ({ cells }: SampleRow) => cells.filter(Boolean).length;
  const hasFigure = ({ cells }: SampleRow) => cells.some((cell) => FIGURE.test(cell));
  if (!first || !second || filled(second) < second.span || hasFigure(second)) return false;
  const isTitle = second.afterGap || (first.span < second.span && first.cells[1]?.startsWith(' '));
  const fits = (row: SampleRow) => hasFigure(row) && !row.afterGap && row.span <= second.span;
  return (isTitle === true || 2 * filled(first) <= second.span) && below.length > 0 && below.every(fits);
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

  const headerAt = Math.max(sample.findIndex(isHeaderUnderTitle), isHeaderSecond(sample) ? 1 : 0);
  const table = sample.slice(headerAt);
  const start = table[0]?.start ?? declaration.length;
  const [, ...laterNames] = text.slice(start, table[1]?.start).trimEnd().split(separator);
  return {
    separator,
    start,
    padded: laterNames.length > 0 && laterNames.every((name) => name.startsWith(' ')),
    title: headerAt > 0 ? sample[0]?.cells.join(' ') : undefined,
    widths: table.map(({ cells }) => cells.length),
  };
}

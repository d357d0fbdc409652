// Which of a table's first rows is its header. People and programs put titles, export details and other tables above it.
import type { Row } from './csv-rows';

const MOST_TITLE_ROWS = 30;
const FIGURE = /^\s*[-+]?\d[\d\s.,:/-]*$/;
/** What stands in a column of figures where there is none. */
const NO_VALUE = /^[\s#.?–—-]*(?:n\/?a|nan|null|none|tb[acd]|unknown)?\s*$/i;
/** An export detail is a label and its value. */
const DETAIL_CELLS = 2;

export interface SampleRow extends Row {
  /** The count of its cells, with the blank ones at its end. */
  width: number;
}

const isFigure = (cell = '') => FIGURE.test(cell);
const isValue = (cell = '') => !NO_VALUE.test(cell.trim());
const hasFigure = ({ cells }: Row) => cells.some(isFigure);
const spanOf = ({ cells }: Row) => cells.length;
const trimmed = (row: Row): Row => ({ ...row, cells: row.cells.map((cell) => cell.trim()) });
/** A sentence that its comma splits, or a label with its colon. */
const isProse = ({ cells: [first = '', second = ''] }: Row) => first.endsWith(':') || second.startsWith(' ');

/** Whether a row holds only names, right above one with figures. */
export function looksLikeHeader(row: Row, next: Row | undefined): boolean {
  if (!next || next.afterGap || spanOf(row) < Math.max(2, spanOf(next))) return false;
  return !hasFigure(row) && row.cells.every(isValue) && hasFigure(next);
}

/** Whether a row starts a table that is wider than what is above it, rather than being one long row. */
function startsWiderTable(row: SampleRow, index: number, sample: SampleRow[]): boolean {
  if (index === 0) return false;
  const [above, below] = [sample.slice(0, index), sample.slice(index + 1)];
  const widest = Math.max(...above.map(spanOf));
  const wider = below.filter((other) => spanOf(other) > widest).length;
  if (spanOf(row) <= widest || wider === 0 || wider * 2 < below.length) return false;
  const figures = row.cells.filter(isFigure).length;
  const isSetApart = row.afterGap || above.every(({ width }) => width === 1);
  return isSetApart ? figures < spanOf(row) : figures === 0 && (widest === 1 || widest * 2 < spanOf(row));
}

/**
 * Whether the second row is the header though the first has several cells: a title with a comma in it, or the names
 * of groups of columns. Only figures in every row below, and none in this one, show that.
 */
function isHeaderSecond([first, second, ...below]: Row[]): boolean {
  const filled = ({ cells }: Row) => cells.filter(Boolean).length;
  if (!first || !second || filled(second) < spanOf(second) || hasFigure(second)) return false;
  const isTitle = second.afterGap || (spanOf(first) < spanOf(second) && isProse(first));
  const fits = (row: Row) => hasFigure(row) && !row.afterGap && spanOf(row) <= spanOf(second);
  return (isTitle || 2 * filled(first) <= spanOf(second)) && below.length > 0 && below.every(fits);
}

/** The runs of rows that follow one another and are equally wide. */
function runsIn(rows: Row[]): Row[][] {
  const starts = rows.flatMap((row, at) =>
    row.afterGap || spanOf(row) !== rows[at - 1]?.cells.length ? [at] : [],
  );
  return starts.map((start, at) => rows.slice(start, starts[at + 1]));
}

/** A table of two columns has a name above values of one kind. Export details have values of any kind throughout. */
function isTable([first, ...below]: Row[]): boolean {
  if (!first || below.length === 0 || spanOf(first) < DETAIL_CELLS || isProse(first)) return false;
  const values = below.map(({ cells }) => cells[1]).filter(isValue);
  return spanOf(first) > DETAIL_CELLS || (!hasFigure(first) && new Set(values.map(isFigure)).size < 2);
}

const holdsTable = (rows: Row[]) => runsIn(rows).some(isTable);

/** A header under export details that are as wide as its table. Words in a row of figures can look the same. */
function headerUnderDetails(rows: SampleRow[]): { at: number; isSure: boolean } | undefined {
  const at = rows
    .slice(0, MOST_TITLE_ROWS)
    .findIndex((row, index) => index > 0 && !isProse(row) && startsFigures(row, rows.slice(index + 1)));
  const [first, row, last] = [rows[0], rows[at], rows[at - 1]];
  if (!first || !row || !last) return undefined;
  const [above, below] = [rows.slice(0, at), rows.slice(at + 1)];
  const isLabelled = ({ cells }: Row) => !isFigure(cells[0]);
  if (!above.every(isLabelled)) return undefined;
  const labelsEnd = below.filter(isLabelled).length * 2 < below.length;
  const startsAsDetail = hasFigure(first) || first.cells[0]?.endsWith(':');
  if (startsAsDetail && spanOf(first) === DETAIL_CELLS && !holdsTable(above))
    return { at, isSure: row.afterGap || labelsEnd };
  return labelsEnd && hasFigure(last) ? { at, isSure: false } : undefined;
}

/** Details can hold a row of words too, so the header is the last such row before the figures. */
function startsFigures(row: Row, below: Row[]): boolean {
  const later = row.afterGap ? [] : below.slice(0, MOST_TITLE_ROWS);
  return looksLikeHeader(row, below[0]) && !later.some((other, at) => looksLikeHeader(other, below[at + 1]));
}

interface Header {
  at: number;
  /** Whether what is above it may be a table too, which must not be left out as a title is. */
  followsTable: boolean;
  /** A later row that may be the real one. */
  rival?: SampleRow | undefined;
}

export function findHeader(sample: SampleRow[]): Header {
  const wider = sample.findIndex((row, at) => at <= MOST_TITLE_ROWS && startsWiderTable(row, at, sample));
  const at = Math.max(wider, isHeaderSecond(sample) ? 1 : 0);
  const isPadded = sample[at]?.cells[1]?.startsWith(' ');
  const followsTable = holdsTable(sample.slice(0, at).map((row) => (isPadded ? trimmed(row) : row)));
  const later = headerUnderDetails(sample.slice(at));
  if (later?.isSure) return { at: at + later.at, followsTable };
  return { at, followsTable, rival: later && sample[at + later.at] };
}

// Which of a table's first rows is its header. People and programs put titles, export details and other tables above it.
import { areNames, isFigure, type Kind } from './csv-kinds';
import type { Row } from './csv-rows';

const MOST_TITLE_ROWS = 30;
/** An export detail is a label and its value. */
const DETAIL_CELLS = 2;
/** A label with its colon, or a program's comment. */
const LABEL = /[:：]\s*$|^#.*:/;

interface SampleRow extends Row {
  kinds: Kind[];
}

/** A row that may be the header, and those around it. */
interface Candidate {
  above: SampleRow[];
  row: SampleRow;
  below: SampleRow[];
}

const spanOf = ({ cells }: Row) => cells.length;
const hasFigure = ({ kinds }: SampleRow) => kinds.some(isFigure);
const isLabelled = ({ cells: [first = '', second = ''] }: Row) => LABEL.test(first) && !LABEL.test(second);
/** A sentence that its comma splits. */
const isProse = ({ cells: [, second = ''] }: Row) => second.startsWith(' ');

const candidatesIn = (rows: SampleRow[]): Candidate[] =>
  rows.slice(1, MOST_TITLE_ROWS + 1).map((row, before) => ({
    above: rows.slice(0, before + 1),
    row,
    below: rows.slice(before + 2),
  }));

const kindsIn = (rows: SampleRow[], column: number) =>
  rows
    .slice(0, MOST_TITLE_ROWS)
    .map(({ kinds }) => kinds[column] ?? 'blank')
    .filter((kind) => kind !== 'blank');

/** The columns in which a row of names has only figures under it. */
function figureColumns({ row, below }: Candidate): number[] {
  if (!areNames(row.kinds) || isLabelled(row)) return [];
  return [...row.kinds.keys()].filter((column) => {
    const kinds = kindsIn(below, column);
    return kinds.length > 0 && kinds.every(isFigure);
  });
}

const headsFigures = (candidate: Candidate) => figureColumns(candidate).length > 0;

/** Whether a row starts a table that is wider than what is above it, rather than being one long row. */
function startsWiderTable({ above, row, below }: Candidate): boolean {
  const widest = Math.max(...above.map(spanOf));
  const wider = below.filter((other) => spanOf(other) > widest).length;
  if (spanOf(row) <= widest || wider === 0 || wider * 2 < below.length) return false;
  const isSetApart = row.afterGap || above.every(({ width }) => width === 1);
  return isSetApart
    ? !row.kinds.every(isFigure)
    : !hasFigure(row) && (widest === 1 || widest * 2 < spanOf(row));
}

/** Whether a row of names has only titles above it, in any cell, or the names of groups of columns. */
function standsUnderTitles(candidate: Candidate): boolean {
  const { above, row, below } = candidate;
  if (!headsFigures(candidate)) {
    const fitsMost = 2 * below.filter(({ width }) => width >= spanOf(row)).length > below.length;
    const isNamed = areNames(row.kinds) && row.filled > DETAIL_CELLS;
    return fitsMost && isNamed && above.every((title) => title.filled === 1);
  }
  const isSetApart = above.length === 1 && row.afterGap && !below.some(({ afterGap }) => afterGap);
  const isTitle = (title: Row) =>
    2 * title.filled <= spanOf(row) || (spanOf(title) < spanOf(row) && isProse(title));
  return isSetApart || above.every(isTitle);
}

/** The runs of rows that follow one another and are equally wide. */
function runsIn(rows: SampleRow[]): SampleRow[][] {
  const starts = rows.flatMap((row, at) =>
    row.afterGap || spanOf(row) !== rows[at - 1]?.cells.length ? [at] : [],
  );
  return starts.map((start, at) => rows.slice(start, starts[at + 1]));
}

/** A table of two columns has a name above values of one kind. Export details have values of any kind throughout. */
function isTable([first, ...below]: SampleRow[], isPadded: boolean): boolean {
  if (!first || below.length === 0 || isLabelled(first) || (isProse(first) && !isPadded)) return false;
  if (spanOf(first) !== DETAIL_CELLS) return spanOf(first) > DETAIL_CELLS;
  const isNamed = !hasFigure(first) && !/\d\d/.test(first.cells.join());
  return isNamed && new Set(kindsIn(below, 1).map(isFigure)).size < 2;
}

const followsTable = ({ above, row }: Candidate) => runsIn(above).some((run) => isTable(run, isProse(row)));

/** Years name columns, and so do figures side by side: days, weeks, sizes. Any other figure is a detail's value. */
function isDetail(row: SampleRow): boolean {
  const [, value, next] = row.kinds;
  return isLabelled(row) || (isFigure(value) && value !== 'year' && !isFigure(next));
}

type Finding = Candidate & { isSure: boolean };

/** A header between export details and columns of figures. Words in a row of figures can look the same. */
function aboveFigures(first: SampleRow, candidate: Candidate): Finding | undefined {
  const { above, row, below } = candidate;
  const changed = figureColumns(candidate).filter(
    (column) => !kindsIn(above, column).some((kind) => kindsIn(below, column).includes(kind)),
  );
  const isSetApart = changed.includes(0) || (row.afterGap && !below[0]?.afterGap);
  const isSure = isDetail(first)
    ? isSetApart ||
      above.length === 1 ||
      (changed.length > 0 && above.every((detail) => isLabelled(detail) || hasFigure(detail)))
    : isSetApart && hasFigure(first) && !followsTable(candidate);
  const outnumbersDetails = spanOf(row) === DETAIL_CELLS && below.length >= above.length;
  return isSure || isDetail(first) || changed.length > 0 || outnumbersDetails
    ? { ...candidate, isSure }
    : undefined;
}

/** A header between export details and a table of words, which only the details can show. */
function aboveWords(first: SampleRow, candidates: Candidate[]): Finding | undefined {
  if (!isDetail(first) || spanOf(first) !== DETAIL_CELLS) return undefined;
  const named = candidates.filter(({ row }) => areNames(row.kinds) && !isLabelled(row));
  const found = named.find(({ row }) => row.afterGap) ?? named[0];
  const isUnderAccount = found?.above.length === 1 && first.kinds.includes('code');
  return found && { ...found, isSure: found.row.afterGap || isUnderAccount };
}

/** A header under export details that are as wide as its table. Each detail starts with a label. */
function underDetails(rows: SampleRow[]): Finding | undefined {
  const [first] = rows;
  const candidates = candidatesIn(rows).filter(({ above }) => !kindsIn(above, 0).some(isFigure));
  const heading = candidates.find(headsFigures);
  return first && (heading ? aboveFigures(first, heading) : aboveWords(first, candidates));
}

/** Whether a first row has figures just where the next has them. No header has both a date and an amount there. */
function likenessOf([first, next]: SampleRow[]): Header['isRow'] {
  if (!first || !next || !hasFigure(first)) return 'no';
  const figures = first.kinds.filter(isFigure);
  const isAlike = first.kinds.every((kind, column) => {
    const under = next.kinds[column] ?? 'blank';
    if (kind === 'blank' || under === 'blank') return column > 0;
    return kind === 'year' || kind === 'date' ? under === kind : isFigure(under) === isFigure(kind);
  });
  const countsColumns = /(?:^|,)(?:0,1|1,2)(?:,|$)/.test(first.cells.join());
  if (!isAlike || countsColumns) return 'no';
  return figures.includes('date') && figures.some((kind) => kind !== 'date') ? 'yes' : 'perhaps';
}

export interface Header {
  at: number;
  /** Whether it is a row like the others, of a table that has no header. */
  isRow: 'yes' | 'perhaps' | 'no';
  /** Whether what is above it may be a table too, which must not be left out as a title is. */
  followsTable: boolean;
  /** Where a later row begins that may be the real one. */
  rivalStart: number | undefined;
}

export function findHeader(sample: SampleRow[]): Header {
  const candidates = candidatesIn(sample);
  const titled = candidates.find(standsUnderTitles) ?? candidates.find(startsWiderTable);
  const titles = titled?.above.length ?? 0;
  const later = underDetails(sample.slice(titles));
  const at = titles + (later?.isSure ? later.above.length : 0);
  return {
    at,
    isRow: later ? 'no' : likenessOf(sample.slice(at)),
    followsTable: titled !== undefined && followsTable(titled),
    rivalStart: later?.isSure === false ? later.row.start : undefined,
  };
}

import { areNames, isFigure, kindsOf } from './csv-kinds';
import { type Layout, layoutOf } from './csv-layout';
import { CsvRows, type Row } from './csv-rows';
import { distinctNames } from './names';
import type { Report } from './report';
import { isEmpty, JSON_NUMBER, type List, Mapping, Numeral, type Scalar } from './value';

function typed(cell: string): Scalar {
  if (cell === 'true' || cell === 'false') return cell === 'true';
  return JSON_NUMBER.test(cell) ? new Numeral(cell) : cell;
}

/** Changes each cell of the latest row that was not in quotes. */
function mapBare<T>(rows: CsvRows, cells: string[], change: (cell: string) => T): (T | string)[] {
  const changed: (T | string)[] = cells.map(change);
  for (const column of rows.quoted) if (column < cells.length) changed[column] = cells[column] ?? '';
  return changed;
}

function nextRow(rows: CsvRows, report: Report): string[] | null {
  const cells = rows.next();
  if (rows.flaw) throw report.failure(rows.flaw.code, {}, rows.flaw.at);
  report.reached = rows.position;
  return cells;
}

const unnamed = (index: number) => `column_${index + 1}`;

/** A name for each of `width` columns, where the header may have none. */
function namesOf(header: string[], width: number, report: Report, at: number): string[] {
  const names = Array.from({ length: width }, (_, index) => {
    if (header[index]) return header[index];
    const name = unnamed(index);
    report.warn('csv-unnamed', { column: index + 1, name }, at);
    return name;
  });
  return distinctNames(names, report);
}

/** Whether a row holds only names, right above one with figures. */
const looksLikeHeader = ({ cells }: Row, next: Row) =>
  !next.afterGap &&
  cells.length >= next.cells.length &&
  areNames(kindsOf(cells)) &&
  kindsOf(next.cells).some(isFigure);

/** Returns the function that is shown each row, and warns of a further table: after an empty row, or joined on. */
function headerWatch(columns: string[], rows: CsvRows, report: Report): (cells: string[]) => void {
  let suspect: Row | undefined;
  return (cells) => {
    if (suspect && looksLikeHeader(suspect, rows.described(cells)))
      report.warn('csv-second-header', {}, suspect.start);
    if (cells[1] && cells[1] === columns[1] && cells.join().trim() === columns.join())
      report.warn('csv-second-header', {}, rows.start);
    suspect = rows.afterGap ? rows.described(cells) : undefined;
  };
}

/** The names of the columns, and where the rows under them begin. */
function readHeader(layout: Layout, report: Report): { columns: string[]; rowsStart: number } {
  const { start, title, rivalStart, isRow } = layout;
  const top = new CsvRows(report.text, layout, start);
  const written = nextRow(top, report);
  if (!written) throw report.failure('data-empty');
  if (layout.followsTable) throw report.failure('csv-second-header', {}, start);
  if (rivalStart) report.warn('csv-second-header', {}, rivalStart);
  if (title !== undefined) report.warn('csv-title', { title }, start);
  if (layout.padded) report.warn('csv-spaces');
  if (isRow === 'yes') {
    report.warn('csv-no-header', { name: unnamed(0) }, start);
    return { columns: written.map((_, index) => unnamed(index)), rowsStart: start };
  }

  const header = mapBare(top, written, (name) => name.trim());
  if (header.join() !== written.join()) report.warn('csv-spaces');
  if (isRow === 'perhaps') report.warn('csv-odd-header', { header: header.join(', ') }, start);
  return { columns: namesOf(header, top.spanOf(header), report, start), rowsStart: top.position };
}

/** A table as a list of its rows. Every cell is text, unless `readNumbers` is set and it is plainly not. */
export function readCsv(report: Report, readNumbers: boolean): List {
  const { text } = report;
  const layout = layoutOf(text);
  const { columns, rowsStart } = readHeader(layout, report);

  function fitted(cells: string[], rows: CsvRows): string[] {
    if (cells.length < columns.length) {
      report.warn('csv-short-row', {}, rows.start);
      return columns.slice(0, cells.length);
    }
    cells.length = Math.max(columns.length, rows.spanOf(cells));
    return cells.length > columns.length ? namesOf(columns, cells.length, report, rows.start) : columns;
  }

  const table: List = {
    *[Symbol.iterator]() {
      const rows = new CsvRows(text, layout, rowsStart);
      const watch = headerWatch(columns, rows, report);
      for (let cells = nextRow(rows, report); cells; cells = nextRow(rows, report)) {
        watch(cells);
        const names = cells.length === columns.length ? columns : fitted(cells, rows);
        yield new Mapping(names, readNumbers ? mapBare(rows, cells, typed) : cells);
      }
    },
  };
  if (isEmpty(table)) report.warn('csv-no-rows', { header: columns.join(', ') });
  return table;
}

import { distinctNames } from './names';
import type { Report } from './report';
import { type Emit, isEmpty, isList, isScalar, type List, Mapping, type Value } from './value';
import { compactJson } from './write-json';

/** With none of the separators, and nothing that a reader would take for layout at either end. */
const NEEDS_NO_QUOTES = /^(?!\s|sep=|```)[^",;|\t\r\n]+$(?<!\s)/i;
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠][^])/;
/** With any country's marks. A spreadsheet has nothing to run in it. */
const SIGNED_NUMBER = /^ *[+-](?:\d|[.,]\d)[\d.,\u00a0\u202f]*(?:e[+-]?\d+)?%? *$/i;
const LOOKALIKE = /^(?:[+-]?\d+(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false)$/;
const HALF_A_CHARACTER = /\p{Cs}/u;

const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

function textCell(text: string, report: Report): string {
  if (FORMULA.test(text) && !SIGNED_NUMBER.test(text)) {
    report.warn('csv-formula', { text });
    return textCell(`'${text}`, report);
  }
  return NEEDS_NO_QUOTES.test(text) ? text : quoted(text);
}

function cellOf(value: Value | undefined, report: Report): string {
  if (value === null || value === undefined) {
    report.warn('csv-nulls');
    return '';
  }
  if (typeof value === 'string') {
    if (!LOOKALIKE.test(value)) return textCell(value, report);
    report.warn('csv-lookalike', { text: value });
    return quoted(value);
  }
  if (isScalar(value)) return compactJson(value);
  report.warn('csv-nested');
  return quoted(compactJson(value));
}

/** A row with nothing in it gets a pair of quotes, or readers would skip it. */
function lineOf(cells: string[], report: Report): string {
  const line = cells.join(',');
  if (HALF_A_CHARACTER.test(line)) report.warn('csv-broken-text');
  return `${cells.some(Boolean) ? '' : '""'}${line}\r\n`;
}

function every(list: List, test: (item: Value) => boolean): boolean {
  for (const item of list) if (!test(item)) return false;
  return true;
}

const isRecords = (value: Value): value is List =>
  isList(value) && !isEmpty(value) && every(value, (item) => item instanceof Mapping);

/** A mapping around one list of records, as a web service answers, gives a row for each record. */
function rowsOf(root: Value): List {
  if (!(root instanceof Mapping)) return isList(root) ? root : [root];
  const [records, ...others] = root.values.filter(isRecords);
  if (!records || others.length > 0) return [root];
  return {
    *[Symbol.iterator]() {
      for (const record of records) {
        const values = root.values.map((value) => (value === records ? record : value));
        yield new Mapping(root.names, values);
      }
    },
  };
}

/** One place in the rows' nesting. It becomes a column when a value is first found there. */
class Place {
  column?: number;
  private readonly inner = new Map<string, Place>();

  constructor(readonly path: string[]) {}

  at(name: string): Place {
    let place = this.inner.get(name);
    if (!place) this.inner.set(name, (place = new Place([...this.path, name])));
    return place;
  }
}

function writeRecords(rows: List, emit: Emit, report: Report) {
  const top = new Place([]);
  const header: string[] = [];

  function spread(value: Value, place: Place, cells: Value[]) {
    if (value instanceof Mapping && (place === top || !isEmpty(value))) {
      if (place !== top) report.warn('csv-nested');
      return value.forEach((name, inner) => spread(inner, place.at(name), cells));
    }
    place.column ??= header.push(place === top ? 'value' : place.path.join('.')) - 1;
    cells[place.column] = value;
  }

  let count = 0;
  for (const row of rows) {
    spread(row, top, []);
    report.assertRoomFor(++count * header.length);
  }
  emit(
    lineOf(
      distinctNames(header, report).map((name) => textCell(name, report)),
      report,
    ),
  );
  for (const row of rows) {
    const cells: Value[] = [];
    spread(row, top, cells);
    emit(
      lineOf(
        header.map((_, column) => cellOf(cells[column], report)),
        report,
      ),
    );
  }
}

export function writeCsv(root: Value, emit: Emit, report: Report): void {
  const rows = rowsOf(root);
  if (isEmpty(rows)) throw report.failure('data-empty');
  if (!every(rows, isList)) return writeRecords(rows, emit, report);
  for (const row of rows as Iterable<List>)
    emit(
      lineOf(
        Array.from(row, (value) => cellOf(value, report)),
        report,
      ),
    );
}

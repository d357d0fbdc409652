const QUOTE = 0x22;
const SPACE = 0x20;
const TAB = 0x09;
const LF = 0x0a;
const CR = 0x0d;

export interface Dialect {
  separator: string;
  /** Whether spaces after a separator are layout rather than part of the cell. */
  padded?: boolean;
}

export interface Row {
  /** Without the blank ones at its end. */
  cells: string[];
  /** The count of its cells, with the blank ones at its end. */
  width: number;
  /** How many of them hold something, if only a pair of quotes. */
  filled: number;
  start: number;
  afterGap: boolean;
}

/**
 * Reads CSV row by row. papaparse takes one kind of line end for a whole file and splits a quoted cell that has a
 * space before it, and so misreads both without an error.
 */
export class CsvRows {
  /** Where the latest row began. */
  start = 0;
  /** The columns of the latest row that were in quotes. */
  quoted: number[] = [];
  /** Whether empty rows came before the latest row. */
  afterGap = false;
  /** Why reading stopped short of the end. */
  flaw?: { code: 'data-unclosed' | 'csv-after-quote'; at: number };
  private readonly separator: number;
  private readonly padded: boolean;

  constructor(
    private readonly text: string,
    { separator, padded = false }: Dialect,
    public position = 0,
  ) {
    this.separator = separator.charCodeAt(0);
    this.padded = padded;
  }

  /** The next row that is not empty. A cell in quotes is a value, even with nothing between them. */
  next(): string[] | null {
    this.afterGap = false;
    while (this.position < this.text.length) {
      const cells = this.row();
      if (this.flaw) return null;
      if (this.quoted.length > 0 || cells.some((cell) => cell.trim())) return cells;
      this.afterGap = true;
    }
    return null;
  }

  /** The latest row's width without the blank cells at its end, with which a spreadsheet pads it. */
  spanOf(cells: string[]): number {
    const quoted = new Set(this.quoted);
    const isBlank = (column: number) => !(quoted.has(column) ? cells[column] : cells[column]?.trim());
    let span = cells.length;
    while (span > 1 && isBlank(span - 1)) span -= 1;
    return span;
  }

  /** The latest row, with where it stands. */
  described(cells: string[]): Row {
    const { start, afterGap } = this;
    const quoted = new Set(this.quoted);
    const filled = cells.filter((cell, column) => cell || quoted.has(column)).length;
    return { cells: cells.slice(0, this.spanOf(cells)), width: cells.length, filled, start, afterGap };
  }

  private row(): string[] {
    const cells: string[] = [];
    this.start = this.position;
    this.quoted = [];
    let stop: number;
    do {
      cells.push(this.cell(cells.length));
      stop = this.codeAt(this.position++);
    } while (stop === this.separator);
    if (stop === CR && this.codeAt(this.position) === LF) this.position += 1;
    return cells;
  }

  private cell(column: number): string {
    const first = this.afterSpaces(this.position);
    const content = this.codeAt(first) === QUOTE ? this.quotedCell(first) : null;
    if (content !== null) {
      this.quoted.push(column);
      return content;
    }
    const start = this.padded ? first : this.position;
    this.position = this.cellEnd(first);
    return this.text.slice(start, this.position);
  }

  private quotedCell(opening: number): string | null {
    const { text } = this;
    const firstQuote = text.indexOf('"', opening + 1);
    let closing = firstQuote;
    while (closing >= 0 && this.codeAt(closing + 1) === QUOTE) closing = text.indexOf('"', closing + 2);
    const end = this.afterSpaces(closing + 1);
    if (closing >= 0 && this.cellEnd(end) === end) {
      this.position = end;
      const content = text.slice(opening + 1, closing);
      return closing === firstQuote ? content : content.replaceAll('""', '"');
    }
    // A quote that does not enclose the cell is an ordinary character after a space. So is a pair of them between
    // tabs, where many programs quote nothing.
    const isPair = this.separator === TAB && closing >= 0 && !/[\t\r\n]/.test(text.slice(opening, closing));
    if (opening === this.position && !isPair)
      this.flaw ??= { code: closing < 0 ? 'data-unclosed' : 'csv-after-quote', at: opening };
    return null;
  }

  private afterSpaces(start: number): number {
    let at = start;
    while (this.codeAt(at) === SPACE) at += 1;
    return at;
  }

  private cellEnd(start: number): number {
    const { text, separator } = this;
    for (let at = start; at < text.length; at += 1) {
      const code = text.charCodeAt(at);
      if (code === separator || code === LF || code === CR) return at;
    }
    return text.length;
  }

  private codeAt(at: number): number {
    return at < this.text.length ? this.text.charCodeAt(at) : LF;
  }
}

import { numberSuffix } from '../formats/file-name';
import { inAscii } from '../numbers/digits';
import { Failure } from '../problems';

/** The `split` option's value for an output a page. */
export const EACH_PAGE = 'each';

const DASH = /\s*(?:[\p{Pd}−~ー]+|\.{2,3})\s*/gu;
const SEPARATOR = /[\s,;、،؛]+/;
const RANGE = /^(\d*)(-?)(\d*)$/;

/** Pages count from 1, and both ends are included. */
export interface PageRange {
  first: number;
  last: number;
}

/** Reads "1-3, 7, 9-" for a document of `count` pages. */
export function readRanges(text: string, count: number): PageRange[] {
  const parts = inAscii(text).replace(DASH, '-').split(SEPARATOR).filter(Boolean);
  if (parts.length === 0) throw new Failure('bad-page-range', { range: text });
  return parts.map((part) => readRange(part, count));
}

function readRange(range: string, count: number): PageRange {
  const [, from, dash, to] = RANGE.exec(range) ?? [];
  if (!from && !to) throw new Failure('bad-page-range', { range });
  const first = from ? Number(from) : 1;
  const openEnd = dash ? count : first;
  const last = to ? Number(to) : openEnd;
  const missing = [first, last].find((page) => page < 1 || page > count);
  if (missing !== undefined) throw new Failure('no-such-page', { page: missing, count });
  if (first > last) throw new Failure('bad-page-range', { range });
  return { first, last };
}

export function pagesIn({ first, last }: PageRange): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The pages that the `pages` option names, once each and in the document's order. Without it, all. */
export function chosenPages(text: string | undefined, count: number): number[] {
  const ranges = text?.trim() ? readRanges(text, count) : [{ first: 1, last: count }];
  return [...new Set(ranges.flatMap(pagesIn))].sort((a, b) => a - b);
}

/** The outputs that the `split` option names. */
export function splitParts(text: string, count: number): PageRange[] {
  if (text.trim().toLowerCase() !== EACH_PAGE) return readRanges(text, count);
  return chosenPages(undefined, count).map((page) => ({ first: page, last: page }));
}

/** "-03" or "-03-12". */
export function suffixOf({ first, last }: PageRange, count: number): string {
  const ends = first === last ? [first] : [first, last];
  return ends.map((page) => numberSuffix(page, count)).join('');
}

export const writeRanges = (ranges: PageRange[]): string =>
  ranges.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');

/** "1-3, 7" for pages that are in order. */
export function writePages(pages: number[]): string {
  const ranges: PageRange[] = [];
  for (const page of pages) {
    const range = ranges.at(-1);
    if (range?.last === page - 1) range.last = page;
    else ranges.push({ first: page, last: page });
  }
  return writeRanges(ranges);
}

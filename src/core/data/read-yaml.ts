import type { Report } from './report';
import { isList, type List, type Value } from './value';
import { YamlBuilder } from './yaml-builder';

/** The parser's events take twenty times the memory of their text, so a list is given to it in parts. */
const PART_LENGTH = 32_000;
const ITEM = /(?:^|\n)-[ \t\r\n]/g;
/** What may stand above a list: comments, empty lines and the mark of a document's start. */
const PREAMBLE_LINE = /^(?:---|\s*(?:#.*)?)\r?$/;
/** Something at the margin that is neither an item nor a comment. */
const OTHER_AT_MARGIN = /[\r\n](?:[^- \t\r\n#]|-[^ \t\r\n])/;

function nextItem(text: string, from: number): number {
  ITEM.lastIndex = from;
  return ITEM.test(text) ? ITEM.lastIndex - '- '.length : text.length;
}

/** Whatever is inside an item is indented, so a dash at the margin of such a text always starts the next. */
function isOneList(text: string): boolean {
  const first = nextItem(text, 0);
  if (first >= Math.min(text.length, PART_LENGTH) || OTHER_AT_MARGIN.test(text.slice(first))) return false;
  const preamble = text.slice(0, first).split('\n');
  return preamble.every((line) => PREAMBLE_LINE.test(line));
}

const listIn = (report: Report): List => ({
  *[Symbol.iterator]() {
    const { text } = report;
    const builder = new YamlBuilder(report);
    for (let start = 0, end; start < text.length; start = end) {
      report.reached = end = nextItem(text, start + PART_LENGTH);
      for (const items of builder.documentsIn(report.part(start, end)).filter(isList)) yield* items;
    }
  },
});

/** Each document of the text, with its aliases and merges resolved. */
export function readYaml(report: Report): Value[] {
  return isOneList(report.text) ? [listIn(report)] : new YamlBuilder(report).documentsIn(report);
}

import { layoutOf } from './csv-layout';

export type DataFormat = 'csv' | 'json' | 'yaml';

/** How much of a text's start tells its format. */
export const SNIFFED_LENGTH = 16_000;
const SNIFFED_LINES = 5;
/** The share of rows that must be as wide as the first. */
const ROWS_ALIKE_IN_A_TABLE = 0.8;

const OPENING_FENCE = /^(\s*)```[\w-]*(?=[\r\n])/;
const LEADING_COMMENTS = /^(?:\s*(?:\/\/.*|\/\*[^]*?\*\/))+/;
const JSON_START = /^\s*(?:\{\s*["}]|\[\s*(?:[[\]{"]|(?:-?\d[\d.e+-]*|true|false|null)\s*(?:[,\]]|$)))/i;
const YAML_MARKER = /^(?:---(?:\s|$)|%YAML )/;
const YAML_LINE = /^(?:\s|-(?:\s|$)|(?:"[^"]*"|'[^']*'|[^,;\t"]+):(?:\s|$))/;

/** Takes off a byte-order mark, and the code fence of text copied from a chat. Lines keep their numbers. */
export function unwrapped(text: string): string {
  const bare = text.startsWith('\ufeff') ? text.slice(1) : text;
  return OPENING_FENCE.test(bare) ? bare.replace(OPENING_FENCE, '$1').replace(/([\r\n])```\s*$/, '$1') : bare;
}

const headOf = (text: string) => unwrapped(text.slice(0, SNIFFED_LENGTH));

const firstLines = (head: string) =>
  head
    .split(/[\r\n]+/)
    .filter((line) => !/^\s*(?:#|$)/.test(line))
    .slice(0, SNIFFED_LINES);

export const startsAsJson = (text: string): boolean =>
  JSON_START.test(headOf(text).replace(LEADING_COMMENTS, ''));

function isYaml(lines: string[]): boolean {
  const [first = ''] = lines;
  const fits = (line: string) => YAML_LINE.test(line) || YAML_MARKER.test(line);
  return YAML_MARKER.test(first) || (fits(first.trimStart()) && lines.every(fits));
}

function isTable(head: string): boolean {
  const [header = 0, ...rows] = layoutOf(head).widths;
  return (
    header > 1 &&
    rows.length > 0 &&
    rows.filter((width) => width === header).length >= ROWS_ALIKE_IN_A_TABLE * rows.length
  );
}

/** The format that a text is plainly in, if any. */
export function sniff(text: string): DataFormat | null {
  if (startsAsJson(text)) return 'json';
  const head = headOf(text);
  const lines = firstLines(head);
  if (lines.length > 1 && isYaml(lines)) return 'yaml';
  return isTable(head) ? 'csv' : null;
}

/** The likeliest format of text that is known to be data, and may be half typed. */
export function guessFormat(text: string): DataFormat {
  const head = headOf(text);
  return sniff(text) ?? (/^\s*[[{]/.test(head) ? 'json' : isYaml(firstLines(head)) ? 'yaml' : 'csv');
}

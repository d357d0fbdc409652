// The package's main file hides its `require` calls from Metro, so a phone would not find its parts.
import { type JSONVisitor, printParseErrorCode, visit } from 'jsonc-parser/lib/esm/main.js';
import { LIMITS } from '../limits';
import { distinctNames, nameSharer } from './names';
import type { Report } from './report';
import { Mapping, Numeral, type Value } from './value';

const UNCLOSED = ['UnexpectedEndOfString', 'UnexpectedEndOfComment'];
const BAD_TEXT = ['InvalidUnicode', 'InvalidEscapeCharacter', 'InvalidCharacter'];

/** Each top-level value: one, or many in JSON Lines. Comments and a comma after a last item are let pass. */
export function readJson(report: Report): Value[] {
  const { text } = report;
  const shared = nameSharer((names) => distinctNames(names, report));
  /** Those of every open object and list, outermost first. Each is cut out when it closes, with no room to spare. */
  const [names, values]: [string[], Value[]] = [[], []];
  /** Where the values of each open one begin. */
  const open: number[] = [];
  let start = 0;
  let next: number | null = 0;

  function begin(offset: number) {
    if (open.push(values.length) > LIMITS.dataDepth)
      throw report.failure('data-too-deep', { limit: LIMITS.dataDepth }, start + offset);
  }

  const end = () => values.splice(open.pop() ?? 0);

  function endObject() {
    const own = end();
    values.push(new Mapping(shared(names.splice(names.length - own.length), open.length), own));
  }

  function failureOf(error: string, at: number, length: number) {
    if (length === 0) return report.failure('data-unclosed', {}, text.trimEnd().length);
    if (UNCLOSED.includes(error)) return report.failure('data-unclosed', {}, at);
    if (BAD_TEXT.includes(error)) return report.failure('json-bad-text', {}, at);
    return report.failure('json-unexpected', { found: text.slice(at, at + length) }, at);
  }

  const visitor: JSONVisitor = {
    onObjectBegin: begin,
    onArrayBegin: begin,
    onObjectProperty: (name) => names.push(name),
    onObjectEnd: endObject,
    onArrayEnd: () => values.push(end()),
    onLiteralValue(value: null | boolean | string | number, offset, length) {
      const at = start + offset;
      values.push(typeof value === 'number' ? new Numeral(text.slice(at, at + length)) : value);
    },
    onComment: (offset) => report.warn('data-comments', {}, start + offset),
    onError(code, offset, length) {
      const error = printParseErrorCode(code);
      const at = start + offset;
      const startsAnother = /[\r\n]/.test(text.charAt(at - 1)) || /[{[]/.test(text.charAt(at));
      if (error !== 'EndOfFileExpected' || !startsAnother) throw failureOf(error, at, length);
      next = at;
    },
  };

  while (next !== null) {
    [start, next] = [next, null];
    visit(text.slice(start), visitor, { allowTrailingComma: true, allowEmptyContent: true });
  }
  return values;
}

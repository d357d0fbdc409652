import { type Event, EVENT_ID, parseEvents, SCALAR_STYLE, YAMLException } from 'js-yaml';
import { LIMITS } from '../limits';
import type { Failure } from '../problems';
import type { Report } from './report';

/** The parser counts scalars and its own trial steps as levels. The exact limit is held as values are built. */
const PARSER_DEPTH = 2 * LIMITS.dataDepth;
/** Web pages put these where YAML needs spaces: in the indentation, and after a dash or a key. */
const MISPLACED_NO_BREAK_SPACE = /^ *(?:-|(?:- )?[\w.-]+:)?\u00a0/gm;

function failureOf({ reason, mark }: YAMLException, report: Report): Failure {
  const { text } = report;
  const at = Math.min(mark?.position ?? 0, text.trimEnd().length);
  if (reason.includes('maxDepth')) return report.failure('data-too-deep', { limit: LIMITS.dataDepth }, at);
  if (reason.startsWith('unexpected end')) return report.failure('data-unclosed', {}, at);
  assertPlainSpaces(text, [], report);
  const line = text.slice(at - (mark?.column ?? 0), at + 1);
  return report.failure(/^ *\t/.test(line) ? 'yaml-tab' : 'yaml-syntax', {}, at);
}

/** People line a closing bracket up under its key. Most programs take that, but the standard wants it further in. */
function withBracketIndented(text: string, { reason, mark }: YAMLException): string | null {
  if (reason !== 'deficient indentation' || !mark || !/[\]}]/.test(text.charAt(mark.position))) return null;
  return `${text.slice(0, mark.position)}  ${text.slice(mark.position)}`;
}

function parse(report: Report): Event[] {
  for (let parsed = 0; ; parsed += report.text.length) {
    try {
      return parseEvents(report.text, { maxDepth: PARSER_DEPTH });
    } catch (error) {
      if (!(error instanceof YAMLException)) throw error;
      const mended = parsed < LIMITS.dataBytes && withBracketIndented(report.text, error);
      if (!mended) throw failureOf(error, report);
      report.text = mended;
    }
  }
}

/** With a no-break space the text is still YAML, but of another shape than the one that shows. */
function assertPlainSpaces(text: string, events: Event[], report: Report) {
  if (!text.includes('\u00a0')) return;
  const literals = events.flatMap((event) =>
    event.type === EVENT_ID.SCALAR && event.style !== SCALAR_STYLE.PLAIN ? [event] : [],
  );
  let nearest = 0;
  for (const { index } of text.matchAll(MISPLACED_NO_BREAK_SPACE)) {
    while ((literals[nearest]?.valueEnd ?? Infinity) <= index) nearest += 1;
    if ((literals[nearest]?.valueStart ?? Infinity) > index)
      throw report.failure('yaml-no-break-space', {}, index);
  }
}

/** The parser has no event for a comment. It is a # outside every scalar. */
function firstComment(text: string, events: Event[]): number {
  let sign = text.indexOf('#');
  for (const event of events) {
    if (event.type !== EVENT_ID.SCALAR) continue;
    if (sign < event.valueStart) break;
    if (sign < event.valueEnd) sign = text.indexOf('#', event.valueEnd);
  }
  return sign;
}

/** YAML as a flat run of events, which point into the report's text and so keep each value as it was written. */
export function yamlEvents(report: Report): Event[] {
  const events = parse(report);
  const { text } = report;
  assertPlainSpaces(text, events, report);
  const comment = firstComment(text, events);
  if (comment >= 0) report.warn('data-comments', {}, comment);
  return events;
}

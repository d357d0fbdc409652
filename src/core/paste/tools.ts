import { sniff } from '../data/sniff';
import { outcomeOf } from '../outcome';
import { DATA_URL, isBase64Text } from '../tools/base64';
import { convertColour } from '../tools/colour';
import { readDate } from '../tools/date-text';
import { BLANK, type ToolInput } from '../tools/input';
import { convertRoman } from '../tools/roman';

export interface PastedTool {
  kind: 'tool';
  input: ToolInput;
}

/** A colour, a date or a numeral is no longer. */
const LONGEST_CODE = 200;
const PREFIXED_NUMBER = /^[-+−]?0(?:x[\da-f][\da-f_. ]*|o[0-7][0-7_. ]*|b[01][01_. ]*)$/i;
/** Hexadecimal digits need their #, and a function its bracket, or "350F" and "1 2 3" would be colours. */
const COLOUR = /^(?:#|[a-z-]+\(|[a-z ]*[g-z][a-z ]*$)/i;
/** From 2001 to 2033, in seconds, milliseconds, microseconds or nanoseconds. */
const UNIX_TIME = /^1\d{9}(?:\.\d{1,9}|(?:\d{3}){0,3})$/;
const CHECKSUM =
  /^(?:(?:md5|sha[\d-]+)(?: ?\(.*\) ?=|[:= ]) *)?(?=\d*[a-f])(?:[\da-f]{32}|[\da-f]{40}|[\da-f]{64})(?: [ *]\S.*)?$/i;
/** In lower case, the short ones are units and words: mm, cm, mi, mix. */
const ROMAN = /^(?:[IVXLCDM\u2160-\u217f]+|[ivxlcdm]{4,}|[ivx]+)$/;

function isDate(text: string): boolean {
  return outcomeOf(text, readDate).problem?.code !== 'time-invalid';
}

function codeOf(text: string): ToolInput | null {
  if (!text || text.length > LONGEST_CODE) return null;
  if (COLOUR.test(text) && outcomeOf(text, convertColour).value) return { ...BLANK.colour, text };
  if (UNIX_TIME.test(text) || (!text.includes('\n') && isDate(text))) return { ...BLANK.timestamp, text };
  if (ROMAN.test(text) && outcomeOf(text, convertRoman).value) return { ...BLANK.roman, text };
  return CHECKSUM.test(text) ? { ...BLANK.hash, expected: text } : null;
}

function toolFor(pasted: string): ToolInput | null {
  const text = pasted.trim();
  if (PREFIXED_NUMBER.test(text)) return { ...BLANK.bases, text };
  const code = codeOf(text);
  if (code) return code;
  if (DATA_URL.test(text) || isBase64Text(text)) return { ...BLANK.base64, text, direction: 'decode' };
  return sniff(pasted) ? { ...BLANK.data, text: pasted } : null;
}

/** The tool that pasted text calls for, filled in. */
export function toolInput(text: string): PastedTool | null {
  const input = toolFor(text);
  return input && { kind: 'tool', input };
}

import { nameSpeller } from './names';
import { type Emit, isEmpty, isScalar, Mapping, Numeral, type Scalar, type Value } from './value';
import { textJson } from './write-json';

/** It starts with a letter, so no reader takes it for a number, a date or syntax. */
const PLAIN = /^[\p{L}_/][\p{L}\p{M}\p{N}\p{P}\p{S} ]*$/u;
/** YAML 1.1, which most programs still read, has more words for true and false than 1.2. */
const MISREAD = /^(?:y|n|yes|no|on|off|true|false|null|e[-+]?\d+)$|: | #|[: ]$/i;
const BLOCK = /^[^\s\p{C}](?:[^\p{C}\p{Zl}\p{Zp}]|\n)*$/u;
/** What JSON leaves bare, and YAML refuses or takes for a line end. */
const UNPRINTABLE = /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g;
/** Longer text always gets quotes: the patterns above would overflow the stack on megabytes. */
const LONGEST_UNQUOTED = 100_000;
/** A longer key needs a question mark before it. */
const LONGEST_SIMPLE_KEY = 1000;

const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

function lineOf(text: string): string {
  if (text.length < LONGEST_UNQUOTED && PLAIN.test(text) && !MISREAD.test(text)) return text;
  return textJson(text).replace(UNPRINTABLE, escaped);
}

function textOf(text: string, indent: string): string {
  const isBlock =
    text.length < LONGEST_UNQUOTED && text.includes('\n') && BLOCK.test(text) && !/\s\n$| $/.test(text);
  if (!isBlock) return lineOf(text);
  return `${text.endsWith('\n') ? '|' : '|-'}\n${text.replace(/\n$/, '').replace(/^(?=.)/gm, indent || '  ')}`;
}

/** YAML 1.1 takes 1e5 for text. Both versions read 1.0e+5. */
const numberOf = ({ text }: Numeral) => text.replace(/^(-?\d+)(?=e)/i, '$1.0').replace(/e(?=\d)/i, '$&+');

function scalarOf(value: Scalar, indent: string): string {
  if (typeof value === 'string') return textOf(value, indent);
  return value instanceof Numeral ? numberOf(value) : String(value);
}

/** Writes as it goes, where the libraries hold a whole document. It means the same in YAML 1.1 and 1.2. */
export function writeYaml(root: Value, emit: Emit): void {
  const keysOf = nameSpeller(lineOf);

  /** `lead` is what the first line has so far, and `indent` what each further line starts with. */
  function write(value: Value, lead: string, indent: string) {
    if (isScalar(value)) return emit(`${lead}${scalarOf(value, indent)}\n`);
    if (isEmpty(value)) return emit(`${lead}${value instanceof Mapping ? '{}' : '[]'}\n`);
    const inner = `${indent}  `;
    if (value instanceof Mapping) {
      return keysOf(value.names, indent.length).forEach((key, index) => {
        const item = value.values[index] ?? null;
        const label = key.length > LONGEST_SIMPLE_KEY ? `? ${key}\n${indent}` : key;
        const colon = isScalar(item) || isEmpty(item) ? ': ' : `:\n${inner}`;
        write(item, (index === 0 ? lead : indent) + label + colon, inner);
      });
    }
    let count = 0;
    for (const item of value) write(item, `${count++ === 0 ? lead : indent}- `, inner);
  }

  write(root, '', '');
}

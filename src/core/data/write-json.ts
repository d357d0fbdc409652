import { nameSpeller } from './names';
import { type Emit, isEmpty, isScalar, Mapping, Numeral, type Scalar, type Value } from './value';

/** Quotes, backslashes, controls and halves of characters. */
const MAY_NEED_ESCAPES = /[^ !#-[\]-\ud7ff\ue000-\uffff]/;

/** Most text needs no escapes, and finding that out costs far less than a call to `JSON.stringify`. */
export const textJson = (text: string): string =>
  MAY_NEED_ESCAPES.test(text) ? JSON.stringify(text) : `"${text}"`;

function scalarJson(value: Scalar): string {
  if (typeof value === 'string') return textJson(value);
  return value instanceof Numeral ? value.text : String(value);
}

/** Each item has its own line down to `indentedLevels`. Deeper ones follow each other with no spaces. */
export function writeJson(root: Value, emit: Emit, indentedLevels: number): void {
  const labelsOf = nameSpeller((name) => `${JSON.stringify(name)}:`);

  function write(value: Value, lead: string, level: number) {
    if (isScalar(value)) return emit(lead + scalarJson(value));
    const isIndented = level < indentedLevels;
    const closingBreak = isIndented ? `\n${'  '.repeat(level)}` : '';
    const itemBreak = isIndented ? `${closingBreak}  ` : '';
    const between = `,${itemBreak}`;

    if (value instanceof Mapping) {
      if (isEmpty(value)) return emit(`${lead}{}`);
      labelsOf(value.names).forEach((label, index) => {
        const before = (index === 0 ? `${lead}{${itemBreak}` : between) + label;
        write(value.values[index] ?? null, isIndented ? `${before} ` : before, level + 1);
      });
      return emit(`${closingBreak}}`);
    }
    let count = 0;
    for (const item of value) write(item, count++ === 0 ? `${lead}[${itemBreak}` : between, level + 1);
    emit(count === 0 ? `${lead}[]` : `${closingBreak}]`);
  }

  write(root, '', 0);
}

export function compactJson(value: Value): string {
  if (isScalar(value)) return scalarJson(value);
  let json = '';
  writeJson(value, (text) => (json += text), 0);
  return json;
}

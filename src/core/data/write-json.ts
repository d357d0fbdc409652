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
  const breakBefore = (level: number, depth = level) =>
    level < indentedLevels ? `\n${'  '.repeat(depth)}` : '';
  const labelsOf = nameSpeller((name, index, level) => {
    const itemBreak = breakBefore(level, level + 1);
    // Joining makes one flat string, which is copied faster than a chain of sums.
    return [index === 0 ? '{' : ',', itemBreak, textJson(name), itemBreak ? ': ' : ':'].join('');
  });

  function write(value: Value, lead: string, level: number) {
    if (isScalar(value)) return emit(lead + scalarJson(value));
    emit(lead);
    if (value instanceof Mapping) {
      labelsOf(value.names, level).forEach((label, index) =>
        write(value.values[index] ?? null, label, level + 1),
      );
      return emit(isEmpty(value) ? '{}' : `${breakBefore(level)}}`);
    }
    const itemBreak = breakBefore(level, level + 1);
    let count = 0;
    for (const item of value) write(item, (count++ === 0 ? '[' : ',') + itemBreak, level + 1);
    emit(count === 0 ? '[]' : `${breakBefore(level)}]`);
  }

  write(root, '', 0);
}

export function compactJson(value: Value): string {
  if (isScalar(value)) return scalarJson(value);
  let json = '';
  writeJson(value, (text) => (json += text), 0);
  return json;
}

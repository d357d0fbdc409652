import { evaluate, LONGEST_AMOUNT } from '../numbers/expression';
import { normalise } from '../numbers/notation';
import { attempt } from '../outcome';
import type { UnitEntry } from '../units/categories';
import type { Dialect } from '../units/reading/dialect';
import { readPhrase } from '../units/reading/phrase';

export type PastedAmount = { kind: 'phrase'; entry: UnitEntry } | { kind: 'number'; value: string };

export function unitPhrase(text: string, dialect: Dialect): PastedAmount | null {
  const { value: entry } = readPhrase(text, dialect);
  return entry ? { kind: 'phrase', entry } : null;
}

export function bareNumber(text: string, { notation }: Dialect): PastedAmount | null {
  if (text.length > LONGEST_AMOUNT) return null;
  const { problem } = attempt(() => evaluate(normalise(text, notation.decimal), notation));
  return problem ? null : { kind: 'number', value: text.trim() };
}

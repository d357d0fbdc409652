import { type Problem, problemOf } from '../problems';

/** What came of reading some text. Blank text gives neither a value nor a problem. */
export function outcomeOf<T>(text: string, read: (text: string) => T): { value?: T; problem?: Problem } {
  if (!text.trim()) return {};
  try {
    return { value: read(text) };
  } catch (error) {
    return { problem: problemOf(error) };
  }
}

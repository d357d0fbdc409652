import { Failure, type Problem, problemOf } from './problems';

export type Outcome<T> = { value: T; problem?: undefined } | { value?: undefined; problem: Problem };

/** Gives a `Failure` as a value. Any other error is a fault of ours, and goes on. */
export function attempt<T>(work: () => T): Outcome<T> {
  try {
    return { value: work() };
  } catch (error) {
    if (error instanceof Failure) return { problem: error.problem };
    throw error;
  }
}

/** What came of reading some text. Blank text gives neither a value nor a problem. */
export function outcomeOf<T>(text: string, read: (text: string) => T): { value?: T; problem?: Problem } {
  if (!text.trim()) return {};
  try {
    return { value: read(text) };
  } catch (error) {
    return { problem: problemOf(error) };
  }
}

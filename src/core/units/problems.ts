import type { AmountProblem } from '../numbers/problems';
import { Failure, type Problem } from '../problems';

export type UnitProblem =
  | AmountProblem
  | 'below-absolute-zero'
  | 'fuel-not-positive'
  | 'pace-not-positive'
  | 'needs-ingredient'
  | 'needs-wearer'
  | 'size-invalid'
  | 'no-equivalent'
  | 'no-rate'
  | 'unknown-unit'
  | 'different-kinds'
  | 'unknown-phrase';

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

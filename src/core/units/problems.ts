import type { AmountProblem } from '../numbers/problems';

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

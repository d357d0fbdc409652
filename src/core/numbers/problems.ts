export type AmountProblem =
  | 'amount-invalid'
  | 'amount-unfinished'
  | 'amount-ambiguous'
  | 'amount-bracketed'
  | 'amount-range'
  | 'amount-too-long'
  | 'amount-exponent'
  | 'amount-divided-by-zero';

/** Turns what a blocking call returns, or throws, into a promise. */
export function promised<Arguments extends unknown[], Result>(work: (...values: Arguments) => Result) {
  return (...values: Arguments) => new Promise<Result>((resolve) => resolve(work(...values)));
}

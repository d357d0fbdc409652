/** A number in JSON's spelling. It is never held as a double, so no digit of it can change. */
export class Numeral {
  constructor(readonly text: string) {}
}

/** Names and their values, in order. The rows of a table share one array of names. */
export class Mapping {
  constructor(
    readonly names: string[] = [],
    readonly values: Value[] = [],
  ) {}

  forEach(take: (name: string, value: Value) => void): void {
    this.names.forEach((name, index) => take(name, this.values[index] ?? null));
  }
}

/** It can be walked more than once. A table's rows and a YAML list's items are read afresh each time, and never all held. */
export type List = Iterable<Value>;

export type Scalar = null | boolean | string | Numeral;

/** What every format is read into and written from. */
export type Value = Scalar | Mapping | List;

export const isScalar = (value: Value): value is Scalar =>
  typeof value !== 'object' || value === null || value instanceof Numeral;

export const isList = (value: Value): value is List => !isScalar(value) && !(value instanceof Mapping);

export const isEmpty = (value: Mapping | List): boolean =>
  value instanceof Mapping ? value.names.length === 0 : value[Symbol.iterator]().next().done === true;

export const JSON_NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?$/;

/** Takes a result piece by piece. */
export type Emit = (text: string) => void;

import type { Bytes } from '../../io/bytes';

/**
 * A PDF object. A `string` is a name, a character a byte, and `Bytes` is a string. References are plain pointers,
 * so the objects of several files mix without being renumbered.
 */
export type Value = null | boolean | number | string | Bytes | Value[] | Dict;

/** A dictionary or, with `data`, a stream. */
export class Dict extends Map<string, Value> {
  /** As stored: its filters have not been undone. */
  data: Bytes | undefined;

  /** Sets entries, where `undefined` removes one. */
  assign(entries: Record<string, Value | undefined>): this {
    for (const [key, value] of Object.entries(entries)) {
      if (value === undefined) this.delete(key);
      else this.set(key, value);
    }
    return this;
  }

  /** A shallow copy. */
  copy(): Dict {
    return Object.assign(new Dict(this), { data: this.data });
  }

  dict(key: string): Dict | undefined {
    const value = this.get(key);
    return isDict(value) ? value : undefined;
  }

  number(key: string): number | undefined {
    const value = this.get(key);
    return typeof value === 'number' ? value : undefined;
  }

  bytes(key: string): Bytes | undefined {
    const value = this.get(key);
    return value instanceof Uint8Array ? value : undefined;
  }

  /** Many entries may hold either one value or an array of them. */
  list(key: string): Value[] {
    const value = this.get(key) ?? [];
    return Array.isArray(value) ? value : [value];
  }

  dicts(key: string): Dict[] {
    return this.list(key).filter(isDict);
  }
}

export const isDict = (value: unknown): value is Dict => value instanceof Dict;

export const dictOf = (entries: Record<string, Value | undefined>): Dict => new Dict().assign(entries);

const indirectValues = new WeakSet<object>();

/** Has a value written as an object of its own, which others refer to. */
export function indirect<T extends object>(value: T): T {
  indirectValues.add(value);
  return value;
}

export const isIndirect = (value: object): boolean =>
  indirectValues.has(value) || (isDict(value) && !!value.data);

/** Gives a stream other data. `filter` names how that is coded. */
export function withData(stream: Dict, data: Bytes, filter?: string): Dict {
  stream.data = data;
  return stream.assign({ Filter: filter, DecodeParms: undefined, DL: undefined });
}

/** A character a byte, as names have. */
export const byteText = (bytes: Uint8Array): string =>
  bytes.reduce((text, byte) => text + String.fromCharCode(byte), '');

import type { Bytes } from '../../io/bytes';
import type { Content } from '../entry';

/** So many of the next bytes, and where they go. Without a place they are passed over. */
interface Wanted {
  length: number;
  into?: Pick<Content, 'write'> | undefined;
}

/** Decoders push bytes and cannot wait. A generator lets what reads them be written as if it pulled. */
export type Parser<Result = void> = Generator<Wanted, Result, void>;

/** Returns the function that pushes bytes through the parser. Those after its end are dropped. */
export function feed(parser: Parser): (bytes: Uint8Array) => void {
  let wanted: Wanted | undefined;
  let left = 0;

  function advance() {
    while (left === 0) {
      wanted = parser.next().value ?? undefined;
      left = wanted?.length ?? Infinity;
    }
  }

  advance();
  return (bytes) => {
    for (let at = 0; at < bytes.length; advance()) {
      const piece = bytes.subarray(at, at + left);
      wanted?.into?.write(piece);
      at += piece.length;
      left -= piece.length;
    }
  };
}

export function* take(length: number, bytes = new Uint8Array(length)): Parser<Bytes> {
  let filled = 0;
  function write(piece: Uint8Array) {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  yield { length, into: { write } };
  return bytes;
}

import type { EngineInput } from './domain';
import type { Bytes } from './io/bytes';
import { heldSource } from './io/reader';

/** An input that is whole in memory: a sample, a cover, or a page from a comic. */
export const inputInMemory = <Format extends string>(
  bytes: Bytes,
  format: Format,
  name = '',
): EngineInput<Format> => ({
  format,
  head: bytes,
  source: heldSource(bytes, name),
});

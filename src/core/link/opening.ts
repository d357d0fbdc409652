import { LARGEST_EXCERPT, type Range } from '../device/excerpt';
import { HEAD_BYTES } from '../formats/signature';
import { MiB } from '../limits';
import type { Call, Source } from './protocol';

/** Fetching such a file at once spares all later trips. A conversion will read all of it anyway. */
const WHOLE_BYTES = { toLookAt: MiB, toConvert: LARGEST_EXCERPT.bytes, inAll: 32 * MiB };

export function sourcesOf({ method, parameters }: Call): Source[] {
  if (method === 'probe') return [];
  return method === 'convert' ? parameters.sources : [parameters.source];
}

/** What a call reads first of one of its sources: all of a small one, or else its head. */
export function openingOf(call: Call, { size }: Source): Range {
  const most = WHOLE_BYTES[call.method === 'convert' ? 'toConvert' : 'toLookAt'];
  const isSmall = size <= Math.min(most, WHOLE_BYTES.inAll / sourcesOf(call).length);
  return { offset: 0, length: isSmall ? size : Math.min(size, HEAD_BYTES) };
}

/** A phone sends the opening of a call's first source unasked, as this part. */
export const openingPart = (call: number): string => `opening-${call}`;

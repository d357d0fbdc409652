import pLimit from 'p-limit';
import { HEAD_BYTES } from '../../core/formats/signature';
import { assertFileSize, LIMITS } from '../../core/limits';
import { openingOf, openingPart, sourcesOf } from '../../core/link/opening';
import type { Call, Source } from '../../core/link/protocol';
import { Failure } from '../../core/problems';
import type { EngineInput } from '../domain';
import { awaitPart, requestRanges } from '../io/ranges';

const AT_ONCE = 8;

export type OpenSource = (source: Source) => Promise<Omit<EngineInput, 'format'>>;

/** Returns the function that makes one of this call's sources readable, and reads its head. */
export function sourceOpener(call: number, request: Call): OpenSource {
  const inTurn = pLimit(AT_ONCE);
  const open: OpenSource = async (source) => {
    const { uri, name, size, blob } = source;
    if (size === 0) throw new Failure('empty-file');
    assertFileSize(size, LIMITS.inputBytes);

    const from = blob ?? { call, uri, pageUrl: location.href };
    const wasSent = !blob && source === sourcesOf(request)[0];
    const opening = wasSent
      ? awaitPart(openingPart(call), location.href)
      : requestRanges(from, [openingOf(request, source)]);
    const bytes = await opening.collect();
    return {
      source: { name, size, uri, from: bytes.length === size ? bytes : from },
      head: bytes.slice(0, HEAD_BYTES),
    };
  };
  return (source) => inTurn(open, source);
}

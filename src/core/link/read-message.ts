import * as v from 'valibot';
import { LARGEST_EXCERPT, totalLength } from '../device/excerpt';
import { CHUNK_SEPARATOR, type PageMessage, type PartMessage } from './protocol';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const call = v.number();
const matching = (pattern: RegExp) => v.pipe(v.string(), v.regex(pattern));
const place = { call, output: count, position: count, receipt: v.optional(count) };
const excerpt = {
  uri: v.string(),
  ranges: v.pipe(
    v.array(v.object({ offset: count, length: count })),
    v.check((ranges) => totalLength(ranges) <= LARGEST_EXCERPT.bytes),
  ),
};

const MessageSchema = v.variant('type', [
  v.object({ type: v.literal('write'), ...place, chunk: v.string() }),
  v.object({ type: v.literal('copy'), ...place, ...excerpt }),
  v.object({ type: v.literal('part'), part: v.pipe(v.string(), v.nanoid()), ...excerpt }),
  v.object({ type: v.literal('release'), path: matching(/^exchange\/[\w-]+\.(part|json)$/) }),
  v.object({ type: v.literal('need'), name: matching(/^\w+\.bin$/) }),
  v.object({ type: v.literal('progress'), call, fraction: v.number() }),
  v.object({ type: v.literal('result'), call, result: v.nullable(v.looseObject({})) }),
  v.object({ type: v.literal('failed'), call, problem: v.looseObject({ code: v.string() }) }),
  v.object({ type: v.picklist(['ready', 'alive']) }),
]);

const ObjectSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({}));

/** What the page posted, if it is a message. It is checked because the page works on files from anywhere. */
export function readMessage(text: string): PageMessage | PartMessage | undefined {
  const end = text.indexOf(CHUNK_SEPARATOR);
  const { success, output: message } = v.safeParse(ObjectSchema, end < 0 ? text : text.slice(0, end));
  if (success && end >= 0) message.chunk = text.slice(end + CHUNK_SEPARATOR.length);
  return v.is(MessageSchema, message) ? (message as PageMessage | PartMessage) : undefined;
}

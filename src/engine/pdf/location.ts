import { hasSignature } from '../../core/formats/signature';
import { MiB } from '../../core/limits';
import { jpegHasLocation } from '../image/containers/jpeg';
import { xmpHasLocation } from '../image/metadata/xmp';
import { type Bytes, textAt } from '../io/bytes';
import { type ReadableSource, Reader } from '../io/reader';
import { byteText } from './objects/values';

const LOOKED_AT_BYTES = 4 * MiB;
const KEYWORD = { start: 'stream', end: 'endstream' };
/** What follows the keyword in a stream that is a JPEG or an XMP packet. */
const CARRIER = { start: /^\r?\n(?=(\xff\xd8\xff)|<\?xpacket|<x:xmpmeta)/, bytes: 12 };

/**
 * Whether a photo or metadata near either end of the file names a place. It decides whether the user is offered the
 * choice. Removal does not depend on it, and goes through every object.
 */
export async function showsLocation(source: ReadableSource): Promise<boolean> {
  const reader = new Reader(source);
  const half = LOOKED_AT_BYTES / 2;
  if (source.size <= LOOKED_AT_BYTES) return holdsLocation(await reader.read(0, source.size));
  return (
    (await holdsLocation(await reader.read(0, half))) ||
    holdsLocation(await reader.read(source.size - half, half))
  );
}

async function holdsLocation(bytes: Bytes): Promise<boolean> {
  for (let at = afterKeyword(bytes, 0); at < bytes.length; at = afterKeyword(bytes, at)) {
    const [lineEnd, isJpeg] = CARRIER.start.exec(byteText(bytes.subarray(at, at + CARRIER.bytes))) ?? [];
    if (!lineEnd) continue;
    const data = bytes.subarray(at + lineEnd.length, find(bytes, KEYWORD.end, at));
    if (isJpeg ? await jpegHasLocation(data) : xmpHasLocation(textAt(data))) return true;
  }
  return false;
}

const afterKeyword = (bytes: Bytes, from: number) => find(bytes, KEYWORD.start, from) + KEYWORD.start.length;

/** The end of the bytes where the word is not in them. Making a text of them first takes ten times as long. */
function find(bytes: Bytes, word: string, from: number): number {
  const first = word.charCodeAt(0);
  for (let at = bytes.indexOf(first, from); at >= 0; at = bytes.indexOf(first, at + 1))
    if (bytes[at + 1] === word.charCodeAt(1) && hasSignature({ bytes }, word, at)) return at;
  return bytes.length;
}

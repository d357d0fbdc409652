import { MiB } from '../../core/limits';
import { jpegHasLocation } from '../image/containers/jpeg';
import { xmpHasLocation } from '../image/metadata/xmp';
import { type Bytes, textAt } from '../io/bytes';
import { type ReadableSource, Reader } from '../io/reader';

const LOOKED_AT_BYTES = 4 * MiB;
/** The start of a stream that is a JPEG or an XMP packet. */
const CARRIER = /stream\r?\n(?=(\xff\xd8\xff)|<\?xpacket|<x:xmpmeta)/g;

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
  const text = textAt(bytes);
  for (const { 0: keyword, 1: isJpeg, index } of text.matchAll(CARRIER)) {
    const start = index + keyword.length;
    const found = text.indexOf('endstream', start);
    const end = found < 0 ? text.length : found;
    if (isJpeg ? await jpegHasLocation(bytes.subarray(start, end)) : xmpHasLocation(text.slice(start, end)))
      return true;
  }
  return false;
}

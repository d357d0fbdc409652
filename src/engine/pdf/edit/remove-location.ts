import { boxesIn } from '../../image/containers/boxes';
import { jpegHasLocation, jpegMetadata, writeJpeg } from '../../image/containers/jpeg';
import { parseJpeg } from '../../image/containers/jpeg-segments';
import { withoutLocation } from '../../image/metadata/metadata';
import { namesLocation, xmpHasLocation } from '../../image/metadata/xmp';
import { ascii, type Bytes, fromUtf8, joined, textAt, toUtf8 } from '../../io/bytes';
import { pictureFilterOf, unpacked } from '../objects/filters';
import { withData } from '../objects/values';
import type { Original } from './original';

/** Workers have no XML parser, so the page lends them this. Nothing comes back for a packet that is not well formed. */
export type XmpCleaner = (xmp: string) => Promise<string | undefined> | string | undefined;

const START = {
  bytes: 16,
  jpeg: /^\xff\xd8\xff/,
  xmp: /^\s*<(\?xpacket|x:xmpmeta)/,
  jpeg2000: /^.{4}jP {2}/s,
};
const JPEG2000_METADATA = ['uuid', 'xml '];
const UNUSED_BOX = ascii('free');

/** From photos, attached photos, XMP packets and the document's properties. Resolves to whether there was any. */
export async function removeLocation({ dicts, trailer }: Original, cleanXmp: XmpCleaner): Promise<boolean> {
  const info = trailer.dict('Info');
  const properties = [...(info?.keys() ?? [])].filter(namesLocation);
  for (const key of properties) info?.delete(key);

  const packets = new Set(dicts.flatMap((dict) => dict.dicts('Metadata')));
  const attachments = new Set(dicts.flatMap((dict) => [...(dict.dict('EF')?.values() ?? [])]));
  let found = properties.length > 0;
  for (const stream of dicts.filter(({ data }) => data)) {
    const filter = pictureFilterOf(stream);
    const mayCarry = !!filter || packets.has(stream) || attachments.has(stream) || !stream.has('Filter');
    // Where a damaged file misnames a photo's filter, the photo is still there as it is stored.
    const data = (mayCarry && unpacked(stream)) || stream.data;
    const cleaned = data && (await withoutPlace(data, packets.has(stream), cleanXmp));
    if (!cleaned) continue;
    if (data === stream.data) stream.data = cleaned;
    else withData(stream, cleaned, filter);
    stream.dict('Params')?.assign({ Size: cleaned.length, CheckSum: undefined });
    found = true;
  }
  return found;
}

/** Nothing where the data names no place. */
async function withoutPlace(
  data: Bytes,
  isPacket: boolean,
  cleanXmp: XmpCleaner,
): Promise<Bytes | undefined> {
  const start = textAt(data, 0, START.bytes);
  if (START.jpeg2000.test(start)) return bareJpeg2000(data);
  if (START.jpeg.test(start) && (await jpegHasLocation(data))) {
    const jpeg = parseJpeg(data);
    const { xmp, ...rest } = await jpegMetadata(jpeg);
    return joined(writeJpeg(jpeg, { ...withoutLocation(rest), xmp: xmp && (await cleanXmp(xmp)) }));
  }
  const xmp = isPacket || START.xmp.test(start) ? fromUtf8(data) : '';
  return xmpHasLocation(xmp) ? toUtf8((await cleanXmp(xmp)) ?? '') : undefined;
}

/** Its EXIF, XMP and map coordinates all lie in boxes of two kinds, which are blanked. */
async function bareJpeg2000(data: Bytes): Promise<Bytes | undefined> {
  const boxes = (await boxesIn(data).catch(() => [])).filter(({ type }) => JPEG2000_METADATA.includes(type));
  if (boxes.length === 0) return undefined;
  const bare = data.slice();
  for (const box of boxes) {
    bare.fill(0, box.offset, box.offset + (await box.read()).length);
    bare.set(UNUSED_BOX, box.offset - UNUSED_BOX.length);
  }
  return bare;
}

// The platform decodes a JPEG several times as fast as PDFium does, and in less memory.
import { transfer } from 'comlink';
import { sameSize, type Size } from '../../../core/image/geometry';
import { MiB } from '../../../core/limits';
import { decodeScaledJpeg } from '../../image/codecs/scaled-jpeg';
import { bareJpeg, describeJpeg } from '../../image/containers/jpeg';
import { fileInMemory } from '../../image/containers/picture-file';
import { encodeJpeg } from '../../image/encode-here';
import { paint, withCanvas } from '../../image/pixels/canvas';
import { type Bytes, joined } from '../../io/bytes';
import { collectingEvery } from '../../io/garbage';
import { serveWorker } from '../../workers/serve';

const countGarbage = collectingEvery(MiB);

async function recode(jpeg: Bytes, stored: Size, size: Size, quality: number): Promise<Bytes | undefined> {
  const file = fileInMemory(jpeg);
  const found = await describeJpeg(file);
  if (!found.isCommonJpeg || found.model === 'cmyk' || !sameSize(found, stored)) return undefined;
  // A PDF ignores the orientation and the profile that its JPEG names.
  const picture = await decodeScaledJpeg(joined(await bareJpeg(file)), stored, size);
  // Scaling on the canvas would leave a copy of every photo in Chromium's cache.
  const resizing = { resizeWidth: size.width, resizeHeight: size.height, resizeQuality: 'high' } as const;
  const small = await createImageBitmap(picture, resizing).finally(() => picture.close());
  const recoded = await withCanvas(size, (context) => encodeJpeg(paint(context, small), quality));
  small.close();
  countGarbage(jpeg.length);
  return transfer(recoded, [recoded.buffer]);
}

const api = {
  /** Nothing for a JPEG that the platform cannot be trusted with. */
  recode: (...request: Parameters<typeof recode>) => recode(...request).catch(() => undefined),
};

export type PhotoApi = typeof api;
serveWorker(api);

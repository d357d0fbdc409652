// The platform decodes a JPEG several times as fast as PDFium does, and in less memory.
import { transfer } from 'comlink';
import { sameSize, type Size } from '../../../core/image/geometry';
import { decodeScaledJpeg } from '../../image/codecs/scaled-jpeg';
import { bareJpeg, describeJpeg } from '../../image/containers/jpeg';
import { fileInMemory } from '../../image/containers/picture-file';
import { encodeJpeg } from '../../image/encode-here';
import { withCanvas } from '../../image/pixels/canvas';
import { type Bytes, joined } from '../../io/bytes';
import { serveWorker } from '../../workers/serve';

async function recode(jpeg: Bytes, stored: Size, size: Size, quality: number): Promise<Bytes | undefined> {
  const file = fileInMemory(jpeg);
  const found = await describeJpeg(file);
  if (!found.isCommonJpeg || found.model === 'cmyk' || !sameSize(found, stored)) return undefined;
  // A PDF ignores the orientation and the profile that its JPEG names.
  const picture = await decodeScaledJpeg(joined(await bareJpeg(file)), stored, size);
  const recoded = await withCanvas(size, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, size.width, size.height);
    picture.close();
    return encodeJpeg(context.canvas, quality);
  });
  return transfer(recoded, [recoded.buffer]);
}

const api = {
  /** Nothing for a JPEG that the platform cannot be trusted with. */
  recode: (...request: Parameters<typeof recode>) => recode(...request).catch(() => undefined),
};

export type PhotoApi = typeof api;
serveWorker(api);

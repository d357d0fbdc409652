import type { Size } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';

/** A JPEG can be decoded straight to any number of eighths of its size. */
const EIGHTHS = 8;

/** No smaller than `size`. */
export async function decodeScaledJpeg(
  data: Bytes,
  stored: Size,
  size: Size,
): Promise<ImageBitmap | VideoFrame> {
  if (typeof ImageDecoder === 'undefined') return createImageBitmap(new Blob([data]));
  const scale = Math.max(1, Math.ceil((EIGHTHS * size.width) / stored.width - 0.01)) / EIGHTHS;
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data,
    desiredWidth: Math.ceil(stored.width * scale),
    desiredHeight: Math.ceil(stored.height * scale),
  });
  return (await decoder.decode().finally(() => decoder.close())).image;
}

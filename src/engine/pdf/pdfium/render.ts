import { areaOf, type Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { PIXEL_BYTES, type Pixels } from '../../image/pixels/pixels';
import { type OpenDocument, withPage } from './document';

const FLAGS = { annotations: 0x01, redFirst: 0x10 };
const WHITE = 0xffffffff;

/** Draws a page on white, with its annotations and form fields. The pixels are PDFium's own, lent to `use`. */
export async function withPixels<T>(
  document: OpenDocument,
  page: number,
  size: Size,
  use: (pixels: Pixels) => T | Promise<T>,
): Promise<T> {
  const { lib } = document;
  const { width, height } = size;
  const bitmap = lib.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new Failure('engine-stopped');
  try {
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    withPage(document, page, (handle) => {
      const flags = FLAGS.annotations | FLAGS.redFirst;
      lib.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, flags);
      if (document.form) lib.FPDF_FFLDraw(document.form, bitmap, handle, 0, 0, width, height, 0, flags);
    });
    const start = lib.FPDFBitmap_GetBuffer(bitmap) >>> 0;
    return await use({
      width,
      height,
      data: new Uint8Array(lib.pdfium.HEAPU8.buffer, start, areaOf(size) * PIXEL_BYTES),
    });
  } finally {
    lib.FPDFBitmap_Destroy(bitmap);
  }
}

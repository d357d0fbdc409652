import type { Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { PIXEL_BYTES, type Pixels } from '../../image/pixels/pixels';
import { type OpenDocument, withPage } from './document';

const FLAGS = { annotations: 0x01, redFirst: 0x10 };
/** FPDFBitmap_Gray and FPDFBitmap_BGRx. */
const GREY = { format: 1, pixelBytes: 1, flags: FLAGS.annotations };
const COLOUR = { format: 3, pixelBytes: PIXEL_BYTES, flags: FLAGS.annotations | FLAGS.redFirst };
const WHITE = 0xffffffff;

/** Draws a page on white, with its annotations and form fields. The pixels are PDFium's own, lent to `use`. */
export async function withPixels<T>(
  document: OpenDocument,
  page: number,
  { width, height, isGrey }: Size & { isGrey?: true },
  use: (pixels: Pixels) => T | Promise<T>,
): Promise<T> {
  const { lib } = document;
  const { format, pixelBytes, flags } = isGrey ? GREY : COLOUR;
  const length = width * height * pixelBytes;
  const start = lib.pdfium.wasmExports.malloc(length) >>> 0;
  const bitmap = start && lib.FPDFBitmap_CreateEx(width, height, format, start, width * pixelBytes);
  if (!bitmap) throw new Failure('engine-stopped');
  try {
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    withPage(document, page, (handle) => {
      lib.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, flags);
      if (document.form) lib.FPDF_FFLDraw(document.form, bitmap, handle, 0, 0, width, height, 0, flags);
    });
    return await use({ width, height, data: new Uint8Array(lib.pdfium.HEAPU8.buffer, start, length) });
  } finally {
    lib.FPDFBitmap_Destroy(bitmap);
    lib.pdfium.wasmExports.free(start);
  }
}

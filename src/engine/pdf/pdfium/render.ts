import { Failure } from '../../../core/problems';
import { type OpenDocument, withPage } from './document';

const FLAGS = { annotations: 0x01, redFirst: 0x10 };
const WHITE = 0xffffffff;
const BYTES_A_PIXEL = 4;

/** A page on white, with its annotations and form fields. */
export function renderPage(
  document: OpenDocument,
  page: number,
  { width, height }: { width: number; height: number },
): ImageData {
  const { lib } = document;
  const bitmap = lib.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new Failure('engine-stopped');
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  withPage(document, page, (handle) =>
    lib.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, FLAGS.annotations | FLAGS.redFirst),
  );
  const start = lib.FPDFBitmap_GetBuffer(bitmap) >>> 0;
  const pixels = lib.pdfium.HEAPU8.buffer.slice(start, start + width * height * BYTES_A_PIXEL);
  lib.FPDFBitmap_Destroy(bitmap);
  return new ImageData(new Uint8ClampedArray(pixels), width, height);
}

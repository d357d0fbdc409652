import type { Size } from '../../../core/image/geometry';
import { assertFileSize, assertPageCount, GB, KiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import { textAt } from '../../io/bytes';
import { type ReadableSource, Reader } from '../../io/reader';
import { allocateStruct, type Pdfium, withFloats } from './library';

/** FPDF_ERR_PASSWORD, and FPDF_ERR_SECURITY for a file that is locked by a certificate. */
const LOCKED = [4, 5];
/** PDFium's offsets have 32 bits in WebAssembly. */
const LARGEST_BYTES = 4 * GB;
const TAIL_BYTES = 4 * KiB;

export interface OpenDocument {
  lib: Pdfium;
  handle: number;
  pageCount: number;
  /** What draws its form fields, or 0 where it has none. */
  form: number;
  close(): void;
}

let reader: Reader;
/** Each function that is handed to PDFium is compiled, so one serves every document. */
let getBlock: number | undefined;

/** PDFium reads only the parts of the source that it needs. A worker has one document open at a time. */
export function openDocument(lib: Pdfium, source: ReadableSource): OpenDocument {
  assertFileSize(source.size, LARGEST_BYTES);
  const { pdfium } = lib;
  reader = new Reader(source);
  getBlock ??= pdfium.addFunction((_, offset = 0, into = 0, length = 0) => {
    const target = new Uint8Array(pdfium.HEAPU8.buffer, into >>> 0, length);
    return Number(reader.readIntoSync(target, offset >>> 0) === length);
  }, 'iiiii');
  const access = allocateStruct(lib, [source.size, getBlock, 0]);

  const handle = lib.FPDF_LoadCustomDocument(access, '');
  if (!handle && LOCKED.includes(lib.FPDF_GetLastError())) throw new Failure('pdf-password');
  // PDFium rebuilds a lost index from whatever objects it finds, which would pass half a file off as a whole one.
  const isSound = handle && lib.FPDF_DocumentHasValidCrossReferenceTable(handle);
  if (!isSound && !hasEnding(source.size)) throw new Failure('truncated');

  const pageCount = handle && lib.FPDF_GetPageCount(handle);
  if (pageCount < 1) throw new Failure('damaged');
  assertPageCount(pageCount);

  const formInfo = lib.PDFiumExt_OpenFormFillInfo();
  const form = lib.FPDF_GetFormType(handle) && lib.PDFiumExt_InitFormFillEnvironment(handle, formInfo);

  function close() {
    if (form) lib.PDFiumExt_ExitFormFillEnvironment(form);
    lib.PDFiumExt_CloseFormFillInfo(formInfo);
    lib.FPDF_CloseDocument(handle);
    pdfium.wasmExports.free(access);
  }
  return { lib, handle, pageCount, form, close };
}

function hasEnding(size: number): boolean {
  return textAt(reader.readSync(Math.max(0, size - TAIL_BYTES), TAIL_BYTES)).includes('%%EOF');
}

/** In points, as displayed. Pages count from 1. */
export function pageSize({ lib, handle }: OpenDocument, page: number): Size {
  return withFloats(lib, 2, (size, floatAt) => {
    if (!lib.FPDF_GetPageSizeByIndexF(handle, page - 1, size) || !floatAt(0) || !floatAt(1))
      throw new Failure('damaged');
    return { width: floatAt(0), height: floatAt(1) };
  });
}

export function withPage<T>(
  { lib, handle, form }: OpenDocument,
  page: number,
  work: (handle: number) => T,
): T {
  const loaded = lib.FPDF_LoadPage(handle, page - 1);
  if (!loaded) throw new Failure('damaged');
  if (form) lib.FORM_OnAfterLoadPage(loaded, form);
  try {
    return work(loaded);
  } finally {
    if (form) lib.FORM_OnBeforeClosePage(loaded, form);
    lib.FPDF_ClosePage(loaded);
  }
}

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import wasm from '@embedpdf/pdfium/dist/pdfium.wasm?file';
import type { Bytes } from '../../io/bytes';
import { settingFor } from '../../io/emscripten';

type CharacterCall =
  `FPDFText_${'GetUnicode' | 'IsGenerated' | 'HasUnicodeMapError' | 'GetLooseCharBox' | 'GetCharAngle'}`;

/** What we use of Emscripten's runtime. The package's own types for it need globals that the engine lacks. */
interface Runtime {
  /** Replaced whenever the memory grows, so a view of it must not be kept across a call. */
  HEAPU8: Bytes;
  HEAPF32: Float32Array;
  /** The package's wrappers take several times as long as what these do for one character. */
  wasmExports: Pick<WrappedPdfiumModule, CharacterCall> & {
    malloc(bytes: number): number;
    free(pointer: number): void;
  };
  addFunction(callback: (...parameters: number[]) => number, signature: string): number;
}

export type Pdfium = Omit<WrappedPdfiumModule, 'pdfium'> & { pdfium: Runtime };

export async function startPdfium(): Promise<Pdfium> {
  const lib = await init(await settingFor(wasm));
  lib.PDFiumExt_Init();
  return lib as unknown as Pdfium;
}

/** Lays out a C structure of 32-bit fields. The caller frees it. */
export function allocateStruct({ pdfium }: Pdfium, fields: number[]): number {
  const pointer = pdfium.wasmExports.malloc(fields.length * Uint32Array.BYTES_PER_ELEMENT);
  new Uint32Array(pdfium.HEAPU8.buffer, pointer, fields.length).set(fields);
  return pointer;
}

/** Lends room for the floats through which a function answers. */
export function withFloats<T>(
  { pdfium }: Pdfium,
  count: number,
  work: (pointer: number, floatAt: (index: number) => number) => T,
): T {
  const pointer = pdfium.wasmExports.malloc(count * Float32Array.BYTES_PER_ELEMENT) >>> 0;
  try {
    return work(pointer, (index) => pdfium.HEAPF32[pointer / Float32Array.BYTES_PER_ELEMENT + index] ?? 0);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

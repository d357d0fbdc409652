import { readFileSync } from 'node:fs';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { init } from '@embedpdf/pdfium';
import SevenZip from '7z-wasm';
import { PDFDocument, PDFName } from 'pdf-lib';

/** A ZIP's entries by name, as zip.js reads them with checksums on. It refuses a name that leads outside. */
export async function unzip(path: string) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(readFileSync(path))), {
    useWebWorkers: false,
  });
  const found = {};
  for (const entry of await reader.getEntries()) {
    const bytes = Buffer.from(entry.directory ? [] : await entry.arrayBuffer({ checkCrc32: true }));
    found[entry.filename] = {
      bytes,
      text: bytes.toString(),
      mode: entry.unixExternalUpper,
      modified: entry.lastModDate.getTime() / 1000,
      entry,
    };
  }
  return found;
}

export async function textsIn(path: string) {
  return Object.fromEntries(Object.entries(await unzip(path)).map(([name, { text }]) => [name, text]));
}

/** Packs files with 7-Zip, in the format that the name gives, and returns the volumes. */
export async function packed(
  name: string,
  files: Record<string, string | Uint8Array>,
  ...switches: string[]
) {
  const program = await SevenZip({
    print: () => undefined,
    wasmBinary: readFileSync('node_modules/7z-wasm/7zz.wasm'),
  });
  for (const [file, data] of Object.entries(files)) program.FS.writeFile(file, data);
  program.callMain(['a', ...switches, `/tmp/${name}`, ...Object.keys(files)]);
  const volumes = program.FS.readdir('/tmp').filter((file) => file.startsWith(name));
  return volumes.sort().map((file) => Buffer.from(program.FS.readFile(`/tmp/${file}`)));
}

/** Each page's size and the bytes of its picture, as pdf-lib reads them. */
export async function pagesIn(path: string) {
  const document = await PDFDocument.load(readFileSync(path));
  return document.getPages().map((page) => {
    const image = document.context.lookup(page.node.Resources().lookup(PDFName.of('XObject')).values()[0]);
    return {
      size: [page.getWidth(), page.getHeight()].map(Math.round),
      bytes: Buffer.from(image.contents),
      entries: String(image.dict),
    };
  });
}

let pdfium;

/** The colours at the middle of a page's quarters, from the top left, as PDFium draws it on grey. */
export async function quartersOf(path: string, pageIndex: number) {
  const api = await (pdfium ??= init({
    wasmBinary: readFileSync('node_modules/@embedpdf/pdfium/dist/pdfium.wasm'),
  }));
  api.PDFiumExt_Init();
  const bytes = readFileSync(path);
  const address = api.pdfium.wasmExports.malloc(bytes.length);
  api.pdfium.HEAPU8.set(bytes, address);
  const page = api.FPDF_LoadPage(api.FPDF_LoadMemDocument(address, bytes.length, ''), pageIndex);
  const bitmap = api.FPDFBitmap_Create(40, 40, 0);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, 40, 40, 0xff808080);
  api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, 40, 40, 0, 0);
  return [410, 430, 1210, 1230].map((pixel) => {
    const at = api.FPDFBitmap_GetBuffer(bitmap) + 4 * pixel;
    return [...api.pdfium.HEAPU8.subarray(at, at + 3)]
      .reverse()
      .map((value) => '08f'[Math.round(value / 128)])
      .join('');
  });
}

import brotliWasm from 'brotli-dec-wasm/pkg/brotli_dec_wasm_bg.wasm?file';
import initBrotli, { decompress } from 'brotli-dec-wasm/web';
import { type Bytes, fromUtf8, type Parts, textAt } from '../../io/bytes';
import { loadWasm } from '../../io/shipped';
import { readExif } from '../metadata/exif';
import { type Metadata, resolutionIn } from '../metadata/metadata';
import { type Box, boxesOf } from './boxes';
import type { PictureFile } from './picture-file';

const PART_NUMBER_BYTES = 4;

/** None where the file is a bare codestream. */
const jxlBoxes = async (file: PictureFile) => ((await file.whole())[0] === 0 ? boxesOf(file) : []);

/** The codestream alone. ImageMagick fails on a file whose metadata is compressed, as most is. */
export async function bareJxl(file: PictureFile): Promise<Parts> {
  const boxes = await jxlBoxes(file);
  if (boxes.length === 0) return [await file.whole()];
  const parts = boxes.filter(({ type }) => type === 'jxlc' || type === 'jxlp');
  return Promise.all(
    parts.map(async (box) => (await box.read()).subarray(box.type === 'jxlp' ? PART_NUMBER_BYTES : 0)),
  );
}

export async function jxlMetadata(file: PictureFile): Promise<Metadata> {
  const boxes = await jxlBoxes(file);
  const exif = await readExif(await contentOf(boxes, 'Exif'));
  const xmp = await contentOf(boxes, 'xml ');
  return { exif, xmp: xmp && fromUtf8(xmp), dpi: resolutionIn(exif) };
}

async function contentOf(boxes: Box[], wanted: string): Promise<Bytes | undefined> {
  for (const box of boxes) {
    const content = await box.read();
    if (box.type === wanted) return content;
    if (box.type !== 'brob' || textAt(content, 0, wanted.length) !== wanted) continue;
    await initBrotli({ module_or_path: await loadWasm(brotliWasm) });
    return decompress(content.subarray(wanted.length)).slice();
  }
  return undefined;
}

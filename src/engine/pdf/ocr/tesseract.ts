import deu from '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz?file';
import eng from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?file';
import fra from '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz?file';
import spa from '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz?file';
import { gunzipSync } from 'fflate';
import createRelaxed from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.js';
import relaxedWasm from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm?file';
import createPlain, {
  type TessBaseApi,
  type TesseractCore,
} from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import plainWasm from 'tesseract.js-core/tesseract-core-simd-lstm.wasm?file';
import type { ScanLanguage } from '../../../core/formats/options';
import { type Pixels, release } from '../../image/pixels/pixels';
import { ascii } from '../../io/bytes';
import { settingFor } from '../../io/emscripten';
import { loadFileBytes } from '../../io/shipped';
import { type Reading, readingOf } from './reading';

const MODELS: Record<ScanLanguage, string> = { eng, deu, fra, spa };
/** Tesseract's page segmentation modes. */
const LAYOUTS = { page: 3, block: 6 };
const AS_STORED = 1;

let core: Promise<TesseractCore> | undefined;
const readers = new Map<ScanLanguage, TessBaseApi>();

/** Relaxed SIMD has the dot product on which recognition spends its time. WebKit cannot compile it. */
async function startCore(): Promise<TesseractCore> {
  const relaxed = await settingFor(relaxedWasm).catch(() => undefined);
  const setting = relaxed ?? (await settingFor(plainWasm));
  return (relaxed ? createRelaxed : createPlain)({ ...setting, printErr: () => undefined });
}

async function startReader({ TessBaseAPI, FS }: TesseractCore, language: ScanLanguage): Promise<TessBaseApi> {
  const path = `${language}.traineddata`;
  FS.writeFile(path, gunzipSync(await loadFileBytes(MODELS[language])));
  const reader = new TessBaseAPI();
  if (reader.Init(null, language) !== 0) throw new Error('The recognition model did not load.');
  FS.unlink(path);
  readers.set(language, reader);
  return reader;
}

export interface Scan extends Pixels {
  dpi: number;
}

/** Uses the scan up. */
export async function recognise(
  scan: Scan,
  language: ScanLanguage,
  layout: keyof typeof LAYOUTS,
): Promise<Reading> {
  const tesseract = await (core ??= startCore());
  const reader = readers.get(language) ?? (await startReader(tesseract, language));
  tesseract.FS.writeFile('/input', asGreyMap(scan), { canOwn: true });
  release(scan);
  if (reader.SetImageFile(AS_STORED, 0) !== 0)
    throw new Error('The page could not be handed to recognition.');
  reader.SetSourceResolution(scan.dpi);
  reader.SetPageSegMode(LAYOUTS[layout]);
  // It reads a doubtful line a second time, as white on black. In a trial of the wrong way up, every line is one.
  reader.SetVariable('tessedit_do_invert', layout === 'page' ? '1' : '0');
  reader.Recognize(null);
  const reading = readingOf(reader.GetTSVText(0));
  reader.Clear();
  return reading;
}

/** A PGM file. */
function asGreyMap({ width, height, data }: Pixels): Uint8Array {
  const header = ascii(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + width * height);
  file.set(header);
  for (let from = 0, to = header.length; from < data.length; from += 4, to += 1)
    file[to] = ((data[from] ?? 0) + 2 * (data[from + 1] ?? 0) + (data[from + 2] ?? 0)) >> 2;
  return file;
}

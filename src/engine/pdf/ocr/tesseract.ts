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
import { ascii, joined } from '../../io/bytes';
import { settingFor } from '../../io/emscripten';
import { loadFileBytes } from '../../io/shipped';
import { type Grey, SCAN_DPI } from './grey';

const MODELS: Record<ScanLanguage, string> = { eng, deu, fra, spa };
/** Tesseract's page segmentation modes. */
export const MODE = { page: 3, line: 13 };
const AS_STORED = 1;

/** Tesseract with one language's model. */
export interface Recogniser {
  core: TesseractCore;
  /** Lends Tesseract with the picture set. `shrink` says how much smaller than scanned that is. */
  look: <T>(picture: Grey, setting: { mode: number; shrink?: number }, use: (api: TessBaseApi) => T) => T;
}

let started: TesseractCore | undefined;
const recognisers: Partial<Record<ScanLanguage, Recogniser>> = {};

export async function recogniserFor(language: ScanLanguage): Promise<Recogniser> {
  started ??= await startCore();
  return (recognisers[language] ??= await startRecogniser(started, language));
}

/** Relaxed SIMD has the dot product on which recognition spends its time. WebKit cannot compile it. */
async function startCore(): Promise<TesseractCore> {
  const relaxed = await settingFor(relaxedWasm).catch(() => undefined);
  const setting = relaxed ?? (await settingFor(plainWasm));
  return (relaxed ? createRelaxed : createPlain)({ ...setting, printErr: () => undefined });
}

async function startRecogniser(core: TesseractCore, language: ScanLanguage): Promise<Recogniser> {
  const { TessBaseAPI, FS } = core;
  const path = `${language}.traineddata`;
  FS.writeFile(path, gunzipSync(await loadFileBytes(MODELS[language])), { canOwn: true });
  const api = new TessBaseAPI();
  if (api.Init(null, language) !== 0) throw new Error('The recognition model did not load.');
  FS.unlink(path);

  return {
    core,
    look({ width, height, data }, { mode, shrink = 1 }, use) {
      const greyMap = joined([ascii(`P5\n${width} ${height}\n255\n`), data]);
      FS.writeFile('/input', greyMap, { canOwn: true });
      if (api.SetImageFile(AS_STORED, 0) !== 0)
        throw new Error('The page could not be handed to recognition.');
      api.SetSourceResolution(SCAN_DPI / shrink);
      api.SetPageSegMode(mode);
      const result = use(api);
      api.Clear();
      return result;
    },
  };
}

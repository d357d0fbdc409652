import { transfer } from 'comlink';
import { franc } from 'franc-min';
import { SCAN_LANGUAGES, type ScanLanguage } from '../../../core/formats/options';
import { release } from '../../image/pixels/pixels';
import { serveWorker } from '../../workers/serve';
import { type Grey, seenIn } from './grey';
import { stripsOn, type Strip } from './layout';
import { evenLight } from './light';
import { type Reading, readingOf, type ReadStrip, wordsIn } from './reading';
import { MODE, type Recogniser, recogniserFor } from './tesseract';
import { waysUp } from './tilt';

const TRIAL_STRIPS = 2;
/** Fewer could be read by chance. */
const TELLING_LETTERS = 12;

/**
 * Tesseract's own test for which way is up needs a model of 10 MB. Reading a few lines each way does as well, and
 * tells the page's language too. Uses the scan up.
 */
async function findStrips(scan: Grey, chosen: ScanLanguage | undefined) {
  const recogniser = await recogniserFor(chosen ?? 'eng');
  evenLight(scan);
  const trials: (Reading & { strips: Strip[] })[] = [];
  for (const view of waysUp(scan)) {
    const page = seenIn(scan, view);
    const strips = stripsOn(page, recogniser);
    release(page);
    const trial = readingOf(sampleOf(strips).map((strip) => read(strip, recogniser, false)));
    trials.push({ ...trial, strips });
    if (trial.isSure && trial.sureLetters >= TELLING_LETTERS) break;
  }
  release(scan);
  const { strips, text } = trials.reduce((best, trial) =>
    trial.sureLetters > best.sureLetters ? trial : best,
  );
  return transfer(
    { strips, language: chosen ?? languageOf(text) },
    strips.map(({ picture }) => picture.data.buffer),
  );
}

/** Long lines, but not the very longest, which may be rules or the paper's edges. */
function sampleOf(strips: Strip[]): Strip[] {
  const start = Math.floor(strips.length / 4);
  return strips.toSorted((a, b) => b.picture.width - a.picture.width).slice(start, start + TRIAL_STRIPS);
}

/** With `mayInvert`, a doubtful line is read again as white on black. The wrong way up, every line is doubtful. */
function read({ picture, starts }: Strip, { look }: Recogniser, mayInvert: boolean): ReadStrip {
  return look(picture, { mode: MODE.line }, (api) => {
    api.SetVariable('tessedit_do_invert', mayInvert ? '1' : '0');
    api.Recognize(null);
    return { starts, words: wordsIn(api.GetTSVText(0)) };
  });
}

function languageOf(text: string): ScanLanguage {
  const likeliest = franc(text, { only: [...SCAN_LANGUAGES] });
  return SCAN_LANGUAGES.find((language) => language === likeliest) ?? 'eng';
}

const api = {
  findStrips,
  languageOf,
  read: async (strip: Strip, language: ScanLanguage) => read(strip, await recogniserFor(language), true),
};

export type OcrApi = typeof api;
serveWorker(api);

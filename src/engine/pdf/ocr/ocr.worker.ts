import { franc } from 'franc-min';
import { SCAN_LANGUAGES, type ScanLanguage } from '../../../core/formats/options';
import { wholeOf } from '../../../core/image/geometry';
import { release } from '../../image/pixels/pixels';
import { serveWorker } from '../../workers/serve';
import type { Reading } from './reading';
import { samplerOf, turned } from './sample';
import { recognise, type Scan } from './tesseract';

/** Quarter turns, the likeliest first. */
const TURNS = [0, 1, 3, 2];
/** Fewer could be read by chance. */
const TELLING_LETTERS = 12;

type Trial = Reading & { turns: number };

/**
 * Tesseract's own test for which way is up needs a model of 10 MB. Reading a strip of the page each way does as
 * well, costs a few hundredths of the page, and tells its language too.
 */
async function readPage(scan: Scan, chosen: ScanLanguage | undefined): Promise<Reading> {
  const sample = samplerOf(scan);
  const trial = await bestWayUp(TURNS, (turns) => recognise(sample(turns), chosen ?? 'eng', 'block'));
  const read = (turns: number, language: ScanLanguage) =>
    recognise(turned(scan, wholeOf(scan), turns), language, 'page');

  const guessed = chosen ?? languageOf(trial);
  const reading = await bestWayUp(isTelling(trial) ? [trial.turns] : TURNS, (turns) => read(turns, guessed));
  const language = chosen ?? languageOf(reading);
  return language === guessed ? reading : read(reading.turns, language);
}

const isTelling = ({ isSure, sureLetters }: Reading) => isSure && sureLetters >= TELLING_LETTERS;

async function bestWayUp(ways: number[], read: (turns: number) => Promise<Reading>): Promise<Trial> {
  const trials: Trial[] = [];
  for (const turns of ways) if (!trials.some(isTelling)) trials.push({ turns, ...(await read(turns)) });
  return trials.reduce((best, trial) => (trial.sureLetters > best.sureLetters ? trial : best));
}

function languageOf({ text }: Reading): ScanLanguage {
  const likeliest = franc(text, { only: [...SCAN_LANGUAGES] });
  return SCAN_LANGUAGES.find((language) => language === likeliest) ?? 'eng';
}

const api = {
  readPage: (scan: Scan, language: ScanLanguage | undefined) =>
    readPage(scan, language).finally(() => release(scan)),
};

export type OcrApi = typeof api;
serveWorker(api);

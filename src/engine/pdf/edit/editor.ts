import { transfer } from 'comlink';
import { totalBytes } from '../../../core/arithmetic';
import { compresses, type Options, removesLocation } from '../../../core/formats/options';
import type { PdfProblem } from '../../../core/formats/pdf';
import { assertPageCount } from '../../../core/limits';
import { type PageRange, pagesIn, splitParts } from '../../../core/pdf/page-ranges';
import { turnsOf } from '../../../core/pdf/turns';
import { Failure } from '../../../core/problems';
import { Echoes } from '../../io/echoes';
import { type ReadableSource, readAll } from '../../io/reader';
import type { Sink } from '../../io/services';
import { photoOf, pictureAsPage, picturesOn, type Recoding, recodedPicture } from '../compress/pictures';
import type { Dict } from '../objects/values';
import { writeEdition } from '../write/write-objects';
import { createAssembler, wholeEdition } from './assemble';
import { assertSoundPages } from './damage';
import { dropWhatCannotHold } from './losses';
import { type Original, readOriginal } from './original';
import { removeLocation, type XmpCleaner } from './remove-location';
import { dropUnusedResources } from './resources';

/** A page's stored thumbnail, and the private copy of the artwork that a drawing program keeps. */
const DISPENSABLE = ['Thumb', 'PieceInfo'];

/** Reads the sources whole and makes the changes that all outputs share. */
export async function openEditor(sources: ReadableSource[], options: Options, cleanXmp: XmpCleaner) {
  const echoes = new Echoes(totalBytes(sources));
  const originals = await Promise.all(sources.map((source) => readWhole(source, echoes)));
  const pages = originals.flatMap((original) => original.pages);
  assertPageCount(pages.length);
  const parts =
    options.split === undefined
      ? [{ first: 1, last: pages.length }]
      : splitParts(options.split, pages.length);
  const whole = originals.length === 1 && options.split === undefined ? originals[0] : undefined;
  const used = new Set(parts.flatMap(pagesIn).map((number) => pages[number - 1]));
  for (const original of originals) assertSoundPages(original, (page) => used.has(page));

  turn(pages, options);
  const losses: PdfProblem[] = originals.flatMap((original) => dropWhatCannotHold(original, !whole));
  const cleaned = removesLocation(options)
    ? originals.map((original) => removeLocation(original, cleanXmp))
    : [];
  const hadLocation = (await Promise.all(cleaned)).includes(true);
  if (compresses(options)) originals.forEach(dropDispensable);
  if (options.split !== undefined) originals.forEach(dropUnusedResources);
  const assemble = whole ? () => ({ ...wholeEdition(whole), linksDropped: 0 }) : createAssembler(originals);

  /** Those of the part in hand. The page refers to them by their place here. */
  let pictures: Dict[] = [];

  async function write(range: PageRange, recoded: Recoding, sink: Sink, copied?: Echoes) {
    const { trailer, resolve, linksDropped } = assemble(range);
    const standIns = new Map(
      pictures.map((picture, at) => [picture, recoded[at] && recodedPicture(picture, recoded[at])]),
    );
    const edition = { trailer, resolve: (dict: Dict) => standIns.get(dict) ?? resolve(dict) };
    return { size: await writeEdition(edition, sink, copied), linksDropped };
  }

  return {
    plan: { parts, pageCount: pages.length, losses, hadLocation },

    findPictures({ first, last }: PageRange) {
      const found = picturesOn(pages.slice(first - 1, last));
      pictures = [...found.keys()];
      return [...found.values()];
    },

    photo(index: number) {
      const jpeg = pictures[index] && photoOf(pictures[index])?.slice();
      return jpeg && transfer(jpeg, [jpeg.buffer]);
    },

    async writePicture(index: number, sink: Sink) {
      const picture = pictures[index];
      if (picture) await writeEdition(pictureAsPage(picture), sink);
    },

    writePart: (range: PageRange, recoded: Recoding, output: Sink) => write(range, recoded, output, echoes),
    /** With its pictures as they are. */
    measurePart: async (range: PageRange, drain: Sink) => (await write(range, [], drain)).size,
  };
}

export type Editor = Awaited<ReturnType<typeof openEditor>>;

async function readWhole(source: ReadableSource, echoes: Echoes): Promise<Original> {
  const bytes = await readAll(source);
  if (source.uri) echoes.remember(source.uri, 0, bytes);
  const original = await readOriginal(source.name, bytes);
  if (!original) throw new Failure('damaged');
  return original;
}

function turn(pages: Dict[], options: Options) {
  for (const [at, degrees] of turnsOf(options, pages.length).entries()) {
    const page = pages[at];
    if (page && degrees) page.set('Rotate', ((((page.number('Rotate') ?? 0) + degrees) % 360) + 360) % 360);
  }
}

function dropDispensable({ dicts }: Original) {
  for (const dict of dicts) if (dict.has('Type')) for (const key of DISPENSABLE) dict.delete(key);
}

import { compresses, type Options, removesLocation } from '../../../core/formats/options';
import type { PdfProblem } from '../../../core/formats/pdf';
import { assertPageCount } from '../../../core/limits';
import { type PageRange, splitParts } from '../../../core/pdf/page-ranges';
import { turnsOf } from '../../../core/pdf/turns';
import { type ReadableSource, readAll } from '../../io/reader';
import type { Sink } from '../../io/services';
import { pictureAsPage, picturesOn, type Recoded, recodedPicture } from '../compress/pictures';
import type { Dict } from '../objects/values';
import { writeEdition } from '../write/write-objects';
import { createAssembler, wholeEdition } from './assemble';
import { dropWhatCannotHold } from './losses';
import { type Original, readOriginal } from './original';
import { removeLocation, type XmpCleaner } from './remove-location';
import { dropUnusedResources } from './resources';

/** A page's stored thumbnail, and the private copy of the artwork that a drawing program keeps. */
const DISPENSABLE = ['Thumb', 'PieceInfo'];

/** Reads the sources whole and makes the changes that all outputs share. */
export async function openEditor(sources: ReadableSource[], options: Options, cleanXmp: XmpCleaner) {
  const originals = await Promise.all(sources.map(async (source) => readOriginal(await readAll(source))));
  const pages = originals.flatMap((original) => original.pages);
  assertPageCount(pages.length);
  const parts =
    options.split === undefined
      ? [{ first: 1, last: pages.length }]
      : splitParts(options.split, pages.length);
  const whole = originals.length === 1 && options.split === undefined ? originals[0] : undefined;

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
  return {
    plan: { parts, pageCount: pages.length, losses, hadLocation },

    findPictures({ first, last }: PageRange) {
      const found = picturesOn(pages.slice(first - 1, last));
      pictures = [...found.keys()];
      return [...found.values()];
    },

    async writePicture(index: number, sink: Sink) {
      const picture = pictures[index];
      if (picture) await writeEdition(pictureAsPage(picture), sink);
    },

    async writePart(range: PageRange, recoded: (Recoded | undefined)[], sink: Sink) {
      const { trailer, resolve, linksDropped } = assemble(range);
      const standIns = new Map(
        pictures.map((picture, at) => [picture, recoded[at] && recodedPicture(picture, recoded[at])]),
      );
      const size = await writeEdition(
        { trailer, resolve: (dict) => standIns.get(dict) ?? resolve(dict) },
        sink,
      );
      return { size, linksDropped };
    },
  };
}

export type Editor = Awaited<ReturnType<typeof openEditor>>;

function turn(pages: Dict[], options: Options) {
  for (const [at, degrees] of turnsOf(options, pages.length).entries()) {
    const page = pages[at];
    if (page && degrees) page.set('Rotate', ((((page.number('Rotate') ?? 0) + degrees) % 360) + 360) % 360);
  }
}

function dropDispensable({ dicts }: Original) {
  for (const dict of dicts) if (dict.has('Type')) for (const key of DISPENSABLE) dict.delete(key);
}

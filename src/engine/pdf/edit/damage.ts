// Viewers draw a damaged page as far as they can and say nothing, so its instructions are checked here.
import { Failure } from '../../../core/problems';
import { textAt } from '../../io/bytes';
import { type ReadableSource, readAll } from '../../io/reader';
import { tokensIn } from '../objects/content';
import { unpackedIfWhole } from '../objects/filters';
import { descend } from '../objects/trees';
import { type Dict, isDict, type Value } from '../objects/values';
import { type Original, readOriginal } from './original';

/** What no operator or number holds. Names, strings and comments may hold anything. */
const JUNK = /^(?![/(%]).*[^!-~]/s;
/** A lost sector, but not the padding with which some programs end a stream. */
const ZEROED = /\0{256}\s*[^\0\s]/;
/** Sound ones that libpdf cannot undo. */
const UNCHECKED_FILTERS: Value[] = ['Crypt', 'BrotliDecode'];
const INLINE_PICTURE = /\bID\s/;

/** For a file in which PDFium finds `count` pages. PDFium alone judges one that cannot be parsed here. */
export async function checkPages(source: ReadableSource, count: number, numbers: number[]): Promise<void> {
  const original = await readOriginal(source.name, await readAll(source));
  if (!original) return;
  if (original.pages.length > count) throw new Failure('damaged');
  const chosen = new Set(numbers);
  assertSoundPages(original, (_, at) => chosen.has(at + 1));
}

/** Refuses the first of an original's `chosen` pages that is damaged. */
export function assertSoundPages(
  { name, pages, dicts, holed }: Original,
  chosen: (page: Dict, at: number) => boolean,
): void {
  const numbers = new Map(pages.map((page, at) => [page, at + 1]));
  let anySumAgrees: boolean | undefined;
  // A program that gets its checksums wrong gets all of them wrong.
  const trustsSums = () => (anySumAgrees ??= dicts.some((dict) => unpackedIfWhole(dict)?.sumAgrees));
  let page = 0;
  for (const dict of descend(pages.filter(chosen), drawnWith)) {
    page = numbers.get(dict) ?? page;
    if (holed.has(dict) || (numbers.has(dict) && lacksInstructions(dict)) || isGarbled(dict, trustsSums))
      throw new Failure('page-damaged', { page, name });
  }
}

/** From a page to its instructions and resources, and from those to its forms. */
function drawnWith(dict: Dict): Dict[] {
  const objects = [...(dict.dict('XObject')?.values() ?? [])].filter(isDict);
  const forms = objects.filter((object) => object.get('Subtype') === 'Form');
  return [...dict.dicts('Contents'), ...dict.dicts('Resources'), ...forms];
}

/** An empty dictionary is how some programs say that a page is blank. */
const lacksInstructions = (page: Dict) =>
  page.list('Contents').some((part) => (isDict(part) ? !part.data && part.size > 0 : part !== null));

function isGarbled(stream: Dict, trustsSums: () => boolean): boolean {
  if (!stream.data || stream.list('Filter').some((filter) => UNCHECKED_FILTERS.includes(filter)))
    return false;
  const found = unpackedIfWhole(stream);
  if (!found) return true;
  return found.sumAgrees === false ? trustsSums() : !stream.has('Filter') && holdsJunk(textAt(found.data));
}

function holdsJunk(content: string): boolean {
  if (!/[^\s!-~]/.test(content) || INLINE_PICTURE.test(content)) return false;
  for (const [token] of tokensIn(content)) if (JUNK.test(token)) return true;
  return ZEROED.test(content);
}

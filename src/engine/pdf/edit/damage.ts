// Viewers draw a damaged page as far as they can and say nothing, so its instructions are checked here.
import { Failure } from '../../../core/problems';
import { textAt } from '../../io/bytes';
import { tokensIn } from '../objects/content';
import { undoFilters } from '../objects/filters';
import { descend } from '../objects/trees';
import { type Dict, isDict } from '../objects/values';
import type { Original } from './original';

/** What no operator or number holds. Names, strings and comments may hold anything. */
const JUNK = /^(?![/(%]).*[^!-~]/s;
/** A lost sector, but not the padding with which some programs end a stream. */
const ZEROED = /\0{256}[^\0\s]/;
const INLINE_PICTURE = /\bID\s/;

/** Refuses the first of an original's `chosen` pages that is damaged. */
export function assertSoundPages(
  { name, pages, holed }: Original,
  chosen: (page: Dict, at: number) => boolean,
): void {
  const numbers = new Map(pages.map((page, at) => [page, at + 1]));
  let page = 0;
  for (const dict of descend(pages.filter(chosen), drawnWith)) {
    page = numbers.get(dict) ?? page;
    if (holed.has(dict) || isGarbled(dict)) throw new Failure('page-damaged', { page, name });
  }
}

/** From a page to its instructions and resources, and from those to its forms. */
function drawnWith(dict: Dict): Dict[] {
  const objects = [...(dict.dict('XObject')?.values() ?? [])].filter(isDict);
  const forms = objects.filter((object) => object.get('Subtype') === 'Form');
  return [...dict.dicts('Contents'), ...dict.dicts('Resources'), ...forms];
}

function isGarbled(stream: Dict): boolean {
  if (!stream.data) return false;
  try {
    const data = undoFilters(stream, stream.data);
    // Deflated data has a checksum. Of any other, only the look can tell.
    return !stream.has('Filter') && holdsJunk(textAt(data));
  } catch (error) {
    // Any other error is for a filter that is not known here.
    return error instanceof Failure;
  }
}

function holdsJunk(content: string): boolean {
  if (!/[^\s!-~]/.test(content) || INLINE_PICTURE.test(content)) return false;
  for (const [token] of tokensIn(content)) if (JUNK.test(token)) return true;
  return ZEROED.test(content);
}

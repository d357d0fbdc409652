import { sumBy } from '../../../core/arithmetic';
import { signatureOffset } from '../../../core/formats/pdf';
import { MiB } from '../../../core/limits';
import { ascii, type Bytes, joined, textAt } from '../../io/bytes';
import { type ParsedPdf, parsePdf } from '../objects/parse';
import { descend, kidsOf } from '../objects/trees';
import { type Dict, indirect } from '../objects/values';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
/** An index that leads nowhere, which sends the parser looking through the file for its objects. */
const LOST_INDEX = ascii('\nstartxref\n0\n%%EOF');
/** How far from one of the file's ends its trailer may lie. */
const TRAILER_REACH = MiB;

/** An input, read whole. */
export interface Original extends ParsedPdf {
  name: string;
  catalog: Dict;
  /** Each holds what it would inherit, so that it can stand anywhere. */
  pages: Dict[];
  /** The pages and the nodes above them. */
  pageTree: Dict[];
}

type Reading = Omit<Original, 'name'>;

/** Nothing where the file, or any of its pages, is lost. */
export async function readOriginal(name: string, file: Bytes): Promise<Original | undefined> {
  // Offsets count from the signature.
  const bytes = file.subarray(signatureOffset(file));
  const asItIs = await tryReading(bytes);
  const reading = asItIs?.holed.size === 0 ? asItIs : ((await tryRepairing(bytes)) ?? asItIs);
  return reading && { ...reading, name };
}

/** A search finds objects but not the key to encrypted ones. */
async function tryRepairing(bytes: Bytes): Promise<Reading | undefined> {
  const isEncrypted = [bytes.subarray(0, TRAILER_REACH), bytes.subarray(-TRAILER_REACH)].some((end) =>
    textAt(end).includes('/Encrypt'),
  );
  return isEncrypted ? undefined : tryReading(joined([bytes, LOST_INDEX]));
}

async function tryReading(bytes: Bytes): Promise<Reading | undefined> {
  const parsed = await parsePdf(bytes).catch(() => undefined);
  const catalog = parsed?.trailer.dict('Root');
  if (!parsed || !catalog) return undefined;
  const pageTree = pageTreeOf(catalog);
  const pages = pageTree.filter(isPage);
  // Without its count, nothing shows whether damage has taken some of a node's pages.
  const mayLackPages = (node: Dict) => node.has('Kids') && (!node.has('Count') || parsed.holed.has(node));
  const isWhole = pages.length >= (pageTree[0]?.number('Count') || 1) && !pageTree.some(mayLackPages);
  if (!isWhole) return undefined;
  pageTree.toReversed().forEach(recount);
  return { ...parsed, catalog, pageTree, pages };
}

/** A reader shows no more pages than a node counts. */
function recount(node: Dict) {
  const countOf = (kid: Dict) => (isPage(kid) ? 1 : (kid.number('Count') ?? 0));
  if (!isPage(node)) node.set('Count', sumBy(kidsOf(node), countOf));
}

const isPage = (node: Dict) => !node.has('Kids') && node.get('Type') !== 'Pages';

function pageTreeOf(catalog: Dict): Dict[] {
  const listed = new Set<Dict>();
  // A page that is listed twice is two pages, which may turn differently or go to different parts.
  const distinct = (kid: Dict) =>
    listed.has(kid) && !kid.has('Kids') ? indirect(kid.copy()) : (listed.add(kid), kid);
  return descend(catalog.dicts('Pages'), (node) => {
    const heirs = kidsOf(node).map(distinct);
    for (const heir of heirs)
      for (const key of INHERITED) heir.assign({ [key]: heir.get(key) ?? node.get(key) });
    if (heirs.length > 0) node.set('Kids', heirs);
    return heirs;
  });
}

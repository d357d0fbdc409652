import { signatureOffset } from '../../../core/formats/pdf';
import { ascii, type Bytes, joined } from '../../io/bytes';
import { damagedPdf } from '../failures';
import { type ParsedPdf, parsePdf } from '../objects/parse';
import { descend, kidsOf } from '../objects/trees';
import type { Dict } from '../objects/values';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
/** An index that leads nowhere, which sends the parser looking through the file for its objects. */
const LOST_INDEX = ascii('\nstartxref\n0\n%%EOF');

/** An input, read whole. */
export interface Original extends ParsedPdf {
  catalog: Dict;
  /** Each holds what it would inherit, so that it can stand anywhere. */
  pages: Dict[];
  /** The pages and the nodes above them. */
  pageTree: Dict[];
}

export async function readOriginal(file: Bytes): Promise<Original> {
  // Offsets count from the signature.
  const bytes = file.subarray(signatureOffset(file));
  const original = (await tryReading(bytes)) ?? (await tryRepairing(bytes));
  if (!original) throw damagedPdf();
  return original;
}

/** A search finds objects but not the key to encrypted ones. */
async function tryRepairing(bytes: Bytes): Promise<Original | undefined> {
  const isEncrypted = new TextDecoder('latin1').decode(bytes).includes('/Encrypt');
  return isEncrypted ? undefined : tryReading(joined([bytes, LOST_INDEX]));
}

async function tryReading(bytes: Bytes): Promise<Original | undefined> {
  const parsed = await parsePdf(bytes).catch(() => undefined);
  const catalog = parsed?.trailer.dict('Root');
  if (!parsed || parsed.hasHoles || !catalog) return undefined;
  const pageTree = descend(catalog.dicts('Pages'), heirsOf);
  const pages = pageTree.filter((node) => !node.has('Kids') && node.get('Type') !== 'Pages');
  return pages.length > 0 ? { ...parsed, catalog, pageTree, pages } : undefined;
}

function heirsOf(node: Dict): Dict[] {
  const heirs = kidsOf(node);
  for (const heir of heirs)
    for (const key of INHERITED) heir.assign({ [key]: heir.get(key) ?? node.get(key) });
  return heirs;
}

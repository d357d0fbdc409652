import type { PageRange } from '../../../core/pdf/page-ranges';
import { type Dict, dictOf, indirect } from '../objects/values';
import type { Edition } from '../write/write-objects';
import { bookmarksOf } from './bookmarks';
import { labelsOf, layers, namedObjects } from './extras';
import { fieldsOf } from './fields';
import { pageLedTo, resolveDestinations } from './links';
import type { Original } from './original';
import { Selection } from './selection';
import { tagsOf } from './tags';

/** What a joined document takes from the first of its originals. */
const SETTINGS = [
  'Lang',
  'Metadata',
  'OutputIntents',
  'PageLayout',
  'PageMode',
  'URI',
  'ViewerPreferences',
  'Extensions',
];
/** The file's header says 1.7. */
const LATEST_VERSION = '2.0';
const ID_BYTES = 16;

/** The original with all that it holds. */
export function wholeEdition(original: Original): Edition {
  return { trailer: trailerOf(original.catalog, [original]), resolve: (dict) => dict };
}

function trailerOf(catalog: Dict, originals: Original[]): Dict {
  if (originals.some(({ version }) => version === LATEST_VERSION)) catalog.set('Version', LATEST_VERSION);
  const info = originals[0]?.trailer.dict('Info');
  const id = crypto.getRandomValues(new Uint8Array(ID_BYTES));
  return dictOf({ Root: indirect(catalog), Info: info && indirect(info), ID: [id, id] });
}

/** Lays the originals end to end, and gives the function that makes a document of any range of their pages. */
export function createAssembler(
  originals: Original[],
): (range: PageRange) => Edition & { linksDropped: number } {
  originals.forEach(resolveDestinations);
  const pages = originals.flatMap((original) => original.pages.map((dict) => ({ dict, original })));
  const structures = [
    ...[bookmarksOf, fieldsOf, tagsOf, labelsOf].map((read) => read(originals)),
    layers,
    namedObjects,
  ];
  const bound = new Set([
    ...originals.flatMap(({ catalog, pageTree }) => [catalog, ...pageTree]),
    ...pages.flatMap(({ dict }) => dict.dicts('Annots')),
    ...structures.flatMap((structure) => structure.bound ?? []),
  ]);

  return ({ first, last }) => {
    const selection = new Selection(pages.slice(first - 1, last), bound);
    const { tree, linksDropped } = pageTreeOf(selection);
    const catalog = dictOf({ Type: 'Catalog', Pages: tree });
    for (const key of SETTINGS) catalog.assign({ [key]: selection.originals[0]?.catalog.get(key) });
    for (const structure of structures) catalog.assign(structure.select(selection));
    return {
      linksDropped,
      trailer: trailerOf(catalog, selection.originals),
      resolve: (dict) =>
        dict.get('S') === 'GoTo' && leadsOutside(dict, selection) ? undefined : selection.resolve(dict),
    };
  };
}

function leadsOutside(holder: Dict, selection: Selection): boolean {
  const page = pageLedTo(holder);
  return !!page && !selection.has(page);
}

function pageTreeOf(selection: Selection) {
  const tree = indirect(dictOf({ Type: 'Pages', Count: selection.pages.length }));
  let linksDropped = 0;
  const kids = selection.pages.map(({ dict }) => {
    const annotations = dict.dicts('Annots');
    const kept = annotations.filter(
      (note) => note.get('Subtype') !== 'Link' || !leadsOutside(note, selection),
    );
    linksDropped += annotations.length - kept.length;
    for (const annotation of kept) selection.keep(annotation);
    // `B` chains a page to others in an article thread.
    return selection
      .keep(dict)
      .assign({ Type: 'Page', Parent: tree, Annots: kept.length > 0 ? kept : undefined, B: undefined });
  });
  return { tree: tree.assign({ Kids: kids }), linksDropped };
}

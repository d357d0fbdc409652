import { sumBy } from '../../../core/arithmetic';
import { chainOf } from '../objects/trees';
import { type Dict, dictOf, indirect } from '../objects/values';
import { pageLedTo } from './links';
import type { Original } from './original';
import type { Selection, Structure } from './selection';

interface Bookmark {
  dict: Dict;
  /** The page that it goes with. A bare heading has none, and stays as long as anything under it does. */
  page: Dict | undefined;
  children: Bookmark[];
}

export function bookmarksOf(originals: Original[]): Structure {
  const all = originals.flatMap(readBookmarks);
  return {
    select(selection) {
      const kept = keptAmong(all, selection);
      return { Outlines: kept.length > 0 ? adopt(dictOf({ Type: 'Outlines' }), kept) : undefined };
    },
  };
}

function readBookmarks({ catalog, pages }: Original): Bookmark[] {
  const seen = new Set<Dict>();
  let latest = pages[0];

  function under(parent: Dict | undefined): Bookmark[] {
    const unseen = chainOf(parent?.dict('First'), 'Next').filter((dict) => !seen.has(dict) && seen.add(dict));
    return unseen.map((dict) => {
      const target = pageLedTo(dict);
      latest = target ?? latest;
      // One that opens a web address goes with the bookmark before it.
      return { dict, page: dict.has('First') ? target : latest, children: under(dict) };
    });
  }
  return under(catalog.dict('Outlines'));
}

function keptAmong(bookmarks: Bookmark[], selection: Selection): Dict[] {
  const kept: Dict[] = [];
  for (const { dict, page, children } of bookmarks) {
    const isHere = selection.has(page);
    const below = children.length > 0 ? keptAmong(children, selection) : [];
    if (!isHere && below.length === 0) continue;
    const copy = dict.copy();
    if (!isHere && page) copy.assign({ Dest: below[0]?.get('Dest'), A: below[0]?.get('A') });
    kept.push(adopt(copy, below));
  }
  return kept;
}

/** `Count` is how many bookmarks show under one when it is open, and is negative while it is closed. */
function adopt(parent: Dict, children: Dict[]): Dict {
  for (const [at, child] of children.entries())
    child.assign({ Parent: parent, Prev: children[at - 1], Next: children[at + 1] });
  const shown = sumBy(children, (child) => 1 + Math.max(0, child.number('Count') ?? 0));
  const count = (parent.number('Count') ?? 0) < 0 ? -shown : shown;
  return indirect(parent.assign({ First: children[0], Last: children.at(-1), Count: count || undefined }));
}

import { sumBy } from '../../../core/arithmetic';
import { chainOf } from '../objects/trees';
import { type Dict, dictOf, indirect } from '../objects/values';
import { Branches } from './branches';
import { pageLedTo } from './links';
import type { Original } from './original';
import type { Structure } from './selection';

interface Bookmark {
  dict: Dict;
  /** The page that it goes with. A bare heading has none, and stays as long as anything under it does. */
  page: Dict | undefined;
}

export function bookmarksOf(originals: Original[]): Structure {
  const branches = new Branches<Bookmark>();
  for (const original of originals) readBookmarks(original, branches);
  return {
    select(selection) {
      const keptUnder = branches.keptBy(selection);
      function copyOf(bookmark: Bookmark): Dict {
        const [copy, below] = [bookmark.dict.copy(), keptUnder(bookmark).map(copyOf)];
        if (bookmark.page && !selection.has(bookmark.page))
          copy.assign({ Dest: below[0]?.get('Dest'), A: below[0]?.get('A') });
        return adopt(copy, below);
      }
      const kept = keptUnder().map(copyOf);
      return { Outlines: kept.length > 0 ? adopt(dictOf({ Type: 'Outlines' }), kept) : undefined };
    },
  };
}

function readBookmarks({ catalog, pages }: Original, branches: Branches<Bookmark>) {
  const seen = new Set<Dict>();
  let latest = pages[0];

  function readUnder(holder: Dict | undefined, parent?: Bookmark) {
    const unseen = chainOf(holder?.dict('First'), 'Next').filter((dict) => !seen.has(dict) && seen.add(dict));
    for (const dict of unseen) {
      const target = pageLedTo(dict);
      latest = target ?? latest;
      // One that opens a web address goes with the bookmark before it.
      const bookmark = { dict, page: dict.has('First') ? target : latest };
      branches.add(bookmark, parent, bookmark.page);
      readUnder(dict, bookmark);
    }
  }
  readUnder(catalog.dict('Outlines'));
}

/** `Count` is how many bookmarks show under one when it is open, and is negative while it is closed. */
function adopt(parent: Dict, children: Dict[]): Dict {
  for (const [at, child] of children.entries())
    child.assign({ Parent: parent, Prev: children[at - 1], Next: children[at + 1] });
  const shown = sumBy(children, (child) => 1 + Math.max(0, child.number('Count') ?? 0));
  const count = (parent.number('Count') ?? 0) < 0 ? -shown : shown;
  return indirect(parent.assign({ First: children[0], Last: children.at(-1), Count: count || undefined }));
}

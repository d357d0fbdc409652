import { type Dict, indirect } from '../objects/values';
import type { Original } from './original';

interface Page {
  dict: Dict;
  original: Original;
}

/**
 * What one output takes from the originals, which stay as they are for the next. Pages, annotations, fields and tags
 * all point at one another, so they are `bound` to their place: one is written only if it was kept, or else any page
 * would bring the whole file with it.
 */
export class Selection {
  private readonly copies = new Map<Dict, Dict>();
  readonly originals: Original[];

  constructor(
    readonly pages: Page[],
    private readonly bound: Set<Dict>,
  ) {
    this.originals = [...new Set(pages.map(({ original }) => original))];
    for (const { dict } of pages) this.keep(dict);
  }

  /** Gives this output's own copy, which may be changed. */
  keep(dict: Dict, standIn?: Dict): Dict {
    const copy = standIn ?? this.copies.get(dict) ?? indirect(dict.copy());
    this.copies.set(dict, copy);
    return copy;
  }

  readonly has = (dict: Dict | undefined): boolean => !!dict && this.copies.has(dict);

  /** What belongs to no page, such as an attachment, goes where the first page goes. */
  readonly hasStartOf = (original: Original): boolean => this.has(original.pages[0]);

  resolve(dict: Dict): Dict | undefined {
    return this.copies.get(dict) ?? (this.bound.has(dict) ? undefined : dict);
  }
}

/** One kind of structure across the originals, such as their bookmarks. */
export interface Structure {
  bound?: Dict[];
  /** Keeps what belongs to the selected pages, and gives the entries for the output's catalog. */
  select(selection: Selection): Record<string, Dict | undefined>;
}

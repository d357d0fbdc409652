// The structure tree, from which a screen reader takes headings, tables, reading order and the text of pictures.
import { descend, numberTreeOf, readNumberTree } from '../objects/trees';
import { Dict, dictOf, indirect, isDict, type Value } from '../objects/values';
import { append, Branches } from './branches';
import type { Original } from './original';
import type { Structure } from './selection';

const PARENT_KEYS = ['StructParent', 'StructParents'];

/** One of an element's kids: another element, or content on a page. */
interface Tag {
  kid: Value;
}

const isElement = (kid: Value): kid is Dict => isDict(kid) && kid.has('S');
const elementsIn = (parent: Dict) => parent.list('K').filter(isElement);
const pageOf = (kid: Value, element: Dict) => (isDict(kid) && kid.dict('Pg')) || element.dict('Pg');
const rootsOf = (originals: Original[]) =>
  originals.flatMap(({ catalog }) => catalog.dicts('StructTreeRoot'));

export function tagsOf(originals: Original[]): Structure {
  const branches = new Branches<Tag>();
  for (const original of originals) readTags(original, branches);
  // Each entry goes where the first element that it names goes.
  const parents = new Map<Value | undefined, [number, Value][]>();
  for (const entry of joinParentTrees(originals)) append(parents, [entry[1]].flat().find(isDict), entry);

  return {
    bound: descend(rootsOf(originals), elementsIn),
    select(selection) {
      const roots = rootsOf(selection.originals);
      if (roots.length === 0) return {};
      const keptUnder = branches.keptBy(selection);
      const kidsOf = (tag?: Tag) => keptUnder(tag).map(({ kid }) => kid);
      const tags = descend(keptUnder(), keptUnder);
      for (const tag of tags) if (isElement(tag.kid)) selection.keep(tag.kid).set('K', kidsOf(tag));

      const joinedMap = (key: string) =>
        new Dict(roots.toReversed().flatMap((root) => [...(root.dict(key) ?? [])]));
      const root = dictOf({
        Type: 'StructTreeRoot',
        K: kidsOf(),
        ParentTree: numberTreeOf(tags.flatMap(({ kid }) => parents.get(kid) ?? []).sort(([a], [b]) => a - b)),
        RoleMap: joinedMap('RoleMap'),
        ClassMap: joinedMap('ClassMap'),
      });
      for (const old of roots) selection.keep(old, indirect(root));
      return { StructTreeRoot: root, MarkInfo: dictOf({ Marked: true }) };
    },
  };
}

/** Content finds its element by a number that each file counts from 0, so later files' numbers move up. */
function joinParentTrees(originals: Original[]): [number, Value][] {
  let next = 0;
  return originals.flatMap(({ catalog, dicts }) => {
    const offset = next;
    function moved(number: number) {
      next = Math.max(next, number + offset + 1);
      return number + offset;
    }
    for (const key of PARENT_KEYS)
      for (const dict of dicts) if (dict.has(key)) dict.set(key, moved(dict.number(key) ?? 0));
    const entries = readNumberTree(catalog.dict('StructTreeRoot')?.dict('ParentTree'));
    return entries.map(([number, parent]): [number, Value] => [moved(number), parent]);
  });
}

/** An empty element, such as a blank table cell, goes with the content before it. */
function readTags(original: Original, branches: Branches<Tag>) {
  const seen = new Set<Value>();
  const kidsOf = (holder: Dict, parent?: Tag) =>
    holder
      .list('K')
      .filter((kid) => (isElement(kid) ? !seen.has(kid) && seen.add(kid) : parent))
      .map((kid) => ({ kid, holder, parent }));
  const tops = rootsOf([original]).flatMap((root) => kidsOf(root));

  let latest = original.pages[0];
  for (const tag of descend(tops, (above) => (isElement(above.kid) ? kidsOf(above.kid, above) : []))) {
    const { kid, holder, parent } = tag;
    const page = pageOf(kid, holder);
    if (isElement(kid)) {
      // Not every program fills in an element's parent and page.
      kid.assign({ P: holder, Pg: page });
      branches.add(tag, parent, kid.list('K').length === 0 ? latest : undefined);
    } else {
      latest = page ?? latest;
      branches.add(tag, parent, page);
    }
  }
}

// The structure tree, from which a screen reader takes headings, tables, reading order and the text of pictures.
import { descend, numberTreeOf, readNumberTree } from '../objects/trees';
import { Dict, dictOf, indirect, isDict, type Value } from '../objects/values';
import type { Original } from './original';
import type { Selection, Structure } from './selection';

const PARENT_KEYS = ['StructParent', 'StructParents'];

const isElement = (kid: Value): kid is Dict => isDict(kid) && kid.has('S');
const elementsIn = (parent: Dict) => parent.list('K').filter(isElement);
/** A kid that is no element is content on a page. */
const pageOf = (content: Value, element: Dict) =>
  (isDict(content) && content.dict('Pg')) || element.dict('Pg');
const rootsOf = (originals: Original[]) =>
  originals.flatMap(({ catalog }) => catalog.dicts('StructTreeRoot'));

export function tagsOf(originals: Original[]): Structure {
  const parents = joinParentTrees(originals);
  const onPage = new Map(originals.flatMap((original) => [...elementsByPage(original)]));

  return {
    bound: descend(rootsOf(originals), elementsIn),
    select(selection) {
      const roots = rootsOf(selection.originals);
      if (roots.length === 0) return {};
      const leaves = selection.pages.flatMap(({ dict }) => onPage.get(dict) ?? []);
      for (const element of descend(leaves, (node) => node.list('P').filter(isElement)))
        keep(element, selection);

      const joinedMap = (key: string) =>
        new Dict(roots.toReversed().flatMap((root) => [...(root.dict(key) ?? [])]));
      const root = dictOf({
        Type: 'StructTreeRoot',
        K: roots.flatMap(elementsIn),
        ParentTree: numberTreeOf(parents.filter(([, parent]) => selection.has(firstElementOf(parent)))),
        RoleMap: joinedMap('RoleMap'),
        ClassMap: joinedMap('ClassMap'),
      });
      for (const old of roots) selection.keep(old, indirect(root));
      return { StructTreeRoot: root, MarkInfo: dictOf({ Marked: true }) };
    },
  };
}

const firstElementOf = (parent: Value) => (Array.isArray(parent) ? parent : [parent]).find(isDict);

function keep(element: Dict, selection: Selection) {
  const kids = element.list('K').filter((kid) => isElement(kid) || selection.has(pageOf(kid, element)));
  selection.keep(element).set('K', kids);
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

/** An empty element, such as a blank table cell, goes with the one before it. */
function elementsByPage(original: Original): Map<Dict | undefined, Dict[]> {
  const onPage = new Map<Dict | undefined, Dict[]>(original.pages.map((page) => [page, []]));
  let latest = original.pages[0];
  for (const element of descend(rootsOf([original]), adoptedElements).filter(isElement)) {
    const kids = element.list('K');
    const pages =
      kids.length > 0 ? kids.filter((kid) => !isElement(kid)).map((kid) => pageOf(kid, element)) : [latest];
    for (const page of new Set(pages)) onPage.get(page)?.push(element);
    latest = pages.at(-1) ?? latest;
  }
  return onPage;
}

/** Not every program fills in an element's parent and page. */
const adoptedElements = (parent: Dict) =>
  elementsIn(parent).map((element) =>
    element.assign({ P: parent, Pg: element.dict('Pg') ?? parent.dict('Pg') }),
  );

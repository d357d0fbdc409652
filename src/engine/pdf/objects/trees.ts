import { ascii } from '../../io/bytes';
import { byteText, type Dict, dictOf, indirect, type Value } from './values';

/** Every node, parents first and in order. It survives loops and any depth. */
export function descend<Node>(roots: Node[], childrenOf: (node: Node) => Node[]): Node[] {
  const seen = new Set<Node>();
  const waiting = roots.toReversed();
  for (let node; (node = waiting.pop());) {
    if (seen.has(node)) continue;
    seen.add(node);
    for (const child of childrenOf(node).toReversed()) waiting.push(child);
  }
  return [...seen];
}

export const kidsOf = (node: Dict): Dict[] => node.dicts('Kids');

/** A node and those that follow from it by one key, such as `Parent` or `Next`. */
export const chainOf = (first: Dict | undefined, key: string): Dict[] =>
  descend(first ? [first] : [], (node) => node.dicts(key));

function pairsOf(tree: Dict | undefined, key: 'Names' | 'Nums'): [Value, Value][] {
  return descend(tree ? [tree] : [], kidsOf).flatMap((node) =>
    node
      .list(key)
      .flatMap((name, at, all): [Value, Value][] => (at % 2 === 0 ? [[name, all[at + 1] ?? null]] : [])),
  );
}

export const readNumberTree = (tree: Dict | undefined): [number, Value][] =>
  pairsOf(tree, 'Nums').map(([number, value]) => [Number(number), value]);

export const readNameTree = (tree: Dict | undefined): [string, Value][] =>
  pairsOf(tree, 'Names').flatMap(([name, value]) =>
    name instanceof Uint8Array ? [[byteText(name), value]] : [],
  );

/** The entries must be in order. */
export const numberTreeOf = (entries: [number, Value][]): Dict => indirect(dictOf({ Nums: entries.flat() }));

export function nameTreeOf(entries: [string, Value][]): Dict {
  const sorted = entries.toSorted(([a], [b]) => (a < b ? -1 : 1));
  return indirect(dictOf({ Names: sorted.flatMap(([name, value]) => [ascii(name), value]) }));
}

const UTF16_MARK = '\xfe\xff';

/** Hands out the bytes of text strings, with "_2" and so on after one whose text is taken. */
export function createRenamer(): (name: string) => string {
  const taken = new Set<string>();
  return (name) => {
    const isWide = name.startsWith(UTF16_MARK);
    const text = isWide ? new TextDecoder('utf-16be').decode(ascii(name)) : name;
    let suffix = '';
    for (let copy = 2; taken.has(text + suffix); copy += 1) suffix = `_${copy}`;
    taken.add(text + suffix);
    return name + (isWide ? suffix.replace(/./g, '\0$&') : suffix);
  };
}

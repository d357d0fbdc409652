import { descend } from '../objects/trees';
import type { Dict } from '../objects/values';
import type { Selection } from './selection';

/** A tree's nodes by their pages, so that a part of a long document finds its own without going through the rest. */
export class Branches<Node> {
  private readonly places = new Map<Node, { order: number; parent: Node | undefined }>();
  private readonly onPage = new Map<Dict | undefined, Node[]>();

  /** In the tree's own order. */
  add(node: Node, parent: Node | undefined, page?: Dict): void {
    this.places.set(node, { order: this.places.size, parent });
    append(this.onPage, page, node);
  }

  /** Keeps the nodes on the selected pages and those above them. Gives the kept children of a node, or of the top. */
  keptBy({ pages }: Selection): (parent?: Node) => Node[] {
    const { places, onPage } = this;
    const leaves = pages.flatMap(({ dict }) => onPage.get(dict) ?? []);
    const kept = descend(leaves, (node) => [places.get(node)?.parent ?? node]);
    const orderOf = (node: Node) => places.get(node)?.order ?? 0;
    const children = new Map<Node | undefined, Node[]>();
    for (const node of kept.sort((a, b) => orderOf(a) - orderOf(b)))
      append(children, places.get(node)?.parent, node);
    return (parent) => children.get(parent) ?? [];
  }
}

export function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  if (!lists.get(key)?.push(item)) lists.set(key, [item]);
}

import { contentOf, namesIn } from '../objects/content';
import { Dict } from '../objects/values';
import type { Original } from './original';

const LARGE_KINDS = ['XObject', 'Font', 'Pattern', 'Shading'];

/**
 * Many programs give all pages one list of every picture and font. Each part of a split would then carry, unseen,
 * the pictures of all the others.
 */
export function dropUnusedResources({ pages, dicts }: Original): void {
  for (const holder of [...pages, ...dicts.filter(({ data }) => data)]) {
    const resources = holder.dict('Resources');
    const used = resources && namesUsedBy(holder, resources);
    if (!used) continue;
    const narrowed = resources.copy();
    for (const kind of LARGE_KINDS.filter((key) => resources.has(key)))
      narrowed.set(kind, new Dict(entriesNamed(resources, kind, used)));
    holder.set('Resources', narrowed);
  }
}

function entriesNamed(resources: Dict, kind: string, names: string[]): [string, Dict][] {
  return names.flatMap(
    (name) =>
      resources
        .dict(kind)
        ?.dicts(name)
        .map((dict): [string, Dict] => [name, dict]) ?? [],
  );
}

/** Nothing where some content cannot be read. */
function namesUsedBy(holder: Dict, resources: Dict): string[] | undefined {
  const used: string[][] = [];
  const drawings = new Set([holder]);
  for (const drawing of drawings) {
    const content = contentOf(drawing);
    if (content === undefined) return undefined;
    const names = namesIn(content);
    used.push(names);
    for (const [, resource] of LARGE_KINDS.flatMap((kind) => entriesNamed(resources, kind, names)))
      for (const borrower of borrowersIn(resource)) drawings.add(borrower);
  }
  return used.flat();
}

/** A form or a drawn font without resources of its own uses those of the page. */
function borrowersIn(resource: Dict): Dict[] {
  if (resource.has('Resources')) return [];
  const glyphs = resource.dict('CharProcs');
  if (glyphs) return [...glyphs.keys()].flatMap((name) => glyphs.dicts(name));
  return resource.get('Subtype') === 'Form' ? [resource] : [];
}

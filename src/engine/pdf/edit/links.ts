import { readNameTree } from '../objects/trees';
import { byteText, type Dict, isDict, type Value } from '../objects/values';
import type { Original } from './original';

const destinationKeyOf = (dict: Dict) => (dict.get('S') === 'GoTo' ? 'D' : 'Dest');

/** Makes every link and bookmark point straight at its page. The names that they use mean other places in other files. */
export function resolveDestinations({ catalog, dicts, pages }: Original): void {
  const named = new Map([
    ...(catalog.dict('Dests') ?? []),
    ...readNameTree(catalog.dict('Names')?.dict('Dests')),
  ]);

  function explicit(destination: Value): Value[] | undefined {
    const name = destination instanceof Uint8Array ? byteText(destination) : destination;
    const entry = typeof name === 'string' ? named.get(name) : name;
    const place = isDict(entry) ? entry.get('D') : entry;
    if (!Array.isArray(place)) return undefined;
    const [page, ...view] = place;
    return typeof page === 'number' ? [pages[page] ?? null, ...view] : place;
  }

  for (const dict of dicts) {
    const key = destinationKeyOf(dict);
    const destination = dict.get(key);
    if (destination) dict.set(key, explicit(destination) ?? destination);
  }
}

/** The page that a link, a bookmark or an action leads to. */
export function pageLedTo(holder: Dict): Dict | undefined {
  const dict = holder.has('Dest') ? holder : (holder.dict('A') ?? holder);
  return dict.dicts(destinationKeyOf(dict))[0];
}

// The smaller structures that a catalog holds for its pages.
import { createRenamer, nameTreeOf, numberTreeOf, readNameTree, readNumberTree } from '../objects/trees';
import { type Dict, dictOf, isDict, type Value } from '../objects/values';
import type { Original } from './original';
import type { Structure } from './selection';

interface Label {
  style: Dict;
  number: number;
}

/** The page numbers that a reader shows, such as "iv" or "A-2". */
export function labelsOf(originals: Original[]): Structure {
  const labels = new Map(originals.flatMap(readLabels));
  const decimal = dictOf({ S: 'D' });
  return {
    select({ pages }) {
      if (!pages.some(({ dict }) => labels.has(dict))) return {};
      const all = pages.map(({ dict }, at) => labels.get(dict) ?? { style: decimal, number: at + 1 });
      const starts = all.flatMap(({ style, number }, at): [number, Value][] =>
        style === all[at - 1]?.style ? [] : [[at, style.copy().assign({ St: number })]],
      );
      return { PageLabels: numberTreeOf(starts) };
    },
  };
}

function readLabels({ catalog, pages }: Original): [Dict, Label][] {
  return readNumberTree(catalog.dict('PageLabels')).flatMap(([start, style], at, ranges) => {
    if (!isDict(style)) return [];
    const first = style.number('St') ?? 1;
    return pages
      .slice(start, ranges[at + 1]?.[0])
      .map((page, i): [Dict, Label] => [page, { style, number: first + i }]);
  });
}

/** Attached files, and the scripts that a form's fields call. */
export const namedObjects: Structure = {
  select({ originals, hasStartOf }) {
    const names = dictOf({
      EmbeddedFiles: joinNameTrees(originals.filter(hasStartOf), 'EmbeddedFiles'),
      JavaScript: joinNameTrees(originals, 'JavaScript'),
    });
    return { Names: names.size > 0 ? names : undefined };
  },
};

function joinNameTrees(originals: Original[], key: string): Dict | undefined {
  const rename = createRenamer();
  const entries = originals.flatMap(({ catalog }) => readNameTree(catalog.dict('Names')?.dict(key)));
  return entries.length > 0 ? nameTreeOf(entries.map(([name, value]) => [rename(name), value])) : undefined;
}

const LAYER_LISTS = ['Order', 'AS', 'RBGroups', 'Locked'];

/** Without these settings, hidden layers would show. */
export const layers: Structure = {
  select({ originals }) {
    const all = originals.flatMap(({ catalog }) => catalog.dicts('OCProperties'));
    if (all.length < 2) return { OCProperties: all[0] };
    const settings = dictOf({ OFF: all.flatMap(hiddenLayers) });
    for (const key of LAYER_LISTS)
      settings.set(
        key,
        all.flatMap((own) => own.dict('D')?.list(key) ?? []),
      );
    return { OCProperties: dictOf({ OCGs: all.flatMap((own) => own.list('OCGs')), D: settings }) };
  },
};

function hiddenLayers(properties: Dict): Value[] {
  const settings = properties.dict('D');
  if (settings?.get('BaseState') !== 'OFF') return settings?.list('OFF') ?? [];
  return properties.list('OCGs').filter((layer) => !settings.list('ON').includes(layer));
}

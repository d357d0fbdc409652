import type { Report } from './report';

/** Numbers each repeat of a name, since whatever reads the result would keep only one of them. */
export function distinctNames(names: string[], report: Report): string[] {
  const taken = new Set(names);
  if (taken.size === names.length) return names;
  const lastCopy = new Map<string, number>();
  return names.map((name) => {
    let copy = (lastCopy.get(name) ?? 0) + 1;
    while (copy > 1 && taken.has(`${name}_${copy}`)) copy += 1;
    lastCopy.set(name, copy);
    if (copy === 1) return name;
    const renamed = `${name}_${copy}`;
    report.warn('data-renamed', { name, renamed });
    return renamed;
  });
}

/** Spells out a mapping's names, and only once for all the rows of a table. */
export function nameSpeller(spell: (name: string) => string): (names: string[]) => string[] {
  let last: string[] = [];
  let spelled: string[] = [];
  return (names) => {
    if (names !== last) spelled = names.map((name) => spell(name));
    last = names;
    return spelled;
  };
}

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

/** Gives records with the same names one array of them, as a table's rows have. `settle` runs once for it. */
export function nameSharer(settle = (names: string[]) => names) {
  const latestAtLevel: { given: string[]; settled: string[] }[] = [];
  return (given: string[], level: number): string[] => {
    let latest = latestAtLevel[level];
    if (latest?.given.length !== given.length || latest.given.some((name, index) => name !== given[index]))
      latest = latestAtLevel[level] = { given, settled: settle(given) };
    return latest.settled;
  };
}

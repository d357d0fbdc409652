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

/** Spells out a mapping's names, and only once for all the records at a level that share them. */
export function nameSpeller(spell: (name: string, index: number, level: number) => string) {
  const latestAtLevel: { names: string[]; spelled: string[] }[] = [];
  return (names: string[], level: number): string[] => {
    let latest = latestAtLevel[level];
    if (latest?.names !== names)
      latest = latestAtLevel[level] = {
        names,
        spelled: names.map((name, index) => spell(name, index, level)),
      };
    return latest.spelled;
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

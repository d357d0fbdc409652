import bidiFactory from 'bidi-js';

export const bidi = bidiFactory();

/** The blocks of Hebrew, Arabic and their neighbours, and the marks that force their direction. */
export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067]/;

/** Rule L2 of Unicode's bidirectional algorithm. It is its own inverse, so it also turns what is seen into what is read. */
export function reordered<T extends { level: number }>(items: T[]): T[] {
  let order = items;
  for (let level = items.reduce((highest, item) => Math.max(highest, item.level), 0); level > 0; level -= 1) {
    const runs: T[][] = [[]];
    for (const item of order) {
      if (item.level >= level) runs.at(-1)?.push(item);
      else runs.push([item], []);
    }
    order = runs.flatMap((run) => run.reverse());
  }
  return order;
}

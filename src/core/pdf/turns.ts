import type { Options } from '../formats/options';
import { chosenPages } from './page-ranges';

type Turn = NonNullable<Options['rotate']>;

const plus = (a: Turn = 0, b: Turn = 0) => ((a + b) % 360) as Turn;

/** How far each page turns clockwise: `rotate` for those that `pages` names, and then its own of `pageTurns`. */
export function turnsOf({ rotate, pages, pageTurns = {} }: Options, count: number): Turn[] {
  const chosen = new Set(rotate ? chosenPages(pages, count) : []);
  return Array.from({ length: count }, (_, at) => plus(chosen.has(at + 1) ? rotate : 0, pageTurns[at + 1]));
}

export function withPageTurned({ pageTurns = {} }: Options, page: number): Options {
  return { pageTurns: { ...pageTurns, [page]: plus(pageTurns[page], 90) } };
}

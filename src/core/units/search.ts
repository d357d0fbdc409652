import { CATEGORIES, type Category, isSized, unitsOf } from './categories';
import type { Dialect } from './reading/dialect';
import { simplify, spellingKey } from './reading/spelling';

const MOST_ELSEWHERE = 8;

/** The forms of each name and symbol, kept because every keystroke goes through all of them. */
const forms = new Map<string, { text: string; simple: string; key: string }>();

function formsOf(text: string) {
  const found = forms.get(text) ?? { text, simple: ` ${simplify(text)}`, key: spellingKey(text) };
  forms.set(text, found);
  return found;
}

/** The ids that have a symbol or name like the query, best first and otherwise in their own order. */
export function search(ids: string[], query: string, dialect: Dialect): string[] {
  const [wantedKey, wanted] = [spellingKey(query), simplify(query)];
  const words = wanted.split(' ');
  const candidates = ids.map((id) => ({ id, terms: dialect.termsOf(id).map(formsOf) }));
  const where = (test: (term: ReturnType<typeof formsOf>) => boolean) =>
    candidates.filter(({ terms }) => terms.some(test)).map(({ id }) => id);
  return [
    ...new Set([
      ...where(({ text }) => text === query),
      ...where(({ key }) => key === wantedKey),
      ...where(({ simple }) => simple.includes(` ${wanted}`)),
      ...where(({ simple }) => words.every((word) => simple.includes(word))),
    ]),
  ];
}

/** The best matches among all units but these, each with the first category that has it. */
export function searchElsewhere(
  own: string[],
  query: string,
  dialect: Dialect,
): { id: string; category: Category }[] {
  const others = CATEGORIES.filter((category) => !isSized(category))
    .flatMap((category) => unitsOf({ category }).map((id) => ({ id, category })))
    .filter(({ id }) => !own.includes(id));
  const ids = others.map(({ id }) => id);
  return search(ids, query, dialect)
    .slice(0, MOST_ELSEWHERE)
    .flatMap((found) => others.find(({ id }) => id === found) ?? []);
}

import { CURRENCY_SIGNS } from '../../currency/currencies';
import type { Notation } from '../../numbers/notation';
import { type Category, symbolOf, unitsOf, variantsOf } from '../categories';
import { MEASURES } from '../measures';
import { CHARTS } from '../sizes/charts';
import { createNumberWords, type NumberWording } from './number-words';
import { regionalTerms } from './regions';
import { createSmallWords, type SmallWords } from './small-words';
import { createVocabulary, type Term, type Vocabulary } from './vocabulary';

/** One language's words. Each string is a list divided by "|". */
export interface Wording {
  /** By the id of a unit, an ingredient, a wearer or a category of sizes. The first is the one shown. */
  names: Partial<Record<string, string>>;
  joiners: string;
  fillers: string;
  and: string;
  numbers: NumberWording;
}

/** How one user writes amounts and units. */
export interface Dialect extends SmallWords {
  notation: Notation;
  /** The user's own currency, where the phone tells it. */
  currency?: string | null;
  /** The scale of degrees that name none. */
  thermometer: 'celsius' | 'fahrenheit';
  /** Writes an amount's number words as digits. */
  inDigits(text: string): string;
  /** The unit that this shorthand stands for beside an ingredient. */
  recipeUnit(letters: string): string | undefined;
  nameOf(id: string): string;
  /** Every symbol and name that is read as it. */
  termsOf(id: string): string[];
  units(category: Category): Vocabulary;
  variants(category: Category): Vocabulary;
  sizeCategories(): Vocabulary;
}

/** Marks a name as its language's own symbol, which beats the international one: "=gr" is a gram, not a grain. */
const LOCAL_SYMBOL = /^=/;
/** Marks a symbol or English name that the language must not read: a French "décade" is ten days. */
const FALSE_FRIEND = '!';
/** Marks shorthand that is read only beside an ingredient, and only in its own language: "~T" is a tablespoon. */
const RECIPE_SHORTHAND = '~';
const unmarked = (name: string) => name.replace(LOCAL_SYMBOL, '');

function spellingsOf(id: string): string[] {
  const symbol = symbolOf(id);
  return MEASURES.get(id)?.spellings ?? (symbol ? [symbol, ...(CURRENCY_SIGNS[id] ?? [])] : []);
}

const termsFor = (ids: string[], textsOf: (id: string) => string[]) =>
  ids.flatMap((id) => textsOf(id).map((text): Term => [text, id]));

/** `wordings` are the languages that are read, the shown one first. */
export function createDialect(wordings: Wording[], notation: Notation, region: string | null): Dialect {
  const listed = (pick: (wording: Wording) => string | undefined) => [
    ...new Set(wordings.flatMap((wording) => pick(wording)?.split('|') ?? [])),
  ];
  const writtenFor = (id: string) => listed(({ names }) => names[id]);
  const readable = (id: string, terms: string[]) =>
    terms.filter(
      (term) =>
        ![FALSE_FRIEND, RECIPE_SHORTHAND].includes(term.charAt(0)) &&
        !writtenFor(id).includes(FALSE_FRIEND + term.toLowerCase()),
    );
  const namesOf = (id: string) => readable(id, writtenFor(id)).map(unmarked);
  const symbolsOf = (id: string) => readable(id, spellingsOf(id));
  const localSymbolsOf = (id: string) =>
    writtenFor(id)
      .filter((name) => LOCAL_SYMBOL.test(name))
      .map(unmarked);
  const built = new Map<string, Vocabulary>();

  function build(ids: string[]) {
    const regional = regionalTerms(region).filter(([, id]) => ids.includes(id));
    // A unit's own symbol goes before another's abbreviation, so "cal" and "mb/s" are not Cal and Mb/s.
    const own = termsFor(ids, (id) => symbolsOf(id).slice(0, 1));
    const symbols = [...regional, ...termsFor(ids, localSymbolsOf), ...own, ...termsFor(ids, symbolsOf)];
    return createVocabulary(symbols, termsFor(ids, namesOf));
  }

  function vocabulary(key: string, ids: string[]) {
    const found = built.get(key) ?? build(ids);
    built.set(key, found);
    return found;
  }

  const smallWords = createSmallWords(
    listed(({ joiners }) => joiners),
    listed(({ fillers }) => fillers),
    listed(({ and }) => and),
  );

  return {
    ...smallWords,
    notation,
    thermometer: region === 'US' ? 'fahrenheit' : 'celsius',
    inDigits: createNumberWords((kind) => listed(({ numbers }) => numbers[kind]), smallWords.trim),
    recipeUnit: (letters) =>
      unitsOf({ category: 'cooking' }).find((id) =>
        wordings[0]?.names[id]?.split('|').includes(RECIPE_SHORTHAND + letters),
      ),
    nameOf: (id) => namesOf(id)[0] ?? id,
    termsOf: (id) => [...symbolsOf(id), ...namesOf(id)],
    units: (category) => vocabulary(category, unitsOf({ category })),
    variants: (category) => vocabulary(`${category} variants`, variantsOf(category)),
    sizeCategories: () => vocabulary('sizes', Object.keys(CHARTS)),
  };
}

import { plainLetters } from '../../plain-letters';

/** The letters of scripts that put spaces between words. Japanese and Chinese words may start anywhere. */
export const LETTER = /[a-zA-Z\u00c0-\u024f\u0370-\u03ff\u0621-\u064a]/;

/** With these, "km per hour", "kilometers/hr" and "km/h" are one spelling. */
const SHORT_WORDS = new Map(
  Object.entries({
    '/': 'per',
    '°': 'degree deg',
    cm: 'centimetre',
    cu: 'cubic',
    fl: 'fluid',
    ft: 'foot feet',
    g: 'gram gramme',
    gal: 'gallon',
    h: 'hour hr',
    in: 'inch inche',
    kg: 'kilogram kilogramme',
    km: 'kilometre',
    l: 'litre',
    lb: 'pound',
    m: 'metre',
    mi: 'mile',
    min: 'minute',
    oz: 'ounce',
    s: 'second sec',
    sq: 'square',
    uk: 'imperial imp',
  }).flatMap(([short, words]) => words.split(' ').map((word) => [word, short] as const)),
);

export const simplify = (text: string): string =>
  plainLetters(text)
    .replaceAll('^', '')
    .replace(/(met|lit)er/g, '$1re');

/** Arabic joins "the" and "in the" to a noun, and ends it in an alif after 11 to 99. */
const ARABIC_AFFIX = /^\u0628?\u0627\u0644(?=..)|(?<=..)\u0627$/g;

function shorten(word: string): string {
  const singular = word.replace(/^(..+?)'?s$/, '$1').replace(ARABIC_AFFIX, '');
  return SHORT_WORDS.get(singular) ?? singular;
}

/** What the ways to write one name have in common: "Sq. Feet" and "ft²" are both "ft2". */
export function spellingKey(term: string): string {
  return (
    simplify(term)
      .replace(/[^ .,_()·⋅*/-]+/g, shorten)
      .replace(/[ .,_()·⋅*-]+/g, ' ')
      .trim()
      .replace(/\bsq ?([a-z]+)/, '$12')
      .replace(/\bcu(?: |(?=ft|in|yd))([a-z]+)/, '$13')
      .replace(/^(.+) (us|uk)$/, '$2 $1')
      // The space of "5 ft 2" is all that tells it from square feet.
      .replace(/ (?!\d)|(?<=\/) /g, '')
  );
}

import { anyOf } from './small-words';

/** One language's words for numbers. Each string is a list divided by "|". */
export interface NumberWording {
  /** "two=2". */
  counts: string;
  /** With their power of ten: "million=6". */
  powers: string;
  andAHalf: string;
  minus: string;
}

/** The first of several languages wins, since a German Billion is a thousand English ones. */
function tableOf(entries: string[]): Map<string, string> {
  const pairs = entries.map((entry) => entry.toLowerCase().split('=') as [string, string]);
  return new Map(pairs.reverse());
}

/**
 * Returns the function that writes an amount's words as digits: "two and a half cups", "half a mile", "$2 million".
 * What it does not know stays, and so is not read.
 */
export function createNumberWords(
  listed: (kind: keyof NumberWording) => string[],
  trim: (text: string) => string,
): (text: string) => string {
  const [counts, powers] = [tableOf(listed('counts')), tableOf(listed('powers'))];
  const articles = [...counts.keys()].filter((word) => counts.get(word) === '1');
  const [minus, andAHalf] = [anyOf(listed('minus')), anyOf(listed('andAHalf'))];

  const steps: [string, (...groups: string[]) => string][] = [
    ['^([a-z]+)-(?=[a-z])', (word) => `${word} `],
    [`^(?:${minus}) ?(.+)|^(.+) (?:${minus})$`, (after = '', before = '') => `-${after}${before}`],
    [
      `^(-?)(${anyOf([...counts.keys()])})(?![$\\d])[ -]?(.*)`,
      (sign, word, rest) => `${sign}${counts.get(word.toLowerCase())} ${trim(rest)}`,
    ],
    [
      `^(-?\\d*) ?(\\D*?) ?(?:${andAHalf})(\\D*)$`,
      (whole, unit, rest) => `${whole || 1} 1/2 ${unit}${rest.trim()}`,
    ],
    ['^(\\d/\\d) (\\D+)$', (part, rest) => `${part} ${trim(rest)}`],
    [`^(\\d/\\d) (?:${anyOf(articles)}) `, (part) => `${part} `],
    // With nothing on either side it is a unit: 20 mil.
    [
      `^(?![\\d.,-]+ ?\\w+$)(\\D{0,4}\\d[\\d.,]*) ?(${anyOf([...powers.keys()])})(\\D*)$`,
      (count, word, rest) => `${count}e${powers.get(word.toLowerCase())} ${trim(rest)}`,
    ],
  ];
  const rewrites = steps.map(([source, rewrite]) => {
    const pattern = new RegExp(source, 'i');
    return (text: string) => text.replace(pattern, (_, ...groups: string[]) => rewrite(...groups));
  });
  return (text) => rewrites.reduce((written, rewrite) => rewrite(written), text).trim();
}

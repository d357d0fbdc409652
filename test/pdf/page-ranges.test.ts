import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problemWith, withCutToggled } from '../../src/core/pdf/page-choices';
import {
  chosenPages,
  pagesIn,
  readRanges,
  splitParts,
  suffixOf,
  writePages,
} from '../../src/core/pdf/page-ranges';

test.each(['1-3,7,9-', ' 1 – 3; 7; 9 - 10, ', '-3 7 9..10', '１－３、７，９～', '١-٣،٧،٩-', '9-,7,1-3,2'])(
  '"%s" names the same pages',
  (typed) => expect(chosenPages(typed, 10)).toEqual([1, 2, 3, 7, 9, 10]),
);

test.each([
  ['3-1', 'bad-page-range'],
  ['1-2-3', 'bad-page-range'],
  ['1.5', 'bad-page-range'],
  [',', 'bad-page-range'],
  ['-', 'bad-page-range'],
  ['0', 'no-such-page'],
  ['11-', 'no-such-page'],
])('"%s" is refused as %s', (typed, code) => expect(problemWith(typed, 10)?.code).toBe(code));

const somePages = fc.uniqueArray(fc.integer({ min: 1, max: 40 }), { minLength: 1 });

test('written pages read back as they were', () => {
  fc.assert(
    fc.property(somePages, (pages) => {
      pages.sort((a, b) => a - b);
      expect(chosenPages(writePages(pages), 40)).toEqual(pages);
    }),
  );
});

test('cuts lose no page, and a second tap undoes each', () => {
  const tap = (parts, page: number) => readRanges(withCutToggled(parts, page), 40);
  fc.assert(
    fc.property(somePages, (taps) => {
      const parts = taps.reduce(tap, readRanges('1-', 40));
      expect(parts.flatMap(pagesIn)).toEqual(chosenPages(undefined, 40));
      expect(new Set(parts.map(({ first }) => first))).toEqual(new Set([1, ...taps]));
      expect(taps.reduce(tap, parts)).toEqual([{ first: 1, last: 40 }]);
    }),
  );
});

test('the names of parts sort in page order', () => {
  const suffixes = splitParts('Each', 120).map((part) => suffixOf(part, 120));
  expect(suffixes).toHaveLength(120);
  expect(suffixes.toSorted()).toEqual(suffixes);
});

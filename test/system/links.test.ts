import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLink, writeLink } from '../../src/core/links/link';

const SCHEME = 'offlineconverter';
const DELIVERY = '1799400000000-0F8FAD5B-D9CB-469F-A165-70867728950E';
const read = (rest: string) => readLink(`${SCHEME}://${rest}`, SCHEME);

const links = fc.oneof(
  fc.record({ to: fc.constantFrom('bench', 'recipes', 'pro', 'units') }),
  fc.record({ to: fc.constant('units'), phrase: fc.string({ unit: 'grapheme' }) }),
  fc.record(
    {
      to: fc.constant('recipe'),
      id: fc.stringMatching(/^[\w-]{21}$/),
      files: fc.uuid().map((id) => `17-${id}`),
    },
    { requiredKeys: ['to', 'id'] },
  ),
);

test('every link reads back as it was written', () => {
  fc.assert(
    fc.property(links, (link) => void expect(readLink(writeLink(link, SCHEME), SCHEME)).toEqual(link)),
  );
});

test.each([
  'offlineconverter://units?phrase=5%20mi%20to%20km',
  'offlineconverter://units?phrase=5+mi+to+km',
  ' OfflineConverter:///Units/?phrase=5 mi to km\n',
])('%j is read as people type it', (url) => {
  expect(readLink(url, SCHEME)).toEqual({ to: 'units', phrase: '5 mi to km' });
});

test.each([
  '',
  'settings',
  'bench/more',
  'bench#top',
  'bench?to=pro',
  'bench?__proto__=1',
  'bench?constructor=1',
  `bench?files=${DELIVERY}`,
  'recipe',
  'recipe?id=a&id=b',
  'recipe?id=a&pro=true',
  'recipe?id=a&target=avif',
  'recipe?id=a&files=file:///photo.jpg',
  `recipe?id=a&files=${DELIVERY}%2F..`,
  `recipe?id=a&files=${DELIVERY}%0A`,
  `units?phrase=${'1'.repeat(201)}`,
])('%j is refused', (rest) => expect(read(rest)).toBeNull());

test('another scheme is refused', () => expect(readLink('other://bench', SCHEME)).toBeNull());

test('a damaged link is refused, or still holds no more than a place, a phrase and plain ids', () => {
  const pieces = [
    '/',
    '..',
    '%2e%2e',
    '%2F',
    '%00',
    '%',
    '\\',
    '&',
    '=',
    '?',
    '#',
    '@',
    '&files=',
    '&uri=a',
    'file:///',
  ];
  const damage = fc.tuple(
    fc.nat(),
    fc.nat(3),
    fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary', maxLength: 3 })),
  );
  const outcomes = new Set();
  const property = fc.property(links, fc.array(damage, { minLength: 1, maxLength: 3 }), (link, damages) => {
    const url = damages.reduce(
      (text, [place, cut, piece]) => {
        const at = place % (text.length + 1);
        return text.slice(0, at) + piece + text.slice(at + cut);
      },
      writeLink(link, SCHEME),
    );
    const { to, phrase = '', id = '', files = '', ...rest } = readLink(url, SCHEME) ?? {};
    outcomes.add(to);
    expect(rest).toEqual({});
    expect(id + files).toMatch(/^[\w-]*$/);
    expect(phrase === '' || to === 'units').toBe(true);
  });
  fc.assert(property, { numRuns: 3000 });
  expect([...outcomes]).toEqual(expect.arrayContaining([undefined, 'units', 'recipe']));
});

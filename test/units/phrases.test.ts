import { spawnSync } from 'node:child_process';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dialectFor, runTextCommand } from '../../dev/convert/text-command';
import { recognise } from '../../src/core/paste/recognise';
import { CATEGORIES, symbolOf, unitsOf, variantsOf } from '../../src/core/units/categories';
import { readPhrase } from '../../src/core/units/reading/phrase';
import { search, searchElsewhere } from '../../src/core/units/search';
import { paste } from '../../src/locales/en/paste';

const english = dialectFor('en');

async function expectAnswers(locale: string, answers: Record<string, string | RegExp>) {
  for (const { text, value, unit, error } of await runTextCommand(Object.keys(answers), locale)) {
    const expected = answers[text];
    if (typeof expected === 'string') expect.soft(error ?? `${value} ${unit}`, text).toBe(expected);
    else expect.soft(error, text).toMatch(expected);
  }
}

test('a height is the same however it is written', async () => {
  const heights = [
    '5 ft 11 in',
    `5'11"`,
    '5’11”',
    '5′ 11″',
    "5'11",
    "5'11''",
    '5ft11in',
    `5'-11"`,
    `5' - 11"`,
    '5 feet and 11 inches',
    '5 foot 11',
    '5 FT. 11 IN.',
    '6 ft - 1 in',
    '5 ft 10 in + 2/2 in',
    `11'10"/2`,
  ];
  await expectAnswers('en', Object.fromEntries(heights.map((height) => [`${height} to cm`, '180.34 cm'])));
});

test('phrases give exact answers', async () => {
  await expectAnswers('en', {
    '100 °C to °F': '212 °F',
    '-40 degrees Fahrenheit in celsius': '-40 °C',
    '356F': '180 °C',
    '-273.15ºC -> K': '0 K',
    '26.2 miles to km': '42.1648128 km',
    '5 in in cm': '12.7 cm',
    '12 in cm': '30.48 cm',
    '1-3/4" to mm': '44.45 mm',
    '2*5\'6" in ft': '11 ft',
    '-5 ft 6 in to in': '-66 in',
    '5 ft 2 to in': '62 in',
    '5′-10 1/2″ to in': '70.5 in',
    '1m80 to cm': '180 cm',
    '100 ft2 in m2': '9.290304 m²',
    '100 sq. ft. to square meters': '9.290304 m²',
    '11 st 4 lb to kg': '71.66759446 kg',
    '1:30 h to min': '90 min',
    '1h 30m 15s to seconds': '5415 s',
    '5:00 min/km to km per hour': '12 km/h',
    '12°30\'36" to degrees': '12.51 °',
    'pi/2 rad to deg': '90 °',
    '1 mpg to L/100km': '235.21458333333333333 L/100 km',
    '1 GiB in MB': '1073.741824 MB',
    '8 Mb to MB': '1 MB',
    '10 mb to kb': '10000 kB',
    '100 Mbps to MB/s': '12.5 MB/s',
    '5 mW to W': '0.005 W',
    '5 MW to kW': '5000 kW',
    '1 calorie to J': '4.184 J',
    '1 Calorie to kJ': '4.184 kJ',
    '8 oz to ml': '236.5882365 mL',
    'How many teaspoons in 2 tbsp?': '6 US teaspoons',
    'convert 1 inch of water to Pa': '249.08891 Pa',
    '1½ cups of flour in grams': '180 g',
    '100 g sugar to cups': '0.5 US cups',
    '2 sticks butter': '227 g',
    '10 eur in usd': '11.3607202 USD',
    '€1,000 to dollars': '1136.07202 USD',
    'men’s shoe EU 43 to US': '10 US',
    'mens shoe size 9 UK in EU': '43 EU',
    'women’s dress size 8 US to UK': '12 UK',
    'kids shoes 1Y US to EU': '32 EU',
  });
});

test('the locale settles separators, and what a pint or a dollar is', async () => {
  await expectAnswers('en', {
    '1,5 km to m': '1500 m',
    '1,500 km to m': '1500000 m',
    '1 pint to ml': '473.176473 mL',
  });
  await expectAnswers('de', { '1,500 km to m': '1500 m', '1.500 km to m': '1500000 m' });
  await expectAnswers('fr', { '1.500 km to m': /two ways/ });
  await expectAnswers('en-GB', { '1 pint to ml': '568.26125 mL', '1 gallon (US) to l': '3.785411784 L' });
  await expectAnswers('en-AU', { '$5 to AUD': '5 AUD' });
});

test('a phrase without an answer says why', async () => {
  await expectAnswers('en', {
    '-300 °C to K': /below absolute zero/,
    '0 mpg to l/100km': /more than zero/,
    '0 km/h to min/km': /more than zero/,
    '5 kg to m': /different things/,
    '100 m2 to ft': /different things/,
    '100 ft² to m': /different things/,
    '2 ft * 3 ft to m': /nothing that the app can convert/,
    '5 ft 13 to cm': /nothing that the app can convert/,
    '1 cup to g': /ingredient/,
    '5 blorps to m': /“blorps” is not a unit/,
    '5 m to blorps': /“blorps” is not a unit/,
    '5 mw to W': /capitals/,
    '5 Mm to km': /capitals/,
    'EU 43 to US': /women, men and children/,
    'men’s shoe EU 60 to US': /^No equivalent$/,
    '1e1001 m to km': /limit/,
  });
});

test('every name and symbol is read as its own unit', () => {
  for (const category of CATEGORIES) {
    for (const id of unitsOf({ category })) {
      for (const term of [english.nameOf(id), symbolOf(id)].filter(Boolean)) {
        const to = unitsOf({ category }).at(-1);
        const wearer = category === 'shoes' || category === 'clothing' ? `women ${category} ` : '';
        const { value } = readPhrase(`${wearer}7 ${term} to ${english.nameOf(to)}`, english);
        expect.soft(value, `${category}: ${term}`).toMatchObject({ value: '7', from: id, to });
      }
    }
  }
  for (const variant of variantsOf('cooking')) {
    expect
      .soft(readPhrase(`1 cup ${english.nameOf(variant)}`, english).value)
      .toMatchObject({ variant, to: 'gram' });
  }
});

test('amounts in words, recipe lines and prices are read as people write them', () =>
  expectAnswers('en-US', {
    'how many feet in a mile': '5280 ft',
    'half a cup of sugar': '100 g',
    '3/4 of a cup of sugar': '150 g',
    'two and a half cups of flour': '300 g',
    'an hour and a half': '90 min',
    'a quarter of an hour': '15 min',
    'minus five celsius': '23 °F',
    'miles to km': '1.609344 km',
    '1 cup (2 sticks) unsalted butter, softened': '227 g',
    '1 T sugar': '12.5 g',
    '1 t salt': '6 g',
    '2 c. flour': '240 g',
    '100 c': '212 °F',
    'Preheat oven to 356 degrees': '180 °C',
    '$1.2bn to usd': '1200000000 USD',
    '5k usd to usd': '5000 USD',
    '2 million dollars to usd': '2000000 USD',
    'CHF 12.– to chf': '12 CHF',
    '12€50 to eur': '12.5 EUR',
    '8L/100 to km/l': '12.5 km/L',
    'one-half cup sugar': '100 g',
    '2 t rice to kg': /not a unit/,
    '2-3 cups': /range/,
    '350–375°F': /range/,
    'two hundred fifty grams': /Write an amount/,
    '1 cup rice, cooked': /not a unit/,
    miles: /Write an amount/,
  }));

test('any text gets an answer or a message', async () => {
  const pieces = [
    '5',
    '0',
    '1,5',
    ' ',
    ' ',
    ' to ',
    'in',
    'ft',
    'mpg',
    'C',
    '°',
    "'",
    '"',
    '/',
    '-',
    '^',
    '(',
    ')',
    ':',
    '$',
    'EU',
    'men',
    'flour',
    'cup',
    'min/km',
    'constructor',
  ];
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...pieces) }));
  for (const { text, value, error } of await runTextCommand(fc.sample(texts, 400), 'en')) {
    expect((value === null) !== (error === null), text).toBe(true);
  }
});

test('Paste opens its own examples and a bare number, and leaves prose alone', () => {
  for (const example of [...Object.values(paste.examples), '100C', '1,500 km', '10 cm', '$5', `5'11"`])
    expect(recognise(example, english)?.kind).toBe('phrase');
  expect(recognise(' 26.2\n', english)).toEqual({ kind: 'number', value: '26.2' });
  expect(recognise('See you at the station', english)).toBeNull();
});

test('the picker finds units by name, symbol and other spellings', () => {
  const first = (category, query: string) => search(unitsOf({ category }), query, english)[0];
  expect(['m', 'kilometer', 'foot', 'angs', 'naut'].map((query) => first('length', query))).toEqual([
    'metre',
    'kilometre',
    'foot',
    'angstrom',
    'nauticalMile',
  ]);
  expect(['yen', 'swiss', '£', 'thb'].map((query) => first('currency', query))).toEqual([
    'JPY',
    'CHF',
    'GBP',
    'THB',
  ]);
  expect(searchElsewhere([], 'psi', english)[0]).toEqual({ id: 'psi', category: 'pressure' });
});

test('the command prints one JSON line a phrase, and fails if any does', () => {
  const args = ['--text', '5 ft 11 in to cm', '--text', '-1,5 km to m', '--text', 'five', '--locale', 'de'];
  const { stdout, status } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/convert/main.ts', ...args]);
  const lines = String(stdout).trim().split('\n');
  expect(lines[0]).toBe('{"text":"5 ft 11 in to cm","value":"180.34","unit":"cm","error":null}');
  expect(lines.slice(1).map((line) => JSON.parse(line).value)).toEqual(['-1500', null]);
  expect(status).toBe(1);
});

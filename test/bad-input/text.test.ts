// Everything that reads typed or pasted text, on changed samples and on long runs of one thing.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dialectFor } from '../../dev/convert/text-command';
import { convertText } from '../../src/core/data/convert';
import { recognise as recogniseFile } from '../../src/core/formats/catalogue';
import { evaluate } from '../../src/core/numbers/expression';
import { attempt } from '../../src/core/outcome';
import { recognise as recognisePaste } from '../../src/core/paste/recognise';
import { mutantsOf, RUNS } from './mutants';

const english = dialectFor('en');
const DATA = {
  csv: 'Stock, May\n\nid;name;price\n007;"Tea; ""green""\nloose";1,5\r\n8;Jam;2\n\n9;Bun;3\n',
  json: '{"a": [1, -2.5e3, true, null], "b": {"c": "d\\u00e9\\n", "e": []}, "f": 0}',
  yaml: '# Stock\nbase: &b {x: 1, y: [a, "b"]}\nitems:\n  - <<: *b\n    note: |\n      two\n      lines\n  - !!str 007\n',
};
const PASTED = [
  `5 ft 11 in to cm`,
  `1,234.5 km/h in mph`,
  `1 1/2 cups of flour to g`,
  `(2 + 3) * 4^2 / 7e-3`,
  `men's shoe EU 42 to US`,
  `$12.50 to EUR`,
  `4:30 min/km`,
  `two and a half c (300 g) flour`,
  `$1.2 million to eur`,
  `R: 255, G: 136, B: 0`,
  `Sa., 2. Okt. 2026 um 14.30 Uhr`,
  `oklch(70% 0.1 200 / 50%)`,
  `2026-05-02T09:30:00.5+02:00`,
  `0xFF_FF.8`,
  `MCMXCIV`,
  `data:text/plain;base64,aGVsbG8=`,
];
const MARKS = [...' \t\n\r"\',;:.-+/*^\\|#&!?%$=<>()[]{}0e°'];

/** Mostly the marks that mean something, since most other bytes are refused at once. */
function mistyped(text: string) {
  const slip = fc.tuple(fc.noBias(fc.nat(text.length)), fc.constantFrom('', ...MARKS), fc.nat(2));
  return fc.oneof(
    mutantsOf(Buffer.from(text)).map((bytes) => Buffer.from(bytes).toString()),
    fc
      .array(slip, { maxLength: 4 })
      .map((slips) =>
        slips.reduce((so, [at, put, taken]) => so.slice(0, at) + put + so.slice(at + taken), text),
      ),
  );
}

const holds = (texts, check: (text: string) => void, numRuns = 2 * RUNS) =>
  fc.assert(fc.property(texts, check), { numRuns });

test('a mistyped phrase, number or code is recognised or not', () => {
  holds(fc.oneof(...PASTED.map(mistyped)), (text) => void recognisePaste(text, english));
});

test('a mistyped number that is read keeps every digit, in order', () => {
  const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const numerals = fc.oneof(...['1,234,567.89', '1.234,5', "12'345", '1 234.5'].map(mistyped));
  holds(numerals, (text) => {
    if (!/^[\d.,' ]+$/.test(text)) return;
    const { value } = attempt(() => evaluate(text, english.notation));
    if (value) expect(significant(value.toString(40))).toBe(significant(text));
  });
});

test.each(Object.entries(DATA))(
  'mistyped %s is refused with its line, or gives valid JSON',
  (from, sample) => {
    holds(mistyped(sample), (text) => {
      for (const to of ['csv', 'yaml']) attempt(() => convertText(text, { from, to }));
      const { value, problem } = attempt(() => convertText(text, { from, to: 'json' }));
      if (value) expect(() => JSON.parse(value.text)).not.toThrow();
      else if (problem.code !== 'data-empty') expect(problem.values.line).toBeGreaterThan(0);
    });
  },
);

test('JSON that passes without a word means what it does to JavaScript', () => {
  holds(mistyped(DATA.json), (text) => {
    const { value } = attempt(() => convertText(text, { from: 'json', to: 'json' }));
    if (value?.warnings.length === 0)
      expect(JSON.parse(value.text)).toEqual(JSON.parse(text.replace(/,(?=\s*[\]}])/g, '')));
  });
});

test('a table loses no word without saying so', () => {
  holds(mistyped(DATA.csv.slice(DATA.csv.indexOf('id'))), (text) => {
    const { value } = attempt(() => convertText(text, { from: 'csv', to: 'json' }));
    if (!value || value.warnings.some(({ code }) => /title|no-rows|short-row/.test(code))) return;
    for (const word of text.match(/\w+/g) ?? []) expect(value.text).toContain(word);
  });
});

test('no long run of one thing makes a pattern try it from every place', () => {
  const runs = [...MARKS, 'a', 'I', '1 ', 'a ', ' "', '/*', '<!--', '<?', '1,', ' to ', 'a:'];
  const texts = runs.flatMap((run) =>
    ['', '<', '1', 'a,b\n1'].map((start) => `${start.padEnd(60_000, run)}é!`),
  );
  const readers = {
    file: (text: string) => recogniseFile({ bytes: Buffer.from(text), extension: '' }),
    paste: (text: string) => recognisePaste(text, english),
    table: (text: string) => attempt(() => convertText(text, { from: 'csv', to: 'yaml' })),
  };
  // One pass takes milliseconds of the processor's time, and one from every place takes seconds.
  const isSlow = (work: () => unknown) => {
    const before = process.cpuUsage();
    work();
    return process.cpuUsage(before).user > 1e6;
  };
  for (const [name, read] of Object.entries(readers))
    expect
      .soft(
        texts.filter((text) => isSlow(() => read(text))).map((text) => text.slice(0, 9)),
        name,
      )
      .toEqual([]);
});

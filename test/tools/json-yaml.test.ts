import fc from 'fast-check';
import { loadAll, YAML11_SCHEMA } from 'js-yaml';
import { describe, expect, test } from 'vitest';
import YAML from 'yaml';
import { decodeText } from '../../src/core/data/convert';
import { recognise } from '../../src/core/formats/catalogue';
import { anyText, convert, failureOf } from './support';

test('no digit, type or order changes from JSON to YAML and back', () => {
  const json =
    '{"2":12345678901234567890123,"1":0.10000000000000000000001,"z":-0,"no":"no","n":"null","zip":"007","__proto__":1.50}';
  const yaml = convert(json, 'json', 'yaml');
  expect(yaml.codes).toEqual([]);
  expect(convert(yaml.text, 'yaml', 'json')).toMatchObject({ compact: json, codes: [] });
});

test.each([
  ['json', '// note\n{"a": [1,],}', '{"a":[1]}', 'data-comments'],
  ['json', '{"a":1}\n{"a":2}\n', '[{"a":1},{"a":2}]', 'data-documents'],
  ['json', '{"a":1,"a":2}', '{"a":1,"a_2":2}', 'data-renamed'],
  ['json', '[1e999]', '[1e999]'],
  [
    'yaml',
    'a: no\nb: 2024-05-02\nc: 12:30\nd: "#"\ne: ~\nf: TRUE\ng:',
    '{"a":"no","b":"2024-05-02","c":"12:30","d":"#","e":null,"f":true,"g":null}',
  ],
  ['yaml', '007: a\n1.10: b\ntrue: c', '{"007":"a","1.10":"b","true":"c"}'],
  ['yaml', 'a: [\n  1,\n  2\n]\nb: {\n  c: 3\n}', '{"a":[1,2],"b":{"c":3}}'],
  ['yaml', 'a: !!str 5\nb: !!int "5"', '{"a":"5","b":5}'],
  ['yaml', 'a: &x {b: 1, c: 2}\nd:\n  <<: *x\n  c: 3', '{"a":{"b":1,"c":2},"d":{"b":1,"c":3}}'],
  ['yaml', 'a: |\r  x\r  \u00a0y\r', '{"a":"x\\n\u00a0y\\n"}'],
  ['yaml', 'c: 3\n<<: [{b: 1, c: 2}, {b: 4}]', '{"c":3,"b":1}'],
  ['yaml', '[007, .inf]', '["007",".inf"]', 'yaml-kept-as-text'],
  ['yaml', '[0xFF, +1.50, .5, 5.]', '[255,1.50,0.5,5]', 'yaml-respelled'],
  ['yaml', 'a: 1 # one', '{"a":1}', 'data-comments'],
  ['yaml', 'a: !Ref 5', '{"a":"5"}', 'yaml-tag'],
  ['yaml', '? [1, 2]\n: a', '{"[1,2]":"a"}', 'yaml-key'],
  ['yaml', '---\na: 1\n---\na: 2\n---\n', '[{"a":1},{"a":2}]', 'data-documents'],
])('reads the %s %j', (from, text, compact, ...codes) => {
  expect(convert(text, from, 'json')).toMatchObject({ compact, codes });
});

const nested = (levels: number) => '['.repeat(levels) + ']'.repeat(levels);
const repeated = Array.from(
  { length: 12 },
  (_, i) => `k${i + 1}: &a${i + 1} [${Array(10).fill(`*a${i}`).join(', ')}]`,
);

test.each([
  ['json', '{\n"a": 1\n"b": 2}', 'json-unexpected', 3],
  ['json', '```json\n[1,\r\nNaN]\n```', 'json-unexpected', 3],
  ['json', '[\n007]', 'json-unexpected', 2],
  ['json', '{"a":1}\n{"a":}', 'json-unexpected', 2],
  ['json', '{"a":\n[1, 2\n\n', 'data-unclosed', 2],
  ['json', '\n"C:\\Users"', 'json-bad-text', 2],
  ['json', nested(201), 'data-too-deep', 1],
  ['yaml', 'a: 1\n b: 2', 'yaml-syntax', 2],
  ['yaml', 'a:\n\tb: 2', 'yaml-tab', 2],
  ['yaml', 'a:\n  - b:\u00a02', 'yaml-no-break-space', 2],
  ['yaml', 'a: 1\nb: 2\na: 3', 'yaml-duplicate', 3],
  ['yaml', 'a: &x\n  - *x', 'yaml-alias', 2],
  ['yaml', ['k0: &a0 x', ...repeated].join('\n'), 'yaml-aliases', 7],
  ['yaml', nested(201), 'data-too-deep', 1],
  ['yaml', nested(50_000), 'data-too-deep', 1],
  ['yaml', `a: &x ${nested(199)}\nb: [*x]`, 'data-too-deep', 2],
])('names the cause and the line of %s fault %#', (from, text, code, line) => {
  expect(failureOf(() => convert(text, from, 'json'))).toMatchObject({ code, values: { line } });
});

describe('a YAML list that is read in parts', () => {
  const items = (count: number) =>
    '- <<: *base\n  note: |+\n    - kept\n\n# aside\n-\n  - [1, 2]\n'.repeat(count);
  const list = `# Stock\n---\n- &base {note: none, size: 1}\n${items(2000)}`;
  const lines = list.split('\n').length;

  test.each([
    ['by itself', list],
    ['with CRLF', list.replaceAll('\n', '\r\n')],
    ['before another document', `${list}---\n- last\n`],
  ])('means what it does to another library, %s', (_, yaml) => {
    const documents = loadAll(yaml, { schema: YAML11_SCHEMA });
    const expected = documents.length > 1 ? documents : documents[0];
    expect(convert(yaml, 'yaml', 'json').text).toBe(`${JSON.stringify(expected, null, 2)}\n`);
  });

  test('names lines as the whole text has them', () => {
    const values = { line: lines + 1 };
    expect(failureOf(() => convert(`${list}- a: 1\n  a: 2`, 'yaml', 'csv'))).toMatchObject({ values });
    expect(convert(`${list}- 1\n- 007`, 'yaml', 'json').warnings.at(-1)).toMatchObject({ values });
  });
});

test('a value of many megabytes is written whole', () => {
  const json = JSON.stringify(`${'é😀abc '.repeat(2e6)}x`);
  expect(convert(json, 'json', 'yaml').text === `${json}\n`).toBe(true);
});

test('the deepest nesting allowed goes to YAML and back', () => {
  expect(convert(convert(nested(200), 'json', 'yaml').text, 'yaml', 'json').compact).toBe(nested(200));
});

test.each([
  ['Latin-1', Buffer.from('name\nZoë', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffname\nZoe', 'utf16le')],
  ['UTF-16 with no mark', Buffer.from('name\nZoe', 'utf16le')],
])('%s is refused, not garbled', (_, bytes) => {
  expect(failureOf(() => decodeText(bytes))).toEqual({ code: 'not-utf8' });
});

test.each([
  ['BMI,height\n22,180', 'csv', 'csv'],
  ['ID3,name\n1,a', 'csv', 'csv'],
  ['icon\n<svg xmlns="http://www.w3.org/2000/svg"/>', 'csv', 'csv'],
  ['[{"a": 1}]', 'csv', 'json'],
  ['{"a": 1}', 'har', 'json'],
  ['{"a": b}', 'yml', 'yaml'],
  ['a\tb\n1\t2', 'xls', 'csv'],
  ['a: 1\nb: 2', '', 'yaml'],
])('%j in a .%s file is %s', (text, extension, format) => {
  expect(recognise({ bytes: Buffer.from(text), extension })).toEqual({ domain: 'data', format });
});

const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    anyText,
    fc.constantFrom(null, true, false),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.array(tie('value'), { maxLength: 4 }),
    fc.dictionary(fc.oneof(anyText, anyText, fc.constant('k'.repeat(1100))), tie('value'), { maxKeys: 4 }),
  ),
}));

test('any value comes back from YAML as it was, and another library reads the same as YAML 1.1 and 1.2', () => {
  fc.assert(
    fc.property(value, (given) => {
      const json = `${JSON.stringify(given, null, 2)}\n`;
      expect(convert(json, 'json', 'json').text).toBe(json);
      const yaml = convert(json, 'json', 'yaml').text;
      for (const version of ['1.1', '1.2'] as const)
        expect(YAML.parse(yaml, { version })).toEqual(JSON.parse(json));
      const back = convert(yaml, 'yaml', 'json');
      expect([JSON.parse(back.text), back.codes]).toEqual([JSON.parse(json), []]);
    }),
    { numRuns: 1000 },
  );
});

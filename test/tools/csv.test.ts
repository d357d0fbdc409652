import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { anyText, convert, failureOf, readTable as read } from './support';

const write = (json: string) => convert(json, 'json', 'csv');

describe('a table as people save it', () => {
  const rows = [
    { id: '007', name: 'Smith, Zoë', price: '1,5' },
    { id: '8', name: 'no', price: '2,25' },
  ];
  const clean = 'id,name,price\n007,"Smith, Zoë","1,5"\n8,no,"2,25"\n';
  const semicolons = 'id;name;price\n007;Smith, Zoë;1,5\n8;no;2,25\n';

  test.each([
    ['commas', clean],
    ['semicolons', semicolons],
    ['tabs', semicolons.replaceAll(';', '\t')],
    ['bars', semicolons.replaceAll(';', '|')],
    ['a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['three kinds of line end', clean.replace('\n', '\r').replace('\n', '\r\n')],
    ['empty rows', `\n${clean.replace('\n', '\n\n  \n')},,\n,,\n`],
    ['a separator after each row', clean.replaceAll('\n', ',\n')],
    ['Excel’s sep line', `sep=;\r\n${semicolons}`],
    ['a code fence', `\`\`\`csv\n${clean}\`\`\`\n`],
    ['spaces after separators', 'id, name, price\n007, "Smith, Zoë", "1,5"\n8, no, "2,25"', 'csv-spaces'],
    ['a title', `Prices\n${clean}`, 'csv-title'],
    ['a title padded by a spreadsheet', `Prices;;\n;;\n${semicolons}`, 'csv-title'],
    ['titles with commas', `Prices, May\nOslo, Norway\n${semicolons}`, 'csv-title'],
    ['group names', `Product,,Money,\n${clean.replace('price', 'price,tax')}`, 'csv-title', 'csv-short-row'],
    ['a title that its comma splits', `Prices, May\n${clean}`, 'csv-title'],
    ['export details', `Exported,2024-05-02\nBy,Ann\nRows,2\n\n${clean}`, 'csv-title'],
  ])('reads the same with %s', (_, csv, ...codes) => expect(read(csv)).toEqual({ rows, codes }));
});

test.each([
  ['a,a,a_2\n1,2,3', [{ a: '1', a_3: '2', a_2: '3' }], ['data-renamed']],
  [',b\n1,2', [{ column_1: '1', b: '2' }], ['csv-unnamed']],
  [
    'a,,\n1,2,3\n4,5,6',
    [
      { a: '1', column_2: '2', column_3: '3' },
      { a: '4', column_2: '5', column_3: '6' },
    ],
    ['csv-unnamed'],
  ],
  [
    'a,b\nx,y,z\nu,v,w',
    [
      { a: 'x', b: 'y', column_3: 'z' },
      { a: 'u', b: 'v', column_3: 'w' },
    ],
    ['csv-unnamed'],
  ],
  ['a,b\n1\n2,3', [{ a: '1' }, { a: '2', b: '3' }], ['csv-short-row']],
  ['note\nhello\na;b\nbye', [{ note: 'hello' }, { note: 'a;b' }, { note: 'bye' }], []],
  ['a,b\n x ,5" nail', [{ a: ' x ', b: '5" nail' }], []],
  ['Stock, May\n\na,b\nx,1', [{ a: 'x', b: '1' }], ['csv-title']],
  [
    'a,b\n\nx,\ny,1',
    [
      { a: 'x', b: '' },
      { a: 'y', b: '1' },
    ],
    [],
  ],
  ['a,b\n', [], ['csv-no-rows']],
  ['Preis\n1,5\n1.200,25', [{ Preis: '1,5' }, { Preis: '1.200,25' }], []],
  ['Total\n1,234.50\n12.00', [{ Total: '1,234.50' }, { Total: '12.00' }], []],
  ['id\ttitle\n1\t"Best" tea, 5" tin', [{ id: '1', title: '"Best" tea, 5" tin' }], []],
])('loses no cell of %j', (csv, rows, codes) => expect(read(csv)).toEqual({ rows, codes }));

test('keeps the order and the names of columns', () => {
  expect(convert('2,1,__proto__\na,b,c', 'csv', 'json').compact).toBe('[{"2":"a","1":"b","__proto__":"c"}]');
});

test('reads numbers only when asked, and only those that stay as they are', () => {
  const { compact } = convert('a,b,c,d,e,f\n12345678901234567890,1.10,007,"5",true,null', 'csv', 'json', {
    readNumbers: true,
  });
  expect(compact).toBe('[{"a":12345678901234567890,"b":1.10,"c":"007","d":"5","e":true,"f":"null"}]');
});

test.each([
  ['a,b\r\n"two\r\nlines",2\r\n\r\n3,"open\r\n4,5', 'data-unclosed', 5],
  ['a,b\n1,2\n"say "hi"",3', 'csv-after-quote', 3],
])('names the line of the fault in %j', (csv, code, line) => {
  expect(failureOf(() => read(csv))).toEqual({ code, values: { line } });
});

test.each([
  ['[{"a":-5,"b":1.10,"c":12345678901234567890,"d":true}]', 'a,b,c,d|-5,1.10,12345678901234567890,true', []],
  [
    '[{"=h":"=1+1","b":"@a","c":"-2+3","d":" +x","e":"-3,5"}]',
    `'=h,b,c,d,e|'=1+1,'@a,'-2+3,' +x,"-3,5"`,
    ['csv-formula'],
  ],
  ['[{"a":"007","b":"-5"}]', 'a,b|"007","-5"', ['csv-lookalike']],
  ['[{"a":null,"b":""},{"c":1}]', 'a,b,c|,"",|,,1', ['csv-nulls']],
  ['[{"a":{"b":1},"c":[1,"x"],"d":{}}]', 'a.b,c,d|1,"[1,""x""]","{}"', ['csv-nested']],
  ['[{"a":{"b":1},"a.b":2}]', 'a.b,a.b_2|1,2', ['csv-nested', 'data-renamed']],
  ['{"page":1,"items":[{"id":1},{"id":2}]}', 'page,items.id|1,1|1,2', ['csv-nested']],
  ['[["a","b"],[1,2]]', 'a,b|1,2', []],
  ['[1,null]', 'value|1|""', ['csv-nulls']],
])('writes %s as a table', (json, lines, codes) => {
  expect(write(json)).toMatchObject({ text: `${lines}|`.replaceAll('|', '\r\n'), codes });
});

const cell = anyText.filter((text) => !/^(?:[\t\r]|\s*[=+\-@＝＋－＠])/.test(text));
/** A figure or a colon would make the header an export detail. */
const name = cell.filter((text) => /^[^:\p{N}]+$/u.test(text));
const tables = fc.uniqueArray(name, { minLength: 1, maxLength: 5 }).chain((header) => {
  const row = fc.array(cell, { minLength: header.length, maxLength: header.length });
  return fc.array(row, { minLength: 1 }).map((rows) => ({ header, rows }));
});
const jsonOf = ({ header, rows }) =>
  `[${rows.map((row) => `{${row.map((value, i) => `${JSON.stringify(header[i])}:${JSON.stringify(value)}`)}}`)}]`;

test('any table of text comes back from CSV as it was, and papaparse agrees both ways', () => {
  fc.assert(
    fc.property(tables, fc.constantFrom(',', ';', '\t'), (table, delimiter) => {
      const cells = [table.header, ...table.rows];
      const rows = JSON.parse(jsonOf(table));
      const unchanged = { rows, codes: expect.toBeOneOf([[], ['csv-second-header']]) };
      const { text } = write(jsonOf(table));
      expect(Papa.parse(text.slice(0, -2), { delimiter: ',', newline: '\r\n' }).data).toEqual(cells);
      expect(read(text)).toEqual(unchanged);
      expect(read(Papa.unparse(cells, { delimiter, quotes: true }))).toEqual(unchanged);
    }),
    { numRuns: 1000 },
  );
});

test('records with no key in common are refused before their square of empty cells is written', () => {
  const json = JSON.stringify(Array.from({ length: 40_000 }, (_, i) => ({ [i]: i })));
  expect(failureOf(() => write(json))).toMatchObject({ code: 'data-result-too-large' });
});

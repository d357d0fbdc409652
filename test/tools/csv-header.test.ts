// What stands above a table's header, and tables that have none.
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { convert, failureOf, readTable as read } from './support';

const DAYS = 'Date,Amount\n2026-01-02,5\n2026-01-03,7\n';
const ITEMS = 'Item,Amount\nTea,5\nJam,7\n';
const WORDS = 'Name,City\nAnn,Oslo\nBob,Rome\n';
const WIDE = 'id,item,size,price,stock\n1,Tea,S,5,9\n2,Jam,L,7,0\n';
const secondHeaderOn = (line: number) => ({ code: 'csv-second-header', values: { line } });

test.each([
  ['Account,1234\nPeriod,2026\n\n', ITEMS],
  ['Account,1234\nPeriod,2026\n', DAYS],
  ['Account,1234\n', DAYS],
  ['Statement\nAccount,1234\nHolder,Ann\nPeriod,2026\n,\n', ITEMS],
  ['Bank:,Acme\nHolder:,Ann\n\n', ITEMS],
  ['Bank,Acme\nAccount,1234\nHolder,Ann\n\n', WIDE],
  ['Account,12345\n', ITEMS],
  ['Account,12345\n', WORDS],
  ['Exported,2026-05-02\n\n', WORDS],
  ['Exported,2026-05-02T09:30:00Z\n', ITEMS],
  ['Holder:,Ann\n', ITEMS],
  ['Account,DE89 3704 0044\n', DAYS],
  ['Account,****1234\n', 'Date,Amount\n"Jan 2, 2026",£5.00\n03 Jan 2026,($7.00)\n'],
  ['Account,12345,EUR\n', 'Date,Payee,Amount\n2026-01-02,Shop,5\n'],
  ['口座番号,1234567\n', '日付,金額\n2026年1月2日,500円\n'],
  ['رقم الحساب,١٢٣٤٥\n', 'التاريخ,المبلغ\n٢٠٢٦/٠١/٠٢,٥\n'],
  ['From,2026-01-01,To,2026-01-31,EUR\n', WIDE],
  ['# station: Oslo, Norway\n# units: C, mm\n', DAYS],
  ['Umsätze,erstellt am 31.01.2026\n,Stand: aktuell\n\nIBAN,DE12 3456 7890\nKunde,Anna\n\n', WIDE],
  ['Acme Ltd,,,,Page 1\nSales,,,,\n,,,,\n', WIDE],
  [',,Guests\n', 'Name,City,Diet\nAnn,Oslo,vegan\n'],
  ['Contacts\n', 'Name,Phone,Note\nAnn,,\nBob,,\nCy,123,\n'],
  ['Prices, May\nOslo, Norway\n\n', WIDE],
])('%j is left out, with a warning', (details, table) => {
  expect(read(details + table)).toEqual({ rows: read(table).rows, codes: ['csv-title'] });
});

test.each([
  ['name,age\nAnn,30\nBob,n/a\nCy,25\n\n', 6],
  ['name,city\nAnn,Oslo\n', 3],
  ['region,2025,2026\nNorth,1,2\n\n', 4],
  ['name,age\nAnn,30\n\nStock\n\n', 6],
])('%j may be a table, so the wider one below is named and nothing is left out', (table, line) => {
  expect(failureOf(() => read(table + WIDE))).toEqual(secondHeaderOn(line));
  expect(failureOf(() => read((table + WIDE).replaceAll(',', ', ')))).toEqual(secondHeaderOn(line));
});

test.each([
  [`Account,1234\nPeriod,2026\n${ITEMS}`, 3],
  [`Bank,Acme\nAccount,1234\n${DAYS}`, 3],
  [`Bank,Acme\nAccount,1234\n${ITEMS}`, 3],
  [`Holder,Ann\n${DAYS}`, 2],
  ['time,speed\ns,m/s\n1,2\n2,4', 2],
  [DAYS + DAYS, 4],
  [`Bank,Acme\nHolder,Ann\n\n${ITEMS}`, 4],
  [`${ITEMS}${'Bun,1\n'.repeat(500)}\n${DAYS}`, 505],
])('a row that may be a header is kept, and its line is named (%#)', (csv, line) => {
  const { text, warnings } = convert(csv, 'csv', 'json');
  expect(JSON.parse(text)).toEqual(Papa.parse(csv, { header: true, skipEmptyLines: true }).data);
  expect(warnings).toEqual([secondHeaderOn(line)]);
});

test.each([
  'Name,2026\nAnn,5\nBob,n/a\nCy,7',
  'name,score\nAnn,5\nBob,absent\nCy,7',
  'Name,1,2,3\nAnn,5,6,7',
  'Name,2026-01-05,2026-01-12\nAnn,present,absent\nBob,absent,present',
  'Name:,Age:\nAnn,30',
  '# of items,name\n1,Ann',
  'name,score\n\nAnn,5\n\nBob,absent\n\nCy,7',
  'Name,2025,2026\nAnn,5,6\nBob,ill,ill\nCy,7,8',
])('%j is one ordinary table', (csv) => {
  expect(read(csv)).toEqual({
    rows: Papa.parse(csv, { header: true, skipEmptyLines: true }).data,
    codes: [],
  });
});

test('a statement with no header keeps its first row', () => {
  expect(read('02/01/2026,SHOP,-5.00\n03/01/2026,PAY,7.00')).toEqual({
    rows: [
      { column_1: '02/01/2026', column_2: 'SHOP', column_3: '-5.00' },
      { column_1: '03/01/2026', column_2: 'PAY', column_3: '7.00' },
    ],
    codes: ['csv-no-header'],
  });
});

test.each(['Tea,5\nJam,7', '1.5,2.5\n1.7,2.9', 'Ann,1990\nBob,1985'])(
  '%j may have no header, and says so',
  (csv) => {
    expect(read(csv)).toEqual({ rows: Papa.parse(csv, { header: true }).data, codes: ['csv-odd-header'] });
  },
);

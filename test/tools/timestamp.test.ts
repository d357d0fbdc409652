import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertTimestamp } from '../../src/core/tools/timestamp';
import { ENGLISH, failureOf, GERMAN } from './support';

process.env.TZ = 'America/New_York';

const convert = (text: string, unit?) => convertTimestamp(text, unit, ENGLISH);

test.each([
  ['1700000000', 'seconds', '2023-11-14T22:13:20Z'],
  ['1,700,000,000.5', 'seconds', '2023-11-14T22:13:20.500Z'],
  ['1700000000123', 'milliseconds', '2023-11-14T22:13:20.123Z'],
  ['1700000000123456789', 'nanoseconds', '2023-11-14T22:13:20.123456789Z'],
  ['-0.25', 'seconds', '1969-12-31T23:59:59.750Z'],
])('%s counts %s', (text, unit, iso) => expect(convert(text)).toMatchObject({ unit, iso }));

test('a chosen unit overrules the likeliest', () => {
  expect(convert('86400000', 'milliseconds').localIso).toBe('1970-01-01T19:00:00-05:00');
});

test('a program’s decimal point is read in any language', () => {
  expect(convertTimestamp('1700000000.123', undefined, GERMAN).iso).toBe('2023-11-14T22:13:20.123Z');
});

test.each([
  '2024-01-31T19:30:00Z',
  '20240131T193000Z',
  '2024-02-01T01:00+05:30',
  '2024-01-31 14:30',
  '2024/1/31 2:30 PM',
  '31.01.2024, 14:30',
  '31/01/2024 14:30',
  '1/31/2024 2:30 pm',
  'January 31st, 2024 at 2:30\u202fPM',
  'Wed, 31 Jan 2024 19:30:00 GMT',
  'Wed Jan 31 19:30:00 UTC 2024',
  'Wed Jan 31 2024 20:30:00 GMT+0100 (Central European Standard Time)',
  '"2024-01-31T20:30:00+01:00[Europe/Berlin]"',
  '2024-01-31 19:30:00 +0000 UTC',
  '31/Jan/2024:21:30:00 +0200',
  '2024:01:31 14:30:00',
  '20240131_143000',
  '14:30 31st of January 2024',
  'Mi., 31. Jan. 2024 um 14.30 Uhr',
  '31 janvier 2024 à 14h30',
  '2024年1月31日(水) 14時30分',
  '@1706729400',
])('reads %s', (text) => expect(convert(text)).toMatchObject({ seconds: '1706729400', warnings: [] }));

test.each(['en-US', 'en-GB', 'de', 'es', 'es-MX', 'fr', 'pt', 'ja', 'zh', 'ar-EG'])(
  'reads any date as Intl writes it in words for %s',
  (locale) => {
    const styles = [
      { dateStyle: 'full', timeStyle: 'medium' },
      { dateStyle: 'long', timeStyle: 'short', hour12: true },
      {
        weekday: 'short',
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      },
    ];
    for (const { format } of styles.map((style) => new Intl.DateTimeFormat(locale, style))) {
      for (let month = 0; month < 12; month += 1) {
        const date = new Date(2024, month, 1 + 2 * month, 2 * month, 5 * month);
        expect
          .soft(
            failureOf(() => convert(format(date)).moment),
            format(date),
          )
          .toEqual({ gave: date });
      }
    }
  },
);

test('says when a local time came twice', () => {
  expect(convert('2024-11-03 01:30')).toMatchObject({
    iso: '2024-11-03T05:30:00Z',
    warnings: [{ code: 'time-repeated' }],
  });
});

test.each([
  ['2024-03-10 02:30', 'time-skipped'],
  ['01/02/2024', 'time-ambiguous'],
  ['2023-02-29', 'time-no-such-date'],
  ['2024-13-01', 'time-no-such-date'],
  ['2024-01-01 25:00', 'time-no-such-date'],
  ['2024-01-01 10:00 IST', 'time-invalid'],
  ['5 jui 2024', 'time-invalid'],
  ['19:30 31-01-2024 EST', 'time-invalid'],
  ['1/2/24', 'time-invalid'],
  ['9'.repeat(25), 'time-range'],
])('refuses %s', (text, code) => expect(failureOf(() => convert(text))).toMatchObject({ code }));

test('any moment agrees with Date, and reads back from both ISO forms', () => {
  const dates = fc.date({ min: new Date('0001-01-02'), max: new Date('9999-12-30'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => {
      const { iso, localIso } = convert(String(date.getTime()), 'milliseconds');
      expect(iso).toBe(date.toISOString().replace('.000', ''));
      for (const text of [iso, localIso]) expect(convert(text).milliseconds).toBe(String(date.getTime()));
    }),
    { numRuns: 500 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertColour } from '../../src/core/tools/colour';
import { failureOf } from './support';

test('writes a colour in every code', () => {
  expect(convertColour('red')).toEqual({
    codes: {
      HEX: '#FF0000',
      RGB: 'rgb(255, 0, 0)',
      HSL: 'hsl(0, 100%, 50%)',
      HSV: 'hsv(0, 100%, 100%)',
      CMYK: 'cmyk(0%, 100%, 100%, 0%)',
      OKLCH: 'oklch(62.8% 0.2577 29.23)',
    },
    name: 'red',
    isNamed: true,
    warnings: [],
  });
  expect(convertColour('#ff8800')).toMatchObject({ name: 'darkorange', isNamed: false });
});

test.each([
  ...[
    '#f80',
    'FF8800',
    '0xff8800',
    'RGB(255,136,0);',
    '255, 136, 0',
    'rgb 255 136 0',
    'hsl(32deg 100% 50%)',
    'HSB: 32°, 100 %, 100 %',
    'cmyk(0, 46.7, 100, 0)',
    'device-cmyk(0 0.467 1 0)',
    'hwb(32 0% 0%)',
    'background-color: "#ff8800";',
    'R: 255, G: 136, B: 0',
    'C0 M46.7 Y100 K0',
    '255、136、0',
    '1.0, 0.533, 0.0',
    'hsl(32, 1, 0.5)',
    'hsv(32, 1, 1)',
    'hsl(32,0; 100%; 50%)',
    '0, 46.7, 100, 0',
    '0%, 46,7%, 100%, 0%',
  ].map((text) => [text, '#FF8800']),
  ['Rebecca Purple', '#663399'],
  ['rgb(1, 0.6, 0)', '#010100'],
  ['1, 1, 1', '#010101'],
  ['0, 0, 0, 0.5', '#00000080'],
  ['rgba(255,136,0, 0.5)', '#FF880080'],
  ['rgba(255, 136, 0, 0,5)', '#FF880080'],
  ['transparent', '#00000000'],
  ['rgb(255 136 0 / 50%)', '#FF880080'],
  ['cmyk(0%, 0%, 0%, 1%)', '#FCFCFC'],
])('reads %s', (text, HEX) => expect(convertColour(text)).toMatchObject({ codes: { HEX }, warnings: [] }));

test.each([
  '#ff88f',
  'rgb(1, 2)',
  '32°, 100%, 50%',
  'rgba(1, 2, 3, 128)',
  'cmyk(0, 0, 0, 120)',
  'oklch(70 0.1 50)',
  'constructor',
  'nocolour',
])('refuses %s', (text) => {
  expect(failureOf(() => convertColour(text))).toEqual({ code: 'colour-invalid' });
});

test.each(['oklch(70% 0.4 150)', 'rgb(300, 0, 0)', 'hsl(0, 150%, 50%)', 'color(display-p3 1 0 0)'])(
  'says that %s is outside sRGB',
  (text) => {
    expect(convertColour(text).warnings).toEqual([{ code: 'colour-outside' }]);
  },
);

test('every code of any colour reads back as that colour', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 3, maxLength: 4 }), (bytes) => {
      const HEX = `#${Buffer.from(bytes)
        .toString('hex')
        .toUpperCase()
        .replace(/(?<=.{6})FF$/, '')}`;
      for (const code of Object.values(convertColour(HEX).codes))
        expect(convertColour(code)).toMatchObject({ codes: { HEX }, warnings: [] });
    }),
    { numRuns: 200 },
  );
});

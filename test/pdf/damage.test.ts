import { constants, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PDFDocument, PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { attempt } from '../../src/core/outcome';
import { assertSoundPages } from '../../src/engine/pdf/edit/damage';
import { readOriginal } from '../../src/engine/pdf/edit/original';
import { inflate } from '../../src/engine/pdf/objects/inflate';

const DRAWING = Buffer.from(
  Array.from({ length: 50 }, (_, at) => `BT 9 ${at} Td (Zeile ${at}: Grüße) Tj ET`).join('\n'),
  'latin1',
);
const DEFLATED = deflateSync(DRAWING);
const WRONG_SUM = Buffer.from(DEFLATED).fill(7, DEFLATED.length - 4);
const FLATE = { Filter: 'FlateDecode' };

/** The problem with a PDF whose second page draws a form of this data. */
async function problemWith(data: Buffer, entries = {}, firstPage = 'Sound') {
  const pdf = await PDFDocument.create();
  const first = pdf.addPage();
  if (firstPage) first.drawText(firstPage);
  const form = pdf.context.register(pdf.context.stream(data, { Subtype: 'Form', ...entries }));
  pdf.addPage().node.setXObject(PDFName.of('Form'), form);
  const original = await readOriginal('a.pdf', await pdf.save());
  return attempt(() => assertSoundPages(original, () => true)).problem;
}

test.each([
  ['is deflated', DEFLATED, FLATE],
  ['has no checksum', DEFLATED.subarray(0, -4), FLATE],
  ['has half a checksum', Buffer.concat([DEFLATED.subarray(0, -2), Buffer.from('\r\n')]), FLATE],
  ['has zeros for a checksum', Buffer.from(DEFLATED).fill(0, DEFLATED.length - 4), FLATE],
  ['was flushed and never finished', deflateSync(DRAWING, { finishFlush: constants.Z_SYNC_FLUSH }), FLATE],
  ['is empty', Buffer.alloc(0), FLATE],
  ['is plain, and padded with zeros', Buffer.concat([DRAWING, Buffer.alloc(40)]), {}],
  ['has a new filter', DRAWING, { Filter: 'BrotliDecode' }],
])('a drawing that %s is sound', async (_, data, entries) => {
  expect(await problemWith(data, entries)).toBeUndefined();
});

test.each([
  ['names a filter that does not exist', DEFLATED, { Filter: 'FlateDEcode' }],
  ['has a wrong checksum', WRONG_SUM, FLATE],
  ['breaks off', DEFLATED.subarray(0, -20), FLATE],
  ['is plain, and partly zeroed', Buffer.from(DRAWING).fill(0, 100, 612), {}],
  ['is plain, and partly junk', Buffer.from(DRAWING).fill(0xff, 0, 100), {}],
])('a drawing that %s is damaged', async (_, data, entries) => {
  expect(await problemWith(data, entries)).toEqual({
    code: 'page-damaged',
    values: { page: 2, name: 'a.pdf' },
  });
});

test('a wrong checksum means nothing in a file that has no right one', async () => {
  expect(await problemWith(WRONG_SUM, FLATE, '')).toBeUndefined();
});

test('no changed bit gives other data unnoticed', () => {
  fc.assert(
    fc.property(fc.nat(DEFLATED.length * 8 - 1), (bit) => {
      const changed = new Uint8Array(DEFLATED);
      changed[bit >> 3] ^= 1 << (bit & 7);
      const { problem, value } = attempt(() => inflate(changed));
      expect(!!problem || value.sumAgrees === false || DRAWING.equals(value.data)).toBe(true);
    }),
  );
});

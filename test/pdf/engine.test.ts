import { readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import exifr from 'exifr';
import { grayscale, PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { testPhone } from '../support/phone';
import { asRead, at, itemsOf, load, picturesIn, report } from './documents';

const app = testPhone();
const fixture = (path: string) => join(__dirname, '../fixtures', path);
const THREE_PAGES = fixture('pdf/three-pages.pdf');

const saved = async (name: string, pdf: PDFDocument) => app.write(name, await pdf.save());
const reportFile = async (title: string) => saved(`${title}.pdf`, await report(title));
const textOf = async (path: string, options = {}) =>
  readFileSync((await app.convert(path, 'txt', options)).outputs[0], 'utf8');

/** Two pages, each with a 600-pixel photo two inches wide, from one list of resources. */
async function album() {
  const pdf = await PDFDocument.create();
  const resources = pdf.context.register(pdf.context.obj({}));
  for (const mean of [90, 160]) {
    const noise = { type: 'gaussian', mean, sigma: 30 } as const;
    const photo = await sharp({ create: { width: 600, height: 600, channels: 3, background: 'grey', noise } })
      .jpeg({ quality: 95 })
      .toBuffer();
    const page = pdf.addPage([300, 400]);
    page.node.set(PDFName.of('Resources'), resources);
    page.drawImage(await pdf.embedJpg(new Uint8Array(photo)), { x: 20, y: 20, width: 144, height: 144 });
    page.drawText('Holiday', { x: 20, y: 300 });
  }
  return saved('album.pdf', pdf);
}

test('every probe passes', async () => {
  await app.phone.engine.probe({ domain: 'pdf', direction: 'read', format: 'pdf' });
  await app.phone.engine.probe({ domain: 'text', direction: 'write', format: 'pdf' });
  for (const format of ['jpeg', 'png', 'pdf', 'txt'])
    await expect(
      app.phone.engine.probe({ domain: 'pdf', direction: 'write', format }),
    ).resolves.toBeUndefined();
});

test('what cannot be done is refused with its cause', async () => {
  const cut = app.write('cut.pdf', readFileSync(THREE_PAGES).subarray(0, 600));
  const errorOf = async (path: string, target: string, options = {}) =>
    (await app.convert(path, target, options)).error;
  expect(await errorOf(fixture('pdf/password.pdf'), 'txt')).toMatch(/needs a password/);
  expect(await errorOf(cut, 'jpeg')).toMatch(/cut short/);
  expect(await errorOf(app.write('junk.pdf', '%PDF-1.4\nnothing\n%%EOF'), 'png')).toMatch(/damaged/);
  expect(await errorOf(THREE_PAGES, 'pdf', { split: '1,2-9' })).toBe(
    'There is no page 9. This PDF has 3 pages.',
  );
  expect(await errorOf(THREE_PAGES, 'png', { pages: 'first' })).toMatch(/“first” is not a range/);
  expect(await errorOf(app.write('old.txt', Buffer.from('Grüße', 'latin1')), 'pdf')).toMatch(/UTF-8/);
  expect(await errorOf(app.write('long.txt', 'a\n'.repeat(500_000)), 'pdf')).toMatch(/10,000 pages/);
});

test('a damaged page is named by every tool, and the other pages can still be had', async () => {
  const bytes = Buffer.from(await (await report('Torn')).save());
  const second = at((await PDFDocument.load(bytes)).getPage(1).node, 'Contents', 0).contents;
  bytes[bytes.indexOf(second) + (second.length >> 1)] ^= 1;
  const torn = app.write('torn.pdf', bytes);
  const error = 'Page 2 of torn.pdf is damaged. Use another copy of the file, or leave that page out.';
  for (const target of ['jpeg', 'txt'])
    expect(await app.convert(torn, target)).toMatchObject({ error, outputs: [] });
  expect(await app.convert([THREE_PAGES, torn], 'pdf', { merge: true })).toMatchObject({ error });
  expect(await textOf(torn, { pages: '1,3' })).toBe('Torn 1\n\f\nTorn 3\n');
  expect((await app.convert(torn, 'pdf', { split: '1,3' })).outputs).toHaveLength(2);
});

test('a file that counts too few pages is mended when it is rewritten, and otherwise refused', async () => {
  const path = app.write(
    'short.pdf',
    Buffer.from(readFileSync(THREE_PAGES, 'latin1').replace('/Count 3', '/Count 2'), 'latin1'),
  );
  expect((await asRead((await app.convert(path, 'pdf', { rotate: 90 })).outputs[0])).turns).toEqual([
    90, 90, 90,
  ]);
  expect((await app.convert(path, 'txt')).error).toBe('This PDF file is damaged and cannot be read.');
});

test('chosen pages become pictures at the chosen resolution', async () => {
  const { outputs } = await app.convert(THREE_PAGES, 'png', { pages: '3, 1', dpi: 100 });
  expect(outputs.map((path) => basename(path))).toEqual(['three-pages-1.png', 'three-pages-3.png']);
  expect(await sharp(outputs[1]).metadata()).toMatchObject({ width: 400, height: 600, density: 100 });
  const corner = await sharp(outputs[1]).extract({ left: 9, top: 590, width: 1, height: 1 }).raw().toBuffer();
  expect([...corner]).toEqual([51, 102, 204]);
});

describe('merge, split and rotate', () => {
  test('a merge keeps each file’s bookmarks, links, fields, tags and attachments apart', async () => {
    const { outputs, warnings } = await app.convert(
      [await reportFile('Beta'), await reportFile('Alpha')],
      'pdf',
      { merge: true },
    );
    expect(warnings).toEqual([]);
    expect(await asRead(outputs[0])).toMatchObject({
      texts: ['Beta 1', 'Beta 2', 'Beta 3', 'Alpha 1', 'Alpha 2', 'Alpha 3'],
      bookmarks: ['Beta 1 > 1', 'Beta 2 > 2', 'Beta 3 > 3', 'Alpha 1 > 4', 'Alpha 2 > 5', 'Alpha 3 > 6'],
      links: [2, 3, 1, 5, 6, 4],
      fields: { author: 'By Beta', author_2: 'By Alpha' },
    });
    const merged = await load(outputs[0]);
    expect(merged.getForm().getTextField('author_2').getText()).toBe('By Alpha');
    expect(at(merged.catalog, 'Names', 'EmbeddedFiles', 'Names').size()).toBe(4);
    for (const { node } of merged.getPages()) {
      const place = 2 * at(node, 'StructParents').asNumber() + 1;
      expect(at(merged.catalog, 'StructTreeRoot', 'ParentTree', 'Nums', place, 0, 'Pg')).toBe(node);
    }
  });

  test('each part of a split keeps what belongs to its pages, and nothing of the others', async () => {
    const { outputs, warnings } = await app.convert(await reportFile('Gamma'), 'pdf', { split: '1; 2 –' });
    expect(outputs.map((path) => basename(path))).toEqual(['Gamma-1.pdf', 'Gamma-2-3.pdf']);
    expect(warnings).toEqual(['2 links led to pages in other parts, and were left out.']);
    expect(await asRead(outputs[1])).toMatchObject({
      bookmarks: ['Gamma 2 > 1', 'Gamma 3 > 2'],
      links: [2],
      labels: ['ii', 'iii'],
      fields: { author: 'By Gamma' },
    });
    const first = await load(outputs[0]);
    expect(first.getForm().getFields()).toEqual([]);
    expect(itemsOf(at(first.catalog, 'StructTreeRoot', 'K'))).toHaveLength(1);
    expect(
      first.context.enumerateIndirectObjects().filter(([, object]) => /\/Type \/Page\s/.test(String(object))),
    ).toHaveLength(1);

    for (const part of (await app.convert(await album(), 'pdf', { split: 'each' })).outputs)
      expect(await picturesIn(part)).toHaveLength(1);
  });

  test('pages turn together and singly', async () => {
    const { outputs } = await app.convert(await reportFile('Delta'), 'pdf', {
      rotate: 270,
      pages: '1-2',
      pageTurns: { 2: 180 },
    });
    expect(await asRead(outputs[0])).toMatchObject({
      turns: [270, 90, 0],
      bookmarks: ['Delta 1 > 1', 'Delta 2 > 2', 'Delta 3 > 3'],
      links: [2, 3, 1],
      fields: { author: 'By Delta' },
    });
  });

  test('files with an owner password, a preamble or wrong offsets merge, with their names and numbers exact', async () => {
    const plain = readFileSync(THREE_PAGES, 'latin1');
    const odd = '/Odd[/M#E4nnlich/#CB#CE#CC#E5 0.00048828125 0.00000001]';
    const inputs = [
      fixture('pdf/owner-password.pdf'),
      app.write('mailed.pdf', Buffer.from(`Content-Type: application/pdf\r\n\r\n${plain}`, 'latin1')),
      app.write('shifted.pdf', Buffer.from(plain.replace('/Contents 8', `${odd}/Contents 8`), 'latin1')),
    ];
    const { outputs, warnings } = await app.convert(inputs, 'pdf', { merge: true });
    expect((await asRead(outputs[0])).texts).toEqual(
      inputs.flatMap(() => ['Page one', 'Page two', 'Page three']),
    );
    expect(warnings).toEqual([expect.stringContaining('restrictions')]);
    expect(String(at((await load(outputs[0])).getPage(8).node, 'Odd'))).toBe(
      '[ /M#E4nnlich /#CB#CE#CC#E5 0.00048828125 0.00000001 ]',
    );
  });

  test('location leaves photos and XMP unless it is asked for', async () => {
    const pdf = await PDFDocument.create();
    pdf.addPage().drawImage(await pdf.embedJpg(new Uint8Array(readFileSync(fixture('image/photo.jpg')))));
    const xmp =
      '<x:xmpmeta xmlns:x="x" xmlns:exif="e" xmlns:dc="d"><exif:GPSLatitude>48,51N</exif:GPSLatitude><dc:title>Kept</dc:title></x:xmpmeta>';
    pdf.catalog.set(
      PDFName.of('Metadata'),
      pdf.context.register(pdf.context.flateStream(xmp, { Type: 'Metadata' })),
    );
    const located = await saved('located.pdf', pdf);
    const file = { uri: located, name: 'located.pdf', size: statSync(located).size };
    expect(await app.phone.engine.inspect(file)).toMatchObject({ hasLocation: true });

    for (const options of [{ rotate: 90 }, { split: 'each' }, { compressPreset: 'high' }, {}]) {
      const [output] = (await app.convert(located, 'pdf', options)).outputs;
      expect(await exifr.gps((await picturesIn(output))[0].data)).toBeUndefined();
      expect(readFileSync(output, 'latin1').match(/GPSLatitude|Kept/g)).toEqual(['Kept']);
    }
    const misnamed = Buffer.from(readFileSync(located, 'latin1').replace('DCTDecode', 'DCTDecodf'), 'latin1');
    const [cleaned] = (await app.convert(app.write('misnamed.pdf', misnamed), 'pdf', { rotate: 90 })).outputs;
    expect(await exifr.gps((await picturesIn(cleaned))[0].data)).toBeUndefined();
    const [kept] = (await app.convert(located, 'pdf', { rotate: 90, stripLocation: false })).outputs;
    expect(await exifr.gps((await picturesIn(kept))[0].data)).toHaveProperty('latitude');
  });
});

describe('compress', () => {
  test('pictures shrink to the size at which they are shown, and text stays text', async () => {
    const [output] = (await app.convert(await album(), 'pdf', { compressPreset: 'medium' })).outputs;
    const pictures = await picturesIn(output);
    expect(pictures.map(({ width }) => width)).toEqual([300, 300]);
    expect((await sharp(pictures[0].data).stats()).channels[1].mean).toBeCloseTo(90, -1);
    expect((await asRead(output)).texts).toEqual(['Holiday', 'Holiday']);
  });

  test('a photo shrinks as its page shows it: unturned, inverted if the PDF says so, and as if on A4', async () => {
    const noise = { type: 'gaussian', mean: 60, sigma: 10 } as const;
    const photo = await sharp({
      create: { width: 1200, height: 500, channels: 3, background: 'grey', noise },
    })
      .extend({ bottom: 500, background: 'white' })
      .withMetadata({ orientation: 3 })
      .jpeg()
      .toBuffer();
    const pdf = await PDFDocument.create();
    for (const levels of [
      [0, 1],
      [1, 0],
    ]) {
      const picture = await pdf.embedJpg(new Uint8Array(photo));
      await picture.embed();
      pdf.context
        .lookup(picture.ref)
        .dict.set(PDFName.of('Decode'), pdf.context.obj([levels, levels, levels].flat()));
      pdf.addPage([1200, 1000]).drawImage(picture);
    }
    const [output] = (await app.convert(await saved('photos.pdf', pdf), 'pdf', { compressPreset: 'small' }))
      .outputs;
    const pictures = await picturesIn(output);
    expect(pictures.map(({ width }) => width)).toEqual([992, 992]);
    const [plain, inverted] = await Promise.all(
      pictures.map(({ data }) => sharp(data).resize(8).raw().toBuffer()),
    );
    expect(plain[0]).toBeCloseTo(60, -1);
    expect(inverted[0]).toBeCloseTo(195, -1);
  });

  test('a named size is met closely', async () => {
    const { outputs, warnings } = await app.convert(await album(), 'pdf', { targetKB: 60 });
    expect(warnings).toEqual([]);
    expect(statSync(outputs[0]).size).toBeLessThanOrEqual(60_000);
    expect(statSync(outputs[0]).size).toBeGreaterThan(45_000);
  });

  test('the result is never larger', async () => {
    const [once] = (await app.convert(THREE_PAGES, 'pdf', { compressPreset: 'small' })).outputs;
    const { outputs, warnings } = await app.convert(once, 'pdf', { compressPreset: 'small' });
    expect(readFileSync(outputs[0])).toEqual(readFileSync(once));
    expect(warnings).toEqual([expect.stringContaining('exact copy')]);
  });
});

describe('to text', () => {
  const LEFT = [
    'Die Fähre über den Fluss fährt',
    'im Frühling nur bis zum Abend,',
    'weil das Wasser sehr hoch steht',
    'und die Brücke gesperrt bleibt.',
    'Wer später kommt, der wartet.',
  ];
  const RIGHT = [
    'Im Herbst öffnet die alte Mühle',
    'für alle Gäste aus den Dörfern,',
    'die zu Fuß den Weg durch das',
    'schöne Tal gegangen sind und',
    'dort übernachten möchten.',
  ];

  /** Drawn a row at a time, across both columns. */
  async function twoColumns() {
    const pdf = await PDFDocument.create();
    const page = pdf.addPage([420, 130]);
    for (const [row, left] of LEFT.entries())
      for (const [column, line] of [left, RIGHT[row]].entries())
        page.drawText(line, { x: 20 + 200 * column, y: 100 - 14 * row, size: 11 });
    return pdf;
  }

  test('columns are read one after the other, and a form with its answers', async () => {
    expect(await textOf(await saved('columns.pdf', await twoColumns()))).toBe(
      `${LEFT.join('\n')}\n\n${RIGHT.join('\n')}\n`,
    );
    expect(await textOf(await reportFile('Eta'), { pages: '2-' })).toBe('Eta 2\n\nBy Eta\n\f\nEta 3\n');
  });

  test('a sign stays beside a character that its font does not name', async () => {
    const font = '/Helvetica/Encoding<</Differences[1/unnamed 3/minus]>>';
    const sum = readFileSync(THREE_PAGES, 'latin1')
      .replace('/Helvetica', font)
      .replace('Page one', 'one\x01\x03two');
    expect(await textOf(app.write('sum.pdf', Buffer.from(sum, 'latin1')), { pages: '1' })).toMatch(
      /^one ?−two/,
    );
  });

  async function printOf(pdf: PDFDocument) {
    return sharp((await app.convert(await saved('print.pdf', pdf), 'png', { dpi: 300 })).outputs[0]);
  }

  async function addScan(pdf: PDFDocument, picture: sharp.Sharp) {
    const scan = await pdf.embedJpg(new Uint8Array(await picture.jpeg({ quality: 90 }).toBuffer()));
    const { width, height } = scan.scale(72 / 300);
    pdf.addPage([width, height]).drawImage(scan, { width, height });
  }

  test('a photo on its side, tilted and half in shade, is recognised in its own language', async () => {
    const shade = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1750" height="542">
      <linearGradient id="a"><stop stop-color="#fff"/><stop offset="1" stop-color="#555"/></linearGradient>
      <rect width="100%" height="100%" fill="url(#a)"/></svg>`);
    const shaded = (await printOf(await twoColumns())).composite([{ input: shade, blend: 'multiply' }]);
    const pdf = await PDFDocument.create();
    pdf.addPage().drawText('Cover l1I|');
    await addScan(pdf, sharp(await shaded.toBuffer()).rotate(94, { background: '#aaa' }));
    const [cover, scanned] = (await textOf(await saved('scan.pdf', pdf))).split('\f');
    expect(cover).toBe('Cover l1I|\n');
    expect(scanned.trim().split(/\n+/)).toEqual([...LEFT, ...RIGHT]);
  });

  test('light print on a dark ground is recognised, and a blank page stays blank', async () => {
    const notice = await PDFDocument.create();
    const page = notice.addPage([300, 200]);
    page.drawRectangle({ x: 20, y: 150, width: 260, height: 30, color: grayscale(0.35) });
    page.drawText('Winter timetable', { x: 30, y: 160, size: 14, color: grayscale(1) });
    page.drawText('The first ferry leaves at seven,\nand the last one before dark.', {
      x: 30,
      y: 110,
      size: 14,
    });
    const pdf = await PDFDocument.create();
    const print = await printOf(notice);
    await addScan(pdf, print);
    await addScan(pdf, print.linear(-0.75, 255));
    pdf.addPage([100, 100]);
    const said = 'Winter timetable The first ferry leaves at seven, and the last one before dark.';
    const pages = (await textOf(await saved('notices.pdf', pdf))).split('\f');
    expect(pages.map((text) => text.trim().replace(/\s+/g, ' '))).toEqual([said, said, '']);
  });
});

describe('text to PDF', () => {
  const LINES = [
    'Größe “office” mañana',
    'Καλημέρα κόσμε',
    'Привет, мир',
    'مرحبا (بالعالم) 2027',
    'שלום עולם!',
    '你好，世界',
    'こんにちは',
    '안녕하세요',
  ];

  test('every script can be read back, and a character without a glyph is reported', async () => {
    const { outputs, warnings } = await app.convert(
      app.write('scripts.txt', `${LINES.join('\r\n')}\r\n😀`),
      'pdf',
    );
    expect(warnings).toEqual(['The app’s fonts lack this character, which shows as an empty box: 😀']);
    expect(await textOf(outputs[0])).toBe(`${LINES.join('\n')}\n😀\n`);

    const { texts, items } = await asRead(outputs[0]);
    for (const word of LINES.flatMap((line) => line.match(/\p{L}+/gu))) expect(texts[0]).toContain(word);
    const hebrew = items.find(({ str }) => str.includes('שלום'));
    expect(hebrew.transform[4] + hebrew.width).toBeCloseTo(535.28, 0);
  });

  test('long text wraps inside the margins and runs over pages, from UTF-16 too', async () => {
    const text = `${Array.from({ length: 1200 }, (_, index) => `word${index}`).join(' ')} ${'x'.repeat(500)}`;
    const { outputs } = await app.convert(
      app.write('notes', Buffer.from(`\ufeff${text}`, 'utf16le')),
      'pdf',
      { pageSize: 'letter' },
    );
    const { texts, items } = await asRead(outputs[0]);
    expect(texts.length).toBeGreaterThan(2);
    expect(texts.join('').replace(/\s/g, '')).toBe(text.replaceAll(' ', ''));
    expect(Math.max(...items.map(({ transform, width }) => transform[4] + width))).toBeLessThan(612 - 59.9);
    expect(Math.min(...items.map(({ transform }) => transform[5]))).toBeGreaterThan(60);
  });
});

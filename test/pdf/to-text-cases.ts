import { readFileSync } from 'node:fs';
import { grayscale, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { filesOn, THREE_PAGES } from './files';

export function toTextCases(app) {
  const { saved, reportFile, textOf } = filesOn(app);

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
}

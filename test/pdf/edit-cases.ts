import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import exifr from 'exifr';
import { PDFDocument, PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { asRead, at, itemsOf, load, picturesIn } from './documents';
import { filesOn, fixture, THREE_PAGES } from './files';

export function editCases(app) {
  const { saved, reportFile, album } = filesOn(app);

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
}

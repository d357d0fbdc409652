import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { asRead, at, report } from './documents';
import { filesOn, fixture, THREE_PAGES } from './files';

export function refusalCases(app) {
  const { textOf } = filesOn(app);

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
}

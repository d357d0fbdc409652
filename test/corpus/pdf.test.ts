import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { testPhone } from '../support/phone';
import { corpusFiles, judge } from './corpus';

const app = testPhone();
const files = corpusFiles('pdf');
const readable = files.filter(({ name }) => !name.startsWith('password'));

/** What qpdf and poppler find in a file, which qpdf must also find sound. */
async function structureOf(path: string) {
  await judge('qpdf', '--check', path);
  const { pages, acroform, qpdf } = JSON.parse(await judge('qpdf', '--json', path));
  // qpdf does not follow every named destination.
  const outline = await judge('pdftohtml', '-xml', '-i', '-l', '1', '-stdout', path);
  return {
    pages: pages.length,
    bookmarks: [...outline.matchAll(/<item page="(\d+)">(.*)<\/item>/g)].map(([, page, title]) => ({
      title,
      page: Number(page),
    })),
    fields: acroform.fields.map(({ fullname, value, pageposfrom1: page }) => ({ fullname, value, page })),
    links: JSON.stringify(qpdf).match(/"\/Subtype":"\/Link"/g)?.length ?? 0,
  };
}

async function rendered(path: string, page: number, dpi = 72) {
  const stem = join(app.folder, `${path.replace(/\W/g, '_')}-${page}-${dpi}`);
  const setting = ['-cropbox', '-hide-annotations', '-r', `${dpi}`, '-f', `${page}`, '-singlefile', '-png'];
  if (!existsSync(`${stem}.png`)) await judge('pdftoppm', ...setting, path, stem);
  return `${stem}.png`;
}

/** The root mean square difference out of 255, at a size where two renderers' smoothing no longer shows. */
async function difference(a: string | Buffer, b: string | Buffer) {
  const [first, second] = await Promise.all(
    [a, b].map((picture) =>
      sharp(picture).resize(64, 64, { fit: 'fill' }).toColourspace('srgb').raw().toBuffer(),
    ),
  );
  return Math.sqrt(first.reduce((sum, level, at) => sum + (level - second[at]) ** 2, 0) / first.length);
}

const popplerText = (path: string, ...range: string[]) => judge('pdftotext', ...range, path, '-');
const wordsOf = (text: string) => text.match(/[a-z]{3,}|[\p{sc=Han}\p{sc=Hiragana}]/giu) ?? [];

/** The share of the words that come in the same order in the other text. */
function shareInOrder(words: string[], others: string[]) {
  let row = Array(others.length + 1).fill(0);
  for (const word of words) {
    const next = [0];
    others.forEach((other, at) => next.push(word === other ? row[at] + 1 : Math.max(row[at + 1], next[at])));
    row = next;
  }
  return row.at(-1) / words.length;
}

test.each(files.filter((file) => !readable.includes(file)))(
  '$name is refused by every tool',
  async ({ path }) => {
    for (const target of ['jpeg', 'png', 'pdf', 'txt'])
      expect(await app.convert(path, target)).toMatchObject({
        outputs: [],
        error: expect.stringContaining('needs a password'),
      });
  },
);

describe.each(readable)('$name', ({ name, path }) => {
  test.each(['jpeg', 'png'])('to %s', async (target) => {
    const { outputs } = await app.convert(path, target, { dpi: 72 });
    expect(outputs).toHaveLength((await structureOf(path)).pages);
    for (const [at, output] of outputs.entries()) {
      expect(await difference(output, await rendered(path, at + 1))).toBeLessThan(12);
      expect((await sharp(output).stats()).channels[0].min).toBeLessThan(160);
    }
  });

  test('rotated', async () => {
    const [output] = (await app.convert(path, 'pdf', { rotate: 90 })).outputs;
    expect(await structureOf(output)).toEqual(await structureOf(path));
    const turned = await sharp(await rendered(path, 1))
      .rotate(90)
      .toBuffer();
    expect(await difference(await rendered(output, 1), turned)).toBeLessThan(4);
  });

  test('split', async () => {
    const whole = await structureOf(path);
    const { outputs } = await app.convert(path, 'pdf', { split: 'each' });
    expect(outputs).toHaveLength(whole.pages);
    for (const [at, output] of outputs.entries()) {
      const own = (all) => all.filter(({ page }) => page === at + 1).map((each) => ({ ...each, page: 1 }));
      expect(await structureOf(output)).toMatchObject({
        pages: 1,
        // Those above a page's own stay too, as headings.
        bookmarks: expect.arrayContaining(own(whole.bookmarks)),
        fields: own(whole.fields),
      });
      expect(await difference(await rendered(output, 1), await rendered(path, at + 1))).toBe(0);
    }
  });

  test.each([{ compressPreset: 'small' }, { compressPreset: 'high' }, { targetKB: 300 }])(
    'compressed with %o',
    async (options) => {
      const [output] = (await app.convert(path, 'pdf', options)).outputs;
      const structure = await structureOf(output);
      expect(structure).toEqual(await structureOf(path));
      expect(statSync(output).size).toBeLessThanOrEqual(
        Math.min(statSync(path).size, (options.targetKB ?? Infinity) * 1000),
      );
      expect(await popplerText(output)).toBe(await popplerText(path));
      for (let page = 1; page <= structure.pages; page += 1)
        expect(await difference(await rendered(output, page), await rendered(path, page))).toBeLessThan(5);
    },
  );

  test('to text', async () => {
    const pages = readFileSync((await app.convert(path, 'txt')).outputs[0], 'utf8').split('\f');
    expect(pages).toHaveLength((await structureOf(path)).pages);
    if (name.startsWith('arabic'))
      for (const text of pages)
        expect(text.match(/[a-z]+|[^a-z\s]+/g).sort()).toEqual(['habibi', 'حَبيبي', 'حَبيبي']);
    const recognised = new Map<number, string>();
    for (const [at, text] of pages.entries()) {
      const embedded = (await popplerText(path, '-raw', '-f', `${at + 1}`, '-l', `${at + 1}`)).trim();
      // Its pages are the first one, turned.
      const upright = name.includes('four-directions') ? 1 : at + 1;
      if (!embedded && !recognised.has(upright))
        recognised.set(
          upright,
          await judge('env', 'OMP_THREAD_LIMIT=1', 'tesseract', await rendered(path, upright, 200), '-'),
        );
      const expected = wordsOf(embedded || recognised.get(upright));
      for (const word of wordsOf(embedded)) expect(text).toContain(word);
      // The few words of a chart or a form have no one order.
      if (expected.length > 30)
        expect(shareInOrder(expected, wordsOf(text)), `page ${at + 1}`).toBeGreaterThan(0.9);
    }
  });
});

test('all of them merge', async () => {
  const paths = readable.map(({ path }) => path);
  const [output] = (await app.convert(paths, 'pdf', { merge: true })).outputs;
  const expected = { pages: 0, bookmarks: [], fields: [], links: 0 };
  for (const path of paths) {
    const { pages, bookmarks, fields, links } = await structureOf(path);
    expect(await difference(await rendered(output, expected.pages + 1), await rendered(path, 1))).toBe(0);
    const moved = (each) => ({ ...each, page: each.page + expected.pages });
    expected.bookmarks.push(...bookmarks.map(moved));
    expected.fields.push(...fields.map(moved));
    expected.links += links;
    expected.pages += pages;
  }
  expect(await structureOf(output)).toEqual(expected);
  expect(await popplerText(output)).toBe(
    (await Promise.all(paths.map((path) => popplerText(path)))).join(''),
  );
});

import { createHash } from 'node:crypto';
import { lstatSync, mkdtempSync, readdirSync, readFileSync, readlinkSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { testPhone } from '../support/phone';
import { corpusFiles, judge } from './corpus';

const app = testPhone();

/** Runs a shell script in a new folder, and returns the folder. */
async function inFolder(script: string, ...args: string[]) {
  const folder = mkdtempSync(join(app.folder, 'judged-'));
  await judge('bash', '-ec', `export LC_ALL=C.UTF-8; cd "$0"; ${script}`, folder, ...args);
  return folder;
}

const digestOf = (path: string) => createHash('sha256').update(readFileSync(path)).digest('hex');

/** A folder's date and mode are left out: an archive need not list every folder. */
function treeOf(folder: string) {
  const describePath = (path: string, stat = lstatSync(path)) =>
    stat.isFile()
      ? [digestOf(path), stat.mode, Math.floor(stat.mtimeMs / 1000)]
      : stat.isDirectory() || readlinkSync(path);
  return Object.fromEntries(
    readdirSync(folder, { recursive: true }).map((name) => [name, describePath(join(folder, name))]),
  );
}

async function unzipped(paths: string[]) {
  const { outputs, error } = await app.convert(paths, 'zip');
  expect(error).toBeNull();
  return treeOf(await inFolder('7z t "$1"; bsdtar -xOf "$1" > /dev/null; unzip -q "$1"', outputs[0]));
}

describe('archives', () => {
  const all = corpusFiles('archive');
  const kindOf = (name: string) =>
    /encrypted/.test(name)
      ? 'encrypted'
      : /\.part[2-9]/.test(name)
        ? 'later'
        : /\.(tar|7z|rar)\b/.test(name)
          ? 'tree'
          : 'bare';
  const ofKind = (kind: string) => all.filter(({ name }) => kindOf(name) === kind);

  test.each(ofKind('tree'))('$name unpacks to the same tree', async ({ name, path }) => {
    const volumes = all
      .filter((file) => file.name.replace(/part\d/, 'part1') === name)
      .map((file) => file.path);
    const tree = await unzipped(volumes.reverse());
    if (!name.endsWith('.rar'))
      return expect(tree).toEqual(
        treeOf(await inFolder(name.endsWith('.7z') ? '7z x "$1"' : 'tar -xpf "$1"', path)),
      );

    // No free tool decodes every RAR, so the judges are the checksums that its packer stored, for its last part.
    const listing = await judge('7z', 'l', '-slt', '-ba', '-sccUTF-8', path);
    const zipListing = await judge(
      '7z',
      'l',
      '-slt',
      '-ba',
      '-sccUTF-8',
      join(app.outputFolder, name.replace(/(\.part1)?\.rar/, '.zip')),
    );
    const facts = (text: string) =>
      text
        .trim()
        .split('\n\n')
        .map((entry) => entry.match(/^((Path|Folder|Size) = .*|CRC = (?!0{8})\w+|Modified = .{19})/gm));
    expect(facts(zipListing)).toEqual(facts(listing));
  });

  test.each(ofKind('bare'))('$name becomes its one file', async ({ name, path }) => {
    const [[found, [digest]], ...others] = Object.entries(await unzipped([path]));
    const original = join(await inFolder('7z x -so "$1" > file', path), 'file');
    expect([found, digest, others]).toEqual([name.replace(/\.\w+$/, ''), digestOf(original), []]);
  });

  test.each(ofKind('encrypted'))('$name is refused', async ({ path }) => {
    expect((await app.convert(path, 'zip')).error).toBe('Password-protected archives are not supported');
  });

  const TREE = `mkdir -p t/empty t/ü; cd t; seq 400000 > ü/long; ln ü/long hard; ln -s ü/long soft; chmod 751 hard
    for i in 1 2 3 4 5 6 7; do echo $i | dd of=sparse bs=64k seek=$i conv=notrunc 2> /dev/null; done; truncate -s 1M sparse`;

  test.each([
    'tar -Scf ../a.tar --format=gnu .',
    'tar -Scf ../a.tar --format=pax --sparse-version=0.0 .',
    'tar -Scf ../a.tar --format=pax --sparse-version=0.1 .',
    'tar -cf ../a.tar --format=v7 .',
    'bsdtar -cJf ../a.txz .',
    '7z a -snl -v100k ../a.7z .',
    'zip -qry ../a.zip .',
  ])('links and holes survive %s', async (command) => {
    const folder = await inFolder(`${TREE}; ${command}`);
    const volumes = readdirSync(folder).filter((name) => name !== 't');
    expect(await unzipped(volumes.map((name) => join(folder, name)))).toEqual(treeOf(join(folder, 't')));
  });

  test('a tar that was added to gives both versions', async () => {
    const folder = await inFolder(
      'echo old > a; tar -cf a.tar a; mv a "a (2)"; echo new > a; tar -rf a.tar a',
    );
    const { a, 'a (2)': older } = treeOf(folder);
    expect(await unzipped([join(folder, 'a.tar')])).toEqual({ a, 'a (2)': older });
  });
});

async function checkedPdf(path: string) {
  const { outputs, error } = await app.convert(path, 'pdf');
  expect(error).toBeNull();
  await judge('qpdf', '--check', outputs[0]);
  return outputs[0];
}

test.each(corpusFiles('comic'))('comic $name has its own JPEGs, in order', async ({ path }) => {
  const digests = async (script: string, file: string) => {
    const pages = `find . -iname '*.jp*g' ! -name '._*' -print0 | sort -zV | xargs -0 sha256sum | cut -c-64 > digests`;
    return readFileSync(join(await inFolder(`${script}; ${pages}`, file), 'digests'), 'utf8');
  };
  expect(await digests('pdfimages -j "$1" page', await checkedPdf(path))).toBe(
    await digests('bsdtar -xf "$1"', path),
  );
});

/** The formats whose look ImageMagick can judge. Developing a RAW or mapping HDR has no single right answer. */
const JUDGED = /\.(jpg|png|gif|webp|tiff?|bmp)$/;

test.each(corpusFiles('image'))(
  'image $name becomes a PDF that shows it, without a location',
  async ({ name, path }) => {
    const pdf = await checkedPdf(path);
    const folder = await inFolder(
      'pdfimages -j -l 1 "$1" held; pdftoppm -png -singlefile -scale-to 128 "$1" page',
      pdf,
    );
    expect(await judge('exiftool', '-q', '-q', '-ee', '-s3', '-*GPSL*', folder)).toBe('');
    if (!JUDGED.test(name)) return;

    await judge(
      'convert',
      `${path}[0]`,
      '-auto-orient',
      '-background',
      'white',
      '-alpha',
      'remove',
      '-scale',
      '128x128',
      join(folder, 'original.png'),
    );
    const [page, original] = await Promise.all(
      ['page.png', 'original.png'].map((file) =>
        sharp(join(folder, file)).resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
      ),
    );
    const meanError = page.reduce((sum, value, at) => sum + Math.abs(value - original[at]), 0) / page.length;
    // Without a profile, each program has its own idea of what inks look like.
    expect(meanError).toBeLessThan(name.startsWith('cmyk') ? 30 : 8);
  },
);

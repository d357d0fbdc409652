import { createHash, randomBytes } from 'node:crypto';
import { openAsBlob, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createBlobContents } from '../../dev/browser/contents';
import { createNodeFiles } from '../../dev/convert/node-files';
import { createNameLender } from '../../src/core/jobs/output-names';
import { convertBase64 } from '../../src/core/tools/base64';
import { ALGORITHMS, hashOf, readChecksums, verdictOf } from '../../src/core/tools/hashes';
import { saveResult } from '../../src/core/tools/result';
import { filesUnder, scratchFolder } from '../support/phone';
import { failureOf } from './support';

const folder = scratchFolder();
const files = createNodeFiles(folder, join(folder, 'temporary'));
const disk = { files, contents: createBlobContents(openAsBlob) };
const save = (result, stem: string) => saveResult(files, createNameLender(files), result, stem);

describe('Base64', () => {
  const encode = (source, style = 'standard') => convertBase64(disk, source, { direction: 'encode', style });
  const decode = (source) => convertBase64(disk, source, { direction: 'decode' });

  test.each([
    'Pz8/w6k=',
    'Pz8_w6k',
    ' Pz8/\r\nw6k=\n',
    'data:text/plain;charset=utf-8;base64,Pz8/w6k=',
    '-----BEGIN NOTE-----\nPz8/w6k=\n-----END NOTE-----',
  ])('decodes %j', async (text) => {
    expect((await decode(text)).text).toBe('???é');
  });

  test.each([
    ['SGVs*G8=', 'base64-character'],
    ['SGVsb', 'base64-cut-short'],
    ['SGk=SGk=', 'base64-padding'],
  ])('refuses %s', (text, code) => expect(decode(text)).rejects.toMatchObject({ problem: { code } }));

  test('offers bytes that are not UTF-8 as a file, never as garbled text', async () => {
    expect(await decode(Buffer.from('Zoë', 'latin1').toString('base64'))).toMatchObject({
      text: null,
      size: 3,
    });
  });

  test('makes a data URL', async () => {
    expect((await encode('???é', 'dataUrl')).text).toBe('data:text/plain;charset=utf-8;base64,Pz8/w6k=');
  });

  test('finds the last line of a PEM text that two slices share', async () => {
    const digits = 'QUFB'.repeat(24_570);
    expect((await decode(`-----BEGIN CRL-----\n${digits}\n-----END CRL-----`)).size).toBe(3 * 24_570);
  });

  test('agrees with Node on text in any script', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.boolean(), async (text, urlSafe) => {
        const expected = Buffer.from(text).toString(urlSafe ? 'base64url' : 'base64');
        expect((await encode(text, urlSafe ? 'urlSafe' : 'standard')).text).toBe(expected);
        expect((await decode(expected)).text).toBe(text);
      }),
    ));

  test('a file too large to copy is saved whole, in both directions', async () => {
    const bytes = Buffer.concat([Buffer.from('%PDF-'), randomBytes(1_200_000)]);
    const result = await decode(bytes.toString('base64').replace(/.{75}/g, '$&\r\n'));
    expect(result).toMatchObject({ size: null, kind: { label: 'PDF' } });
    const decoded = await save(result, 'report');
    expect(readFileSync(decoded.uri).equals(bytes)).toBe(true);
    const encoded = await save(await encode(decoded), 'report');
    expect(readFileSync(encoded.uri, 'utf8') === bytes.toString('base64')).toBe(true);

    await expect(save(await decode(`${'A'.repeat(2_000_000)}*`), 'broken')).rejects.toThrow(
      'base64-character',
    );
    expect(filesUnder(folder)).toEqual(['report.pdf', 'report.txt']);
  });
});

describe('hashes', () => {
  const digest = (algorithm: string, text = 'abc') => createHash(algorithm).update(text).digest();
  const verdict = (expected: string) =>
    verdictOf(readChecksums(expected), (name) => digest(name).toString('hex'));

  test.each(ALGORITHMS)(
    '%s agrees with Node on typed text, and on long text by way of a file',
    async (algorithm) => {
      for (const text of ['Zoë 😀\n', '世界'.repeat(400_000)])
        expect(await hashOf(disk, text, algorithm)).toBe(digest(algorithm, text).toString('hex'));
    },
  );

  test.each([
    ['md5', ` ${digest('md5').toString('hex').toUpperCase()}\n`],
    ['md5', digest('md5').toString('base64')],
    [
      'sha1',
      digest('sha1')
        .toString('hex')
        .replace(/..(?!$)/g, '$&:'),
    ],
    ['sha256', digest('sha256').toString('hex').replace(/.{40}/, '$&\n')],
    ['sha256', digest('sha256').toString('hex').replace(/.{4}/g, '$& ')],
    ['sha256', `SHA256 (a.iso) = ${digest('sha256').toString('hex')}`],
    ['sha256', `${'0'.repeat(64)}  a.iso\n${digest('sha256').toString('hex')} *b.iso`],
    ['sha256', `sha256-${digest('sha256').toString('base64')}`],
  ])('finds the %s checksum in %j', (algorithm, text) =>
    expect(verdict(text)).toEqual({ matches: true, algorithm }),
  );

  test('tells a wrong checksum from one that is cut short', () => {
    expect(verdict('0'.repeat(40))).toEqual({ matches: false, algorithm: 'sha1' });
    expect(failureOf(() => verdict('0'.repeat(63)))).toEqual({ code: 'checksum-invalid' });
  });
});

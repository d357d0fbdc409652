import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildEngine } from '../../scripts/engine-bundle';
import { buildLicences, gatherLicences } from '../../scripts/licences';
import { filesUnder, scratchFolder } from '../support/phone';
import { run } from './expo';

/** Hermes's compiler for Linux exists only for x86-64. */
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';
const HERMES_MAGIC = 'c61fbc03c103191f';

const exported = scratchFolder();
const read = (path: string) => readFileSync(join(exported, path));
const digest = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

beforeAll(async () => {
  buildLicences();
  const flags = ['--source-maps', '--output-dir', exported, ...(HAS_HERMES ? [] : ['--no-bytecode'])];
  await run('expo', ['export', '-p', 'ios', '-p', 'android', ...flags]);
});

describe.each(['ios', 'android'])('the bundle for %s', (platform) => {
  const contents = () => JSON.parse(read('metadata.json')).fileMetadata[platform];

  test.runIf(HAS_HERMES)('compiles to Hermes bytecode', () => {
    expect(read(contents().bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test("carries each of the engine's files once", async () => {
    const { folder, files } = await buildEngine();
    const carried = contents().assets.filter(({ ext }) => ext === 'bin');
    expect(files.length).toBeGreaterThan(1);
    expect(carried.map(({ path }) => digest(read(path))).sort()).toEqual(
      files.map((name) => digest(readFileSync(join(folder, name)))).sort(),
    );
  });

  test('holds no package that the licence page leaves out', () => {
    const { sources } = JSON.parse(read(`${contents().bundle}.map`));
    const bundled = sources.flatMap((source) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
    const credited = gatherLicences().credits.map(({ name }) => name);
    expect([...new Set(bundled)].filter((name) => !credited.includes(name))).toEqual([]);
  });

  test("holds the phone's adapters, and no code of the engine, dev/ or test/", () => {
    const { sources } = JSON.parse(read(`${contents().bundle}.map`));
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours).toContain('/src/phone/store.ts');
    expect(ours.filter((source) => /^\/(dev|test|scripts|src\/engine)\//.test(source))).toEqual([]);
  });
});

describe("the share extension's bundle", () => {
  const folder = scratchFolder();
  const bundle = join(folder, 'share.jsbundle');
  const sources = () => JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.join('\n');

  // The command that Xcode's step runs.
  beforeAll(async () => {
    const outputs = [
      '--bundle-output',
      bundle,
      '--sourcemap-output',
      `${bundle}.map`,
      '--assets-dest',
      folder,
    ];
    const flags = ['--platform', 'ios', '--dev', 'false', ...(HAS_HERMES ? ['--bytecode'] : [])];
    await run('expo', ['export:embed', '--entry-file', 'index.share.ts', ...flags, ...outputs]);
  });

  test.runIf(HAS_HERMES)('compiles to Hermes bytecode', () => {
    expect(readFileSync(bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test("holds the compact Bench, and none of the app's other screens or of the libraries that need an app", () => {
    expect(sources()).toContain('src/features/share/CompactBench.tsx');
    const screens =
      /src\/features\/(capabilities|history|licences|links|paste|pdf-tools|settings|tools|units)\/.*|build\/licences/g;
    const libraries =
      /expo-(iap|image-picker|document-picker)|react-native-(share|compressor|image-crop-picker|android-widget)|bottom-tabs/g;
    expect(sources().match(screens)).toBeNull();
    expect(sources().match(libraries)).toBeNull();
  });

  test("names the engine's files as the app's bundle does, so that they ship once", async () => {
    const { files } = await buildEngine();
    expect(filesUnder(join(folder, 'assets/build/engine'))).toEqual([...files].sort());
  });
});

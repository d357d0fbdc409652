import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { buildEngine } from '../../scripts/engine-bundle';
import { gatherLicences } from '../../scripts/licences';

const { credits, texts, ffmpegComponents } = gatherLicences();

test('every package in the engine is credited, and every credit has a licence’s text', async () => {
  const { inputs } = JSON.parse(readFileSync(join((await buildEngine()).folder, 'manifest.json'), 'utf8'));
  const bundled = new Set(
    Object.keys(inputs).flatMap((path) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []),
  );
  expect(bundled).toContain('@ffmpeg/core');
  expect([...bundled].filter((name) => !credits.some((credit) => credit.name === name))).toEqual([]);
  expect(credits.filter((credit) => !credit.texts.some((place) => texts[place].length > 300))).toEqual([]);
});

test('only FFmpeg is under the GPL, and the app uses none of the encoders that put it there', () => {
  const copyleft = credits.filter(({ licence }) => /\bA?GPL/.test(licence));
  expect(copyleft.map(({ name }) => name)).toEqual(['FFmpeg', '@ffmpeg/core']);
  expect(ffmpegComponents.encoder).toContain('libmp3lame');
  expect(ffmpegComponents.encoder.filter((name) => /x26[45]/.test(name))).toEqual([]);
});

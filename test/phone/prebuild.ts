import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { beforeAll } from 'vitest';
import { OFFERED_LANGUAGES } from '../../src/locales/choice';
import { LANGUAGES } from '../../src/locales/languages';
import { TRANSLATIONS } from '../../src/locales/registry';
import { scratchFolder } from '../support/phone';
import { ROOT, run } from './expo';

export const APP_ID = 'org.example.converter';
export const APP_SCHEME = 'exampleconverter';
const NOT_SOURCE = /^(\..*|node_modules|build|ios|android|test-results)$/;

export const languages = () =>
  Promise.all(
    OFFERED_LANGUAGES.map(async (code) => ({
      ...LANGUAGES[code],
      words: (await TRANSLATIONS[code]()).system,
    })),
  );

/** Generates both native projects in a copy, since prebuild rewrites package.json and would replace a developer's own. */
export function prebuilt() {
  const folder = scratchFolder();
  beforeAll(async () => {
    cpSync(ROOT, folder, { recursive: true, filter: (path) => !NOT_SOURCE.test(relative(ROOT, path)) });
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
    await run('expo', ['prebuild', '--no-install'], { cwd: folder, env: { APP_ID, APP_SCHEME } });
  });
  return { folder, read: (path: string) => readFileSync(join(folder, path), 'utf8') };
}

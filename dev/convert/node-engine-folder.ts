import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { EngineBundle } from '../../scripts/engine-bundle';
import type { EngineFolder } from '../../src/core/link/phone-link';
import { PHONE_PATHS } from '../../src/core/link/protocol';
import { promised } from '../../src/core/promised';
import { readExcerpt } from './read-excerpt';

/** Each call blocks where the phone's does. */
export function createNodeEngineFolder(folder: string, bundle: EngineBundle): EngineFolder {
  const at = (path: string) => join(folder, path);
  return {
    async prepare() {
      await rm(at(PHONE_PATHS.exchange), { recursive: true, force: true });
      await mkdir(at(PHONE_PATHS.exchange), { recursive: true });
      await copyFile(join(bundle.folder, bundle.page), at(PHONE_PATHS.page));
    },
    async unpack(name) {
      if (!bundle.files.includes(name)) throw new Error(`The engine has no file ${name}.`);
      if (!existsSync(at(name))) await copyFile(join(bundle.folder, name), at(name));
    },
    writeText: promised((path, text) => writeFileSync(at(path), text)),
    writeExcerpt: promised((path, excerpt) => writeFileSync(at(path), readExcerpt(excerpt))),
    rename: promised((from, to) => renameSync(at(from), at(to))),
    remove: promised((path) => rmSync(at(path), { force: true })),
  };
}

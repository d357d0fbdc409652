import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { EngineBundle } from '../../scripts/engine-bundle';
import type { EngineFolder } from '../../src/core/link/phone-link';
import { PHONE_PATHS } from '../../src/core/link/protocol';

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
    writeText: (path, text) => writeFile(at(path), text),
    async writeRange(path, { uri, offset, length }) {
      await using source = await open(uri);
      const { buffer, bytesRead } = await source.read(Buffer.allocUnsafe(length), 0, length, offset);
      if (bytesRead < length) throw new Error(`${uri} has become shorter.`);
      await writeFile(at(path), buffer);
    },
    rename: (from, to) => rename(at(from), at(to)),
    remove: (path) => rm(at(path), { force: true }),
  };
}

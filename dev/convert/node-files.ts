import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import type { Chunk, Files, TemporaryFile } from '../../src/core/device/files';
import { promised } from '../../src/core/promised';
import { readExcerpt } from './read-excerpt';

function createTemporary(folder: string): TemporaryFile {
  fs.mkdirSync(folder, { recursive: true });
  const uri = join(folder, randomUUID());
  const file = fs.openSync(uri, 'wx');
  function write(position: number, chunk: Chunk) {
    const bytes = typeof chunk === 'string' ? Buffer.from(chunk, 'base64') : chunk;
    if (fs.writeSync(file, bytes, 0, bytes.length, position) < bytes.length)
      throw new Error('The disk took only part of a write.');
  }
  return {
    uri,
    write: promised(write),
    copy: promised((position, excerpt) => write(position, readExcerpt(excerpt))),
    close: promised(() => fs.closeSync(file)),
  };
}

/** Files over `node:fs`, where an address is a path. Both folders must be on one file system. */
export function createNodeFiles(outputFolder: string, temporaryFolder: string): Files {
  const stat = promised((path: string) => fs.statSync(path));
  return {
    size: (path) =>
      stat(path).then(
        (found) => (found.isFile() ? found.size : null),
        () => null,
      ),
    freeSpace: promised(() => {
      const { bavail, bsize } = fs.statfsSync(outputFolder);
      return bavail * bsize;
    }),
    createTemporary: promised(() => createTemporary(temporaryFolder)),
    clearTemporary: () => fs.promises.rm(temporaryFolder, { recursive: true, force: true }),
    outputNames: () => fs.promises.readdir(outputFolder),
    outputUri: (name) => join(outputFolder, name),
    publish: promised((from, { uri }) => fs.renameSync(from, uri)),
    remove: promised((path) => fs.rmSync(path, { force: true })),
  };
}

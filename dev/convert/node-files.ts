import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { Files } from '../../src/core/device/files';

/** Files over `node:fs`, where an address is a path. Both folders must be on one file system. */
export function createNodeFiles(outputFolder: string, temporaryFolder: string): Files {
  return {
    size: (path) =>
      stat(path).then(
        (found) => (found.isFile() ? found.size : null),
        () => null,
      ),
    freeSpace: () => statfs(outputFolder).then(({ bavail, bsize }) => bavail * bsize),
    async createTemporary() {
      await mkdir(temporaryFolder, { recursive: true });
      const uri = join(temporaryFolder, randomUUID());
      const handle = await open(uri, 'wx');
      return {
        uri,
        async write(position, chunk) {
          const bytes = typeof chunk === 'string' ? Buffer.from(chunk, 'base64') : chunk;
          const { bytesWritten } = await handle.write(bytes, 0, bytes.length, position);
          if (bytesWritten < bytes.length) throw new Error('The disk took only part of a write.');
        },
        close: () => handle.close(),
      };
    },
    clearTemporary: () => rm(temporaryFolder, { recursive: true, force: true }),
    outputNames: () => readdir(outputFolder),
    outputUri: (name) => join(outputFolder, name),
    publish: (from, { uri }) => rename(from, uri),
    remove: (path) => rm(path, { force: true }),
  };
}

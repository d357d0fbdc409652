// Only a worker may write a private file in place, which is several times as fast as a stream from the page.
import { expose } from 'comlink';
import type { Bytes } from '../../src/core/bytes';

/** TypeScript's DOM types leave out what only workers have. */
interface Access {
  write(bytes: Bytes | ArrayBuffer, place: { at: number }): number;
  close(): void;
}
type Accessible = FileSystemFileHandle & { createSyncAccessHandle(): Promise<Access> };

const opened = new Map<string, Access>();

const writer = {
  async open(uri: string, handle: FileSystemFileHandle) {
    opened.set(uri, await (handle as Accessible).createSyncAccessHandle());
  },
  async write(uri: string, at: number, data: Bytes | Blob) {
    const bytes = data instanceof Blob ? await data.arrayBuffer() : data;
    if (opened.get(uri)?.write(bytes, { at }) !== bytes.byteLength)
      throw new Error('The disk took only part of a write.');
  },
  close(uri: string) {
    opened.get(uri)?.close();
    opened.delete(uri);
  },
};

export type FileWriter = typeof writer;
expose(writer);

import { wrap } from 'comlink';
import { get, set } from 'idb-keyval';
import { totalLength } from '../../src/core/device/excerpt';
import type { Files, LocalFile } from '../../src/core/device/files';
import type { FileWriter } from './write.worker';

// An address is "folder/name". Results and temporary files are in the browser's private file system. A picked file
// stays where it is, and IndexedDB keeps the reference to it, so that it can be converted again after a reload.
const OUTPUTS = 'outputs';
const TEMPORARY = 'temporary';
const PICKED = 'picked';

/** TypeScript's DOM types lack this method. */
type Movable = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const pickedNow = new Map<string, File>();
const writer = wrap<FileWriter>(new Worker(new URL('./write.worker', window.location.href)));
const opened = new Map<string, Promise<FileSystemDirectoryHandle>>();

function folderNamed(name: string): Promise<FileSystemDirectoryHandle> {
  const folder =
    opened.get(name) ??
    navigator.storage.getDirectory().then((root) => root.getDirectoryHandle(name, { create: true }));
  opened.set(name, folder);
  return folder;
}

async function locate(uri: string): Promise<[FileSystemDirectoryHandle, string]> {
  const [folder = '', name = ''] = uri.split('/');
  return [await folderNamed(folder), name];
}

async function handleOf(uri: string, create = false): Promise<Movable> {
  const [folder, name] = await locate(uri);
  return (await folder.getFileHandle(name, { create })) as Movable;
}

async function namesIn(folder: string): Promise<string[]> {
  const names = [];
  for await (const name of (await folderNamed(folder)).keys()) names.push(name);
  return names;
}

async function remove(uri: string) {
  const [folder, name] = await locate(uri);
  await folder.removeEntry(name).catch((error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
  });
}

export function adoptFile(file: File): LocalFile {
  const uri = `${PICKED}/${crypto.randomUUID()}`;
  pickedNow.set(uri, file);
  // Without the stored reference the file still converts, and only reads as gone after a reload.
  set(uri, file).catch(() => undefined);
  return { uri, name: file.name, size: file.size };
}

export async function blobOf(uri: string): Promise<Blob> {
  if (!uri.startsWith(PICKED)) return (await handleOf(uri)).getFile();
  const file = pickedNow.get(uri) ?? (await get<File>(uri));
  if (!file) throw new Error(`${uri} is gone.`);
  // A picked file that has since been changed or deleted says so only when it is read.
  await file.slice(0, 1).arrayBuffer();
  return file;
}

export const browserFiles: Files = {
  size: (uri) =>
    blobOf(uri).then(
      ({ size }) => size,
      () => null,
    ),
  async freeSpace() {
    const { quota = Number.MAX_SAFE_INTEGER, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async createTemporary() {
    const uri = `${TEMPORARY}/${crypto.randomUUID()}`;
    await writer.open(uri, await handleOf(uri, true));
    return {
      uri,
      write(position, chunk) {
        if (typeof chunk === 'string') throw new Error('The frame link carries no text.');
        return writer.write(uri, position, chunk);
      },
      async copy(position, { uri: from, ranges }) {
        const source = pickedNow.get(from) ?? (await blobOf(from));
        const data = new Blob(ranges.map(({ offset, length }) => source.slice(offset, offset + length)));
        if (data.size < totalLength(ranges)) throw new Error(`${from} has become shorter.`);
        await writer.write(uri, position, data);
      },
      close: () => writer.close(uri),
    };
  },
  async clearTemporary() {
    for (const name of await namesIn(TEMPORARY)) await remove(`${TEMPORARY}/${name}`);
  },
  outputNames: () => namesIn(OUTPUTS),
  outputUri: (name) => `${OUTPUTS}/${name}`,
  publish: async (from, { name }) => (await handleOf(from)).move(await folderNamed(OUTPUTS), name),
  remove,
};

import type { Entry as ZipEntry } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { clamp } from '../../../core/arithmetic';
import { Failure } from '../../../core/problems';
import type { Archive, Entry, Packed } from '../entry';
import { decodeName } from '../names';
import { createTally } from '../tally';
import { METHOD } from '../zip/records';
import { openListed } from './listed';
import { countZipEntries, rethrowZipError, zipEntries } from './zip-directory';

const NO_SHARE: Archive = { memoryBytes: 0, walk: () => Promise.resolve() };

/** zip.js inflates with the platform's zlib, at twice 7-Zip's speed. The rarer methods are left to 7-Zip. */
export async function openZip(packed: Packed): Promise<Archive> {
  const [source] = packed.volumes;
  const { index, of } = packed.share ?? { index: 0, of: 1 };
  const count = createTally(packed.freeBytes);
  count({ entries: await countZipEntries(source) });
  const names: string[] = [];
  for await (const stored of zipEntries(source)) {
    if (stored.encrypted) throw new Failure('archive-password');
    if (!Object.values(METHOD).includes(stored.compressionMethod))
      return index === 0 ? openListed(packed) : NO_SHARE;
    count({ bytes: stored.uncompressedSize });
    names.push(nameOf(stored));
  }

  const sharesBefore = (position: number) => (of * position) / source.size;
  return {
    memoryBytes: 0,
    names,
    async walk(visit, onProgress) {
      for await (const stored of zipEntries(source)) {
        if (clamp(Math.floor(sharesBefore(stored.offset)), 0, of - 1) !== index) continue;
        const content = visit(entryOf(stored));
        if (!content || stored.directory) continue;
        let position = stored.offset;
        const write = (bytes: Uint8Array) => {
          content.write(bytes);
          position += (bytes.length * stored.compressedSize) / stored.uncompressedSize;
          onProgress(sharesBefore(position) - index);
        };
        await stored.getData(new WritableStream({ write }), { checkCrc32: true }).catch(rethrowZipError);
        const { localDirectory, compressionMethod, compressedSize: length } = stored;
        const isDeflated = localDirectory && compressionMethod === METHOD.deflated;
        content.end(isDeflated ? { offset: localDirectory.dataOffset, length } : undefined);
      }
    },
  };
}

function nameOf({ filename, rawFilename, extraFieldUnicodePath, msDosCompatible }: ZipEntry): string {
  const name = extraFieldUnicodePath?.valid ? filename : decodeName(rawFilename);
  // Some Windows programs write backslashes. In a name that is not UTF-8, that byte can be half a character.
  return msDosCompatible && name === filename ? name.replaceAll('\\', '/') : name;
}

function entryOf(stored: ZipEntry): Entry {
  const name = nameOf(stored);
  const isFolder = stored.directory || name.endsWith('/');
  return {
    name,
    kind: isFolder ? 'folder' : stored.symlink ? 'link' : 'file',
    size: stored.uncompressedSize,
    modified: Math.floor(stored.lastModDate.getTime() / 1000),
    mode: stored.unixExternalUpper || undefined,
  };
}

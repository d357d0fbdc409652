import pLimit from 'p-limit';
import type { Files } from '../device/files';
import { type NameParts, safeName } from '../formats/file-name';

/** Android's shared storage ignores letter case, and APFS ignores how accents are composed. */
const identity = (name: string) => name.normalize('NFC').toLowerCase();

/** Hands out names that are not in the folder and were not handed out before. */
export function createNamer(existing: string[]): (parts: NameParts) => string {
  const taken = new Set(existing.map(identity));
  return (parts) => {
    for (let copy = 1; ; copy += 1) {
      const name = safeName(parts, copy);
      if (taken.has(identity(name))) continue;
      taken.add(identity(name));
      return name;
    }
  };
}

export type FreeName = (parts: NameParts) => Promise<string>;

/** Lends the app folder's free names to one saver at a time, so that two cannot choose the same. */
export function createNameLender(files: Files) {
  const inTurn = pLimit(1);
  return <T>(save: (freeName: FreeName) => Promise<T>): Promise<T> => {
    let nextName: ReturnType<typeof createNamer> | undefined;
    const freeName: FreeName = async (parts) => {
      nextName ??= createNamer(await files.outputNames());
      const name = nextName(parts);
      // Android does not list files that another app, or an earlier install, put in the folder.
      return (await files.size(files.outputUri(name))) === null ? name : freeName(parts);
    };
    return inTurn(save, freeName);
  };
}

export type NameLender = ReturnType<typeof createNameLender>;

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

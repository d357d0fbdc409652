import { sumBy } from '../../../core/arithmetic';
import { KiB, MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import type { Entry, Packed } from '../entry';
import { createTally } from '../tally';
import { isRar4 } from './rar-headers';
import { byLine, failureOf, runSevenZip } from './seven-zip';

type Properties = Partial<Record<string, string>>;

/** What 7-Zip finds in an archive's headers, in the order in which it unpacks. */
export async function listArchive(packed: Packed): Promise<{ entries: Entry[]; memoryBytes: number }> {
  const count = createTally(packed.freeBytes);
  const entries: Entry[] = [];
  const preamble: string[] = [];
  let dictionary = 0;

  function add(properties: Properties) {
    if (properties.Encrypted === '+') throw new Failure('archive-password');
    const entry = entryOf(properties);
    // A gzip's size is only its last four bytes, which can be padding or another member's.
    count({ entries: 1, bytes: packed.container === 'gz' ? 0 : entry.size });
    dictionary = Math.max(dictionary, dictionaryBytes(properties.Method));
    // An anti-item records that a file was deleted.
    if (properties.Anti !== '+') entries.push(entry);
  }

  // RAR 4 stores the time on the wall, which 7-Zip would turn into UTC by today's offset.
  const args = ['l', '-slt', ...(isRar4(packed) ? [] : ['-slmu'])];
  const complaints = await runSevenZip(packed, { args, onOutput: byLine(listingParser(preamble, add)) });
  if (complaints) throw failureOf([...preamble, ...complaints]);
  const unpacked = sumBy(entries, ({ size = 0 }) => size);
  return { entries, memoryBytes: Math.min(dictionary, unpacked) };
}

/** After the preamble and a rule, each entry is some "Key = value" lines and an empty one. */
function listingParser(preamble: string[], add: (properties: Properties) => void) {
  let part: 'preamble' | 'comment' | 'entries' = 'preamble';
  let properties: Properties | undefined;
  return (line: string) => {
    if (part === 'comment') part = line === '}' ? 'preamble' : part;
    else if (part === 'preamble') {
      if (line === '{') part = 'comment';
      else if (line === '----------') part = 'entries';
      else preamble.push(line);
    } else if (line.includes(' = ')) {
      const at = line.indexOf(' = ');
      (properties ??= {})[line.slice(0, at)] = line.slice(at + ' = '.length);
    } else if (properties) {
      add(properties);
      properties = undefined;
    }
  };
}

/** Windows's letters, then a mode as `ls -l` writes it: "D drwxr-xr-x". */
const ATTRIBUTES = /^(\S*)(?: (.)((?:[r-][w-][xsStT-]){3}))?/;

function entryOf(properties: Properties): Entry {
  const { Path: name = '', Size, Modified, Attributes = '', Folder } = properties;
  const [, letters = '', type, permissions] = ATTRIBUTES.exec(Attributes) ?? [];
  const entry = {
    name,
    modified: Modified
      ? new Date(Modified.replace(' ', 'T').replace(/\.\d+/, '')).getTime() / 1000
      : undefined,
    mode: permissions ? modeOf(permissions) : undefined,
  };
  if (properties['Symbolic Link']) return { ...entry, kind: 'link', target: properties['Symbolic Link'] };
  if (properties['Hard Link']) return { ...entry, kind: 'hard-link', target: properties['Hard Link'] };
  if (Folder ? Folder === '+' : letters.includes('D')) return { ...entry, kind: 'folder' };
  return { ...entry, kind: type === 'l' ? 'link' : 'file', size: Number(Size ?? 0) };
}

function modeOf(permissions: string): number {
  const special = [2, 5, 8].map((at) => Number(/[st]/i.test(permissions.charAt(at)))).join('');
  return parseInt(special + permissions.replace(/[-ST]/g, '0').replace(/[a-z]/g, '1'), 2);
}

/** As in "LZMA2:24", "LZMA:1536k", "PPMD:o6:mem192m" and "v6:m3:32M". A bare number is a power of two. */
const DICTIONARY = /(?:LZMA2?:|mem|m\d:)(\d+)([bkmg]?)/gi;
const UNITS: Partial<Record<string, number>> = { b: 1, k: KiB, m: MiB, g: 1024 * MiB };

function dictionaryBytes(method = ''): number {
  return [...method.matchAll(DICTIONARY)].reduce((sum, [, digits, symbol = '']) => {
    const unit = UNITS[symbol.toLowerCase()];
    return sum + (unit ? Number(digits) * unit : 2 ** Number(digits));
  }, 0);
}

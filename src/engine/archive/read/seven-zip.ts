// The one file that knows which build of 7-Zip ships: 7z-wasm 1.2.0, which is 7-Zip 24.09. It is under the LGPL
// with the unRAR restriction, so its script and its WebAssembly ship as two separate, unmodified files.
import glue from '7z-wasm/7zz.umd.js?file';
import wasm from '7z-wasm/7zz.wasm?file';
import { readVolumeName } from '../../../core/archive/volumes';
import { totalBytes } from '../../../core/arithmetic';
import type { Container } from '../../../core/formats/archive';
import { Failure, type ProblemCode } from '../../../core/problems';
import { type Bytes, joined } from '../../io/bytes';
import { settingFor } from '../../io/emscripten';
import { mountInput, mountOutput, type Program } from '../../io/mounts';
import { type ReadableSource, Reader } from '../../io/reader';
import type { Packed, Progress } from '../entry';
import { decodeName } from '../names';
import { readRarHead } from './rar-headers';

interface SevenZipProgram extends Program {
  FS: Program['FS'] & { open(path: string, flags: 'r' | 'w'): unknown };
  /** Returns the exit status. */
  callMain(args: string[]): number;
}

declare const SevenZip: (setting: object) => Promise<SevenZipProgram>;

/** Bare LZMA is how a 7z packs its header. */
type Input = Pick<Packed, 'head' | 'volumes'> & { container: Container | 'lzma' };

interface Command {
  args: string[];
  onOutput: (bytes: Uint8Array) => void;
  /** By how much of the archive has been read. */
  onProgress?: Progress;
}

/** Runs one command on a new instance. Resolves to nothing on success, and otherwise to what 7-Zip complained of. */
export async function runSevenZip(
  packed: Input,
  { args, onOutput, onProgress }: Command,
): Promise<string[] | undefined> {
  const setting = await settingFor(wasm, glue);
  // Emscripten's own standard streams pass one byte at a time.
  const program = await SevenZip({ ...setting, noFSInit: true });
  const complaints: string[] = [];
  mountOutput(program, 'out', onOutput);
  mountOutput(
    program,
    'errors',
    byLine((line) => complaints.push(line)),
  );
  program.FS.open('/dev/null', 'r');
  program.FS.open('out', 'w');
  program.FS.open('errors', 'w');

  const { type, nameOf } = layoutOf(packed);
  mountVolumes(program, packed.volumes, nameOf, onProgress);
  try {
    // With the type named, it cannot take an archive stored inside a damaged one for the whole.
    const status = program.callMain([...args, `-t${type}`, '-p-', '-sns-', nameOf(1)]);
    return status === 0 ? undefined : complaints.filter(Boolean);
  } catch (error) {
    // This build cannot catch its own C++ exceptions, which arrive as addresses.
    throw typeof error === 'number' || error instanceof WebAssembly.RuntimeError
      ? new Failure('damaged')
      : error;
  }
}

const TYPES: Partial<Record<Input['container'], string>> = { gz: 'gzip', bz2: 'bzip2' };

/** 7-Zip finds further volumes by name, so they get the names that it expects, whatever the user's are. */
function layoutOf({ container, head, volumes }: Input) {
  const named = (type: string, first: string) => ({ type, nameOf: readVolumeName(first).sibling });
  if (container === 'rar') {
    const { version, hasLetteredVolumes } = readRarHead(head);
    return named(version === 5 ? 'rar5' : 'rar', hasLetteredVolumes ? 'file.rar' : 'file.part1.rar');
  }
  if (volumes.length > 1) return named('7z.split', 'file.7z.001');
  return { type: TYPES[container] ?? container, nameOf: () => `file.${container}` };
}

function mountVolumes(
  program: Program,
  volumes: ReadableSource[],
  nameOf: (number: number) => string,
  onProgress?: Progress,
) {
  const total = totalBytes(volumes);
  // A reader keeps its last blocks, so only the volume in use has one.
  let open: { source: ReadableSource; reader: Reader } | undefined;
  volumes.forEach((source, index) => {
    const before = totalBytes(volumes.slice(0, index));
    mountInput(program, nameOf(index + 1), {
      size: source.size,
      read(target, position) {
        if (open?.source !== source) open = { source, reader: new Reader(source) };
        onProgress?.((before + position) / total);
        return open.reader.readIntoSync(target, position);
      },
    });
  });
}

const NEWLINE = 0x0a;

export function byLine(take: (line: string) => void): Command['onOutput'] {
  let rest: Bytes = new Uint8Array();
  return (bytes) => {
    rest = joined([rest, bytes.slice()]);
    for (let end; (end = rest.indexOf(NEWLINE)) >= 0; rest = rest.subarray(end + 1))
      take(decodeName(rest.subarray(0, end)));
  };
}

/** In order of precedence. Each is tied to the start of a line, because the line can end with an entry's name. */
const CAUSES: [RegExp, ProblemCode][] = [
  [/^ERROR: (\S+ : Cannot open encrypted|Wrong password|[\w ]+ in encrypted file)/, 'archive-password'],
  [/^ERROR = Missing volume/, 'missing-volume'],
  [/^(ERROR: )?Unexpected end of/, 'truncated'],
  [/^(ERROR: )?Unsupported (method|feature)/i, 'archive-method'],
];

export function failureOf(complaints: string[]): Failure {
  const cause = CAUSES.find(([pattern]) => complaints.some((line) => pattern.test(line)));
  return new Failure(cause?.[1] ?? 'damaged');
}

import { readVolumeName } from '../../core/archive/volumes';
import { type Container, containers } from '../../core/formats/archive';
import { Failure } from '../../core/problems';
import type { Conversion, EngineInput } from '../domain';
import type { Packed } from './entry';
import { readRarHead } from './read/rar-headers';

export type Volumes = Conversion['inputs'];

/** What has no signature was recognised by its name, as a later volume of a 7z. */
function containerOf({ head }: EngineInput): Container {
  const ids = Object.keys(containers) as Container[];
  return ids.find((id) => containers[id].matches({ bytes: head, extension: '' })) ?? '7z';
}

/** Its place in a set of volumes, from 1, or nothing for an archive that is whole. */
export function volumeOf(input: EngineInput): number | undefined {
  const { number } = readVolumeName(input.source.name);
  const container = containerOf(input);
  if (container === 'rar') {
    const { hasEncryptedHeaders, isVolume, volume = number } = readRarHead(input.head);
    if (hasEncryptedHeaders) throw new Failure('archive-password');
    return isVolume ? volume : undefined;
  }
  if (container !== '7z') return undefined;
  if (/\.7z\b.*\.\d{3}\b[^.]*$/i.test(input.source.name)) return number;
  if (!containers['7z'].matches({ bytes: input.head, extension: '' })) throw new Failure('unknown-format');
  return undefined;
}

export function packedOf([first, ...rest]: Volumes, freeBytes = Infinity): Packed {
  const volumes: Packed['volumes'] = [first.source, ...rest.map(({ source }) => source)];
  return { container: containerOf(first), volumes, head: first.head, freeBytes };
}

/** The output of a set of volumes is named without "part1". */
export function stemOfSet([first]: Volumes): { stem?: string } {
  return volumeOf(first) ? { stem: readVolumeName(first.source.name).stem } : {};
}

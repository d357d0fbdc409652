import type { Container } from '../../../core/formats/archive';
import type { Archive, Packed } from '../entry';
import { openCompressed } from './compressed';
import { openListed } from './listed';
import { openTar } from './tar';
import { openZip } from './zip';

const READERS: Record<Container, (packed: Packed) => Archive | Promise<Archive>> = {
  tar: openTar,
  rar: openListed,
  '7z': openListed,
  gz: openCompressed,
  bz2: openCompressed,
  xz: openCompressed,
  zip: openZip,
};

/** Reads what an archive declares, and refuses one that is encrypted, incomplete or past a limit. Workers only. */
export const openArchive = async (packed: Packed): Promise<Archive> => READERS[packed.container](packed);

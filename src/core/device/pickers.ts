import type { Problem } from '../problems';
import type { LocalFile } from './files';

export interface PickedFile extends LocalFile {
  /** Why it cannot be read, where the device already knows. */
  problem?: Problem;
}

/** Each gives the original bytes, in the order picked, and no files when the user backs out. */
export interface Pickers {
  pickFiles(): Promise<PickedFile[]>;
  /** Asks for the photo library's permission if it needs one. */
  pickPhotos(): Promise<PickedFile[] | 'denied'>;
  /** The addresses of the copies that picking has made, where it makes any. They expire by themselves. */
  copies?(): Promise<string[]>;
}

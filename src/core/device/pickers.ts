import type { LocalFile } from './files';

/** Each gives the original bytes, in the order picked, and no files when the user backs out. */
export interface Pickers {
  pickFiles(): Promise<LocalFile[]>;
  /** Asks for the photo library's permission if it needs one. */
  pickPhotos(): Promise<LocalFile[] | 'denied'>;
  /** The addresses of the copies that picking has made, where it makes any. They expire by themselves. */
  copies?(): Promise<string[]>;
}

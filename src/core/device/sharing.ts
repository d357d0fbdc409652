import type { OutputFile } from './files';

/** The ways in which results leave the app. Backing out of a system sheet is no error. */
export interface Sharing {
  share(files: OutputFile[]): Promise<void>;
  saveToPhotos(files: OutputFile[]): Promise<'saved' | 'denied'>;
  /** A share extension lacks it: its results are not yet in the app folder. */
  openInFiles?(file: OutputFile): Promise<void>;
}

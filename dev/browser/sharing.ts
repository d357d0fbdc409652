import type { OutputFile } from '../../src/core/device/files';
import type { Sharing } from '../../src/core/device/sharing';
import { blobOf } from './files';

async function download(files: OutputFile[]) {
  for (const { uri, name } of files) {
    const href = URL.createObjectURL(await blobOf(uri));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  }
}

/** In a browser, every way out is a download. */
export const browserSharing: Sharing = {
  share: download,
  saveToPhotos: (files) => download(files).then(() => 'saved'),
  openInFiles: (file) => download([file]),
};

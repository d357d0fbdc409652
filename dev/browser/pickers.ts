import type { LocalFile } from '../../src/core/device/files';
import type { Pickers } from '../../src/core/device/pickers';
import { adoptFile } from './files';

function choose(accept: string): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? [], adoptFile));
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickFiles: () => choose(''),
  pickPhotos: () => choose('image/*,video/*,.heic,.heif,.dng'),
};

import Share from 'react-native-share';
import type { Sharing } from '../core/device/sharing';
import { assertPresent } from '../core/engine/file-failure';
import { appFolder } from './app-folder';
import { phoneFiles } from './files';
import { saveToPhotos } from './save-to-photos';
import { shareRequest } from './share-request';

/** The user may have deleted a result in the file browser, which the share sheet would not notice. */
export const phoneSharing: Sharing = {
  async share(files) {
    await assertPresent(phoneFiles, files);
    await Share.open(shareRequest(files));
  },
  saveToPhotos,
  async openInFiles() {
    await appFolder.reveal();
  },
};

import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../core/device/sharing';
import { assertPresent } from '../core/engine/file-failure';
import { appFolder } from './app-folder';
import { phoneFiles } from './files';
import { shareRequest } from './share-request';

/** Android needs no permission to add to the gallery. */
async function mayAddPhotos() {
  const writeOnly = true;
  return Platform.OS !== 'ios' || (await requestPermissionsAsync(writeOnly)).granted;
}

/** The user may have deleted a result in the file browser, which the share sheet would not notice. */
export const phoneSharing: Sharing = {
  async share(files) {
    await assertPresent(phoneFiles, files);
    await Share.open(shareRequest(files));
  },
  async saveToPhotos(files) {
    await assertPresent(phoneFiles, files);
    if (!(await mayAddPhotos())) return 'denied';
    for (const { uri } of files) await Asset.create(uri);
    return 'saved';
  },
  async openInFiles() {
    await appFolder.reveal();
  },
};

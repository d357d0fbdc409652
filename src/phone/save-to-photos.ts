import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { Sharing } from '../core/device/sharing';
import { assertPresent } from '../core/engine/file-failure';
import { phoneFiles } from './files';

/** Android needs no permission to add to the gallery. */
async function mayAddPhotos() {
  const writeOnly = true;
  return Platform.OS !== 'ios' || (await requestPermissionsAsync(writeOnly)).granted;
}

export const saveToPhotos: Sharing['saveToPhotos'] = async (files) => {
  await assertPresent(phoneFiles, files);
  if (!(await mayAddPhotos())) return 'denied';
  for (const { uri } of files) await Asset.create(uri);
  return 'saved';
};

import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Pickers } from '../core/device/pickers';
import { keepPicked, pickedCopies } from './picked-files';
import { promised } from '../core/promised';

/** With exactly these the picker copies bytes. With any other it re-encodes, or has the system do so. */
const ORIGINALS: ImagePicker.ImagePickerOptions = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
  // Without it, a video that is kept only in iCloud fails the whole pick.
  shouldDownloadFromNetwork: true,
};

/** On iOS the permission lets the picker copy a video's own file. Android's photo picker has no use for one. */
async function mayReadPhotos() {
  return Platform.OS !== 'ios' || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

export const phonePickers: Pickers = {
  copies: promised(pickedCopies),
  async pickFiles() {
    // The library would copy on the main thread, which freezes the app on a large video.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return keepPicked((assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? 0 })));
  },
  async pickPhotos() {
    if (!(await mayReadPhotos())) return 'denied';
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...ORIGINALS,
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return keepPicked(
      (assets ?? []).map(({ uri, fileName, fileSize }) => ({
        uri,
        name: fileName ?? Paths.basename(uri),
        size: fileSize ?? 0,
      })),
    );
  },
};

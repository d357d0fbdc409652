import { File } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import ImageCropPicker from 'react-native-image-crop-picker';
import type { Cropper } from '../core/device/cropper';
import { cacheFolder, discard } from './file-access';

export const phoneCropper: Cropper = {
  async crop({ preview, aspect, words }) {
    const [header = '', base64 = ''] = preview.uri.split(',');
    // iOS caches a picture by its address.
    const file = new File(cacheFolder('crop'), `${nanoid()}.${header.includes('png') ? 'png' : 'jpg'}`);
    file.write(base64, { encoding: 'base64' });
    try {
      const { cropRect, path } = await ImageCropPicker.openCropper({
        path: file.uri,
        mediaType: 'photo',
        // These give the box its shape.
        width: aspect ? Math.round(aspect * preview.height) : preview.width,
        height: preview.height,
        freeStyleCropEnabled: !aspect,
        // The rectangle comes back without an angle, so the cropper's own ways to turn the picture are hidden.
        hideBottomControls: true,
        cropperRotateButtonsHidden: true,
        cropperToolbarTitle: words.title,
        cropperChooseText: words.done,
        cropperCancelText: words.cancel,
      });
      await ImageCropPicker.cleanSingle(path).catch(() => undefined);
      return cropRect ?? null;
    } catch (error) {
      if ((error as { code?: string }).code === 'E_PICKER_CANCELLED') return null;
      throw error;
    } finally {
      discard(file);
    }
  },
};

import type { Rect, Size } from '../image/geometry';

export interface CropRequest {
  /** An engine preview, as a data URL, so that a cropper never meets a format that it cannot read. */
  preview: Size & { uri: string };
  /** Width over height. Without it the box takes any shape. */
  aspect?: number | undefined;
  words: Record<'title' | 'done' | 'cancel', string>;
}

export interface Cropper {
  /** Lets the user draw a box on the picture. Gives it in the preview's pixels, or `null` if they cancel. */
  crop(request: CropRequest): Promise<Rect | null>;
}

import { longSideOf, scaled, UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import type { Task } from '../../domain';
import type { Page } from '../containers/description';
import type { Subject } from '../subject';
import { decodeFrames } from './animation';
import { type Decoded, type DecodeRequest, uprightPixels } from './decoded';
import { decodeInSlices, decodeWhole } from './file';
import { decodeHeic, decodeHeicThumbnail } from './heic';
import { decodeHeifByPlatform } from './platform-heif';
import { decodeRaw } from './raw';
import { drawSvg } from './svg';

/** One page of a picture, or the first frame of an animation, by the fastest decoder that gets it right. */
export async function decodePage(
  subject: Subject,
  page: Page,
  task: Task,
  request: DecodeRequest = {},
): Promise<Decoded> {
  const { format, animation } = subject;
  const { roughSide } = request;
  if (animation?.frames) {
    for await (const frame of decodeFrames(subject, animation, task, 1)) return frame;
    throw new Failure('damaged');
  }

  switch (format) {
    case 'raw':
    case 'dng':
      return decodeRaw(subject, task, request);
    case 'svg':
      return uprightPixels(
        await drawSvg(subject, scaled(page, roughSide ? roughSide / longSideOf(page) : 1)),
        page,
      );
    case 'heic': {
      const thumbnail = roughSide ? await decodeHeicThumbnail(subject, roughSide, task) : undefined;
      return uprightPixels(
        thumbnail ??
          (await decodeHeifByPlatform(subject, task)) ??
          (await decodeHeic(subject, task, request)),
        page,
      );
    }
    case 'avif': {
      const pixels = await decodeHeifByPlatform(subject, task);
      // ImageMagick turns this format by itself.
      return pixels
        ? uprightPixels(pixels, page)
        : { ...(await decodeWhole(subject, page, task, request)), orientation: UPRIGHT };
    }
    default:
      return (await decodeInSlices(subject, page, task)) ?? decodeWhole(subject, page, task, request);
  }
}

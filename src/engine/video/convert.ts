import type { PictureTarget, VideoFormat } from '../../core/formats/video';
import { Failure } from '../../core/problems';
import type { Conversion, ConvertTask, Produced } from '../domain';
import { convertMovie } from './convert-movie';
import { convertToGif } from './gif';
import { isTransparent } from './left-out';
import { openMovie } from './open';
import { convertToFrames } from './stills';

/** The other profiles are ordinary HDR underneath. This one comes out green and purple without Dolby's decoder. */
const DOLBY_ONLY_PROFILE = 5;

/** A second input is what the phone's compressor made of the first: see `core/jobs/native-compression`. */
export async function convertPicture(
  { inputs: [input, compressed], target, options }: Conversion<VideoFormat, PictureTarget>,
  task: ConvertTask,
): Promise<Produced[]> {
  const original = await openMovie(input, task);
  if (original.picture.dolbyVisionProfile === DOLBY_ONLY_PROFILE)
    throw new Failure('no-decoder', { codec: 'Dolby Vision' });
  if (isTransparent(original.picture.stream)) task.warn('video-transparency-left-out');
  if (target === 'gif') return convertToGif(original, options, task);
  if (target === 'frames') return convertToFrames(original, options, task);
  const movie = compressed ? await openMovie(compressed, task) : original;
  return convertMovie({ movie, original, target, options }, task);
}

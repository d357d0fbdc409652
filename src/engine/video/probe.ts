// Each sample is half a second of one picture: red on the left and blue on the right.
import type { PictureTarget, VideoCodec, VideoFormat } from '../../core/formats/video';
import { wholeOf } from '../../core/image/geometry';
import { KiB } from '../../core/limits';
import type { EngineInput, Task } from '../domain';
import { drawnPixels } from '../image/pixels/canvas';
import { PIXEL_BYTES } from '../image/pixels/pixels';
import { inputInMemory } from '../input-in-memory';
import { trialTask } from '../trial';
import { convertPicture } from './convert';
import { openMovie, sampleInput } from './open';
import av1 from './samples/av1.mp4?file';
import flv1 from './samples/flv1.flv?file';
import h263 from './samples/h263.3gp?file';
import h264 from './samples/h264.mp4?file';
import hevc from './samples/hevc.mov?file';
import mjpeg from './samples/mjpeg.avi?file';
import mpeg4 from './samples/mpeg4.mp4?file';
import vp8 from './samples/vp8.webm?file';
import vp9 from './samples/vp9.mkv?file';
import { glanceAt } from './stills';

const SAMPLES: Record<VideoCodec, { file: string; format: VideoFormat }> = {
  h264: { file: h264, format: 'mp4' },
  hevc: { file: hevc, format: 'mov' },
  h263: { file: h263, format: '3gp' },
  vp8: { file: vp8, format: 'webm' },
  vp9: { file: vp9, format: 'mkv' },
  mjpeg: { file: mjpeg, format: 'avi' },
  flv1: { file: flv1, format: 'flv' },
  av1: { file: av1, format: 'mp4' },
  mpeg4: { file: mpeg4, format: 'mp4' },
};

const FIRST_AND_LAST_PIXEL = [0xe0, 0x20, 0x20, 0xff, 0x20, 0x20, 0xe0, 0xff];
const COLOUR_TOLERANCE = 40;
const MOST_OUTPUT_BYTES = 256 * KiB;

/** The sample of a codec, or the first one in a container. */
async function sampleOf(id: string): Promise<EngineInput<VideoFormat>> {
  const [, sample] =
    Object.entries(SAMPLES).find(([codec, { format }]) => id === codec || id === format) ?? [];
  if (!sample) throw new Error(`There is no sample of ${id}.`);
  return sampleInput(sample.file, sample.format);
}

function assertSampleColours(rgba: Uint8Array | Uint8ClampedArray) {
  const corners = [...rgba.subarray(0, PIXEL_BYTES), ...rgba.subarray(-PIXEL_BYTES)];
  const near = (value: number, i: number) => Math.abs(value - (corners[i] ?? NaN)) <= COLOUR_TOLERANCE;
  if (!FIRST_AND_LAST_PIXEL.every(near))
    throw new Error(`The sample's corners came out as ${corners.join()}.`);
}

const assertPlays = async (input: EngineInput<VideoFormat>, task: Task) =>
  assertSampleColours(await glanceAt(await openMovie(input, task), task));

export const probeRead = async (id: string, task: Task): Promise<void> =>
  assertPlays(await sampleOf(id), task);

/** Converts a sample that cannot be copied, and looks at the result. */
export async function probeWrite(target: PictureTarget, task: Task): Promise<void> {
  const memory = new Uint8Array(MOST_OUTPUT_BYTES);
  let size = 0;
  const output = task.pipe((bytes, position) => {
    memory.set(bytes, position);
    size = Math.max(size, position + bytes.length);
  });
  await convertPicture({ inputs: [await sampleOf('mpeg4')], target, options: {} }, trialTask(task, output));

  const written = memory.slice(0, size);
  if (target !== 'gif' && target !== 'frames') return assertPlays(inputInMemory(written, target), task);
  const picture = await createImageBitmap(new Blob([written]));
  assertSampleColours(drawnPixels(picture, wholeOf(picture)).data);
}

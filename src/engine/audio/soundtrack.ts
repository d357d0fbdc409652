import type { AudioTarget } from '../../core/formats/audio';
import { formatLabel } from '../../core/formats/catalogue';
import { isIso, type VideoFormat } from '../../core/formats/video';
import { MiB } from '../../core/limits';
import type { Conversion, ConvertTask, EngineInput, Produced, Task } from '../domain';
import { holdUpTo } from '../io/reader';
import { convertSound } from './convert';
import { probeSound } from './sound';
import { soundOnly } from './sound-only';

/** Both ffprobe and FFmpeg would fetch much of one this small. */
const HELD_WHOLE_BYTES = 2 * MiB;

async function openSoundtrack(input: EngineInput<VideoFormat>, task: Task) {
  const spliced = isIso(input.format) ? await soundOnly(input) : undefined;
  const source = await holdUpTo(HELD_WHOLE_BYTES, spliced ?? input.source);
  const probed = await probeSound(source, task);
  // Without the pictures, sound that starts after them would seem to start the file.
  if (spliced && probed.format) probed.format.start_time = '0';
  return { source, probed };
}

export async function convertSoundtrack(
  { inputs: [input], target, options }: Conversion<VideoFormat, AudioTarget>,
  task: ConvertTask,
): Promise<Produced[]> {
  const label = formatLabel({ domain: 'video', format: input.format });
  return convertSound({ ...(await openSoundtrack(input, task)), label, target, options }, task);
}

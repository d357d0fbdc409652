import { clamp } from '../../core/arithmetic';
import { type AudioTarget, audioTargets } from '../../core/formats/audio';
import { type Options, removesLocation } from '../../core/formats/options';
import type { ConvertTask } from '../domain';
import { isCover, type Probed } from '../ffmpeg/probed';
import { type Cover, coversOf, pictureTag, withoutLocation } from './covers';
import type { Plan } from './plan';
import type { Recording } from './sound';
import { tagsFor } from './tags';

interface Chapter {
  startMs: number;
  endMs: number;
  title: string;
}

/** All that an output holds besides its sound. */
export interface Sleeve {
  tags: [name: string, value: string][];
  covers: Cover[];
  chapters: Chapter[];
}

const OGG_TARGETS: AudioTarget[] = ['opus', 'vorbis'];

function chaptersOf({ chapters = [] }: Probed, { passage, seconds }: Plan): Chapter[] {
  const msInto = (time: string) => Math.round(1000 * clamp(Number(time) - passage.start, 0, seconds));
  return chapters
    .map(({ start_time, end_time, tags }) => ({
      startMs: msInto(start_time),
      endMs: msInto(end_time),
      title: tags?.title ?? '',
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}

/** Takes from the recording what the target can hold, and warns of the rest. */
export async function sleeveFor(
  recording: Recording,
  plan: Plan,
  options: Options,
  task: ConvertTask,
): Promise<Sleeve> {
  const { probed } = recording;
  const { target, passage } = plan;
  const format = audioTargets[target].label;

  const { kept: tags, dropped } = tagsFor(probed, passage.sound, target, options);
  if (dropped.length > 0) task.warn('tags-dropped', { format, names: dropped.join(', ') });

  const found = chaptersOf(probed, plan);
  const chapters = target === 'flac' ? [] : found;
  if (chapters.length < found.length) task.warn('sound-chapters-dropped', { format });

  // FFmpeg writes one tag of a name, so Ogg gets one picture.
  const isOgg = OGG_TARGETS.includes(target);
  const pictures = await coversOf(recording, isOgg ? 1 : Infinity, task);
  const covers = removesLocation(options)
    ? (await Promise.all(pictures.map(withoutLocation))).flat()
    : pictures;
  const count = probed.streams.filter(isCover).length - covers.length;
  if (count > 0) task.warn('covers-dropped', { format, count });
  return isOgg
    ? { tags: [...tags, ...covers.map(pictureTag)], covers: [], chapters }
    : { tags, covers, chapters };
}

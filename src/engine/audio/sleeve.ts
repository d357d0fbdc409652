import { clamp } from '../../core/arithmetic';
import type { Signal } from '../../core/audio/encoding';
import { type AudioTarget, audioTargets } from '../../core/formats/audio';
import { type Options, removesLocation } from '../../core/formats/options';
import type { ConvertTask, Task } from '../domain';
import { ffmpegBytes } from '../ffmpeg';
import { isCover, type Probed } from '../ffmpeg/probed';
import type { Command } from '../ffmpeg/run';
import type { Bytes } from '../io/bytes';
import { blobSource } from '../io/reader';
import { rawArgs } from './codecs';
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

/** Only numbers go into this file. Titles go as arguments, which need no escaping. */
const chapterFile = (chapters: Chapter[]) =>
  [
    ';FFMETADATA1',
    ...chapters.map(({ startMs, endMs }) => `[CHAPTER]\nTIMEBASE=1/1000\nSTART=${startMs}\nEND=${endMs}`),
    '',
  ].join('\n');

/** The part of a command between its input 0 and its encoder. It maps `sound`, and puts the sleeve around it. */
export function withSleeve(
  { tags, covers, chapters }: Sleeve,
  sound: string,
): Pick<Command, 'args' | 'inputs'> {
  const files = [...covers.map(({ bytes }) => bytes), chapterFile(chapters)];
  const inputs = Object.fromEntries(files.map((file, i) => [`sleeve${i}`, blobSource(new Blob([file]))]));
  const coverArgs = ({ kind, title }: Cover, i: number) => [
    ['-map', String(i + 1), `-c:v:${i}`, 'copy', `-disposition:v:${i}`, 'attached_pic'],
    [`-metadata:s:v:${i}`, `comment=${kind}`, `-metadata:s:v:${i}`, `title=${title}`],
  ];
  const args = [
    ...Object.keys(inputs).map((name) => ['-i', name]),
    ['-map', sound, '-map_metadata', '-1', '-map_chapters', String(files.length)],
    ...tags.map(([name, value]) => ['-metadata', `${name}=${value}`]),
    ...chapters.map(({ title }, i) => [`-metadata:c:${i}`, `title=${title}`]),
    ...covers.flatMap(coverArgs),
  ];
  return { inputs, args: args.flat() };
}

/** A file that has the sleeve and no sound, as `outputArgs` write it. */
export function emptyFile(sleeve: Sleeve, signal: Signal, outputArgs: string[], task: Task): Promise<Bytes> {
  const { args, inputs } = withSleeve(sleeve, '0:a');
  return ffmpegBytes(task, {
    args: [...rawArgs('s16', signal), '-i', 'input', ...args, ...outputArgs, 'output'],
    inputs: { ...inputs, input: blobSource(new Blob()) },
  });
}

import type { Signal } from '../../core/audio/encoding';
import type { Task } from '../domain';
import { ffmpegBytes } from '../ffmpeg';
import type { Command } from '../ffmpeg/run';
import { ascii, type Bytes } from '../io/bytes';
import { heldSource } from '../io/reader';
import { rawArgs } from './codecs';
import type { Cover } from './covers';
import type { Sleeve } from './sleeve';

/** Only numbers go into this file. Titles go as arguments, which need no escaping. */
const chapterFile = (chapters: Sleeve['chapters']) =>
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
  const files = [...covers.map(({ bytes }) => bytes), ascii(chapterFile(chapters))];
  const inputs = Object.fromEntries(files.map((file, i) => [`sleeve${i}`, heldSource(file)]));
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
    inputs: { ...inputs, input: heldSource(new Uint8Array()) },
  });
}

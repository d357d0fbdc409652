import { base64 } from '@scure/base';
import type { Task } from '../domain';
import { ffmpegBytes } from '../ffmpeg';
import { isCover, type ProbedStream } from '../ffmpeg/probed';
import { ascii, big, type Bytes, joined, toUtf8 } from '../io/bytes';
import type { Recording } from './sound';

export interface Cover {
  bytes: Bytes;
  mime: string;
  /** What it shows, by FFmpeg's name for an ID3 picture type. */
  kind: string;
  title: string;
  stream: ProbedStream;
}

/** The two kinds of picture that every target, and every player, takes. */
const MIMES: Record<string, string | undefined> = { mjpeg: 'image/jpeg', png: 'image/png' };
const FRONT = { name: 'Cover (front)', id3Type: 3 };

const kindOf = ({ tags }: ProbedStream) => tags?.comment ?? FRONT.name;

/** Up to `most` of a recording's pictures, the front cover first. */
export function coversOf(
  { source, probed }: Pick<Recording, 'source' | 'probed'>,
  most: number,
  task: Task,
): Promise<Cover[]> {
  const isFront = (stream: ProbedStream) => Number(kindOf(stream) === FRONT.name);
  const mimeOf = ({ codec_name = '' }: ProbedStream) => MIMES[codec_name] ?? '';
  const streams = probed.streams.filter((stream) => isCover(stream) && mimeOf(stream) && stream.width);

  async function read(stream: ProbedStream): Promise<Cover> {
    const args = [
      '-i',
      'input',
      '-map',
      `0:${stream.index}`,
      '-c',
      'copy',
      '-frames',
      '1',
      '-f',
      'data',
      'output',
    ];
    const bytes = await ffmpegBytes(task, { args, inputs: { input: source } });
    return { bytes, mime: mimeOf(stream), kind: kindOf(stream), title: stream.tags?.title ?? '', stream };
  }
  return Promise.all(
    streams
      .sort((a, b) => isFront(b) - isFront(a))
      .slice(0, most)
      .map(read),
  );
}

const COLOR_BITS = 24;

/** Ogg holds a picture in a tag, as a FLAC picture block (RFC 9639, section 8.8). FFmpeg reads it but writes none. */
export function pictureTag({
  bytes,
  mime,
  title,
  stream: { width = 0, height = 0 },
}: Cover): [string, string] {
  const counted = (field: Bytes) => [big(4, field.length), field];
  const block = joined([
    big(4, FRONT.id3Type),
    ...counted(ascii(mime)),
    ...counted(toUtf8(title)),
    big(4, width, height, COLOR_BITS, 0),
    ...counted(bytes),
  ]);
  return ['METADATA_BLOCK_PICTURE', base64.encode(block)];
}

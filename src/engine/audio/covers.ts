import { base64 } from '@scure/base';
import type { Task } from '../domain';
import { ffmpegBytes } from '../ffmpeg';
import { isCover, type ProbedStream } from '../ffmpeg/probed';
import { jpegWithoutLocation } from '../image/containers/jpeg-copy';
import { fileInMemory } from '../image/containers/picture-file';
import { pngWithoutLocation } from '../image/containers/png';
import { ascii, big, type Bytes, joined, toUtf8 } from '../io/bytes';
import type { Recording } from './sound';

export interface Cover {
  bytes: Bytes;
  format: 'jpeg' | 'png';
  /** What it shows, by FFmpeg's name for an ID3 picture type. */
  kind: string;
  title: string;
  stream: ProbedStream;
}

/** The two kinds of picture that every target, and every player, takes. */
const PICTURE_CODECS = ['mjpeg', 'png'];
const FRONT = { name: 'Cover (front)', id3Type: 3 };
const FIRST_PACKET = ['-c', 'copy', '-frames', '1', '-f', 'data'];

const kindOf = ({ tags }: ProbedStream) => tags?.comment ?? FRONT.name;

/** Up to `most` of a recording's pictures, the front cover first. */
export function coversOf(
  { source, probed }: Pick<Recording, 'source' | 'probed'>,
  most: number,
  task: Task,
): Promise<Cover[]> {
  const isFront = (stream: ProbedStream) => Number(kindOf(stream) === FRONT.name);
  const streams = probed.streams
    .filter(isCover)
    .filter(({ codec_name = '', width }) => PICTURE_CODECS.includes(codec_name) && width);

  async function read(stream: ProbedStream): Promise<Cover> {
    const args = ['-i', 'input', '-map', `0:${stream.index}`, ...FIRST_PACKET, 'output'];
    const bytes = await ffmpegBytes(task, { args, inputs: { input: source } });
    const format = stream.codec_name === 'png' ? 'png' : 'jpeg';
    return { bytes, format, kind: kindOf(stream), title: stream.tags?.title ?? '', stream };
  }
  return Promise.all(
    streams
      .sort((a, b) => isFront(b) - isFront(a))
      .slice(0, most)
      .map(read),
  );
}

/** A cover can be someone's own photo. One too damaged to be rid of its location is left out. */
export async function withoutLocation(cover: Cover): Promise<Cover[]> {
  const file = fileInMemory(cover.bytes);
  const parts = await (cover.format === 'png' ? pngWithoutLocation : jpegWithoutLocation)(file).catch(
    () => undefined,
  );
  return parts ? [{ ...cover, bytes: joined(parts) }] : [];
}

const COLOR_BITS = 24;

/** Ogg holds a picture in a tag, as a FLAC picture block (RFC 9639, section 8.8). FFmpeg reads it but writes none. */
export function pictureTag({
  bytes,
  format,
  title,
  stream: { width = 0, height = 0 },
}: Cover): [string, string] {
  const counted = (field: Bytes) => [big(4, field.length), field];
  const block = joined([
    big(4, FRONT.id3Type),
    ...counted(ascii(`image/${format}`)),
    ...counted(toUtf8(title)),
    big(4, width, height, COLOR_BITS, 0),
    ...counted(bytes),
  ]);
  return ['METADATA_BLOCK_PICTURE', base64.encode(block)];
}

import { isIso, type VideoFormat } from '../../core/formats/video';
import { Failure } from '../../core/problems';
import { soundTrackOf } from '../audio/inspect';
import type { EngineInput, Task } from '../domain';
import { ffprobe } from '../ffmpeg';
import { pictureStreams, type ProbedStream, soundStreams } from '../ffmpeg/probed';
import { tellsOfDamage } from '../ffmpeg/signs';
import { hasLocation } from '../ffmpeg/tags';
import { pictureCodecName } from './codec-names';
import { isCutShort } from './cut-short';
import { type Movie, type Picture, storedSize } from './movie';
import { timeTracks } from './track-times';

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
/** The tracks in which GoPro and Street View cameras record where they are. */
const LOCATION_TRACKS = ['gpmd', 'camm'];
const INTERLACED = /^[tb]{2}$/;
const USUAL_FRAME_RATE = 30;
/** A higher rate is the container's clock, reported for want of a frame rate. */
const HIGHEST_FRAME_RATE = 480;

/** Reads "30000/1001" and "4:3". What FFmpeg does not know is "0/0" or "0:1". */
function ratio(text = ''): number | undefined {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator && denominator ? numerator / denominator : undefined;
}

function frameRateOf({ avg_frame_rate, r_frame_rate }: ProbedStream): number {
  const rates = [ratio(avg_frame_rate), ratio(r_frame_rate)];
  return rates.find((rate) => rate && rate <= HIGHEST_FRAME_RATE) ?? USUAL_FRAME_RATE;
}

function shapeOf({ width = 0, height = 0, sample_aspect_ratio, side_data_list = [] }: ProbedStream) {
  const turned = side_data_list.some(({ rotation = 0 }) => Math.round(rotation / 90) % 2 !== 0);
  const pixelShape = ratio(sample_aspect_ratio) ?? 1;
  // WebKitGTK's encoder, like FFmpeg's, makes up for a side that was rounded to even with barely oblong pixels.
  const fromRounding = Math.abs(pixelShape - 1) * Math.min(width, height) <= 2;
  const square = { width: fromRounding ? width : Math.round(width * pixelShape), height };
  return { turned, ...storedSize({ turned }, square) };
}

function pictureOf(stream: ProbedStream, head: Uint8Array): Omit<Picture, 'end'> {
  const framesPerSecond = frameRateOf(stream);
  return {
    stream,
    codec: pictureCodecName(stream, head),
    ...shapeOf(stream),
    interlaced: INTERLACED.test(stream.field_order ?? ''),
    hdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
    dolbyVisionProfile: stream.side_data_list?.find(({ dv_profile }) => dv_profile)?.dv_profile,
    framesPerSecond,
    tick: ratio(stream.time_base) ?? 1 / framesPerSecond,
  };
}

const isLocationTrack = ({ codec_tag_string = '' }: ProbedStream) =>
  LOCATION_TRACKS.includes(codec_tag_string);

/** ffprobe would decode several frames to learn how they are reordered, which MP4 and its kin state. */
const KEY_FRAMES_ONLY = ['-skip_frame', 'nointra', '-skip_loop_filter', 'all'];

/** Reads a file's headers. There is no `movie` when it holds no picture track. */
export async function describe({ source, format, head }: EngineInput<VideoFormat>, task: Task) {
  const [probed, cutShort] = await Promise.all([
    ffprobe(task, source, isIso(format) ? KEY_FRAMES_ONLY : []),
    isCutShort(source, format),
  ]);
  if (cutShort) throw new Failure('truncated');
  if (!probed.format) throw new Failure('damaged');
  const [stream] = pictureStreams(probed);
  const sounds = soundStreams(probed);
  // A track whose header is damaged is not listed.
  if (!stream && (sounds.length === 0 || tellsOfDamage(probed.log))) throw new Failure('damaged');
  if (!stream) return { probed };

  const file = { source, format, probed };
  const { span, endOf } = await timeTracks(file, [stream, ...sounds], 1 / frameRateOf(stream), task);
  const picture = { ...pictureOf(stream, head), end: endOf(stream) };
  const { width, height, codec, framesPerSecond, hdr } = picture;
  if (!(width && height && span.end > span.start)) throw new Failure('damaged');

  const bitrateKbps = Number(stream.bit_rate) / 1000 || undefined;
  const movie: Movie = {
    ...file,
    span,
    picture,
    sounds: sounds.map((sound) => ({ stream: sound, codec: soundTrackOf(sound).codec, end: endOf(sound) })),
    info: {
      width,
      height,
      durationSec: span.end - span.start,
      hasLocation: hasLocation(probed) || probed.streams.some(isLocationTrack),
      tracks: [{ kind: 'video', codec, framesPerSecond, hdr, bitrateKbps }, ...sounds.map(soundTrackOf)],
    },
  };
  return { probed, movie };
}

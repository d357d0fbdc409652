// Decides sizes and bitrates. The Bench's expected size, the engine and the phone's compressor all follow it.
import { clamp, sumBy } from '../arithmetic';
import type { Inspection, Track } from '../engine/contract';
import { compresses, type Options } from '../formats/options';
import type { Input } from '../formats/types';
import { areaOf, fitInside, type Size } from '../image/geometry';
import { BYTES_A_KILOBIT, KB } from '../limits';
import { keptRange } from '../trim/range';
import { evenSize, withShortSide } from './picture-size';

/** A video file's size in bytes, and what is in it. */
export interface Footage {
  bytes: number;
  info: Partial<Inspection>;
}

/** The size is as displayed. */
export interface PictureEncoding extends Size {
  framesPerSecond: number;
  kbps: number;
}

export interface SoundEncoding {
  kbps: number;
  /** The track is AAC already, and small enough to stay as it is. */
  kept: boolean;
}

interface Encoding {
  seconds: number;
  picture: PictureEncoding;
  /** One for each sound track, in order. */
  sounds: SoundEncoding[];
}

/** Far enough apart to cost few bits, and near enough to seek by. */
export const KEY_FRAME_SECONDS = 4;

/** A `grade` is a picture quality, as the kbps that it takes at 720p and 30 frames a second. */
const PRESETS = {
  small: { shortSide: 480, mostFrames: 30, grade: 1300, channelKbps: 32 },
  medium: { shortSide: 720, mostFrames: 30, grade: 2000, channelKbps: 48 },
  high: { shortSide: 1080, mostFrames: 60, grade: 2800, channelKbps: 64 },
};
const FAITHFUL = { shortSide: Infinity, mostFrames: Infinity, grade: 7000, channelKbps: 80 };
/** Below this, a smaller picture looks better than a starved one. */
const LEAST_GRADE = 1000;
const SHORT_SIDES = [Infinity, 1440, 1080, 720, 540, 480, 360, 240, 144];
/** H.264's level 5.2, past which phones neither encode nor play it. */
const LARGEST = { width: 4096, height: 4096, shortSide: 2304 };

/** A second encoding needs more than the first to look the same, and H.264 needs more than the newer codecs. */
const SHARE_OF_SOURCE = { compressed: 0.7, faithful: 1.5, fromNewerCodec: 2.5 };
const NEWER_CODECS = ['HEVC', 'VP9', 'AV1'];

/** Some encoders cannot fit even a tiny key frame into a low bitrate, so one is used only to compress. */
const LEAST_KBPS = { faithful: 250, picture: 8, channel: 12 };
const SOUND_SHARE_OF_LIMIT = 0.15;
const MOST_BITS_A_SOUND_SAMPLE = 4;
/** Encoding sound again costs quality, so it has to save at least this much. */
const SOUND_WORTH_ENCODING = 1.4;
/** Encoders overshoot a little. */
const SHARE_OF_LIMIT = 0.94;
/** The container's headers, and its index of every frame. */
const CONTAINER = { bytes: 2 * KB, kbps: 4 };

const tracksOf = ({ info }: Footage, kind: Track['kind']) =>
  info.tracks?.filter((track) => track.kind === kind) ?? [];

const GRADED_AT = { width: 1280, height: 720, framesPerSecond: 30 };

/** The bits that a picture needs, against `GRADED_AT`. Neighbouring pixels and frames are alike, so it grows slowly. */
const demandOf = (size: Size, framesPerSecond: number) =>
  (areaOf(size) / areaOf(GRADED_AT)) ** 0.75 * Math.sqrt(framesPerSecond / GRADED_AT.framesPerSecond);

/** Keeps every second, third or fourth frame, so that motion stays even. A phone's 30.02 counts as 30. */
const rateWithin = (framesPerSecond: number, most: number) =>
  framesPerSecond / Math.max(1, Math.ceil(framesPerSecond / most - 0.2));

export const footageOf = ({ file, info }: Input): Footage => ({ bytes: file.size, info });

/** Whether nothing asks for the file to be any smaller than it is. */
export const isSmallEnough = (
  { bytes }: Footage,
  { compressPreset, targetKB = Infinity }: Options,
): boolean => !compressPreset && bytes <= targetKB * KB;

/** A compressed video is never larger than its input, or than the size that was named. */
export function byteLimitOf({ bytes }: Footage, options: Options): number {
  return compresses(options) ? Math.min(bytes, (options.targetKB ?? Infinity) * KB) : Infinity;
}

export function bytesOf({ seconds, picture, sounds }: Encoding): number {
  const kbps = sumBy([picture, ...sounds, CONTAINER], (part) => part.kbps);
  return Math.round(CONTAINER.bytes + kbps * BYTES_A_KILOBIT * seconds);
}

function planSounds(tracks: Track[], options: Options, roomKbps: number, trimmed: boolean): SoundEncoding[] {
  const { channelKbps } = options.compressPreset ? PRESETS[options.compressPreset] : FAITHFUL;
  const share = (roomKbps * SOUND_SHARE_OF_LIMIT) / sumBy(tracks, ({ channels = 2 }) => channels);
  return tracks.map(({ codec, bitrateKbps, channels = 2, sampleRateHz = Infinity }) => {
    const most = Math.min(channelKbps, (sampleRateHz * MOST_BITS_A_SOUND_SAMPLE) / 1000);
    const kbps = Math.round(channels * clamp(share, LEAST_KBPS.channel, most));
    const small = (bitrateKbps ?? Infinity) <= kbps * SOUND_WORTH_ENCODING;
    // A copy could be cut only between packets.
    const kept = codec === 'AAC' && !trimmed && (small || !compresses(options));
    return { kept, kbps: kept ? (bitrateKbps ?? kbps) : kbps };
  });
}

function sourcePictureOf(footage: Footage) {
  const { width = 0, height = 0, durationSec = 0 } = footage.info;
  const { codec = '', framesPerSecond = 30, bitrateKbps } = tracksOf(footage, 'video')[0] ?? {};
  const kbps = bitrateKbps ?? footage.bytes / BYTES_A_KILOBIT / durationSec;
  return {
    width,
    height,
    codec,
    framesPerSecond,
    grade: kbps / demandOf({ width, height }, framesPerSecond),
  };
}

function planPicture(footage: Footage, options: Options, roomKbps: number, squeeze: number): PictureEncoding {
  const source = sourcePictureOf(footage);
  const preset = options.compressPreset && PRESETS[options.compressPreset];
  const { shortSide, mostFrames } = preset ?? FAITHFUL;
  const compressed = source.grade * SHARE_OF_SOURCE.compressed;
  const faithful =
    source.grade * SHARE_OF_SOURCE[NEWER_CODECS.includes(source.codec) ? 'fromNewerCodec' : 'faithful'];
  const grade = preset ? Math.min(compressed, preset.grade) : clamp(faithful, LEAST_GRADE, FAITHFUL.grade);

  const playable = withShortSide(fitInside(source, LARGEST), LARGEST.shortSide);
  const resized = options.width !== undefined || options.height !== undefined;
  const sizeAt = (most: number) =>
    evenSize(resized ? fitInside(playable, options) : withShortSide(playable, Math.min(most, shortSide)));
  const best = { ...sizeAt(Infinity), framesPerSecond: rateWithin(source.framesPerSecond, mostFrames) };
  const wanted = Math.max(grade * demandOf(best, best.framesPerSecond), preset ? 0 : LEAST_KBPS.faithful);
  const kbps = Math.min(wanted, roomKbps) * squeeze;

  // Simple footage, such as a screen recording, shows by its own bitrate that it needs less than most.
  const leastGrade = Math.min(LEAST_GRADE, compressed);
  const framesPerSecond = rateWithin(source.framesPerSecond, PRESETS.small.mostFrames);
  const steps = [best, ...SHORT_SIDES.map((most) => ({ ...sizeAt(most), framesPerSecond }))];
  const fed = steps.find((step) => leastGrade * demandOf(step, step.framesPerSecond) <= kbps);
  return { ...(fed ?? steps.at(-1) ?? best), kbps: Math.max(kbps, LEAST_KBPS.picture) };
}

/** `squeeze`, below 1, asks for less after an encoder has overshot. */
export function planEncoding(footage: Footage, options: Options, squeeze = 1): Encoding {
  const { durationSec = 0 } = footage.info;
  const { start, end } = keptRange(options, durationSec);
  const seconds = end - start;
  const roomBytes = byteLimitOf(footage, options) * SHARE_OF_LIMIT - CONTAINER.bytes;
  const roomKbps = roomBytes / BYTES_A_KILOBIT / seconds - CONTAINER.kbps;
  const sounds = options.mute
    ? []
    : planSounds(tracksOf(footage, 'audio'), options, roomKbps, seconds < durationSec);
  const pictureRoom = roomKbps - sumBy(sounds, ({ kbps }) => kbps);
  return { seconds, sounds, picture: planPicture(footage, options, pictureRoom, squeeze) };
}

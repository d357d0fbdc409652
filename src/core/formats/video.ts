import { type AudioTarget, audioTargets } from './audio';
import { BOX_TYPE_AT, hasAnySignature, hasSignature, isoBrands, isRiff } from './signature';
import type { DomainSpec, FileHead, InputFormat, Target } from './types';

export type VideoProblem =
  | 'cannot-compress'
  | 'cannot-encode-size'
  | 'frame-outside'
  | 'too-many-frames'
  | 'gif-too-long'
  | 'video-already-small'
  | 'video-over-size'
  | 'video-partly-damaged'
  | 'video-transparency-left-out'
  | 'mixed-to-surround'
  | 'hdr-flattened'
  | 'dolby-vision-left-out'
  | 'subtitles-left-out'
  | 'picture-tracks-left-out'
  | 'data-tracks-left-out'
  | 'attachments-left-out'
  | 'video-chapters-left-out';

const EBML = '\x1a\x45\xdf\xa3';
/** The document type stands in the EBML header, which is shorter than this. */
const EBML_HEADER_BYTES = 64;
/** QuickTime files from before 2004, and from many cameras since, have no brand and start with one of these. */
const QUICKTIME_FIRST_BOXES = ['moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];

const majorBrand = (head: FileHead) => isoBrands(head)[0] ?? '';

const isWebm = (head: FileHead) =>
  hasSignature(head, EBML) &&
  String.fromCharCode(...head.bytes.subarray(0, EBML_HEADER_BYTES)).includes('webm');

/** Text can have such a word in the same place, but no zero byte. */
const isUnbrandedMov = (head: FileHead) =>
  hasAnySignature(head, QUICKTIME_FIRST_BOXES, BOX_TYPE_AT) && head.bytes.includes(0);

const inputs = {
  mp4: { label: 'MP4', matches: (head) => /^(?!qt|3g)./.test(majorBrand(head)) },
  mov: { label: 'MOV', matches: (head) => majorBrand(head).startsWith('qt') || isUnbrandedMov(head) },
  '3gp': { label: '3GP', matches: (head) => majorBrand(head).startsWith('3g') },
  webm: { label: 'WebM', matches: isWebm },
  mkv: { label: 'MKV', matches: (head) => hasSignature(head, EBML) },
  avi: { label: 'AVI', matches: (head) => isRiff(head, 'AVI ') },
  flv: { label: 'FLV', matches: (head) => hasSignature(head, 'FLV\x01') },
} satisfies Record<string, InputFormat>;

/** By FFmpeg's names for them. */
const codecs = {
  h264: 'H.264',
  hevc: 'HEVC',
  vp8: 'VP8',
  vp9: 'VP9',
  av1: 'AV1',
  mpeg4: 'MPEG-4 (Xvid, DivX)',
  h263: 'H.263',
  flv1: 'Sorenson Spark',
  mjpeg: 'Motion JPEG',
};

const TRIM = ['trimStart', 'trimEnd'] as const;
const BOX = ['width', 'height'] as const;
const options = [...TRIM, ...BOX, 'compressPreset', 'targetKB', 'mute', 'stripLocation'] as const;

const movieTargets = {
  mp4: { label: 'MP4', extension: 'mp4', mime: 'video/mp4', options },
  mov: { label: 'MOV', extension: 'mov', mime: 'video/quicktime', options },
  '3gp': { label: '3GP', extension: '3gp', mime: 'video/3gpp', options },
} satisfies Record<string, Target>;

const targets = {
  ...movieTargets,
  gif: {
    label: 'GIF',
    extension: 'gif',
    mime: 'image/gif',
    options: [...TRIM, ...BOX, 'framesPerSecond'],
    pro: true,
  },
  frames: {
    label: 'JPEG',
    extension: 'jpg',
    mime: 'image/jpeg',
    options: [...TRIM, ...BOX, 'frameAt', 'frameEvery'],
    pro: true,
  },
  ...audioTargets,
} satisfies Record<string, Target>;

export type VideoFormat = keyof typeof inputs;
export type VideoCodec = keyof typeof codecs;
export type MovieTarget = keyof typeof movieTargets;
export type VideoTarget = keyof typeof targets;
export type PictureTarget = Exclude<VideoTarget, AudioTarget>;

/** MP4, MOV and 3GP are one format under three names. */
export const isIso = (format: string): boolean => format in movieTargets;

export const isMatroska = (format: string): boolean => format === 'mkv' || format === 'webm';

export const video: DomainSpec = {
  inputs,
  targets,
  codecs,
  allowance: 'video',
  likeliestTarget: () => 'mp4',
  usesProTool: (order) => BOX.some((side) => order.options[side] !== undefined),
};

import { video } from '../../core/formats/video';
import type { ProbedStream } from '../ffmpeg/probed';

/** By FFmpeg's name or, for a codec newer than it, by the container's own id. */
const NAMES: Record<string, string | undefined> = {
  ...video.codecs,
  mpeg1video: 'MPEG-1',
  mpeg2video: 'MPEG-2',
  prores: 'ProRes',
  vp6f: 'VP6',
  vvc: 'H.266 (VVC)',
  vvc1: 'H.266 (VVC)',
  vvi1: 'H.266 (VVC)',
  'V_MPEGI/ISO/VVC': 'H.266 (VVC)',
  evc1: 'MPEG-5 EVC',
  apv1: 'APV',
  aprn: 'ProRes RAW',
  aprh: 'ProRes RAW',
};

/** Matroska's CodecID element: its id, a one-byte length, and the text. */
const MATROSKA_CODEC_ID = /\x86[\x80-\xff](V_[A-Z0-9_/.-]+)/;
/** The track headers come within this much of the start. */
const MATROSKA_HEADER_BYTES = 16_384;

export function pictureCodecName(stream: ProbedStream, head: Uint8Array): string {
  const id =
    stream.codec_name ??
    MATROSKA_CODEC_ID.exec(String.fromCharCode(...head.subarray(0, MATROSKA_HEADER_BYTES)))?.[1] ??
    stream.codec_tag_string ??
    '';
  return NAMES[id] ?? stream.codec_long_name ?? id.replace(/^V_/, '');
}

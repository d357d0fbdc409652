import type { Inspection } from '../../core/engine/contract';
import type { VideoFormat } from '../../core/formats/video';
import type { Size } from '../../core/image/geometry';
import type { Range } from '../../core/trim/range';
import type { Probed, ProbedStream } from '../ffmpeg/probed';
import type { ReadableSource } from '../io/reader';

/** In seconds on the file's own clock, which need not start at zero. */
export type Span = Range;

/** Times this close are the same: Matroska and FLV count in milliseconds. */
export const INSTANT = 0.0006;

export interface MovieTrack {
  stream: ProbedStream;
  /** The name that people know. */
  codec: string;
  /** When it stops, on the file's clock. */
  end: number;
}

/** The size is as displayed: after rotation, and in square pixels. */
export interface Picture extends MovieTrack, Size {
  /** Whether it is stored on its side. */
  turned: boolean;
  interlaced: boolean;
  hdr: boolean;
  dolbyVisionProfile?: number;
  framesPerSecond: number;
  /** The step of its clock, in seconds. An AVI's is a whole frame. */
  tick: number;
}

/** All that is known of a video file before any of it is converted. It can be passed to a worker. */
export interface Movie {
  source: ReadableSource;
  format: VideoFormat;
  probed: Probed;
  info: Partial<Inspection> & Size & { durationSec: number };
  span: Span;
  picture: Picture;
  sounds: MovieTrack[];
  /** Its decoders must be set up anew on the way, which only FFmpeg does. */
  changesSetup?: boolean;
  /** It is HDR, and this platform would draw it without mapping it. */
  drawnWashedOut?: boolean;
}

/** The size at which a picture is stored, from the size at which it is displayed. */
export const storedSize = ({ turned }: Pick<Picture, 'turned'>, { width, height }: Size): Size =>
  turned ? { width: height, height: width } : { width, height };

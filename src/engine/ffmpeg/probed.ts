// What ffprobe prints, under its own names. It gives times, rates and sizes as text.
import type { LogLine } from './log';

export type Tags = Record<string, string>;

export interface ProbedStream {
  index: number;
  codec_type?: 'video' | 'audio' | 'subtitle' | 'data' | 'attachment';
  codec_name?: string;
  codec_long_name?: string;
  codec_tag_string?: string;
  profile?: string;
  time_base?: string;
  start_time?: string;
  duration?: string;
  bit_rate?: string;
  bits_per_sample?: number;
  bits_per_raw_sample?: string;
  disposition?: { default: 0 | 1; attached_pic: 0 | 1 };
  tags?: Tags;

  sample_fmt?: string;
  sample_rate?: string;
  channels?: number;
  channel_layout?: string;

  width?: number;
  height?: number;
  pix_fmt?: string;
  has_b_frames?: number;
  sample_aspect_ratio?: string;
  avg_frame_rate?: string;
  r_frame_rate?: string;
  field_order?: string;
  color_range?: string;
  color_space?: string;
  color_transfer?: string;
  color_primaries?: string;
  side_data_list?: { side_data_type: string; rotation?: number; dv_profile?: number }[];
}

export interface Probed {
  /** Missing when the file could not be opened. */
  format?: { format_name: string; start_time?: string; duration?: string; bit_rate?: string; tags?: Tags };
  streams: ProbedStream[];
  chapters?: { start_time: string; end_time: string; tags?: Tags }[];
  /** Only when asked for. */
  packets?: {
    stream_index: number;
    pts_time?: string;
    dts_time?: string;
    duration_time?: string;
    side_data_list?: { side_data_type: string }[];
  }[];
  log: LogLine[];
}

/** FFmpeg lists cover art as a video stream. */
export const isCover = (stream: ProbedStream): boolean => stream.disposition?.attached_pic === 1;

export const pictureStreams = ({ streams }: Probed): ProbedStream[] =>
  streams.filter((stream) => stream.codec_type === 'video' && !isCover(stream));

export const soundStreams = ({ streams }: Probed): ProbedStream[] =>
  streams.filter(({ codec_type }) => codec_type === 'audio');

export const isAmr = ({ codec_name = '' }: ProbedStream): boolean => codec_name.startsWith('amr');

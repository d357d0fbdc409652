import { isIso, isMatroska } from '../../core/formats/video';
import { Failure } from '../../core/problems';
import type { Task } from '../domain';
import { ffprobe } from '../ffmpeg';
import type { ProbedStream } from '../ffmpeg/probed';
import { says } from '../ffmpeg/signs';
import type { Movie, Span } from './movie';

type File = Pick<Movie, 'source' | 'format' | 'probed'>;

/** Longer than the tracks of a file lie apart. */
const TAIL_SECONDS = 3;
const PACKET_TIMES = ['-show_entries', 'packet=stream_index,pts_time,dts_time,duration_time'];
/** Matroska states its packets' times, so no decoder has to work them out. */
const NO_DECODING = ['-skip_frame', 'all', '-analyzeduration', '1'];

const startOf = ({ start_time = '0' }: ProbedStream) => Number(start_time);

const statedEnds = (streams: ProbedStream[]) =>
  new Map(streams.map((stream) => [stream.index, startOf(stream) + Number(stream.duration ?? 0)]));

async function measuredEnds({ source, format, probed }: File, frameSeconds: number, task: Task) {
  const from = Number(probed.format?.duration ?? 0) - TAIL_SECONDS;
  const tail = from > 0 ? ['-read_intervals', `${from}%`] : [];
  const opening = isMatroska(format) ? NO_DECODING : [];
  const { packets = [], log } = await ffprobe(task, source, [...opening, ...PACKET_TIMES, ...tail]);
  if (says(log, 'endsInsidePacket')) throw new Failure('truncated');

  const ends = new Map<number, number>();
  for (const { stream_index, pts_time, dts_time, duration_time } of packets) {
    const end = Number(pts_time ?? dts_time ?? 0) + Number(duration_time ?? frameSeconds);
    ends.set(stream_index, Math.max(ends.get(stream_index) ?? 0, end));
  }
  return ends;
}

/**
 * Only MP4 and its kin state each track's length. The other containers state one length, which can count subtitles,
 * leave out a delay, or be missing, as in a browser's recording. Their last packets tell the truth.
 */
export async function timeTracks(file: File, streams: ProbedStream[], frameSeconds: number, task: Task) {
  const ends = isIso(file.format) ? statedEnds(streams) : await measuredEnds(file, frameSeconds, task);
  const span: Span = {
    // What lies before zero is an encoder's run-up, and is never played.
    start: Math.max(0, Math.min(...streams.map(startOf))),
    end: Math.max(...streams.map(({ index }) => ends.get(index) ?? 0)),
  };
  return { span, endOf: ({ index }: ProbedStream) => ends.get(index) ?? span.end };
}

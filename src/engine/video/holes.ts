import { isMatroska } from '../../core/formats/video';
import type { Task } from '../domain';
import { ffprobe } from '../ffmpeg';
import { tellsOfDamage } from '../ffmpeg/signs';
import type { Movie, Span } from './movie';

/** mediabunny steps over a damaged stretch of Matroska without a word, so FFmpeg reads the same packets. */
export async function hasHoles(
  { source, format }: Movie,
  { start, end }: Span,
  task: Task,
): Promise<boolean> {
  if (!isMatroska(format)) return false;
  const interval = `${start > 0 ? start.toFixed(3) : ''}%${end.toFixed(3)}`;
  const { log } = await ffprobe(task, source, ['-count_packets', '-read_intervals', interval]);
  return tellsOfDamage(log);
}

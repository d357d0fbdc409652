import type { ProblemCode } from '../../core/problems';
import type { ConvertTask } from '../domain';
import { isCover, pictureStreams, type ProbedStream } from '../ffmpeg/probed';
import type { Movie } from './movie';

/** QuickTime stores chapters' titles as a track. */
const isChapterTrack = ({ codec_tag_string }: ProbedStream) => codec_tag_string === 'text';

/** WebM keeps transparency beside the picture, and says so in a tag. */
export const isTransparent = ({ pix_fmt = '', tags = {} }: ProbedStream): boolean =>
  /^(yuva|argb|rgba)/.test(pix_fmt) || tags.alpha_mode === '1';

/** An output holds one picture track and the sound. This names everything else. */
export function warnOfLeftOut({ probed }: Movie, warn: ConvertTask['warn']): void {
  const count = (matches: (stream: ProbedStream) => boolean) => probed.streams.filter(matches).length;
  const counts: [ProblemCode, number][] = [
    ['picture-tracks-left-out', pictureStreams(probed).length - 1],
    ['subtitles-left-out', count(({ codec_type }) => codec_type === 'subtitle')],
    [
      'data-tracks-left-out',
      count((stream) => (stream.codec_type ?? 'data') === 'data' && !isChapterTrack(stream)),
    ],
    ['attachments-left-out', count((stream) => stream.codec_type === 'attachment' || isCover(stream))],
    ['video-chapters-left-out', probed.chapters?.length ?? 0],
  ];
  for (const [code, leftOut] of counts) if (leftOut > 0) warn(code, { count: leftOut });
}

import { VideoSample, type VideoSamplePixelFormat } from 'mediabunny';
import { areaOf, type Size } from '../../../core/image/geometry';
import { evenSize } from '../../../core/video/picture-size';
import type { ProbedStream } from '../../ffmpeg/probed';
import { type Movie, type Picture, type Span, storedSize } from '../movie';
import { createRedrawer } from './canvas';
import { hdrColours, matrixOf, standardColours } from './colours';
import { platformTakes } from './planes';
import { type Reading, turnOf } from './reading';

/** Every frame, on a clock that all usual rates divide. One whose time steps back comes a tick after the last. */
const EVERY_FRAME = ['-c:v', 'rawvideo', '-fps_mode', 'passthrough', '-enc_time_base', '1/120000'];

/** This build's AV1 decoder is only a front for hardware. */
export const wasmDecodes = ({ stream }: Picture): boolean => stream.codec_name !== 'av1';

/** Fills the size, except with a frame of another shape than the stream's, which is set between black bars. */
function fitting(stream: ProbedStream, { width, height }: Size, colours: string) {
  const widening = `(a*${stream.height}/${stream.width})`;
  const sides = `w='2*round(${width / 2}*min(1,${widening}))':h='2*round(${height / 2}/max(1,${widening}))'`;
  return `scale=${sides}:out_range=tv${colours},pad=${width}:${height}:-1:-1`;
}

function rawFormOf({ stream, hdr }: Picture, tenBits: boolean) {
  if (tenBits)
    return {
      format: 'I420P10',
      colorSpace: hdrColours(stream),
      colours: ',format=yuv420p10le',
      pixelBytes: 3,
    };
  const matrix = matrixOf(stream);
  const colours = `:in_color_matrix=${hdr ? 'bt2020' : matrix}:out_color_matrix=${matrix},format=yuv420p`;
  return { format: 'I420', colorSpace: standardColours(matrix), colours, pixelBytes: 1.5 };
}

/** An AVI stores no times, so a frame gets that of the packet at which the decoder lets it go. */
const latenessOf = ({ format, picture }: Movie) =>
  format === 'avi' ? (picture.stream.has_b_frames ?? 0) / picture.framesPerSecond : 0;

/** Decodes with FFmpeg, from the key frame before the span. It scales too, so that fewer bytes cross threads. */
export async function* wasmFrames(
  reading: Reading,
  span: Span,
  displayed: Size,
): AsyncGenerator<VideoSample> {
  const { picture, drawnWashedOut } = reading.movie;
  const size = evenSize(storedSize(picture, displayed));
  const platformMaps = picture.hdr && !drawnWashedOut && platformTakes('I420P10');
  const { format, colorSpace, colours, pixelBytes } = rawFormOf(picture, platformMaps);
  const lateness = latenessOf(reading.movie);
  // FFmpeg rounds both times to the nearest tick.
  const filters = [
    `trim=end=${(span.end + lateness + picture.tick).toFixed(6)}`,
    ...(picture.interlaced ? ['yadif'] : []),
    fitting(picture.stream, size, colours),
  ];
  const { track, packets } = await reading.feed(picture, {
    from: span.start - picture.tick / 2,
    args: ['-vf', filters.join(), ...EVERY_FRAME],
    packetBytes: areaOf(size) * pixelBytes,
  });

  const turn = await turnOf(track);
  const form = {
    format: format as VideoSamplePixelFormat,
    colorSpace,
    codedWidth: size.width,
    codedHeight: size.height,
  };
  const redrawer = createRedrawer(size);
  for await (const { data, timestamp, duration } of packets) {
    const frame = new VideoSample(data, { ...form, ...turn, timestamp: timestamp - lateness, duration });
    yield picture.hdr ? redrawer.inStandardRange(frame, picture.stream, platformMaps) : frame;
  }
}

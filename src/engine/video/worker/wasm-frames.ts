import { VideoSample } from 'mediabunny';
import { evenSize, pixelsOf, type Size } from '../../../core/video/picture-size';
import { type Picture, type Span, storedSize } from '../movie';
import { hdrColours, matrixOf, standardColours } from './colours';
import type { Reading } from './reading';

const MOST_BYTES_A_PIXEL = 3;
const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';

function platformTakesTenBits(): boolean {
  try {
    const format = 'I420P10' as VideoPixelFormat;
    new VideoFrame(new Uint16Array(6), { format, codedWidth: 2, codedHeight: 2, timestamp: 0 }).close();
    return true;
  } catch {
    return false;
  }
}

/** The platform maps HDR many times faster than FFmpeg does, so it gets all ten bits if it takes them. */
function rawFormOf({ stream, hdr }: Picture, { width, height }: Size) {
  const scale = `scale=${width}:${height}:out_range=tv`;
  if (hdr && platformTakesTenBits()) {
    const colorSpace = hdrColours(stream);
    return { format: 'I420P10', colorSpace, filters: `${scale},format=yuv420p10le` } as const;
  }
  const matrix = hdr ? 'bt709' : matrixOf(stream);
  const filters = hdr
    ? `${scale},${TONE_MAP}`
    : `${scale}:in_color_matrix=${matrix}:out_color_matrix=${matrix}`;
  return {
    format: 'I420',
    colorSpace: standardColours(matrix),
    filters: `${filters},format=yuv420p`,
  } as const;
}

/** Decodes with FFmpeg, from the key frame before the span. It scales too, so that fewer bytes cross threads. */
export async function* wasmFrames(
  reading: Reading,
  span: Span,
  displayed: Size,
): AsyncGenerator<VideoSample> {
  const { picture } = reading.movie;
  const size = evenSize(storedSize(picture, displayed));
  const { filters, ...form } = rawFormOf(picture, size);
  // FFmpeg rounds both times to the track's clock, which in an AVI ticks once a frame.
  const slack = 1 / picture.framesPerSecond;
  const chain = `trim=end=${(span.end + slack).toFixed(6)},${picture.interlaced ? 'yadif,' : ''}${filters}`;
  const { track, packets } = await reading.feed(picture, {
    from: span.start - slack,
    args: ['-vf', chain, '-c:v', 'rawvideo', '-fps_mode', 'vfr', '-enc_time_base', '-1'],
    packetBytes: pixelsOf(size) * MOST_BYTES_A_PIXEL,
  });

  const turn = track.isVideoTrack() && { rotation: await track.getRotation(), flip: await track.getFlip() };
  const frame = { ...form, ...turn, codedWidth: size.width, codedHeight: size.height };
  for await (const { data, timestamp, duration } of packets)
    yield new VideoSample(data, { ...frame, timestamp, duration });
}

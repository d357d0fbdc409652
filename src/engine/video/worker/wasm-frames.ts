import { VideoSample } from 'mediabunny';
import { areaOf, type Size } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { evenSize } from '../../../core/video/picture-size';
import { type Picture, type Span, storedSize } from '../movie';
import { hdrColours, matrixOf, standardColours } from './colours';
import type { Reading } from './reading';
import { toneMapped } from './tone-map';

const MOST_BYTES_A_PIXEL = 3;

function platformTakesTenBits(): boolean {
  try {
    const format = 'I420P10' as VideoPixelFormat;
    new VideoFrame(new Uint16Array(6), { format, codedWidth: 2, codedHeight: 2, timestamp: 0 }).close();
    return true;
  } catch {
    return false;
  }
}

function rawFormOf({ stream, hdr }: Picture, { width, height }: Size, tenBits: boolean) {
  const scale = `scale=${width}:${height}:out_range=tv`;
  if (tenBits)
    return {
      format: 'I420P10',
      colorSpace: hdrColours(stream),
      filters: `${scale},format=yuv420p10le`,
    } as const;
  const matrix = matrixOf(stream);
  const filters = `${scale}:in_color_matrix=${hdr ? 'bt2020' : matrix}:out_color_matrix=${matrix},format=yuv420p`;
  return { format: 'I420', colorSpace: standardColours(matrix), filters } as const;
}

async function* rawFrames(reading: Reading, span: Span, displayed: Size, tenBits: boolean) {
  const { picture } = reading.movie;
  const size = evenSize(storedSize(picture, displayed));
  const { filters, ...form } = rawFormOf(picture, size, tenBits);
  // FFmpeg rounds both times to the track's clock, which in an AVI ticks once a frame.
  const slack = 1 / picture.framesPerSecond;
  const chain = `trim=end=${(span.end + slack).toFixed(6)},${picture.interlaced ? 'yadif,' : ''}${filters}`;
  const { track, packets } = await reading.feed(picture, {
    from: span.start - slack,
    args: ['-vf', chain, '-c:v', 'rawvideo', '-fps_mode', 'vfr', '-enc_time_base', '-1'],
    packetBytes: areaOf(size) * MOST_BYTES_A_PIXEL,
  });

  const turn = track.isVideoTrack() && { rotation: await track.getRotation(), flip: await track.getFlip() };
  const frame = { ...form, ...turn, codedWidth: size.width, codedHeight: size.height };
  for await (const { data, timestamp, duration } of packets)
    yield new VideoSample(data, { ...frame, timestamp, duration });
}

/** Decodes with FFmpeg, from the key frame before the span. It scales too, so that fewer bytes cross threads. */
export function wasmFrames(reading: Reading, span: Span, size: Size): AsyncGenerator<VideoSample> {
  const { picture, drawnWashedOut } = reading.movie;
  // This build's AV1 decoder is only a front for hardware.
  if (picture.stream.codec_name === 'av1') throw new Failure('no-decoder', { codec: picture.codec });
  const platformMaps = picture.hdr && !drawnWashedOut && platformTakesTenBits();
  const frames = rawFrames(reading, span, size, platformMaps);
  return picture.hdr && !platformMaps ? toneMapped(frames, picture, size) : frames;
}

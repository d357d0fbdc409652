import { type InputVideoTrack, type VideoSample, VideoSampleSink } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';
import { type Movie, type Picture, type Span, storedSize } from '../movie';
import { createRedrawer } from './canvas';
import { matrixOf, standardColours } from './colours';
import { Planes } from './planes';
import { wasmDecodes } from './wasm-frames';

/** More than padding or cropping changes a picture's aspect by. */
const OTHER_SHAPE = 0.1;
const YUV = /^(I4|NV)/;

function hasOtherShape({ visibleRect }: VideoSample, { stream: { width = 0, height = 0 } }: Picture) {
  return Math.abs((visibleRect.width * height) / (visibleRect.height * width) - 1) > OTHER_SHAPE;
}

/** mediabunny has every untagged video decoded as BT.709, which shifts the colours of a small one. */
function isMistagged({ colorSpace }: VideoSample, { stream }: Picture) {
  const untagged = !(stream.color_space ?? stream.color_transfer);
  return untagged && matrixOf(stream) !== 'bt709' && colorSpace.matrix !== 'smpte170m';
}

/** Decodes with WebCodecs. It throws where FFmpeg would do better, as well as where the platform gives up. */
export async function* platformFrames(
  track: InputVideoTrack,
  { picture, drawnWashedOut }: Movie,
  { start, end }: Span,
  displayed: Size,
): AsyncGenerator<VideoSample> {
  const planes = new Planes();
  const redrawer = createRedrawer(storedSize(picture, displayed));
  for await (let frame of new VideoSampleSink(track).samples(start, end)) {
    if (isMistagged(frame, picture) && YUV.test(frame.format ?? '')) {
      frame = await planes.retagged(frame, standardColours('smpte170m', picture.stream.color_range === 'pc'));
    } else if (isMistagged(frame, picture) && wasmDecodes(picture)) {
      frame.close();
      throw new Error('The platform has already made RGB of the wrong colours.');
    }
    if (hasOtherShape(frame, picture)) frame = redrawer.boxed(frame);
    yield picture.hdr ? redrawer.inStandardRange(frame, picture.stream, !drawnWashedOut) : frame;
  }
}

// For a platform that draws HDR as if it were standard range. The matrix is that of ITU-R BT.2087.
import { VideoSample } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';
import { HLG, hlgLight, PQ, pqLight, WHITE_NITS } from '../../image/pixels/hdr-light';
import { type Picture, storedSize } from '../movie';
import { createCanvas } from './canvas';
import { isPq } from './colours';

/** What is shown as white. */
const PEAK_NITS = HLG.peakNits;
const CURVE_STEPS = 16_384;

const fromPq = (signal: number) => (pqLight(signal) * PQ.peakNits) / PEAK_NITS;

/** Reinhard's curve, which leaves shadows as they are and brings the peak down to white. Then sRGB's. */
function toStandard(light: number) {
  const peak = PEAK_NITS / WHITE_NITS;
  const mapped = (light * peak * (1 + light / peak)) / (1 + light * peak);
  return mapped <= 0.0031308 ? 12.92 * mapped : 1.055 * mapped ** (1 / 2.4) - 0.055;
}

function createPixelMapper(pq: boolean) {
  const light = Float32Array.from(
    { length: 256 },
    (_, code) => (pq ? fromPq : hlgLight)(code / 255) * CURVE_STEPS,
  );
  const gamma = pq ? 1 : HLG.gamma;
  const curve = Uint8ClampedArray.from(
    { length: CURVE_STEPS + 1 },
    (_, step) => 255 * toStandard((step / CURVE_STEPS) ** gamma),
  );
  const shown = (value: number) => curve[Math.min(Math.max(value, 0), CURVE_STEPS) | 0] ?? 0;

  return (rgba: Uint8ClampedArray) => {
    for (let at = 0; at < rgba.length; at += 4) {
      const red = light[rgba[at] ?? 0] ?? 0;
      const green = light[rgba[at + 1] ?? 0] ?? 0;
      const blue = light[rgba[at + 2] ?? 0] ?? 0;
      rgba[at] = shown(1.6605 * red - 0.5876 * green - 0.0728 * blue);
      rgba[at + 1] = shown(-0.1246 * red + 1.1329 * green - 0.0083 * blue);
      rgba[at + 2] = shown(-0.0182 * red - 0.1006 * green + 1.1187 * blue);
    }
  };
}

/** Maps each frame to standard range, after scaling it down to the size that is wanted. */
export async function* toneMapped(
  frames: AsyncIterable<VideoSample>,
  picture: Picture,
  displayed: Size,
): AsyncGenerator<VideoSample> {
  const { width, height } = storedSize(picture, displayed);
  const context = createCanvas({ width, height });
  const mapPixels = createPixelMapper(isPq(picture.stream));
  for await (const frame of frames) {
    const { timestamp, duration, rotation, flip } = frame;
    frame.drawWithFit(context, { fit: 'fill', rotation: 0, flip: false });
    frame.close();
    const pixels = context.getImageData(0, 0, width, height);
    mapPixels(pixels.data);
    context.putImageData(pixels, 0, 0);
    yield new VideoSample(context.canvas, { timestamp, duration, rotation, flip });
  }
}

// For a platform that draws HDR as if it were standard range. The formulas are those of BT.2100 and BT.2087.
import { VideoSample } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';
import { type Picture, storedSize } from '../movie';
import { createCanvas } from './canvas';
import { isPq } from './colours';

const NITS = { white: 203, peak: 1000, pqFullScale: 10_000 };
const HLG_DISPLAY_GAMMA = 1.2;
const CURVE_STEPS = 16_384;

const fromHlg = (signal: number) =>
  signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;

function fromPq(signal: number) {
  const power = signal ** (1 / 78.84375);
  const share = (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578125);
  return (share * NITS.pqFullScale) / NITS.peak;
}

/** Reinhard's curve, which leaves shadows as they are and brings the peak down to white. Then sRGB's. */
function toStandard(light: number) {
  const peak = NITS.peak / NITS.white;
  const mapped = (light * peak * (1 + light / peak)) / (1 + light * peak);
  return mapped <= 0.0031308 ? 12.92 * mapped : 1.055 * mapped ** (1 / 2.4) - 0.055;
}

function createPixelMapper(pq: boolean) {
  const light = Float32Array.from(
    { length: 256 },
    (_, code) => (pq ? fromPq : fromHlg)(code / 255) * CURVE_STEPS,
  );
  const gamma = pq ? 1 : HLG_DISPLAY_GAMMA;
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

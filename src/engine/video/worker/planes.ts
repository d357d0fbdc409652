// Work on a decoded frame's own bytes, for two things that neither mediabunny nor a canvas does.
import { VideoSample } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';

export function platformTakes(format: string): boolean {
  try {
    const form = { format: format as VideoPixelFormat, codedWidth: 2, codedHeight: 2 };
    new VideoFrame(new Uint8Array(12), { ...form, timestamp: 0 }).close();
    return true;
  } catch {
    return false;
  }
}

/** What a frame that is made from another takes over. */
export const timeAndTurnOf = ({ timestamp, duration, rotation, flip }: VideoSample) => ({
  timestamp,
  duration,
  rotation,
  flip,
});

/** Halves a plane's width and height where it lies, and keeps its stride. */
function halve(plane: Uint8Array, stride: number, { width, height }: Size) {
  const pairs = new Uint16Array(plane.buffer, plane.byteOffset, (stride * height) / 2);
  for (let y = 0; y < height / 2; y += 1) {
    for (let at = y * stride, end = at + (width >> 1); at < end; at += 1) {
      const upper = pairs[at] ?? 0;
      const lower = pairs[at + (stride >> 1)] ?? 0;
      plane[at] = ((upper & 0xff) + (upper >> 8) + (lower & 0xff) + (lower >> 8) + 2) >> 2;
    }
  }
}

/** It reuses one buffer, so each call must finish before the next. Each uses its frame up. */
export class Planes {
  private bytes = new Uint8Array();

  /** The same YUV values, to be taken for other colours. */
  async retagged(frame: VideoSample, colorSpace: VideoColorSpaceInit): Promise<VideoSample> {
    const form = await this.take(frame);
    return new VideoSample(this.bytes, { ...form, ...timeAndTurnOf(frame), colorSpace });
  }

  /**
   * Halves a frame for as long as it covers `least`. A canvas would turn all of it into RGB first, which takes several
   * times as long where a frame is in main memory. Colour is halved once less, since it starts at half the size.
   */
  async reduced(frame: VideoSample, least: Size): Promise<VideoSample> {
    const sizes: Size[] = [];
    let { width, height } = frame.visibleRect;
    const canHalve = (side: number, to: number) => side % 2 === 0 && side >= 2 * to;
    for (; canHalve(width, least.width) && canHalve(height, least.height); width /= 2, height /= 2)
      sizes.push({ width, height });
    if (sizes.length === 0 || frame.format !== 'I420' || !platformTakes('I444')) return frame;

    const colorSpace = frame.colorSpace.toJSON();
    const { layout } = await this.take(frame);
    for (const [plane, { offset, stride }] of layout.entries())
      for (const size of sizes.slice(plane === 0 ? 0 : 1)) halve(this.bytes.subarray(offset), stride, size);
    const form = { format: 'I444', codedWidth: width, codedHeight: height, colorSpace, layout } as const;
    // Given the bytes itself, a `VideoSample` would copy all of them.
    return new VideoSample(new VideoFrame(this.bytes, { ...form, timestamp: 0 }), timeAndTurnOf(frame));
  }

  private async take(frame: VideoSample) {
    if (this.bytes.length < frame.allocationSize()) this.bytes = new Uint8Array(frame.allocationSize());
    const { width, height } = frame.visibleRect;
    const layout = await frame.copyTo(this.bytes).finally(() => frame.close());
    return { format: frame.format ?? 'I420', codedWidth: width, codedHeight: height, layout };
  }
}

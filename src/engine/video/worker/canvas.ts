import { VideoSample } from 'mediabunny';
import type { Size } from '../../../core/image/geometry';
import type { ProbedStream } from '../../ffmpeg/probed';
import { imageDataOf, readCanvas } from '../../image/pixels/canvas';
import { toneMap } from '../../image/pixels/tone-map';
import { transferOf } from './colours';
import { timeAndTurnOf } from './planes';

/** An sRGB canvas. Drawing an HDR frame on it is the platform's tone mapping. */
export function createCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error('The platform gave no canvas.');
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Ways to pass a frame, unturned, through a canvas of this size. Each uses the frame up. */
export function createRedrawer(size: Size) {
  let context: OffscreenCanvasRenderingContext2D | undefined;
  function draw(frame: VideoSample, fit: 'fill' | 'contain') {
    context ??= createCanvas(size);
    if (fit === 'contain') context.clearRect(0, 0, size.width, size.height);
    frame.drawWithFit(context, { fit, rotation: 0, flip: false });
    frame.close();
    return context;
  }

  return {
    /** Whole and in its own shape, between black bars. */
    boxed: (frame: VideoSample) => new VideoSample(draw(frame, 'contain').canvas, timeAndTurnOf(frame)),
    /** From HDR. Drawing is all that it takes where the platform maps the frame. */
    inStandardRange(frame: VideoSample, stream: ProbedStream, platformMaps: boolean) {
      const drawn = draw(frame, 'fill');
      if (!platformMaps) {
        const pixels = readCanvas(drawn);
        toneMap(pixels, { transfer: transferOf(stream), gamut: 'Rec. 2020' });
        drawn.putImageData(imageDataOf(pixels), 0, 0);
      }
      return new VideoSample(drawn.canvas, timeAndTurnOf(frame));
    },
  };
}

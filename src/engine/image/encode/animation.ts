import type { ImageTarget } from '../../../core/formats/image';
import { type Size, wholeOf } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import type { Parts } from '../../io/bytes';
import { mapAhead } from '../../workers/ahead';
import { trueColourLayout } from '../codecs/rows';
import type { Animation, FramePlacing, StoredFrame } from '../containers/description';
import { animatedGif } from '../containers/gif';
import { pngAnimationChunks } from '../containers/png-animation';
import { writePng } from '../containers/png-write';
import { animatedWebp } from '../containers/webp';
import { decodeFrames } from '../decode/animation';
import { asDraft, finished } from '../draft';
import { pagesAtOnce } from '../memory';
import { intoPixels } from '../pixels/canvas';
import { changedRect, clearUnchanged } from '../pixels/frames';
import { cropped, type Pixels, release } from '../pixels/pixels';
import { frameCountOf, type Subject } from '../subject';
import { deflatePngRows } from './lossless';
import type { Commission } from './plan';
import { type Prepared, prepareDecoded } from './prepare';
import { encodeStill } from './still';

/** People who ask for a PNG expect a still, unless it was an animated PNG already. */
export function staysAnimated(subject: Subject, target: ImageTarget): boolean {
  return (
    frameCountOf(subject) > 1 &&
    (target === 'gif' || target === 'webp' || (target === 'png' && subject.format === 'png'))
  );
}

/** Frames pass through a few at a time, so that only their compressed forms add up. */
export async function encodeAnimation(
  commission: Commission,
  animation: Animation,
  quality: number,
  shrink: number,
): Promise<{ parts: Parts; size: Size }> {
  const { subject, target, task } = commission;
  const layout = trueColourLayout(!subject.hasAlpha);
  const ahead = pagesAtOnce(subject, task);
  const whole = mapAhead(decodeFrames(subject, animation, task, ahead), ahead, async (frame) => {
    const prepared = prepareDecoded(commission, subject, frame, shrink);
    return { ...prepared, ...asDraft(await finished(prepared, task)), delayMs: frame.delayMs };
  });
  const encoded = mapAhead(changesIn(whole, commission), ahead, async (patch) => ({
    ...patch,
    still: await (target === 'gif' || target === 'webp'
      ? encodeStill(patch, target, quality, task)
      : deflatePngRows(patch.source, layout, task)),
  }));

  const frames: (Prepared & StoredFrame)[] = [];
  for await (const frame of encoded) task.progress(frames.push(frame) / animation.frameCount);
  if (!frames[0]) throw new Failure('damaged');
  const { size, metadata } = frames[0];
  if (target === 'gif') return { size, parts: animatedGif(size, frames, animation.plays) };
  if (target === 'png')
    return { size, parts: writePng(size, layout, metadata, pngAnimationChunks(frames, animation.plays)) };
  return {
    size,
    parts: animatedWebp({ ...size, hasAlpha: subject.hasAlpha }, frames, animation.plays, metadata),
  };
}

/** Cuts each frame down to what has changed. A transparent frame stays whole, since it must wipe the one before. */
async function* changesIn(
  frames: AsyncIterable<Prepared & { delayMs: number }>,
  { subject: { hasAlpha }, target }: Commission,
): AsyncGenerator<Prepared & FramePlacing> {
  let before: Pixels | undefined;
  for await (const frame of frames) {
    const pixels = intoPixels(frame.source);
    const rect = before ? changedRect(before, pixels) : wholeOf(pixels);
    const picture = hasAlpha ? pixels : cropped(pixels, rect);
    if (before && target === 'gif') clearUnchanged(picture, cropped(before, rect));
    if (before) release(before);
    if (!hasAlpha) before = pixels;
    yield {
      ...frame,
      ...asDraft(picture),
      rect,
      blends: false,
      disposal: hasAlpha && target === 'gif' ? 'clear' : 'keep',
    };
  }
}

import { type Rect, type Size, wholeOf } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { toDataUrl } from '../../io/data-url';
import { naturalSize, parseSvg, SVG_TYPE } from '../containers/svg';
import { drawnPixels } from '../pixels/canvas';
import type { Pixels } from '../pixels/pixels';
import type { Subject } from '../subject';

/**
 * Draws the `crop` of a drawing at `size`. Only the page can, as an image, in which no script runs and nothing
 * outside the file loads.
 */
export async function drawSvg(subject: Subject, size: Size, crop: Rect = wholeOf(subject)): Promise<Pixels> {
  const svg = await parseSvg(subject.file);
  const natural = naturalSize(svg);
  const [across, down] = [size.width / crop.width, size.height / crop.height];
  if (!svg.hasAttribute('viewBox')) svg.setAttribute('viewBox', `0 0 ${natural.width} ${natural.height}`);
  for (const [side, pixels] of [
    ['width', subject.width * across],
    ['height', subject.height * down],
  ] as const) {
    svg.setAttribute(side, String(Math.round(pixels)));
    svg.style.removeProperty(side);
  }

  const image = new Image();
  // From a blob's address, a drawing with HTML in it would leave the canvas unreadable.
  image.src = await toDataUrl(new Blob([new XMLSerializer().serializeToString(svg)], { type: SVG_TYPE }));
  await image.decode().catch(() => Promise.reject(new Failure('damaged')));
  return drawnPixels(image, {
    x: Math.round(crop.x * across),
    y: Math.round(crop.y * down),
    width: size.width,
    height: size.height,
  });
}
